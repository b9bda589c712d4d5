package rules

import (
	"maps"
	"math"
	"regexp"
	"slices"
	"time"

	"tramo/server/internal/model"
)

var (
	timePattern = regexp.MustCompile(`^([01]\d|2[0-3]):[0-5]\d$`)
	invalid     = violation{code: model.FieldErrorCodeInvalid}
)

// ValidateRecord returns at most one error per field, in form order. A draft may be incomplete, so
// it is checked only for types and limits. Hidden fields are not checked, and neither is whether a
// catalog holds a code.
func ValidateRecord(fields []model.Field, input model.RecordInput) []model.FieldError {
	isDraft := input.Status == model.RecordInputStatusDraft
	content, hiddenKeys := evaluateFields(fields, input)

	unknownKeys := map[string]bool{}
	for key := range content.Values {
		unknownKeys[key] = true
	}
	photoCounts := map[string]float64{}
	for _, photo := range content.Photos {
		photoCounts[photo.FieldKey]++
		unknownKeys[photo.FieldKey] = true
	}

	errs := validateKilometerRange(content.Km, content.KmEnd, isDraft)
	for _, field := range fields {
		delete(unknownKeys, field.Key)
		if hiddenKeys[field.Key] {
			continue
		}
		checkField := checkValueField
		if holdsPhotos(field) {
			checkField = checkPhotoField
		}
		errs.add("values."+field.Key, checkField(field, content.Values[field.Key], photoCounts[field.Key], isDraft))
	}
	for _, key := range slices.Sorted(maps.Keys(unknownKeys)) {
		errs.add("values."+key, violation{code: model.FieldErrorCodeUnknownField})
	}
	errs.add("photos", checkPhotoIDs(content.Photos))
	return errs
}

// ValidateReview requires a comment to return a record.
func ValidateReview(input model.ReviewInput) []model.FieldError {
	checkComment := checkLength
	if input.Decision == model.ReviewInputDecisionReturn {
		checkComment = checkRequiredText
	}
	var errs errorList
	errs.add("comment", checkComment(getValueOr(input.Comment, ""), MaxTextLength))
	return errs
}

func holdsPhotos(field model.Field) bool {
	return field.Type == model.FieldTypePhoto || field.Type == model.FieldTypeSignature
}

// getPhotoCountRange applies the Min of a photo field whether or not the field is required.
func getPhotoCountRange(field model.Field) (minimum, maximum float64) {
	if field.Required {
		minimum = 1
	}
	if field.Type == model.FieldTypeSignature {
		return minimum, 1
	}
	return max(getValueOr(field.Min, 0), minimum), getValueOr(field.Max, DefaultMaxPhotoCount)
}

func validateKilometerRange(km, kmEnd *float64, isDraft bool) errorList {
	var errs errorList
	if km != nil {
		errs.add("km", checkRange(*km, 0, MaxKm))
	} else {
		errs.add("km", checkCondition(kmEnd == nil || isDraft, model.FieldErrorCodeRequired))
	}
	if kmEnd != nil {
		minimum := 0.0
		if !isDraft {
			minimum = max(getValueOr(km, 0), 0)
		}
		errs.add("kmEnd", checkRange(*kmEnd, minimum, MaxKm))
	}
	return errs
}

func checkPhotoIDs(photos []model.PhotoInput) violation {
	if len(photos) > MaxRecordPhotoCount {
		return violation{code: model.FieldErrorCodeTooManyPhotos, limit: new(float64(MaxRecordPhotoCount))}
	}
	return checkUnique(photos, func(photo model.PhotoInput) string { return photo.ID })
}

func checkUnique[T any](items []T, getKey func(T) string) violation {
	keys := make(map[string]bool, len(items))
	for _, item := range items {
		keys[getKey(item)] = true
	}
	return checkCondition(len(keys) == len(items), model.FieldErrorCodeDuplicate)
}

func checkPhotoField(field model.Field, value model.FieldValue, photoCount float64, isDraft bool) violation {
	minimum, maximum := getPhotoCountRange(field)
	switch {
	case !isEmptyValue(value):
		return invalid
	case photoCount > maximum:
		return violation{code: model.FieldErrorCodeTooManyPhotos, limit: &maximum}
	case photoCount >= minimum || isDraft:
		return violation{}
	case field.Type == model.FieldTypeSignature:
		return violation{code: model.FieldErrorCodeRequired}
	default:
		return violation{code: model.FieldErrorCodeTooFewPhotos, limit: &minimum}
	}
}

func checkValueField(field model.Field, value model.FieldValue, photoCount float64, isDraft bool) violation {
	if photoCount > 0 {
		return invalid
	}
	if isEmptyValue(value) {
		return checkCondition(!field.Required || isDraft, model.FieldErrorCodeRequired)
	}
	// Each case requires that the property of the field's type is the only one that is set.
	switch {
	case field.Type == model.FieldTypeText && value == model.FieldValue{Text: value.Text}:
		return checkLength(*value.Text, MaxTextLength)
	case field.Type == model.FieldTypeNumber && value == model.FieldValue{Number: value.Number}:
		return checkNumber(field, *value.Number, isDraft)
	case field.Type == model.FieldTypeDate && value == model.FieldValue{Date: value.Date}:
		_, err := time.Parse(time.DateOnly, *value.Date)
		return checkCondition(err == nil, model.FieldErrorCodeInvalid)
	case field.Type == model.FieldTypeTime && value == model.FieldValue{Time: value.Time}:
		return checkCondition(timePattern.MatchString(*value.Time), model.FieldErrorCodeInvalid)
	case field.Type == model.FieldTypeList && value == model.FieldValue{Choices: value.Choices}:
		return checkCondition(len(*value.Choices) == 1, model.FieldErrorCodeInvalid)
	case field.Type == model.FieldTypeMultiList && value == model.FieldValue{Choices: value.Choices}:
		return checkUnique(*value.Choices, func(choice model.CatalogChoice) string { return choice.Code })
	case field.Type == model.FieldTypeCoordinates && value == model.FieldValue{Position: value.Position}:
		return checkPosition(*value.Position)
	default:
		return invalid
	}
}

func checkNumber(field model.Field, number float64, isDraft bool) violation {
	if isDraft {
		return checkRange(number, -MaxNumber, MaxNumber)
	}
	return checkRange(number, getValueOr(field.Min, -MaxNumber), getValueOr(field.Max, MaxNumber))
}

func checkPosition(position model.Position) violation {
	if math.Abs(position.Lat) > 90 {
		return violation{code: model.FieldErrorCodeLatitudeOutOfRange}
	}
	return checkCondition(math.Abs(position.Lng) <= 180, model.FieldErrorCodeLongitudeOutOfRange)
}
