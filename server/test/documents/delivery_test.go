package documents

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/userfiles"
)

func startDeliveryFixture(t *testing.T) (fixture, api.ReportRequest) {
	t.Helper()
	f := startFixture(t)
	f.logDays("2026-06-15")
	return f, newRequest(api.ReportFormatXlsx)
}

func (f fixture) runRetries(retryCount int) {
	for range retryCount {
		f.Clock.Advance(time.Hour)
		f.WaitForJobs()
	}
}

func (f fixture) assertFailed(expected api.ReportFailureCode) {
	f.t.Helper()
	report := listReports(f.user)[0]
	assert.Equal(f.t, api.ReportStatusFailed, report.Status)
	assert.Equal(f.t, &expected, report.FailureCode)
}

// blockFileWrites puts a file where the user's directory belongs, and returns its path.
func (f fixture) blockFileWrites() string {
	path := filepath.Join(f.Core.Config.DataDirectory, userfiles.DirectoryName, f.user.UserID)
	require.NoError(f.t, os.MkdirAll(filepath.Dir(path), 0o700))
	require.NoError(f.t, os.WriteFile(path, nil, 0o600))
	return path
}

func TestRejectedRecipientFailsAtOnce(t *testing.T) {
	f, request := startDeliveryFixture(t)
	f.Inbox.SetRecipientStatus(550)
	f.runReport(request)
	f.assertFailed(api.ReportFailureCodeRecipientRejected)
}

func TestFileCanBeDownloadedAfterItsEmailFailed(t *testing.T) {
	f, request := startDeliveryFixture(t)
	f.Inbox.SetRecipientStatus(550)
	f.runReport(request)
	f.user.Get("/reports/" + request.Id + "/file").RequireStatus(http.StatusOK)
}

func TestOversizedMessageFailsAtOnce(t *testing.T) {
	f, request := startDeliveryFixture(t)
	f.Inbox.SetDataStatus(552)
	f.runReport(request)
	f.assertFailed(api.ReportFailureCodeAttachmentTooLarge)
}

func TestTemporaryRefusalIsRetriedAfterARestart(t *testing.T) {
	f, request := startDeliveryFixture(t)
	f.Inbox.SetRecipientStatus(451)
	f.runReport(request)
	require.Equal(t, api.ReportStatusQueued, listReports(f.user)[0].Status)
	f.Restart()
	f.Inbox.SetRecipientStatus(0)
	f.runRetries(2)
	assert.Equal(t, api.ReportStatusSent, listReports(f.user)[0].Status)
	assert.Len(t, f.Inbox.List(""), 1)
}

func TestUnreachableMailServerFailsAfterTheLastAttempt(t *testing.T) {
	f, request := startDeliveryFixture(t)
	require.NoError(t, f.Inbox.Close())
	f.runReport(request)
	f.runRetries(7)
	f.assertFailed(api.ReportFailureCodeMailUnavailable)
}

func TestStorageFailureFailsAfterTheLastAttempt(t *testing.T) {
	f, request := startDeliveryFixture(t)
	f.blockFileWrites()
	f.runReport(request)
	f.runRetries(7)
	f.assertFailed(api.ReportFailureCodeBuildFailed)
	assert.False(t, listReports(f.user)[0].HasFile)
}

func TestOverlapThatArrivesBeforeTheBuildSendsNothing(t *testing.T) {
	f, request := startDeliveryFixture(t)
	blockingPath := f.blockFileWrites()
	f.runReport(request)
	f.logDays("2026-06-15")
	require.NoError(t, os.Remove(blockingPath))
	f.runRetries(1)
	f.assertFailed(api.ReportFailureCodeBuildFailed)
	assert.Empty(t, f.Inbox.List(""))
	f.user.Get("/reports/"+request.Id+"/file").RequireFailure(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletedAccountSendsNoQueuedReport(t *testing.T) {
	f, request := startDeliveryFixture(t)
	f.Inbox.SetRecipientStatus(451)
	f.runReport(request)
	f.user.Delete("/account").RequireStatus(http.StatusNoContent)
	f.Inbox.SetRecipientStatus(0)
	f.runRetries(1)
	assert.Empty(t, f.Inbox.List(""))
}
