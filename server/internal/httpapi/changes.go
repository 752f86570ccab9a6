package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"errors"
	"net/http"
	"regexp"
	"strconv"
	"sync"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/changelog"
)

const minGzipBytes = 1024

// gzipAccepted matches gzip in Accept-Encoding, unless its quality is 0.
var gzipAccepted = regexp.MustCompile(`(?i)(^|,)\s*gzip\s*(,|$|;\s*q=(1|0\.0*[1-9]))`)

var (
	pageBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}
	gzipWriters = sync.Pool{New: func() any {
		writer, _ := gzip.NewWriterLevel(nil, gzip.BestSpeed) // Fails only for an invalid level.
		return writer
	}}
)

func (h *SyncHandlers) ListChanges(ctx context.Context, request api.ListChangesRequestObject) (api.ListChangesResponseObject, error) {
	page := pageBuffers.Get().(*bytes.Buffer)
	page.Reset()
	// The validator has filled in the defaults of both parameters.
	pageRequest := changelog.PageRequest{UserID: getUserID(ctx), Cursor: *request.Params.Cursor, Limit: *request.Params.Limit}
	err := changelog.EncodePage(ctx, h.Database, pageRequest, page)
	acceptEncoding := ctx.(*gin.Context).GetHeader("Accept-Encoding")
	return changePageResponse{page: page, acceptsGzip: gzipAccepted.MatchString(acceptEncoding)}, err
}

// changePageResponse sends a page that is already JSON.
type changePageResponse struct {
	page        *bytes.Buffer
	acceptsGzip bool
}

func (r changePageResponse) VisitListChangesResponse(writer http.ResponseWriter) error {
	defer pageBuffers.Put(r.page)
	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Add("Vary", "Accept-Encoding")
	if !r.acceptsGzip || r.page.Len() < minGzipBytes {
		writer.Header().Set("Content-Length", strconv.Itoa(r.page.Len()))
		_, err := r.page.WriteTo(writer)
		return err
	}
	writer.Header().Set("Content-Encoding", "gzip")
	compressor := gzipWriters.Get().(*gzip.Writer)
	defer gzipWriters.Put(compressor)
	compressor.Reset(writer)
	_, err := r.page.WriteTo(compressor)
	return errors.Join(err, compressor.Close())
}
