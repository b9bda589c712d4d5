// Package filestore keeps files durably in one directory, which several processes may share.
package filestore

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path"
	"sync"
	"syscall"
)

// Kind is the directory, within a project's directory, of the files that one table owns.
type Kind string

// The kinds of files.
const (
	KindPhoto       Kind = "photos"
	KindDeliverable Kind = "deliverables"
	KindLogo        Kind = "logos"
)

const (
	temporaryDirectory = "tmp"
	directoryMode      = 0o750
	fileMode           = 0o640
)

// BuildName returns the name of a file that belongs to the row ownerID. The suffix distinguishes the
// files of one owner.
func BuildName(projectID string, kind Kind, ownerID, suffix string) string {
	return path.Join(projectID, string(kind), ownerID+suffix)
}

// IsFull reports whether err was caused by a full disk or an exceeded quota.
func IsFull(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT)
}

// Store is a directory of files. No name can refer to a path outside it.
type Store struct {
	root *os.Root
	// directoryMutex keeps a commit from using a new directory before its creator has flushed it.
	directoryMutex sync.Mutex
}

// Open opens directory, and creates it when it is missing.
func Open(directory string) (*Store, error) {
	if err := os.MkdirAll(path.Join(directory, temporaryDirectory), directoryMode); err != nil {
		return nil, fmt.Errorf("create the files directory: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open the files directory: %w", err)
	}
	return &Store{root: root}, nil
}

// Close releases the directory.
func (s *Store) Close() error {
	return s.root.Close()
}

// Open opens a file for reading. The error of a missing file matches fs.ErrNotExist.
func (s *Store) Open(name string) (*os.File, error) {
	return s.root.Open(name)
}

// WriteFile stores content durably under name, replacing any previous file atomically.
func (s *Store) WriteFile(name string, content []byte) error {
	file, err := s.CreateTemporary()
	if err != nil {
		return err
	}
	defer file.Discard()
	if _, err := file.Write(content); err != nil {
		return err
	}
	return file.Commit(name)
}

// Remove deletes files. A missing file is not an error.
func (s *Store) Remove(names ...string) error {
	var errs []error
	for _, name := range names {
		if err := s.root.Remove(name); !errors.Is(err, fs.ErrNotExist) {
			errs = append(errs, err)
		}
	}
	return errors.Join(errs...)
}

// TemporaryFile is a file that has no name in the store until Commit.
type TemporaryFile struct {
	*os.File
	store       *Store
	name        string
	isCommitted bool
}

// CreateTemporary creates an empty file for reading and writing. Defer its Discard.
func (s *Store) CreateTemporary() (*TemporaryFile, error) {
	name := path.Join(temporaryDirectory, rand.Text())
	file, err := s.root.OpenFile(name, os.O_RDWR|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return nil, err
	}
	return &TemporaryFile{File: file, store: s, name: name}, nil
}

// Commit closes the file and moves it to name. Once it returns, the file survives a power loss.
func (f *TemporaryFile) Commit(name string) error {
	if err := errors.Join(f.Sync(), f.Close()); err != nil {
		return err
	}
	directory := path.Dir(name)
	if err := f.store.ensureDirectory(directory); err != nil {
		return err
	}
	if err := f.store.root.Rename(f.name, name); err != nil {
		return err
	}
	f.isCommitted = true
	return f.store.syncDirectory(directory)
}

// Discard deletes the file unless it was committed. What it fails to delete, the periodic clean-up does.
func (f *TemporaryFile) Discard() {
	if !f.isCommitted {
		_ = f.Close()
		_ = f.store.root.Remove(f.name)
	}
}

func (s *Store) ensureDirectory(directory string) error {
	s.directoryMutex.Lock()
	defer s.directoryMutex.Unlock()
	if _, err := s.root.Stat(directory); err == nil {
		return nil
	}
	if err := s.root.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	for ; directory != "."; directory = path.Dir(directory) {
		if err := s.syncDirectory(path.Dir(directory)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Store) syncDirectory(name string) error {
	directory, err := s.root.Open(name)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
