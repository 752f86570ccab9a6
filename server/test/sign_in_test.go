package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

const wrongCode = "0000000"

func failVerifications(server *apptest.Server, count int) {
	for range count {
		verifyCode(server, workerEmail, wrongCode).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}
}

func TestEmailedCodeCreatesAccountWithProfileChange(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	session := decodeSession(verifyCode(server, workerEmail, requestCode(server, workerEmail)))

	expected := &api.Profile{Email: workerEmail, CreatedAt: "2026-06-15T14:00:00.000Z", Locale: new(api.LocaleFr)}
	assert.Equal(t, expected, pullRecord[api.Profile](t, server.NewClient(session.Token), session.UserId))
}

func TestSignInIgnoresEmailCaseAndWhitespace(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	code := requestCode(server, " Worker@Example.COM ")

	assert.Equal(t, user.UserID, decodeSession(verifyCode(server, "WORKER@example.com", code)).UserId)
}

func TestWhitespaceInACodeIsIgnored(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestCode(server, workerEmail)

	verifyCode(server, workerEmail, code[:3]+" "+code[3:]+"\u00a0").RequireStatus(http.StatusOK)
}

func TestCodeEmailUsesRequestedLocale(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for locale, expected := range map[api.Locale]string{api.LocaleEn: "is your Aplomb code", api.LocaleFr: "est votre code Aplomb"} {
		server.NewClient("").Post("/auth/code", api.CodeRequest{Email: workerEmail, Locale: &locale}).RequireStatus(http.StatusAccepted)

		assert.Contains(t, server.Inbox.List(workerEmail)[0].Subject, expected)
	}
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestCode(server, workerEmail)
	verifyCode(server, workerEmail, code).RequireStatus(http.StatusOK)

	verifyCode(server, workerEmail, code).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeIsValidUntilTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestCode(server, workerEmail)
	server.Clock.Advance(10*time.Minute - time.Second)

	verifyCode(server, workerEmail, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAtTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestCode(server, workerEmail)
	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, workerEmail, code).RequireFailure(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestCodeWorksOnlyForItsEmail(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	verifyCode(server, otherEmail, requestCode(server, workerEmail)).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeAndEmailAreStoredOnlyAsHashes(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestCode(server, workerEmail)

	var storedText string
	require.NoError(t, server.Core.Database.Read(t.Context()).Raw("SELECT email_hash || code_hash FROM sign_in_codes").Row().Scan(&storedText))
	assert.NotContains(t, storedText, code)
	assert.NotContains(t, storedText, workerEmail)
}

func TestFifthWrongCodeLocksEmail(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestCode(server, workerEmail)
	failVerifications(server, 4)

	failure := verifyCode(server, workerEmail, wrongCode).RequireFailure(http.StatusTooManyRequests, api.ErrorCodeEmailLocked)

	assert.Equal(t, new(900), failure.RetryAfterSeconds)
	verifyCode(server, workerEmail, code).RequireFailure(http.StatusTooManyRequests, api.ErrorCodeEmailLocked)
	postCodeRequest(server, workerEmail).RequireFailure(http.StatusTooManyRequests, api.ErrorCodeEmailLocked)
}

func TestNewCodeKeepsWrongCodeCount(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	requestCode(server, workerEmail)
	failVerifications(server, 4)
	requestCode(server, workerEmail)

	verifyCode(server, workerEmail, wrongCode).RequireFailure(http.StatusTooManyRequests, api.ErrorCodeEmailLocked)
}

func startWithLockedEmail(t *testing.T) *apptest.Server {
	t.Helper()
	server := apptest.Start(t)
	requestCode(server, workerEmail)
	failVerifications(server, 4)
	verifyCode(server, workerEmail, wrongCode).RequireStatus(http.StatusTooManyRequests)
	return server
}

func TestLockSurvivesRestart(t *testing.T) {
	t.Parallel()
	server := startWithLockedEmail(t)

	server.Restart()

	postCodeRequest(server, workerEmail).RequireFailure(http.StatusTooManyRequests, api.ErrorCodeEmailLocked)
}

func TestLockEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := startWithLockedEmail(t)

	server.Clock.Advance(15*time.Minute - time.Second)
	postCodeRequest(server, workerEmail).RequireFailure(http.StatusTooManyRequests, api.ErrorCodeEmailLocked)
	server.Clock.Advance(time.Second)
	verifyCode(server, workerEmail, requestCode(server, workerEmail)).RequireStatus(http.StatusOK)
}

func TestCodeRequestsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for range 5 {
		requestCode(server, workerEmail)
	}

	response := postCodeRequest(server, workerEmail)

	response.RequireFailure(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "180", response.Header.Get("Retry-After"))
	postCodeRequest(server, otherEmail).RequireStatus(http.StatusAccepted)
}

func TestMalformedEmailIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for _, email := range []string{"worker", "worker@example", "a@example.com, b@example.com", "Name <a@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		postCodeRequest(server, email).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
	}
	assert.Empty(t, server.Inbox.List(""))
}

func TestUnknownMailboxIsReportedAsInvalidEmail(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.Inbox.SetRecipientStatus(550)

	postCodeRequest(server, workerEmail).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
}

func TestMailOutageIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.Inbox.SetRecipientStatus(451)

	postCodeRequest(server, workerEmail).RequireFailure(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
}
