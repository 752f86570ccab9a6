package offer

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/sms"
)

const (
	fanOutJobKind    = "offer_fan_out"
	alertConcurrency = 8
	// With the queue's backoff, these attempts span about three and a half hours.
	maxAttemptCount = 12
)

// Values of email_status and sms_status. The SQL also writes 'capped' and reports 'expired'.
const (
	statusQueued    = "queued"
	statusSent      = "sent"
	statusFailed    = "failed"
	statusCancelled = "cancelled"
)

// alertChannels are the channels that the server sends on. Phones poll for the push channel.
var alertChannels = []api.AlertChannel{api.AlertChannelEmail, api.AlertChannelSms}

// delivery is a row of offer_deliveries.
type delivery struct {
	UserID        string
	OfferSequence int64
	ExpiresAt     int64
	EmailStatus   string
	SmsStatus     string
}

func (d delivery) getStatus(channel api.AlertChannel) string {
	if channel == api.AlertChannelSms {
		return d.SmsStatus
	}
	return d.EmailStatus
}

// alert is everything needed to send one message.
type alert struct {
	delivery delivery
	offer    Offer
	user     subscriber
}

func getAlertJobKind(channel api.AlertChannel) string { return "offer_" + string(channel) }

// registerWorkers gives each channel its own job kind, so that a failing channel delays no other work.
func (s *Service) registerWorkers() {
	s.options.Queue.Register(fanOutJobKind, jobqueue.Worker{Concurrency: 1, MaxAttempts: maxAttemptCount, Handle: s.continueFanOut})
	for _, channel := range alertChannels {
		s.options.Queue.Register(getAlertJobKind(channel), jobqueue.Worker{
			Concurrency: alertConcurrency,
			MaxAttempts: maxAttemptCount,
			Handle:      func(ctx context.Context, attempt jobqueue.Attempt) error { return s.runAlertJob(ctx, channel, attempt) },
		})
	}
}

func buildAlertJobs(row delivery) []jobqueue.Job {
	var jobs []jobqueue.Job
	for _, channel := range alertChannels {
		if row.getStatus(channel) == statusQueued {
			jobs = append(jobs, jobqueue.Job{
				Kind:      getAlertJobKind(channel),
				UniqueKey: formatAlertKey(row),
				UserID:    row.UserID,
				Payload:   row.OfferSequence,
				ExpiresAt: time.UnixMilli(row.ExpiresAt),
			})
		}
	}
	return jobs
}

func formatAlertKey(row delivery) string { return fmt.Sprintf("%d/%s", row.OfferSequence, row.UserID) }

func (s *Service) runAlertJob(ctx context.Context, channel api.AlertChannel, attempt jobqueue.Attempt) error {
	pending, err := loadAlert(s.options.Database.Read(ctx), attempt)
	switch {
	case apperror.HasCode(err, api.ErrorCodeNotFound):
		return nil // The account was deleted.
	case err != nil:
		return err
	case pending.delivery.getStatus(channel) == statusSent:
		return nil
	case !s.hasConsent(pending.user, channel):
		return s.recordStatus(ctx, pending.delivery, channel, statusCancelled)
	}
	err = s.sendAlert(ctx, channel, pending)
	if err == nil {
		return s.recordStatus(ctx, pending.delivery, channel, statusSent)
	}
	if attempt.IsLast || mail.IsPermanent(err) || errors.Is(err, sms.ErrRejected) {
		return jobqueue.MarkPermanent(errors.Join(err, s.recordStatus(ctx, pending.delivery, channel, statusFailed)))
	}
	return err
}

func loadAlert(tx *gorm.DB, attempt jobqueue.Attempt) (pending alert, err error) {
	var sequence int64
	if err = attempt.DecodePayload(&sequence); err != nil {
		return pending, err
	}
	if pending.user, err = getSubscriber(tx, attempt.UserID); err != nil {
		return pending, err
	}
	return pending, errors.Join(
		tx.Where("sequence = ?", sequence).Take(&pending.offer).Error,
		tx.Table("offer_deliveries").Where("user_id = ? AND offer_sequence = ?", attempt.UserID, sequence).Take(&pending.delivery).Error,
	)
}

func (s *Service) hasConsent(user subscriber, channel api.AlertChannel) bool {
	return user.IsSubscribed && user.AvailableUntil > s.getNowMs() && slices.Contains(s.listChannels(user), channel)
}

func (s *Service) sendAlert(ctx context.Context, channel api.AlertChannel, pending alert) error {
	unsubscribeURL := s.buildUnsubscribeURL(pending.delivery.UserID)
	if channel == api.AlertChannelSms {
		return s.options.SmsSender.Send(ctx, pending.user.Phone, composeSms(pending, unsubscribeURL))
	}
	return s.options.Mailer.Send(ctx, composeEmail(pending, unsubscribeURL))
}

func (s *Service) recordStatus(ctx context.Context, row delivery, channel api.AlertChannel, status string) error {
	// A shutdown must not lose a sent status, or the next start would send the message again.
	return s.options.Database.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		return tx.Table("offer_deliveries").Where("user_id = ? AND offer_sequence = ?", row.UserID, row.OfferSequence).
			Update(string(channel)+"_status", status).Error
	})
}
