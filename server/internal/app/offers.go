package app

import (
	"strings"
	"time"

	"aplomb/server/internal/admin"
	"aplomb/server/internal/geo"
	"aplomb/server/internal/httpapi"
	"aplomb/server/internal/offer"
	"aplomb/server/internal/sms"
	"aplomb/server/internal/support"
)

const (
	smsGatewayTimeout = 15 * time.Second
	geocoderTimeout   = 5 * time.Second
)

// wireOffers uses smsSender if it is not nil, else the configured gateway, if any.
func wireOffers(core *Core, smsSender sms.SmsSender) (*httpapi.OfferHandlers, error) {
	geocoder, err := newGeocoder(core.Config.GeocoderURL)
	if err != nil {
		return nil, err
	}
	if smsSender == nil && core.Config.SMSGatewayURL != "" {
		smsSender = sms.NewGateway(core.Config.SMSGatewayURL, smsGatewayTimeout)
	}
	handlers := &httpapi.OfferHandlers{Offers: newOfferService(core, smsSender), Support: newSupportService(core), Geocoder: geocoder}
	if core.Config.AdminToken != "" {
		handlers.BackOffice = admin.NewSite(admin.Options{
			AdminToken: core.Config.AdminToken,
			IsHTTPS:    strings.HasPrefix(core.Config.PublicURL, "https://"),
			Clock:      core.Clock,
			Queue:      core.Queue,
			Offers:     handlers.Offers,
			Support:    handlers.Support,
		})
	}
	return handlers, nil
}

func newGeocoder(photonURL string) (geo.Geocoder, error) {
	if photonURL == "" {
		return geo.LoadGazetteer()
	}
	return geo.NewPhoton(photonURL, geocoderTimeout)
}

func newOfferService(core *Core, smsSender sms.SmsSender) *offer.Service {
	return offer.NewService(offer.Options{
		Database:      core.Database,
		Clock:         core.Clock,
		Queue:         core.Queue,
		Mailer:        core.Mailer,
		SmsSender:     smsSender,
		PublicURL:     core.Config.PublicURL,
		SigningSecret: core.Config.JWTSecret,
	})
}

func newSupportService(core *Core) *support.Service {
	options := support.Options{
		Database:     core.Database,
		Clock:        core.Clock,
		Queue:        core.Queue,
		Mailer:       core.Mailer,
		SupportEmail: core.Config.SupportEmail,
	}
	if core.Config.AdminToken != "" {
		options.TicketURLPrefix = core.Config.PublicURL + admin.TicketPathPrefix
	}
	return support.NewService(options)
}
