package service

import (
	"context"
	"maps"
	"slices"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/rules"
	"tramo/server/internal/store"
)

// Limits of one deliverable.
const (
	maxDeliverableRecordCount = 2000
	maxPDFPhotoCount          = 40_000
)

// recordSelection is what the filters of a deliverable match.
type recordSelection struct {
	location   *time.Location
	membership store.Membership
	// filters has days in place of a date preset, so that it means the same on a later day.
	filters     model.QueryFilters
	recordCount int
	// recordIDs is empty, and document has no records, when recordCount is over the limit.
	recordIDs []model.ID
	document  *report.Document
}

// PreviewDeliverable counts what a deliverable would hold and what its status filter leaves out.
func (s *Service) PreviewDeliverable(ctx context.Context, actor model.Actor, request model.DeliverablePreviewRequest) (model.DeliverablePreview, error) {
	selection, err := s.selectRecords(ctx, actor, request.ProjectID, request.QueryFilters)
	if err != nil {
		return model.DeliverablePreview{}, err
	}
	counts := report.Count(selection.document.Sections...)
	preview := model.DeliverablePreview{
		RecordCount:             selection.recordCount,
		PhotoCount:              counts.Photos,
		MissingPhotoCount:       counts.MissingPhotos,
		WithoutCoordinatesCount: counts.WithoutCoordinates,
	}
	if preview.OmittedSubmittedCount, err = s.countOmittedRecords(ctx, selection, model.RecordStatusSubmitted); err != nil {
		return model.DeliverablePreview{}, err
	}
	preview.OmittedReturnedCount, err = s.countOmittedRecords(ctx, selection, model.RecordStatusReturned)
	return preview, err
}

func (s *Service) countOmittedRecords(ctx context.Context, selection recordSelection, status model.RecordStatus) (int, error) {
	filters := selection.filters
	if statuses := getValue(filters.Statuses); len(statuses) == 0 || slices.Contains(statuses, status) {
		return 0, nil
	}
	filters.Statuses = &[]model.RecordStatus{status}
	query, err := s.newRecordQuery(selection.membership, selection.location, filters)
	if err != nil {
		return 0, err
	}
	return s.store.CountRecords(ctx, query)
}

func (s *Service) selectRecords(ctx context.Context, actor model.Actor, projectID model.ID, filters model.QueryFilters) (recordSelection, error) {
	membership, err := requireRole(ctx, s.store.Queries, actor, projectID, model.RoleSupervisor)
	if err != nil {
		return recordSelection{}, err
	}
	project, err := s.store.GetProject(ctx, projectID)
	if err != nil {
		return recordSelection{}, err
	}
	location, err := time.LoadLocation(project.TimeZone)
	if err != nil {
		return recordSelection{}, err
	}
	if date := filters.Date; date != nil && date.Preset != nil {
		from, to := rules.ResolveDateRange(*date, s.now(), location)
		filters.Date = &model.DateFilter{Basis: date.Basis, From: &from, To: &to}
	}
	selection := recordSelection{location: location, membership: membership, filters: filters}
	query, err := s.newRecordQuery(membership, location, filters)
	if err != nil {
		return selection, err
	}
	if selection.recordIDs, err = s.store.ListRecordIDs(ctx, query, maxDeliverableRecordCount+1); err != nil {
		return selection, err
	}
	if selection.recordCount = len(selection.recordIDs); selection.recordCount > maxDeliverableRecordCount {
		selection.recordIDs = nil
		if selection.recordCount, err = s.store.CountRecords(ctx, query); err != nil {
			return selection, err
		}
	}
	selection.document, err = s.loadDocument(ctx, project.Project, filters, selection.recordIDs)
	return selection, err
}

func (selection recordSelection) checkLimits(format model.DeliverableFormat) error {
	newLimitError := func(code model.ProblemCode, subject string, count, limit int) error {
		rejection := model.NewError(code, "the filters match %d %s, the limit is %d", count, subject, limit)
		rejection.Count, rejection.Limit = &count, &limit
		return rejection
	}
	photoCount := report.Count(selection.document.Sections...).Photos
	switch {
	case selection.recordCount > maxDeliverableRecordCount:
		return newLimitError(model.ProblemCodeTooManyRecords, "records", selection.recordCount, maxDeliverableRecordCount)
	case len(selection.document.Records) == 0:
		rejection := model.NewError(model.ProblemCodeNoRecords, "the filters match no records")
		rejection.Count = new(0)
		return rejection
	case format == model.DeliverableFormatPdf && photoCount > maxPDFPhotoCount:
		return newLimitError(model.ProblemCodeTooManyPhotos, "photos", photoCount, maxPDFPhotoCount)
	default:
		return nil
	}
}

// loadDocument reads the records first, so that every template version that they use is listed.
func (s *Service) loadDocument(ctx context.Context, project model.Project, filters model.QueryFilters, recordIDs []model.ID) (*report.Document, error) {
	input := report.Input{Project: project, Filters: filters, GeneratedAt: s.now()}
	var err error
	if input.Records, err = s.store.ListRecordsByID(ctx, project.ID, recordIDs); err != nil {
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
