// Package hourscheck compares logged hours with the hours that employers declared.
package hourscheck

import (
	"cmp"
	"fmt"
	"time"
)

// Basis selects the dates that a period covers.
type Basis string

const (
	// RegulatorBasis ends a period on the month's last Saturday.
	RegulatorBasis Basis = "regulator"
	// CalendarBasis ends a period on the month's last day.
	CalendarBasis Basis = "calendar"
)

const periodLayout = "2006-01"

// Period is a reporting month. Its dates are midnights in UTC and stand for calendar dates.
type Period struct {
	Year  int
	Month time.Month
}

// ParsePeriod parses YYYY-MM.
func ParsePeriod(text string) (Period, error) {
	date, err := time.Parse(periodLayout, text)
	if err != nil {
		return Period{}, fmt.Errorf("parse period: %w", err)
	}
	return Period{Year: date.Year(), Month: date.Month()}, nil
}

// FindPeriod returns the period that contains date.
func FindPeriod(date time.Time, basis Basis) Period {
	period := Period{Year: date.Year(), Month: date.Month()}
	if date.Day() > period.EndDate(basis).Day() {
		return period.AddMonths(1)
	}
	return period
}

// String returns YYYY-MM.
func (p Period) String() string {
	return fmt.Sprintf("%04d-%02d", p.Year, p.Month)
}

// AddMonths returns the period monthCount months after p.
func (p Period) AddMonths(monthCount int) Period {
	date := time.Date(p.Year, p.Month+time.Month(monthCount), 1, 0, 0, 0, 0, time.UTC)
	return Period{Year: date.Year(), Month: date.Month()}
}

// StartDate returns the first day of p.
func (p Period) StartDate(basis Basis) time.Time {
	return p.AddMonths(-1).EndDate(basis).AddDate(0, 0, 1)
}

// EndDate returns the last day of p.
func (p Period) EndDate(basis Basis) time.Time {
	lastDay := time.Date(p.Year, p.Month+1, 0, 0, 0, 0, 0, time.UTC)
	if basis == CalendarBasis {
		return lastDay
	}
	daysSinceSaturday := (int(lastDay.Weekday()) + 1) % 7
	return lastDay.AddDate(0, 0, -daysSinceSaturday)
}

// Compare returns -1, 0 or +1 as p is before, equal to or after other.
func (p Period) Compare(other Period) int {
	return cmp.Or(cmp.Compare(p.Year, other.Year), cmp.Compare(p.Month, other.Month))
}
