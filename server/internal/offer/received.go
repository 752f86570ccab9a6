package offer

import (
	"context"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
)

const (
	maxListedOfferCount = 200
	maxPushPageSize     = 100
)

type receivedOffer struct {
	Offer
	IsRead bool
}

// ListReceivedOffers returns the user's newest offers, newest first.
func (s *Service) ListReceivedOffers(ctx context.Context, userID string) ([]api.JobOffer, error) {
	var rows []receivedOffer
	err := s.options.Database.Read(ctx).Raw(`
		SELECT o.*, d.is_read FROM offer_deliveries d JOIN job_offers o ON o.sequence = d.offer_sequence
		WHERE d.user_id = ? ORDER BY d.offer_sequence DESC LIMIT ?`, userID, maxListedOfferCount).Scan(&rows).Error
	return convertReceivedOffers(rows), err
}

// ListPushMessages returns the in-app alerts above cursor that are unexpired and still consented to.
// Phones poll it, so it is one read by primary key and writes nothing.
func (s *Service) ListPushMessages(ctx context.Context, userID string, cursor int64) (api.PushMessagePage, error) {
	var rows []receivedOffer
	nowMs := s.getNowMs()
	err := s.options.Database.Read(ctx).Raw(`
		SELECT o.*, d.is_read FROM alert_subscriptions s
		JOIN offer_deliveries d ON d.user_id = s.user_id
		JOIN job_offers o ON o.sequence = d.offer_sequence
		WHERE s.user_id = ? AND s.is_subscribed AND s.has_push AND s.available_until > ?
			AND d.offer_sequence > ? AND d.has_push AND d.expires_at > ?
		ORDER BY d.offer_sequence LIMIT ?`,
		userID, nowMs, max(cursor, getExpiredSequence(nowMs)), nowMs, maxPushPageSize).Scan(&rows).Error
	if len(rows) > 0 {
		cursor = rows[len(rows)-1].Sequence
	}
	return api.PushMessagePage{Offers: convertReceivedOffers(rows), Cursor: cursor}, err
}

// MarkRead returns not_found unless the offer is in the user's list.
func (s *Service) MarkRead(ctx context.Context, userID, offerID string) error {
	return s.options.Database.Write(ctx, func(tx *gorm.DB) error {
		result := tx.Exec(`UPDATE offer_deliveries SET is_read = 1
			WHERE user_id = ? AND offer_sequence = (SELECT sequence FROM job_offers WHERE id = ?)`, userID, offerID)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.New(api.ErrorCodeNotFound, "no received offer has id %s", offerID)
		}
		return result.Error
	})
}

func convertReceivedOffers(rows []receivedOffer) []api.JobOffer {
	offers := make([]api.JobOffer, len(rows))
	for index, row := range rows {
		offers[index] = convertOffer(row.Offer, row.IsRead)
	}
	return offers
}
