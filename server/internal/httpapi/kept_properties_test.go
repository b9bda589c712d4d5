package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func TestTemplateEditKeepsTheNamedProperties(t *testing.T) {
	f := newRecordFixture(t)
	path := "/templates/" + f.version.TemplateID
	first := apitest.NewTemplateInput(f.projectID, "Pothole")
	first.Archived, first.DraftFields = true, new(f.version.Fields[:1])
	f.admin.Put(path, first).RequireSuccess()

	template := apitest.Decode[model.Template](f.admin.Put(path+"?keep=archived,draftFields", apitest.NewTemplateInput(f.projectID, "Crack")))

	assert.Equal(t, []any{"Crack", true, first.DraftFields}, []any{template.Name, template.Archived, template.DraftFields})
}

func TestKeptPropertyStaysAbsent(t *testing.T) {
	f := newRecordFixture(t)
	input := apitest.NewTemplateInput(f.projectID, "Pothole")
	input.DraftFields = new(f.version.Fields[:1])

	template := apitest.Decode[model.Template](f.admin.Put("/templates/"+f.version.TemplateID+"?keep=draftFields", input))

	assert.Nil(t, template.DraftFields)
}

func TestNewEntitiesKeepNothing(t *testing.T) {
	f := newRecordFixture(t)
	query := model.NewID() + "?keep=name"
	projectInput := apitest.NewProjectInput()

	access := apitest.Decode[model.ProjectAccess](f.admin.Put("/projects/"+query, projectInput))
	template := apitest.Decode[model.Template](f.admin.Put("/templates/"+query, apitest.NewTemplateInput(f.projectID, "Crack")))
	catalog := apitest.Decode[model.CatalogResult](
		f.admin.Put("/catalogs/"+query, model.CatalogInput{ProjectID: f.projectID, Name: "Lane", Items: []model.CatalogItemInput{}}))

	assert.Equal(t, []string{projectInput.Name, "Crack", "Lane"}, []string{access.Project.Name, template.Name, catalog.Catalog.Name})
}

func TestCatalogEditKeepsTheName(t *testing.T) {
	f := newRecordFixture(t)
	input := model.CatalogInput{ProjectID: f.projectID, Name: "Outdated", Items: []model.CatalogItemInput{{Code: "N", Label: "New"}}}

	result := apitest.Decode[model.CatalogResult](f.admin.Put("/catalogs/"+f.catalog.ID+"?keep=name", input))

	assert.Equal(t, []string{f.catalog.Name, "New"}, []string{result.Catalog.Name, result.Items[0].Label})
}

func TestCatalogItemsAreWrittenEvenWhenNamedInKeep(t *testing.T) {
	f := newRecordFixture(t)
	input := model.CatalogInput{ProjectID: f.projectID, Name: f.catalog.Name, Items: newCatalogItems(1)}

	result := apitest.Decode[model.CatalogResult](f.admin.Put("/catalogs/"+f.catalog.ID+"?keep=items", input))

	assert.Len(t, result.Items, 1)
}

func TestReportSettingsEditKeepsTheNamedProperties(t *testing.T) {
	f := newRecordFixture(t)
	path := "/projects/" + f.projectID + "/report-settings"
	settings := model.ReportSettings{Language: model.LanguageEn, PaperSize: "letter", ClientName: "Highways", SignOffs: []model.SignOff{}}
	f.admin.Put(path, settings).RequireSuccess()
	settings.ClientName, settings.ContractorName = "", "Vial"

	saved := apitest.Decode[model.Project](f.admin.Put(path+"?keep=clientName", settings)).ReportSettings

	assert.Equal(t, []string{"Highways", "Vial"}, []string{saved.ClientName, saved.ContractorName})
}

func TestProjectEditIsValidatedWithItsKeptProperties(t *testing.T) {
	f := newRecordFixture(t)
	input := apitest.NewProjectInput()
	input.KmStart, input.KmEnd = new(30.0), new(40.0)
	f.admin.Put("/projects/"+f.projectID, input).RequireSuccess()
	input.KmStart, input.KmEnd = new(10.0), new(20.0)

	response := f.admin.Put("/projects/"+f.projectID+"?keep=kmStart", input)

	response.RequireFieldError("kmEnd", model.FieldErrorCodeBelowMinimum)
}

func TestKeptKeyInAnotherCaseErasesNothing(t *testing.T) {
	f := newRecordFixture(t)
	input := apitest.NewProjectInput()
	input.RoadName = new("Route 57")

	access := apitest.Decode[model.ProjectAccess](f.admin.Put("/projects/"+f.projectID+"?keep=roadname", input))

	assert.Equal(t, input.RoadName, access.Project.RoadName)
}
