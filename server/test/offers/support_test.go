package offers_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/app"
	"aplomb/server/test/apptest"
)

func newTicketRequest() api.TicketRequest {
	return api.TicketRequest{Id: uuid.NewString(), Subject: "Missing photo", Body: "Monday's photo is gone.", DiagnosticLog: new("sync failed: 503")}
}

func createTicket(worker *apptest.Client, request api.TicketRequest) api.SupportTicket {
	return apptest.Decode[api.SupportTicket](worker.Post("/support/tickets", request).RequireStatus(http.StatusCreated))
}

func listTickets(worker *apptest.Client) []api.SupportTicket {
	return apptest.Decode[api.SupportTicketList](worker.Get("/support/tickets").RequireStatus(http.StatusOK)).Tickets
}

func TestNewTicketIsOpen(t *testing.T) {
	assert.Equal(t, api.TicketStatusOpen, createTicket(startFixture(t).SignIn(workerEmail), newTicketRequest()).Status)
}

func TestTicketsAreListedNewestFirst(t *testing.T) {
	worker := startFixture(t).SignIn(workerEmail)
	first, second := createTicket(worker, newTicketRequest()), createTicket(worker, newTicketRequest())
	assert.Equal(t, []api.SupportTicket{second, first}, listTickets(worker))
}

func TestAccountIsLimitedToFiveHundredTickets(t *testing.T) {
	f := startFixture(t)
	worker := f.SignIn(workerEmail)
	executeSQL(t, f.Server, `
		WITH RECURSIVE numbers (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers LIMIT 499)
		INSERT INTO support_tickets (user_id, id, subject, body, status, created_at, diagnostic_log)
		SELECT users.id, number, '', '', 'closed', 0, '' FROM users, numbers`)
	createTicket(worker, newTicketRequest())
	worker.Post("/support/tickets", newTicketRequest()).RequireFailure(http.StatusRequestEntityTooLarge, api.ErrorCodeTicketQuotaExceeded)
}

func TestRepeatedTicketIsEmailedToSupportOnce(t *testing.T) {
	f := startFixture(t)
	worker, request := f.SignIn(workerEmail), newTicketRequest()
	assert.Equal(t, createTicket(worker, request), createTicket(worker, request))
	f.WaitForJobs()
	messages := f.Inbox.List(apptest.SupportEmail)
	require.Len(t, messages, 1)
	assert.Equal(t, "Ticket #1: Missing photo", messages[0].Subject)
	assert.Contains(t, messages[0].Text, "/admin/tickets/1")
}

func TestTicketIsStoredWithoutASupportAddress(t *testing.T) {
	f := startFixture(t, func(options *app.Options) { options.Config.SupportEmail = "" })
	worker := f.SignIn(workerEmail)
	createTicket(worker, newTicketRequest())
	f.WaitForJobs()
	assert.Len(t, listTickets(worker), 1)
	assert.Empty(t, f.Inbox.List(""))
}

func TestSameTicketIDFromAnotherUserRevealsNothing(t *testing.T) {
	f := startFixture(t)
	request := newTicketRequest()
	createTicket(f.SignIn(workerEmail), request)
	other := f.SignIn("other@example.com")
	request.Body = "Another question."
	assert.Equal(t, request.Body, createTicket(other, request).Body)
	assert.Len(t, listTickets(other), 1)
}

func TestBlankTicketIsRejected(t *testing.T) {
	request := newTicketRequest()
	request.Body = " \n "
	response := startFixture(t).SignIn(workerEmail).Post("/support/tickets", request)
	assert.Equal(t, new("body"), response.RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}

func TestDoubleSubmittedAnswerReachesTheAppAndTheInboxOnce(t *testing.T) {
	f := startFixture(t)
	worker, agent := f.SignIn(workerEmail), f.signInAgent()
	createTicket(worker, newTicketRequest())

	for range 2 {
		agent.postForm("/admin/tickets/1/answer", "body", "Bonjour,\r\nc’est réglé.")
	}
	f.WaitForJobs()

	ticket := listTickets(worker)[0]
	assert.Equal(t, api.TicketStatusAnswered, ticket.Status)
	assert.Equal(t, []api.TicketReply{{Body: "Bonjour,\nc’est réglé.", CreatedAt: "2026-06-15T14:00:00.000Z"}}, ticket.Replies)
	messages := f.Inbox.List(workerEmail)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, "c’est réglé.")
}

func TestAnswerEmailIsInTheUsersLanguage(t *testing.T) {
	f := startFixture(t)
	worker := f.SignIn(workerEmail)
	updateProfile(worker, api.ProfileFields{Locale: new(api.LocaleFr)})
	createTicket(worker, newTicketRequest())
	f.signInAgent().postForm("/admin/tickets/1/answer", "body", "Bonjour")
	f.WaitForJobs()
	assert.Contains(t, f.Inbox.List(workerEmail)[0].Subject, "Soutien Aplomb")
}

func TestOverlongAnswerIsRefusedAndKeptInTheForm(t *testing.T) {
	f := startFixture(t)
	worker, answer := f.SignIn(workerEmail), strings.Repeat("é", 5001)
	createTicket(worker, newTicketRequest())
	result := f.signInAgent().postForm("/admin/tickets/1/answer", "body", answer)
	assert.Equal(t, http.StatusBadRequest, result.status)
	assert.Contains(t, result.html, answer)
	assert.Empty(t, listTickets(worker)[0].Replies)
}

func TestClosedTicketMovesToTheClosedList(t *testing.T) {
	f := startFixture(t)
	worker, agent := f.SignIn(workerEmail), f.signInAgent()
	createTicket(worker, newTicketRequest())
	agent.postForm("/admin/tickets/1/close")
	assert.Equal(t, api.TicketStatusClosed, listTickets(worker)[0].Status)
	assert.NotContains(t, agent.getPage("/admin/tickets").html, "Missing photo")
	assert.Contains(t, agent.getPage("/admin/tickets?status=closed").html, "Missing photo")
}

func TestTicketMarkupStaysText(t *testing.T) {
	f := startFixture(t)
	const markup = "<i>text</i>"
	createTicket(f.SignIn(workerEmail), api.TicketRequest{Id: uuid.NewString(), Subject: markup, Body: markup, DiagnosticLog: new(markup)})
	html := f.signInAgent().getPage("/admin/tickets/1").html
	assert.Equal(t, 3, strings.Count(html, "&lt;i&gt;text"))
	assert.NotContains(t, html, markup)
}
