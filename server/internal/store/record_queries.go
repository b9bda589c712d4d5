package store

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
)

// RecordQuery selects the records of a project that satisfy every filter. An empty filter matches all.
type RecordQuery struct {
	ProjectID  model.ID
	IsExcluded bool
	// VisibleAuthorID restricts an agent to their own records, whatever AuthorIDs holds.
	VisibleAuthorID *model.ID
	RecordIDs       []model.ID
	AuthorIDs       []model.ID
	TemplateIDs     []model.ID
	Statuses        []model.RecordStatus
	Created         TimeRange
	// Approved, when set, also requires that the record is approved.
	Approved      *TimeRange
	KmFrom        *float64
	KmTo          *float64
	CatalogValues []model.CatalogFilter
	SearchWords   []string
}

// TimeRange is Start <= t < End. A zero bound is open.
type TimeRange struct {
	Start time.Time
	End   time.Time
}

// RecordPosition holds the sort keys of a record.
type RecordPosition struct {
	RecordKey
	Km *float64 `json:"km,omitempty"`
}

func (r TimeRange) addTo(where *conditions, column string) {
	if !r.Start.IsZero() {
		where.add(column+` >= ?`, clampToDatetime(r.Start))
	}
	if !r.End.IsZero() {
		where.add(column+` < ?`, clampToDatetime(r.End))
	}
}

// clampToDatetime moves instant into the years that a DATETIME supports.
func clampToDatetime(instant time.Time) time.Time {
	const minYear, maxYear = 1000, 9999
	return instant.AddDate(min(max(instant.Year(), minYear), maxYear)-instant.Year(), 0, 0)
}

func (query RecordQuery) buildConditions() conditions {
	var where conditions
	where.add(`f.project_id = ? AND f.is_excluded = ?`, query.ProjectID, query.IsExcluded)
	if query.VisibleAuthorID != nil {
		where.add(`f.author_id = ?`, *query.VisibleAuthorID)
	}
	addIn(&where, "f.record_id", query.RecordIDs)
	addIn(&where, "f.author_id", query.AuthorIDs)
	addIn(&where, "f.template_id", query.TemplateIDs)
	addIn(&where, "f.status", query.Statuses)
	query.Created.addTo(&where, "f.created_at")
	if query.Approved != nil {
		where.add(`f.approved_at IS NOT NULL`)
		query.Approved.addTo(&where, "f.approved_at")
	}
	if query.KmFrom != nil || query.KmTo != nil {
		from, to := *cmp.Or(query.KmFrom, new(0.0)), *cmp.Or(query.KmTo, new(float64(rules.MaxKm)))
		// Each alternative is one range of record_facts_by_km_range.
		where.add(`((f.km_end IS NULL AND f.km BETWEEN ? AND ?) OR (f.km_end >= ? AND f.km <= ?))`, from, to, from, to)
	}
	for index, filter := range query.CatalogValues {
		if len(filter.Codes) == 0 {
			continue
		}
		var choice conditions
		choice.add(`c.project_id = ? AND c.field_key = ?`, query.ProjectID, filter.FieldKey)
		addIn(&choice, "c.code", filter.Codes)
		where.add(fmt.Sprintf(`(f.created_at, f.record_id) IN (
			SELECT /*+ QB_NAME(choice%d) */ c.created_at, c.record_id FROM record_choices c WHERE %s)`, index, choice.String()),
			choice.args...)
	}
	if len(query.SearchWords) > 0 {
		var text conditions
		text.add(`t.project_id = ?`, query.ProjectID)
		query.Created.addTo(&text, "t.created_at")
		for _, word := range query.SearchWords {
			text.add(`LOCATE(?, t.search_text) > 0`, []byte(word))
		}
		where.add(`(f.created_at, f.record_id) IN (
			SELECT /*+ QB_NAME(search) */ t.created_at, t.record_id FROM record_texts t WHERE `+text.String()+`)`, text.args...)
	}
	return where
}

// hasFactsIndex reports whether a filter other than the creation date narrows record_facts by an index.
func (query RecordQuery) hasFactsIndex() bool {
	return query.VisibleAuthorID != nil || len(query.AuthorIDs)+len(query.TemplateIDs)+len(query.RecordIDs) > 0 ||
		query.IsExcluded || len(query.Statuses) == 1 || query.Approved != nil || query.KmFrom != nil || query.KmTo != nil
}

// getJoinHint makes a statement that reads every match start from record_choices when no other index
// applies. That table's key covers the creation date too, but MySQL misjudges the status filter and
// would scan all facts of the date range. MariaDB ignores the hint.
func (query RecordQuery) getJoinHint() string {
	if len(query.CatalogValues) == 1 && !query.hasFactsIndex() {
		return `/*+ JOIN_PREFIX(c@choice0) */`
	}
	return query.getSearchJoinHint()
}

// getSearchJoinHint makes a search that no index narrows scan record_texts, which takes a third of the
// time of looking up the text of each fact.
func (query RecordQuery) getSearchJoinHint() string {
	if len(query.SearchWords) > 0 && len(query.CatalogValues) == 0 && !query.hasFactsIndex() {
		return `/*+ JOIN_PREFIX(t@search) */`
	}
	return ""
}

// CountRecords counts the matches of query.
func (q *Queries) CountRecords(ctx context.Context, query RecordQuery) (int, error) {
	where := query.buildConditions()
	var recordCount int
	err := q.get(ctx, &recordCount, `SELECT `+query.getJoinHint()+` COUNT(*) FROM record_facts f WHERE `+where.String(), where.args...)
	return recordCount, err
}

// ListRecordIDs returns the first matches of query, newest first.
func (q *Queries) ListRecordIDs(ctx context.Context, query RecordQuery, limit int) ([]model.ID, error) {
	positions, err := q.ListRecordPositions(ctx, query, model.QuerySortNewest, nil, limit)
	return GetRecordIDs(positions), err
}

// GetRecordIDs returns the record id of each position.
func GetRecordIDs(positions []RecordPosition) []model.ID {
	recordIDs := make([]model.ID, len(positions))
	for index, position := range positions {
		recordIDs[index] = position.RecordID
	}
	return recordIDs
}

// ListRecordPositions returns the first matches of query that follow after, which can be nil, in sort.
func (q *Queries) ListRecordPositions(
	ctx context.Context, query RecordQuery, sort model.QuerySort, after *RecordPosition, limit int,
) ([]RecordPosition, error) {
	direction, operator := "DESC", "<"
	if sort == model.QuerySortOldest || sort == model.QuerySortKmAscending {
		direction, operator = "ASC", ">"
	}
	isByCreation := sort == model.QuerySortNewest || sort == model.QuerySortOldest
	if isByCreation && len(query.CatalogValues) == 1 && len(query.CatalogValues[0].Codes) == 1 && !query.hasFactsIndex() {
		return q.listChoicePositions(ctx, query, direction, operator, after, limit)
	}
	var positions []RecordPosition
	appendPositions := func(where conditions, columns, orderPrefix string) error {
		var rows []RecordPosition
		err := q.list(ctx, &rows,
			`SELECT `+query.getSearchJoinHint()+` `+columns+` FROM record_facts f
			WHERE `+where.String()+` ORDER BY `+orderPrefix+`f.record_id `+direction+` LIMIT ?`,
			append(where.args, limit-len(positions))...)
		positions = append(positions, rows...)
		return err
	}

	if isByCreation {
		where := query.buildConditions()
		if after != nil {
			where.addKeyset("f.created_at", operator, after.CreatedAt, after.RecordID)
		}
		err := appendPositions(where, "f.record_id, f.created_at", "f.created_at "+direction+", ")
		return positions, err
	}

	// Records without a km sort last in both directions, which one index scan cannot give.
	isPastLastKm := after != nil && after.Km == nil
	if !isPastLastKm {
		where := query.buildConditions()
		where.add(`f.km IS NOT NULL`)
		if after != nil {
			where.addKeyset("f.km", operator, *after.Km, after.RecordID)
		}
		if err := appendPositions(where, "f.record_id, f.km", "f.km "+direction+", "); err != nil || len(positions) == limit {
			return positions, err
		}
	}
	where := query.buildConditions()
	where.add(`f.km IS NULL`)
	if isPastLastKm {
		where.add(`f.record_id `+operator+` ?`, after.RecordID)
	}
	err := appendPositions(where, "f.record_id", "")
	return positions, err
}

// listChoicePositions reads the records of one catalog item in the order of record_choices, and so stops
// at limit. Ordered by the same columns of record_facts, MySQL would read and sort every match.
func (q *Queries) listChoicePositions(
	ctx context.Context, query RecordQuery, direction, operator string, after *RecordPosition, limit int,
) ([]RecordPosition, error) {
	filter := query.CatalogValues[0]
	query.CatalogValues = nil
	where := query.buildConditions()
	where.add(`c.field_key = ? AND c.code = ?`, filter.FieldKey, filter.Codes[0])
	if after != nil {
		where.addKeyset("c.created_at", operator, after.CreatedAt, after.RecordID)
	}
	var positions []RecordPosition
	err := q.list(ctx, &positions, `
		SELECT c.record_id, c.created_at FROM record_choices c STRAIGHT_JOIN record_facts f
			ON f.project_id = c.project_id AND f.created_at = c.created_at AND f.record_id = c.record_id
		WHERE `+where.String()+` ORDER BY c.created_at `+direction+`, c.record_id `+direction+` LIMIT ?`, append(where.args, limit)...)
	return positions, err
}

// ScanRecordFacts calls visit for each match of query, in no order. The record is reused between calls
// and holds only TemplateVersionID, Status, Km, CreatedAt and the numbers and choices of Values.
func (q *Queries) ScanRecordFacts(ctx context.Context, query RecordQuery, visit func(*model.Record)) error {
	where := query.buildConditions()
	rows, err := q.db.QueryContext(ctx, `
		SELECT `+query.getJoinHint()+` f.template_version_id, f.status, f.km, f.created_at, f.aggregated_values
		FROM record_facts f WHERE `+where.String(), where.args...)
	if err != nil {
		return err
	}
	defer rows.Close()

	record := model.Record{Values: model.FieldValues{}}
	var encodedValues string
	for rows.Next() {
		if err := rows.Scan(&record.TemplateVersionID, &record.Status, &record.Km, &record.CreatedAt, &encodedValues); err != nil {
			return err
		}
		if err := decodeAggregatedValues(encodedValues, record.Values); err != nil {
			return err
		}
		visit(&record)
	}
	return rows.Err()
}
