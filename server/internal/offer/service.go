// Package offer matches published job offers to available workers and alerts them.
package offer

import (
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/database"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/sms"
)

// maxDayLength bounds how long an alert can stay valid, clock changes included.
const maxDayLength = 26 * time.Hour

// Options holds a Service's dependencies and settings.
type Options struct {
	Database *database.DB
	Clock    clock.Clock
	Queue    *jobqueue.Queue
	Mailer   *mail.Mailer
	// SmsSender is nil when the server has no SMS gateway.
	SmsSender sms.SmsSender
	PublicURL string
	// SigningSecret signs unsubscribe links.
	SigningSecret string
}

// Service implements subscriptions, offer intake and alerts.
type Service struct {
	options Options
}

// NewService returns a Service and registers its workers on options.Queue.
func NewService(options Options) *Service {
	service := &Service{options: options}
	service.registerWorkers()
	return service
}

// Offer is a row of job_offers.
type Offer struct {
	Sequence            int64
	ID                  string
	ExternalID          string
	Trade               string
	Region              string
	Employer            string
	StartDate           string
	Description         string
	ContactInstructions string
	ContactPhone        *string
	ContactEmail        *string
	PublishedAt         int64
	RecipientCount      int
}

// TableName implements gorm's Tabler.
func (Offer) TableName() string { return "job_offers" }

func (s *Service) getNowMs() int64 { return s.options.Clock.Now().UnixMilli() }

// getExpiredSequence returns a sequence at or below which every alert has expired. It keeps a
// query on offer_deliveries to a short range of the primary key.
func getExpiredSequence(nowMs int64) int64 { return nowMs - maxDayLength.Milliseconds() }

func convertOffer(offer Offer, isRead bool) api.JobOffer {
	return api.JobOffer{
		Id:                  offer.ID,
		Trade:               offer.Trade,
		Region:              offer.Region,
		Employer:            offer.Employer,
		StartDate:           offer.StartDate,
		Description:         offer.Description,
		ContactInstructions: offer.ContactInstructions,
		ContactPhone:        offer.ContactPhone,
		ContactEmail:        offer.ContactEmail,
		PublishedAt:         clock.FormatInstant(offer.PublishedAt),
		Read:                isRead,
	}
}
