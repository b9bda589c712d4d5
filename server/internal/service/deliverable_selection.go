package service

import (
	"context"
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
	// maxDeliverableContentBytes bounds the stored size of the records, which a job holds in memory.
	maxDeliverableContentBytes = 48_000_000
)

// Limits of a small job. Its photos are about 10 MB of print renditions, which render within a second.
const (
	maxSmallJobPhotoCount   = 80
	maxSmallJobContentBytes = 8_000_000
)

// recordSelection is what the filters of a deliverable match.
type recordSelection struct {
	location  *time.Location
	projectID model.ID
	// filters has days in place of a date preset, so that it means the same on a later day.
	filters      model.QueryFilters
	recordCount  int
	contentBytes int
	// recordIDs is empty, and document has no records, when recordCount or contentBytes is over its limit.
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
	query, err := s.newRecordQuery(selection.projectID, selection.location, filters)
	if err != nil {
		return 0, err
	}
	return s.store.CountRecords(ctx, query)
}

func (s *Service) selectRecords(ctx context.Context, actor model.Actor, projectID model.ID, filters model.QueryFilters) (recordSelection, error) {
	if _, err := requireRole(ctx, s.store.Queries, actor, projectID, model.RoleSupervisor); err != nil {
		return recordSelection{}, err
	}
	project, location, err := getProjectWithLocation(ctx, s.store.Queries, projectID)
	if err != nil {
		return recordSelection{}, err
	}
	if date := filters.Date; date != nil && date.Preset != nil {
		from, to := rules.ResolveDateRange(*date, s.now(), location)
		filters.Date = &model.DateFilter{Basis: date.Basis, From: &from, To: &to}
	}
	selection := recordSelection{location: location, projectID: projectID, filters: filters}
	query, err := s.newRecordQuery(projectID, location, filters)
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
	if selection.contentBytes, err = s.store.MeasureRecords(ctx, selection.recordIDs); err != nil {
		return selection, err
	}
	if selection.contentBytes > maxDeliverableContentBytes {
		selection.recordIDs = nil
	}
	selection.document, err = s.loadDocument(ctx, project, filters, selection.recordIDs)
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
	case selection.contentBytes > maxDeliverableContentBytes:
		return newLimitError(model.ProblemCodeTooMuchContent, "bytes of records", selection.contentBytes, maxDeliverableContentBytes)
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

// isLarge selects the queue whose jobs run one at a time.
func (selection recordSelection) isLarge(format model.DeliverableFormat) bool {
	hasManyPhotos := format == model.DeliverableFormatPdf && report.Count(selection.document.Sections...).Photos > maxSmallJobPhotoCount
	return hasManyPhotos || selection.contentBytes > maxSmallJobContentBytes
}

// requireRecordsStillMatch keeps a record that was excluded or edited since the job was created from
// counting under filters that it no longer satisfies. A new status is accepted, since the files print
// the status of each record and total the approved ones apart.
func (s *Service) requireRecordsStillMatch(ctx context.Context, job store.Deliverable, document *report.Document) error {
	query, err := s.newRecordQuery(job.ProjectID, document.Locale.Location, job.QueryFilters)
	if err != nil {
		return err
	}
	query.Statuses = nil
	for _, record := range document.Records {
		// An exclusion keeps updatedAt.
		if isExcluded := record.ExclusionReason != nil; isExcluded != query.IsExcluded || !record.UpdatedAt.Before(job.CreatedAt) {
			query.RecordIDs = append(query.RecordIDs, record.ID)
		}
	}
	if len(query.RecordIDs) == 0 {
		return nil
	}
	matchCount, err := s.store.CountRecords(ctx, query)
	if err == nil && matchCount < len(query.RecordIDs) {
		return model.NewError(model.ProblemCodeRecordsChanged,
			"%d records of deliverable %s no longer match its filters", len(query.RecordIDs)-matchCount, job.ID)
	}
	return err
}
