package httpapi

import (
	"context"

	"aplomb/server/api"
	"aplomb/server/internal/auth"
)

// AuthHandlers serves /auth.
type AuthHandlers struct {
	Auth *auth.Service
}

func (h *AuthHandlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode202Response{}, h.Auth.RequestCode(ctx, *request.Body)
}

func (h *AuthHandlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	session, err := h.Auth.VerifyCode(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse(session), err
}

func (h *AuthHandlers) RefreshSession(ctx context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.RefreshSession(ctx, getIdentity(ctx))
	return api.RefreshSession200JSONResponse(session), err
}

func (h *AuthHandlers) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, h.Auth.RevokeSession(ctx, getIdentity(ctx))
}

func (h *AuthHandlers) RevokeOtherSessions(ctx context.Context, _ api.RevokeOtherSessionsRequestObject) (api.RevokeOtherSessionsResponseObject, error) {
	return api.RevokeOtherSessions204Response{}, h.Auth.RevokeOtherSessions(ctx, getIdentity(ctx))
}
