// Package account creates, updates, exports and deletes user accounts.
package account

import (
	"cmp"
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/changelog"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/database"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/userfiles"
)

const phoneRegion = "CA"

// Service changes, exports and deletes accounts.
type Service struct {
	db      *database.DB
	clock   clock.Clock
	files   *userfiles.Store
	queue   *jobqueue.Queue
	remover *Remover
}

// NewService returns a Service and registers the removal job on queue.
func NewService(db *database.DB, clock clock.Clock, dataDirectory string, queue *jobqueue.Queue) *Service {
	service := &Service{db: db, clock: clock, files: userfiles.NewStore(dataDirectory), queue: queue, remover: NewRemover(db, dataDirectory)}
	queue.Register(removalJobKind, jobqueue.Worker{
		Concurrency: 1,
		MaxAttempts: maxRemovalAttempts,
		Handle: func(ctx context.Context, attempt jobqueue.Attempt) error {
			return service.remover.removeUser(ctx, attempt.UserID)
		},
	})
	return service
}

// Registration describes an account whose email was verified.
type Registration struct {
	Email  string
	Locale api.Locale
	// PreviousUserID is reused for a new account, unless it exists or was deleted.
	PreviousUserID string
}

// FindOrCreate returns the id of the account with this email, creating it if there is none.
func FindOrCreate(tx *gorm.DB, registration Registration, now time.Time) (string, error) {
	var userID string
	if err := tx.Raw("SELECT id FROM users WHERE email = ?", registration.Email).Scan(&userID).Error; err != nil || userID != "" {
		return userID, err
	}
	// An existing account keeps its email, so a previous id that is not deleted is unused.
	isDeleted, err := IsDeleted(tx, registration.PreviousUserID)
	if err != nil {
		return "", err
	}
	if userID = registration.PreviousUserID; userID == "" || isDeleted {
		userID = uuid.NewString()
	}
	err = tx.Exec("INSERT INTO users (id, email, profile, created_at) VALUES (?, ?, '{}', ?)", userID, registration.Email, now.UnixMilli()).Error
	if err != nil {
		return "", err
	}
	_, err = patchProfile(tx, userID, changelog.Revision{ReceivedAt: now.UnixMilli()}, api.Profile{
		Email:     registration.Email,
		CreatedAt: clock.FormatInstant(now.UnixMilli()),
		Locale:    new(cmp.Or(registration.Locale, api.LocaleFr)),
	})
	return userID, err
}

// GetProfile returns a user's profile, or not_found for a deleted account.
func GetProfile(tx *gorm.DB, userID string) (profile api.Profile, err error) {
	var content string
	if err := tx.Raw("SELECT profile FROM users WHERE id = ? AND email IS NOT NULL", userID).Scan(&content).Error; err != nil {
		return profile, err
	}
	if content == "" {
		return profile, apperror.New(api.ErrorCodeNotFound, "the account does not exist")
	}
	err = json.Unmarshal([]byte(content), &profile)
	return profile, err
}

// UpdateProfile changes the fields that are set and keeps the others.
// lostRevision is 0 unless fields is a version that a restore lost.
func (s *Service) UpdateProfile(ctx context.Context, userID string, fields api.ProfileFields, lostRevision int64) (api.WriteResult, error) {
	result := api.WriteResult{DatabaseEpoch: s.db.Epoch()}
	if fields.Phone != nil {
		phone, err := NormalizePhone("phone", *fields.Phone)
		if err != nil {
			return result, err
		}
		fields.Phone = &phone
	}
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		result.Revision, err = patchProfile(tx, userID, changelog.Revision{ReceivedAt: s.clock.Now().UnixMilli(), LostRevision: lostRevision}, fields)
		return err
	})
	return result, err
}

// patchProfile merges patch into the stored profile and appends the result to the change log as revision.
func patchProfile(tx *gorm.DB, userID string, revision changelog.Revision, patch any) (int64, error) {
	head, err := changelog.GetHead(tx, changelog.Key{UserID: userID, Type: api.RecordTypeProfile, RecordID: userID})
	if errors.Is(err, sql.ErrNoRows) {
		return 0, NewDeletedError()
	}
	if err != nil || head.Covers(revision.LostRevision) {
		return revision.LostRevision, err
	}
	encodedPatch, err := json.Marshal(patch)
	if err != nil {
		return 0, err
	}
	var profile string
	err = tx.Raw("UPDATE users SET profile = json_patch(profile, ?) WHERE id = ? AND email IS NOT NULL RETURNING profile",
		string(encodedPatch), userID).Scan(&profile).Error
	if err != nil {
		return 0, err
	}
	if profile == "" {
		return 0, NewDeletedError()
	}
	revision.Content = []byte(profile)
	return changelog.Append(tx, head, revision)
}

// NormalizePhone returns a Canadian number in E.164, "" for blank input, or invalid_phone for field.
func NormalizePhone(field, phone string) (string, error) {
	if strings.TrimSpace(phone) == "" {
		return "", nil
	}
	number, err := phonenumbers.Parse(phone, phoneRegion)
	if err != nil || !phonenumbers.IsValidNumberForRegion(number, phoneRegion) || number.GetExtension() != "" {
		return "", apperror.New(api.ErrorCodeInvalidPhone, "%s must be a Canadian number with its area code and no extension", field).WithField(field)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
