// Package apptest starts the real application for tests, with a local SMTP inbox and a settable clock.
package apptest

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/dev/inbox"
	"aplomb/server/internal/account"
	"aplomb/server/internal/app"
	"aplomb/server/internal/config"
	"aplomb/server/internal/database"
	"aplomb/server/internal/jobqueue"
)

// Settings of every test server.
const (
	AdminToken   = "test-admin-token-of-32-characters"
	SupportEmail = "support@example.com"
)

// WaitTimeout bounds the waits of tests. It is long because machines can be loaded.
const WaitTimeout = time.Minute

// Server is a running application on a temporary data directory.
type Server struct {
	URL       string
	Core      *app.Core
	Clock     *Clock
	Inbox     *inbox.Inbox
	t         testing.TB
	options   app.Options
	app       atomic.Pointer[app.App]
	logs      logBuffer
	transport http.RoundTripper
}

// Start starts a server that stops when the test ends.
func Start(t testing.TB, configure ...func(*app.Options)) *Server {
	t.Helper()
	server := &Server{t: t, Clock: NewClock(), Inbox: StartInbox(t)}
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		server.GetApp().Handler.ServeHTTP(writer, request)
	}))
	server.URL, server.transport = httpServer.URL, httpServer.Client().Transport
	server.options = app.Options{
		Clock:  server.Clock,
		Logger: slog.New(slog.NewJSONHandler(&server.logs, nil)),
		Config: config.Config{
			PublicURL:     server.URL,
			DataDirectory: t.TempDir(),
			JWTSecret:     "test-jwt-secret-of-32-characters!",
			SMTPURL:       server.Inbox.URL,
			MailFrom:      "Aplomb <no-reply@example.com>",
			AdminToken:    AdminToken,
			SupportEmail:  SupportEmail,
		},
	}
	for _, apply := range configure {
		apply(&server.options)
	}
	t.Cleanup(func() {
		httpServer.Close()
		server.stopApp()
		server.printErrorLogs()
	})
	server.startApp()
	return server
}

// StartInbox starts an SMTP inbox that stops when the test ends.
func StartInbox(t testing.TB) *inbox.Inbox {
	t.Helper()
	started, err := inbox.Start()
	require.NoError(t, err)
	t.Cleanup(func() { _ = started.Close() }) // A test can close it earlier.
	return started
}

// Restart stops the application, runs whileStopped, and starts it again at the same URL. It replaces Core.
func (s *Server) Restart(whileStopped ...func()) {
	s.t.Helper()
	s.stopApp()
	for _, run := range whileStopped {
		run()
	}
	s.startApp()
}

// SignIn opens a session in English without an emailed code.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	var session api.Session
	require.NoError(s.t, s.Core.Database.Write(s.t.Context(), func(tx *gorm.DB) (err error) {
		session, err = s.Core.Auth.CreateSession(tx, account.Registration{Email: email, Locale: api.LocaleEn})
		return err
	}))
	client := s.NewClient(session.Token)
	client.UserID, client.Email = session.UserId, email
	return client
}

// WaitForJobs returns once no job is running or due.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	WaitForJobs(s.t, s.Core.Database, s.Core.Queue, s.Clock)
}

// WaitForJobs returns once no job of queue is running or due.
func WaitForJobs(t testing.TB, db *database.DB, queue *jobqueue.Queue, clock *Clock) {
	t.Helper()
	require.Eventually(t, func() bool {
		queue.WakeWorkers()
		var activeCount int64
		err := db.Read(t.Context()).Table("background_jobs").
			Where("status = 'running' OR (status = 'pending' AND run_at <= ?)", clock.Now().UnixMilli()).Count(&activeCount).Error
		return err == nil && activeCount == 0
	}, WaitTimeout, 5*time.Millisecond, "jobs are still running or due")
}

// GetApp returns the running application.
func (s *Server) GetApp() *app.App {
	return s.app.Load()
}

// GetLogs returns everything that the application has logged.
func (s *Server) GetLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.text.String()
}

func (s *Server) startApp() {
	s.t.Helper()
	started, err := app.Start(s.t.Context(), s.options)
	require.NoError(s.t, err)
	s.Core = started.Core
	s.app.Store(started)
}

func (s *Server) stopApp() {
	if started := s.app.Swap(nil); started != nil {
		require.NoError(s.t, started.Close())
	}
}

func (s *Server) printErrorLogs() {
	for line := range strings.Lines(s.GetLogs()) {
		if s.t.Failed() && !strings.Contains(line, `"level":"INFO"`) {
			s.t.Log(line)
		}
	}
}

type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(line)
}
