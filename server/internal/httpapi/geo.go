package httpapi

import (
	"context"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/geo"
)

// GeocodeAddress implements api.StrictServerInterface.
func (h *OfferHandlers) GeocodeAddress(ctx context.Context, request api.GeocodeAddressRequestObject) (api.GeocodeAddressResponseObject, error) {
	locale := api.LocaleFr
	if request.Body.Locale != nil {
		locale = *request.Body.Locale
	}
	results, err := h.Geocoder.Geocode(ctx, request.Body.Address, locale)
	if err != nil {
		return nil, apperror.New(api.ErrorCodeGeocoderUnavailable, "the geocoder did not return a result").WithCause(err)
	}
	return api.GeocodeAddress200JSONResponse{Results: results}, nil
}

// EstimateDistance implements api.StrictServerInterface.
func (h *OfferHandlers) EstimateDistance(_ context.Context, request api.EstimateDistanceRequestObject) (api.EstimateDistanceResponseObject, error) {
	return api.EstimateDistance200JSONResponse{OneWayKm: geo.EstimateDrivingKm(request.Body.From, request.Body.To)}, nil
}
