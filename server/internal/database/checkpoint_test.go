package database

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

func newPageInsert(pageCount int) func(*gorm.DB) error {
	return newSQLWrite(fmt.Sprintf("INSERT INTO items VALUES (zeroblob(%d * 4096))", pageCount))
}

func waitUntilLogState(t *testing.T, db *DB, isExpected func(logState) bool) {
	t.Helper()
	require.Eventually(t, func() bool {
		state, err := db.checkpointer.runCheckpoint("NOOP")
		return err == nil && isExpected(state)
	}, time.Minute, time.Millisecond)
}

func TestCheckpointsAreDurable(t *testing.T) {
	t.Parallel()
	var synchronous string

	require.NoError(t, openTestDatabase(t).checkpointer.pool.QueryRow("PRAGMA synchronous").Scan(&synchronous))

	assert.Equal(t, "2", synchronous)
}

func TestPendingFramesAreCopiedInTheBackground(t *testing.T) {
	t.Parallel()
	db := openTestDatabase(t)

	require.NoError(t, db.Write(t.Context(), newPageInsert(checkpointFrameCount)))

	waitUntilLogState(t, db, func(state logState) bool { return state.copiedCount > checkpointFrameCount })
}

func TestLongLogRestartsWhileWritesContinue(t *testing.T) {
	t.Parallel()
	db := openTestDatabase(t)

	require.NoError(t, db.Write(t.Context(), newPageInsert(restartFrameCount)))

	waitUntilLogState(t, db, func(state logState) bool {
		return assert.NoError(t, db.Write(t.Context(), newPageInsert(1))) && state.frameCount < restartFrameCount
	})
}

func TestTruncationWaitsForABackgroundCheckpoint(t *testing.T) {
	t.Parallel()
	db := openTestDatabase(t)

	for range 5 {
		require.NoError(t, db.Write(t.Context(), newPageInsert(checkpointFrameCount)))
		require.NoError(t, db.TruncateLog(t.Context()))
	}
}

func TestTruncationFailsDuringALongRead(t *testing.T) {
	t.Parallel()
	db := openTestDatabase(t)

	err := db.ReadSnapshot(t.Context(), func(tx *gorm.DB) error {
		return errors.Join(tx.Table("items").Count(new(int64)).Error, db.TruncateLog(t.Context()))
	})

	require.ErrorContains(t, err, "a reader blocks")
	assert.NoError(t, db.TruncateLog(t.Context()))
}
