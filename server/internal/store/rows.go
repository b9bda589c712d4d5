package store

import (
	"context"
	"slices"
	"strings"
)

const insertBatchSize = 1000

// insertRows runs statement, an INSERT with one %s in place of its tuples, for batches of rows.
func (tx *Tx) insertRows(ctx context.Context, statement string, rows [][]any) error {
	for batch := range slices.Chunk(rows, insertBatchSize) {
		tuple := "(?" + strings.Repeat(", ?", len(batch[0])-1) + ")"
		tuples := tuple + strings.Repeat(", "+tuple, len(batch)-1)
		if _, err := tx.exec(ctx, strings.Replace(statement, "%s", tuples, 1), slices.Concat(batch...)...); err != nil {
			return err
		}
	}
	return nil
}
