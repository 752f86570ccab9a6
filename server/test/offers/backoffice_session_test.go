package offers_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/app"
	"aplomb/server/test/apptest"
)

const signInPath = "/admin/sign-in"

func TestBackOfficeIsOffWithoutAnAdminToken(t *testing.T) {
	visitor := startFixture(t, func(options *app.Options) { options.Config.AdminToken = "" }).openBrowser()
	assert.Equal(t, http.StatusNotFound, visitor.getPage(signInPath).status)
	assert.Equal(t, http.StatusNotFound, visitor.postForm(signInPath, "token", "").status)
}

func TestEveryPageAndActionRequiresASession(t *testing.T) {
	visitor := startFixture(t).openBrowser()
	for _, path := range []string{"", "/tickets", "/tickets/1", "/offers", "/offers/new", "/offers/1", "/jobs"} {
		assert.Equal(t, signInPath, visitor.getPage("/admin"+path).path, path)
	}
	for _, path := range []string{"/tickets/1/answer", "/tickets/1/close", "/offers/new", "/jobs/retry"} {
		assert.Equal(t, signInPath, visitor.postForm("/admin"+path).path, path)
	}
}

func TestWrongTokenOpensNoSession(t *testing.T) {
	visitor := startFixture(t).openBrowser()
	assert.Equal(t, http.StatusUnauthorized, visitor.postForm(signInPath, "token", apptest.AdminToken+"x").status)
	assert.Equal(t, signInPath, visitor.getPage("/admin").path)
}

func TestSignInIsRateLimitedEvenForTheRightToken(t *testing.T) {
	f := startFixture(t)
	visitor := f.openBrowser()
	for range 20 {
		visitor.postForm(signInPath, "token", "wrong")
	}
	assert.Equal(t, http.StatusTooManyRequests, visitor.postForm(signInPath, "token", apptest.AdminToken).status)
	f.Clock.Advance(time.Minute)
	assert.Equal(t, http.StatusOK, visitor.postForm(signInPath, "token", apptest.AdminToken).status)
}

func TestSignInContinuesOnlyToABackOfficePage(t *testing.T) {
	visitor := startFixture(t).openBrowser()
	visitor.client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	for next, expected := range map[string]string{"/admin/jobs": "/admin/jobs", "//example.com": "/admin/tickets", "/admin/../healthz": "/admin/tickets"} {
		result := visitor.postForm(signInPath+"?next="+url.QueryEscape(next), "token", apptest.AdminToken)
		assert.Equal(t, expected, result.header.Get("Location"))
	}
}

func TestSessionCookieIsRestricted(t *testing.T) {
	visitor := startFixture(t, func(options *app.Options) { options.Config.PublicURL = "https://aplomb.example.com" }).openBrowser()
	visitor.client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	cookie := visitor.postForm(signInPath, "token", apptest.AdminToken).header.Get("Set-Cookie")
	assert.Regexp(t, `^aplomb_admin=\w{26}; Path=/admin; Max-Age=43200; HttpOnly; Secure; SameSite=Lax$`, cookie)
}

func TestSessionExpiresAfterTwelveHours(t *testing.T) {
	f := startFixture(t)
	agent := f.signInAgent()
	f.Clock.Advance(12 * time.Hour)
	assert.Equal(t, signInPath, agent.getPage("/admin/tickets").path)
}

func TestSignOutRevokesTheSessionOnTheServer(t *testing.T) {
	f := startFixture(t)
	agent := f.signInAgent()
	adminURL, err := url.Parse(f.URL + "/admin")
	require.NoError(t, err)
	cookie := agent.client.Jar.Cookies(adminURL)[0]
	agent.postForm("/admin/sign-out")
	agent.header.Set("Cookie", cookie.String())
	assert.Equal(t, signInPath, agent.getPage("/admin/tickets").path)
}

func TestCrossSitePostChangesNothing(t *testing.T) {
	f := startFixture(t)
	worker := f.SignIn(workerEmail)
	createTicket(worker, newTicketRequest())
	for name, value := range map[string]string{"Sec-Fetch-Site": "cross-site", "Origin": "https://example.com"} {
		agent := f.signInAgent()
		agent.header.Set(name, value)
		assert.Equal(t, http.StatusForbidden, agent.postForm("/admin/tickets/1/close").status, name)
	}
	assert.Equal(t, api.TicketStatusOpen, listTickets(worker)[0].Status)
}

func TestPagesHaveAStrictContentSecurityPolicy(t *testing.T) {
	header := startFixture(t).signInAgent().getPage("/admin/tickets").header
	assert.Regexp(t, `^default-src 'none';.*frame-ancestors 'none'`, header.Get("Content-Security-Policy"))
}

func TestPagesAreNotCached(t *testing.T) {
	assert.Equal(t, "no-store", startFixture(t).signInAgent().getPage("/admin/tickets").header.Get("Cache-Control"))
}
