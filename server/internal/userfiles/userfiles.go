// Package userfiles stores each user's files under one directory, so that account
// export, account removal and backups cover every category of file.
package userfiles

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

const (
	// DirectoryName is the subdirectory of a data directory that holds all users' files.
	DirectoryName = "users"
	// TemporaryPrefix starts the name of a file that is still being written.
	TemporaryPrefix = ".partial-"
)

// Store lays files out as <data directory>/users/<user id>/<category>/<name>.
type Store struct {
	root string
}

// NewStore returns the store of dataDirectory.
func NewStore(dataDirectory string) *Store {
	return &Store{root: filepath.Join(dataDirectory, DirectoryName)}
}

// Write stores content durably and returns its size. If it fails, an existing file is unchanged.
func (s *Store) Write(userID, category, name string, content io.Reader) (int64, error) {
	path, err := s.resolvePath(userID, category, name)
	if err != nil {
		return 0, err
	}
	return WriteAtomically(path, content)
}

// Open opens a file for reading.
func (s *Store) Open(userID, category, name string) (*os.File, error) {
	path, err := s.resolvePath(userID, category, name)
	if err != nil {
		return nil, err
	}
	return os.Open(path)
}

// Remove deletes a file if it exists.
func (s *Store) Remove(userID, category, name string) error {
	return s.removeAll(userID, category, name)
}

// RemoveUser deletes all files of a user.
func (s *Store) RemoveUser(userID string) error {
	return s.removeAll(userID)
}

// ListUserIDs returns the users that have a directory.
func (s *Store) ListUserIDs() ([]string, error) {
	return fs.Glob(os.DirFS(s.root), "*")
}

// File identifies one of a user's files.
type File struct {
	Category string
	Name     string
}

// ListFiles returns a user's complete files.
func (s *Store) ListFiles(userID string) ([]File, error) {
	directory, err := s.resolvePath(userID)
	if err != nil {
		return nil, err
	}
	paths, err := fs.Glob(os.DirFS(directory), "*/[^.]*")
	files := make([]File, len(paths))
	for index, path := range paths {
		files[index] = File{Category: filepath.Dir(path), Name: filepath.Base(path)}
	}
	return files, err
}

func (s *Store) removeAll(segments ...string) error {
	path, err := s.resolvePath(segments...)
	if err != nil {
		return err
	}
	return os.RemoveAll(path)
}

func (s *Store) resolvePath(segments ...string) (string, error) {
	for _, segment := range segments {
		if segment == "" || segment[0] == '.' || segment != filepath.Base(segment) || !filepath.IsLocal(segment) {
			return "", fmt.Errorf("path segment %q is not a plain file name", segment)
		}
	}
	return filepath.Join(s.root, filepath.Join(segments...)), nil
}

// WriteAtomically writes content to a temporary file, flushes it and renames it to path.
// It creates missing parent directories.
func WriteAtomically(path string, content io.Reader) (int64, error) {
	directory := filepath.Dir(path)
	if err := createDirectory(directory); err != nil {
		return 0, err
	}
	file, err := os.CreateTemp(directory, TemporaryPrefix)
	if err != nil {
		return 0, err
	}
	byteCount, err := io.Copy(file, content)
	if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
		err = os.Rename(file.Name(), path)
	}
	if err != nil {
		return 0, errors.Join(err, os.Remove(file.Name()))
	}
	return byteCount, SyncDirectory(directory)
}

// createDirectory is os.MkdirAll with each new directory entry flushed to disk.
func createDirectory(path string) error {
	if _, err := os.Stat(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	parent := filepath.Dir(path)
	if err := createDirectory(parent); err != nil {
		return err
	}
	if err := os.MkdirAll(path, 0o700); err != nil {
		return err
	}
	return SyncDirectory(parent)
}

// SyncDirectory flushes a directory's entries to disk.
func SyncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
