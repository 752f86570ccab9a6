package documents

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

func getHoursCheck(client *apptest.Client, query string) api.HoursCheck {
	return apptest.Decode[api.HoursCheck](client.Get("/hours-check?" + query).RequireStatus(http.StatusOK))
}

func TestHoursCheckUsesTheDatesOfEachBasis(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-05-30", "2026-05-31", "2026-06-27", "2026-06-28", "2026-06-30", "2026-07-01")
	f.declareHours("2026-06", 8)
	newRows := func(loggedHours float64) []api.EmployerComparison {
		return []api.EmployerComparison{{
			Employer: "Coffrages Boréal", EmployerKey: "coffragesboreal",
			LoggedHours: loggedHours, DeclaredHours: new(8.0), DifferenceHours: new(loggedHours - 8),
		}}
	}
	assert.Equal(t, api.HoursCheck{StartDate: "2026-05-31", EndDate: "2026-06-27", Employers: newRows(16)},
		getHoursCheck(f.user, "period=2026-06"))
	assert.Equal(t, api.HoursCheck{StartDate: "2026-06-01", EndDate: "2026-06-30", Employers: newRows(24)},
		getHoursCheck(f.user, "period=2026-06&periodBasis=calendar"))
}

func TestHoursCheckDefaultsToTheProfileBasis(t *testing.T) {
	f := startFixture(t)
	f.user.Patch("/profile", api.ProfileFields{PeriodBasis: new(api.PeriodBasisCalendar)}).RequireStatus(http.StatusOK)
	assert.Equal(t, "2026-06-30", getHoursCheck(f.user, "period=2026-06").EndDate)
}

func TestHoursCheckHasNoDifferenceWithoutAFigure(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	f.declareHours("2026-05", 8)
	assert.Nil(t, getHoursCheck(f.user, "period=2026-06").Employers[0].DifferenceHours)
}

func TestHoursCheckUsesTheLatestOfTwoDeclarations(t *testing.T) {
	f := startFixture(t)
	f.declareHours("2026-06", 8)
	f.declareHours("2026-06", 4)
	assert.Equal(t, new(4.0), getHoursCheck(f.user, "period=2026-06").Employers[0].DeclaredHours)
}

func TestHoursCheckIgnoresDeletedEntries(t *testing.T) {
	f := startFixture(t)
	path := "/entries/" + uuid.NewString()
	written := apptest.Decode[api.WriteResult](f.user.Put(path, apptest.NewEntry()))
	f.user.Delete(fmt.Sprintf("%s?baseRevision=%d&mutationId=%s", path, written.Revision, uuid.NewString())).RequireStatus(http.StatusOK)
	assert.Empty(t, getHoursCheck(f.user, "period=2026-06").Employers)
}

func TestHoursCheckIgnoresOtherUsers(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	f.declareHours("2026-06", 8)
	assert.Empty(t, getHoursCheck(f.SignIn("other@example.com"), "period=2026-06").Employers)
}

func TestHoursCheckRejectsInvalidPeriods(t *testing.T) {
	f := startFixture(t)
	for _, period := range []string{"2026-13", "0000-01", "9999-12"} {
		f.user.Get("/hours-check?period="+period).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}
