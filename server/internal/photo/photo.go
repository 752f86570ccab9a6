// Package photo stores the images attached to entries and expenses.
package photo

import (
	"bytes"
	"context"
	"errors"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"io"
	"io/fs"
	"net/http"
	"path"

	_ "golang.org/x/image/webp" // Registers the format with image.DecodeConfig.
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/database"
	"aplomb/server/internal/userfiles"
)

// MaxBytes is the size limit of one photo.
const MaxBytes = 5 << 20

const (
	fileCategory = "photos"
	quotaBytes   = 20 << 30
	quotaCount   = 100_000
)

var extensionsByContentType = map[string]string{"image/jpeg": ".jpg", "image/png": ".png", "image/webp": ".webp"}

// Service stores and serves photos.
type Service struct {
	db    *database.DB
	clock clock.Clock
	files *userfiles.Store
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, files *userfiles.Store) *Service {
	return &Service{db: db, clock: clock, files: files}
}

// Photo is a row of the photos table.
type Photo struct {
	UserID         string
	ID             string
	EntryID        string
	ContentType    string
	ByteCount      int64
	CreatedAt      int64 `gorm:"autoCreateTime:false"`
	UnreferencedAt *int64
}

func (p Photo) getFileName() string {
	return p.ID + extensionsByContentType[p.ContentType]
}

func (p Photo) getRemoteKey() string {
	return path.Join(fileCategory, p.getFileName())
}

// Upload is an incoming photo. Its entry need not exist yet.
type Upload struct {
	UserID  string
	ID      string
	EntryID string
	Content io.Reader
}

// Store streams a photo to disk and returns its remote key. A repeated id keeps the first photo.
func (s *Service) Store(ctx context.Context, upload Upload) (string, error) {
	content := http.MaxBytesReader(nil, io.NopCloser(upload.Content), MaxBytes)
	photo, err := s.findPhoto(ctx, upload.UserID, upload.ID)
	if err != nil {
		return "", err
	}
	if photo.ID != "" {
		// A client that is still sending can miss an early answer.
		_, err = io.Copy(io.Discard, content)
		return photo.getRemoteKey(), err
	}
	if err := s.checkQuota(ctx, upload.UserID); err != nil {
		return "", err
	}
	photo = Photo{UserID: upload.UserID, ID: upload.ID, EntryID: upload.EntryID, CreatedAt: s.clock.Now().UnixMilli()}
	if err := s.writeFile(&photo, content); err != nil {
		return "", err
	}
	// The file exists by now, so the row is stored even if the client has disconnected.
	err = s.db.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		return tx.Exec(`INSERT INTO photos (user_id, id, entry_id, content_type, byte_count, created_at)
			VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
			photo.UserID, photo.ID, photo.EntryID, photo.ContentType, photo.ByteCount, photo.CreatedAt).Error
	})
	return photo.getRemoteKey(), err
}

// Open returns one of the user's photos and its content, or not_found.
func (s *Service) Open(ctx context.Context, userID, id string) (Photo, io.ReadCloser, error) {
	photo, err := s.findPhoto(ctx, userID, id)
	if err != nil {
		return photo, nil, err
	}
	if photo.ID != "" {
		if file, err := s.files.Open(userID, fileCategory, photo.getFileName()); !errors.Is(err, fs.ErrNotExist) {
			return photo, file, err
		}
	}
	return photo, nil, apperror.New(api.ErrorCodeNotFound, "no photo has id %s", id)
}

// findPhoto returns the zero value if the user has no such photo.
func (s *Service) findPhoto(ctx context.Context, userID, id string) (photo Photo, err error) {
	err = s.db.Read(ctx).Where("user_id = ? AND id = ?", userID, id).Find(&photo).Error
	return photo, err
}

func (s *Service) checkQuota(ctx context.Context, userID string) error {
	var isFull bool
	err := s.db.Read(ctx).Raw("SELECT total(byte_count) >= ? OR count(*) >= ? FROM photos WHERE user_id = ?", quotaBytes, quotaCount, userID).
		Scan(&isFull).Error
	if isFull {
		return apperror.New(api.ErrorCodePhotoQuotaExceeded, "the account has reached %d GB or %d photos", quotaBytes>>30, quotaCount)
	}
	return err
}

// writeFile sets the photo's ContentType and ByteCount from content.
func (s *Service) writeFile(photo *Photo, content io.Reader) error {
	var header bytes.Buffer
	_, format, err := image.DecodeConfig(io.TeeReader(content, &header))
	photo.ContentType = "image/" + format
	if err != nil || extensionsByContentType[photo.ContentType] == "" {
		// An interrupted or oversized upload must not be reported as a bad image, which is never retried.
		if _, err := io.Copy(io.Discard, content); err != nil {
			return err
		}
		return apperror.New(api.ErrorCodeInvalidImage, "file must be a JPEG, PNG or WebP image").WithField("file")
	}
	photo.ByteCount, err = s.files.Write(photo.UserID, fileCategory, photo.getFileName(), io.MultiReader(&header, content))
	return err
}
