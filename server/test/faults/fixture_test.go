// Package faults runs the production binary under kills, disk errors and mail server faults.
package faults

import (
	"encoding/json"
	"errors"
	"fmt"
	"log"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/dev/inbox"
	"aplomb/server/test/apptest"
	"aplomb/server/test/serverprocess"
)

const workerEmail = "worker@example.com"

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "aplomb-faults-")
	if err == nil {
		binaryPath, err = serverprocess.Build(outputDirectory)
	}
	if err != nil {
		log.Fatal(err)
	}
	m.Run()
	if err := os.RemoveAll(outputDirectory); err != nil {
		log.Fatal(err)
	}
}

// fixture is a process that a test can replace with another on the same data.
type fixture struct {
	*serverprocess.Process
	t       *testing.T
	options serverprocess.Options
	mailbox *inbox.Inbox
	// user is set by signIn, and follows each new process.
	user serverprocess.Client
}

// newFixture starts no process, so that the test can change the options first.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	mailbox := apptest.StartInbox(t)
	return &fixture{t: t, mailbox: mailbox, options: serverprocess.Options{
		BinaryPath: binaryPath, DataDirectory: t.TempDir(), SMTPURL: mailbox.URL, LogPath: filepath.Join(t.TempDir(), "server.log"),
	}}
}

func startSignedIn(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.startProcess()
	var err error
	f.user, err = f.SignIn(f.mailbox, workerEmail)
	require.NoError(t, err)
	return f
}

func (f *fixture) startProcess() {
	f.t.Helper()
	process, err := serverprocess.Start(f.options)
	require.NoError(f.t, err)
	f.t.Cleanup(process.Kill)
	f.Process, f.user.BaseURL = process, process.URL
}

func (f *fixture) readLogs() string {
	f.t.Helper()
	logs, err := os.ReadFile(f.options.LogPath)
	require.NoError(f.t, err)
	return string(logs)
}

// pullEntries returns the user's entries by id.
func (f *fixture) pullEntries() map[string]api.Change {
	f.t.Helper()
	entries := map[string]api.Change{}
	for page := (api.ChangePage{HasMore: true}); page.HasMore; {
		var err error
		page, err = serverprocess.Call[api.ChangePage](f.user, http.MethodGet, fmt.Sprintf("/changes?cursor=%d", page.Cursor), nil)
		require.NoError(f.t, err)
		for _, change := range page.Changes {
			if change.Type == api.RecordTypeEntry {
				entries[change.Id] = change
			}
		}
	}
	return entries
}

func putEntry(user serverprocess.Client, id string, write api.EntryWrite) (revision int64, err error) {
	result, err := serverprocess.Call[api.WriteResult](user, http.MethodPut, "/entries/"+id, write)
	return result.Revision, err
}

func requireUnavailable(t *testing.T, err error, expectedCode api.ErrorCode) {
	t.Helper()
	statusErr, ok := errors.AsType[*serverprocess.StatusError](err)
	require.True(t, ok, "expected a failure response, actual error: %v", err)
	var failure api.ApiFailure
	require.NoError(t, json.Unmarshal([]byte(statusErr.Body), &failure))
	require.Equal(t, expectedCode, failure.Code)
	require.Equal(t, http.StatusServiceUnavailable, statusErr.Status)
}
