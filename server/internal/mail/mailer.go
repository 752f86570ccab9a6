package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/textproto"
	"net/url"
	"time"

	"aplomb/server/internal/config"
)

const (
	sendTimeout         = 2 * time.Minute
	statusSizeExceeded  = 552
	statusAuthRequired  = 530
	minPermanentStatus  = 500
	defaultStartTLSPort = "587"
	defaultTLSPort      = "465"
)

// Mailer delivers messages to one SMTP server. It replaces gomail's dialer, which cannot
// require TLS, has no timeout after connecting and discards SMTP status codes.
type Mailer struct {
	server      *url.URL
	from        *netmail.Address
	requiresTLS bool
}

// New returns a Mailer for an smtp:// or smtps:// URL. TLS is required except on loopback.
func New(smtpURL, from string) (*Mailer, error) {
	server, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errors.New("smtpURL is not a URL")
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse from address %q: %w", from, err)
	}
	return &Mailer{server: server, from: fromAddress, requiresTLS: !config.IsLoopback(server.Hostname())}, nil
}

// refusalError omits the server's reply text, which often quotes the recipient's address.
type refusalError struct {
	command string
	status  int
}

func (e refusalError) Error() string {
	return fmt.Sprintf("SMTP server answered %s with status %d", e.command, e.status)
}

// IsPermanent reports whether the server refused this recipient or message for good.
// A refused login or sender is a configuration fault, and counts as temporary.
func IsPermanent(err error) bool {
	refusal, ok := errors.AsType[refusalError](err)
	return ok && refusal.status >= minPermanentStatus && refusal.status != statusAuthRequired
}

// IsTooLarge reports whether the server refused the message for its size.
func IsTooLarge(err error) bool {
	refusal, ok := errors.AsType[refusalError](err)
	return ok && refusal.command == "DATA" && refusal.status == statusSizeExceeded
}

// Send returns once the server has accepted message. It stops when ctx ends or after sendTimeout.
func (m *Mailer) Send(ctx context.Context, message Message) error {
	composed, err := m.compose(message)
	if err != nil {
		return fmt.Errorf("compose email: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	connection, err := m.dial(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// The deferred cancel also triggers this, so the connection is closed on every path.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := m.startSession(connection)
	if err != nil {
		return fmt.Errorf("start SMTP session: %w", errors.Join(ctx.Err(), err))
	}
	return m.transmit(client, message.To, composed)
}

func (m *Mailer) dial(ctx context.Context) (net.Conn, error) {
	host, port := m.server.Hostname(), m.server.Port()
	if m.server.Scheme == "smtps" {
		return new(tls.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(host, cmp.Or(port, defaultTLSPort)))
	}
	return new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(host, cmp.Or(port, defaultStartTLSPort)))
}

func (m *Mailer) startSession(connection net.Conn) (*smtp.Client, error) {
	host := m.server.Hostname()
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, err
	}
	if err := client.Hello(getDomain(m.from.Address)); err != nil {
		return nil, err
	}
	// A password is encrypted on loopback too, if the server offers it.
	isOffered, _ := client.Extension("STARTTLS")
	if m.server.Scheme == "smtp" && (m.requiresTLS || (isOffered && m.server.User != nil)) {
		if err := client.StartTLS(&tls.Config{ServerName: host}); err != nil {
			return nil, fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if user := m.server.User; user != nil {
		password, _ := user.Password()
		return client, client.Auth(smtp.PlainAuth("", user.Username(), password, host))
	}
	return client, nil
}

func (m *Mailer) transmit(client *smtp.Client, recipient string, content io.WriterTo) error {
	if err := client.Mail(m.from.Address); err != nil {
		return fmt.Errorf("SMTP MAIL: %w", err)
	}
	if err := client.Rcpt(recipient); err != nil {
		return classifyFailure("RCPT", err)
	}
	writer, err := client.Data()
	if err != nil {
		return classifyFailure("DATA", err)
	}
	if _, err := content.WriteTo(writer); err != nil {
		return classifyFailure("DATA", err)
	}
	if err := writer.Close(); err != nil {
		return classifyFailure("DATA", err)
	}
	// The message is accepted. Reporting a failed QUIT would cause a duplicate.
	_ = client.Quit()
	return nil
}

func classifyFailure(command string, err error) error {
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return refusalError{command: command, status: reply.Code}
	}
	return fmt.Errorf("SMTP %s: %w", command, err)
}
