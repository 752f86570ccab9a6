package serverprocess

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"time"

	"aplomb/server/api"
	"aplomb/server/dev/inbox"
)

const (
	maxIdleConnectionCount = 128
	requestTimeout         = time.Minute
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Compression is off, so that servers with and without it do the same work.
var httpClient = &http.Client{
	Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnectionCount, DisableCompression: true},
	Timeout:   requestTimeout,
}

// Client calls a JSON API. Unlike apptest.Client it returns errors and validates nothing.
type Client struct {
	BaseURL string
	Token   string
}

// StatusError is a response whose status is not 2xx.
type StatusError struct {
	Status int
	Body   string
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d: %.500s", e.Status, e.Body)
}

// Send sends body as JSON, unless it is nil, and returns the response's body.
func (c Client) Send(method, path string, body any) ([]byte, error) {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequest(method, c.BaseURL+path, &encoded)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.Token)
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	content, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusMultipleChoices {
		err = fmt.Errorf("%s %s: %w", method, path, &StatusError{Status: response.StatusCode, Body: string(content)})
	}
	return content, err
}

// Call is Send with the response decoded.
func Call[Result any](client Client, method, path string, body any) (result Result, err error) {
	content, err := client.Send(method, path, body)
	if err == nil {
		err = json.Unmarshal(content, &result)
	}
	return result, err
}

// SignIn opens a session with the code that the server sends to mailbox.
func (p *Process) SignIn(mailbox *inbox.Inbox, email string) (Client, error) {
	client := Client{BaseURL: p.URL}
	if _, err := client.Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: email}); err != nil {
		return client, err
	}
	code := codePattern.FindString(mailbox.List(email)[0].Text)
	session, err := Call[api.Session](client, http.MethodPost, "/auth/verify", api.CodeVerification{Email: email, Code: code})
	client.Token = session.Token
	return client, err
}
