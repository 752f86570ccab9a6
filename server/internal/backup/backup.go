// Package backup copies a data directory while it is being served, and restores such a copy.
package backup

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"aplomb/server/internal/account"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/database"
	"aplomb/server/internal/userfiles"
)

const (
	// retention bounds how long a deleted account's data outlives it.
	retention       = 30 * 24 * time.Hour
	backupPrefix    = "aplomb-"
	timestampLayout = "20060102T150405.000Z"
)

// Create writes a backup of dataDirectory into a new subdirectory of backupRoot, whose path it
// returns. It then removes the backups in backupRoot that are older than 30 days.
func Create(ctx context.Context, dataDirectory, backupRoot string, now time.Time) (string, error) {
	timestamp := now.UTC().Format(timestampLayout)
	stagingDirectory := filepath.Join(backupRoot, userfiles.TemporaryPrefix+timestamp)
	backupDirectory := filepath.Join(backupRoot, backupPrefix+timestamp)
	if err := os.MkdirAll(stagingDirectory, 0o700); err != nil {
		return "", err
	}
	err := copyData(ctx, dataDirectory, stagingDirectory, findLatestBackup(backupRoot))
	if err == nil {
		err = os.Rename(stagingDirectory, backupDirectory)
	}
	if err != nil {
		return "", errors.Join(fmt.Errorf("back up %s: %w", dataDirectory, err), os.RemoveAll(stagingDirectory))
	}
	if err := userfiles.SyncDirectory(backupRoot); err != nil {
		return "", err
	}
	return backupDirectory, errors.Join(removeExpired(backupRoot, backupPrefix, now), removeExpired(backupRoot, userfiles.TemporaryPrefix, now))
}

// copyData copies the database first: a file is stored before its row, so every copied row has its file.
func copyData(ctx context.Context, sourceDirectory, outputDirectory, previousBackup string) error {
	if err := database.CopyTo(ctx, sourceDirectory, outputDirectory); err != nil {
		return err
	}
	if err := copyTree(ctx, userfiles.DirectoryName, sourceDirectory, outputDirectory, previousBackup); err != nil {
		return err
	}
	return copyMarkers(ctx, sourceDirectory, outputDirectory, previousBackup)
}

// copyMarkers copies the records of account deletions and session revocations, which a restore must not undo.
func copyMarkers(ctx context.Context, sourceDirectory, outputDirectory, previousBackup string) error {
	return errors.Join(
		copyTree(ctx, account.MarkerDirectoryName, sourceDirectory, outputDirectory, previousBackup),
		copyTree(ctx, auth.MarkerDirectoryName, sourceDirectory, outputDirectory, previousBackup),
	)
}

// copyTree copies the subdirectory root, if it exists. It hard-links the files that previousBackup,
// which may be empty, already holds, so that daily backups store each photo once.
func copyTree(ctx context.Context, root, sourceDirectory, outputDirectory, previousBackup string) error {
	return fs.WalkDir(os.DirFS(sourceDirectory), root, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && !strings.HasPrefix(entry.Name(), userfiles.TemporaryPrefix) {
			source, output, previous := filepath.Join(sourceDirectory, path), filepath.Join(outputDirectory, path), filepath.Join(previousBackup, path)
			if previousBackup != "" && isCopyCurrent(previous, source) {
				return linkFile(previous, output)
			}
			err = copyFile(source, output)
		}
		// The server can remove a file during the walk.
		if errors.Is(err, fs.ErrNotExist) {
			return nil
		}
		return errors.Join(err, ctx.Err())
	})
}

func isCopyCurrent(copyPath, sourcePath string) bool {
	copyInfo, copyErr := os.Stat(copyPath)
	sourceInfo, sourceErr := os.Stat(sourcePath)
	return copyErr == nil && sourceErr == nil && copyInfo.Size() == sourceInfo.Size() && copyInfo.ModTime().After(sourceInfo.ModTime())
}

func linkFile(sourcePath, outputPath string) error {
	directory := filepath.Dir(outputPath)
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	if err := os.Link(sourcePath, outputPath); err != nil {
		return err
	}
	return userfiles.SyncDirectory(directory)
}

func copyFile(sourcePath, outputPath string) error {
	source, err := os.Open(sourcePath)
	if err != nil {
		return err
	}
	_, err = userfiles.WriteAtomically(outputPath, source)
	return errors.Join(err, source.Close())
}

// listByPrefix returns the paths of the entries of directory whose name starts with prefix, sorted.
func listByPrefix(directory, prefix string) []string {
	names, _ := fs.Glob(os.DirFS(directory), prefix+"[0-9]*Z") // Fails only for a malformed pattern.
	for index, name := range names {
		names[index] = filepath.Join(directory, name)
	}
	return names
}

func findLatestBackup(backupRoot string) string {
	backups := listByPrefix(backupRoot, backupPrefix)
	if len(backups) == 0 {
		return ""
	}
	return backups[len(backups)-1]
}

func removeExpired(directory, prefix string, now time.Time) error {
	for _, path := range listByPrefix(directory, prefix) {
		createdAt, err := time.Parse(timestampLayout, strings.TrimPrefix(filepath.Base(path), prefix))
		if err != nil || now.Sub(createdAt) <= retention {
			continue
		}
		if err := os.RemoveAll(path); err != nil {
			return err
		}
	}
	return nil
}
