// Package documenttest builds document fixtures and reads generated documents.
package documenttest

import (
	"fmt"
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/hourscheck"
	"aplomb/server/internal/report/document"
)

// ParseDate returns the midnight in UTC of a YYYY-MM-DD literal.
func ParseDate(text string) time.Time {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		panic(err)
	}
	return date
}

// NewContent returns English content for the regulator period 2026-06, with entries.
func NewContent(entries ...document.Entry) document.Content {
	return document.Content{
		Profile: api.Profile{
			Email: "worker@example.com", Name: new("Test Worker"), Trade: new("electrician"),
			CertificateNo: new("1234-5678"), Phone: new("+15145550142"),
		},
		Locale:    api.LocaleEn,
		TimeZone:  time.FixedZone("America/Toronto", -4*60*60),
		Basis:     hourscheck.RegulatorBasis,
		StartDate: ParseDate("2026-05-31"),
		EndDate:   ParseDate("2026-06-27"),
		CreatedAt: ParseDate("2026-08-03").Add(15 * time.Hour),
		Entries:   entries,
	}
}

// NewEntry returns an entry of 8 h, punched from 07:00 to 15:30 with a 30-minute break.
func NewEntry(date string) document.Entry {
	formatInstant := func(localTime string) string { return fmt.Sprintf("%sT%s-04:00", date, localTime) }
	return document.Entry{
		Entry: api.Entry{
			SiteId: "site", SiteName: "Tour du Canal", SiteAddress: "100, rue du Canal, Montréal",
			Employer: "Coffrages Boréal", EmployerKey: "coffragesboreal", Sector: api.SectorCommercial,
			Date: date, Start: "07:00", End: "15:30", BreakMin: 30, RegularHours: 8, Km: 62.4,
			EntrySource: api.EntrySourcePunch, PunchIds: []string{"punch"},
		},
		Day: ParseDate(date),
		Punches: []api.Punch{{
			SiteId: "site", Source: api.PunchSourcePunch, Status: api.PunchStatusClosed, SiteDistanceMeters: new(35),
			InAt: formatInstant("07:00:41"), OutAt: new(formatInstant("15:30:12")),
			Breaks: []api.BreakInterval{{StartAt: formatInstant("12:00:05"), EndAt: new(formatInstant("12:30:20"))}},
		}},
		ReceivedAt: ParseDate(date).Add(19*time.Hour + 31*time.Minute),
	}
}

// NewDeclaration returns hours declared by the employer of NewEntry.
func NewDeclaration(period string, hours float64) api.DeclaredHours {
	return api.DeclaredHours{Period: period, Employer: "Coffrages Boréal", EmployerKey: "coffragesboreal", Hours: hours}
}

// NewLongContent returns entryCount entries from 2016 on, 250 a year, each with an expense.
func NewLongContent(entryCount int) document.Content {
	content := NewContent()
	content.StartDate = ParseDate("2015-12-27")
	for index := range entryCount {
		entry := NewEntry(content.StartDate.AddDate(0, 0, index*365/250).Format(time.DateOnly))
		entry.Expenses = []api.Expense{{Category: api.ExpenseCategoryMeal, AmountCents: 1850}}
		content.Entries = append(content.Entries, entry)
		if period := hourscheck.FindPeriod(entry.Day, content.Basis); !period.EndDate(content.Basis).Equal(content.EndDate) {
			content.EndDate = period.EndDate(content.Basis)
			content.Declarations = append(content.Declarations, NewDeclaration(period.String(), 160))
		}
	}
	return content
}
