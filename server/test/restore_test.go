package test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/auth"
	"aplomb/server/test/apptest"
)

const maxSafeJavaScriptInteger = int64(1<<53 - 1)

func TestBaseRevisionOfALostWriteConflictsAfterEachRestore(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	directory := createBackup(t, server, t.TempDir())
	lostRevision := decodeRevision(user.Put(entry.path, newEntryEdit(entry.revision, "lost")))

	for range 2 {
		server.Clock.Advance(time.Second)
		restoreBackup(t, server, directory)
		revision := decodeRevision(user.Put(entry.path, newEntryEdit(entry.revision, "written after the restore")))

		user.Put(entry.path, newEntryEdit(lostRevision, "stale")).RequireStatus(http.StatusConflict)
		user.Delete(buildDeletePath(entry.path, apptest.NewMutation(lostRevision))).RequireStatus(http.StatusConflict)
		assert.Greater(t, revision, lostRevision)
		assert.Less(t, revision, maxSafeJavaScriptInteger)
		lostRevision = revision
	}
}

func TestRevisionsIncreaseAfterARestoreWithAnEarlierClock(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	restoreBackup(t, server, createBackup(t, server, t.TempDir()))
	directory := createBackup(t, server, t.TempDir())
	lostEntry := storeEntry(user, apptest.NewEntry())
	server.Clock.Advance(-day)

	restoreBackup(t, server, directory)

	assert.Greater(t, storeEntry(user, apptest.NewEntry()).revision, lostEntry.revision)
}

func TestRecreatedAccountReusesNoRevisionButThatOfItsEmptyProfile(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	directory := createBackup(t, server, t.TempDir())
	user := server.SignIn(workerEmail)
	entry := storeEntry(user, apptest.NewEntry())
	restoreBackup(t, server, directory)
	user.Token = signInWithPreviousToken(server, workerEmail, user.Token).Token

	user.Put(entry.path, newEntryEdit(0, "from another phone")).RequireStatus(http.StatusOK)

	user.Put(entry.path, newEntryEdit(entry.revision, "stale")).RequireStatus(http.StatusConflict)
	assert.EqualValues(t, 1, pullChanges(user, "").Changes[0].Revision)
}

func TestPullProgressHasNoGapAfterARestore(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	user.CreateEntry(apptest.NewEntry())
	restoreBackup(t, server, createBackup(t, server, t.TempDir()))
	first, second := storeEntry(user, apptest.NewEntry()), storeEntry(user, apptest.NewEntry())

	page := pullChanges(user, "?cursor=2&limit=1")

	assert.Equal(t, []int64{3, 4, first.revision}, []int64{page.Cursor, page.LatestRevision, page.Changes[0].Revision})
	assert.Equal(t, second.revision, pullChanges(user, "?cursor=3").Changes[0].Revision)
}

func TestSessionsRevokedAfterBackupStayRevoked(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	lostPhone, signedOutPhone := server.SignIn(workerEmail), server.SignIn(otherEmail)
	directory := createBackup(t, server, t.TempDir())
	user.Delete("/auth/other-sessions").RequireStatus(http.StatusNoContent)
	signedOutPhone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	restoreBackup(t, server, directory)

	requireUnauthorized(lostPhone)
	requireUnauthorized(signedOutPhone)
	user.Get("/changes").RequireStatus(http.StatusOK)
}

func TestNewerBackupSuppliesRevocationsWhenDataDirectoryIsLost(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	backupRoot := t.TempDir()
	directory := createBackup(t, server, backupRoot)
	user.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	createBackup(t, server, backupRoot)
	server.Restart(func() { require.NoError(t, os.RemoveAll(server.Core.Config.DataDirectory)) })

	restoreBackup(t, server, directory)

	requireUnauthorized(user)
}

func TestCodeUsedAfterBackupStaysUsed(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestCode(server, workerEmail)
	directory := createBackup(t, server, t.TempDir())
	verifyCode(server, workerEmail, code).RequireStatus(http.StatusOK)

	restoreBackup(t, server, directory)

	verifyCode(server, workerEmail, code).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestRevocationMarkerIsKeptUntilItsTokensExpire(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	user.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	markers, err := filepath.Glob(filepath.Join(server.Core.Config.DataDirectory, auth.MarkerDirectoryName, "*"))
	require.NoError(t, err)
	require.NoError(t, os.Chtimes(markers[0], server.Clock.Now(), server.Clock.Now()))

	runMaintenanceAfter(t, server, 90*day)
	assert.FileExists(t, markers[0])
	runMaintenanceAfter(t, server, day)
	assert.NoFileExists(t, markers[0])
}
