package demo_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/dev/demo"
	"aplomb/server/test/apptest"
)

func TestDemoHasEightMissingHoursInLastCompletePeriodOnly(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for range 2 {
		require.NoError(t, demo.Seed(t.Context(), server.GetApp()))
	}
	user := server.SignIn(demo.Email)

	for period, expected := range map[string][]float64{"2026-05": {8, 0}, "2026-04": {0, 0}} {
		var differences []float64
		for _, row := range apptest.Decode[api.HoursCheck](user.Get("/hours-check?period=" + period)).Employers {
			differences = append(differences, *row.DifferenceHours)
		}
		assert.Equal(t, expected, differences, period)
	}
}

func TestDemoRecordsMatchTheContract(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	require.NoError(t, demo.Seed(t.Context(), server.GetApp()))
	user := server.SignIn(demo.Email)

	user.Get("/changes?limit=100").RequireStatus(http.StatusOK)
	assert.Len(t, apptest.Decode[api.JobOfferList](user.Get("/offers")).Offers, 3)
}
