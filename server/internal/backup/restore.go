package backup

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/account"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/changelog"
	"aplomb/server/internal/database"
	"aplomb/server/internal/userfiles"
)

const (
	stagingDirectoryName = "restore-in-progress"
	replacedPrefix       = "replaced-"
)

// Restore replaces the contents of dataDirectory with a backup, under a new database epoch and without the
// accounts deleted and sessions revoked since. The previous contents move to a subdirectory, for RemoveExpiredReplacements.
func Restore(ctx context.Context, backupDirectory, dataDirectory string, now time.Time) (err error) {
	// SQLite would open an empty file as a valid database.
	if info, err := os.Stat(filepath.Join(backupDirectory, database.FileName)); err != nil || info.Size() == 0 {
		return errors.Join(fmt.Errorf("%s is not a backup: its %s is missing or empty", backupDirectory, database.FileName), err)
	}
	lock, err := database.LockDirectory(dataDirectory)
	if err != nil {
		return err
	}
	stagingDirectory := filepath.Join(dataDirectory, stagingDirectoryName)
	defer func() { err = errors.Join(err, os.RemoveAll(stagingDirectory), lock.Close()) }()

	if err := stageBackup(ctx, backupDirectory, dataDirectory, stagingDirectory, now); err != nil {
		return fmt.Errorf("prepare backup %s: %w", backupDirectory, err)
	}
	// The old markers stay, so that a restore that is interrupted and run again still finds them.
	if err := copyMarkers(ctx, stagingDirectory, dataDirectory, ""); err != nil {
		return err
	}
	if err := moveData(dataDirectory, filepath.Join(dataDirectory, replacedPrefix+now.UTC().Format(timestampLayout))); err != nil {
		return err
	}
	return moveData(stagingDirectory, dataDirectory)
}

// RemoveExpiredReplacements deletes the data that a restore set aside more than 30 days ago.
func RemoveExpiredReplacements(dataDirectory string, now time.Time) error {
	return removeExpired(dataDirectory, replacedPrefix, now)
}

func stageBackup(ctx context.Context, backupDirectory, dataDirectory, stagingDirectory string, now time.Time) error {
	if err := os.RemoveAll(stagingDirectory); err != nil {
		return err
	}
	if err := os.Mkdir(stagingDirectory, 0o700); err != nil {
		return err
	}
	// Copying through SQLite reads every page, which detects a damaged backup before anything is replaced.
	if err := copyData(ctx, backupDirectory, stagingDirectory, ""); err != nil {
		return err
	}
	// Markers accumulate, so the newest backup stands in for a data directory that was lost.
	markerSources := []string{dataDirectory}
	if latestBackup := findLatestBackup(filepath.Join(backupDirectory, "..")); latestBackup != "" {
		markerSources = append(markerSources, latestBackup)
	}
	for _, source := range markerSources {
		if err := copyMarkers(ctx, source, stagingDirectory, ""); err != nil {
			return err
		}
	}
	return prepareDatabase(ctx, stagingDirectory, now)
}

func prepareDatabase(ctx context.Context, directory string, now time.Time) error {
	db, err := database.Open(ctx, directory)
	if err != nil {
		return err
	}
	err = db.Write(ctx, func(tx *gorm.DB) error {
		return errors.Join(changelog.StartEpoch(tx, now), auth.ApplyRevocations(tx, directory))
	})
	if err == nil {
		err = account.NewRemover(db, directory).ApplyMarkers(ctx)
	}
	return errors.Join(err, db.Close())
}

func moveData(sourceDirectory, outputDirectory string) error {
	if err := os.MkdirAll(outputDirectory, 0o700); err != nil {
		return err
	}
	for _, name := range []string{userfiles.DirectoryName, database.FileName + "-shm", database.FileName + "-wal", database.FileName} {
		err := os.Rename(filepath.Join(sourceDirectory, name), filepath.Join(outputDirectory, name))
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return userfiles.SyncDirectory(outputDirectory)
}
