package service

import (
	"context"
	"maps"
	"slices"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/store"
)

func (s *Service) loadJobDocument(ctx context.Context, job store.Deliverable) (*report.Document, error) {
	project, err := s.store.GetProject(ctx, job.ProjectID)
	if err != nil {
		return nil, err
	}
	recordIDs, err := s.store.GetDeliverableRecordIDs(ctx, job.ID)
	if err != nil {
		return nil, err
	}
	document, err := s.loadDocument(ctx, project.Project, job.QueryFilters, recordIDs)
	if err != nil {
		return nil, err
	}
	if len(document.Records) == 0 {
		return nil, model.NewError(model.ProblemCodeNoRecords, "every record of deliverable %s was deleted", job.ID)
	}
	if err := s.requireRecordsStillMatch(ctx, job, document); err != nil {
		return nil, err
	}
	photoURLPrefix := s.buildShareURL(job.ID) + "/photos/"
	document.BuildPhotoURL = func(photoID model.ID) string { return photoURLPrefix + photoID }
	return document, nil
}

// loadDocument reads the records first, so that every template version that they use is listed.
func (s *Service) loadDocument(ctx context.Context, project model.Project, filters model.QueryFilters, recordIDs []model.ID) (*report.Document, error) {
	input := report.Input{Project: project, Filters: filters, GeneratedAt: s.now()}
	var err error
	if input.Records, err = s.store.ListDeliverableSources(ctx, project.ID, recordIDs); err != nil {
		return nil, err
	}
	if input.Templates, err = s.store.ListTemplates(ctx, project.ID); err != nil {
		return nil, err
	}
	if input.Versions, err = s.store.ListTemplateVersions(ctx, project.ID); err != nil {
		return nil, err
	}
	if err := s.loadFilterNames(ctx, &input); err != nil {
		return nil, err
	}
	return report.NewDocument(input)
}

// loadFilterNames reads the names of the agents and catalog items that the filters refer to.
func (s *Service) loadFilterNames(ctx context.Context, input *report.Input) error {
	if input.Filters.AuthorIds != nil {
		memberships, err := s.store.ListProjectMemberships(ctx, input.Project.ID)
		if err != nil {
			return err
		}
		input.MemberNames = map[model.ID]string{}
		for _, membership := range memberships {
			if membership.UserID != nil && membership.DisplayName != nil {
				input.MemberNames[*membership.UserID] = *membership.DisplayName
			}
		}
	}
	items, err := s.store.FindCatalogItems(ctx, listFilteredCatalogItems(input))
	input.CatalogItems = slices.Collect(maps.Values(items))
	return err
}

func listFilteredCatalogItems(input *report.Input) []store.CatalogItemKey {
	keys := map[store.CatalogItemKey]bool{}
	for _, filter := range getValue(input.Filters.CatalogValues) {
		for _, version := range input.Versions {
			index := slices.IndexFunc(version.Fields, func(field model.Field) bool { return field.Key == filter.FieldKey })
			if index < 0 || version.Fields[index].CatalogID == nil {
				continue
			}
			for _, code := range filter.Codes {
				keys[store.CatalogItemKey{CatalogID: *version.Fields[index].CatalogID, Code: code}] = true
			}
		}
	}
	return slices.Collect(maps.Keys(keys))
}
