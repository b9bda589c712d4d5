package filestore

import (
	"errors"
	"io"
	"io/fs"
	"maps"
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

// OwnerFinder returns those of ownerIDs that exist.
type OwnerFinder func(ownerIDs []model.ID) ([]model.ID, error)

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

// RemoveOrphans deletes the project's files of one kind that were written before cutoff and whose
// owner findOwners does not return.
func (s *Store) RemoveOrphans(projectID model.ID, kind Kind, cutoff time.Time, findOwners OwnerFinder) error {
	directory := path.Join(projectID, string(kind))
	return s.visitDirectory(directory, func(entries []fs.DirEntry) error {
		entriesByOwner := map[model.ID][]fs.DirEntry{}
		for _, entry := range entries {
			if name := entry.Name(); len(name) >= idLength && model.IsID(name[:idLength]) {
				entriesByOwner[name[:idLength]] = append(entriesByOwner[name[:idLength]], entry)
			}
		}
		if len(entriesByOwner) == 0 {
			return nil
		}
		existingIDs, err := findOwners(slices.Collect(maps.Keys(entriesByOwner)))
		if err != nil {
			return err
		}
		for _, ownerID := range existingIDs {
			delete(entriesByOwner, ownerID)
		}
		return s.removeOlderThan(directory, slices.Concat(slices.Collect(maps.Values(entriesByOwner))...), cutoff)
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
