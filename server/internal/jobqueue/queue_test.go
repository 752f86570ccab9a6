package jobqueue_test

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/database"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/test/apptest"
)

const kind = "test"

type fixture struct {
	t        *testing.T
	db       *database.DB
	clock    *apptest.Clock
	queue    *jobqueue.Queue
	mutex    sync.Mutex
	attempts []jobqueue.Attempt
}

// startQueue runs handle with up to 3 attempts, and records them.
func startQueue(t *testing.T, handle func(context.Context) error) *fixture {
	t.Helper()
	db, err := database.Open(t.Context(), t.TempDir())
	require.NoError(t, err)
	f := &fixture{t: t, db: db, clock: apptest.NewClock()}
	f.queue = jobqueue.New(db, f.clock, slog.New(slog.DiscardHandler))
	f.queue.Register(kind, jobqueue.Worker{Concurrency: 4, MaxAttempts: 3, Handle: func(ctx context.Context, attempt jobqueue.Attempt) error {
		f.mutex.Lock()
		f.attempts = append(f.attempts, attempt)
		f.mutex.Unlock()
		return handle(ctx)
	}})
	require.NoError(t, f.queue.Start(t.Context()))
	t.Cleanup(func() {
		f.queue.Stop()
		assert.NoError(t, db.Close())
	})
	return f
}

func returnError(err error) func(context.Context) error {
	return func(context.Context) error { return err }
}

func (f *fixture) enqueue(jobs ...jobqueue.Job) {
	require.NoError(f.t, f.db.Write(f.t.Context(), func(tx *gorm.DB) error { return f.queue.Enqueue(tx, jobs...) }))
}

// runDueJobs advances the clock and returns all attempts so far.
func (f *fixture) runDueJobs(delay time.Duration) []jobqueue.Attempt {
	f.clock.Advance(delay)
	apptest.WaitForJobs(f.t, f.db, f.queue, f.clock)
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.attempts)
}

func (f *fixture) listFailed() []jobqueue.FailedJob {
	jobs, err := f.queue.ListFailed(f.t.Context(), 10)
	require.NoError(f.t, err)
	return jobs
}

func TestEachJobRunsOnceWithItsPayload(t *testing.T) {
	t.Parallel()
	f := startQueue(t, returnError(nil))
	var jobs []jobqueue.Job
	var expected, actual []string
	for index := range 50 {
		expected = append(expected, fmt.Sprintf("\"é\" %d", index))
		jobs = append(jobs, jobqueue.Job{Kind: kind, Payload: expected[index]})
	}

	f.enqueue(jobs...)

	for _, attempt := range f.runDueJobs(0) {
		var payload string
		require.NoError(t, attempt.DecodePayload(&payload))
		actual = append(actual, payload)
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestRolledBackJobNeverRuns(t *testing.T) {
	t.Parallel()
	f := startQueue(t, returnError(nil))

	err := f.db.Write(t.Context(), func(tx *gorm.DB) error {
		return errors.Join(f.queue.Enqueue(tx, jobqueue.Job{Kind: kind}), assert.AnError)
	})

	require.Error(t, err)
	assert.Empty(t, f.runDueJobs(0))
}

func TestUniqueKeySkipsDuplicate(t *testing.T) {
	t.Parallel()
	f := startQueue(t, returnError(nil))
	job := jobqueue.Job{Kind: kind, UniqueKey: "key", RunAt: f.clock.Now().Add(time.Minute)}

	f.enqueue(job, job)
	f.enqueue(job)

	assert.Len(t, f.runDueJobs(time.Minute), 1)
}

func TestFailingJobBacksOffThenFails(t *testing.T) {
	t.Parallel()
	f := startQueue(t, returnError(assert.AnError))
	f.enqueue(jobqueue.Job{Kind: kind})

	assert.Len(t, f.runDueJobs(0), 1)
	assert.Len(t, f.runDueJobs(9*time.Second), 1)
	assert.Len(t, f.runDueJobs(time.Second), 2)
	assert.Len(t, f.runDueJobs(19*time.Second), 2)
	attempts := f.runDueJobs(time.Second)

	assert.Equal(t, []bool{false, false, true}, []bool{attempts[0].IsLast, attempts[1].IsLast, attempts[2].IsLast})
	assert.Equal(t, assert.AnError.Error(), f.listFailed()[0].LastError)
}

func TestPermanentFailureWaitsForManualRetry(t *testing.T) {
	t.Parallel()
	f := startQueue(t, returnError(jobqueue.MarkPermanent(assert.AnError)))
	f.enqueue(jobqueue.Job{Kind: kind})
	f.runDueJobs(0)
	require.Len(t, f.runDueJobs(time.Hour), 1)

	require.NoError(t, f.queue.RetryFailed(t.Context(), f.listFailed()[0].ID))

	assert.Len(t, f.runDueJobs(0), 2)
}

func TestRetryOfUnknownJobIsNotFound(t *testing.T) {
	t.Parallel()
	err := startQueue(t, returnError(nil)).queue.RetryFailed(t.Context(), 1)

	assert.True(t, apperror.HasCode(err, api.ErrorCodeNotFound))
}

func TestExpiredJobIsDropped(t *testing.T) {
	t.Parallel()
	f := startQueue(t, returnError(nil))

	f.enqueue(jobqueue.Job{Kind: kind, ExpiresAt: f.clock.Now()})

	assert.Empty(t, f.runDueJobs(0))
}

func TestPanicCountsAsFailedAttempt(t *testing.T) {
	t.Parallel()
	f := startQueue(t, func(context.Context) error { panic("defect") })
	f.enqueue(jobqueue.Job{Kind: kind})
	f.runDueJobs(0)

	assert.Len(t, f.runDueJobs(time.Hour), 2)
}

func TestInterruptedJobRunsAgainAtStart(t *testing.T) {
	t.Parallel()
	started := make(chan struct{})
	var firstAttempt sync.Once
	f := startQueue(t, func(ctx context.Context) error {
		firstAttempt.Do(func() {
			close(started)
			<-ctx.Done()
		})
		return ctx.Err()
	})
	f.enqueue(jobqueue.Job{Kind: kind})
	<-started

	f.queue.Stop()
	require.NoError(t, f.queue.Start(t.Context()))

	assert.Len(t, f.runDueJobs(0), 2)
}

func TestThirtyThousandJobsAreEnqueuedInOneCall(t *testing.T) {
	t.Parallel()
	const jobCount = 30_000
	f := startQueue(t, returnError(nil))
	jobs := make([]jobqueue.Job, jobCount)
	for index := range jobs {
		jobs[index] = jobqueue.Job{Kind: kind, UniqueKey: strconv.Itoa(index), Payload: index, RunAt: f.clock.Now().Add(time.Hour)}
	}

	f.enqueue(jobs...)

	var storedCount int64
	require.NoError(t, f.db.Read(t.Context()).Table("background_jobs").Count(&storedCount).Error)
	assert.EqualValues(t, jobCount, storedCount)
}
