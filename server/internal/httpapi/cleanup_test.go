package httpapi_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/filestore"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// writeOrphanedFile writes a file that no row refers to, and returns its path.
func writeOrphanedFile(t *testing.T, server *apitest.Server, name string) string {
	t.Helper()
	path := filepath.Join(server.Config.FilesDirectory, name)
	require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o750))
	require.NoError(t, os.WriteFile(path, []byte("orphaned"), 0o600))
	return path
}

func writeOrphanedPhoto(t *testing.T, server *apitest.Server, projectID model.ID) string {
	t.Helper()
	return writeOrphanedFile(t, server, filestore.BuildName(projectID, filestore.KindPhoto, model.NewID(), ""))
}

func cleanUpAfter(t *testing.T, server *apitest.Server, delay time.Duration) {
	t.Helper()
	server.Clock.Advance(delay)
	require.NoError(t, server.App.Service.DeleteExpiredRows(t.Context()))
	require.NoError(t, server.App.Service.RemoveUnusedFiles(t.Context()))
}

func TestCleanupRemovesExactlyTheFilesWithoutARow(t *testing.T) {
	f := newPopulatedFixture(t)
	usedFiles := f.listStoredFiles(t)
	writeOrphanedFile(t, f.server, "tmp/upload")
	for _, kind := range []filestore.Kind{filestore.KindPhoto, filestore.KindDeliverable, filestore.KindLogo} {
		writeOrphanedFile(t, f.server, filestore.BuildName(f.projectID, kind, model.NewID(), ".bin"))
	}

	cleanUpAfter(t, f.server, 2*oneDay)

	require.Equal(t, usedFiles, f.listStoredFiles(t))
}

func TestCleanupKeepsRecentFiles(t *testing.T) {
	t.Parallel()
	server, _, projectID := startProject(t, apitest.WithoutWorker())
	photoPath, temporaryPath := writeOrphanedPhoto(t, server, projectID), writeOrphanedFile(t, server, "tmp/upload")

	cleanUpAfter(t, server, time.Hour)

	require.FileExists(t, photoPath)
	require.FileExists(t, temporaryPath)
}

func TestCleanupKeepsTheFilesOfAProjectThatTheDatabaseNeverHeld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithoutWorker())
	path := writeOrphanedPhoto(t, server, model.NewID())

	cleanUpAfter(t, server, 2*oneDay)

	require.FileExists(t, path)
}

func TestCleanupRemovesWhatADeletedProjectLeft(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t, apitest.WithoutWorker())
	admin.Delete("/projects/" + projectID).RequireSuccess()
	path := writeOrphanedPhoto(t, server, projectID)

	cleanUpAfter(t, server, 2*oneDay)

	require.NoFileExists(t, path)
}

func TestCleanupKeepsFilesWithoutARowFor30DaysAfterARestore(t *testing.T) {
	t.Parallel()
	server, _, projectID := startProject(t, apitest.WithoutWorker())
	path := writeOrphanedPhoto(t, server, projectID)
	require.NoError(t, store.New(server.DB).ResetEpoch(t.Context(), server.Clock.Now()))

	cleanUpAfter(t, server, 29*oneDay)
	require.FileExists(t, path)

	cleanUpAfter(t, server, 2*oneDay)
	require.NoFileExists(t, path)
}

func TestCleanupDeletesExpiredRows(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t, apitest.WithoutWorker())
	server.RequestCode(admin.User.Email)
	admin.Invite(projectID, model.RoleAgent, apitest.NewEmail())
	tables := []string{"sessions", "sign_in_codes", "rate_limits", "mails", "operations"}
	countRows := func(table string) (rowCount int) {
		require.NoError(t, server.DB.Get(&rowCount, "SELECT COUNT(*) FROM "+table))
		return rowCount
	}
	for _, table := range tables {
		require.NotZero(t, countRows(table), table)
	}

	cleanUpAfter(t, server, 91*oneDay)

	for _, table := range tables {
		require.Zero(t, countRows(table), table)
	}
}

func TestOperationCanBeReplayedAfter89DaysOffline(t *testing.T) {
	f := newRecordFixture(t)
	path, input, operationID := "/records/"+model.NewID(), f.newInput(), apitest.WithOperationID(model.NewID())
	original := decodeRecord(f.agent.Put(path, input, operationID))

	cleanUpAfter(t, f.server, 89*oneDay)

	require.Equal(t, original, decodeRecord(f.agent.Put(path, input, operationID)))
}
