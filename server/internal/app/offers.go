package app

import "aplomb/server/internal/httpapi"

func wireOffers(*Core, SmsSender) (*httpapi.OfferHandlers, error) {
	return &httpapi.OfferHandlers{}, nil
}
