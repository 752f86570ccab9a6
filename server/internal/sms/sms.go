// Package sms sends text messages through the operator's HTTP gateway.
package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

// SmsSender delivers one text message to a phone number in E.164 form.
type SmsSender interface {
	Send(ctx context.Context, phoneNumber, text string) error
}

// ErrRejected means that the gateway refused the message itself, so a retry cannot succeed.
var ErrRejected = errors.New("SMS gateway rejected the message")

// Gateway posts {"to", "text"} as JSON. Credentials in its URL are sent as HTTP Basic authentication.
type Gateway struct {
	url    string
	client *http.Client
}

// NewGateway returns a sender that abandons each request after timeout.
func NewGateway(gatewayURL string, timeout time.Duration) *Gateway {
	return &Gateway{url: gatewayURL, client: &http.Client{
		Timeout: timeout,
		// A followed 301 or 302 becomes a GET, whose 200 would pass for a delivery.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// Send implements SmsSender. Its errors contain neither the URL, the phone number nor the text.
func (gateway *Gateway) Send(ctx context.Context, phoneNumber, text string) error {
	statusCode, err := gateway.postMessage(ctx, phoneNumber, text)
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		// The URL's query can hold the gateway's API key.
		err = urlError.Err
	}
	switch {
	case err != nil:
		return fmt.Errorf("post to SMS gateway: %w", err)
	case statusCode == http.StatusBadRequest || statusCode == http.StatusUnprocessableEntity:
		return fmt.Errorf("%w: HTTP status %d", ErrRejected, statusCode)
	case statusCode >= http.StatusMultipleChoices:
		return fmt.Errorf("SMS gateway returned HTTP status %d", statusCode)
	default:
		return nil
	}
}

func (gateway *Gateway) postMessage(ctx context.Context, phoneNumber, text string) (statusCode int, err error) {
	body, err := json.Marshal(map[string]string{"to": phoneNumber, "text": text})
	if err != nil {
		return 0, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, gateway.url, bytes.NewReader(body))
	if err != nil {
		return 0, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := gateway.client.Do(request)
	if err != nil {
		return 0, err
	}
	defer func() { _ = response.Body.Close() }()
	return response.StatusCode, nil
}
