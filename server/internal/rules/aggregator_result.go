package rules

import (
	"cmp"
	"maps"
	"slices"

	"github.com/shopspring/decimal"

	"tramo/server/internal/model"
)

const meanDecimals = 6

var statusOrder = []model.RecordStatus{
	model.RecordStatusDraft, model.RecordStatusSubmitted, model.RecordStatusReturned, model.RecordStatusApproved,
}

// Result returns the aggregates of the records added so far, whatever their order. The total of a
// quantity is followed by its subtotals.
func (a *Aggregator) Result() model.QueryAggregates {
	result := model.QueryAggregates{
		StatusCounts:    []model.StatusCount{},
		CatalogCounts:   []model.CatalogCount{},
		NumberSummaries: []model.NumberSummary{},
		QuantityTotals:  []model.QuantityTotal{},
		WeekCounts:      buildWeekCounts(a.weeks),
		KmBins:          buildKmBins(a.kilometerPoints),
	}
	for _, status := range statusOrder {
		if count := a.statusCounts[status]; count > 0 {
			result.StatusCounts = append(result.StatusCounts, model.StatusCount{Status: status, Count: count})
		}
	}
	groups := a.listChoiceGroups()
	for _, group := range groups {
		result.CatalogCounts = append(result.CatalogCounts, model.CatalogCount{
			TemplateID: group.column.templateID,
			FieldKey:   group.column.fieldKey,
			Code:       group.code,
			Label:      group.label,
			Count:      group.count,
		})
	}
	for _, column := range a.all.numbers {
		if column.total.count == 0 {
			continue
		}
		result.NumberSummaries = append(result.NumberSummaries, column.buildSummary())
		if column.unit != "" {
			result.QuantityTotals = append(result.QuantityTotals, column.buildTotals(groups)...)
		}
	}
	return result
}

// listChoiceGroups orders the groups by column, then by descending count.
func (a *Aggregator) listChoiceGroups() []*choiceGroup {
	var groups []*choiceGroup
	for _, column := range a.all.choices {
		groups = append(groups, slices.SortedFunc(maps.Values(column.groups), func(x, y *choiceGroup) int {
			return cmp.Or(y.count-x.count, cmp.Compare(x.code, y.code))
		})...)
	}
	return groups
}

func (c *numberColumn) buildSummary() model.NumberSummary {
	sum := c.total.approved.total().Add(c.total.unapproved.total())
	return model.NumberSummary{
		TemplateID: c.templateID,
		FieldKey:   c.fieldKey,
		Count:      c.total.count,
		Sum:        sum.String(),
		Mean:       sum.DivRound(decimal.NewFromInt(int64(c.total.count)), meanDecimals).String(),
		Min:        convertToDecimal(c.minimum),
		Max:        convertToDecimal(c.maximum),
	}
}

func (c *numberColumn) buildTotals(groups []*choiceGroup) []model.QuantityTotal {
	totals := []model.QuantityTotal{c.buildTotal(&c.total)}
	for _, group := range groups {
		if subtotal := c.subtotals[group]; subtotal != nil {
			total := c.buildTotal(subtotal)
			total.GroupFieldKey, total.Code, total.Label = new(group.column.fieldKey), new(group.code), new(group.label)
			totals = append(totals, total)
		}
	}
	return totals
}

func (c *numberColumn) buildTotal(q *quantity) model.QuantityTotal {
	return model.QuantityTotal{
		TemplateID: c.templateID,
		FieldKey:   c.fieldKey,
		Unit:       c.unit,
		Approved:   q.approved.total().String(),
		Unapproved: q.unapproved.total().String(),
	}
}
