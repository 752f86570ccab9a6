// Package apperror defines the errors that clients are allowed to see.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"aplomb/server/api"
)

// Error is a failure with a stable code. Message is sent to the client; the cause is only logged.
type Error struct {
	Code       api.ErrorCode
	Message    string
	Field      string
	RetryAfter time.Duration
	cause      error
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns an invalid_request error for one request field.
func NewInvalidField(field, format string, args ...any) *Error {
	return New(api.ErrorCodeInvalidRequest, format, args...).WithField(field)
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}

// WithField names the request field that caused the error.
func (e *Error) WithField(field string) *Error {
	e.Field = field
	return e
}

// WithRetryAfter sets the delay after which the request may succeed.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	e.RetryAfter = delay
	return e
}

// WithCause attaches the underlying error.
func (e *Error) WithCause(cause error) *Error {
	e.cause = cause
	return e
}

func (e *Error) Error() string {
	if e.cause == nil {
		return fmt.Sprintf("%s: %s", e.Code, e.Message)
	}
	return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.cause)
}

func (e *Error) Unwrap() error {
	return e.cause
}
