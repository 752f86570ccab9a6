package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/changelog"
	"aplomb/server/test/apptest"
)

func fillRecordQuota(t *testing.T, server *apptest.Server, user *apptest.Client) {
	t.Helper()
	require.NoError(t, server.Core.Database.Write(t.Context(), func(tx *gorm.DB) error {
		return tx.Exec("UPDATE record_revisions SET account_byte_count = ? WHERE user_id = ?", changelog.QuotaBytes, user.UserID).Error
	}))
}

func TestFullAccountRefusesEveryKindOfRecord(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	fillRecordQuota(t, server, user)

	for path, write := range map[string]any{
		"/entries/": apptest.NewEntry(), "/sites/": apptest.NewSite(), "/punches/": apptest.NewPunch(),
		"/declared-hours/": apptest.NewDeclaredHours(), "/employer-aliases/": newEmployerAlias("alias"),
	} {
		user.Put(path+uuid.NewString(), write).RequireFailure(http.StatusRequestEntityTooLarge, api.ErrorCodeRecordQuotaExceeded)
	}
}

func TestFullAccountKeepsItsProfileAfterARefusedChange(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	fillRecordQuota(t, server, user)

	user.Patch("/profile", api.ProfileFields{Name: new("Test Worker")}).RequireFailure(http.StatusRequestEntityTooLarge, api.ErrorCodeRecordQuotaExceeded)

	assert.Nil(t, pullRecord[api.Profile](t, user, user.UserID).Name)
}

func TestQuotaRefusalDelaysTheRetry(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	fillRecordQuota(t, server, user)

	failure := apptest.Decode[api.ApiFailure](user.Put("/entries/"+uuid.NewString(), apptest.NewEntry()))

	assert.Equal(t, new(3600), failure.RetryAfterSeconds)
}

func TestFullAccountAnswersARepeatedMutation(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	write := apptest.NewEntry()
	entry := storeEntry(user, write)
	fillRecordQuota(t, server, user)

	assert.Equal(t, entry.revision, decodeRevision(user.Put(entry.path, write)))
}

func TestFullAccountCanDeleteARecord(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	entry := storeEntry(user, apptest.NewEntry())
	fillRecordQuota(t, server, user)

	user.Delete(buildDeletePath(entry.path, apptest.NewMutation(entry.revision))).RequireStatus(http.StatusOK)

	assert.Nil(t, pullRecord[api.Entry](t, user, entry.id))
}

func TestFullAccountStoresNoTombstoneForAnAbsentRecord(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	fillRecordQuota(t, server, user)
	before := pullChanges(user, "")

	user.Delete(buildDeletePath("/sites/"+uuid.NewString(), apptest.NewMutation(0))).RequireStatus(http.StatusOK)

	assert.Equal(t, before, pullChanges(user, ""))
}

func TestFullAccountDoesNotLimitAnother(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	fillRecordQuota(t, server, user)

	server.SignIn(otherEmail).Put("/entries/"+uuid.NewString(), apptest.NewEntry()).RequireStatus(http.StatusOK)
}
