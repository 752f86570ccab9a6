package sms_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/sms"
)

const phoneNumber = "+15145550123"

func startGateway(t *testing.T, handler http.HandlerFunc) string {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func sendWithStatus(t *testing.T, statusCode int) error {
	gatewayURL := startGateway(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodPost {
			writer.Header().Set("Location", "/moved")
			writer.WriteHeader(statusCode)
		}
	})
	return sms.NewGateway(gatewayURL, time.Minute).Send(t.Context(), phoneNumber, "text")
}

func TestGatewayPostsJSONWithBasicAuthentication(t *testing.T) {
	gatewayURL := startGateway(t, func(_ http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		username, password, _ := request.BasicAuth()
		assert.JSONEq(t, `{"to": "+15145550123", "text": "Électricien \"A\""}`, string(body))
		assert.Equal(t, "application/json", request.Header.Get("Content-Type"))
		assert.Equal(t, "account:secret", username+":"+password)
	})
	gateway := sms.NewGateway(strings.Replace(gatewayURL, "//", "//account:secret@", 1), time.Minute)

	require.NoError(t, gateway.Send(t.Context(), phoneNumber, `Électricien "A"`))
}

func TestInvalidMessageIsAPermanentFailure(t *testing.T) {
	require.ErrorIs(t, sendWithStatus(t, http.StatusBadRequest), sms.ErrRejected)
	require.ErrorIs(t, sendWithStatus(t, http.StatusUnprocessableEntity), sms.ErrRejected)
}

func TestOtherStatusesAreRetryableFailures(t *testing.T) {
	for _, statusCode := range []int{302, 401, 429, 503} {
		err := sendWithStatus(t, statusCode)
		require.ErrorContains(t, err, strconv.Itoa(statusCode))
		require.NotErrorIs(t, err, sms.ErrRejected)
	}
}

func TestStalledGatewayTimesOutWithoutExposingItsURL(t *testing.T) {
	gatewayURL := startGateway(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })

	err := sms.NewGateway(gatewayURL+"?key=secret", 20*time.Millisecond).Send(t.Context(), phoneNumber, "text")

	require.ErrorContains(t, err, "Timeout")
	assert.NotContains(t, err.Error(), "secret")
}
