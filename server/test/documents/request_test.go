package documents

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
)

func TestSentReportIsListedWithItsWidenedRange(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	request := newRequest(api.ReportFormatPdf)
	request.EndDate = "2026-06-28"
	accepted := f.runReport(request)
	assert.Equal(t, api.ReportStatusQueued, accepted.Status)
	assert.Equal(t, []api.Report{{
		Id: request.Id, StartDate: "2026-05-31", EndDate: "2026-07-25", Format: api.ReportFormatPdf, Recipient: workerEmail,
		Status: api.ReportStatusSent, FileName: "aplomb-complaint-2026-05-31-2026-07-25.pdf", HasFile: true, CreatedAt: accepted.CreatedAt,
	}}, listReports(f.user))
}

func TestReportsAreListedNewestFirst(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	first, second := f.runReport(newRequest(api.ReportFormatXlsx)), f.runReport(newRequest(api.ReportFormatXlsx))
	reports := listReports(f.user)
	assert.Equal(t, []string{second.Id, first.Id}, []string{reports[0].Id, reports[1].Id})
}

func TestRepeatedIDSendsOneEmail(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	request := newRequest(api.ReportFormatXlsx)
	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { assert.Equal(t, http.StatusAccepted, f.user.Post("/reports", request).Status) })
	}
	requests.Wait()
	f.WaitForJobs()
	assert.Equal(t, api.ReportStatusSent, f.runReport(request).Status)
	assert.Len(t, f.Inbox.List(""), 1)
}

func TestDownloadReturnsTheEmailedFileAfterTheLogChanges(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	request := newRequest(api.ReportFormatPdf)
	attachment := f.receiveReport(request).Attachments[0]
	f.logDays("2026-06-16")
	response := f.user.Get("/reports/" + request.Id + "/file").RequireStatus(http.StatusOK)
	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.Equal(t, attachment.Data, response.Body)
}

func TestAnotherUserCannotSeeAReport(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	request := newRequest(api.ReportFormatXlsx)
	f.runReport(request)
	other := f.SignIn("other@example.com")
	assert.Empty(t, listReports(other))
	other.Get("/reports/"+request.Id+"/file").RequireFailure(http.StatusNotFound, api.ErrorCodeNotFound)
	other.Post("/reports", request).RequireFailure(http.StatusBadRequest, api.ErrorCodeEmptyReport)
}

func startWithDailyQuotaUsed(t *testing.T) fixture {
	t.Helper()
	f := startFixture(t)
	f.logDays("2026-06-15")
	for range 20 {
		f.runReport(newRequest(api.ReportFormatXlsx))
	}
	return f
}

func TestDailyQuotaSurvivesARestart(t *testing.T) {
	f := startWithDailyQuotaUsed(t)
	f.Restart()
	f.user.Post("/reports", newRequest(api.ReportFormatXlsx)).RequireFailure(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestDailyQuotaExpiresAfterItsRetryDelay(t *testing.T) {
	f := startWithDailyQuotaUsed(t)
	f.Clock.Advance(23 * time.Hour)
	failure := f.user.Post("/reports", newRequest(api.ReportFormatXlsx)).RequireFailure(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, new(3600), failure.RetryAfterSeconds)
	f.Clock.Advance(time.Hour)
	f.runReport(newRequest(api.ReportFormatXlsx))
}

func TestInvalidRequestNamesItsField(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	for _, testCase := range []struct {
		field  string
		code   api.ErrorCode
		change func(*api.ReportRequest)
	}{
		{"recipient", api.ErrorCodeInvalidEmail, func(request *api.ReportRequest) { request.Recipient = "a@example.com, b@example.com" }},
		{"startDate", api.ErrorCodeInvalidRequest, func(request *api.ReportRequest) { request.StartDate = "2026-02-30" }},
		{"endDate", api.ErrorCodeInvalidRequest, func(request *api.ReportRequest) { request.EndDate = "2026-06-09" }},
		{"endDate", api.ErrorCodeInvalidRequest, func(request *api.ReportRequest) { request.EndDate = "9999-12-31" }},
		{"timeZone", api.ErrorCodeInvalidRequest, func(request *api.ReportRequest) { request.TimeZone = new("Montreal") }},
	} {
		request := newRequest(api.ReportFormatPdf)
		testCase.change(&request)
		assert.Equal(t, &testCase.field, f.user.Post("/reports", request).RequireFailure(http.StatusBadRequest, testCase.code).Field)
	}
}

func TestRangeWithoutRecordsIsRefused(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-05-30", "2026-06-28")
	for _, format := range []api.ReportFormat{api.ReportFormatPdf, api.ReportFormatXlsx} {
		f.user.Post("/reports", newRequest(format)).RequireFailure(http.StatusBadRequest, api.ErrorCodeEmptyReport)
	}
}

func TestOverlapWithAnEntryOfTheReportIsRefused(t *testing.T) {
	for name, entries := range map[string][2]api.EntryWrite{
		"same day":         {newEntry("2026-06-15", "07:00", "15:00"), newEntry("2026-06-15", "14:59", "22:59")},
		"day before":       {newEntry("2026-06-09", "23:00", "07:00"), newEntry("2026-06-10", "06:00", "14:00")},
		"day after":        {newEntry("2026-06-20", "23:00", "07:00"), newEntry("2026-06-21", "06:00", "14:00")},
		"another employer": {newEntry("2026-06-15", "07:00", "15:00"), newOtherEmployerEntry("2026-06-15", "07:00", "15:00")},
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			f.user.CreateEntry(entries[0])
			f.user.CreateEntry(entries[1])
			request := newRequest(api.ReportFormatXlsx)
			request.EmployerKey = new("coffragesboreal")
			f.user.Post("/reports", request).RequireFailure(http.StatusBadRequest, api.ErrorCodeOverlappingEntries)
		})
	}
}

func TestOverlapOutsideTheRangeIsAccepted(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-09", "2026-06-09", "2026-06-10")
	f.user.Post("/reports", newRequest(api.ReportFormatXlsx)).RequireStatus(http.StatusAccepted)
}
