package report

import (
	"cmp"
	"slices"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/account"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/hourscheck"
	"aplomb/server/internal/report/document"
	"aplomb/server/internal/timesheet"
)

const maxEntryCount = 30_000

// entryLister is timesheet.ListEntries, or timesheet.ListShifts when a report is only checked.
type entryLister func(*gorm.DB, timesheet.EntryFilter) ([]timesheet.StoredEntry, error)

// loadContent reads everything in a report except the punches.
// It returns empty_report, overlapping_entries or payload_too_large when the report cannot be built.
func loadContent(tx *gorm.DB, current report, listEntries entryLister) (document.Content, error) {
	profile, profileErr := account.GetProfile(tx, current.UserID)
	timeZone, timeZoneErr := time.LoadLocation(current.TimeZone)
	startDate, endDate, rangeErr := parseRange(current.StartDate, current.EndDate)
	err := cmp.Or(profileErr, timeZoneErr, rangeErr)
	if err != nil {
		return document.Content{}, err
	}
	content := document.Content{
		Profile: profile, Locale: current.Locale, TimeZone: timeZone,
		Basis: current.PeriodBasis, StartDate: startDate, EndDate: endDate,
	}
	if content.Entries, err = loadEntries(tx, current, startDate, endDate, listEntries); err != nil {
		return document.Content{}, err
	}
	if current.Format == api.ReportFormatPdf {
		if content.Declarations, err = loadDeclarations(tx, current, startDate, endDate); err != nil {
			return document.Content{}, err
		}
	}
	if len(content.Entries) == 0 && len(content.Declarations) == 0 {
		return document.Content{}, apperror.New(api.ErrorCodeEmptyReport, "no record is between startDate %s and endDate %s", current.StartDate, current.EndDate)
	}
	return content, nil
}

// loadEntries also reads the adjacent days and the other employers, whose entries can overlap the report's.
func loadEntries(tx *gorm.DB, current report, startDate, endDate time.Time, listEntries entryLister) ([]document.Entry, error) {
	stored, err := listEntries(tx, timesheet.EntryFilter{
		UserID:    current.UserID,
		StartDate: startDate.AddDate(0, 0, -1).Format(time.DateOnly),
		EndDate:   endDate.AddDate(0, 0, 1).Format(time.DateOnly),
	})
	if err != nil {
		return nil, err
	}
	entries := make([]document.Entry, len(stored))
	for index, entry := range stored {
		day, err := time.Parse(time.DateOnly, entry.Date)
		if err != nil {
			return nil, err
		}
		entries[index] = document.Entry{Entry: entry.Entry, Day: day, ReceivedAt: entry.FirstReceivedAt}
	}
	isExcluded := func(entry document.Entry) bool {
		return entry.Date < current.StartDate || entry.Date > current.EndDate || !current.includesEmployer(entry.EmployerKey)
	}
	for _, index := range findOverlappingIndexes(entries) {
		if entry := entries[index]; !isExcluded(entry) {
			return nil, apperror.New(api.ErrorCodeOverlappingEntries, "entry %s on %s overlaps another entry", stored[index].ID, entry.Date)
		}
	}
	if entries = slices.DeleteFunc(entries, isExcluded); len(entries) > maxEntryCount {
		return nil, apperror.New(api.ErrorCodePayloadTooLarge, "entry count %d exceeds %d", len(entries), maxEntryCount)
	}
	return entries, nil
}

// findOverlappingIndexes requires entries in start order, and may repeat an index.
// Entries that only touch, and entries of zero length, do not overlap.
func findOverlappingIndexes(entries []document.Entry) []int {
	var indexes []int
	var latestEnd time.Time
	latestIndex := 0
	for index, entry := range entries {
		start, end := entry.GetClockInterval()
		if start.Before(end) && start.Before(latestEnd) {
			indexes = append(indexes, latestIndex, index)
		}
		if end.After(latestEnd) {
			latestEnd, latestIndex = end, index
		}
	}
	return indexes
}

func loadDeclarations(tx *gorm.DB, current report, startDate, endDate time.Time) ([]api.DeclaredHours, error) {
	startPeriod, endPeriod := hourscheck.FindPeriod(startDate, current.PeriodBasis), hourscheck.FindPeriod(endDate, current.PeriodBasis)
	declarations, err := timesheet.ListDeclaredHours(tx, current.UserID, startPeriod.String(), endPeriod.String())
	return slices.DeleteFunc(declarations, func(declaration api.DeclaredHours) bool {
		return !current.includesEmployer(declaration.EmployerKey)
	}), err
}

func (r report) includesEmployer(employerKey string) bool {
	return r.EmployerKey == "" || r.EmployerKey == employerKey
}

func attachPunches(tx *gorm.DB, userID string, entries []document.Entry) error {
	var ids []string
	for index := range entries {
		// A repeated id would count its punch and its breaks twice.
		entries[index].PunchIds = slices.Compact(slices.Sorted(slices.Values(entries[index].PunchIds)))
		ids = append(ids, entries[index].PunchIds...)
	}
	punchesByID, err := timesheet.GetPunches(tx, userID, ids)
	if err != nil {
		return err
	}
	for index := range entries {
		for _, id := range entries[index].PunchIds {
			if punch, isStored := punchesByID[id]; isStored {
				entries[index].Punches = append(entries[index].Punches, punch)
			}
		}
	}
	return nil
}
