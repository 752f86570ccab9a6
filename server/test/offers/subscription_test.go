package offers_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
)

func TestNewUserIsUnsubscribedWithThePushChannel(t *testing.T) {
	f := startFixture(t)
	expected := api.Subscription{Channels: []api.AlertChannel{api.AlertChannelPush}, IsSmsAvailable: true}
	assert.Equal(t, expected, getSubscription(f.SignIn(workerEmail)))
}

func TestConfirmingAvailabilityKeepsTheDefaultSettings(t *testing.T) {
	worker := startFixture(t).SignIn(workerEmail)
	putAvailability(worker, true)
	expected := api.Subscription{Channels: []api.AlertChannel{api.AlertChannelPush}, IsSmsAvailable: true, AvailableDate: new("2026-06-15")}
	assert.Equal(t, expected, getSubscription(worker))
}

func TestSubscriptionStoresFalseAndEmptyValues(t *testing.T) {
	worker := startFixture(t).createAvailableWorker(allChannels...)
	putSubscription(worker, false).RequireStatus(http.StatusOK)
	subscription := getSubscription(worker)
	assert.False(t, subscription.Subscribed)
	assert.Empty(t, subscription.Channels)
}

func TestOnlyEnablingSmsRequiresAPhoneNumber(t *testing.T) {
	worker := startFixture(t).SignIn(workerEmail)
	putSubscription(worker, true, api.AlertChannelSms).RequireFailure(http.StatusBadRequest, api.ErrorCodePhoneRequired)
	putSubscription(worker, true, api.AlertChannelEmail).RequireStatus(http.StatusOK)
	putSubscription(worker, false, api.AlertChannelSms).RequireStatus(http.StatusOK)
}

func TestRemovingThePhoneNumberDisablesSms(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	updateProfile(worker, api.ProfileFields{Phone: new("")})
	f.publishOffer(newIntake())
	assert.Equal(t, alertCounts{Email: 1, Push: 1}, f.countAlerts(worker))
	assert.NotContains(t, getSubscription(worker).Channels, api.AlertChannelSms)
}

func TestSmsIsUnavailableWithoutAGateway(t *testing.T) {
	worker := startFixture(t, removeSmsSender).createWorker(workerEmail)
	assert.False(t, getSubscription(worker).IsSmsAvailable)
	putSubscription(worker, true, api.AlertChannelSms).RequireFailure(http.StatusBadRequest, api.ErrorCodeSmsUnavailable)
	putSubscription(worker, false, api.AlertChannelSms).RequireStatus(http.StatusOK)
}

func TestTodayIsTheDayInTheConfirmationsTimeZone(t *testing.T) {
	f := startFixture(t)
	worker := f.SignIn(workerEmail)
	f.setTorontoTime("2026-06-15 23:30")
	for timeZone, expected := range map[string]string{"America/Toronto": "2026-06-15", "America/Halifax": "2026-06-16"} {
		worker.Put("/availability", api.AvailabilityWrite{Available: true, TimeZone: timeZone}).RequireStatus(http.StatusOK)
		assert.Equal(t, &expected, getSubscription(worker).AvailableDate)
	}
}

func TestAvailabilityResetsAtLocalMidnight(t *testing.T) {
	// The second and third days last 23 and 25 hours.
	for date, nextDate := range map[string]string{"2026-06-15": "2026-06-16", "2026-03-08": "2026-03-09", "2026-11-01": "2026-11-02"} {
		t.Run(date, func(t *testing.T) {
			f := startFixture(t)
			f.setTorontoTime(date + " 00:30")
			worker := f.createAvailableWorker()
			f.setTorontoTime(date + " 23:59")
			assert.Equal(t, &date, getSubscription(worker).AvailableDate)
			f.setTorontoTime(nextDate + " 00:00")
			assert.Nil(t, getSubscription(worker).AvailableDate)
		})
	}
}

func TestUnknownTimeZoneIsRejected(t *testing.T) {
	worker := startFixture(t).SignIn(workerEmail)
	for _, timeZone := range []string{"America/Nowhere", "Local", "UTC+5"} {
		response := worker.Put("/availability", api.AvailabilityWrite{Available: true, TimeZone: timeZone})
		assert.Equal(t, new("timeZone"), response.RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
	}
}

func TestPushTokenLastsAsLongAsItsSession(t *testing.T) {
	f := startFixture(t)
	worker := f.SignIn(workerEmail)
	f.SignIn(workerEmail)
	worker.Put("/push-token", api.PushTokenWrite{PushToken: "token"}).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 1, f.countRows("sessions WHERE push_token = 'token'"))
	worker.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	assert.Zero(t, f.countRows("sessions WHERE push_token = 'token'"))
}
