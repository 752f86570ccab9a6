package admin

import (
	"crypto/rand"
	"crypto/sha256"
	"crypto/subtle"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"aplomb/server/internal/clock"
	"aplomb/server/internal/ratelimit"
	"aplomb/server/internal/webpage"
)

const (
	signInPath        = rootPath + "/sign-in"
	sessionCookieName = "aplomb_admin"
	sessionLifetime   = 12 * time.Hour
)

var (
	signInRule = ratelimit.Rule{Burst: 20, Interval: time.Minute}
	// Only a back office path can follow a sign-in, so the form is not an open redirect.
	nextPathPattern = regexp.MustCompile(`^/admin(/[a-z0-9-]+)+$`)
)

// sessionStore is in memory, so a restart, which a change of ADMIN_TOKEN requires, ends every session.
type sessionStore struct {
	clock      clock.Clock
	mutex      sync.Mutex
	expiryByID map[string]time.Time
}

func newSessionStore(clock clock.Clock) *sessionStore {
	return &sessionStore{clock: clock, expiryByID: map[string]time.Time{}}
}

func (store *sessionStore) createSession() string {
	store.mutex.Lock()
	defer store.mutex.Unlock()
	now := store.clock.Now()
	maps.DeleteFunc(store.expiryByID, func(_ string, expiry time.Time) bool { return !now.Before(expiry) })
	id := rand.Text()
	store.expiryByID[id] = now.Add(sessionLifetime)
	return id
}

func (store *sessionStore) hasSession(id string) bool {
	store.mutex.Lock()
	defer store.mutex.Unlock()
	return store.clock.Now().Before(store.expiryByID[id])
}

func (store *sessionStore) deleteSession(id string) {
	store.mutex.Lock()
	defer store.mutex.Unlock()
	delete(store.expiryByID, id)
}

func (s *Site) requireSession(c *gin.Context) {
	if s.sessions.hasSession(getSessionID(c)) {
		return
	}
	location := signInPath
	if c.Request.Method == http.MethodGet {
		location += "?next=" + url.QueryEscape(c.Request.URL.Path)
	}
	c.Redirect(http.StatusSeeOther, location)
	c.Abort()
}

func showSignIn(c *gin.Context) { renderSignIn(c, http.StatusOK, "") }

func (s *Site) signIn(c *gin.Context) {
	if s.signInLimiter.Take(c.ClientIP()) != nil {
		renderSignIn(c, http.StatusTooManyRequests, "Too many attempts. Wait a minute, then try again.")
		return
	}
	// Hashing first keeps the token's length out of the comparison's timing.
	submitted, expected := sha256.Sum256([]byte(strings.TrimSpace(c.PostForm("token")))), sha256.Sum256([]byte(s.options.AdminToken))
	if subtle.ConstantTimeCompare(submitted[:], expected[:]) != 1 {
		renderSignIn(c, http.StatusUnauthorized, "That token is not correct.")
		return
	}
	s.setSessionCookie(c, s.sessions.createSession(), int(sessionLifetime.Seconds()))
	nextPath := c.Query("next")
	if !nextPathPattern.MatchString(nextPath) {
		nextPath = homePath
	}
	c.Redirect(http.StatusSeeOther, nextPath)
}

func (s *Site) signOut(c *gin.Context) {
	s.sessions.deleteSession(getSessionID(c))
	s.setSessionCookie(c, "", -1)
	c.Redirect(http.StatusSeeOther, signInPath)
}

func (s *Site) setSessionCookie(c *gin.Context, sessionID string, maxAgeSeconds int) {
	// Strict would drop the session on the ticket link in an email. No GET changes anything.
	c.SetSameSite(http.SameSiteLaxMode)
	c.SetCookie(sessionCookieName, sessionID, maxAgeSeconds, rootPath, "", s.options.IsHTTPS, true)
}

func getSessionID(c *gin.Context) string {
	sessionID, _ := c.Cookie(sessionCookieName)
	return sessionID
}

func renderSignIn(c *gin.Context, statusCode int, errorText string) {
	webpage.Render(c, statusCode, signInPage, gin.H{"Error": errorText})
}
