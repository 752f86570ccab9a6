package account

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/database"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/userfiles"
)

// MarkerDirectoryName is the subdirectory of a data directory with one empty file per deleted
// account, named by the hash of its id. A restore reads it, since it outlives the database.
const MarkerDirectoryName = "deleted-accounts"

const (
	removalJobKind     = "account_removal"
	maxRemovalAttempts = 500
	removalBatchSize   = 1000
)

// NewDeletedError returns the error that makes a phone erase its copy of the account.
func NewDeletedError() error {
	return apperror.New(api.ErrorCodeAccountDeleted, "the account was deleted")
}

// IsDeleted reports whether the deletion of userID was recorded.
func IsDeleted(tx *gorm.DB, userID string) (isDeleted bool, err error) {
	err = tx.Raw("SELECT EXISTS (SELECT 1 FROM deleted_accounts WHERE user_id_hash = ?)", hashUserID(userID)).Scan(&isDeleted).Error
	return isDeleted, err
}

// Delete frees the email, revokes all sessions, drops queued jobs and queues the removal of the rest.
func (s *Service) Delete(ctx context.Context, userID string) error {
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		for _, statement := range []string{
			"UPDATE users SET email = NULL, profile = '{}' WHERE id = ?",
			"DELETE FROM sessions WHERE user_id = ?",
			"DELETE FROM background_jobs WHERE user_id = ?",
		} {
			if err := tx.Exec(statement, userID).Error; err != nil {
				return err
			}
		}
		if err := recordDeletion(tx, hashUserID(userID)); err != nil {
			return err
		}
		return s.queue.Enqueue(tx, jobqueue.Job{Kind: removalJobKind, UserID: userID})
	})
	if err == nil {
		// The deletion is committed either way, and the removal job retries the marker.
		_ = s.remover.writeMarker(userID)
	}
	return err
}

func recordDeletion(tx *gorm.DB, userIDHash string) error {
	return tx.Exec("INSERT OR IGNORE INTO deleted_accounts (user_id_hash) VALUES (?)", userIDHash).Error
}

func hashUserID(userID string) string {
	hash := sha256.Sum256([]byte(userID))
	return hex.EncodeToString(hash[:])
}

// Remover erases the rows and files of deleted accounts.
type Remover struct {
	db              *database.DB
	files           *userfiles.Store
	markerDirectory string
}

// NewRemover returns the Remover of the database in dataDirectory.
func NewRemover(db *database.DB, dataDirectory string) *Remover {
	return &Remover{db: db, files: userfiles.NewStore(dataDirectory), markerDirectory: filepath.Join(dataDirectory, MarkerDirectoryName)}
}

// ApplyMarkers records the deletion of every account that has a marker file, and erases its data.
func (r *Remover) ApplyMarkers(ctx context.Context) error {
	hashes, err := fs.Glob(os.DirFS(r.markerDirectory), "[^.]*")
	if err != nil {
		return err
	}
	var userIDs []string
	err = r.db.Write(ctx, func(tx *gorm.DB) error {
		for _, hash := range hashes {
			if err := recordDeletion(tx, hash); err != nil {
				return err
			}
		}
		return tx.Raw("SELECT id FROM users").Scan(&userIDs).Error
	})
	if err != nil {
		return err
	}
	return r.removeDeletedUsers(ctx, userIDs)
}

// RemoveRemainingFiles erases files that a request or job wrote while their account was being removed.
func (r *Remover) RemoveRemainingFiles(ctx context.Context) error {
	userIDs, err := r.files.ListUserIDs()
	if err != nil {
		return err
	}
	return r.removeDeletedUsers(ctx, userIDs)
}

func (r *Remover) removeDeletedUsers(ctx context.Context, userIDs []string) error {
	for _, userID := range userIDs {
		isDeleted, err := IsDeleted(r.db.Read(ctx), userID)
		if isDeleted {
			err = r.removeUser(ctx, userID)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (r *Remover) writeMarker(userID string) error {
	_, err := userfiles.WriteAtomically(filepath.Join(r.markerDirectory, hashUserID(userID)), strings.NewReader(""))
	return err
}

func (r *Remover) removeUser(ctx context.Context, userID string) error {
	if err := r.writeMarker(userID); err != nil {
		return err
	}
	if err := r.files.RemoveUser(userID); err != nil {
		return err
	}
	if err := r.removeRevisions(ctx, userID); err != nil {
		return err
	}
	// Foreign keys cascade to every other table, the removal job's own row included.
	err := r.db.Write(ctx, func(tx *gorm.DB) error { return tx.Exec("DELETE FROM users WHERE id = ?", userID).Error })
	if err != nil {
		return err
	}
	return r.db.TruncateLog(ctx)
}

// removeRevisions works in batches, so that a long history does not hold up other users' writes.
func (r *Remover) removeRevisions(ctx context.Context, userID string) error {
	for removedCount := int64(removalBatchSize); removedCount == removalBatchSize; {
		err := r.db.Write(ctx, func(tx *gorm.DB) error {
			result := tx.Exec("DELETE FROM record_revisions WHERE rowid IN (SELECT rowid FROM record_revisions WHERE user_id = ? LIMIT ?)",
				userID, removalBatchSize)
			removedCount = result.RowsAffected
			return result.Error
		})
		if err != nil {
			return err
		}
	}
	return nil
}
