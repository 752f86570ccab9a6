// Command dev runs the real server with a local SMTP inbox, an SMS recorder, test logins and demo data.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"aplomb/server/dev/demo"
	"aplomb/server/dev/inbox"
	"aplomb/server/internal/app"
	"aplomb/server/internal/backup"
	"aplomb/server/internal/config"
	"aplomb/server/internal/ratelimit"
	"aplomb/server/test/smsfake"
)

const adminToken = "dev-admin-token"

// testSuiteRule keeps a whole test suite on one address and one email below the limits.
var testSuiteRule = ratelimit.Rule{Burst: 1_000_000, Interval: time.Millisecond}

type flags struct {
	address       string
	dataDirectory string
	restoreFrom   string
	seedsDemo     bool
}

func main() {
	var options flags
	flag.StringVar(&options.address, "address", "127.0.0.1:8080", "host:port to listen on; port 0 picks a free one")
	flag.StringVar(&options.dataDirectory, "data-directory", "dev/.data", "directory of the database and files")
	flag.StringVar(&options.restoreFrom, "restore-from", "", "backup directory to restore before starting")
	flag.BoolVar(&options.seedsDemo, "demo", true, "create "+demo.Email+" if it does not exist")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, options)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, options flags) (err error) {
	if options.restoreFrom != "" {
		if err := backup.Restore(ctx, options.restoreFrom, options.dataDirectory, time.Now()); err != nil {
			return err
		}
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.address)
	if err != nil {
		return err
	}
	tools := &devTools{clock: &offsetClock{}, sms: &smsfake.Recorder{}}
	if tools.inbox, err = inbox.Start(); err != nil {
		return err
	}
	publicURL := getPublicURL(options.address, listener)
	application, err := app.Start(ctx, tools.buildAppOptions(publicURL, options.dataDirectory))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close(), tools.inbox.Close()) }()
	tools.core = application.Core

	if options.seedsDemo {
		if err := demo.Seed(ctx, application); err != nil {
			return fmt.Errorf("seed the demo account: %w", err)
		}
	}
	fmt.Println("Aplomb dev server listening on " + publicURL)
	return application.Serve(ctx, listener, allowCrossOrigin(tools.buildRouter(application.Handler)))
}

// getPublicURL keeps the host as typed, since a listener reports 0.0.0.0 as [::].
func getPublicURL(address string, listener net.Listener) string {
	host, _, _ := net.SplitHostPort(address) // Listen has accepted both addresses.
	_, port, _ := net.SplitHostPort(listener.Addr().String())
	if host == "" {
		host = "localhost"
	}
	return "http://" + net.JoinHostPort(host, port)
}

func (d *devTools) buildAppOptions(publicURL, dataDirectory string) app.Options {
	return app.Options{
		Config: config.Config{
			PublicURL:     publicURL,
			DataDirectory: dataDirectory,
			JWTSecret:     "dev-jwt-secret",
			SMTPURL:       d.inbox.URL,
			MailFrom:      "Aplomb <no-reply@example.com>",
			AdminToken:    adminToken,
			SupportEmail:  "support@example.com",
		},
		Clock:       d.clock,
		Logger:      slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		SmsSender:   d.sms,
		AddressRule: testSuiteRule,
		CodeRule:    testSuiteRule,
	}
}
