package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/admin"
	"aplomb/server/internal/geo"
	"aplomb/server/internal/offer"
	"aplomb/server/internal/support"
	"aplomb/server/internal/webpage"
)

// OfferHandlers serves job offers, support, geocoding and the HTML pages.
type OfferHandlers struct {
	Offers   *offer.Service
	Support  *support.Service
	Geocoder geo.Geocoder
	// BackOffice is nil when ADMIN_TOKEN is unset.
	BackOffice *admin.Site
}

// RegisterPages mounts the HTML routes, which do their own authentication.
func (h *OfferHandlers) RegisterPages(router gin.IRouter) {
	webpage.RegisterAssets(router)
	// Mail scanners follow links, so only POST unsubscribes. It comes from mail providers too (RFC 8058).
	router.GET(offer.UnsubscribePath, serveUnsubscribePage(h.Offers.GetUnsubscribeState))
	router.POST(offer.UnsubscribePath, serveUnsubscribePage(h.Offers.Unsubscribe))
	if h.BackOffice != nil {
		h.BackOffice.RegisterRoutes(router)
	}
}

// PublishOffer implements api.StrictServerInterface.
func (h *OfferHandlers) PublishOffer(ctx context.Context, request api.PublishOfferRequestObject) (api.PublishOfferResponseObject, error) {
	published, err := h.Offers.Publish(ctx, *request.Body)
	return api.PublishOffer200JSONResponse(published), err
}

// ListOffers implements api.StrictServerInterface.
func (h *OfferHandlers) ListOffers(ctx context.Context, _ api.ListOffersRequestObject) (api.ListOffersResponseObject, error) {
	offers, err := h.Offers.ListReceivedOffers(ctx, getUserID(ctx))
	return api.ListOffers200JSONResponse{Offers: offers}, err
}

// MarkOfferRead implements api.StrictServerInterface.
func (h *OfferHandlers) MarkOfferRead(ctx context.Context, request api.MarkOfferReadRequestObject) (api.MarkOfferReadResponseObject, error) {
	return api.MarkOfferRead204Response{}, h.Offers.MarkRead(ctx, getUserID(ctx), request.Id)
}

// ListPushMessages implements api.StrictServerInterface.
func (h *OfferHandlers) ListPushMessages(ctx context.Context, request api.ListPushMessagesRequestObject) (api.ListPushMessagesResponseObject, error) {
	var cursor int64
	if request.Params.Cursor != nil {
		cursor = *request.Params.Cursor
	}
	page, err := h.Offers.ListPushMessages(ctx, getUserID(ctx), cursor)
	return api.ListPushMessages200JSONResponse(page), err
}
