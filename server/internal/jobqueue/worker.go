package jobqueue

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"gorm.io/gorm"
)

const (
	pollInterval   = time.Second
	attemptTimeout = 5 * time.Minute
	initialBackoff = 10 * time.Second
	maxBackoff     = time.Hour
)

// Worker configures how one kind of job runs.
type Worker struct {
	Concurrency int
	MaxAttempts int
	// Handle's error is logged and stored, so it must hold no personal text.
	Handle func(ctx context.Context, attempt Attempt) error
}

// Attempt is one run of a job.
type Attempt struct {
	UserID string
	// Number starts at 1.
	Number int
	// IsLast means that an error now marks the job as failed.
	IsLast  bool
	payload string
}

// DecodePayload unmarshals the job's payload into target.
func (a Attempt) DecodePayload(target any) error {
	return MarkPermanent(json.Unmarshal([]byte(a.payload), target))
}

type permanentError struct{ error }

func (e permanentError) Unwrap() error { return e.error }

// MarkPermanent wraps err so that the job fails without a retry. It returns nil for nil.
func MarkPermanent(err error) error {
	if err == nil {
		return nil
	}
	return permanentError{err}
}

type workerPool struct {
	Worker
	kind   string
	signal chan struct{}
}

func (p *workerPool) wake() {
	select {
	case p.signal <- struct{}{}:
	default:
	}
}

type claimedJob struct {
	ID           int64
	UserID       string
	Payload      string
	AttemptCount int
	ExpiresAt    *int64
}

// Register sets the worker of a job kind. It must be called before Start.
func (q *Queue) Register(kind string, worker Worker) {
	q.pools[kind] = &workerPool{Worker: worker, kind: kind, signal: make(chan struct{}, 1)}
}

// Start resets the jobs that a shutdown or crash interrupted, and starts the workers.
func (q *Queue) Start(ctx context.Context) error {
	err := q.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Exec("UPDATE background_jobs SET status = 'pending' WHERE status = 'running'").Error
	})
	if err != nil {
		return fmt.Errorf("reset interrupted jobs: %w", err)
	}
	ctx, q.cancel = context.WithCancel(context.WithoutCancel(ctx))
	for _, pool := range q.pools {
		for range max(1, pool.Concurrency) {
			q.goroutines.Go(func() { q.runWorker(ctx, pool) })
		}
	}
	q.goroutines.Go(func() {
		q.WakeWorkers()
		for waitForPoll(ctx) {
			q.WakeWorkers()
		}
	})
	return nil
}

// Stop cancels the running attempts and waits for the workers to return.
func (q *Queue) Stop() {
	q.cancel()
	q.goroutines.Wait()
}

// WakeWorkers makes idle workers look for due jobs now.
func (q *Queue) WakeWorkers() {
	for _, pool := range q.pools {
		pool.wake()
	}
}

// waitForPoll sleeps for pollInterval and reports whether ctx is still active.
func waitForPoll(ctx context.Context) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(pollInterval):
		return true
	}
}

func (q *Queue) runWorker(ctx context.Context, pool *workerPool) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-pool.signal:
		}
		job, err := q.claimJob(ctx, pool.kind)
		if err != nil && ctx.Err() == nil {
			q.logger.Error("job claim failed", "kind", pool.kind, "error", err)
		}
		if err == nil && job.ID != 0 {
			pool.wake()
			q.runJob(ctx, pool, job)
		}
	}
}

// claimJob returns the zero value when no job is due.
func (q *Queue) claimJob(ctx context.Context, kind string) (job claimedJob, err error) {
	err = q.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Raw(`
			UPDATE background_jobs SET status = 'running', attempt_count = attempt_count + 1
			WHERE id = (
				SELECT id FROM background_jobs WHERE status = 'pending' AND kind = ? AND run_at <= ?
				ORDER BY run_at, id LIMIT 1)
			RETURNING id, user_id, payload, attempt_count, expires_at`, kind, q.clock.Now().UnixMilli()).Scan(&job).Error
	})
	return job, err
}

func (q *Queue) runJob(ctx context.Context, pool *workerPool, job claimedJob) {
	attempt := Attempt{UserID: job.UserID, Number: job.AttemptCount, IsLast: job.AttemptCount >= pool.MaxAttempts, payload: job.Payload}
	var jobErr error
	if job.ExpiresAt == nil || q.clock.Now().UnixMilli() < *job.ExpiresAt {
		jobErr = runHandler(ctx, pool, attempt)
	}
	if jobErr != nil {
		if ctx.Err() != nil {
			return // Interrupted by Stop. The next Start resets the job.
		}
		q.logger.Warn("job attempt failed", "kind", pool.kind, "jobId", job.ID, "attempt", attempt.Number, "error", jobErr)
	}
	// An unrecorded result would leave the job running until the next start.
	for {
		err := q.db.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
			return q.recordResult(tx, job.ID, attempt, jobErr)
		})
		if err == nil {
			return
		}
		q.logger.Error("job result not recorded", "kind", pool.kind, "jobId", job.ID, "error", err)
		if !waitForPoll(ctx) {
			return
		}
	}
}

func runHandler(ctx context.Context, pool *workerPool, attempt Attempt) (err error) {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("job panicked: %v\n%s", value, debug.Stack())
		}
	}()
	return pool.Handle(ctx, attempt)
}

func (q *Queue) recordResult(tx *gorm.DB, jobID int64, attempt Attempt, jobErr error) error {
	if jobErr == nil {
		return tx.Exec("DELETE FROM background_jobs WHERE id = ?", jobID).Error
	}
	status := "pending"
	if attempt.IsLast || errors.As(jobErr, &permanentError{}) {
		status = "failed"
	}
	runAt := q.clock.Now().Add(computeBackoff(attempt.Number))
	return tx.Exec("UPDATE background_jobs SET status = ?, run_at = ?, last_error = ? WHERE id = ?",
		status, runAt.UnixMilli(), jobErr.Error(), jobID).Error
}

func computeBackoff(attemptNumber int) time.Duration {
	const maxDoublings = 16 // Keeps the shift from overflowing.
	return min(initialBackoff<<min(attemptNumber-1, maxDoublings), maxBackoff)
}
