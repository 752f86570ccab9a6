// Package app wires the server together. Production, the dev entry and the tests all start it here.
package app

import (
	"cmp"
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"aplomb/server/internal/account"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/config"
	"aplomb/server/internal/database"
	"aplomb/server/internal/httpapi"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/photo"
	"aplomb/server/internal/ratelimit"
	"aplomb/server/internal/report"
	"aplomb/server/internal/sms"
	"aplomb/server/internal/timesheet"
	"aplomb/server/internal/userfiles"
)

var (
	// A mobile carrier puts many workers behind one address.
	defaultAddressRule = ratelimit.Rule{Burst: 1000, Interval: 200 * time.Millisecond}
	defaultCodeRule    = ratelimit.Rule{Burst: 5, Interval: 3 * time.Minute}
)

// Options holds what differs between the entry points.
type Options struct {
	Config config.Config
	Clock  clock.Clock
	Logger *slog.Logger
	// SmsSender, if set, replaces the gateway at Config.SMSGatewayURL.
	SmsSender sms.SmsSender
	// AddressRule, if set, replaces the limit on unauthenticated requests per client address.
	AddressRule ratelimit.Rule
	// CodeRule, if set, replaces the limit on sign-in codes per email.
	CodeRule ratelimit.Rule
	// UserRule, if set, replaces the per-user limit of every operation.
	UserRule ratelimit.Rule
}

// Core holds the services that features are built on.
type Core struct {
	Config    config.Config
	Clock     clock.Clock
	Logger    *slog.Logger
	Database  *database.DB
	Files     *userfiles.Store
	Queue     *jobqueue.Queue
	Mailer    *mail.Mailer
	Auth      *auth.Service
	Accounts  *account.Service
	Timesheet *timesheet.Service
	Photos    *photo.Service
	Reports   *report.Service
}

// App is a started application, without its listener.
type App struct {
	Core            *Core
	Handler         http.Handler
	directoryLock   io.Closer
	stopMaintenance context.CancelFunc
	maintenance     sync.WaitGroup
}

// Start locks the data directory, migrates the database and starts the background work.
func Start(ctx context.Context, options Options) (*App, error) {
	directoryLock, err := database.LockDirectory(options.Config.DataDirectory)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, options.Config.DataDirectory)
	if err != nil {
		return nil, errors.Join(err, directoryLock.Close())
	}
	app := &App{directoryLock: directoryLock}
	if app.Core, err = wireCore(options, db); err == nil {
		app.Handler, err = wireRouter(options, app.Core)
	}
	if err == nil {
		err = app.Core.Queue.Start(ctx)
	}
	if err != nil {
		return nil, errors.Join(err, db.Close(), directoryLock.Close())
	}
	app.startMaintenance(ctx)
	return app, nil
}

// Close stops the background work and closes the database. Stop serving requests first.
func (a *App) Close() error {
	a.stopMaintenance()
	a.maintenance.Wait()
	a.Core.Queue.Stop()
	return errors.Join(a.Core.Database.Close(), a.directoryLock.Close())
}

func wireCore(options Options, db *database.DB) (*Core, error) {
	settings := options.Config
	mailer, err := mail.New(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	files := userfiles.NewStore(settings.DataDirectory)
	queue := jobqueue.New(db, options.Clock, options.Logger)
	return &Core{
		Config:    settings,
		Clock:     options.Clock,
		Logger:    options.Logger,
		Database:  db,
		Files:     files,
		Queue:     queue,
		Mailer:    mailer,
		Auth:      auth.NewService(db, options.Clock, mailer, settings, cmp.Or(options.CodeRule, defaultCodeRule)),
		Accounts:  account.NewService(db, options.Clock, settings.DataDirectory, queue),
		Timesheet: timesheet.NewService(db, options.Clock),
		Photos:    photo.NewService(db, options.Clock, files),
		Reports:   report.NewService(report.Options{Database: db, Clock: options.Clock, Files: files, Queue: queue, Mailer: mailer}),
	}, nil
}

func wireRouter(options Options, core *Core) (http.Handler, error) {
	offerHandlers, err := wireOffers(core, options.SmsSender)
	if err != nil {
		return nil, err
	}
	routerOptions := httpapi.Options{
		Config: core.Config, Clock: core.Clock, Logger: core.Logger,
		AddressRule: cmp.Or(options.AddressRule, defaultAddressRule), UserRule: options.UserRule,
	}
	return httpapi.NewRouter(routerOptions, httpapi.Handlers{
		HealthHandlers:   &httpapi.HealthHandlers{Database: core.Database},
		AuthHandlers:     &httpapi.AuthHandlers{Auth: core.Auth},
		AccountHandlers:  &httpapi.AccountHandlers{Accounts: core.Accounts},
		SyncHandlers:     &httpapi.SyncHandlers{Timesheet: core.Timesheet, Database: core.Database},
		PhotoHandlers:    &httpapi.PhotoHandlers{Photos: core.Photos},
		DocumentHandlers: &httpapi.DocumentHandlers{Database: core.Database, Reports: core.Reports},
		OfferHandlers:    offerHandlers,
	})
}
