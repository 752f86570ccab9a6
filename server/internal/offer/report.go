package offer

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
)

// Recipient is one user's delivery of an offer. A status is empty when that channel was not used.
type Recipient struct {
	Email       string
	EmailStatus string
	SmsStatus   string
	HasPush     bool
	IsRead      bool
}

// StatusCount is the number of one channel's alerts that have a status.
type StatusCount struct {
	Status     string
	AlertCount int
}

// DeliveryTotals counts the users who have an offer in their list.
type DeliveryTotals struct {
	ListedCount int
	PushCount   int
	ReadCount   int
}

// DeliveryReport is an offer with the totals of its deliveries and one page of them.
type DeliveryReport struct {
	Offer       Offer
	Totals      DeliveryTotals
	EmailCounts []StatusCount
	SmsCounts   []StatusCount
	Recipients  []Recipient
}

// ListPublishedOffers returns one page of all offers, newest first.
func (s *Service) ListPublishedOffers(ctx context.Context, offset, limit int) ([]Offer, error) {
	var offers []Offer
	err := s.options.Database.Read(ctx).Order("sequence DESC").Offset(offset).Limit(limit).Find(&offers).Error
	return offers, err
}

// GetDeliveryReport returns the report of one offer. offset and limit select its Recipients.
func (s *Service) GetDeliveryReport(ctx context.Context, offerID string, offset, limit int) (report DeliveryReport, err error) {
	err = s.options.Database.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		if err := tx.Where("id = ?", offerID).Take(&report.Offer).Error; err != nil {
			return err
		}
		recipients := tx.Table("(?) AS recipients", selectRecipients(tx, report.Offer.Sequence, s.getNowMs())).Session(&gorm.Session{})
		countStatuses := func(column string, counts *[]StatusCount) error {
			return recipients.Select(column + " AS status, count(*) AS alert_count").Where(column + " <> ''").
				Group("status").Order("alert_count DESC").Scan(counts).Error
		}
		return errors.Join(
			recipients.Select("count(*) AS listed_count, sum(has_push) AS push_count, sum(is_read) AS read_count").Scan(&report.Totals).Error,
			countStatuses("email_status", &report.EmailCounts),
			countStatuses("sms_status", &report.SmsCounts),
			recipients.Order("email").Offset(offset).Limit(limit).Scan(&report.Recipients).Error,
		)
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return report, apperror.New(api.ErrorCodeNotFound, "no offer has id %q", offerID)
	}
	return report, err
}

// selectRecipients derives the status 'expired', because the queue drops an expired job without running it.
func selectRecipients(tx *gorm.DB, offerSequence, nowMs int64) *gorm.DB {
	return tx.Raw(`
		SELECT u.email, d.has_push, d.is_read,
			iif(d.email_status = 'queued' AND d.expires_at <= ?, 'expired', d.email_status) AS email_status,
			iif(d.sms_status = 'queued' AND d.expires_at <= ?, 'expired', d.sms_status) AS sms_status
		FROM offer_deliveries d JOIN users u ON u.id = d.user_id
		WHERE d.offer_sequence = ? AND u.email IS NOT NULL`, nowMs, nowMs, offerSequence)
}
