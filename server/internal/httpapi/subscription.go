package httpapi

import (
	"context"

	"aplomb/server/api"
)

// GetSubscription implements api.StrictServerInterface.
func (h *OfferHandlers) GetSubscription(ctx context.Context, _ api.GetSubscriptionRequestObject) (api.GetSubscriptionResponseObject, error) {
	current, err := h.getCurrentSubscription(ctx)
	return api.GetSubscription200JSONResponse{CurrentSubscriptionJSONResponse: current}, err
}

// PutSubscription implements api.StrictServerInterface.
func (h *OfferHandlers) PutSubscription(ctx context.Context, request api.PutSubscriptionRequestObject) (api.PutSubscriptionResponseObject, error) {
	if err := h.Offers.PutSubscription(ctx, getUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	current, err := h.getCurrentSubscription(ctx)
	return api.PutSubscription200JSONResponse{CurrentSubscriptionJSONResponse: current}, err
}

// PutAvailability implements api.StrictServerInterface.
func (h *OfferHandlers) PutAvailability(ctx context.Context, request api.PutAvailabilityRequestObject) (api.PutAvailabilityResponseObject, error) {
	if err := h.Offers.PutAvailability(ctx, getUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	current, err := h.getCurrentSubscription(ctx)
	return api.PutAvailability200JSONResponse{CurrentSubscriptionJSONResponse: current}, err
}

// PutPushToken implements api.StrictServerInterface.
func (h *OfferHandlers) PutPushToken(ctx context.Context, request api.PutPushTokenRequestObject) (api.PutPushTokenResponseObject, error) {
	return api.PutPushToken204Response{}, h.Offers.PutPushToken(ctx, getUserID(ctx), getSessionID(ctx), request.Body.PushToken)
}

func (h *OfferHandlers) getCurrentSubscription(ctx context.Context) (api.CurrentSubscriptionJSONResponse, error) {
	subscription, err := h.Offers.GetSubscription(ctx, getUserID(ctx))
	return api.CurrentSubscriptionJSONResponse(subscription), err
}
