// Package inbox is a local SMTP server that keeps messages in memory, for development and tests.
package inbox

import (
	"io"
	"log"
	"net"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
)

// Inbox accepts mail for any address.
type Inbox struct {
	// URL is the value for SMTP_URL.
	URL             string
	listener        net.Listener
	recipientStatus atomic.Int64
	dataStatus      atomic.Int64
	mutex           sync.Mutex
	messages        []Message
}

// Start listens on a free loopback port.
func Start() (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	inbox := &Inbox{URL: "smtp://" + listener.Addr().String(), listener: listener}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{inbox: inbox}, nil
	}))
	// The server logs each connection that a stopping client resets.
	server.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = server.Serve(listener) }() // Serve returns when Close closes the listener.
	return inbox, nil
}

// Close stops accepting connections.
func (i *Inbox) Close() error {
	return i.listener.Close()
}

// List returns the messages sent to an address, or all if it is empty, newest first.
func (i *Inbox) List(to string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	messages := []Message{}
	for _, message := range slices.Backward(i.messages) {
		if to == "" || message.To == to {
			messages = append(messages, message)
		}
	}
	return messages
}

// SetRecipientStatus refuses recipients with an SMTP status. 0 accepts them again.
func (i *Inbox) SetRecipientStatus(status int) {
	i.recipientStatus.Store(int64(status))
}

// SetDataStatus refuses message content with an SMTP status. 0 accepts it again.
func (i *Inbox) SetDataStatus(status int) {
	i.dataStatus.Store(int64(status))
}

func (i *Inbox) store(message Message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	message.ID = strconv.Itoa(len(i.messages) + 1)
	i.messages = append(i.messages, message)
}

type session struct {
	inbox     *Inbox
	recipient string
}

func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipient = to
	return s.getRefusal(&s.inbox.recipientStatus)
}

func (s *session) Data(content io.Reader) error {
	message, err := parseMessage(s.recipient, content)
	if err != nil {
		return err
	}
	if err := s.getRefusal(&s.inbox.dataStatus); err != nil {
		return err
	}
	s.inbox.store(message)
	return nil
}

// getRefusal quotes the recipient, as real servers do.
func (s *session) getRefusal(status *atomic.Int64) error {
	if code := status.Load(); code != 0 {
		return &smtp.SMTPError{Code: int(code), Message: "refused for " + s.recipient}
	}
	return nil
}
