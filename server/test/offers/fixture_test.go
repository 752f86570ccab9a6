package offers_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/app"
	"aplomb/server/test/apptest"
	"aplomb/server/test/smsfake"
)

const (
	workerEmail = "worker@example.com"
	workerPhone = "+15145550123"
	// retryDelay is longer than the queue's first backoff.
	retryDelay = time.Minute
)

var allChannels = []api.AlertChannel{api.AlertChannelEmail, api.AlertChannelSms, api.AlertChannelPush}

// fixture is a server with a recording SmsSender. Its clock starts on 2026-06-15 at 10:00 in Toronto.
type fixture struct {
	*apptest.Server
	t   *testing.T
	sms *smsfake.Recorder
}

func startFixture(t *testing.T, overrides ...func(*app.Options)) *fixture {
	t.Parallel()
	recorder := &smsfake.Recorder{}
	server := apptest.Start(t, func(options *app.Options) {
		options.SmsSender = recorder
		for _, override := range overrides {
			override(options)
		}
	})
	return &fixture{Server: server, t: t, sms: recorder}
}

func removeSmsSender(options *app.Options) { options.SmsSender = nil }

func newIntake() api.OfferIntake {
	return api.OfferIntake{
		ExternalId:          uuid.NewString(),
		Trade:               "electrician",
		Region:              "estrie",
		Employer:            "Bâtiments Solstice",
		StartDate:           "2026-07-01",
		Description:         "Three weeks on a school site.",
		ContactInstructions: "Call the site office before noon.",
		ContactPhone:        new("819 555-0100"),
	}
}

// createWorker returns a user whose profile matches newIntake.
func (f *fixture) createWorker(email string) *apptest.Client {
	worker := f.SignIn(email)
	updateProfile(worker, api.ProfileFields{Trade: new("electrician"), Regions: &[]string{"quebec", "estrie"}, Phone: new("(514) 555-0123")})
	return worker
}

func (f *fixture) createAvailableWorker(channels ...api.AlertChannel) *apptest.Client {
	worker := f.createWorker(workerEmail)
	putSubscription(worker, true, channels...).RequireStatus(http.StatusOK)
	putAvailability(worker, true)
	return worker
}

// seedAvailableWorkers inserts users who match newIntake.
func seedAvailableWorkers(tb testing.TB, server *apptest.Server, workerCount int) {
	require.NoError(tb, server.Core.Database.Write(tb.Context(), func(tx *gorm.DB) error {
		return apptest.InsertAvailableWorkers(tx, workerCount, server.Clock.Now().Add(time.Hour))
	}))
}

func (f *fixture) postOffer(intake api.OfferIntake) *apptest.Response {
	return f.NewClient(apptest.AdminToken).Post("/admin/offers", intake)
}

// publishOffer returns once every due alert has been attempted.
func (f *fixture) publishOffer(intake api.OfferIntake) api.PublishedOffer {
	published := apptest.Decode[api.PublishedOffer](f.postOffer(intake).RequireStatus(http.StatusOK))
	f.WaitForJobs()
	return published
}

func (f *fixture) setTorontoTime(dateTime string) {
	location, err := time.LoadLocation("America/Toronto")
	require.NoError(f.t, err)
	instant, err := time.ParseInLocation("2006-01-02 15:04", dateTime, location)
	require.NoError(f.t, err)
	f.Clock.Set(instant)
}

func (f *fixture) advanceAndRunJobs(duration time.Duration) {
	f.Clock.Advance(duration)
	f.WaitForJobs()
}

// queueUnsentAlerts publishes an offer during an outage of both channels, then ends the outage.
func (f *fixture) queueUnsentAlerts() api.PublishedOffer {
	f.sms.SetError(http.ErrHandlerTimeout)
	f.Inbox.SetRecipientStatus(451)
	defer f.sms.SetError(nil)
	defer f.Inbox.SetRecipientStatus(0)
	return f.publishOffer(newIntake())
}

type alertCounts struct{ Email, Sms, Push int }

func (f *fixture) countAlerts(worker *apptest.Client) alertCounts {
	return alertCounts{Email: len(f.Inbox.List(worker.Email)), Sms: len(f.sms.ListMessages()), Push: len(listPushMessages(worker, 0).Offers)}
}

func updateProfile(worker *apptest.Client, fields api.ProfileFields) {
	worker.Patch("/profile", fields).RequireStatus(http.StatusOK)
}

func putSubscription(worker *apptest.Client, isSubscribed bool, channels ...api.AlertChannel) *apptest.Response {
	return worker.Put("/subscription", api.SubscriptionWrite{Subscribed: isSubscribed, Channels: append([]api.AlertChannel{}, channels...)})
}

func putAvailability(worker *apptest.Client, isAvailable bool) {
	worker.Put("/availability", api.AvailabilityWrite{Available: isAvailable, TimeZone: "America/Toronto"}).RequireStatus(http.StatusOK)
}

func getSubscription(worker *apptest.Client) api.Subscription {
	return apptest.Decode[api.Subscription](worker.Get("/subscription").RequireStatus(http.StatusOK))
}

func listOffers(worker *apptest.Client) []api.JobOffer {
	return apptest.Decode[api.JobOfferList](worker.Get("/offers").RequireStatus(http.StatusOK)).Offers
}

func listPushMessages(worker *apptest.Client, cursor int64) api.PushMessagePage {
	return apptest.Decode[api.PushMessagePage](worker.Get(fmt.Sprintf("/push-messages?cursor=%d", cursor)).RequireStatus(http.StatusOK))
}

func executeSQL(tb testing.TB, server *apptest.Server, statement string) {
	require.NoError(tb, server.Core.Database.Write(tb.Context(), func(tx *gorm.DB) error { return tx.Exec(statement).Error }))
}

func (f *fixture) countRows(tableAndCondition string) (rowCount int) {
	require.NoError(f.t, f.Core.Database.Read(f.t.Context()).Raw("SELECT count(*) FROM "+tableAndCondition).Scan(&rowCount).Error)
	return rowCount
}
