// Package admin is the back office: server-rendered pages for tickets, offers and failed jobs.
package admin

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/offer"
	"aplomb/server/internal/ratelimit"
	"aplomb/server/internal/support"
	"aplomb/server/internal/webpage"
)

const (
	rootPath = "/admin"
	homePath = rootPath + "/tickets"
	// TicketPathPrefix followed by a ticket's number is that ticket's page.
	TicketPathPrefix = homePath + "/"
)

// Options holds a Site's dependencies and settings.
type Options struct {
	// AdminToken is the only credential. It must not be empty.
	AdminToken string
	// IsHTTPS restricts the session cookie to HTTPS.
	IsHTTPS bool
	Clock   clock.Clock
	Queue   *jobqueue.Queue
	Offers  *offer.Service
	Support *support.Service
}

// Site serves the back office.
type Site struct {
	options       Options
	sessions      *sessionStore
	signInLimiter *ratelimit.Limiter
}

// NewSite returns a Site with no sessions.
func NewSite(options Options) *Site {
	return &Site{
		options:       options,
		sessions:      newSessionStore(options.Clock),
		signInLimiter: ratelimit.New(options.Clock, signInRule),
	}
}

// RegisterRoutes mounts the pages under /admin.
func (s *Site) RegisterRoutes(router gin.IRouter) {
	public := router.Group(rootPath, rejectCrossOriginRequests())
	public.GET("/sign-in", showSignIn)
	public.POST("/sign-in", s.signIn)
	public.POST("/sign-out", s.signOut)

	private := public.Group("", s.requireSession)
	private.GET("", redirectToHome)
	private.GET("/", redirectToHome)
	private.GET("/tickets", handleErrors(s.listTickets))
	private.GET("/tickets/:number", handleErrors(s.showTicket))
	private.POST("/tickets/:number/answer", handleErrors(s.answerTicket))
	private.POST("/tickets/:number/close", handleErrors(s.closeTicket))
	private.GET("/offers", handleErrors(s.listOffers))
	private.GET("/offers/new", showOfferForm)
	private.POST("/offers/new", handleErrors(s.publishOffer))
	private.GET("/offers/:id", handleErrors(s.showOffer))
	private.GET("/jobs", handleErrors(s.listFailedJobs))
	private.POST("/jobs/retry", handleErrors(s.retryFailedJobs))
}

func redirectToHome(c *gin.Context) { c.Redirect(http.StatusSeeOther, homePath) }

func rejectCrossOriginRequests() gin.HandlerFunc {
	protection := http.NewCrossOriginProtection()
	return func(c *gin.Context) {
		if protection.Check(c.Request) != nil {
			webpage.RenderMessage(c, http.StatusForbidden, webpage.Message{
				Locale: api.LocaleEn, Title: "Request refused", Text: "This form was sent from another site. Nothing was changed.",
			})
			c.Abort()
		}
	}
}

func handleErrors(handler func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		err := handler(c)
		switch {
		case err == nil:
		case apperror.HasCode(err, api.ErrorCodeNotFound):
			renderPage(c, http.StatusNotFound, errorPage, gin.H{
				"Title": "Not found", "Text": "This page doesn’t exist, or its owner deleted their account.",
			})
		default:
			_ = c.Error(err)
			renderPage(c, http.StatusInternalServerError, errorPage, gin.H{
				"Title": "Something went wrong", "Text": "Go back and try again. The cause is in the server’s log.",
			})
		}
	}
}
