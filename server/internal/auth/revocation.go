package auth

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"gorm.io/gorm"

	"aplomb/server/internal/userfiles"
)

// MarkerDirectoryName is the subdirectory of a data directory with one empty file per revoked
// session, named by its id. A restore reads it, so that a lost phone does not regain access.
const MarkerDirectoryName = "revoked-sessions"

// RevokeSession deletes the caller's session, with its push token.
func (s *Service) RevokeSession(ctx context.Context, identity Identity) error {
	return s.revokeSessions(ctx, []string{identity.SessionID})
}

// RevokeOtherSessions deletes the account's other sessions, with their push tokens.
func (s *Service) RevokeOtherSessions(ctx context.Context, identity Identity) error {
	var sessionIDs []string
	err := s.db.Read(ctx).Raw("SELECT id FROM sessions WHERE user_id = ? AND id <> ?", identity.UserID, identity.SessionID).Scan(&sessionIDs).Error
	if err != nil {
		return err
	}
	return s.revokeSessions(ctx, sessionIDs)
}

// revokeSessions writes the markers first, because a retry cannot find a session whose row is deleted.
func (s *Service) revokeSessions(ctx context.Context, sessionIDs []string) error {
	for _, sessionID := range sessionIDs {
		if _, err := userfiles.WriteAtomically(filepath.Join(s.markerDirectory, sessionID), strings.NewReader("")); err != nil {
			return err
		}
	}
	return s.db.Write(ctx, func(tx *gorm.DB) error { return deleteSessions(tx, sessionIDs) })
}

// ApplyRevocations deletes the sessions that have a marker in dataDirectory, and all sign-in
// codes, which may have been used since the backup.
func ApplyRevocations(tx *gorm.DB, dataDirectory string) error {
	if err := tx.Exec("DELETE FROM sign_in_codes").Error; err != nil {
		return err
	}
	markers, err := listMarkers(filepath.Join(dataDirectory, MarkerDirectoryName))
	if err != nil {
		return err
	}
	sessionIDs := make([]string, len(markers))
	for index, marker := range markers {
		sessionIDs[index] = marker.Name()
	}
	return deleteSessions(tx, sessionIDs)
}

func deleteSessions(tx *gorm.DB, sessionIDs []string) error {
	for _, sessionID := range sessionIDs {
		if err := tx.Exec("DELETE FROM sessions WHERE id = ?", sessionID).Error; err != nil {
			return err
		}
	}
	return nil
}

// removeExpiredMarkers deletes the markers of sessions whose tokens have all expired.
func (s *Service) removeExpiredMarkers() error {
	markers, err := listMarkers(s.markerDirectory)
	for _, marker := range markers {
		// Info fails only for a temporary file that was renamed after the listing.
		if info, statErr := marker.Info(); statErr == nil && s.clock.Now().Sub(info.ModTime()) > tokenLifetime {
			err = errors.Join(err, os.Remove(filepath.Join(s.markerDirectory, marker.Name())))
		}
	}
	return err
}

func listMarkers(markerDirectory string) ([]fs.DirEntry, error) {
	markers, err := os.ReadDir(markerDirectory)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	return markers, err
}
