package faults

import (
	"cmp"
	"encoding/json"
	"errors"
	"maps"
	"math/rand/v2"
	"os"
	"path/filepath"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/database"
	"aplomb/server/test/apptest"
	"aplomb/server/test/serverprocess"
)

const (
	writerCount       = 16
	editsPerEntry     = 2
	maxWritesPerKill  = 200
	defaultKillCount  = "5"
	killCountVariable = "KILL_COUNT"
	pollInterval      = time.Millisecond
)

type acknowledgedWrite struct {
	revision int64
	notes    string
}

// entryWriter creates and edits entries as a phone does: it resends a write, unchanged, until it is answered.
type entryWriter struct {
	entryID      string
	pending      api.EntryWrite
	writeCount   int
	acknowledged map[string]acknowledgedWrite
}

func newEntryWriter() *entryWriter {
	return &entryWriter{entryID: uuid.NewString(), pending: apptest.NewEntry(), acknowledged: map[string]acknowledgedWrite{}}
}

func (w *entryWriter) sendPendingWrite(user serverprocess.Client) error {
	revision, err := putEntry(user, w.entryID, w.pending)
	if err != nil {
		return err
	}
	w.acknowledged[w.entryID] = acknowledgedWrite{revision, w.pending.Notes}
	w.writeCount++
	if w.writeCount%(1+editsPerEntry) == 0 {
		w.entryID, revision = uuid.NewString(), 0
	}
	w.pending.Mutation, w.pending.Notes = apptest.NewMutation(revision), uuid.NewString()
	return nil
}

// interruptWrites calls interrupt once writeCount writes are acknowledged, while all writers keep sending.
func (f *fixture) interruptWrites(writers []*entryWriter, writeCount int64, interrupt func()) {
	var acknowledgedCount atomic.Int64
	var group sync.WaitGroup
	for _, writer := range writers {
		group.Go(func() {
			err := writer.sendPendingWrite(f.user)
			for ; err == nil; err = writer.sendPendingWrite(f.user) {
				acknowledgedCount.Add(1)
			}
			// A lost write would make the next edit's baseRevision stale, and so give a 409.
			_, isRefusal := errors.AsType[*serverprocess.StatusError](err)
			assert.False(f.t, isRefusal, "only the connection may fail: %v", err)
		})
	}
	assert.Eventually(f.t, func() bool { return acknowledgedCount.Load() >= writeCount }, apptest.WaitTimeout, pollInterval)
	interrupt()
	group.Wait()
}

// requireAllWritesStoredOnce first resends the unanswered writes, whose outcome is otherwise unknown.
func (f *fixture) requireAllWritesStoredOnce(writers []*entryWriter) {
	f.t.Helper()
	expected, expectedWriteCount := map[string]acknowledgedWrite{}, 0
	for _, writer := range writers {
		require.NoError(f.t, writer.sendPendingWrite(f.user))
		maps.Copy(expected, writer.acknowledged)
		expectedWriteCount += writer.writeCount
	}
	stored := map[string]acknowledgedWrite{}
	for id, change := range f.pullEntries() {
		var entry api.Entry
		require.NoError(f.t, json.Unmarshal(change.Record, &entry))
		stored[id] = acknowledgedWrite{change.Revision, entry.Notes}
	}
	require.Equal(f.t, expected, stored)

	require.NoError(f.t, f.Stop())
	assert.Equal(f.t, expectedWriteCount, queryDatabase[int](f, "SELECT count(*) FROM record_revisions WHERE record_type = 'entry'"))
	assert.Equal(f.t, "ok", queryDatabase[string](f, "PRAGMA integrity_check"))
	f.t.Logf("%d acknowledged writes to %d entries", expectedWriteCount, len(expected))
}

func queryDatabase[Value any](f *fixture, query string) (value Value) {
	f.t.Helper()
	db, err := database.Open(f.t.Context(), f.options.DataDirectory)
	require.NoError(f.t, err)
	require.NoError(f.t, errors.Join(db.Read(f.t.Context()).Raw(query).Scan(&value).Error, db.Close()))
	return value
}

func newEntryWriters() []*entryWriter {
	writers := make([]*entryWriter, writerCount)
	for index := range writers {
		writers[index] = newEntryWriter()
	}
	return writers
}

func TestKillDuringWritesLosesNoAcknowledgedWrite(t *testing.T) {
	f, writers, random := startSignedIn(t), newEntryWriters(), rand.New(rand.NewPCG(1, 1))
	killCount, err := strconv.Atoi(cmp.Or(os.Getenv(killCountVariable), defaultKillCount))
	require.NoError(t, err)

	for range killCount {
		f.interruptWrites(writers, 1+random.Int64N(maxWritesPerKill), f.Kill)
		f.startProcess()
	}

	f.requireAllWritesStoredOnce(writers)
}

func TestSIGTERMDuringWritesExitsCleanlyAndLosesNothing(t *testing.T) {
	f, writers := startSignedIn(t), newEntryWriters()

	f.interruptWrites(writers, maxWritesPerKill, func() { assert.NoError(t, f.Stop()) })

	assert.NotContains(t, f.readLogs(), `"level":"ERROR"`)
	assert.NoFileExists(t, filepath.Join(f.options.DataDirectory, database.FileName+"-wal"))
	f.startProcess()
	f.requireAllWritesStoredOnce(writers)
}
