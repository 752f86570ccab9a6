package offers_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

func TestMatchingWorkerGetsEachChannelOnce(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	assert.Equal(t, 1, f.publishOffer(newIntake()).RecipientCount)
	assert.Equal(t, alertCounts{Email: 1, Sms: 1, Push: 1}, f.countAlerts(worker))
}

func TestPublishedOfferIsListedUnread(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	intake := newIntake()

	published := f.publishOffer(intake)

	assert.Equal(t, []api.JobOffer{{
		Id: published.Id, Trade: intake.Trade, Region: intake.Region, Employer: intake.Employer, StartDate: intake.StartDate,
		Description: intake.Description, ContactInstructions: intake.ContactInstructions, ContactPhone: intake.ContactPhone,
		PublishedAt: "2026-06-15T14:00:00.000Z",
	}}, listOffers(worker))
}

func TestOnlyChosenChannelsAreUsed(t *testing.T) {
	for channel, expected := range map[api.AlertChannel]alertCounts{
		api.AlertChannelEmail: {Email: 1}, api.AlertChannelSms: {Sms: 1}, api.AlertChannelPush: {Push: 1},
	} {
		t.Run(string(channel), func(t *testing.T) {
			f := startFixture(t)
			worker := f.createAvailableWorker(channel)
			f.publishOffer(newIntake())
			assert.Equal(t, expected, f.countAlerts(worker))
		})
	}
}

func TestUnconfirmedWorkerGetsNothing(t *testing.T) {
	f := startFixture(t)
	worker := f.createWorker(workerEmail)
	putSubscription(worker, true, allChannels...).RequireStatus(http.StatusOK)
	assert.Zero(t, f.publishOffer(newIntake()).RecipientCount)
	assert.Zero(t, f.countAlerts(worker))
	assert.Empty(t, listOffers(worker))
}

func TestOfferReachesExactlyTheSubscribedAvailableMatchingWorkers(t *testing.T) {
	f := startFixture(t)
	random := rand.New(rand.NewPCG(7, 8))
	isExpectedByWorker := map[*apptest.Client]bool{}
	for index := range 24 {
		worker := f.SignIn(fmt.Sprintf("worker%d@example.com", index))
		trade := []string{"electrician", "electrician", "roofer"}[random.IntN(3)]
		regions := [][]string{{"estrie"}, {"quebec", "estrie"}, {"estrie", "estrie"}, {"quebec"}, {}}[random.IntN(5)]
		isSubscribed, isAvailable := random.IntN(4) > 0, random.IntN(4) > 0
		updateProfile(worker, api.ProfileFields{Trade: &trade, Regions: &regions})
		putSubscription(worker, isSubscribed, api.AlertChannelPush).RequireStatus(http.StatusOK)
		putAvailability(worker, isAvailable)
		isExpectedByWorker[worker] = isSubscribed && isAvailable && trade == "electrician" && slices.Contains(regions, "estrie")
	}
	require.Positive(t, f.publishOffer(newIntake()).RecipientCount)
	for worker, isExpected := range isExpectedByWorker {
		assert.Equal(t, isExpected, len(listOffers(worker)) == 1, worker.Email)
	}
}

func TestEveningConfirmationCoversOffersUntilMidnight(t *testing.T) {
	f := startFixture(t)
	f.setTorontoTime("2026-06-15 19:00")
	f.createAvailableWorker(allChannels...)
	f.setTorontoTime("2026-06-15 21:00")
	assert.Equal(t, 1, f.publishOffer(newIntake()).RecipientCount)
	f.setTorontoTime("2026-06-16 00:01")
	assert.Zero(t, f.publishOffer(newIntake()).RecipientCount)
}

func TestLateConfirmationListsThatDaysMatchingOffersWithoutAlerts(t *testing.T) {
	f := startFixture(t)
	worker := f.createWorker(workerEmail)
	putSubscription(worker, true, allChannels...).RequireStatus(http.StatusOK)
	f.setTorontoTime("2026-06-15 23:59")
	f.publishOffer(newIntake())
	f.setTorontoTime("2026-06-16 00:00")
	expected := f.publishOffer(newIntake())
	otherTrade, otherRegion := newIntake(), newIntake()
	otherTrade.Trade, otherRegion.Region = "roofer", "outaouais"
	f.publishOffer(otherTrade)
	f.publishOffer(otherRegion)

	f.setTorontoTime("2026-06-16 11:00")
	putAvailability(worker, true)
	f.WaitForJobs()

	offers := listOffers(worker)
	require.Len(t, offers, 1)
	assert.Equal(t, expected.Id, offers[0].Id)
	assert.Zero(t, f.countAlerts(worker))
}

func TestEarlierOffersAreListedOnlyOnceSubscribed(t *testing.T) {
	f := startFixture(t)
	worker := f.createWorker(workerEmail)
	f.publishOffer(newIntake())
	putAvailability(worker, true)
	assert.Empty(t, listOffers(worker))
	putSubscription(worker, true, api.AlertChannelPush).RequireStatus(http.StatusOK)
	assert.Len(t, listOffers(worker), 1)
}

func TestReadMarkSurvivesAnotherConfirmation(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker()
	worker.Put("/offers/"+f.publishOffer(newIntake()).Id+"/read", nil).RequireStatus(http.StatusNoContent)
	putAvailability(worker, true)
	offers := listOffers(worker)
	require.Len(t, offers, 1)
	assert.True(t, offers[0].Read)
}

func TestAnotherUsersOfferCannotBeMarkedRead(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker()
	path := "/offers/" + f.publishOffer(newIntake()).Id + "/read"
	f.SignIn("other@example.com").Put(path, nil).RequireFailure(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.False(t, listOffers(worker)[0].Read)
}

func TestOffersAreListedNewestFirst(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker()
	first, second := f.publishOffer(newIntake()), f.publishOffer(newIntake())
	offers := listOffers(worker)
	assert.Equal(t, []string{second.Id, first.Id}, []string{offers[0].Id, offers[1].Id})
}

func TestPushCursorReturnsEachAlertOnce(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(api.AlertChannelPush)
	f.publishOffer(newIntake())
	cursor := listPushMessages(worker, 0).Cursor
	assert.Equal(t, api.PushMessagePage{Offers: []api.JobOffer{}, Cursor: cursor}, listPushMessages(worker, cursor))

	second := f.publishOffer(newIntake())

	offers := listPushMessages(worker, cursor).Offers
	require.Len(t, offers, 1)
	assert.Equal(t, second.Id, offers[0].Id)
}

func TestPushCursorSurvivesTheLossOfNewerRows(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(api.AlertChannelPush)
	f.publishOffer(newIntake())
	cursor := listPushMessages(worker, 0).Cursor
	executeSQL(t, f.Server, "DELETE FROM offer_deliveries; DELETE FROM job_offers")
	f.Clock.Advance(retryDelay)
	f.publishOffer(newIntake())
	assert.Len(t, listPushMessages(worker, cursor).Offers, 1)
}
