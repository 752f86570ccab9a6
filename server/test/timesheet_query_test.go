package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/timesheet"
	"aplomb/server/test/apptest"
)

func listJuneEntries(t *testing.T, server *apptest.Server, userID, employerKey string) []timesheet.StoredEntry {
	t.Helper()
	filter := timesheet.EntryFilter{UserID: userID, StartDate: "2026-06-01", EndDate: "2026-06-30", EmployerKey: employerKey}
	entries, err := timesheet.ListEntries(server.Core.Database.Read(t.Context()), filter)
	require.NoError(t, err)
	return entries
}

func newEntryFor(date, employer, employerKey string) api.EntryWrite {
	write := apptest.NewEntry()
	write.Date, write.Employer, write.EmployerKey = date, employer, employerKey
	return write
}

func TestEntriesOfARangeAreListedByDate(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	for _, date := range []string{"2026-06-30", "2026-07-01", "2026-06-01", "2026-05-31"} {
		user.CreateEntry(newEntryFor(date, "A", "a"))
	}

	entries := listJuneEntries(t, server, user.UserID, "")

	require.Len(t, entries, 2)
	assert.Equal(t, []string{"2026-06-01", "2026-06-30"}, []string{entries[0].Date, entries[1].Date})
}

func TestEntriesAreFilteredByEmployer(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	id := user.CreateEntry(newEntryFor("2026-06-10", "A", "a"))
	user.CreateEntry(newEntryFor("2026-06-11", "B", "b"))

	entries := listJuneEntries(t, server, user.UserID, "a")

	require.Len(t, entries, 1)
	assert.Equal(t, id, entries[0].ID)
}

func TestEmptyUserIDMatchesNoEntry(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	user.CreateEntry(apptest.NewEntry())

	assert.Empty(t, listJuneEntries(t, server, "", ""))
}

func TestFirstReceivedAtRestartsOnlyWhenTheShiftChanges(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		change     func(*api.Entry)
		isNewShift bool
	}{
		"notes and km": {func(entry *api.Entry) { entry.Notes, entry.Km = "edited", 20 }, false},
		"date":         {func(entry *api.Entry) { entry.Date = "2026-06-16" }, true},
		"start":        {func(entry *api.Entry) { entry.Start = "06:59" }, true},
		"end":          {func(entry *api.Entry) { entry.End = "15:01" }, true},
		"break":        {func(entry *api.Entry) { entry.BreakMin = 1 }, true},
		"employer":     {func(entry *api.Entry) { entry.EmployerKey = "other" }, true},
	}
	server := apptest.Start(t)
	for name, testCase := range cases {
		user := server.SignIn(uuid.NewString() + "@example.com")
		entry, expected := storeEntry(user, apptest.NewEntry()), server.Clock.Now()
		server.Clock.Advance(time.Hour)
		edit := newEntryEdit(entry.revision, "")
		testCase.change(&edit.Entry)
		if testCase.isNewShift {
			expected = server.Clock.Now()
		}

		user.Put(entry.path, edit).RequireStatus(http.StatusOK)

		assert.Equal(t, expected, listJuneEntries(t, server, user.UserID, "")[0].FirstReceivedAt, name)
	}
}

func TestDeletionBreaksTheRunOfRevisions(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	revision := decodeRevision(user.Delete(buildDeletePath(entry.path, apptest.NewMutation(entry.revision))))
	server.Clock.Advance(time.Hour)

	user.Put(entry.path, newEntryEdit(revision, "")).RequireStatus(http.StatusOK)

	assert.Equal(t, server.Clock.Now(), listJuneEntries(t, server, user.UserID, "")[0].FirstReceivedAt)
}

func sumJuneHours(t *testing.T, server *apptest.Server, userID string) []timesheet.EmployerHours {
	t.Helper()
	totals, err := timesheet.SumHoursByEmployer(server.Core.Database.Read(t.Context()), userID, "2026-06-01", "2026-06-30")
	require.NoError(t, err)
	return totals
}

func TestHoursAreSummedFromCurrentRevisions(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	edited := newEntryFor("2026-06-20", "A", "a")
	entry := storeEntry(user, edited)
	edited.Mutation, edited.OvertimeHours = apptest.NewMutation(entry.revision), 1.25
	user.Put(entry.path, edited).RequireStatus(http.StatusOK)
	deleted := storeEntry(user, newEntryFor("2026-06-03", "B", "b"))
	user.Delete(buildDeletePath(deleted.path, apptest.NewMutation(deleted.revision))).RequireStatus(http.StatusOK)

	assert.Equal(t, []timesheet.EmployerHours{{EmployerKey: "a", Employer: "A", Hours: 9.25}}, sumJuneHours(t, server, user.UserID))
}

func TestHoursAreSummedUnderTheLatestName(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	user.CreateEntry(newEntryFor("2026-06-20", "Boréal inc.", "boreal"))
	user.CreateEntry(newEntryFor("2026-06-02", "boreal", "boreal"))

	assert.Equal(t, []timesheet.EmployerHours{{EmployerKey: "boreal", Employer: "Boréal inc.", Hours: 16}}, sumJuneHours(t, server, user.UserID))
}

func TestDeclarationsAreListedWithinPeriodRange(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	for _, period := range []string{"2026-07", "2026-06", "2026-05", "2026-04"} {
		write := apptest.NewDeclaredHours()
		write.Period = period
		user.Put("/declared-hours/"+uuid.NewString(), write).RequireStatus(http.StatusOK)
	}

	declarations, err := timesheet.ListDeclaredHours(server.Core.Database.Read(t.Context()), user.UserID, "2026-05", "2026-06")

	require.NoError(t, err)
	require.Len(t, declarations, 2)
	assert.Equal(t, []string{"2026-05", "2026-06"}, []string{declarations[0].Period, declarations[1].Period})
}

func TestUnknownPunchIsAbsentFromResult(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	id, punch := uuid.NewString(), apptest.NewPunch()
	user.Put("/punches/"+id, punch).RequireStatus(http.StatusOK)

	punches, err := timesheet.GetPunches(server.Core.Database.Read(t.Context()), user.UserID, []string{id, uuid.NewString()})

	require.NoError(t, err)
	assert.Equal(t, map[string]api.Punch{id: punch.Punch}, punches)
}
