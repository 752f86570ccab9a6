// Package smsfake provides the SmsSender used by the tests and the dev server.
package smsfake

import (
	"context"
	"sync"
)

// Message is one recorded text message.
type Message struct {
	To   string `json:"to"`
	Text string `json:"text"`
}

// Recorder keeps messages in memory. Its zero value is ready and safe for concurrent use.
type Recorder struct {
	mutex     sync.Mutex
	messages  []Message
	sendError error
}

// Send records the message, or returns the error given to SetError.
func (recorder *Recorder) Send(_ context.Context, phoneNumber, text string) error {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	if recorder.sendError != nil {
		return recorder.sendError
	}
	recorder.messages = append(recorder.messages, Message{To: phoneNumber, Text: text})
	return nil
}

// ListMessages returns the recorded messages, oldest first. The result is never nil.
func (recorder *Recorder) ListMessages() []Message {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	return append([]Message{}, recorder.messages...)
}

// SetError makes every later Send fail with err, until it is called with nil.
func (recorder *Recorder) SetError(err error) {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	recorder.sendError = err
}
