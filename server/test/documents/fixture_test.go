// Package documents tests the hours check, the import preview and reports through the HTTP API.
package documents

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/dev/inbox"
	"aplomb/server/test/apptest"
	"aplomb/server/test/documenttest"
)

const workerEmail = "worker@example.com"

type fixture struct {
	*apptest.Server
	user *apptest.Client
	t    testing.TB
}

func startFixture(t testing.TB) fixture {
	t.Helper()
	server := apptest.Start(t)
	return fixture{Server: server, user: server.SignIn(workerEmail), t: t}
}

func newEntry(date, start, end string) api.EntryWrite {
	entry := apptest.NewEntry()
	entry.Date, entry.Start, entry.End = date, start, end
	return entry
}

func newOtherEmployerEntry(date, start, end string) api.EntryWrite {
	entry := newEntry(date, start, end)
	entry.Employer, entry.EmployerKey, entry.SiteName = "Toitures Méridien", "toituresmeridien", "École du Parc"
	return entry
}

// logDays stores an 8-hour entry on each date.
func (f fixture) logDays(dates ...string) {
	for _, date := range dates {
		f.user.CreateEntry(newEntry(date, "07:00", "15:00"))
	}
}

func (f fixture) declareHours(period string, hours float64) {
	declaration := apptest.NewDeclaredHours()
	declaration.Period, declaration.Hours = period, hours
	f.user.Put("/declared-hours/"+uuid.NewString(), declaration).RequireStatus(http.StatusOK)
}

func newRequest(format api.ReportFormat) api.ReportRequest {
	return api.ReportRequest{Id: uuid.NewString(), StartDate: "2026-06-10", EndDate: "2026-06-20", Format: format, Recipient: workerEmail}
}

// runReport returns the accepted report once its first attempt has ended.
func (f fixture) runReport(request api.ReportRequest) api.Report {
	f.t.Helper()
	accepted := apptest.Decode[api.Report](f.user.Post("/reports", request).RequireStatus(http.StatusAccepted))
	f.WaitForJobs()
	return accepted
}

func (f fixture) receiveReport(request api.ReportRequest) inbox.Message {
	f.t.Helper()
	messages := f.Inbox.List(f.runReport(request).Recipient)
	require.NotEmpty(f.t, messages)
	require.Len(f.t, messages[0].Attachments, 1)
	return messages[0]
}

func (f fixture) receivePDFText(request api.ReportRequest) string {
	f.t.Helper()
	return strings.Join(documenttest.ReadPDFPages(f.t, f.receiveReport(request).Attachments[0].Data), " ")
}

func listReports(client *apptest.Client) []api.Report {
	return apptest.Decode[api.ReportList](client.Get("/reports").RequireStatus(http.StatusOK)).Reports
}
