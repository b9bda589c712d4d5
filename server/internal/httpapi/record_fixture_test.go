package httpapi_test

import (
	"image/color"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/imaging/imagingtest"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// recordFixture is a project with a team and the published template "Pothole".
type recordFixture struct {
	server                   *apitest.Server
	admin, supervisor, agent *apitest.Client
	projectID                model.ID
	catalog                  model.Catalog
	version                  model.TemplateVersion
	// jpeg is a valid photo.
	jpeg []byte
}

func newRecordFixture(t *testing.T) *recordFixture {
	t.Helper()
	t.Parallel()
	return createRecordFixture(t, apitest.NewServer(t, apitest.WithoutWorker()))
}

// createRecordFixture adds a project to server.
func createRecordFixture(t *testing.T, server *apitest.Server) *recordFixture {
	t.Helper()
	f := &recordFixture{server: server, admin: server.Register("Ana Ruiz")}
	f.projectID = f.admin.CreateProject().ID
	f.supervisor = f.admin.AddMember(f.projectID, model.RoleSupervisor, "Sofía Vega")
	f.agent = f.admin.AddMember(f.projectID, model.RoleAgent, "Luis Mora")
	f.catalog = f.admin.CreateCatalog(f.projectID, "Severity",
		model.CatalogItemInput{Code: "low", Label: "Low", Active: true},
		model.CatalogItemInput{Code: "high", Label: "High", Active: true},
	)
	f.version = f.admin.CreateTemplate(f.projectID, "Pothole",
		model.Field{Key: "severity", Label: "Severity", Type: model.FieldTypeList, Required: true, CatalogID: &f.catalog.ID},
		model.Field{Key: "length", Label: "Length", Type: model.FieldTypeNumber, Unit: new("m"), Order: 1},
		model.Field{
			Key: "area", Label: "Area", Type: model.FieldTypeNumber, Unit: new("m²"), Order: 2,
			Formula: &model.Formula{Operator: model.FormulaOperatorProduct, FieldKeys: []string{"length"}, Constant: new(3.5), Decimals: 2},
		},
		model.Field{Key: "note", Label: "Note", Type: model.FieldTypeText, Order: 3},
		model.Field{Key: "position", Label: "Position", Type: model.FieldTypeCoordinates, Order: 4},
		model.Field{Key: "photos", Label: "Photos", Type: model.FieldTypePhoto, Order: 5},
		model.Field{Key: "signature", Label: "Signature", Type: model.FieldTypeSignature, Order: 6},
	)
	f.jpeg = imagingtest.EncodeJPEG(t, imagingtest.NewImage(640, 480, color.Gray{Y: 90}))
	return f
}

// newInput returns a valid submission.
func (f *recordFixture) newInput() model.RecordInput {
	return f.server.NewRecordInput(f.projectID, f.version.ID, model.FieldValues{"severity": apitest.Choose("high")})
}

func (f *recordFixture) newDraftInput() model.RecordInput {
	input := f.newInput()
	input.Status = model.RecordInputStatusDraft
	return input
}

// newInputWithPhoto returns a valid submission that lists file.
func (f *recordFixture) newInputWithPhoto(file []byte) model.RecordInput {
	input := f.newInput()
	input.Photos = []model.PhotoInput{apitest.NewPhotoInput("photos", file)}
	return input
}

func (f *recordFixture) getAgentActor() model.Actor {
	return model.Actor{UserID: f.agent.User.ID, DisplayName: f.agent.User.DisplayName}
}

// editRecord sends input as the agent's edit of the copy record.
func (f *recordFixture) editRecord(record model.Record, input model.RecordInput) apitest.Response {
	input.UpdatedAt = &record.UpdatedAt
	return f.agent.Put("/records/"+record.ID, input)
}

// storeRecords writes to the database, to arrange states that would take many requests.
func (f *recordFixture) storeRecords(t *testing.T, records []model.Record) {
	t.Helper()
	require.NoError(t, store.New(f.server.DB).Transact(t.Context(), func(tx *store.Tx) error {
		changes := make([]store.RecordChange, len(records))
		for index, record := range records {
			record.ProjectID = f.projectID
			changes[index].Record = &record
		}
		return tx.SaveRecords(t.Context(), changes...)
	}))
}

func (f *recordFixture) saveCatalogItems(items ...model.CatalogItemInput) apitest.Response {
	return f.admin.Put("/catalogs/"+f.catalog.ID, model.CatalogInput{ProjectID: f.projectID, Name: f.catalog.Name, Items: items})
}

func decodeRecord(response apitest.Response) model.Record {
	return apitest.Decode[model.RecordResult](response).Record
}

func getRecordIDs(records []model.Record) []model.ID {
	recordIDs := make([]model.ID, len(records))
	for index, record := range records {
		recordIDs[index] = record.ID
	}
	return recordIDs
}
