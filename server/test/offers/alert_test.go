package offers_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/app"
	"aplomb/server/internal/sms"
	"aplomb/server/test/apptest"
)

type smsSenderFunc func(ctx context.Context, phoneNumber, text string) error

func (send smsSenderFunc) Send(ctx context.Context, phoneNumber, text string) error {
	return send(ctx, phoneNumber, text)
}

func TestAlertsAreInTheUsersLanguage(t *testing.T) {
	for locale, expected := range map[api.Locale][]string{
		api.LocaleEn: {"Electrician, Estrie", "July 1, 2026", "Bâtiments Solstice", "819 555-0100"},
		api.LocaleFr: {"Électricien, Estrie", "1er juillet 2026", "Bâtiments Solstice", "819 555-0100"},
	} {
		t.Run(string(locale), func(t *testing.T) {
			f := startFixture(t)
			updateProfile(f.createAvailableWorker(allChannels...), api.ProfileFields{Locale: &locale})
			f.publishOffer(newIntake())
			for _, text := range expected {
				assert.Contains(t, f.Inbox.List(workerEmail)[0].Text, text)
				assert.Contains(t, f.sms.ListMessages()[0].Text, text)
			}
		})
	}
}

func TestPublishersMarkupStaysTextInTheEmail(t *testing.T) {
	f := startFixture(t)
	f.createAvailableWorker(api.AlertChannelEmail)
	intake := newIntake()
	intake.Employer = "<b>Solstice</b>"
	f.publishOffer(intake)
	assert.Contains(t, f.Inbox.List(workerEmail)[0].HTML, "&lt;b&gt;Solstice")
}

func TestLongOfferGivesAShortSmsWithThePhoneNumberAndLink(t *testing.T) {
	f := startFixture(t)
	f.createAvailableWorker(api.AlertChannelSms)
	intake := newIntake()
	intake.Employer, intake.ContactInstructions = strings.Repeat("é", 200), strings.Repeat("à", 1000)
	f.publishOffer(intake)
	text := f.sms.ListMessages()[0].Text
	assert.Less(t, len([]rune(text)), 400)
	assert.Regexp(t, `819 555-0100\n.*/unsubscribe\?token=\S+$`, text)
}

func TestConfiguredGatewayReceivesTheSms(t *testing.T) {
	bodies := make(chan []byte, 1)
	gateway := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		bodies <- body
	}))
	t.Cleanup(gateway.Close)
	f := startFixture(t, removeSmsSender, func(options *app.Options) { options.Config.SMSGatewayURL = gateway.URL })
	f.createAvailableWorker(api.AlertChannelSms)
	f.publishOffer(newIntake())
	require.Len(t, bodies, 1)
	assert.Contains(t, string(<-bodies), `"to":"`+workerPhone+`"`)
}

func TestSmsIsCappedPerDayWhileOtherChannelsContinue(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	for range 11 {
		f.publishOffer(newIntake())
	}
	assert.Equal(t, alertCounts{Email: 11, Sms: 10, Push: 11}, f.countAlerts(worker))

	f.setTorontoTime("2026-06-16 00:01")
	putAvailability(worker, true)
	f.publishOffer(newIntake())
	assert.Len(t, f.sms.ListMessages(), 11)
}

func TestQueuedAlertsAreSentOnceAfterAnOutageAndARestart(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	f.queueUnsentAlerts()
	f.Restart()
	f.advanceAndRunJobs(retryDelay)
	f.advanceAndRunJobs(time.Hour)
	assert.Equal(t, alertCounts{Email: 1, Sms: 1, Push: 1}, f.countAlerts(worker))
}

func TestWithdrawnConsentStopsQueuedAlerts(t *testing.T) {
	for name, withdraw := range map[string]func(*apptest.Client){
		"unsubscribed":      func(worker *apptest.Client) { putSubscription(worker, false, allChannels...) },
		"channels disabled": func(worker *apptest.Client) { putSubscription(worker, true) },
		"unavailable":       func(worker *apptest.Client) { putAvailability(worker, false) },
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			worker := f.createAvailableWorker(allChannels...)
			f.queueUnsentAlerts()
			withdraw(worker)
			f.advanceAndRunJobs(retryDelay)
			assert.Zero(t, f.countAlerts(worker))
		})
	}
}

// expireUnsentAlerts returns a worker whose retries fell due only after the next day was confirmed.
func (f *fixture) expireUnsentAlerts() *apptest.Client {
	worker := f.createAvailableWorker(allChannels...)
	f.setTorontoTime("2026-06-15 23:59")
	f.Clock.Advance(59 * time.Second)
	f.queueUnsentAlerts()
	f.setTorontoTime("2026-06-16 00:00")
	putAvailability(worker, true)
	f.advanceAndRunJobs(retryDelay)
	return worker
}

func TestUnsentAlertsExpireAtMidnight(t *testing.T) {
	f := startFixture(t)
	assert.Zero(t, f.countAlerts(f.expireUnsentAlerts()))
}

func TestOfferStaysListedAfterItsAlertsExpire(t *testing.T) {
	assert.Len(t, listOffers(startFixture(t).expireUnsentAlerts()), 1)
}

func TestRejectedSmsFailsWithoutARetry(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	f.sms.SetError(sms.ErrRejected)
	f.publishOffer(newIntake())
	assert.Equal(t, 1, f.countRows("background_jobs WHERE status = 'failed'"))
	assert.Equal(t, alertCounts{Email: 1, Push: 1}, f.countAlerts(worker))
}

func TestStalledSmsGatewayDelaysNoEmailOrSignInCode(t *testing.T) {
	const workerCount = 20
	f := startFixture(t, func(options *app.Options) {
		options.SmsSender = smsSenderFunc(func(ctx context.Context, _, _ string) error {
			<-ctx.Done()
			return ctx.Err()
		})
	})
	seedAvailableWorkers(t, f.Server, workerCount)
	f.postOffer(newIntake()).RequireStatus(http.StatusOK)
	f.NewClient("").Post("/auth/code", api.CodeRequest{Email: workerEmail}).RequireStatus(http.StatusAccepted)
	assert.Eventually(t, func() bool { return len(f.Inbox.List("")) == workerCount+1 }, apptest.WaitTimeout, 10*time.Millisecond)
}

func TestStalledRecipientDelaysNoOther(t *testing.T) {
	const workerCount = 20
	f := startFixture(t, func(options *app.Options) {
		recorder := options.SmsSender
		options.SmsSender = smsSenderFunc(func(ctx context.Context, phoneNumber, text string) error {
			if phoneNumber == workerPhone {
				<-ctx.Done()
				return ctx.Err()
			}
			return recorder.Send(ctx, phoneNumber, text)
		})
	})
	f.createAvailableWorker(api.AlertChannelSms)
	seedAvailableWorkers(t, f.Server, workerCount)
	f.postOffer(newIntake()).RequireStatus(http.StatusOK)
	assert.Eventually(t, func() bool { return len(f.sms.ListMessages()) == workerCount }, apptest.WaitTimeout, 10*time.Millisecond)
}

func TestAccountDeletionRemovesOfferAndSupportData(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	createTicket(worker, newTicketRequest())
	f.signInAgent().postForm("/admin/tickets/1/answer", "body", "Update the app.")
	f.WaitForJobs()
	f.queueUnsentAlerts()

	worker.Delete("/account").RequireStatus(http.StatusNoContent)
	f.advanceAndRunJobs(retryDelay)

	assert.Empty(t, f.sms.ListMessages())
	for _, table := range []string{"alert_subscriptions", "offer_deliveries", "support_tickets", "ticket_replies"} {
		assert.Zero(t, f.countRows(table), table)
	}
}
