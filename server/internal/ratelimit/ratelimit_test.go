package ratelimit

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/apperror"
)

type manualClock struct{ now time.Time }

func (c *manualClock) Now() time.Time { return c.now }

func newDrainedLimiter(t *testing.T) (*Limiter, *manualClock) {
	t.Helper()
	clock := &manualClock{now: time.Unix(1_800_000_000, 0)}
	limiter := New(clock, Rule{Burst: 2, Interval: time.Hour})
	require.NoError(t, errors.Join(limiter.Take("key"), limiter.Take("key")))
	return limiter, clock
}

func TestRefusalGivesTheDelayUntilNextToken(t *testing.T) {
	t.Parallel()
	limiter, clock := newDrainedLimiter(t)
	clock.now = clock.now.Add(15 * time.Minute)

	var refusal *apperror.Error
	require.ErrorAs(t, limiter.Take("key"), &refusal)

	assert.Equal(t, 45*time.Minute, refusal.RetryAfter.Round(time.Second))
}

func TestKeysHaveSeparateBuckets(t *testing.T) {
	t.Parallel()
	limiter, _ := newDrainedLimiter(t)

	assert.NoError(t, limiter.Take("other"))
}

func TestRefilledBucketIsEvicted(t *testing.T) {
	t.Parallel()
	limiter, clock := newDrainedLimiter(t)
	clock.now = clock.now.Add(3 * time.Hour)

	require.NoError(t, limiter.Take("other"))

	assert.NotContains(t, limiter.buckets, "key")
}
