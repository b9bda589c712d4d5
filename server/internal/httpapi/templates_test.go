package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func (f *recordFixture) publishVersion(versionID model.ID, baseVersionID *model.ID, fields ...model.Field) apitest.Response {
	input := model.TemplateVersionInput{TemplateID: f.version.TemplateID, BaseVersionID: baseVersionID, Fields: append([]model.Field{}, fields...)}
	return f.admin.Put("/template-versions/"+versionID, input)
}

func TestNewTemplateHasNoCurrentVersion(t *testing.T) {
	f := newRecordFixture(t)

	response := f.admin.Put("/templates/"+model.NewID(), apitest.NewTemplateInput(f.projectID, "Signs"))

	assert.Nil(t, apitest.Decode[model.Template](response).CurrentVersionID)
}

func TestPublishingAddsVersionAndClearsDraft(t *testing.T) {
	f := newRecordFixture(t)
	input := apitest.NewTemplateInput(f.projectID, "Pothole")
	input.DraftFields = new(f.version.Fields[:1])
	f.admin.Put("/templates/"+f.version.TemplateID, input).RequireSuccess()

	result := apitest.Decode[model.PublishResult](f.publishVersion(model.NewID(), &f.version.ID, *input.DraftFields...))

	assert.Equal(t, 2, result.TemplateVersion.Version)
	assert.Equal(t, &result.TemplateVersion.ID, result.Template.CurrentVersionID)
	assert.Nil(t, result.Template.DraftFields)
	assert.Nil(t, result.SupersededVersion)
}

func TestPublishingReportsVersionPublishedInBetween(t *testing.T) {
	f := newRecordFixture(t)
	f.publishVersion(model.NewID(), &f.version.ID, f.version.Fields[:1]...).RequireSuccess()

	result := apitest.Decode[model.PublishResult](f.publishVersion(model.NewID(), &f.version.ID, f.version.Fields[:2]...))

	assert.Equal(t, new(2), result.SupersededVersion)
}

func TestConcurrentPublishesGetDistinctNumbers(t *testing.T) {
	f := newRecordFixture(t)

	numbers := callConcurrently(4, func(int) int { return f.admin.PublishVersion(f.version.TemplateID, f.version.Fields...).Version })

	assert.ElementsMatch(t, []int{2, 3, 4, 5}, numbers)
}

func TestPublishedVersionCannotChange(t *testing.T) {
	f := newRecordFixture(t)

	f.publishVersion(f.version.ID, nil, f.version.Fields[:1]...).RequireProblem(model.ProblemCodeConflict)
}

func TestResentVersionIsNotPublishedTwice(t *testing.T) {
	f := newRecordFixture(t)

	result := apitest.Decode[model.PublishResult](f.publishVersion(f.version.ID, nil, f.version.Fields...))

	assert.Equal(t, 1, result.Template.CurrentVersion)
}

func TestPublishingValidatesFields(t *testing.T) {
	f := newRecordFixture(t)

	f.publishVersion(model.NewID(), nil, model.Field{Key: "kind", Label: "Kind", Type: model.FieldTypeList}).
		RequireFieldError("fields.kind.catalogId", model.FieldErrorCodeCatalogRequired)
}

func TestEditingTemplateKeepsItsVersion(t *testing.T) {
	f := newRecordFixture(t)

	template := apitest.Decode[model.Template](f.admin.Put("/templates/"+f.version.TemplateID, apitest.NewTemplateInput(f.projectID, "Crack")))

	assert.Equal(t, &f.version.ID, template.CurrentVersionID)
}
