package httpapi

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
)

// logRequests writes one line per request. It logs the route's pattern, never the path,
// query or body, and error text only for server faults.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		requestID := rand.Text()
		c.Header("X-Request-Id", requestID)
		defer func() {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("requestId", requestID),
				slog.String("method", c.Request.Method),
				slog.String("route", c.FullPath()),
				slog.Int("status", c.Writer.Status()),
				slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
			}
			if last := c.Errors.Last(); last != nil {
				code := classifyError(last.Err).Code
				attributes = append(attributes, slog.String("code", string(code)))
				if getStatus(code) >= http.StatusInternalServerError {
					level = slog.LevelError
					attributes = append(attributes, slog.String("error", last.Error()))
				}
			}
			logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
		}()
		c.Next()
	}
}

// recoverPanics replaces Gin's recovery, which logs the request's headers.
func recoverPanics(c *gin.Context) {
	defer func() {
		switch value := recover(); value {
		case nil:
		case http.ErrAbortHandler:
			panic(value)
		default:
			writeError(c, fmt.Errorf("handler panicked: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func abortOnError(check func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := check(c); err != nil {
			writeError(c, err)
		}
	}
}

// copyContext gives handlers a copy of Gin's context. Gin reuses the original for the
// next request while database/sql can still be reading it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
