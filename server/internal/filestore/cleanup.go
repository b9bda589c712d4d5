package filestore

import (
	"errors"
	"io"
	"io/fs"
	"path"
	"slices"
	"strings"
	"time"

	"tramo/server/internal/model"
)

const (
	directoryBatchSize = 1000
	idLength           = 36
)

// OwnerFilter returns those of ownerIDs whose files are to be removed.
type OwnerFilter func(ownerIDs []model.ID) ([]model.ID, error)

// ListProjectIDs returns the projects that have a directory.
func (s *Store) ListProjectIDs() ([]model.ID, error) {
	var projectIDs []model.ID
	err := s.visitDirectory(".", func(entries []fs.DirEntry) error {
		for _, entry := range entries {
			if entry.IsDir() && model.IsID(entry.Name()) {
				projectIDs = append(projectIDs, entry.Name())
			}
		}
		return nil
	})
	return projectIDs, err
}

// RemoveProject deletes every file of a project.
func (s *Store) RemoveProject(projectID model.ID) error {
	return s.root.RemoveAll(projectID)
}

// RemoveByOwner deletes the project's files of one kind that were written before cutoff and whose
// owner filterOwners selects.
func (s *Store) RemoveByOwner(projectID model.ID, kind Kind, cutoff time.Time, filterOwners OwnerFilter) error {
	directory := path.Join(projectID, string(kind))
	return s.visitDirectory(directory, func(entries []fs.DirEntry) error {
		entriesByOwner := map[model.ID][]fs.DirEntry{}
		var ownerIDs []model.ID
		for _, entry := range entries {
			if name := entry.Name(); len(name) >= idLength && model.IsID(name[:idLength]) {
				ownerID := name[:idLength]
				entriesByOwner[ownerID] = append(entriesByOwner[ownerID], entry)
				ownerIDs = append(ownerIDs, ownerID)
			}
		}
		if len(ownerIDs) == 0 {
			return nil
		}
		slices.Sort(ownerIDs)
		selectedIDs, err := filterOwners(slices.Compact(ownerIDs))
		for _, ownerID := range selectedIDs {
			err = errors.Join(err, s.removeOlderThan(directory, entriesByOwner[ownerID], cutoff))
		}
		return err
	})
}

// RemoveByPrefix deletes the files, in the directory of prefix, whose names start with it.
func (s *Store) RemoveByPrefix(prefix string) error {
	directory := path.Dir(prefix)
	return s.visitDirectory(directory, func(entries []fs.DirEntry) error {
		var names []string
		for _, entry := range entries {
			if name := path.Join(directory, entry.Name()); strings.HasPrefix(name, prefix) {
				names = append(names, name)
			}
		}
		return s.Remove(names...)
	})
}

// RemoveTemporaryFiles deletes what interrupted processes left, if it was last written before cutoff.
func (s *Store) RemoveTemporaryFiles(cutoff time.Time) error {
	return s.visitDirectory(temporaryDirectory, func(entries []fs.DirEntry) error {
		return s.removeOlderThan(temporaryDirectory, entries, cutoff)
	})
}

func (s *Store) removeOlderThan(directory string, entries []fs.DirEntry, cutoff time.Time) error {
	var names []string
	for _, entry := range entries {
		if info, err := entry.Info(); err == nil && info.ModTime().Before(cutoff) {
			names = append(names, path.Join(directory, entry.Name()))
		}
	}
	return s.Remove(names...)
}

// visitDirectory reads in batches, since a project can have millions of files. A missing directory is empty.
func (s *Store) visitDirectory(name string, visit func([]fs.DirEntry) error) error {
	directory, err := s.root.Open(name)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}
	defer directory.Close()
	for {
		entries, err := directory.ReadDir(directoryBatchSize)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := visit(entries); err != nil {
			return err
		}
	}
}
