package service

import (
	"context"
	"errors"
	"reflect"
	"slices"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
	"tramo/server/internal/store"
)

// SaveTemplate creates or edits a template. Its draft is validated only when it is published.
func (s *Service) SaveTemplate(
	ctx context.Context, actor model.Actor, operationID, templateID model.ID, input model.TemplateInput, keptKeys []string,
) (model.Template, error) {
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (model.Template, error) {
		if _, err := lockProjectAs(ctx, tx, actor, input.ProjectID, model.RoleAdmin); err != nil {
			return model.Template{}, err
		}
		template, err := tx.GetTemplate(ctx, templateID)
		if err := requireProjectOrMissing(err, template.ProjectID, input.ProjectID); err != nil {
			return template, err
		}
		edit := input
		if isStored := err == nil; isStored {
			if edit, err = keepStoredProperties(input, template, keptKeys); err != nil {
				return template, err
			}
		}
		if template.Name, err = requireName("name", edit.Name); err != nil {
			return template, err
		}
		template.ID = templateID
		template.ProjectID = input.ProjectID
		template.PdfLayout = edit.PdfLayout
		template.PhotosPerPage = edit.PhotosPerPage
		template.Archived = edit.Archived
		template.DraftFields = edit.DraftFields
		template.DraftBaseVersionID = edit.DraftBaseVersionID
		return template, tx.SaveTemplate(ctx, template)
	})
}

// PublishTemplateVersion stores the fields whole as the template's next version, and clears its draft.
func (s *Service) PublishTemplateVersion(
	ctx context.Context, actor model.Actor, operationID, versionID model.ID, input model.TemplateVersionInput,
) (model.PublishResult, error) {
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (model.PublishResult, error) {
		template, err := lockTemplate(ctx, tx, actor, input.TemplateID)
		if err != nil {
			return model.PublishResult{}, err
		}
		stored, err := tx.GetTemplateVersion(ctx, versionID)
		if errors.Is(err, store.ErrNotFound) {
			return s.publishNewVersion(ctx, tx, template, versionID, input)
		}
		if err := requireProjectOrMissing(err, stored.ProjectID, template.ProjectID); err != nil {
			return model.PublishResult{}, err
		}
		if stored.TemplateID != template.ID || !reflect.DeepEqual(stored.Fields, input.Fields) {
			return model.PublishResult{}, model.NewError(model.ProblemCodeConflict, "version %s is published and cannot change", versionID)
		}
		return model.PublishResult{Template: template, TemplateVersion: stored.TemplateVersion}, nil
	})
}

// lockTemplate locks the project, which serializes the changes to its templates.
func lockTemplate(ctx context.Context, tx *store.Tx, actor model.Actor, templateID model.ID) (model.Template, error) {
	template, err := tx.GetTemplate(ctx, templateID)
	if err != nil {
		return template, err
	}
	if _, err := lockProjectAs(ctx, tx, actor, template.ProjectID, model.RoleAdmin); err != nil {
		return template, err
	}
	// The first read preceded the lock.
	return tx.GetTemplate(ctx, templateID)
}

func (s *Service) publishNewVersion(
	ctx context.Context, tx *store.Tx, template model.Template, versionID model.ID, input model.TemplateVersionInput,
) (result model.PublishResult, err error) {
	if err := validateTemplateFields(ctx, tx, template.ProjectID, input.Fields); err != nil {
		return result, err
	}
	if template.CurrentVersionID != nil && *template.CurrentVersionID != getValue(input.BaseVersionID) {
		result.SupersededVersion = new(template.CurrentVersion)
	}
	template.CurrentVersion++
	template.CurrentVersionID = &versionID
	template.DraftFields, template.DraftBaseVersionID = nil, nil
	result.Template = template
	result.TemplateVersion = model.TemplateVersion{
		ID:          versionID,
		TemplateID:  template.ID,
		Version:     template.CurrentVersion,
		Fields:      input.Fields,
		PublishedAt: s.now(),
	}
	if err := tx.InsertTemplateVersion(ctx, template.ProjectID, result.TemplateVersion); err != nil {
		return result, err
	}
	return result, tx.SaveTemplate(ctx, template)
}

func validateTemplateFields(ctx context.Context, tx *store.Tx, projectID model.ID, fields []model.Field) error {
	catalogIDs, err := tx.ListCatalogIDs(ctx, projectID)
	if err != nil {
		return err
	}
	fieldErrors := rules.ValidateTemplateFields(fields)
	for _, field := range fields {
		if field.CatalogID != nil && !slices.Contains(catalogIDs, *field.CatalogID) {
			fieldErrors = append(fieldErrors, model.FieldError{Field: "fields." + field.Key + ".catalogId", Code: model.FieldErrorCodeInvalid})
		}
	}
	return rejectFieldErrors(fieldErrors)
}
