package httpapi_test

import (
	"context"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

const concurrentSaveCount = 12

// saveConcurrently calls save from several goroutines, and returns their errors. The project's counter
// stays locked until two batches wait for it, so that the remaining saves share the next batch.
func (f *recordFixture) saveConcurrently(t *testing.T, save func(index int) error, beforeUnlock func()) []error {
	t.Helper()
	lock := f.server.DB.MustBegin()
	defer lock.Rollback()
	lock.MustExec(`UPDATE project_sequences SET sequence = sequence WHERE project_id = ?`, f.projectID)
	errs := make([]error, concurrentSaveCount)
	var saves sync.WaitGroup
	for index := range errs {
		saves.Go(func() { errs[index] = save(index) })
	}
	f.server.WaitForStatements(2, `^(UPDATE|INSERT) `)
	beforeUnlock()
	require.NoError(t, lock.Commit())
	saves.Wait()
	return errs
}

// saveNewRecord calls the service, so that a test controls the context of the request.
func (f *recordFixture) saveNewRecord(ctx context.Context, operationID model.ID, input model.RecordInput) error {
	_, err := f.server.App.Service.SaveRecord(ctx, f.getAgentActor(), operationID, model.NewID(), input)
	return err
}

func (f *recordFixture) listRecordNumbers() []int {
	var numbers []int
	for _, record := range f.agent.Pull(f.projectID, "").Records {
		numbers = append(numbers, *record.RecordNumber)
	}
	return numbers
}

func TestSaveThatFailsInTheDatabaseDoesNotFailItsBatch(t *testing.T) {
	f := newRecordFixture(t)
	sharedPhoto := apitest.NewPhotoInput("photos", f.jpeg)

	errs := f.saveConcurrently(t, func(index int) error {
		input := f.newInput()
		if index%2 == 1 {
			input.Photos = []model.PhotoInput{sharedPhoto}
		}
		return f.saveNewRecord(t.Context(), model.NewID(), input)
	}, func() {})

	for index := 0; index < len(errs); index += 2 {
		assert.NoError(t, errs[index])
	}
	assert.ElementsMatch(t, []int{1, 2, 3, 4, 5, 6, 7}, f.listRecordNumbers())
}

func TestRepeatedOperationDoesNotFailItsBatch(t *testing.T) {
	f := newRecordFixture(t)
	repeatedID := model.NewID()

	errs := f.saveConcurrently(t, func(index int) error {
		if index%2 == 1 {
			return f.saveNewRecord(t.Context(), repeatedID, f.newInput())
		}
		return f.saveNewRecord(t.Context(), model.NewID(), f.newInput())
	}, func() {})

	assert.Equal(t, make([]error, concurrentSaveCount), errs)
	assert.ElementsMatch(t, []int{1, 2, 3, 4, 5, 6, 7}, f.listRecordNumbers())
}

func TestCanceledSaveDoesNotFailItsBatch(t *testing.T) {
	f := newRecordFixture(t)
	canceledCtx, cancel := context.WithCancel(t.Context())

	errs := f.saveConcurrently(t, func(index int) error {
		if index%2 == 1 {
			return f.saveNewRecord(canceledCtx, model.NewID(), f.newInput())
		}
		return f.saveNewRecord(t.Context(), model.NewID(), f.newInput())
	}, cancel)

	for index := 0; index < len(errs); index += 2 {
		assert.NoError(t, errs[index])
	}
}

func TestSaveOfNonMemberLooksUpNoCatalogItem(t *testing.T) {
	f := newRecordFixture(t)
	f.server.DB.MustExec(`RENAME TABLE catalog_items TO unavailable_items`)
	defer f.server.DB.MustExec(`RENAME TABLE unavailable_items TO catalog_items`)

	f.server.Register("Eva Soto").Put("/records/"+model.NewID(), f.newInput()).RequireProblem(model.ProblemCodeForbidden)
}
