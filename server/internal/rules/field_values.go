package rules

import (
	"math"
	"slices"

	"github.com/shopspring/decimal"

	"tramo/server/internal/model"
)

// NormalizeContent returns input as it is stored: without empty values or the values and photos of
// hidden fields, and with formulas recomputed. Values of unknown keys stay, so that ValidateRecord
// rejects them instead of losing them.
func NormalizeContent(fields []model.Field, input model.RecordInput) model.RecordInput {
	content, _ := evaluateFields(fields, input)
	return content
}

// evaluateFields needs one pass, because a condition or formula refers only to earlier fields.
func evaluateFields(fields []model.Field, input model.RecordInput) (content model.RecordInput, hiddenKeys map[string]bool) {
	values := make(model.FieldValues, len(input.Values))
	for key, value := range input.Values {
		if !isEmptyValue(value) {
			values[key] = value
		}
	}
	hiddenKeys = map[string]bool{}
	for _, field := range fields {
		switch {
		case field.Condition != nil && !isConditionMet(*field.Condition, values[field.Condition.FieldKey]):
			hiddenKeys[field.Key] = true
			delete(values, field.Key)
		case field.Formula != nil:
			delete(values, field.Key)
			if number, hasResult := computeFormula(*field.Formula, values); hasResult {
				values[field.Key] = model.FieldValue{Number: &number}
			}
		}
	}
	input.Values = values
	input.Photos = slices.DeleteFunc(slices.Clone(input.Photos), func(photo model.PhotoInput) bool {
		return hiddenKeys[photo.FieldKey]
	})
	return input, hiddenKeys
}

func isEmptyValue(value model.FieldValue) bool {
	return isBlank(getValueOr(value.Text, "")) &&
		value.Number == nil &&
		getValueOr(value.Date, "") == "" &&
		getValueOr(value.Time, "") == "" &&
		len(getValueOr(value.Choices, nil)) == 0 &&
		value.Position == nil
}

// isConditionMet is false for an empty or hidden source, so a field appears only after an answer.
func isConditionMet(condition model.Condition, source model.FieldValue) bool {
	if choices := getValueOr(source.Choices, nil); len(choices) > 0 {
		isChosen := slices.ContainsFunc(choices, func(choice model.CatalogChoice) bool {
			return choice.Code == getValueOr(condition.Code, "")
		})
		if isChosen {
			return condition.Operator == model.ConditionOperatorIs
		}
		return condition.Operator == model.ConditionOperatorIsNot
	}
	if source.Number == nil || condition.Number == nil {
		return false
	}
	switch condition.Operator {
	case model.ConditionOperatorIs:
		return *source.Number == *condition.Number
	case model.ConditionOperatorIsNot:
		return *source.Number != *condition.Number
	case model.ConditionOperatorAbove:
		return *source.Number > *condition.Number
	case model.ConditionOperatorBelow:
		return *source.Number < *condition.Number
	default:
		return false
	}
}

func computeFormula(formula model.Formula, values model.FieldValues) (number float64, hasResult bool) {
	combine, identity := decimal.Decimal.Add, 0.0
	if formula.Operator == model.FormulaOperatorProduct {
		combine, identity = decimal.Decimal.Mul, 1.0
	}
	result := decimal.NewFromFloat(getValueOr(formula.Constant, identity))
	for _, key := range formula.FieldKeys {
		operand := values[key].Number
		if operand == nil {
			return 0, false
		}
		result = combine(result, decimal.NewFromFloat(*operand))
	}
	number = result.Round(int32(formula.Decimals)).InexactFloat64() //nolint:gosec // Decimals is at most MaxFormulaDecimals.
	// Only operands above MaxNumber overflow, and validation rejects those.
	return number, !math.IsInf(number, 0)
}
