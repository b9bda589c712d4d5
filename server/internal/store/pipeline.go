package store

import (
	"cmp"
	"context"
	"database/sql/driver"
	"errors"
	"slices"
	"strings"

	"github.com/jmoiron/sqlx"
)

// maxPacketBytes keeps a round trip far below max_allowed_packet, whose default is 16 MB on MariaDB.
// A larger row is sent alone.
const maxPacketBytes = 1 << 20

// pipeline collects statements that are sent together, in one round trip per maxPacketBytes. They run
// in order, each with its own snapshot, and an error skips the rest.
type pipeline struct {
	statements []statement
	err        error
}

type statement struct {
	text string
	args []any
	// destination is nil unless the statement is a query.
	destination any
}

// exec adds a statement. Each slice argument, which must not be empty, is expanded for IN (?).
func (p *pipeline) exec(text string, args ...any) {
	p.list(nil, text, args...)
}

// list is exec for a query, whose rows are scanned into destination, a pointer to a slice of structs.
func (p *pipeline) list(destination any, query string, args ...any) {
	query, args, err := sqlx.In(query, args...)
	p.statements, p.err = append(p.statements, statement{query, args, destination}), errors.Join(p.err, err)
}

// insertRows adds text, an INSERT with one %s in place of its tuples, as often as rows require.
func (p *pipeline) insertRows(text string, rows [][]any) {
	// The size of a pointer or a JSON argument is known only once it is converted.
	for _, row := range rows {
		for index, arg := range row {
			value, err := driver.DefaultParameterConverter.ConvertValue(arg)
			row[index], p.err = value, cmp.Or(p.err, err)
		}
	}
	for _, packetRows := range splitIntoPackets(rows, estimateByteCount) {
		tuple := "(?" + strings.Repeat(", ?", len(rows[0])-1) + ")"
		tuples := tuple + strings.Repeat(", "+tuple, len(packetRows)-1)
		p.statements = append(p.statements, statement{text: strings.Replace(text, "%s", tuples, 1), args: slices.Concat(packetRows...)})
	}
}

// insertRows runs a pipeline of one pipeline.insertRows.
func (tx *Tx) insertRows(ctx context.Context, text string, rows [][]any) error {
	var p pipeline
	p.insertRows(text, rows)
	return tx.runPipeline(ctx, &p)
}

func (tx *Tx) runPipeline(ctx context.Context, p *pipeline) error {
	if p.err != nil {
		return p.err
	}
	for _, packet := range splitIntoPackets(p.statements, func(s statement) int { return estimateByteCount(s.args) }) {
		if err := tx.sendStatements(ctx, packet); err != nil {
			return err
		}
	}
	return nil
}

func (tx *Tx) sendStatements(ctx context.Context, statements []statement) error {
	var texts []string
	var args, destinations []any
	for _, s := range statements {
		texts, args = append(texts, s.text), append(args, s.args...)
		if s.destination != nil {
			destinations = append(destinations, s.destination)
		}
	}
	text := strings.Join(texts, ";\n")
	if len(destinations) == 0 {
		_, err := tx.db.ExecContext(ctx, text, args...)
		return err
	}
	rows, err := tx.db.QueryxContext(ctx, text, args...)
	if err != nil {
		return err
	}
	defer rows.Close()
	for index, destination := range destinations {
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

// splitIntoPackets groups consecutive items that fit in maxPacketBytes. No group is empty.
func splitIntoPackets[T any](items []T, measure func(T) int) [][]T {
	var packets [][]T
	start, byteCount := 0, 0
	for index, item := range items {
		itemByteCount := measure(item)
		if index > start && byteCount+itemByteCount > maxPacketBytes {
			packets, start, byteCount = append(packets, items[start:index]), index, 0
		}
		byteCount += itemByteCount
	}
	if start < len(items) {
		packets = append(packets, items[start:])
	}
	return packets
}

// estimateByteCount returns the size of args in a statement, without escape characters.
func estimateByteCount(args []any) int {
	const maxScalarBytes = 32
	byteCount := maxScalarBytes * len(args)
	for _, arg := range args {
		switch value := arg.(type) {
		case string:
			byteCount += len(value)
		case []byte:
			byteCount += len(value)
		}
	}
	return byteCount
}
