package httpapi

import (
	"context"

	"aplomb/server/api"
)

// CreateTicket implements api.StrictServerInterface.
func (h *OfferHandlers) CreateTicket(ctx context.Context, request api.CreateTicketRequestObject) (api.CreateTicketResponseObject, error) {
	ticket, err := h.Support.CreateTicket(ctx, getUserID(ctx), *request.Body)
	return api.CreateTicket201JSONResponse(ticket), err
}

// ListTickets implements api.StrictServerInterface.
func (h *OfferHandlers) ListTickets(ctx context.Context, _ api.ListTicketsRequestObject) (api.ListTicketsResponseObject, error) {
	tickets, err := h.Support.ListUserTickets(ctx, getUserID(ctx))
	return api.ListTickets200JSONResponse{Tickets: tickets}, err
}
