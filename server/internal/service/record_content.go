package service

import (
	"tramo/server/internal/model"
	"tramo/server/internal/rules"
	"tramo/server/internal/store"
)

// maxChoiceBytes bounds the codes and labels that a record holds. The size of the request does not,
// since the labels come from the catalogs.
const maxChoiceBytes = 1 << 20

// validRecordInput is a normalized input that satisfies its template version.
type validRecordInput struct {
	model.RecordInput
	version store.TemplateVersion
}

// validateRecordInput uses the record's own template version, archived or not.
func validateRecordInput(state batchState, input model.RecordInput) (validRecordInput, error) {
	version, exists := state.Versions[input.TemplateVersionID]
	if !exists || version.ProjectID != input.ProjectID {
		return validRecordInput{}, model.NewFieldError("templateVersionId", model.FieldErrorCodeInvalid)
	}
	input = rules.NormalizeContent(version.Fields, input)
	if err := rejectFieldErrors(rules.ValidateRecord(version.Fields, input)); err != nil {
		return validRecordInput{}, err
	}
	if err := applyCatalogLabels(state.catalogItems, version.Fields, input.Values); err != nil {
		return validRecordInput{}, err
	}
	return validRecordInput{input, version}, rejectOversizedChoices(input.Values)
}

func rejectOversizedChoices(values model.FieldValues) error {
	byteCount := 0
	for _, value := range values {
		for _, choice := range getValue(value.Choices) {
			byteCount += len(choice.Code) + len(choice.Label)
		}
	}
	if byteCount <= maxChoiceBytes {
		return nil
	}
	rejection := model.NewError(model.ProblemCodeLimitExceeded, "the chosen catalog items have %d bytes, expected at most %d", byteCount, maxChoiceBytes)
	rejection.Limit = new(maxChoiceBytes)
	return rejection
}

// copyTo replaces the content of record, and returns the photos that it lists for the first time.
func (input validRecordInput) copyTo(record *model.Record, storedPhotos map[model.ID]store.Photo) ([]store.Photo, error) {
	version := input.version
	record.TemplateID, record.TemplateVersion = version.TemplateID, version.Version
	record.Title = rules.BuildRecordTitle(version.TemplateName, version.Fields, input.Values)
	record.Values = input.Values
	record.Km, record.KmEnd, record.LinearReference = input.Km, input.KmEnd, input.LinearReference
	record.Lat, record.Lng = nil, nil
	if position := rules.GetRecordPosition(version.Fields, input.Values); position != nil {
		record.Lat, record.Lng = &position.Lat, &position.Lng
	}
	return setPhotos(record, input.Photos, storedPhotos)
}

func getCatalogItemKey(field model.Field, choice model.CatalogChoice) store.CatalogItemKey {
	return store.CatalogItemKey{CatalogID: getValue(field.CatalogID), Code: choice.Code}
}

func listCatalogItemKeys(fields []model.Field, values model.FieldValues) []store.CatalogItemKey {
	var keys []store.CatalogItemKey
	for _, field := range fields {
		for _, choice := range getValue(values[field.Key].Choices) {
			keys = append(keys, getCatalogItemKey(field, choice))
		}
	}
	return keys
}

// applyCatalogLabels sets the label of each choice from its catalog. It accepts an inactive item,
// which the device may have offered while it was offline.
func applyCatalogLabels(items map[store.CatalogItemKey]model.CatalogItem, fields []model.Field, values model.FieldValues) error {
	var fieldErrors []model.FieldError
	for _, field := range fields {
		choices := getValue(values[field.Key].Choices)
		for index, choice := range choices {
			item, exists := items[getCatalogItemKey(field, choice)]
			if !exists {
				fieldErrors = append(fieldErrors, model.FieldError{Field: "values." + field.Key, Code: model.FieldErrorCodeUnknownCatalogItem})
				break
			}
			choices[index].Label = item.Label
		}
	}
	return rejectFieldErrors(fieldErrors)
}

// setPhotos returns the photos that record lists for the first time. An id stands for one file of one
// record forever, so that evidence cannot be replaced.
func setPhotos(record *model.Record, inputs []model.PhotoInput, storedPhotos map[model.ID]store.Photo) (newPhotos []store.Photo, err error) {
	record.Photos = make([]model.Photo, len(inputs))
	for index, input := range inputs {
		record.Photos[index] = model.Photo{
			ID: input.ID, FieldKey: input.FieldKey, Sha256: input.Sha256, Width: input.Width, Height: input.Height,
			TakenAt: input.TakenAt, Lat: input.Lat, Lng: input.Lng, Caption: input.Caption,
		}
		switch stored, exists := storedPhotos[input.ID]; {
		case !exists:
			newPhotos = append(newPhotos, store.Photo{ID: input.ID, ProjectID: record.ProjectID, RecordID: record.ID, Sha256: input.Sha256})
		case stored.RecordID != record.ID || stored.Sha256 != input.Sha256:
			return nil, model.NewFieldError("values."+input.FieldKey, model.FieldErrorCodeDuplicate)
		case stored.StoredAt != nil:
			markPhotoReceived(&record.Photos[index], *stored.StoredAt)
		}
	}
	return newPhotos, nil
}
