package hourscheck

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"aplomb/server/api"
)

// readVectors reads a file that the phone app's tests also read.
func readVectors[T any](t *testing.T, fileName string) []T {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "..", "testdata", fileName))
	require.NoError(t, err)
	var vectors []T
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}

func TestPeriodDatesMatchSharedVectors(t *testing.T) {
	type vector struct {
		Period, StartDate, EndDate string
		PeriodBasis                Basis
	}
	for _, expected := range readVectors[vector](t, "periods.json") {
		period, err := ParsePeriod(expected.Period)
		require.NoError(t, err)
		assert.Equal(t, expected, vector{
			Period:      period.String(),
			StartDate:   period.StartDate(expected.PeriodBasis).Format(time.DateOnly),
			EndDate:     period.EndDate(expected.PeriodBasis).Format(time.DateOnly),
			PeriodBasis: expected.PeriodBasis,
		})
	}
}

func TestCompareHoursMatchesSharedVectors(t *testing.T) {
	type vector struct {
		Name             string
		Logged, Declared []EmployerHours
		Expected         []api.EmployerComparison
	}
	for _, testCase := range readVectors[vector](t, "comparisons.json") {
		assert.Equal(t, testCase.Expected, CompareHours(testCase.Logged, testCase.Declared), testCase.Name)
	}
}

func TestFindPeriodReturnsThePeriodThatContainsTheDate(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		date := time.Date(2000, 1, rapid.IntRange(1, 40_000).Draw(t, "day"), 0, 0, 0, 0, time.UTC)
		basis := rapid.SampledFrom([]Basis{RegulatorBasis, CalendarBasis}).Draw(t, "basis")
		period := FindPeriod(date, basis)
		require.WithinRange(t, date, period.StartDate(basis), period.EndDate(basis))
	})
}

func TestCompareHoursKeepsEveryLoggedHour(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var logged []EmployerHours
		expected := map[string]float64{}
		for _, key := range rapid.SliceOf(rapid.SampledFrom([]string{"a", "b", "c"})).Draw(t, "keys") {
			hours := float64(rapid.IntRange(0, 64).Draw(t, "quarterHours")) / 4
			logged = append(logged, EmployerHours{key, key, hours})
			expected[key] += hours
		}
		actual := map[string]float64{}
		for _, row := range CompareHours(logged, nil) {
			actual[row.EmployerKey] = row.LoggedHours
		}
		require.Equal(t, expected, actual)
	})
}
