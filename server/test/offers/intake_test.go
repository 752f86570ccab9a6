package offers_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
)

func TestIntakeRequiresTheAdminToken(t *testing.T) {
	f := startFixture(t)
	f.NewClient("").Post("/admin/offers", newIntake()).RequireStatus(http.StatusUnauthorized)
	f.SignIn(workerEmail).Post("/admin/offers", newIntake()).RequireStatus(http.StatusUnauthorized)
}

func TestIntakeNamesTheInvalidFieldAndStoresNothing(t *testing.T) {
	f := startFixture(t)
	for field, invalidate := range map[string]func(*api.OfferIntake){
		"trade":        func(intake *api.OfferIntake) { intake.Trade = "astronaut" },
		"region":       func(intake *api.OfferIntake) { intake.Region = "yukon" },
		"startDate":    func(intake *api.OfferIntake) { intake.StartDate = "2026-02-30" },
		"employer":     func(intake *api.OfferIntake) { intake.Employer = "  " },
		"contactPhone": func(intake *api.OfferIntake) { intake.ContactPhone = new("call us") },
		"contactEmail": func(intake *api.OfferIntake) { intake.ContactEmail = new("jobs@") },
	} {
		intake := newIntake()
		invalidate(&intake)
		assert.Contains(t, string(f.postOffer(intake).RequireStatus(http.StatusBadRequest).Body), `"field":"`+field+`"`)
	}
	assert.Zero(t, f.countRows("job_offers"))
}

func TestRepeatedExternalIDReturnsTheFirstResultAndSendsNothing(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	intake := newIntake()
	first := f.publishOffer(intake)
	intake.Employer = "Structures Nordet"
	assert.Equal(t, first, f.publishOffer(intake))
	assert.Equal(t, alertCounts{Email: 1, Sms: 1, Push: 1}, f.countAlerts(worker))
}

func TestConcurrentRepeatsPublishOnce(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	intake := newIntake()
	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, f.postOffer(intake).Status) })
	}
	requests.Wait()
	f.WaitForJobs()
	assert.Equal(t, alertCounts{Email: 1, Sms: 1, Push: 1}, f.countAlerts(worker))
}

func TestFanOutAcrossBatchesAlertsEachWorkerOnce(t *testing.T) {
	// Only the last 40 workers, who straddle the end of the first batch of 500, are sent a message.
	const workerCount, smsWorkerCount = 520, 40
	f := startFixture(t)
	seedAvailableWorkers(t, f.Server, workerCount)
	executeSQL(t, f.Server, fmt.Sprintf(`UPDATE alert_subscriptions
		SET has_email = 0, has_sms = user_id IN (SELECT id FROM users ORDER BY id DESC LIMIT %d)`, smsWorkerCount))

	assert.Equal(t, workerCount, f.publishOffer(newIntake()).RecipientCount)

	phoneNumbers := map[string]bool{}
	for _, message := range f.sms.ListMessages() {
		phoneNumbers[message.To] = true
	}
	assert.Len(t, phoneNumbers, smsWorkerCount)
	assert.Len(t, f.sms.ListMessages(), smsWorkerCount)
}
