package offers_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
	"aplomb/server/internal/sms"
)

func postOfferForm(agent *browser, trade, contactEmail string) page {
	return agent.postForm("/admin/offers/new", "externalId", "form-1", "trade", trade, "region", "estrie", "employer", "Structures Nordet",
		"startDate", "2026-07-01", "contactInstructions", "Call before noon.", "contactPhone", "", "contactEmail", contactEmail)
}

func TestOfferFormPublishesOnceWhenSubmittedTwice(t *testing.T) {
	f := startFixture(t)
	worker, agent := f.createAvailableWorker(api.AlertChannelPush), f.signInAgent()
	first, second := postOfferForm(agent, "electrician", ""), postOfferForm(agent, "electrician", "")
	assert.Contains(t, first.html, "Offer published.")
	assert.Equal(t, first.path, second.path)
	assert.Len(t, listOffers(worker), 1)
}

func TestOfferFormMarksEveryInvalidField(t *testing.T) {
	result := postOfferForm(startFixture(t).signInAgent(), "", "jobs@")
	assert.Equal(t, http.StatusBadRequest, result.status)
	assert.Contains(t, result.html, `id="trade-error"`)
	assert.Contains(t, result.html, `id="contactEmail-error"`)
}

func TestRefusedOfferFormKeepsTheInput(t *testing.T) {
	result := postOfferForm(startFixture(t).signInAgent(), "", "jobs@")
	assert.Contains(t, result.html, `value="Structures Nordet"`)
	assert.Contains(t, result.html, `value="estrie" selected`)
}

func TestOfferPageShowsUnsentAlertsAsQueuedThenExpired(t *testing.T) {
	f := startFixture(t)
	f.createAvailableWorker(allChannels...)
	path := "/admin/offers/" + f.queueUnsentAlerts().Id
	assert.Contains(t, f.signInAgent().getPage(path).html, "Text queued")
	f.advanceAndRunJobs(24 * time.Hour)
	assert.Contains(t, f.signInAgent().getPage(path).html, "Text expired")
}

func TestFailedAlertIsListedAndSentOnRetry(t *testing.T) {
	f := startFixture(t)
	f.createAvailableWorker(api.AlertChannelSms)
	agent := f.signInAgent()
	f.sms.SetError(sms.ErrRejected)
	path := "/admin/offers/" + f.publishOffer(newIntake()).Id
	assert.Contains(t, agent.getPage(path).html, "Text failed")
	jobID := regexp.MustCompile(`name="id" value="(\d+)"`).FindStringSubmatch(agent.getPage("/admin/jobs").html)[1]

	f.sms.SetError(nil)
	agent.postForm("/admin/jobs/retry", "id", jobID)
	f.WaitForJobs()

	assert.Contains(t, agent.getPage(path).html, "Text sent")
	assert.Contains(t, agent.getPage("/admin/jobs").html, "No failed jobs")
}

func TestListsArePagedWithoutLosingARow(t *testing.T) {
	f := startFixture(t)
	seedAvailableWorkers(t, f.Server, 27)
	f.sms.SetError(sms.ErrRejected)
	agent := f.signInAgent()
	for path, rowMarker := range map[string]string{"/admin/offers/" + f.publishOffer(newIntake()).Id: "@example.com", "/admin/jobs": "offer_sms"} {
		first, second := agent.getPage(path).html, agent.getPage(path+"?page=2").html
		assert.Equal(t, []int{25, 2}, []int{strings.Count(first, rowMarker), strings.Count(second, rowMarker)}, path)
		assert.Contains(t, first, `href="?page=2" rel="next"`)
		assert.NotContains(t, second, `rel="next"`)
	}
}

func TestInvalidListParametersShowAList(t *testing.T) {
	agent := startFixture(t).signInAgent()
	for _, path := range []string{"/admin/tickets?status=x&page=-1", "/admin/offers?page=x", "/admin/jobs?page=99999999999999999999"} {
		assert.Equal(t, http.StatusOK, agent.getPage(path).status, path)
	}
}

func TestUnknownRecordsAreNotFound(t *testing.T) {
	agent := startFixture(t).signInAgent()
	for _, path := range []string{"/admin/tickets/9", "/admin/tickets/x", "/admin/offers/x"} {
		assert.Equal(t, http.StatusNotFound, agent.getPage(path).status, path)
	}
	assert.Equal(t, http.StatusNotFound, agent.postForm("/admin/tickets/9/close").status)
}
