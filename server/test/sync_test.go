package test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/changelog"
	"aplomb/server/test/apptest"
)

func TestEveryRecordTypeIsStoredAndDeleted(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	cases := map[api.RecordType]struct {
		prefix string
		write  any
	}{
		api.RecordTypeSite:          {"/sites/", apptest.NewSite()},
		api.RecordTypePunch:         {"/punches/", apptest.NewPunch()},
		api.RecordTypeEntry:         {"/entries/", apptest.NewEntry()},
		api.RecordTypeDeclaredHours: {"/declared-hours/", apptest.NewDeclaredHours()},
		api.RecordTypeEmployerAlias: {"/employer-aliases/", newEmployerAlias("alias")},
	}
	id := uuid.NewString()
	for recordType, testCase := range cases {
		revision := decodeRevision(user.Put(testCase.prefix+id, testCase.write))
		query := fmt.Sprintf("?cursor=%d", revision-1)
		stored := pullChanges(user, query).Changes[0]
		assert.Equal(t, recordType, stored.Type)
		assert.NotContains(t, string(stored.Record), "mutationId")

		user.Delete(buildDeletePath(testCase.prefix+id, apptest.NewMutation(revision))).RequireStatus(http.StatusOK)
		assert.Equal(t, []api.Change{{Type: recordType, Id: id, Revision: revision + 1, Deleted: true}}, pullChanges(user, query).Changes)
	}
}

func putSiteVersions(user *apptest.Client, writes ...api.SiteWrite) (id string) {
	id = uuid.NewString()
	for _, write := range writes {
		user.Put("/sites/"+id, write).RequireStatus(http.StatusOK)
	}
	return id
}

func TestLastSiteWriteWins(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	second := apptest.NewSite()
	second.Name = "Second"

	id := putSiteVersions(user, apptest.NewSite(), second)

	assert.Equal(t, "Second", pullRecord[api.Site](t, user, id).Name)
}

func TestRepeatedSiteWriteLeavesALaterOne(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	first, second := apptest.NewSite(), apptest.NewSite()
	second.Name = "Second"

	id := putSiteVersions(user, first, second, first)

	assert.Equal(t, "Second", pullRecord[api.Site](t, user, id).Name)
}

func TestClosedPunchNeverReopens(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	id, closed, open := uuid.NewString(), apptest.NewPunch(), apptest.NewPunch()
	open.Status, open.OutAt = api.PunchStatusOpen, nil
	revision := decodeRevision(user.Put("/punches/"+id, closed))

	assert.Greater(t, decodeRevision(user.Put("/punches/"+id, open)), revision)
	assert.Equal(t, &closed.Punch, pullRecord[api.Punch](t, user, id))
}

func TestPunchOnImpossibleDateIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	punch := apptest.NewPunch()
	punch.OutAt = new("2026-02-30T15:00:00-05:00")

	user.Put("/punches/"+uuid.NewString(), punch).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestUsersWithTheSameRecordIDStaySeparate(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	otherUser := server.SignIn(otherEmail)
	write := newEntryEdit(0, "private")
	entry := storeEntry(user, write)
	assert.Len(t, pullChanges(otherUser, "").Changes, 1)

	write.Notes = "other"
	revision := decodeRevision(otherUser.Put(entry.path, write))
	otherUser.Delete(buildDeletePath(entry.path, apptest.NewMutation(revision))).RequireStatus(http.StatusOK)

	assert.Equal(t, "private", pullRecord[api.Entry](t, user, entry.id).Notes)
}

func TestChangesArePagedInRevisionOrder(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	edited, untouched := storeEntry(user, apptest.NewEntry()), storeEntry(user, apptest.NewEntry())
	user.Put(edited.path, newEntryEdit(edited.revision, "edited")).RequireStatus(http.StatusOK)

	first := pullChanges(user, "?limit=2")
	second := pullChanges(user, fmt.Sprintf("?limit=2&cursor=%d", first.Cursor))

	var ids []string
	for _, change := range slices.Concat(first.Changes, second.Changes) {
		ids = append(ids, change.Id)
	}
	assert.Equal(t, []string{user.UserID, untouched.id, edited.id}, ids)
	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	assert.Equal(t, first.LatestRevision, second.Cursor)
}

func TestNoCursorReachesAnotherUsersRows(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	server.SignIn(otherEmail).CreateEntry(apptest.NewEntry())

	for _, cursor := range []int64{1, 1<<32 - 1, 1 << 32, math.MaxInt64} {
		assert.Empty(t, pullChanges(user, fmt.Sprintf("?cursor=%d", cursor)).Changes, cursor)
	}
}

func TestEmptyPageKeepsCursor(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)

	page := pullChanges(user, "?cursor=1")

	assert.Equal(t, api.ChangePage{Changes: []api.Change{}, Cursor: 1, LatestRevision: 1, DatabaseEpoch: page.DatabaseEpoch}, page)
}

func TestPageOfLargeRecordsEndsEarly(t *testing.T) {
	t.Parallel()
	const entryCount = 7
	server, user := startSignedIn(t)
	write := newEntryEdit(0, strings.Repeat("x", 1<<20))
	for range entryCount {
		_, err := server.Core.Timesheet.PutEntry(t.Context(), user.UserID, uuid.NewString(), write)
		require.NoError(t, err)
	}

	var encoded bytes.Buffer
	require.NoError(t, changelog.EncodePage(t.Context(), server.Core.Database, changelog.PageRequest{UserID: user.UserID, Limit: 1000}, &encoded))

	var page api.ChangePage
	require.NoError(t, json.Unmarshal(encoded.Bytes(), &page))
	assert.True(t, page.HasMore)
	assert.Less(t, len(page.Changes), entryCount)
}

func TestChangesAreCompressedOnlyWhenAccepted(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	user.CreateEntry(newEntryEdit(0, strings.Repeat("notes ", 500)))
	for acceptEncoding, expected := range map[string]string{"gzip": "gzip", "br, gzip;q=0.5": "gzip", "identity": "", "gzip;q=0": ""} {
		request := user.NewRequest(http.MethodGet, "/changes", "", nil)
		request.Header.Set("Accept-Encoding", acceptEncoding)

		assert.Equal(t, expected, user.Do(request).Header.Get("Content-Encoding"), acceptEncoding)
	}
}

func TestEpochAndRecordsSurviveRestart(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	user.CreateEntry(apptest.NewEntry())
	expected := pullChanges(user, "")

	server.Restart()

	assert.Equal(t, expected, pullChanges(user, ""))
}
