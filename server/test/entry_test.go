package test

import (
	"net/http"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

func decodeConflict(response *apptest.Response) api.EntryConflict {
	return apptest.Decode[api.EntryConflict](response.RequireStatus(http.StatusConflict))
}

func TestEntryIsReturnedAsSent(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	write := newEntryEdit(0, "<b>\"Dalle\"</b> \\ 🦺 ? @name \x00\n'; --")
	write.OneWayKm, write.UpdatedAt = new(12.3), "2019-01-01T00:00:00-05:00"
	write.Expenses = []api.Expense{{Id: uuid.NewString(), Category: api.ExpenseCategoryMeal, AmountCents: 1999, PhotoId: new(uuid.NewString())}}

	assert.Equal(t, &write.Entry, pullRecord[api.Entry](t, user, user.CreateEntry(write)))
}

func TestEditCanClearValues(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	first := newEntryEdit(0, "first")
	first.Km, first.IsManualOvertime = 40, true
	entry := storeEntry(user, first)
	edit := newEntryEdit(entry.revision, "")

	user.Put(entry.path, edit).RequireStatus(http.StatusOK)

	assert.Equal(t, &edit.Entry, pullRecord[api.Entry](t, user, entry.id))
}

func TestEditWithAnEarlierPhoneClockTakesTheNextRevision(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	edit := newEntryEdit(entry.revision, "edited")
	edit.UpdatedAt = "2025-06-15T19:00:00Z"

	assert.Equal(t, entry.revision+1, decodeRevision(user.Put(entry.path, edit)))
}

func TestStaleEditConflictsWithStoredVersion(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	accepted := newEntryEdit(entry.revision, "phone A")
	revision := decodeRevision(user.Put(entry.path, accepted))

	conflict := decodeConflict(user.Put(entry.path, newEntryEdit(entry.revision, "phone B")))

	assert.Equal(t, revision, conflict.Revision)
	assert.Equal(t, &accepted.Entry, conflict.Record)
	assert.Equal(t, pullChanges(user, "").DatabaseEpoch, conflict.DatabaseEpoch)
}

func TestIdenticalContentIsNotAConflict(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	duplicate := apptest.NewEntry()
	duplicate.UpdatedAt = "2027-01-01T00:00:00Z"

	user.Put(entry.path, duplicate).RequireStatus(http.StatusOK)
}

func TestUnknownEntryIsAcceptedWithAnyBaseRevision(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)

	assert.EqualValues(t, 2, storeEntry(user, newEntryEdit(900, "lost by a restore")).revision)
}

func TestRepeatedMutationIsAnsweredAsBeforeAfterLaterWrites(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	first := apptest.NewEntry()
	entry := storeEntry(user, first)
	user.Put(entry.path, newEntryEdit(entry.revision, "later")).RequireStatus(http.StatusOK)

	assert.Equal(t, entry.revision, decodeRevision(user.Put(entry.path, first)))
	assert.Equal(t, "later", pullRecord[api.Entry](t, user, entry.id).Notes)
}

func TestRepeatedDeleteLeavesRecreatedEntry(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	deletePath := buildDeletePath(entry.path, apptest.NewMutation(entry.revision))
	revision := decodeRevision(user.Delete(deletePath))
	user.Put(entry.path, newEntryEdit(revision, "kept")).RequireStatus(http.StatusOK)

	assert.Equal(t, revision, decodeRevision(user.Delete(deletePath)))
	assert.NotNil(t, pullRecord[api.Entry](t, user, entry.id))
}

func TestEditOfDeletedEntryConflicts(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	user.Delete(buildDeletePath(entry.path, apptest.NewMutation(entry.revision))).RequireStatus(http.StatusOK)

	conflict := decodeConflict(user.Put(entry.path, newEntryEdit(entry.revision, "offline edit")))

	assert.True(t, conflict.Deleted)
	assert.Nil(t, conflict.Record)
}

func TestStaleDeleteConflicts(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	user.Put(entry.path, newEntryEdit(entry.revision, "edited")).RequireStatus(http.StatusOK)

	conflict := decodeConflict(user.Delete(buildDeletePath(entry.path, apptest.NewMutation(entry.revision))))

	assert.Equal(t, "edited", conflict.Record.Notes)
}

func TestDeletingAbsentOrDeletedEntrySucceeds(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	path := "/entries/" + uuid.NewString()
	for range 2 {
		user.Delete(buildDeletePath(path, apptest.NewMutation(77))).RequireStatus(http.StatusOK)
	}
}

func TestExactlyOneSimultaneousEditWins(t *testing.T) {
	t.Parallel()
	const editCount = 16
	_, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	statuses := make([]int, editCount)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() {
			statuses[index] = user.Put(entry.path, newEntryEdit(entry.revision, strconv.Itoa(index))).Status
		})
	}
	group.Wait()

	assert.ElementsMatch(t, append(slices.Repeat([]int{http.StatusConflict}, editCount-1), http.StatusOK), statuses)
}

func TestInvalidEntryNamesItsField(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	cases := []struct {
		expectedField string
		change        func(*api.EntryWrite)
	}{
		{"date", func(write *api.EntryWrite) { write.Date = "2026-02-29" }},
		{"start", func(write *api.EntryWrite) { write.Start = "24:00" }},
		{"regularHours", func(write *api.EntryWrite) { write.RegularHours = 7.8 }},
		{"regularHours", func(write *api.EntryWrite) { write.OvertimeHours = 8.25 }},
		{"km", func(write *api.EntryWrite) { write.Km = 1000.1 }},
		{"notes", func(write *api.EntryWrite) { write.Notes = strings.Repeat("é", 5001) }},
		{"siteId", func(write *api.EntryWrite) { write.SiteId = "../site" }},
		{"updatedAt", func(write *api.EntryWrite) { write.UpdatedAt = "yesterday" }},
		{"expenses.0.amountCents", func(write *api.EntryWrite) {
			write.Expenses = []api.Expense{{Id: uuid.NewString(), Category: api.ExpenseCategoryMeal, AmountCents: -1}}
		}},
	}
	for _, testCase := range cases {
		write := apptest.NewEntry()
		testCase.change(&write)

		failure := user.Put("/entries/"+uuid.NewString(), write).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Equal(t, &testCase.expectedField, failure.Field)
	}
}

func TestEntryAtEveryLimitIsAccepted(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	write := newEntryEdit(0, strings.Repeat("é", 5000))
	write.Date, write.RegularHours, write.OvertimeHours, write.Km = "2028-02-29", 15.9, 0.1, 1000
	for range 50 {
		write.Expenses = append(write.Expenses, api.Expense{Id: uuid.NewString(), Category: api.ExpenseCategoryOther, AmountCents: 10_000_000, Note: write.Notes})
	}

	user.Put("/entries/"+uuid.NewString(), write).RequireStatus(http.StatusOK)
}
