package rules

import (
	"math"

	"tramo/server/internal/model"
)

// ValidateTemplateFields returns what prevents publishing fields, in field order. It does not check
// that their catalogs exist.
func ValidateTemplateFields(fields []model.Field) []model.FieldError {
	var errs errorList
	errs.add("fields", checkCondition(len(fields) > 0, model.FieldErrorCodeRequired))
	errs.add("fields", checkLimit(len(fields) <= MaxFieldCount, model.FieldErrorCodeTooLong, MaxFieldCount))
	if len(errs) > 0 {
		return errs
	}

	earlierFields := make(map[string]model.Field, len(fields))
	requiredPhotoCount := 0.0
	for _, field := range fields {
		errs = append(errs, validateField(field, earlierFields)...)
		earlierFields[field.Key] = field
		if holdsPhotos(field) && field.Condition == nil {
			minimum, _ := getPhotoCountRange(field)
			requiredPhotoCount += minimum
		}
	}
	if len(errs) == 0 {
		// Otherwise no record could be submitted.
		errs.add("fields", checkLimit(requiredPhotoCount <= MaxRecordPhotoCount, model.FieldErrorCodeTooManyPhotos, MaxRecordPhotoCount))
	}
	return errs
}

func validateField(field model.Field, earlierFields map[string]model.Field) errorList {
	_, isDuplicate := earlierFields[field.Key]
	minViolation, maxViolation := checkBounds(field)
	prefix := "fields." + field.Key + "."

	var errs errorList
	errs.add(prefix+"key", checkCondition(!isDuplicate, model.FieldErrorCodeDuplicate))
	errs.add(prefix+"label", checkRequiredText(field.Label, MaxLabelLength))
	errs.add(prefix+"catalogId", checkCondition(!holdsChoices(field) || field.CatalogID != nil, model.FieldErrorCodeCatalogRequired))
	errs.add(prefix+"min", minViolation)
	errs.add(prefix+"max", maxViolation)
	errs.add(prefix+"unit", checkLength(getValueOr(field.Unit, ""), MaxUnitLength))
	if field.Condition != nil {
		errs.add(prefix+"condition", checkCondition(isValidCondition(*field.Condition, earlierFields), model.FieldErrorCodeInvalidCondition))
	}
	if field.Formula != nil {
		isValid := field.Type == model.FieldTypeNumber && isValidFormula(*field.Formula, earlierFields)
		errs.add(prefix+"formula", checkCondition(isValid, model.FieldErrorCodeInvalidFormula))
	}
	return errs
}

func holdsChoices(field model.Field) bool {
	return field.Type == model.FieldTypeList || field.Type == model.FieldTypeMultiList
}

func checkBounds(field model.Field) (minViolation, maxViolation violation) {
	var minimum, maximum float64
	switch field.Type {
	case model.FieldTypeNumber:
		minimum, maximum = getValueOr(field.Min, -MaxNumber), getValueOr(field.Max, MaxNumber)
		minViolation, maxViolation = checkRange(minimum, -MaxNumber, MaxNumber), checkRange(maximum, -MaxNumber, MaxNumber)
	case model.FieldTypePhoto:
		minimum, maximum = getPhotoCountRange(field)
		minViolation, maxViolation = checkPhotoCount(getValueOr(field.Min, 0), 0), checkPhotoCount(maximum, 1)
	default:
		return violation{}, violation{}
	}
	if minViolation.isPresent() || maxViolation.isPresent() {
		return minViolation, maxViolation
	}
	return checkLimit(minimum <= maximum, model.FieldErrorCodeMinAboveMax, maximum), violation{}
}

func checkPhotoCount(count, minimum float64) violation {
	if count != math.Trunc(count) {
		return invalid
	}
	return checkRange(count, minimum, MaxRecordPhotoCount)
}

func isValidCondition(condition model.Condition, earlierFields map[string]model.Field) bool {
	source := earlierFields[condition.FieldKey]
	if source.Type == model.FieldTypeNumber {
		return condition.Number != nil
	}
	isEquality := condition.Operator == model.ConditionOperatorIs || condition.Operator == model.ConditionOperatorIsNot
	return holdsChoices(source) && isEquality && getValueOr(condition.Code, "") != ""
}

func isValidFormula(formula model.Formula, earlierFields map[string]model.Field) bool {
	for _, key := range formula.FieldKeys {
		if earlierFields[key].Type != model.FieldTypeNumber {
			return false
		}
	}
	return len(formula.FieldKeys) >= 1 && len(formula.FieldKeys) <= MaxFormulaOperandCount &&
		formula.Decimals >= 0 && formula.Decimals <= MaxFormulaDecimals
}
