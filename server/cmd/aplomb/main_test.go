package main

import (
	"bufio"
	"context"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/database"
	"aplomb/server/test/apptest"
)

// startServer runs the serve command, and returns its address and a function that stops it.
func startServer(t *testing.T, dataDirectory string, extraSettings ...string) (address string, stop func() error) {
	t.Helper()
	environment := append([]string{
		"HTTP_ADDRESS=127.0.0.1:0", "PUBLIC_URL=https://api.example.com", "DATA_DIRECTORY=" + dataDirectory,
		"JWT_SECRET=a-secret-of-at-least-32-characters", "SMTP_URL=" + apptest.StartInbox(t).URL, "MAIL_FROM=no-reply@example.com",
	}, extraSettings...)
	ctx, cancel := context.WithCancel(t.Context())
	logs, logWriter := io.Pipe()
	result := make(chan error, 1)
	go func() {
		err := runCommand(ctx, []string{"serve"}, environment, logWriter)
		_ = logWriter.CloseWithError(err)
		result <- err
	}()

	var firstLine struct{ Address string }
	require.NoError(t, json.NewDecoder(logs).Decode(&firstLine))
	go func() { _, _ = io.Copy(io.Discard, logs) }()
	return firstLine.Address, func() error {
		cancel()
		return <-result
	}
}

// writeCertificate saves httptest's certificate for 127.0.0.1, and returns a client that trusts it.
func writeCertificate(t *testing.T, path string) *http.Client {
	t.Helper()
	source := httptest.NewTLSServer(http.NotFoundHandler())
	source.Close()
	key, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(path, slices.Concat(
		pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: source.Certificate().Raw}),
		pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key}),
	), 0o600))
	return source.Client()
}

func TestServeAnswersOverTLS(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "server.pem")
	client := writeCertificate(t, path)
	address, stop := startServer(t, t.TempDir(), "TLS_CERT_FILE="+path, "TLS_KEY_FILE="+path)

	response, err := client.Get("https://" + address + "/healthz")

	require.NoError(t, err)
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, errors.Join(response.Body.Close(), stop()))
}

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	t.Parallel()
	const body = `{"email":"worker@example.com"}`
	address, stop := startServer(t, t.TempDir())
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	_, err = fmt.Fprintf(connection, "POST /auth/code HTTP/1.1\r\nHost: %s\r\nContent-Type: application/json\r\n"+
		"Content-Length: %d\r\nExpect: 100-continue\r\n\r\n", address, len(body))
	require.NoError(t, err)
	_, err = io.ReadFull(connection, make([]byte, len("HTTP/1.1 100 Continue\r\n\r\n")))
	require.NoError(t, err)

	stopped := make(chan error, 1)
	go func() { stopped <- stop() }()
	_, err = io.WriteString(connection, body)
	require.NoError(t, err)

	statusLine, err := bufio.NewReader(connection).ReadString('\n')
	require.NoError(t, errors.Join(err, connection.Close(), <-stopped))
	assert.Contains(t, statusLine, "202")
}

func TestBackupPrintsADirectoryThatRestoreAccepts(t *testing.T) {
	t.Parallel()
	dataDirectory, newDataDirectory := t.TempDir(), filepath.Join(t.TempDir(), "data")
	_, stop := startServer(t, dataDirectory)
	var output strings.Builder
	require.NoError(t, runCommand(t.Context(), []string{"backup", t.TempDir()}, []string{"DATA_DIRECTORY=" + dataDirectory}, &output))
	require.NoError(t, stop())

	err := runCommand(t.Context(), []string{"restore", strings.TrimSpace(output.String())}, []string{"DATA_DIRECTORY=" + newDataDirectory}, io.Discard)

	require.NoError(t, err)
	assert.FileExists(t, filepath.Join(newDataDirectory, database.FileName))
}

func TestServeRefusesAnInvalidConfiguration(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, nil, io.Discard), "JWT_SECRET")
}

func TestUnknownCommandReturnsUsage(t *testing.T) {
	t.Parallel()
	for _, args := range [][]string{nil, {"start"}, {"backup"}, {"serve", "extra"}} {
		assert.ErrorIs(t, runCommand(t.Context(), args, nil, io.Discard), errUsage)
	}
}
