package store

import "strings"

// conditions builds a WHERE clause on record_facts f.
type conditions struct {
	clauses []string
	args    []any
}

func (c *conditions) add(clause string, args ...any) {
	c.clauses = append(c.clauses, clause)
	c.args = append(c.args, args...)
}

// addKeyset selects the rows past (value, recordID) in the order of column and record id. It avoids a
// row comparison, for which MySQL does not use an index range.
func (c *conditions) addKeyset(column, operator string, value any, recordID string) {
	c.add("("+column+" "+operator+" ? OR ("+column+" = ? AND f.record_id "+operator+" ?))", value, value, recordID)
}

// addIn requires column to be one of values. No values are no condition.
func addIn[T any](c *conditions, column string, values []T) {
	if len(values) == 0 {
		return
	}
	c.clauses = append(c.clauses, column+" IN (?"+strings.Repeat(", ?", len(values)-1)+")")
	for _, value := range values {
		c.args = append(c.args, value)
	}
}

func (c *conditions) String() string {
	return strings.Join(c.clauses, " AND ")
}
