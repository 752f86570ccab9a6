package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows a 5 MB photo over a weak signal.
	transferTimeout = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Serve answers requests with handler until ctx ends, then lets those in progress finish.
// It uses TLS if the configuration names a certificate.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		// These lines are mostly failed handshakes, and hold client addresses.
		ErrorLog: slog.NewLogLogger(a.Core.Logger.Handler(), slog.LevelDebug),
	}
	serveErr := make(chan error, 1)
	go func() {
		if settings := a.Core.Config; settings.TLSCertFile != "" {
			serveErr <- server.ServeTLS(listener, settings.TLSCertFile, settings.TLSKeyFile)
		} else {
			serveErr <- server.Serve(listener)
		}
	}()
	select {
	case err := <-serveErr:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		a.Core.Logger.Warn("closing the requests that outlasted the shutdown timeout")
		return server.Close()
	}
	return err
}
