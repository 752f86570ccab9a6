package hourscheck

import (
	"maps"
	"math"
	"slices"

	"aplomb/server/api"
)

const flagThresholdHours = 0.25

// EmployerHours is an amount of logged or declared hours.
type EmployerHours struct {
	Employer    string
	EmployerKey string
	Hours       float64
}

// CompareHours returns one row per employerKey in either list, sorted by employerKey.
// Logged items with the same key add up and the last one names the row. A later declared item replaces an earlier one.
func CompareHours(logged, declared []EmployerHours) []api.EmployerComparison {
	rowsByKey := map[string]api.EmployerComparison{}
	for _, item := range declared {
		rowsByKey[item.EmployerKey] = api.EmployerComparison{Employer: item.Employer, DeclaredHours: &item.Hours}
	}
	for _, item := range logged {
		row := rowsByKey[item.EmployerKey]
		row.Employer = item.Employer
		row.LoggedHours = RoundHours(row.LoggedHours + item.Hours)
		rowsByKey[item.EmployerKey] = row
	}

	rows := make([]api.EmployerComparison, 0, len(rowsByKey))
	for _, employerKey := range slices.Sorted(maps.Keys(rowsByKey)) {
		row := rowsByKey[employerKey]
		row.EmployerKey = employerKey
		if row.DeclaredHours != nil {
			row.DifferenceHours = new(RoundHours(row.LoggedHours - *row.DeclaredHours))
		}
		rows = append(rows, row)
	}
	return rows
}

// GetLoggedHours returns the hours that entry counts toward its employer.
func GetLoggedHours(entry api.Entry) EmployerHours {
	return EmployerHours{entry.Employer, entry.EmployerKey, entry.RegularHours + entry.OvertimeHours}
}

// GetDeclaredHours returns the hours that declaration counts toward its employer.
func GetDeclaredHours(declaration api.DeclaredHours) EmployerHours {
	return EmployerHours{declaration.Employer, declaration.EmployerKey, declaration.Hours}
}

// IsFlagged reports whether differenceHours is large enough to be claimed.
func IsFlagged(differenceHours float64) bool {
	return math.Abs(differenceHours) >= flagThresholdHours
}

// RoundHours rounds to two decimals, which removes floating-point residue from sums.
func RoundHours(hours float64) float64 {
	return math.Round(hours*100) / 100
}
