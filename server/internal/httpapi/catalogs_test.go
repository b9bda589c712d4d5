package httpapi_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func newCatalogItems(itemCount int) []model.CatalogItemInput {
	items := make([]model.CatalogItemInput, itemCount)
	for index := range items {
		items[index] = model.CatalogItemInput{Code: fmt.Sprint(index), Label: fmt.Sprint("Item ", index), Active: true}
	}
	return items
}

func TestCatalogKeepsOrderOfStoredItemsAndAppendsNewOnes(t *testing.T) {
	f := newRecordFixture(t)

	result := apitest.Decode[model.CatalogResult](f.saveCatalogItems(
		model.CatalogItemInput{Code: "medium", Label: "Medium", Active: true},
		model.CatalogItemInput{Code: "low", Label: "Minor"},
	))

	assert.Equal(t, []model.CatalogItem{
		{CatalogID: f.catalog.ID, Code: "medium", Label: "Medium", Active: true, Order: 2},
		{CatalogID: f.catalog.ID, Code: "low", Label: "Minor", Order: 0},
	}, result.Items)
}

func TestSimilarCatalogCodesStayDistinct(t *testing.T) {
	f := newRecordFixture(t)
	codes := []string{"01", "1", "a", "A", "á", "a ", strings.Repeat("🚧", 64)}
	for _, code := range codes {
		f.saveCatalogItems(model.CatalogItemInput{Code: code, Label: "Label"}).RequireSuccess()
	}

	var storedCodes []string
	for _, item := range f.agent.Pull(f.projectID, "").CatalogItems {
		storedCodes = append(storedCodes, item.Code)
	}

	assert.ElementsMatch(t, append(codes, "low", "high"), storedCodes)
}

func TestRepeatedCatalogCodeIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	item := model.CatalogItemInput{Code: "medium", Label: "Medium"}

	f.saveCatalogItems(item, item).RequireFieldError("items.1.code", model.FieldErrorCodeDuplicate)
}

func TestBlankCatalogLabelIsRejected(t *testing.T) {
	f := newRecordFixture(t)

	f.saveCatalogItems(model.CatalogItemInput{Code: "medium", Label: " "}).RequireFieldError("items.0.label", model.FieldErrorCodeRequired)
}

func TestCatalogLimitCountsStoredItems(t *testing.T) {
	f := newRecordFixture(t)
	f.saveCatalogItems(newCatalogItems(9998)...).RequireSuccess()

	problem := f.saveCatalogItems(model.CatalogItemInput{Code: "extra", Label: "Extra"}).RequireProblem(model.ProblemCodeLimitExceeded)

	assert.Equal(t, new(10_000), problem.Limit)
}
