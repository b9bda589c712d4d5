package httpapi_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
	"tramo/server/internal/rules"
)

// newInputWithFields publishes a template of fieldCount copies of field, and fills each with value.
func (f *recordFixture) newInputWithFields(fieldCount int, field model.Field, value model.FieldValue) model.RecordInput {
	const maxKeyLength = 64
	fields, values := make([]model.Field, fieldCount), model.FieldValues{}
	for index := range fields {
		field.Key, field.Label, field.Order = fmt.Sprintf("%0*d", maxKeyLength, index), fmt.Sprint("Field ", index), index
		fields[index], values[field.Key] = field, value
	}
	return f.server.NewRecordInput(f.projectID, f.admin.CreateTemplate(f.projectID, "Large", fields...).ID, values)
}

// newInputWithChoices chooses every item of a new catalog in each of fieldCount fields.
func (f *recordFixture) newInputWithChoices(fieldCount, itemCount int, label string) model.RecordInput {
	items, codes := newCatalogItems(itemCount), make([]string, itemCount)
	for index := range items {
		items[index].Label, codes[index] = label, items[index].Code
	}
	catalog := f.admin.CreateCatalog(f.projectID, "Large", items...)
	return f.newInputWithFields(fieldCount, model.Field{Type: model.FieldTypeMultiList, CatalogID: &catalog.ID}, apitest.Choose(codes...))
}

func TestResubmissionOfLongestTextsFitsTheDatabasePacket(t *testing.T) {
	f := newRecordFixture(t)
	// JSON encodes each of these characters in six bytes.
	text := new(strings.Repeat("<", rules.MaxTextLength))
	input := f.newInputWithFields(rules.MaxFieldCount, model.Field{Type: model.FieldTypeText}, model.FieldValue{Text: text})
	returned := f.supervisor.Return(f.agent.CreateRecord(input), "Again")
	*text = strings.Repeat(">", rules.MaxTextLength)

	f.editRecord(returned, input).RequireSuccess()
}

func TestRecordWithMostChoicesFitsTheDatabasePacket(t *testing.T) {
	f := newRecordFixture(t)

	f.agent.Put("/records/"+model.NewID(), f.newInputWithChoices(rules.MaxFieldCount, 500, "A")).RequireSuccess()
}

func TestRecordThatItsLabelsMakeTooLargeIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInputWithChoices(30, 500, strings.Repeat("<", rules.MaxLabelLength))

	problem := f.agent.Put("/records/"+model.NewID(), input).RequireProblem(model.ProblemCodeLimitExceeded)

	assert.Equal(t, new(1<<20), problem.Limit)
}
