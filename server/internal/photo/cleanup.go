package photo

import (
	"context"
	"encoding/json"
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/changelog"
	"aplomb/server/internal/timesheet"
)

const unreferencedRetention = 30 * 24 * time.Hour

// RemoveUnreferenced marks the photos that no entry refers to, and deletes those marked for 30 days.
func (s *Service) RemoveUnreferenced(ctx context.Context) error {
	var userIDs []string
	if err := s.db.Read(ctx).Raw("SELECT DISTINCT user_id FROM photos").Scan(&userIDs).Error; err != nil {
		return err
	}
	for _, userID := range userIDs {
		removedPhotos, err := s.removeUnreferencedRows(ctx, userID)
		if err != nil {
			return err
		}
		for _, photo := range removedPhotos {
			if err := s.files.Remove(userID, fileCategory, photo.getFileName()); err != nil {
				return err
			}
		}
	}
	return nil
}

// removeUnreferencedRows scans the entries outside the writer. If the user writes meanwhile,
// the scan is stale and the user is left for the next run.
func (s *Service) removeUnreferencedRows(ctx context.Context, userID string) (removedPhotos []Photo, err error) {
	scannedSequence, err := changelog.GetLatestSequence(s.db.Read(ctx), userID)
	if err != nil {
		return nil, err
	}
	referencedIDs, err := timesheet.ListReferencedPhotoIDs(s.db.Read(ctx), userID)
	if err != nil {
		return nil, err
	}
	encodedIDs, err := json.Marshal(append([]string{}, referencedIDs...))
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		if sequence, err := changelog.GetLatestSequence(tx, userID); err != nil || sequence != scannedSequence {
			return err
		}
		// Toggles the mark of each photo whose mark disagrees with the scan.
		err := tx.Exec(`UPDATE photos SET unreferenced_at = iif(unreferenced_at IS NULL, ?, NULL)
			WHERE user_id = ? AND (unreferenced_at IS NULL) <> (id IN (SELECT value FROM json_each(?)))`,
			now.UnixMilli(), userID, string(encodedIDs)).Error
		if err != nil {
			return err
		}
		return tx.Raw("DELETE FROM photos WHERE user_id = ? AND unreferenced_at <= ? RETURNING id, content_type",
			userID, now.Add(-unreferencedRetention).UnixMilli()).Scan(&removedPhotos).Error
	})
	return removedPhotos, err
}
