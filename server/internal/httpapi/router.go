// Package httpapi serves openapi.yaml: middleware, error mapping and thin handlers.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/config"
	"aplomb/server/internal/ratelimit"
)

// Handlers implements api.StrictServerInterface through its embedded structs.
type Handlers struct {
	*HealthHandlers
	*AuthHandlers
	*AccountHandlers
	*SyncHandlers
	*PhotoHandlers
	*DocumentHandlers
	*OfferHandlers
}

// Options configures the router.
type Options struct {
	Config config.Config
	Clock  clock.Clock
	Logger *slog.Logger
	// AddressRule limits, per client address, the requests that have no valid credentials.
	AddressRule ratelimit.Rule
	// UserRule, if set, replaces the per-user limit of every operation.
	UserRule ratelimit.Rule
}

// NewRouter returns the handler of all routes.
func NewRouter(options Options, handlers Handlers) (http.Handler, error) {
	operations, err := loadOperations(options.Clock, options.UserRule)
	if err != nil {
		return nil, err
	}
	guard := &requestGuard{
		operations:     operations,
		auth:           handlers.Auth,
		adminToken:     options.Config.AdminToken,
		addressLimiter: ratelimit.New(options.Clock, options.AddressRule),
	}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(options.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	router.Use(logRequests(options.Logger), recoverPanics, setSecurityHeaders)
	router.NoRoute(abortOnError(guard.admitPage), func(c *gin.Context) {
		writeError(c, apperror.New(api.ErrorCodeNotFound, "no route matches this method and path"))
	})

	handlers.RegisterPages(router.Group("", abortOnError(guard.admitPage)))
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router.Group("", abortOnError(guard.admitOperation)), strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodingError(c, err) },
	})
	return router, nil
}
