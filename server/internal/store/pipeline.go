package store

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/jmoiron/sqlx"
)

const insertBatchSize = 1000

// pipeline collects statements that are sent in one round trip. They run in order, each with its own
// snapshot, and an error skips the rest.
type pipeline struct {
	statements   []string
	args         []any
	destinations []any
	err          error
}

// exec adds a statement. Each slice argument, which must not be empty, is expanded for IN (?).
func (p *pipeline) exec(statement string, args ...any) {
	statement, args, err := sqlx.In(statement, args...)
	p.statements, p.args, p.err = append(p.statements, statement), append(p.args, args...), errors.Join(p.err, err)
}

// list is exec for a query, whose rows are scanned into destination, a pointer to a slice of structs.
func (p *pipeline) list(destination any, query string, args ...any) {
	p.exec(query, args...)
	p.destinations = append(p.destinations, destination)
}

// insertRows adds statement, an INSERT with one %s in place of its tuples, unless rows is empty.
func (p *pipeline) insertRows(statement string, rows [][]any) {
	if len(rows) == 0 {
		return
	}
	tuple := "(?" + strings.Repeat(", ?", len(rows[0])-1) + ")"
	tuples := tuple + strings.Repeat(", "+tuple, len(rows)-1)
	p.statements = append(p.statements, strings.Replace(statement, "%s", tuples, 1))
	p.args = append(p.args, slices.Concat(rows...)...)
}

func (tx *Tx) runPipeline(ctx context.Context, p *pipeline) error {
	if p.err != nil || len(p.statements) == 0 {
		return p.err
	}
	text := strings.Join(p.statements, ";\n")
	if len(p.destinations) == 0 {
		_, err := tx.db.ExecContext(ctx, text, p.args...)
		return err
	}
	rows, err := tx.db.QueryxContext(ctx, text, p.args...)
	if err != nil {
		return err
	}
	defer rows.Close()
	for index, destination := range p.destinations {
		if index > 0 && !rows.NextResultSet() {
			return cmp.Or(rows.Err(), errors.New("the pipeline returned fewer result sets than it has queries"))
		}
		if err := sqlx.StructScan(rows, destination); err != nil {
			return err
		}
	}
	// Close reports the error of a statement that follows the last query.
	return rows.Close()
}

// insertRows is pipeline.insertRows for any number of rows, with one round trip per insertBatchSize.
func (tx *Tx) insertRows(ctx context.Context, statement string, rows [][]any) error {
	for batch := range slices.Chunk(rows, insertBatchSize) {
		var p pipeline
		p.insertRows(statement, batch)
		if err := tx.runPipeline(ctx, &p); err != nil {
			return err
		}
	}
	return nil
}
