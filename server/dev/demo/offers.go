package demo

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"time"

	"aplomb/server/api"
)

var offers = []api.OfferIntake{
	{
		Employer: "Structures Saint-Laurent", Region: "grand_montreal", ContactPhone: new("514 555-0117"),
		Description:         "Coffrage de dalles et de colonnes pour une tour de 18 étages à Brossard. Environ 14 semaines, 40 h par semaine.",
		ContactInstructions: "Appelez le bureau de chantier avant 16 h.",
	},
	{
		Employer: "Construction des Cantons", Region: "estrie", ContactEmail: new("emplois@example.com"),
		Description:         "Charpente de bois d’un centre communautaire à Magog. Environ 6 semaines. Apprentis de 2e et 3e période bienvenus.",
		ContactInstructions: "Écrivez-nous en indiquant votre numéro de certificat.",
	},
	{
		Employer: "Habitations Rive-Sud", Region: "grand_montreal", ContactPhone: new("450 555-0168"),
		Description:         "Finition intérieure de 24 logements à Longueuil. Environ 8 semaines. Outils de base requis.",
		ContactInstructions: "Appelez ou textez le contremaître dès 6 h 30.",
	},
}

// seedOffers subscribes the account, confirms it for today and publishes the offers, all through the API.
func (s *seeder) seedOffers(ctx context.Context) error {
	subscription := api.SubscriptionWrite{Subscribed: true, Channels: []api.AlertChannel{api.AlertChannelEmail}}
	if err := s.callAPI(ctx, http.MethodPut, "/subscription", s.session.Token, subscription); err != nil {
		return err
	}
	if err := s.callAPI(ctx, http.MethodPut, "/availability", s.session.Token, api.AvailabilityWrite{Available: true, TimeZone: timeZone}); err != nil {
		return err
	}
	nextMonday := s.today.AddDate(0, 0, 7-int(s.today.Weekday()+6)%7)
	for index, offer := range offers {
		offer.ExternalId = deriveID(s.session.UserId + ":" + offer.Employer)
		offer.Trade = trade
		offer.StartDate = nextMonday.AddDate(0, 0, index).Format(time.DateOnly)
		if err := s.callAPI(ctx, http.MethodPost, "/admin/offers", s.app.Core.Config.AdminToken, offer); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) callAPI(ctx context.Context, method, path, token string, body any) error {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return err
	}
	request := httptest.NewRequestWithContext(ctx, method, path, bytes.NewReader(encodedBody))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+token)
	response := httptest.NewRecorder()
	s.app.Handler.ServeHTTP(response, request)
	if response.Code != http.StatusOK {
		return fmt.Errorf("%s %s answered %d: %s", method, path, response.Code, response.Body)
	}
	return nil
}
