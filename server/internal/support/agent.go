package support

import (
	"context"
	"errors"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/jobqueue"
)

const maxReplyLength = 5000

// ListTickets returns one page of all users' tickets with a status, without their replies.
// Open tickets are listed oldest first, in the order to answer them, and the others newest first.
func (s *Service) ListTickets(ctx context.Context, status api.TicketStatus, offset, limit int) ([]Ticket, error) {
	order := "number DESC"
	if status == api.TicketStatusOpen {
		order = "number"
	}
	var tickets []Ticket
	err := joinAuthors(s.options.Database.Read(ctx)).Where("status = ?", status).Order(order).Offset(offset).Limit(limit).Find(&tickets).Error
	return tickets, err
}

// GetTicket returns a ticket with its author and replies, or not_found.
func (s *Service) GetTicket(ctx context.Context, number int64) (Ticket, error) {
	return getTicket(s.options.Database.Read(ctx), number)
}

// AnswerTicket adds a reply, marks the ticket as answered and queues the email to its author.
// Repeating the latest reply, as a double click does, changes nothing.
func (s *Service) AnswerTicket(ctx context.Context, number int64, body string) error {
	body = strings.TrimSpace(body)
	if length := utf8.RuneCountInString(body); length == 0 || length > maxReplyLength {
		return apperror.NewInvalidField("body", "body has %d characters, expected 1 to %d", length, maxReplyLength)
	}
	return s.options.Database.Write(ctx, func(tx *gorm.DB) error {
		ticket, err := getTicket(tx, number)
		if err != nil || (len(ticket.Replies) > 0 && ticket.Replies[len(ticket.Replies)-1].Body == body) {
			return err
		}
		reply := Reply{UserID: ticket.UserID, TicketNumber: number, Body: body, CreatedAt: s.options.Clock.Now().UnixMilli()}
		if err := tx.Create(&reply).Error; err != nil {
			return err
		}
		if err := setStatus(tx, number, api.TicketStatusAnswered); err != nil {
			return err
		}
		return s.options.Queue.Enqueue(tx, jobqueue.Job{Kind: replyEmailJobKind, UserID: ticket.UserID, Payload: reply.ID})
	})
}

// CloseTicket marks a ticket as closed. A later answer makes it answered again.
func (s *Service) CloseTicket(ctx context.Context, number int64) error {
	return s.options.Database.Write(ctx, func(tx *gorm.DB) error {
		if _, err := getTicket(tx, number); err != nil {
			return err
		}
		return setStatus(tx, number, api.TicketStatusClosed)
	})
}

func setStatus(tx *gorm.DB, number int64, status api.TicketStatus) error {
	return tx.Exec("UPDATE support_tickets SET status = ? WHERE number = ?", status, number).Error
}

func getTicket(tx *gorm.DB, number int64) (Ticket, error) {
	var ticket Ticket
	err := joinAuthors(preloadReplies(tx)).Where("number = ?", number).Take(&ticket).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ticket, apperror.New(api.ErrorCodeNotFound, "no ticket has number %d", number)
	}
	return ticket, err
}

// joinAuthors also hides the tickets of a deleted account that awaits removal.
func joinAuthors(tx *gorm.DB) *gorm.DB {
	return tx.Select("support_tickets.*, users.email, users.locale").
		Joins("JOIN users ON users.id = support_tickets.user_id AND users.email IS NOT NULL")
}
