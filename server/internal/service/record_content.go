package service

import (
	"context"
	"errors"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
	"tramo/server/internal/store"
)

// applyRecordContent validates input against the record's own template version, archived or not, and
// copies it to record. It returns the fields of that version.
func applyRecordContent(ctx context.Context, tx *store.Tx, record *model.Record, input model.RecordInput) ([]model.Field, error) {
	version, err := tx.GetTemplateVersion(ctx, record.TemplateVersionID)
	if errors.Is(err, store.ErrNotFound) || (err == nil && version.ProjectID != record.ProjectID) {
		return nil, model.NewFieldError("templateVersionId", model.FieldErrorCodeInvalid)
	}
	if err != nil {
		return nil, err
	}
	content := rules.NormalizeContent(version.Fields, input)
	if err := rejectFieldErrors(rules.ValidateRecord(version.Fields, content)); err != nil {
		return nil, err
	}
	if err := applyCatalogLabels(ctx, tx, version.Fields, content.Values); err != nil {
		return nil, err
	}
	if record.Photos, err = registerPhotos(ctx, tx, *record, content.Photos); err != nil {
		return nil, err
	}

	record.TemplateID, record.TemplateVersion = version.TemplateID, version.Version
	record.Title = rules.BuildRecordTitle(version.TemplateName, version.Fields, content.Values)
	record.Values = content.Values
	record.Km, record.KmEnd, record.LinearReference = content.Km, content.KmEnd, content.LinearReference
	record.Lat, record.Lng = nil, nil
	if position := rules.GetRecordPosition(version.Fields, content.Values); position != nil {
		record.Lat, record.Lng = &position.Lat, &position.Lng
	}
	return version.Fields, nil
}

// applyCatalogLabels sets the label of each choice from its catalog. It accepts an inactive item,
// which the device may have offered while it was offline.
func applyCatalogLabels(ctx context.Context, tx *store.Tx, fields []model.Field, values model.FieldValues) error {
	var keys []store.CatalogItemKey
	for _, field := range fields {
		for _, choice := range getValue(values[field.Key].Choices) {
			keys = append(keys, store.CatalogItemKey{CatalogID: getValue(field.CatalogID), Code: choice.Code})
		}
	}
	items, err := tx.FindCatalogItems(ctx, keys)
	if err != nil {
		return err
	}

	var fieldErrors []model.FieldError
	for _, field := range fields {
		choices := getValue(values[field.Key].Choices)
		for index, choice := range choices {
			item, exists := items[store.CatalogItemKey{CatalogID: getValue(field.CatalogID), Code: choice.Code}]
			if !exists {
				fieldErrors = append(fieldErrors, model.FieldError{Field: "values." + field.Key, Code: model.FieldErrorCodeUnknownCatalogItem})
				break
			}
			choices[index].Label = item.Label
		}
	}
	return rejectFieldErrors(fieldErrors)
}

// registerPhotos returns the photo list of record, and registers the photos that it lists for the
// first time. An id stands for one file of one record forever, so that evidence cannot be replaced.
func registerPhotos(ctx context.Context, tx *store.Tx, record model.Record, inputs []model.PhotoInput) ([]model.Photo, error) {
	photoIDs := make([]model.ID, len(inputs))
	for index, input := range inputs {
		photoIDs[index] = input.ID
	}
	storedPhotos, err := tx.FindPhotos(ctx, photoIDs)
	if err != nil {
		return nil, err
	}

	photos := make([]model.Photo, len(inputs))
	var newPhotos []store.Photo
	for index, input := range inputs {
		photos[index] = model.Photo{
			ID: input.ID, FieldKey: input.FieldKey, Sha256: input.Sha256, Width: input.Width, Height: input.Height,
			TakenAt: input.TakenAt, Lat: input.Lat, Lng: input.Lng, Caption: input.Caption,
		}
		switch stored, exists := storedPhotos[input.ID]; {
		case !exists:
			newPhotos = append(newPhotos, store.Photo{ID: input.ID, ProjectID: record.ProjectID, RecordID: record.ID, Sha256: input.Sha256})
		case stored.RecordID != record.ID || stored.Sha256 != input.Sha256:
			return nil, model.NewFieldError("values."+input.FieldKey, model.FieldErrorCodeDuplicate)
		case stored.StoredAt != nil:
			markPhotoReceived(&photos[index], *stored.StoredAt)
		}
	}
	return photos, tx.InsertPhotos(ctx, newPhotos)
}
