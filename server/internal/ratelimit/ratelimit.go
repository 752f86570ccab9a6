// Package ratelimit keeps one token bucket per key, in memory.
package ratelimit

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
)

const evictionInterval = time.Minute

// Rule allows Burst calls at once, then one call per Interval.
type Rule struct {
	Burst    int
	Interval time.Duration
}

// Limiter applies one Rule to each key separately.
type Limiter struct {
	clock     clock.Clock
	rule      Rule
	mutex     sync.Mutex
	buckets   map[string]*rate.Limiter
	evictedAt time.Time
}

// New returns a Limiter whose buckets start full.
func New(clock clock.Clock, rule Rule) *Limiter {
	return &Limiter{clock: clock, rule: rule, buckets: map[string]*rate.Limiter{}}
}

// Take consumes one token of key, or returns a rate_limited error.
func (l *Limiter) Take(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.clock.Now()
	l.evictFullBuckets(now)

	bucket, ok := l.buckets[key]
	if !ok {
		bucket = rate.NewLimiter(rate.Every(l.rule.Interval), l.rule.Burst)
		l.buckets[key] = bucket
	}
	if bucket.AllowN(now, 1) {
		return nil
	}
	delay := time.Duration((1 - bucket.TokensAt(now)) * float64(l.rule.Interval))
	return apperror.New(api.ErrorCodeRateLimited, "rate limit exceeded: %d requests, then one per %s", l.rule.Burst, l.rule.Interval).
		WithRetryAfter(delay)
}

// evictFullBuckets bounds memory. A full bucket behaves like a new one.
func (l *Limiter) evictFullBuckets(now time.Time) {
	if now.Sub(l.evictedAt).Abs() < evictionInterval {
		return
	}
	l.evictedAt = now
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.rule.Burst)
	})
}
