package httpapi

import (
	"context"
	"errors"
	"math"
	"net"
	"net/http"
	"os"
	"strconv"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/database"
)

// statusByCode omits the codes that are answered with 400.
var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeUnauthorized:        http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:      http.StatusUnauthorized,
	api.ErrorCodeNotFound:            http.StatusNotFound,
	api.ErrorCodeConflict:            http.StatusConflict,
	api.ErrorCodePayloadTooLarge:     http.StatusRequestEntityTooLarge,
	api.ErrorCodePhotoQuotaExceeded:  http.StatusRequestEntityTooLarge,
	api.ErrorCodeRecordQuotaExceeded: http.StatusRequestEntityTooLarge,
	api.ErrorCodeTicketQuotaExceeded: http.StatusRequestEntityTooLarge,
	api.ErrorCodeTooManyRows:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:         http.StatusTooManyRequests,
	api.ErrorCodeEmailLocked:         http.StatusTooManyRequests,
	api.ErrorCodeInternalError:       http.StatusInternalServerError,
	api.ErrorCodeStorageUnavailable:  http.StatusServiceUnavailable,
	api.ErrorCodeMailUnavailable:     http.StatusServiceUnavailable,
	api.ErrorCodeGeocoderUnavailable: http.StatusServiceUnavailable,
}

func getStatus(code api.ErrorCode) int {
	if status, ok := statusByCode[code]; ok {
		return status
	}
	return http.StatusBadRequest
}

// classifyError returns what the client may be told about err.
func classifyError(err error) *apperror.Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodePayloadTooLarge, "the content exceeds the limit of %d bytes", tooLarge.Limit)
	}
	coded, isCoded := errors.AsType[*apperror.Error](err)
	// Phones do not resend a record that got a 400, so a body that stalled in transit must not get one.
	if isInterruption(err) && (!isCoded || coded.Code == api.ErrorCodeInvalidRequest) {
		return apperror.New(api.ErrorCodeInternalError, "the request was interrupted")
	}
	if isCoded {
		return coded
	}
	if _, isFileError := errors.AsType[*os.PathError](err); isFileError || database.IsStorageFailure(err) {
		return apperror.New(api.ErrorCodeStorageUnavailable, "the server's storage is unavailable")
	}
	return apperror.New(api.ErrorCodeInternalError, "internal server error")
}

func isInterruption(err error) bool {
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, os.ErrDeadlineExceeded) || errors.Is(err, context.Canceled)
}

func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		// Closing the connection keeps the client from taking a truncated download for a whole one.
		panic(http.ErrAbortHandler)
	}
	coded := classifyError(err)
	failure := api.ApiFailure{Code: coded.Code, Message: coded.Message}
	if coded.Field != "" {
		failure.Field = &coded.Field
	}
	if coded.RetryAfter > 0 {
		failure.RetryAfterSeconds = new(int(math.Ceil(coded.RetryAfter.Seconds())))
		c.Header("Retry-After", strconv.Itoa(*failure.RetryAfterSeconds))
	}
	c.AbortWithStatusJSON(getStatus(coded.Code), failure)
}

func writeDecodingError(c *gin.Context, err error) {
	writeError(c, newDecodingError(err))
}

func newDecodingError(cause error) error {
	return apperror.New(api.ErrorCodeInvalidRequest, "the request's parameters or body cannot be decoded").WithCause(cause)
}
