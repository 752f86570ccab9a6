// Command aplomb serves the Aplomb API, and backs up and restores its data.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"aplomb/server/internal/app"
	"aplomb/server/internal/backup"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/config"
)

const usage = `Usage:
  aplomb serve                      Serve the API until SIGINT or SIGTERM.
  aplomb backup BACKUP_ROOT         Write a backup under BACKUP_ROOT and prune those over 30 days old.
  aplomb restore BACKUP_DIRECTORY   Replace the data with one backup. Stop the server first.

Settings are environment variables; backup and restore need only DATA_DIRECTORY.`

// The live heap is small, so a report causes several collections. At 250, memory under load passes 90 MB.
const gcPercent = 200

var errUsage = errors.New("unknown command or wrong argument count")

func main() {
	debug.SetGCPercent(gcPercent)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], os.Environ(), os.Stdout)
	stop()
	if err == nil {
		return
	}
	fmt.Fprintln(os.Stderr, err)
	if errors.Is(err, errUsage) {
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	os.Exit(1)
}

func runCommand(ctx context.Context, args, environment []string, output io.Writer) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return runServer(ctx, environment, output)
	case len(args) == 2 && args[0] == "backup":
		return runBackup(ctx, environment, args[1], output)
	case len(args) == 2 && args[0] == "restore":
		return runRestore(ctx, environment, args[1])
	default:
		return errUsage
	}
}

func runServer(ctx context.Context, environment []string, output io.Writer) (err error) {
	settings, err := config.Load(environment)
	if err != nil {
		return fmt.Errorf("invalid configuration:\n%w", err)
	}
	logger := slog.New(slog.NewJSONHandler(output, nil))
	application, err := app.Start(ctx, app.Options{Config: settings, Clock: clock.System{}, Logger: logger})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return err
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener, application.Handler)
}

func runBackup(ctx context.Context, environment []string, backupRoot string, output io.Writer) error {
	dataDirectory, err := config.LoadDataDirectory(environment)
	if err != nil {
		return err
	}
	backupDirectory, err := backup.Create(ctx, dataDirectory, backupRoot, time.Now())
	if err != nil {
		return err
	}
	_, err = fmt.Fprintln(output, backupDirectory)
	return err
}

func runRestore(ctx context.Context, environment []string, backupDirectory string) error {
	dataDirectory, err := config.LoadDataDirectory(environment)
	if err != nil {
		return err
	}
	return backup.Restore(ctx, backupDirectory, dataDirectory, time.Now())
}
