package httpapi

import (
	"time"

	"aplomb/server/internal/photo"
	"aplomb/server/internal/ratelimit"
)

const (
	defaultMaxBodyBytes    = 1 << 20
	maxImportFileBytes     = 2 << 20
	multipartOverheadBytes = 64 << 10
)

// maxUploadBytes lists the multipart operations, by operation id.
var maxUploadBytes = map[string]int64{
	"uploadPhoto":          photo.MaxBytes + multipartOverheadBytes,
	"previewDeclaredHours": maxImportFileBytes + multipartOverheadBytes,
}

// defaultUserRule lets a phone upload a whole career of queued records without a pause.
var defaultUserRule = ratelimit.Rule{Burst: 50_000, Interval: time.Millisecond}

// userRules holds the per-user limits of the costlier operations, by operation id.
var userRules = map[string]ratelimit.Rule{
	"uploadPhoto":          {Burst: 2000, Interval: 200 * time.Millisecond},
	"downloadPhoto":        {Burst: 5000, Interval: 50 * time.Millisecond},
	"exportAccount":        {Burst: 10, Interval: 10 * time.Minute},
	"previewDeclaredHours": {Burst: 60, Interval: 5 * time.Second},
	"createReport":         {Burst: 30, Interval: 2 * time.Minute},
	"downloadReport":       {Burst: 300, Interval: time.Second},
	"geocodeAddress":       {Burst: 300, Interval: 500 * time.Millisecond},
	"createTicket":         {Burst: 20, Interval: 5 * time.Minute},
}
