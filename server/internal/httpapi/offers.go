package httpapi

import (
	"context"
	"errors"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
)

type OfferHandlers struct{}

func (h *OfferHandlers) RegisterPages(gin.IRouter) {}

func (h *OfferHandlers) GeocodeAddress(context.Context, api.GeocodeAddressRequestObject) (api.GeocodeAddressResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) EstimateDistance(context.Context, api.EstimateDistanceRequestObject) (api.EstimateDistanceResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) GetSubscription(context.Context, api.GetSubscriptionRequestObject) (api.GetSubscriptionResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) PutSubscription(context.Context, api.PutSubscriptionRequestObject) (api.PutSubscriptionResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) PutAvailability(context.Context, api.PutAvailabilityRequestObject) (api.PutAvailabilityResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) PutPushToken(context.Context, api.PutPushTokenRequestObject) (api.PutPushTokenResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) ListPushMessages(context.Context, api.ListPushMessagesRequestObject) (api.ListPushMessagesResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) ListOffers(context.Context, api.ListOffersRequestObject) (api.ListOffersResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) MarkOfferRead(context.Context, api.MarkOfferReadRequestObject) (api.MarkOfferReadResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) PublishOffer(context.Context, api.PublishOfferRequestObject) (api.PublishOfferResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) CreateTicket(context.Context, api.CreateTicketRequestObject) (api.CreateTicketResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *OfferHandlers) ListTickets(context.Context, api.ListTicketsRequestObject) (api.ListTicketsResponseObject, error) {
	return nil, errors.ErrUnsupported
}
