package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
)

func TestProfilePatchKeepsOtherFields(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	user.Patch("/profile", api.ProfileFields{Trade: new("roofer")}).RequireStatus(http.StatusOK)

	user.Patch("/profile", api.ProfileFields{HourlyRateCents: new(4200)}).RequireStatus(http.StatusOK)

	profile := pullRecord[api.Profile](t, user, user.UserID)
	assert.Equal(t, new("roofer"), profile.Trade)
	assert.Equal(t, new(4200), profile.HourlyRateCents)
}

func TestProfilePatchStoresZeroValues(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	user.Patch("/profile", api.ProfileFields{Phone: new("5145550142"), HourlyRateCents: new(4200), Regions: &[]string{"estrie"}}).RequireStatus(http.StatusOK)

	user.Patch("/profile", api.ProfileFields{Phone: new(""), HourlyRateCents: new(0), Regions: &[]string{}}).RequireStatus(http.StatusOK)

	profile := pullRecord[api.Profile](t, user, user.UserID)
	assert.Equal(t, []any{"", 0, []string{}}, []any{*profile.Phone, *profile.HourlyRateCents, *profile.Regions})
}

func TestProfilePatchCannotChangeEmail(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)

	user.Patch("/profile", map[string]string{"email": otherEmail}).RequireStatus(http.StatusOK)

	assert.Equal(t, workerEmail, pullRecord[api.Profile](t, user, user.UserID).Email)
}

func TestPhoneIsNormalizedAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	for _, phone := range []string{"5145550142", "(514) 555-0142", "514.555.0142", "1-514-555-0142", "+1 514 555 0142", "514\u00a0555\u20110142"} {
		user.Patch("/profile", api.ProfileFields{Phone: &phone}).RequireStatus(http.StatusOK)

		assert.Equal(t, new("+15145550142"), pullRecord[api.Profile](t, user, user.UserID).Phone, phone)
	}
}

func TestIncompleteOrForeignPhoneIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	for _, phone := range []string{"555-0142", "212 555 0142", "+33 1 99 00 12 34", "514 555 0142 ext. 12", "none"} {
		user.Patch("/profile", api.ProfileFields{Phone: &phone}).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidPhone)
	}
}
