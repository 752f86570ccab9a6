package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/account"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/mail"
)

const (
	codeLifetime     = 10 * time.Minute
	lockDuration     = 15 * time.Minute
	maxFailureCount  = 5
	failureRetention = 24 * time.Hour
	codeSendTimeout  = 12 * time.Second
)

type signInCode struct {
	EmailHash    string
	CodeHash     string
	Locale       api.Locale
	ExpiresAt    int64
	FailureCount int
	LockedUntil  int64
}

// RequestCode emails a new code, which replaces the previous one but keeps the count of wrong codes.
// It sends directly, since a queued job would have to store the code.
func (s *Service) RequestCode(ctx context.Context, request api.CodeRequest) error {
	email, err := mail.NormalizeAddress("email", request.Email)
	if err != nil {
		return err
	}
	locale := api.LocaleFr
	if request.Locale != nil {
		locale = *request.Locale
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	if err := s.db.Write(ctx, func(tx *gorm.DB) error { return s.storeCode(tx, email, code, locale) }); err != nil {
		return err
	}
	return s.sendCode(ctx, email, code, locale)
}

// VerifyCode exchanges a code for a session.
func (s *Service) VerifyCode(ctx context.Context, request api.CodeVerification) (session api.Session, err error) {
	email, err := mail.NormalizeAddress("email", request.Email)
	if err != nil {
		return session, err
	}
	codeHash := s.hashCode(email, strings.Join(strings.Fields(request.Code), ""))
	previousUserID := s.getPreviousUserID(email, request.PreviousToken)
	// A wrong code is reported after the commit, because an error would roll back its count.
	var wrongCodeErr error
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		stored, err := s.getUsableCode(tx, email)
		if err != nil {
			return err
		}
		if !hmac.Equal([]byte(stored.CodeHash), []byte(codeHash)) {
			stored, wrongCodeErr = s.countFailure(stored)
			return tx.Exec("UPDATE sign_in_codes SET failure_count = ?, locked_until = ? WHERE email_hash = ?",
				stored.FailureCount, stored.LockedUntil, stored.EmailHash).Error
		}
		if err := tx.Exec("DELETE FROM sign_in_codes WHERE email_hash = ?", stored.EmailHash).Error; err != nil {
			return err
		}
		session, err = s.CreateSession(tx, account.Registration{Email: email, Locale: stored.Locale, PreviousUserID: previousUserID})
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	return session, wrongCodeErr
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number), err
}

func (s *Service) hashCode(email, code string) string {
	return s.computeHash("code:" + email + ":" + code)
}

func (s *Service) storeCode(tx *gorm.DB, email, code string, locale api.Locale) error {
	if _, err := s.getUnlockedCode(tx, email); err != nil {
		return err
	}
	emailHash := s.hashEmail(email)
	if err := s.codeLimiter.Take(emailHash); err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO sign_in_codes (email_hash, code_hash, locale, expires_at, failure_count, locked_until) VALUES (?, ?, ?, ?, 0, 0)
		ON CONFLICT DO UPDATE SET code_hash = excluded.code_hash, locale = excluded.locale, expires_at = excluded.expires_at`,
		emailHash, s.hashCode(email, code), locale, s.clock.Now().Add(codeLifetime).UnixMilli()).Error
}

func (s *Service) sendCode(ctx context.Context, email, code string, locale api.Locale) error {
	ctx, cancel := context.WithTimeout(ctx, codeSendTimeout)
	defer cancel()
	err := s.mailer.Send(ctx, composeCodeMessage(email, code, locale))
	if mail.IsPermanent(err) {
		return apperror.New(api.ErrorCodeInvalidEmail, "the mail server refused the address in email").WithField("email")
	}
	if err != nil {
		return apperror.New(api.ErrorCodeMailUnavailable, "the mail server did not accept the code").WithCause(err)
	}
	return nil
}

// getUnlockedCode returns the zero value if the email has no code.
func (s *Service) getUnlockedCode(tx *gorm.DB, email string) (stored signInCode, err error) {
	if err := tx.Where("email_hash = ?", s.hashEmail(email)).Find(&stored).Error; err != nil {
		return stored, err
	}
	if remaining := time.UnixMilli(stored.LockedUntil).Sub(s.clock.Now()); remaining > 0 {
		return stored, newLockedError(remaining)
	}
	return stored, nil
}

func (s *Service) getUsableCode(tx *gorm.DB, email string) (signInCode, error) {
	stored, err := s.getUnlockedCode(tx, email)
	switch {
	case err != nil:
		return stored, err
	case stored.EmailHash == "":
		return stored, newInvalidCodeError()
	case s.clock.Now().UnixMilli() >= stored.ExpiresAt:
		return stored, apperror.New(api.ErrorCodeCodeExpired, "code is older than %s", codeLifetime).WithField("code")
	default:
		return stored, nil
	}
}

// countFailure returns the row after one more wrong code, and the error for the client.
func (s *Service) countFailure(stored signInCode) (signInCode, error) {
	stored.FailureCount++
	if stored.FailureCount < maxFailureCount {
		return stored, newInvalidCodeError()
	}
	stored.FailureCount = 0
	stored.LockedUntil = s.clock.Now().Add(lockDuration).UnixMilli()
	return stored, newLockedError(lockDuration)
}

// getPreviousUserID returns the user id of a token that this server issued for email, or "".
func (s *Service) getPreviousUserID(email string, token *string) string {
	if token == nil {
		return ""
	}
	claims, err := s.parseToken(*token)
	if err != nil || claims.EmailHash != s.hashEmail(email) {
		return ""
	}
	return claims.UserID
}

func newInvalidCodeError() error {
	return apperror.New(api.ErrorCodeInvalidCode, "code is not the last unused code sent to email").WithField("code")
}

func newLockedError(remaining time.Duration) error {
	return apperror.New(api.ErrorCodeEmailLocked, "email is locked after %d wrong codes", maxFailureCount).WithRetryAfter(remaining)
}
