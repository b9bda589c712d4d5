package filestore_test

import (
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/filestore"
	"tramo/server/internal/model"
)

var photoName = filestore.BuildName(model.NewID(), filestore.KindPhoto, model.NewID(), ".jpg")

func openStore(t *testing.T) (*filestore.Store, string) {
	t.Helper()
	directory := filepath.Join(t.TempDir(), "files")
	store, err := filestore.Open(directory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, store.Close()) })
	return store, directory
}

func TestWriteFileReplacesThePreviousContent(t *testing.T) {
	store, directory := openStore(t)
	require.NoError(t, store.WriteFile(photoName, []byte("first content")))

	require.NoError(t, store.WriteFile(photoName, []byte("second")))

	content, err := os.ReadFile(filepath.Join(directory, photoName))
	require.NoError(t, err)
	require.Equal(t, "second", string(content))
}

func TestDiscardLeavesNoFile(t *testing.T) {
	store, directory := openStore(t)
	file, err := store.CreateTemporary()
	require.NoError(t, err)

	file.Discard()

	entries, err := os.ReadDir(filepath.Join(directory, "tmp"))
	require.NoError(t, err)
	require.Empty(t, entries)
}

func TestOpenReportsAMissingFile(t *testing.T) {
	store, _ := openStore(t)

	_, err := store.Open(photoName)

	require.ErrorIs(t, err, fs.ErrNotExist)
}

func TestRemoveIgnoresAMissingFile(t *testing.T) {
	store, _ := openStore(t)

	require.NoError(t, store.Remove(photoName))
}

func TestNameCannotLeaveTheDirectory(t *testing.T) {
	store, directory := openStore(t)

	require.Error(t, store.WriteFile("../outside", []byte("content")))

	require.NoFileExists(t, filepath.Join(directory, "../outside"))
}
