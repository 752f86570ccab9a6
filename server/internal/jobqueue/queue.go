// Package jobqueue runs background jobs that are stored in the transaction that causes them.
// A job runs at least once, so its handler must tolerate a repeat.
package jobqueue

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/database"
)

// Job describes work to enqueue. Only Kind is required.
type Job struct {
	Kind string
	// UniqueKey makes Enqueue skip the job while one of the same kind and key is pending, running or failed.
	UniqueKey string
	// UserID is the owner. Deleting that account deletes the job.
	UserID  string
	Payload any
	RunAt   time.Time
	// ExpiresAt is the time from which the job is dropped instead of run.
	ExpiresAt time.Time
}

// FailedJob is a job that failed permanently or used all its attempts.
type FailedJob struct {
	ID           int64
	Kind         string
	LastError    string
	AttemptCount int
	CreatedAt    int64
}

// Queue stores jobs and runs their workers.
type Queue struct {
	db         *database.DB
	clock      clock.Clock
	logger     *slog.Logger
	pools      map[string]*workerPool
	cancel     context.CancelFunc
	goroutines sync.WaitGroup
}

// New returns a Queue without workers.
func New(db *database.DB, clock clock.Clock, logger *slog.Logger) *Queue {
	return &Queue{db: db, clock: clock, logger: logger, pools: map[string]*workerPool{}}
}

// One statement over a JSON array of rows keeps a large fan-out from holding the writer for long.
const insertJobsSQL = `
	INSERT INTO background_jobs (kind, unique_key, user_id, payload, run_at, expires_at, created_at)
	SELECT value ->> 0, nullif(value ->> 1, ''), nullif(value ->> 2, ''), value -> 3, value ->> 4, value ->> 5, ?
	FROM jsonb_each(?) WHERE true
	ON CONFLICT DO NOTHING`

// Enqueue inserts jobs in tx, which must come from database.DB.Write.
func (q *Queue) Enqueue(tx *gorm.DB, jobs ...Job) error {
	now := q.clock.Now().UnixMilli()
	rows := make([][]any, len(jobs))
	for index, job := range jobs {
		pool, ok := q.pools[job.Kind]
		if !ok {
			return fmt.Errorf("job kind %q has no registered worker", job.Kind)
		}
		// The worker claims through the writer, so it cannot look before tx has the rows.
		pool.wake()
		var expiresAt *int64
		if !job.ExpiresAt.IsZero() {
			expiresAt = new(job.ExpiresAt.UnixMilli())
		}
		// A job without RunAt is due even if the clock is then set back.
		rows[index] = []any{job.Kind, job.UniqueKey, job.UserID, job.Payload, max(0, job.RunAt.UnixMilli()), expiresAt}
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode job payload: %w", err)
	}
	return tx.Exec(insertJobsSQL, now, string(encodedRows)).Error
}

// ListFailed returns up to limit failed jobs, newest first.
func (q *Queue) ListFailed(ctx context.Context, limit int) ([]FailedJob, error) {
	var jobs []FailedJob
	err := q.db.Read(ctx).Table("background_jobs").Where("status = 'failed'").Order("id DESC").Limit(limit).Find(&jobs).Error
	return jobs, err
}

// RetryFailed makes a failed job due again, with all its attempts.
func (q *Queue) RetryFailed(ctx context.Context, id int64) error {
	defer q.WakeWorkers()
	return q.db.Write(ctx, func(tx *gorm.DB) error {
		result := tx.Exec(`UPDATE background_jobs SET status = 'pending', attempt_count = 0, run_at = 0
			WHERE id = ? AND status = 'failed'`, id)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.New(api.ErrorCodeNotFound, "no failed job has id %d", id)
		}
		return result.Error
	})
}
