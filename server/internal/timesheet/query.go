package timesheet

import (
	"cmp"
	"encoding/json"
	"slices"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
)

// EntryFilter selects a user's entries from StartDate to EndDate inclusive.
type EntryFilter struct {
	UserID    string
	StartDate string
	EndDate   string
	// EmployerKey is empty to select all employers.
	EmployerKey string
}

// StoredEntry is the current revision of an entry.
type StoredEntry struct {
	api.Entry
	ID string
	// FirstReceivedAt starts the latest unbroken run of revisions with the current date, times, break and employer.
	FirstReceivedAt time.Time
}

// EmployerHours is the sum of one employer's entries, under the name on the latest of them.
type EmployerHours struct {
	EmployerKey string
	Employer    string
	Hours       float64
}

// The indexes are named because the planner could otherwise scan all the user's current records.
const (
	declarationsSQL = `
		SELECT content FROM record_revisions INDEXED BY current_declarations_by_period
		WHERE user_id = ? AND record_type = 'declaredHours' AND is_current = 1 AND content ->> 'period' BETWEEN ? AND ?
		ORDER BY content ->> 'period', content ->> 'employerKey', revision`

	punchesSQL = `
		SELECT record_id, content FROM record_revisions INDEXED BY record_revisions_by_record
		WHERE user_id = ? AND record_type = 'punch' AND is_current = 1 AND content IS NOT NULL
			AND record_id IN (SELECT value FROM json_each(?))`
)

type recordRow[Record any] struct {
	RecordID        string
	FirstReceivedAt int64
	Content         Record `gorm:"serializer:json"`
}

func selectEntries(tx *gorm.DB, userID, startDate, endDate string) *gorm.DB {
	return tx.Table("record_revisions").
		Where("user_id = ? AND is_current = 1 AND entry_date BETWEEN ? AND ?", userID, startDate, endDate)
}

// ListEntries returns the matching entries, ordered by date, start and id.
func ListEntries(tx *gorm.DB, filter EntryFilter) ([]StoredEntry, error) {
	query := selectEntries(tx, filter.UserID, filter.StartDate, filter.EndDate).Select("record_id, first_received_at, content")
	if filter.EmployerKey != "" {
		query = query.Where("employer_key = ?", filter.EmployerKey)
	}
	var rows []recordRow[api.Entry]
	if err := query.Find(&rows).Error; err != nil {
		return nil, err
	}
	entries := make([]StoredEntry, len(rows))
	for index, row := range rows {
		entries[index] = StoredEntry{Entry: row.Content, ID: row.RecordID, FirstReceivedAt: time.UnixMilli(row.FirstReceivedAt).UTC()}
	}
	slices.SortFunc(entries, func(a, b StoredEntry) int {
		return cmp.Or(cmp.Compare(a.Date, b.Date), cmp.Compare(a.Start, b.Start), cmp.Compare(a.ID, b.ID))
	})
	return entries, nil
}

// SumHoursByEmployer totals the worked hours from startDate to endDate inclusive, ordered by employer key.
func SumHoursByEmployer(tx *gorm.DB, userID, startDate, endDate string) ([]EmployerHours, error) {
	var totals []EmployerHours
	// With max() in the select list, SQLite reads the bare column from the row that holds the maximum.
	err := selectEntries(tx, userID, startDate, endDate).
		Select("employer_key, content ->> 'employer' AS employer, sum(worked_hours) AS hours, max(entry_date || (content ->> 'start'))").
		Group("employer_key").Order("employer_key").Find(&totals).Error
	return totals, err
}

// ListDeclaredHours returns the declarations from startPeriod to endPeriod inclusive, ordered by period and employer key.
func ListDeclaredHours(tx *gorm.DB, userID, startPeriod, endPeriod string) ([]api.DeclaredHours, error) {
	var rows []recordRow[api.DeclaredHours]
	err := tx.Raw(declarationsSQL, userID, startPeriod, endPeriod).Scan(&rows).Error
	declarations := make([]api.DeclaredHours, len(rows))
	for index, row := range rows {
		declarations[index] = row.Content
	}
	return declarations, err
}

// GetPunches returns the punches with the given ids. An unknown or deleted id is absent from the map.
func GetPunches(tx *gorm.DB, userID string, ids []string) (map[string]api.Punch, error) {
	// A JSON array is one parameter, whatever the number of ids.
	encodedIDs, err := json.Marshal(ids)
	if err != nil {
		return nil, err
	}
	var rows []recordRow[api.Punch]
	err = tx.Raw(punchesSQL, userID, string(encodedIDs)).Scan(&rows).Error
	punches := make(map[string]api.Punch, len(rows))
	for _, row := range rows {
		punches[row.RecordID] = row.Content
	}
	return punches, err
}

// ListReferencedPhotoIDs returns the photos that the user's current entries and their expenses refer to.
func ListReferencedPhotoIDs(tx *gorm.DB, userID string) ([]string, error) {
	var ids []string
	err := tx.Raw(`
		WITH entries AS (SELECT content FROM record_revisions WHERE user_id = ? AND is_current = 1 AND entry_date IS NOT NULL)
		SELECT value FROM entries, json_each(content, '$.photoIds')
		UNION
		SELECT value ->> 'photoId' FROM entries, json_each(content, '$.expenses') WHERE value ->> 'photoId' IS NOT NULL`,
		userID).Scan(&ids).Error
	return ids, err
}
