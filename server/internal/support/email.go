package support

import (
	"context"
	"errors"
	"fmt"
	"strconv"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/mail"
)

const (
	ticketEmailJobKind = "ticket_email"
	replyEmailJobKind  = "ticket_reply_email"
	emailConcurrency   = 2
	maxAttemptCount    = 12
)

var replyTexts = map[api.Locale]struct{ subjectPrefix, heading, question, footer string }{
	api.LocaleEn: {
		subjectPrefix: "Aplomb support: ",
		heading:       "We answered your message",
		question:      "Your message",
		footer:        "This answer is also in the app, under Support. You can write to us again from there.",
	},
	api.LocaleFr: {
		subjectPrefix: "Soutien Aplomb\u00a0: ",
		heading:       "Nous avons répondu à votre message",
		question:      "Votre message",
		footer:        "Cette réponse se trouve aussi dans l’appli, sous Soutien. Vous pouvez nous y écrire de nouveau.",
	},
}

var languageNames = map[api.Locale]string{api.LocaleEn: "English", api.LocaleFr: "French"}

// composeFunc builds the email about the row whose key is a job's payload.
type composeFunc func(tx *gorm.DB, key int64) (mail.Message, error)

func (s *Service) registerWorkers() {
	for kind, compose := range map[string]composeFunc{ticketEmailJobKind: s.composeTicketEmail, replyEmailJobKind: composeReplyEmail} {
		s.options.Queue.Register(kind, jobqueue.Worker{
			Concurrency: emailConcurrency,
			MaxAttempts: maxAttemptCount,
			Handle:      func(ctx context.Context, attempt jobqueue.Attempt) error { return s.sendEmail(ctx, attempt, compose) },
		})
	}
}

func (s *Service) sendEmail(ctx context.Context, attempt jobqueue.Attempt, compose composeFunc) error {
	var key int64
	if err := attempt.DecodePayload(&key); err != nil {
		return err
	}
	message, err := compose(s.options.Database.Read(ctx), key)
	if apperror.HasCode(err, api.ErrorCodeNotFound) || errors.Is(err, gorm.ErrRecordNotFound) {
		return nil // The account was deleted.
	}
	if err != nil {
		return err
	}
	err = s.options.Mailer.Send(ctx, message)
	if mail.IsPermanent(err) {
		return jobqueue.MarkPermanent(err)
	}
	return err
}

func (s *Service) composeTicketEmail(tx *gorm.DB, number int64) (mail.Message, error) {
	ticket, err := getTicket(tx, number)
	message := mail.Message{
		To:             s.options.SupportEmail,
		Subject:        fmt.Sprintf("Ticket #%d: %s", number, ticket.Subject),
		IdempotencyKey: "ticket/" + ticket.UserID + "/" + ticket.ID,
		Locale:         api.LocaleEn,
		Content: mail.Content{
			Heading:    ticket.Subject,
			Paragraphs: []string{ticket.Body},
			Details:    []mail.Detail{{Label: "From", Value: ticket.Email}, {Label: "Language", Value: languageNames[ticket.Locale]}},
		},
	}
	if s.options.TicketURLPrefix == "" {
		message.ReplyTo = ticket.Email
	} else {
		message.Content.Action = &mail.Link{Label: "Answer in the back office", URL: s.options.TicketURLPrefix + strconv.FormatInt(number, 10)}
	}
	return message, err
}

func composeReplyEmail(tx *gorm.DB, replyID int64) (mail.Message, error) {
	var reply Reply
	if err := tx.Where("id = ?", replyID).Take(&reply).Error; err != nil {
		return mail.Message{}, err
	}
	ticket, err := getTicket(tx, reply.TicketNumber)
	text := replyTexts[ticket.Locale]
	return mail.Message{
		To:             ticket.Email,
		Subject:        text.subjectPrefix + ticket.Subject,
		IdempotencyKey: fmt.Sprintf("reply/%s/%d", ticket.ID, reply.ID),
		Locale:         ticket.Locale,
		Content: mail.Content{
			Heading:    text.heading,
			Paragraphs: []string{reply.Body},
			Quote:      &mail.Detail{Label: text.question, Value: ticket.Body},
			Footer:     text.footer,
		},
	}, err
}
