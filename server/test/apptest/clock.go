package apptest

import (
	"sync/atomic"
	"time"
)

// StartTime is the time at which every test clock starts: a Monday, 10:00 in Montréal.
var StartTime = time.Date(2026, time.June, 15, 14, 0, 0, 0, time.UTC)

// Clock moves only when told to.
type Clock struct {
	unixNanoseconds atomic.Int64
}

// NewClock returns a Clock at StartTime.
func NewClock() *Clock {
	clock := &Clock{}
	clock.Set(StartTime)
	return clock
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	return time.Unix(0, c.unixNanoseconds.Load()).UTC()
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.unixNanoseconds.Store(now.UnixNano())
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixNanoseconds.Add(int64(duration))
}
