package faults

import (
	"crypto/tls"
	"encoding/pem"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

const (
	smtpUser     = "sender@example.com"
	smtpPassword = "p@ss:word/with#symbols"
)

// secureSession accepts mail only after a login, which go-smtp allows only over TLS.
type secureSession struct {
	isAuthenticated bool
	deliveries      chan<- struct{}
}

func (s *secureSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *secureSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, user, password string) error {
		if s.isAuthenticated = user == smtpUser && password == smtpPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *secureSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *secureSession) Data(content io.Reader) error {
	_, err := io.Copy(io.Discard, content)
	s.deliveries <- struct{}{}
	return err
}

func (s *secureSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *secureSession) Reset()                               {}
func (s *secureSession) Logout() error                        { return nil }

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() }) // A test can close it earlier.
	return listener
}

// startSecureSMTP points the options at a new server, whose certificate the process trusts through SSL_CERT_FILE.
func (f *fixture) startSecureSMTP(scheme, password string) (deliveries chan struct{}) {
	f.t.Helper()
	certificateSource := httptest.NewTLSServer(http.NotFoundHandler())
	certificateSource.Close()
	certificatePath := filepath.Join(f.t.TempDir(), "root.pem")
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw})
	require.NoError(f.t, os.WriteFile(certificatePath, certificate, 0o600))

	deliveries = make(chan struct{}, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &secureSession{deliveries: deliveries}, nil }))
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	listener := listenOnLoopback(f.t)
	if scheme == "smtps" {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }() // Serve returns when the listener is closed.

	f.options.SMTPURL = (&url.URL{Scheme: scheme, User: url.UserPassword(smtpUser, password), Host: listener.Addr().String()}).String()
	f.options.Environment = []string{"SSL_CERT_FILE=" + certificatePath}
	return deliveries
}

func (f *fixture) requestCode() error {
	_, err := f.user.Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: workerEmail})
	return err
}

func TestCodeIsSentOverTLSAfterALogin(t *testing.T) {
	t.Parallel()
	for _, scheme := range []string{"smtp", "smtps"} {
		t.Run(scheme, func(t *testing.T) {
			f := newFixture(t)
			deliveries := f.startSecureSMTP(scheme, smtpPassword)
			f.startProcess()

			require.NoError(t, f.requestCode())
			assert.Len(t, deliveries, 1)
		})
	}
}

func TestUntrustedCertificateGetsNoMail(t *testing.T) {
	t.Parallel()
	for _, scheme := range []string{"smtp", "smtps"} {
		t.Run(scheme, func(t *testing.T) {
			f := newFixture(t)
			deliveries := f.startSecureSMTP(scheme, smtpPassword)
			f.options.Environment = nil
			f.startProcess()

			requireUnavailable(t, f.requestCode(), api.ErrorCodeMailUnavailable)
			assert.Empty(t, deliveries)
			assert.Contains(t, f.readLogs(), "certificate")
		})
	}
}

func TestRefusedLoginIsAnOutageAndLogsNoPassword(t *testing.T) {
	const wrongPassword = "wrong-smtp-password"
	f := newFixture(t)
	f.startSecureSMTP("smtps", wrongPassword)
	f.startProcess()

	requireUnavailable(t, f.requestCode(), api.ErrorCodeMailUnavailable)
	assert.Contains(t, f.readLogs(), "535")
	assert.NotContains(t, f.readLogs(), wrongPassword)
}

func TestUnreachableSMTPServerFailsOnlySignIn(t *testing.T) {
	f := startSignedIn(t)
	require.NoError(t, f.mailbox.Close())

	requireUnavailable(t, f.requestCode(), api.ErrorCodeMailUnavailable)
	_, err := putEntry(f.user, uuid.NewString(), apptest.NewEntry())
	assert.NoError(t, err)
}

// restartWithStalledSMTP returns a listener that the test accepts from and never answers.
func (f *fixture) restartWithStalledSMTP() net.Listener {
	f.t.Helper()
	require.NoError(f.t, f.Stop())
	listener := listenOnLoopback(f.t)
	f.options.SMTPURL = "smtp://" + listener.Addr().String()
	f.startProcess()
	return listener
}

func acceptConnection(t *testing.T, listener net.Listener) {
	t.Helper()
	connection, err := listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })
}

func TestStalledSMTPServerTimesOutAndBlocksNoWrite(t *testing.T) {
	f := startSignedIn(t)
	listener, codeResult := f.restartWithStalledSMTP(), make(chan error, 1)
	go func() { codeResult <- f.requestCode() }()
	acceptConnection(t, listener)

	_, err := putEntry(f.user, uuid.NewString(), apptest.NewEntry())

	require.NoError(t, err)
	assert.Empty(t, codeResult)
	requireUnavailable(t, <-codeResult, api.ErrorCodeMailUnavailable)
}

func TestReportStalledInSMTPIsSentAfterAKill(t *testing.T) {
	const recipient = "office@example.com"
	f := startSignedIn(t)
	listener := f.restartWithStalledSMTP()
	_, err := putEntry(f.user, uuid.NewString(), apptest.NewEntry())
	require.NoError(t, err)
	_, err = f.user.Send(http.MethodPost, "/reports", api.ReportRequest{
		Id: uuid.NewString(), StartDate: "2026-06-01", EndDate: "2026-06-30", Format: api.ReportFormatPdf, Recipient: recipient,
	})
	require.NoError(t, err)
	acceptConnection(t, listener)

	f.Kill()
	f.options.SMTPURL = f.mailbox.URL
	f.startProcess()

	assert.Eventually(t, func() bool { return len(f.mailbox.List(recipient)) == 1 }, apptest.WaitTimeout, pollInterval)
}
