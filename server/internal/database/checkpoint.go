package database

import (
	"context"
	"database/sql"
	"errors"

	"gorm.io/gorm"
)

// Lengths of the write-ahead log are in frames of one 4 KB page.
const (
	// In a large database the pages are scattered, and flushing more at once delays the writer's own fsync.
	checkpointFrameCount = 500
	restartFrameCount    = 10_000
)

// checkpointer copies the write-ahead log into the database file while writes continue.
// SQLite's automatic checkpoint would run inside a commit, where every write waits for it.
type checkpointer struct {
	// pool has one connection, because SQLite refuses a second checkpoint instead of queueing it.
	pool    *sql.DB
	writer  *writer
	stopped chan struct{}
}

type logState struct {
	isBusy                  bool
	frameCount, copiedCount int
}

// TruncateLog empties the write-ahead log, which still holds copies of deleted rows.
// It fails if a long read, such as a backup, is in progress.
func (db *DB) TruncateLog(ctx context.Context) error {
	return db.checkpointer.runBetweenCommits(ctx, "TRUNCATE")
}

func startCheckpointer(pool *sql.DB, writer *writer) *checkpointer {
	pool.SetMaxOpenConns(1)
	c := &checkpointer{pool: pool, writer: writer, stopped: make(chan struct{})}
	go func() {
		defer close(c.stopped)
		for range writer.batchEnds {
			// After a failure the log still holds every commit, and the next batch causes a retry.
			_ = c.copyPendingFrames()
		}
	}()
	return c
}

// stop must follow the writer's stop.
func (c *checkpointer) stop() error {
	<-c.stopped
	return c.pool.Close()
}

func (c *checkpointer) copyPendingFrames() error {
	state, err := c.runCheckpoint("NOOP")
	if err != nil || state.frameCount-state.copiedCount < checkpointFrameCount {
		return err
	}
	if state, err = c.runCheckpoint("PASSIVE"); err != nil || state.frameCount < restartFrameCount {
		return err
	}
	// SQLite restarts the log only if a transaction finds it fully copied, so writes must pause
	// for the last frames. One more concurrent pass keeps that pause short.
	if _, err := c.runCheckpoint("PASSIVE"); err != nil {
		return err
	}
	return c.runBetweenCommits(context.Background(), "PASSIVE")
}

func (c *checkpointer) runBetweenCommits(ctx context.Context, mode string) error {
	return c.writer.submit(ctx, &writeRequest{isStandalone: true, apply: func(*gorm.DB) error {
		state, err := c.runCheckpoint(mode)
		if err == nil && state.isBusy {
			return errors.New("a reader blocks the checkpoint of the write-ahead log")
		}
		return err
	}})
}

// runCheckpoint takes a mode of PRAGMA wal_checkpoint. NOOP only reads the state.
func (c *checkpointer) runCheckpoint(mode string) (state logState, err error) {
	err = c.pool.QueryRow("PRAGMA wal_checkpoint("+mode+")").Scan(&state.isBusy, &state.frameCount, &state.copiedCount)
	return state, err
}
