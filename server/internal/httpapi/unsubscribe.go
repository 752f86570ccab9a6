package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/offer"
	"aplomb/server/internal/webpage"
)

var unsubscribePrompts = map[api.Locale]webpage.Message{
	api.LocaleEn: {
		Locale:      api.LocaleEn,
		Title:       "Stop job alerts?",
		Text:        "You will no longer get job offers by email, by text or in the app. Your hours are not affected.",
		SubmitLabel: "Unsubscribe",
	},
	api.LocaleFr: {
		Locale:      api.LocaleFr,
		Title:       "Arrêter les alertes d’emploi?",
		Text:        "Vous ne recevrez plus d’offres d’emploi par courriel, par texto ni dans l’appli. Vos heures ne sont pas touchées.",
		SubmitLabel: "Me désabonner",
	},
}

var unsubscribeResults = map[api.Locale]webpage.Message{
	api.LocaleEn: {Locale: api.LocaleEn, Title: "Job alerts are off", Text: "You can turn them back on in the app, under Jobs."},
	api.LocaleFr: {Locale: api.LocaleFr, Title: "Les alertes d’emploi sont désactivées", Text: "Vous pouvez les réactiver dans l’appli, sous Emplois."},
}

// The user's language is unknown when the link does not work.
var unsubscribeFailure = webpage.Message{
	Locale: api.LocaleFr,
	Title:  "Ce lien ne fonctionne pas",
	Text:   "Désactivez les alertes dans l’appli, sous Emplois.\n\nThis link doesn’t work. Turn off job alerts in the app, under Jobs.",
}

// serveUnsubscribePage runs action on the link's token and shows the resulting state.
func serveUnsubscribePage(action func(ctx context.Context, token string) (offer.UnsubscribeState, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		state, err := action(c.Request.Context(), c.Query("token"))
		switch {
		case apperror.HasCode(err, api.ErrorCodeNotFound):
			webpage.RenderMessage(c, http.StatusNotFound, unsubscribeFailure)
		case err != nil:
			_ = c.Error(err)
			webpage.RenderMessage(c, http.StatusInternalServerError, unsubscribeFailure)
		case state.IsSubscribed:
			webpage.RenderMessage(c, http.StatusOK, unsubscribePrompts[state.Locale])
		default:
			webpage.RenderMessage(c, http.StatusOK, unsubscribeResults[state.Locale])
		}
	}
}
