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
	"aplomb/server/internal/backup"
	"aplomb/server/internal/database"
	"aplomb/server/test/apptest"
)

func createBackup(t *testing.T, server *apptest.Server, backupRoot string) string {
	t.Helper()
	server.Clock.Advance(time.Second)
	directory, err := backup.Create(t.Context(), server.Core.Config.DataDirectory, backupRoot, server.Clock.Now())
	require.NoError(t, err)
	return directory
}

func restoreBackup(t *testing.T, server *apptest.Server, directory string) {
	t.Helper()
	server.Restart(func() {
		require.NoError(t, backup.Restore(t.Context(), directory, server.Core.Config.DataDirectory, server.Clock.Now()))
	})
}

func signInWithPreviousToken(server *apptest.Server, email, previousToken string) api.Session {
	request := api.CodeVerification{Email: email, Code: requestCode(server, email), PreviousToken: &previousToken}
	return decodeSession(server.NewClient("").Post("/auth/verify", request))
}

func TestRestoreReturnsTheRecordsOfTheBackup(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	user.CreateEntry(apptest.NewEntry())
	expected := pullChanges(user, "").Changes
	directory := createBackup(t, server, t.TempDir())
	user.CreateEntry(apptest.NewEntry())

	restoreBackup(t, server, directory)

	assert.Equal(t, expected, pullChanges(user, "").Changes)
}

func TestRestoreReturnsPhotos(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	photoID := storePhoto(t, user)

	restoreBackup(t, server, createBackup(t, server, t.TempDir()))

	assert.Equal(t, encodeJPEG(t, 8), user.Get("/photos/"+photoID).Body)
}

func TestRestoreStartsANewEpoch(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	previousEpoch := pullChanges(user, "").DatabaseEpoch

	restoreBackup(t, server, createBackup(t, server, t.TempDir()))

	assert.NotEqual(t, previousEpoch, pullChanges(user, "").DatabaseEpoch)
}

func TestAccountDeletedAfterBackupStaysDeleted(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	storePhoto(t, user)
	directory := createBackup(t, server, t.TempDir())
	deleteAccount(user)
	server.WaitForJobs()

	restoreBackup(t, server, directory)

	user.Get("/changes").RequireFailure(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
	assert.Empty(t, findInTables(t, server, user.UserID, user.Email))
	requireNoFiles(t, server, user)
}

func TestNewerBackupSuppliesDeletionsWhenDataDirectoryIsLost(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	backupRoot := t.TempDir()
	directory := createBackup(t, server, backupRoot)
	deleteAccount(user)
	createBackup(t, server, backupRoot)
	server.Restart(func() { require.NoError(t, os.RemoveAll(server.Core.Config.DataDirectory)) })

	restoreBackup(t, server, directory)

	user.Get("/changes").RequireFailure(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestAccountLostByRestoreGetsItsIDBackWithAnExpiredToken(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	directory := createBackup(t, server, t.TempDir())
	user := server.SignIn(workerEmail)
	restoreBackup(t, server, directory)
	requireUnauthorized(user)
	server.Clock.Advance(100 * day)

	assert.Equal(t, user.UserID, signInWithPreviousToken(server, workerEmail, user.Token).UserId)
}

func TestPreviousTokenOfAnotherEmailIsIgnored(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	directory := createBackup(t, server, t.TempDir())
	user := server.SignIn(workerEmail)
	restoreBackup(t, server, directory)

	assert.NotEqual(t, user.UserID, signInWithPreviousToken(server, otherEmail, user.Token).UserId)
}

func TestRestoreIsRefusedWhileServing(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	err := backup.Restore(t.Context(), createBackup(t, server, t.TempDir()), server.Core.Config.DataDirectory, server.Clock.Now())

	assert.ErrorContains(t, err, "in use")
}

func TestDamagedBackupLeavesDataUnchanged(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	directory := createBackup(t, server, t.TempDir())
	require.NoError(t, os.Truncate(filepath.Join(directory, database.FileName), 8192))
	user.CreateEntry(apptest.NewEntry())
	expected := pullChanges(user, "")

	server.Restart(func() {
		require.Error(t, backup.Restore(t.Context(), directory, server.Core.Config.DataDirectory, server.Clock.Now()))
	})

	assert.Equal(t, expected, pullChanges(user, ""))
}

func TestEmptyDatabaseFileIsNotABackup(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, database.FileName), nil, 0o600))

	assert.ErrorContains(t, backup.Restore(t.Context(), directory, t.TempDir(), apptest.StartTime), "not a backup")
}

func TestBackupOfMissingDatabaseFails(t *testing.T) {
	t.Parallel()
	_, err := backup.Create(t.Context(), t.TempDir(), t.TempDir(), apptest.StartTime)

	assert.Error(t, err)
}

func TestPruningRemovesOnlyBackupsOverThirtyDays(t *testing.T) {
	t.Parallel()
	server, backupRoot := apptest.Start(t), t.TempDir()
	unrelated := filepath.Join(backupRoot, "aplomb-notes")
	require.NoError(t, os.Mkdir(unrelated, 0o700))
	expired := createBackup(t, server, backupRoot)
	server.Clock.Advance(2 * day)
	kept := createBackup(t, server, backupRoot)
	server.Clock.Advance(29 * day)

	createBackup(t, server, backupRoot)

	assert.NoDirExists(t, expired)
	assert.DirExists(t, kept)
	assert.DirExists(t, unrelated)
}

func TestPhotoOutlivesThePrunedBackupThatItWasLinkedFrom(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	photoID, backupRoot := storePhoto(t, user), t.TempDir()
	expired := createBackup(t, server, backupRoot)
	server.Clock.Advance(31 * day)
	kept := createBackup(t, server, backupRoot)
	require.NoDirExists(t, expired)

	restoreBackup(t, server, kept)

	user.Get("/photos/" + photoID).RequireStatus(http.StatusOK)
}

func TestDataReplacedByRestoreIsKeptForThirtyDays(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	restoreBackup(t, server, createBackup(t, server, t.TempDir()))
	replaced := filepath.Join(server.Core.Config.DataDirectory, "replaced-20260615T140001.000Z", database.FileName)

	runMaintenanceAfter(t, server, 30*day)
	assert.FileExists(t, replaced)
	runMaintenanceAfter(t, server, day)
	assert.NoFileExists(t, replaced)
}
