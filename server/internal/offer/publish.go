package offer

import (
	"context"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/jobqueue"
)

const (
	dailySmsCap = 10
	// fanOutBatchSize bounds how long one transaction of the fan-out holds the database's writer.
	fanOutBatchSize = 500
)

const insertDeliveriesSQL = `
	INSERT INTO offer_deliveries (user_id, offer_sequence, expires_at, has_push, email_status, sms_status)
	SELECT u.id, @sequence, s.available_until, s.has_push,
		iif(s.has_email, 'queued', ''),
		CASE
			WHEN NOT (s.has_sms AND @isSmsAvailable AND u.phone <> '') THEN ''
			WHEN (
				SELECT count(*) FROM offer_deliveries d
				WHERE d.user_id = u.id AND d.offer_sequence > @expiredSequence AND d.expires_at > @now
					AND d.sms_status IN ('queued', 'sent', 'failed')
			) >= @dailySmsCap THEN 'capped'
			ELSE 'queued'
		END
	FROM users u JOIN alert_subscriptions s ON s.user_id = u.id
	WHERE u.trade = @trade AND s.is_subscribed AND s.available_until > @now
		AND EXISTS (SELECT 1 FROM json_each(u.regions) WHERE value = @region)
	ORDER BY u.id`

// fanOutPayload names the deliveries of one offer that have no alert jobs yet.
type fanOutPayload struct {
	OfferSequence int64  `json:"offerSequence"`
	AfterUserID   string `json:"afterUserId"`
}

// Publish stores an offer and queues a delivery for every matching user, in one transaction.
// A repeated ExternalId changes nothing and returns the first result.
func (s *Service) Publish(ctx context.Context, intake api.OfferIntake) (api.PublishedOffer, error) {
	offer, err := parseIntake(intake)
	if err != nil {
		return api.PublishedOffer{}, err
	}
	err = s.options.Database.Write(ctx, func(tx *gorm.DB) error {
		existing := tx.Raw("SELECT * FROM job_offers WHERE external_id = ?", offer.ExternalID).Scan(&offer)
		if existing.Error != nil || existing.RowsAffected > 0 {
			return existing.Error
		}
		if err := s.insertOffer(tx, &offer); err != nil {
			return err
		}
		return s.queueDeliveries(tx, &offer)
	})
	return api.PublishedOffer{Id: offer.ID, RecipientCount: offer.RecipientCount}, err
}

func (s *Service) insertOffer(tx *gorm.DB, offer *Offer) error {
	offer.PublishedAt = s.getNowMs()
	err := tx.Raw("SELECT max(?, coalesce(max(sequence), 0) + 1) FROM job_offers", offer.PublishedAt).Scan(&offer.Sequence).Error
	if err != nil {
		return err
	}
	return tx.Create(offer).Error
}

func (s *Service) queueDeliveries(tx *gorm.DB, offer *Offer) error {
	inserted := tx.Exec(insertDeliveriesSQL, map[string]any{
		"sequence":        offer.Sequence,
		"trade":           offer.Trade,
		"region":          offer.Region,
		"now":             offer.PublishedAt,
		"expiredSequence": getExpiredSequence(offer.PublishedAt),
		"isSmsAvailable":  s.options.SmsSender != nil,
		"dailySmsCap":     dailySmsCap,
	})
	if inserted.Error != nil {
		return inserted.Error
	}
	offer.RecipientCount = int(inserted.RowsAffected)
	err := tx.Exec("UPDATE job_offers SET recipient_count = ? WHERE sequence = ?", offer.RecipientCount, offer.Sequence).Error
	if err != nil {
		return err
	}
	return s.enqueueAlertBatch(tx, fanOutPayload{OfferSequence: offer.Sequence})
}

func (s *Service) continueFanOut(ctx context.Context, attempt jobqueue.Attempt) error {
	var payload fanOutPayload
	if err := attempt.DecodePayload(&payload); err != nil {
		return err
	}
	return s.options.Database.Write(ctx, func(tx *gorm.DB) error { return s.enqueueAlertBatch(tx, payload) })
}

// enqueueAlertBatch enqueues the alerts of one batch of deliveries, and a job for the next batch.
func (s *Service) enqueueAlertBatch(tx *gorm.DB, payload fanOutPayload) error {
	var deliveries []delivery
	err := tx.Raw("SELECT * FROM offer_deliveries WHERE offer_sequence = ? AND user_id > ? ORDER BY user_id LIMIT ?",
		payload.OfferSequence, payload.AfterUserID, fanOutBatchSize).Scan(&deliveries).Error
	if err != nil {
		return err
	}
	var jobs []jobqueue.Job
	for _, row := range deliveries {
		jobs = append(jobs, buildAlertJobs(row)...)
	}
	if len(deliveries) == fanOutBatchSize {
		payload.AfterUserID = deliveries[fanOutBatchSize-1].UserID
		jobs = append(jobs, jobqueue.Job{Kind: fanOutJobKind, Payload: payload})
	}
	return s.options.Queue.Enqueue(tx, jobs...)
}
