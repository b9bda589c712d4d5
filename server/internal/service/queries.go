package service

import (
	"cmp"
	"context"
	"time"

	"golang.org/x/sync/errgroup"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
	"tramo/server/internal/store"
)

const defaultQueryLimit = 50

var defaultQueryStatuses = []model.RecordStatus{model.RecordStatusSubmitted, model.RecordStatusReturned, model.RecordStatusApproved}

type queryCursor struct {
	Sort  model.QuerySort      `json:"sort"`
	After store.RecordPosition `json:"after"`
}

// RunQuery counts the matching records that the actor may see, and returns a page of them.
func (s *Service) RunQuery(ctx context.Context, actor model.Actor, request model.QueryRequest) (model.QueryResult, error) {
	var result model.QueryResult
	membership, err := requireRole(ctx, s.store.Queries, actor, request.ProjectID, model.RoleAgent)
	if err != nil {
		return result, err
	}
	_, location, err := getProjectWithLocation(ctx, s.store.Queries, request.ProjectID)
	if err != nil {
		return result, err
	}
	query, err := s.newRecordQuery(request.ProjectID, location, request.Filters)
	if err != nil {
		return result, err
	}
	query.VisibleAuthorID = getVisibleAuthorID(membership)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		result.Records, result.NextCursor, err = s.readQueryPage(ctx, query, request)
		return err
	})
	group.Go(func() (err error) {
		if getValue(request.IncludeAggregates) {
			result.Count, result.Aggregates, err = s.aggregateRecords(ctx, query, location)
		} else {
			result.Count, err = s.store.CountRecords(ctx, query)
		}
		return err
	})
	err = group.Wait()
	return result, err
}

// newRecordQuery resolves filters over the records of every author, with dates in location, the project's time zone.
func (s *Service) newRecordQuery(projectID model.ID, location *time.Location, filters model.QueryFilters) (store.RecordQuery, error) {
	query := store.RecordQuery{
		ProjectID:     projectID,
		IsExcluded:    getValue(filters.Excluded),
		AuthorIDs:     getValue(filters.AuthorIds),
		TemplateIDs:   getValue(filters.TemplateIds),
		Statuses:      getValue(filters.Statuses),
		KmFrom:        filters.KmFrom,
		KmTo:          filters.KmTo,
		CatalogValues: getValue(filters.CatalogValues),
		SearchWords:   rules.SplitSearchWords(getValue(filters.Text)),
	}
	if len(query.Statuses) == 0 {
		query.Statuses = defaultQueryStatuses
	}
	if filters.Date == nil {
		return query, nil
	}
	bounds, err := s.resolveDateFilter(*filters.Date, location)
	if filters.Date.Basis == model.DateFilterBasisApproved {
		query.Approved = &bounds
	} else {
		query.Created = bounds
	}
	return query, err
}

func (s *Service) resolveDateFilter(filter model.DateFilter, location *time.Location) (store.TimeRange, error) {
	start, end, err := rules.GetDateBounds(filter, s.now(), location)
	if err != nil {
		return store.TimeRange{}, model.NewFieldError("filters.date", model.FieldErrorCodeInvalid)
	}
	return store.TimeRange{Start: start, End: end}, nil
}

func (s *Service) readQueryPage(
	ctx context.Context, query store.RecordQuery, request model.QueryRequest,
) (records []model.Record, nextCursor *string, err error) {
	limit := *cmp.Or(request.Limit, new(defaultQueryLimit))
	if limit == 0 {
		return []model.Record{}, nil, nil
	}
	sort := cmp.Or(getValue(request.Sort), model.QuerySortNewest)
	var after *store.RecordPosition
	if request.Cursor != nil {
		cursor, isValid := decodeCursor[queryCursor](*request.Cursor)
		if !isValid || cursor.Sort != sort || !model.IsID(cursor.After.RecordID) {
			return nil, nil, model.NewFieldError("cursor", model.FieldErrorCodeInvalid)
		}
		after = &cursor.After
	}

	positions, err := s.store.ListRecordPositions(ctx, query, sort, after, limit+1)
	if err != nil {
		return nil, nil, err
	}
	if len(positions) > limit {
		positions = positions[:limit]
		cursor, err := encodeCursor(queryCursor{Sort: sort, After: positions[limit-1]})
		if err != nil {
			return nil, nil, err
		}
		nextCursor = &cursor
	}
	records, err = s.store.ListRecordsByID(ctx, query.ProjectID, store.GetRecordIDs(positions))
	return records, nextCursor, err
}

func (s *Service) aggregateRecords(
	ctx context.Context, query store.RecordQuery, location *time.Location,
) (recordCount int, aggregates *model.QueryAggregates, err error) {
	versions, err := s.store.ListTemplateVersions(ctx, query.ProjectID)
	if err != nil {
		return 0, nil, err
	}
	aggregator := rules.NewAggregator(versions, location)
	err = s.store.ScanRecordFacts(ctx, query, func(record *model.Record) {
		recordCount++
		aggregator.Add(record)
	})
	return recordCount, new(aggregator.Result()), err
}
