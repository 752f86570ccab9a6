package database

import (
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/gofrs/flock"
)

const lockFileName = "aplomb.lock"

// LockDirectory creates dataDirectory if needed and excludes any other server or restore
// from it, until the result is closed or the process ends.
func LockDirectory(dataDirectory string) (io.Closer, error) {
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create data directory: %w", err)
	}
	lock := flock.New(filepath.Join(dataDirectory, lockFileName))
	isLocked, err := lock.TryLock()
	if err != nil {
		return nil, fmt.Errorf("lock data directory: %w", err)
	}
	if !isLocked {
		return nil, fmt.Errorf("data directory %s is in use by another process", dataDirectory)
	}
	return lock, nil
}
