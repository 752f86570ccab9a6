package faults

import (
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"

	"aplomb/server/api"
	"aplomb/server/internal/database"
	"aplomb/server/test/apptest"
)

// setFileSizeLimit makes the process's writes beyond byteCount, in any file, fail with EFBIG.
func (f *fixture) setFileSizeLimit(byteCount uint64) {
	f.t.Helper()
	require.NoError(f.t, unix.Prlimit(f.GetPID(), unix.RLIMIT_FSIZE, &unix.Rlimit{Cur: byteCount, Max: unix.RLIM_INFINITY}, nil))
}

// failNextCommit leaves room for only part of a transaction in the write-ahead log.
func (f *fixture) failNextCommit() {
	f.t.Helper()
	const partialTransactionBytes = 6000
	info, err := os.Stat(filepath.Join(f.options.DataDirectory, database.FileName+"-wal"))
	require.NoError(f.t, err)
	f.setFileSizeLimit(uint64(info.Size()) + partialTransactionBytes)
}

func TestWriteErrorIsReportedWhileReadsContinue(t *testing.T) {
	f, storedID := startSignedIn(t), uuid.NewString()
	_, err := putEntry(f.user, storedID, apptest.NewEntry())
	require.NoError(t, err)
	f.failNextCommit()

	_, err = putEntry(f.user, uuid.NewString(), apptest.NewEntry())

	requireUnavailable(t, err, api.ErrorCodeStorageUnavailable)
	assert.Equal(t, []string{storedID}, slices.Collect(maps.Keys(f.pullEntries())))
	assert.Contains(t, f.readLogs(), "disk I/O error")
}

func TestServerRecoversFromWriteErrorsWithoutARestart(t *testing.T) {
	f, writers := startSignedIn(t), newEntryWriters()

	for _, writer := range writers {
		f.failNextCommit()
		requireUnavailable(t, writer.sendPendingWrite(f.user), api.ErrorCodeStorageUnavailable)
		f.setFileSizeLimit(unix.RLIM_INFINITY)
		require.NoError(t, writer.sendPendingWrite(f.user))
	}

	f.requireAllWritesStoredOnce(writers)
}

func TestKillAfterAPartialCommitLeavesTheDatabaseIntact(t *testing.T) {
	f, writer := startSignedIn(t), newEntryWriter()
	require.NoError(t, writer.sendPendingWrite(f.user))
	f.failNextCommit()
	requireUnavailable(t, writer.sendPendingWrite(f.user), api.ErrorCodeStorageUnavailable)

	f.Kill()
	f.startProcess()

	f.requireAllWritesStoredOnce([]*entryWriter{writer})
}

func TestSignOutThatCannotBeStoredIsNotAcknowledged(t *testing.T) {
	f := startSignedIn(t)
	f.setFileSizeLimit(0)

	_, err := f.user.Send(http.MethodDelete, "/auth/session", nil)

	requireUnavailable(t, err, api.ErrorCodeStorageUnavailable)
}
