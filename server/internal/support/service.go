// Package support stores users' tickets and the back office's replies, and emails both.
package support

import (
	"context"
	"errors"
	"strings"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/database"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/mail"
)

const maxTicketCount = 500

// Options holds a Service's dependencies and settings.
type Options struct {
	Database *database.DB
	Clock    clock.Clock
	Queue    *jobqueue.Queue
	Mailer   *mail.Mailer
	// SupportEmail receives each new ticket. Nothing is sent when it is empty.
	SupportEmail string
	// TicketURLPrefix followed by a ticket's number is its back office page. It is empty when the back office is off.
	TicketURLPrefix string
}

// Service implements support tickets.
type Service struct {
	options Options
}

// NewService returns a Service and registers its workers on options.Queue.
func NewService(options Options) *Service {
	service := &Service{options: options}
	service.registerWorkers()
	return service
}

// Ticket is a row of support_tickets. ID is chosen by the phone and unique per user; Number is unique.
type Ticket struct {
	Number        int64 `gorm:"primaryKey"`
	UserID        string
	ID            string
	Subject       string
	Body          string
	Status        api.TicketStatus
	CreatedAt     int64 `gorm:"autoCreateTime:false"`
	DiagnosticLog string
	Replies       []Reply `gorm:"foreignKey:TicketNumber;references:Number"`
	// Email and Locale are the author's, and are set only by queries that join users.
	Email  string     `gorm:"->"`
	Locale api.Locale `gorm:"->"`
}

// TableName implements gorm's Tabler.
func (Ticket) TableName() string { return "support_tickets" }

// Reply is a row of ticket_replies.
type Reply struct {
	ID           int64
	UserID       string
	TicketNumber int64
	Body         string
	CreatedAt    int64 `gorm:"autoCreateTime:false"`
}

// TableName implements gorm's Tabler.
func (Reply) TableName() string { return "ticket_replies" }

// CreateTicket opens a ticket. A repeated request.Id opens nothing and returns the stored ticket.
func (s *Service) CreateTicket(ctx context.Context, userID string, request api.TicketRequest) (api.SupportTicket, error) {
	ticket, err := s.buildTicket(userID, request)
	if err != nil {
		return api.SupportTicket{}, err
	}
	err = s.options.Database.Write(ctx, func(tx *gorm.DB) error {
		err := preloadReplies(tx).Where("user_id = ? AND id = ?", userID, request.Id).Take(&ticket).Error
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		if err := checkQuota(tx, userID); err != nil {
			return err
		}
		if err := tx.Create(&ticket).Error; err != nil || s.options.SupportEmail == "" {
			return err
		}
		return s.options.Queue.Enqueue(tx, jobqueue.Job{Kind: ticketEmailJobKind, UserID: userID, Payload: ticket.Number})
	})
	return convertTicket(ticket), err
}

func checkQuota(tx *gorm.DB, userID string) error {
	var ticketCount int64
	if err := tx.Model(&Ticket{}).Where("user_id = ?", userID).Count(&ticketCount).Error; err != nil || ticketCount < maxTicketCount {
		return err
	}
	return apperror.New(api.ErrorCodeTicketQuotaExceeded, "the account has reached %d tickets", maxTicketCount)
}

// ListUserTickets returns the user's tickets with their replies, newest first.
func (s *Service) ListUserTickets(ctx context.Context, userID string) ([]api.SupportTicket, error) {
	var rows []Ticket
	err := s.options.Database.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		return preloadReplies(tx).Omit("diagnostic_log", "email", "locale").Where("user_id = ?", userID).Order("number DESC").Find(&rows).Error
	})
	tickets := make([]api.SupportTicket, len(rows))
	for index, row := range rows {
		tickets[index] = convertTicket(row)
	}
	return tickets, err
}

func (s *Service) buildTicket(userID string, request api.TicketRequest) (Ticket, error) {
	ticket := Ticket{
		UserID:    userID,
		ID:        request.Id,
		Subject:   strings.TrimSpace(request.Subject),
		Body:      strings.TrimSpace(request.Body),
		Status:    api.TicketStatusOpen,
		CreatedAt: s.options.Clock.Now().UnixMilli(),
	}
	if request.DiagnosticLog != nil {
		ticket.DiagnosticLog = *request.DiagnosticLog
	}
	switch {
	case ticket.Subject == "":
		return ticket, apperror.NewInvalidField("subject", "subject must not be blank")
	case ticket.Body == "":
		return ticket, apperror.NewInvalidField("body", "body must not be blank")
	default:
		return ticket, nil
	}
}

func preloadReplies(tx *gorm.DB) *gorm.DB {
	return tx.Preload("Replies", func(replies *gorm.DB) *gorm.DB { return replies.Order("id") })
}

func convertTicket(ticket Ticket) api.SupportTicket {
	replies := make([]api.TicketReply, len(ticket.Replies))
	for index, reply := range ticket.Replies {
		replies[index] = api.TicketReply{Body: reply.Body, CreatedAt: clock.FormatInstant(reply.CreatedAt)}
	}
	return api.SupportTicket{
		Id:        ticket.ID,
		Subject:   ticket.Subject,
		Body:      ticket.Body,
		Status:    ticket.Status,
		Replies:   replies,
		CreatedAt: clock.FormatInstant(ticket.CreatedAt),
	}
}
