package test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/app"
	"aplomb/server/internal/ratelimit"
	"aplomb/server/test/apptest"
)

func startWithOneRequestPerAddress(t *testing.T, trustedProxies ...string) *apptest.Server {
	t.Helper()
	return apptest.Start(t, func(options *app.Options) {
		options.AddressRule = ratelimit.Rule{Burst: 1, Interval: time.Hour}
		options.Config.TrustedProxies = trustedProxies
	})
}

func getHealthForwardedFor(server *apptest.Server, address string) *apptest.Response {
	client := server.NewClient("")
	request := client.NewRequest(http.MethodGet, "/healthz", "", nil)
	request.Header.Set("X-Forwarded-For", address)
	return client.Do(request)
}

func TestUnknownRouteAnswersWithAPIFailure(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)

	user.Get("/missing").RequireFailure(http.StatusNotFound, api.ErrorCodeNotFound)
	user.Post("/changes", nil).RequireFailure(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMalformedRequestsAnswerWithAPIFailure(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	for _, response := range []*apptest.Response{
		user.Do(user.NewRequest(http.MethodPatch, "/profile", "application/json", strings.NewReader("{"))),
		user.Do(user.NewRequest(http.MethodPatch, "/profile", "text/plain", strings.NewReader("{}"))),
		user.Patch("/profile", nil),
		user.Post("/photos", map[string]string{}),
		user.Get("/changes?limit=1001"),
		user.Get("/changes?cursor=first"),
		user.Get("/changes?cursor="),
		user.Delete("/entries/" + uuid.NewString()),
		user.Put("/entries/1", apptest.NewEntry()),
	} {
		response.RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()
	apptest.Start(t).NewClient("").Put("/entries/1", "invalid").RequireFailure(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAdminOperationIsClosedWithoutAdminToken(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, func(options *app.Options) { options.Config.AdminToken = "" })

	server.NewClient("").Post("/admin/offers", nil).RequireFailure(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestJSONBodyOverOneMegabyteIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	body := strings.Repeat(" ", 1<<20-1) + "{}"
	// io.MultiReader hides the length, which makes the request chunked.
	for _, reader := range []io.Reader{strings.NewReader(body), io.MultiReader(strings.NewReader(body))} {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodPatch, "/profile", reader)
		request.Header.Set("Content-Type", "application/json")

		user.DoInProcess(request).RequireFailure(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	}
}

func TestStalledBodyIsNotReportedAsInvalid(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPatch, "/profile", iotest.ErrReader(os.ErrDeadlineExceeded))
	request.Header.Set("Content-Type", "application/json")

	user.DoInProcess(request).RequireFailure(http.StatusInternalServerError, api.ErrorCodeInternalError)
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	server := startWithOneRequestPerAddress(t)
	getHealthForwardedFor(server, "192.0.2.1").RequireStatus(http.StatusOK)

	getHealthForwardedFor(server, "192.0.2.2").RequireFailure(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestTrustedProxySeparatesClientNetworks(t *testing.T) {
	t.Parallel()
	server := startWithOneRequestPerAddress(t, "127.0.0.1")

	getHealthForwardedFor(server, "192.0.2.1").RequireStatus(http.StatusOK)
	getHealthForwardedFor(server, "2001:db8::1").RequireStatus(http.StatusOK)
	getHealthForwardedFor(server, "2001:db8::2").RequireStatus(http.StatusTooManyRequests)
}

func TestAddressLimitSparesSignedInUsers(t *testing.T) {
	t.Parallel()
	server := startWithOneRequestPerAddress(t)
	requireUnauthorized(server.NewClient(""))

	server.NewClient("").Get("/changes").RequireStatus(http.StatusTooManyRequests)
	server.SignIn(workerEmail).Get("/changes").RequireStatus(http.StatusOK)
}

func TestCostlyOperationIsLimitedPerUser(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	for range 10 {
		user.Get("/account/export").RequireStatus(http.StatusOK)
	}

	user.Get("/account/export").RequireFailure(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	user.Get("/changes").RequireStatus(http.StatusOK)
	server.SignIn(otherEmail).Get("/account/export").RequireStatus(http.StatusOK)
}

func TestInternalErrorIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	require.NoError(t, server.Core.Database.Write(t.Context(), func(tx *gorm.DB) error { return tx.Exec("DROP TABLE photos").Error }))

	response := user.Get("/photos/" + uuid.NewString())

	assert.Equal(t, "internal server error", response.RequireFailure(http.StatusInternalServerError, api.ErrorCodeInternalError).Message)
	assert.Regexp(t, response.Header.Get("X-Request-Id")+".*no such table: photos", server.GetLogs())
}

func TestLogsHoldNoCodeTokenOrPersonalText(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestCode(server, workerEmail)
	user := server.NewClient(decodeSession(verifyCode(server, workerEmail, code)).Token)
	user.Patch("/profile", api.ProfileFields{Trade: new(personalText)}).RequireStatus(http.StatusBadRequest)
	user.Get("/" + personalText + "?q=" + personalText)
	server.Inbox.SetRecipientStatus(451)
	postCodeRequest(server, workerEmail).RequireStatus(http.StatusServiceUnavailable)

	assert.Contains(t, server.GetLogs(), `"route":"/auth/verify"`)
	assert.NotRegexp(t, `[^.\d]`+code, server.GetLogs())
	assert.False(t, containsAny(server.GetLogs(), []string{workerEmail, user.Token, personalText}))
}
