package report

import (
	"context"
	"errors"

	"gorm.io/gorm"
)

const unlistedReportsSQL = `
	SELECT * FROM (SELECT *, row_number() OVER (PARTITION BY user_id ORDER BY created_at DESC, rowid DESC) AS position FROM reports)
	WHERE position > ?`

// RemoveUnlisted deletes the reports that ListReports no longer returns, with their files and failed jobs.
func (s *Service) RemoveUnlisted(ctx context.Context) error {
	var unlisted []report
	if err := s.options.Database.Read(ctx).Raw(unlistedReportsSQL, maxListedCount).Scan(&unlisted).Error; err != nil {
		return err
	}
	for _, current := range unlisted {
		// The file goes first, because only its row leads to it.
		if err := s.options.Files.Remove(current.UserID, fileCategory, current.getStoredFileName()); err != nil {
			return err
		}
		err := s.options.Database.Write(ctx, func(tx *gorm.DB) error {
			return errors.Join(
				tx.Exec("DELETE FROM background_jobs WHERE user_id = ? AND kind = ? AND payload = json_quote(?)", current.UserID, jobKind, current.ID).Error,
				tx.Exec("DELETE FROM reports WHERE user_id = ? AND id = ?", current.UserID, current.ID).Error,
			)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
