package offer

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"strings"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
)

// UnsubscribePath is the route of the unsubscribe page. The token is in the query, which is not logged.
const UnsubscribePath = "/unsubscribe"

const signatureByteCount = 16

// UnsubscribeState is what the unsubscribe page needs to know about a link's owner.
type UnsubscribeState struct {
	Locale       api.Locale
	IsSubscribed bool
}

// GetUnsubscribeState changes nothing. It returns not_found for a bad token or a deleted account.
func (s *Service) GetUnsubscribeState(ctx context.Context, token string) (UnsubscribeState, error) {
	_, user, err := s.findTokenOwner(ctx, token)
	return UnsubscribeState{Locale: user.Locale, IsSubscribed: user.IsSubscribed}, err
}

// Unsubscribe stops every channel for the token's owner and keeps their choice of channels.
func (s *Service) Unsubscribe(ctx context.Context, token string) (UnsubscribeState, error) {
	userID, user, err := s.findTokenOwner(ctx, token)
	if err != nil {
		return UnsubscribeState{}, err
	}
	return UnsubscribeState{Locale: user.Locale}, s.updateSubscription(ctx, userID, map[string]any{"is_subscribed": false})
}

func (s *Service) findTokenOwner(ctx context.Context, token string) (userID string, user subscriber, err error) {
	userID, _, _ = strings.Cut(token, ".")
	if !hmac.Equal([]byte(token), []byte(s.signUnsubscribeToken(userID))) {
		return "", user, apperror.New(api.ErrorCodeNotFound, "the unsubscribe token's signature is invalid")
	}
	user, err = getSubscriber(s.options.Database.Read(ctx), userID)
	return userID, user, err
}

func (s *Service) buildUnsubscribeURL(userID string) string {
	return s.options.PublicURL + UnsubscribePath + "?token=" + s.signUnsubscribeToken(userID)
}

// signUnsubscribeToken returns a token with no expiry, so that the link in an old message still works.
func (s *Service) signUnsubscribeToken(userID string) string {
	mac := hmac.New(sha256.New, []byte(s.options.SigningSecret))
	mac.Write([]byte("unsubscribe:" + userID))
	return userID + "." + base64.RawURLEncoding.EncodeToString(mac.Sum(nil)[:signatureByteCount])
}
