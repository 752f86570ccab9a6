// Package auth signs users in with emailed codes and authenticates their session tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"path/filepath"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/account"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/config"
	"aplomb/server/internal/database"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/ratelimit"
)

const (
	tokenLifetime   = 90 * 24 * time.Hour
	maxSessionCount = 100
)

// The sessions that expire first are those that were refreshed least recently.
const trimSessionsSQL = `
	DELETE FROM sessions WHERE id IN (SELECT id FROM sessions WHERE user_id = ? ORDER BY expires_at DESC LIMIT -1 OFFSET ?)`

// Expiry is checked separately, because an expired token still proves which account it was issued to.
var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithoutClaimsValidation())

// Service issues sign-in codes and sessions.
type Service struct {
	db              *database.DB
	clock           clock.Clock
	mailer          *mail.Mailer
	secret          []byte
	codeLimiter     *ratelimit.Limiter
	markerDirectory string
}

// NewService returns a Service. codeRule limits code requests per email.
func NewService(db *database.DB, clock clock.Clock, mailer *mail.Mailer, settings config.Config, codeRule ratelimit.Rule) *Service {
	return &Service{
		db:              db,
		clock:           clock,
		mailer:          mailer,
		secret:          []byte(settings.JWTSecret),
		codeLimiter:     ratelimit.New(clock, codeRule),
		markerDirectory: filepath.Join(settings.DataDirectory, MarkerDirectoryName),
	}
}

// Identity is the authenticated caller.
type Identity struct {
	UserID    string `json:"userId"`
	SessionID string `json:"sessionId"`
	// EmailHash ties the token to its email even after a restore lost the account.
	EmailHash string `json:"emailHash"`
}

type tokenClaims struct {
	Identity
	jwt.RegisteredClaims
}

// CreateSession opens a session for an email that the caller has verified, creating the account if needed.
func (s *Service) CreateSession(tx *gorm.DB, registration account.Registration) (api.Session, error) {
	now := s.clock.Now()
	userID, err := account.FindOrCreate(tx, registration, now)
	if err != nil {
		return api.Session{}, err
	}
	if err := tx.Exec(trimSessionsSQL, userID, maxSessionCount-1).Error; err != nil {
		return api.Session{}, err
	}
	identity := Identity{UserID: userID, SessionID: rand.Text(), EmailHash: s.hashEmail(registration.Email)}
	expiresAt := now.Add(tokenLifetime)
	err = tx.Exec("INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES (?, ?, ?, ?)",
		identity.SessionID, userID, now.UnixMilli(), expiresAt.UnixMilli()).Error
	if err != nil {
		return api.Session{}, err
	}
	return s.signToken(identity, expiresAt)
}

// Authenticate returns the identity of a valid token, or an unauthorized or account_deleted error.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	claims, err := s.parseToken(token)
	if err != nil {
		return Identity{}, apperror.New(api.ErrorCodeUnauthorized, "the bearer token is missing or invalid")
	}
	var hasSession bool
	err = s.db.ReadRow("SELECT EXISTS (SELECT 1 FROM sessions WHERE id = ? AND user_id = ?)", claims.SessionID, claims.UserID).Scan(&hasSession)
	if err != nil {
		return Identity{}, err
	}
	if hasSession && s.clock.Now().Before(claims.ExpiresAt.Time) {
		return claims.Identity, nil
	}
	isDeleted, err := account.IsDeleted(s.db.Read(ctx), claims.UserID)
	if err != nil {
		return Identity{}, err
	}
	if isDeleted {
		return Identity{}, account.NewDeletedError()
	}
	return Identity{}, apperror.New(api.ErrorCodeUnauthorized, "the session is expired or revoked")
}

// RefreshSession extends a session and returns a new token. Earlier tokens stay valid until they expire.
func (s *Service) RefreshSession(ctx context.Context, identity Identity) (api.Session, error) {
	expiresAt := s.clock.Now().Add(tokenLifetime)
	err := s.execute(ctx, "UPDATE sessions SET expires_at = max(expires_at, ?) WHERE id = ? AND user_id = ?",
		expiresAt.UnixMilli(), identity.SessionID, identity.UserID)
	if err != nil {
		return api.Session{}, err
	}
	return s.signToken(identity, expiresAt)
}

// RemoveExpired deletes expired sessions, their revocation markers and old sign-in codes.
func (s *Service) RemoveExpired(ctx context.Context) error {
	now := s.clock.Now()
	return errors.Join(
		s.execute(ctx, "DELETE FROM sessions WHERE expires_at <= ?", now.UnixMilli()),
		s.execute(ctx, "DELETE FROM sign_in_codes WHERE expires_at <= ?", now.Add(-failureRetention).UnixMilli()),
		s.removeExpiredMarkers(),
	)
}

func (s *Service) execute(ctx context.Context, statement string, args ...any) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error { return tx.Exec(statement, args...).Error })
}

func (s *Service) signToken(identity Identity, expiresAt time.Time) (api.Session, error) {
	claims := tokenClaims{identity, jwt.RegisteredClaims{IssuedAt: jwt.NewNumericDate(s.clock.Now()), ExpiresAt: jwt.NewNumericDate(expiresAt)}}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	return api.Session{Token: token, UserId: identity.UserID}, err
}

func (s *Service) parseToken(token string) (claims tokenClaims, err error) {
	_, err = tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil })
	return claims, err
}

func (s *Service) hashEmail(email string) string {
	return s.computeHash("email:" + email)
}

// computeHash is keyed, so a stolen database does not allow guessing codes offline.
// Its inputs contain a colon, which a token's signed text cannot.
func (s *Service) computeHash(text string) string {
	hash := hmac.New(sha256.New, s.secret)
	hash.Write([]byte(text))
	return base64.RawURLEncoding.EncodeToString(hash.Sum(nil))
}
