package documents

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
	"aplomb/server/test/documenttest"
)

func TestComplaintShowsEightMissingHoursOnEachBasis(t *testing.T) {
	f := startFixture(t)
	for day := range 20 {
		f.logDays(time.Date(2026, 6, 1+day, 0, 0, 0, 0, time.UTC).Format(time.DateOnly))
	}
	f.declareHours("2026-06", 152)
	for basis, dates := range map[api.PeriodBasis]string{
		api.PeriodBasisRegulator: "May 31, 2026 to Jun 27, 2026",
		api.PeriodBasisCalendar:  "Jun 1, 2026 to Jun 30, 2026",
	} {
		request := newRequest(api.ReportFormatPdf)
		request.PeriodBasis = &basis
		text := f.receivePDFText(request)
		assert.Contains(t, text, dates+" 160 h 152 h −8 h missing from the employer’s report")
		assert.Contains(t, text, "Mon Jun 1, 2026 Tour du Canal 07:00 0 min 15:00 8 h")
	}
}

func TestComplaintForOneEmployerNamesNoOther(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	f.declareHours("2026-06", 4)
	f.user.CreateEntry(newOtherEmployerEntry("2026-06-16", "07:00", "15:00"))
	request := newRequest(api.ReportFormatPdf)
	request.EmployerKey = new("toituresmeridien")
	text := f.receivePDFText(request)
	assert.Contains(t, text, "Toitures Méridien")
	assert.NotRegexp(t, "Boréal|Tour du Canal", text)
}

func TestComplaintCitesTheStoredPunch(t *testing.T) {
	f := startFixture(t)
	punchID, entry := uuid.NewString(), apptest.NewEntry()
	f.user.Put("/punches/"+punchID, apptest.NewPunch()).RequireStatus(http.StatusOK)
	entry.EntrySource, entry.PunchIds = api.EntrySourcePunch, []string{punchID}
	f.user.CreateEntry(entry)
	text := f.receivePDFText(newRequest(api.ReportFormatPdf))
	assert.Contains(t, text, "1 Punched by hand")
	assert.Contains(t, text, "Phone clock 07:00 – 15:00 (UTC−04:00)")
}

func TestComplaintDatesAnEditedEntryFromItsEdit(t *testing.T) {
	f := startFixture(t)
	path, entry := "/entries/"+uuid.NewString(), apptest.NewEntry()
	entry.Mutation = apptest.NewMutation(apptest.Decode[api.WriteResult](f.user.Put(path, entry)).Revision)
	f.Clock.Advance(30 * 24 * time.Hour)
	entry.End, entry.OvertimeHours = "16:00", 1
	f.user.Put(path, entry).RequireStatus(http.StatusOK)
	assert.Contains(t, f.receivePDFText(newRequest(api.ReportFormatPdf)), "Received by the server on Jul 15, 2026 at 10:00")
}

func TestComplaintUsesTheRequestedLocaleAndTimeZone(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	request := newRequest(api.ReportFormatPdf)
	request.Locale, request.TimeZone = new(api.LocaleFr), new("America/Halifax")
	assert.Contains(t, f.receivePDFText(request), "Reçu par le serveur le 15 juin 2026 à 11:00")
}

func TestComplaintNeedsOnlyADeclaration(t *testing.T) {
	f := startFixture(t)
	f.declareHours("2026-06", 8)
	assert.Contains(t, f.receivePDFText(newRequest(api.ReportFormatPdf)), "0 h 8 h +8 h more than the worker logged")
}

func TestWorkbookHasOneRowPerEntryInTheExactRange(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-09", "2026-06-20", "2026-06-21")
	entry := newEntry("2026-06-10", "07:00", "16:00")
	entry.OvertimeHours, entry.Km = 1, 62
	entry.Expenses = []api.Expense{{Id: uuid.NewString(), Category: api.ExpenseCategoryMeal, AmountCents: 1850}}
	f.user.CreateEntry(entry)
	attachment := f.receiveReport(newRequest(api.ReportFormatXlsx)).Attachments[0]
	assert.Equal(t, "aplomb-hours-2026-06-10-2026-06-20.xlsx", attachment.FileName)
	assert.Equal(t, [][]string{
		{"2026-06-10", "Tour du Canal", "8.00", "1.00", "62.0", "$18.50", "Coffrages Boréal", "Commercial", "07:00", "16:00", "0"},
		{"2026-06-20", "Tour du Canal", "8.00", "0.00", "0.0", "$0.00", "Coffrages Boréal", "Commercial", "07:00", "15:00", "0"},
	}, documenttest.ReadSheetRows(t, attachment.Data, "Entries")[1:])
}

func TestRecipientIsNormalized(t *testing.T) {
	f := startFixture(t)
	f.logDays("2026-06-15")
	request := newRequest(api.ReportFormatXlsx)
	request.Recipient = " Inspector@Example.com "
	assert.Equal(t, "inspector@example.com", f.receiveReport(request).To)
}

func TestEmailHoldsNoTextWrittenByTheUser(t *testing.T) {
	f := startFixture(t)
	f.user.Patch("/profile", api.ProfileFields{Name: new("Test Worker")}).RequireStatus(http.StatusOK)
	f.logDays("2026-06-15")
	request := newRequest(api.ReportFormatPdf)
	request.EmployerKey = new("coffragesboreal")
	message := f.receiveReport(request)
	assert.NotRegexp(t, "(?i)Test Worker|coffrages|Canal", message.Subject+message.Text+message.HTML+message.Attachments[0].FileName)
}
