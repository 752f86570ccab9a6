package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

const day = 24 * time.Hour

func requireUnauthorized(client *apptest.Client) {
	client.Get("/changes").RequireFailure(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestMissingOrMalformedTokenIsUnauthorized(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for _, token := range []string{"", "malformed", apptest.AdminToken} {
		requireUnauthorized(server.NewClient(token))
	}
}

func TestTokenNeedsServerSignature(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{jwt.SigningMethodHS256: []byte("other secret"), jwt.SigningMethodNone: jwt.UnsafeAllowNoneSignatureType} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		requireUnauthorized(server.NewClient(token))
	}
}

func TestTokenExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)

	server.Clock.Advance(90*day - time.Second)
	user.Get("/changes").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	requireUnauthorized(user)
}

func TestRefreshLeavesOldTokenValid(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	server.Clock.Advance(day)

	user.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)

	user.Get("/changes").RequireStatus(http.StatusOK)
}

func TestRefreshedSessionOutlivesFirstToken(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	server.Clock.Advance(80 * day)
	renewed := server.NewClient(decodeSession(user.Post("/auth/refresh", nil)).Token)

	server.Clock.Advance(80 * day)
	require.NoError(t, server.Core.RunMaintenance(t.Context()))

	renewed.Get("/changes").RequireStatus(http.StatusOK)
}

func TestSignOutRevokesEveryTokenOfOneSession(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	otherPhone := server.SignIn(workerEmail)
	server.Clock.Advance(day)
	renewed := server.NewClient(decodeSession(user.Post("/auth/refresh", nil)).Token)

	renewed.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	requireUnauthorized(user)
	requireUnauthorized(renewed)
	otherPhone.Get("/changes").RequireStatus(http.StatusOK)
}

func TestRevokingOtherSessionsKeepsCallerAndOtherUsers(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	lostPhone, otherUser := server.SignIn(workerEmail), server.SignIn(otherEmail)

	user.Delete("/auth/other-sessions").RequireStatus(http.StatusNoContent)

	requireUnauthorized(lostPhone)
	user.Get("/changes").RequireStatus(http.StatusOK)
	otherUser.Get("/changes").RequireStatus(http.StatusOK)
}

func TestMaintenanceRemovesExpiredSessionsAndCodes(t *testing.T) {
	t.Parallel()
	server, _ := startSignedIn(t)
	requestCode(server, otherEmail)
	server.Clock.Advance(90 * day)

	require.NoError(t, server.Core.RunMaintenance(t.Context()))

	var rowCount int
	row := server.Core.Database.Read(t.Context()).Raw("SELECT (SELECT count(*) FROM sessions) + (SELECT count(*) FROM sign_in_codes)").Row()
	require.NoError(t, row.Scan(&rowCount))
	assert.Zero(t, rowCount)
}

func TestSessionPastTheHundredthEndsTheOneThatExpiresFirst(t *testing.T) {
	t.Parallel()
	server, refreshed := startSignedIn(t)
	unused := server.SignIn(workerEmail)
	server.Clock.Advance(time.Hour)
	refreshed.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)

	for range 99 {
		server.SignIn(workerEmail)
	}

	unused.Get("/changes").RequireFailure(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	refreshed.Get("/changes").RequireStatus(http.StatusOK)
}
