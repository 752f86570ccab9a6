// Package document defines the input that the complaint PDF and the workbook share.
package document

import (
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/hourscheck"
)

// Content is a snapshot of one user's records for a date range.
type Content struct {
	Profile api.Profile
	Locale  api.Locale
	// TimeZone is the zone in which server times are printed.
	TimeZone           *time.Location
	Basis              hourscheck.Basis
	StartDate, EndDate time.Time
	CreatedAt          time.Time
	// Entries are in date and start time order.
	Entries      []Entry
	Declarations []api.DeclaredHours
}

// Entry is a site entry with its evidence.
type Entry struct {
	api.Entry
	// Day is Entry.Date as midnight in UTC.
	Day time.Time
	// Punches holds those of Entry.PunchIds that the server has.
	Punches []api.Punch
	// ReceivedAt is when the server first received the current date, times, break and employer.
	ReceivedAt time.Time
}

// Totals accumulates the figures of entries.
type Totals struct {
	RegularHours, OvertimeHours, Km float64
	ExpenseCents                    int
}

// AddEntry adds the figures of entry to t.
func (t *Totals) AddEntry(entry Entry) {
	t.RegularHours += entry.RegularHours
	t.OvertimeHours += entry.OvertimeHours
	t.Km += entry.Km
	for _, expense := range entry.Expenses {
		t.ExpenseCents += expense.AmountCents
	}
}

// SumEntries returns the totals of entries.
func SumEntries(entries ...Entry) Totals {
	var totals Totals
	for _, entry := range entries {
		totals.AddEntry(entry)
	}
	return totals
}

// ParseTimeOfDay returns the time from midnight to a validated HH:mm value.
func ParseTimeOfDay(localTime string) time.Duration {
	parsed, _ := time.Parse("15:04", localTime)
	return time.Duration(parsed.Hour())*time.Hour + time.Duration(parsed.Minute())*time.Minute
}

// GetClockInterval returns the start and end of e on a clock without time zone or clock changes.
func (e Entry) GetClockInterval() (start, end time.Time) {
	start, end = e.Day.Add(ParseTimeOfDay(e.Start)), e.Day.Add(ParseTimeOfDay(e.End))
	if end.Before(start) {
		end = end.AddDate(0, 0, 1)
	}
	return start, end
}
