// Package clock provides the current time and the API's time formats.
package clock

import (
	"time"
	_ "time/tzdata" // Users' time zones must resolve on hosts without a zone database.

	"aplomb/server/internal/apperror"
)

// Clock is the source of the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time.
func (System) Now() time.Time {
	return time.Now()
}

// FormatInstant formats Unix milliseconds as an RFC 3339 timestamp in UTC.
func FormatInstant(unixMs int64) string {
	return time.UnixMilli(unixMs).UTC().Format("2006-01-02T15:04:05.000Z")
}

// ParseDate returns a YYYY-MM-DD value as 00:00 UTC, or an invalid_request error for field.
func ParseDate(field, value string) (time.Time, error) {
	date, err := time.Parse(time.DateOnly, value)
	if err != nil {
		return time.Time{}, apperror.NewInvalidField(field, "%s %q is not a calendar date", field, value)
	}
	return date, nil
}
