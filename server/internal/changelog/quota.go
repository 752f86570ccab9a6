package changelog

import (
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
)

// QuotaBytes bounds one account's revisions. Forty years of punched and edited days take about 40 MB.
const QuotaBytes = 250 << 20

const (
	// rowOverheadBytes stands for a row's other columns and index entries, and so bounds the row count too.
	rowOverheadBytes = 400
	// A 1.0.0 phone does not know the code, so it keeps the record queued and retries after this delay.
	quotaRetryDelay = time.Hour
)

// computeByteCount returns the account's usage once revision supersedes h.
func (h Head) computeByteCount(revision Revision) int64 {
	byteCount := h.accountByteCount + rowOverheadBytes + int64(len(revision.Content))
	if h.Type != api.RecordTypeEntry {
		byteCount -= int64(len(h.Content))
	}
	return byteCount
}

func newQuotaError() error {
	return apperror.New(api.ErrorCodeRecordQuotaExceeded, "the account's records and their history have reached %d MB", QuotaBytes>>20).
		WithRetryAfter(quotaRetryDelay)
}
