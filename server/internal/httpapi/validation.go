package httpapi

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"tramo/server/internal/model"
)

// validateRequest checks the parameters and the JSON body against the OpenAPI document, since the
// generated code checks neither required properties nor bounds.
func validateRequest(r *http.Request, operation operation) error {
	routeParameters := chi.RouteContext(r.Context()).URLParams
	pathParameters := make(map[string]string, len(routeParameters.Keys))
	for index, key := range routeParameters.Keys {
		pathParameters[key] = routeParameters.Values[index]
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParameters,
		Route:      operation.route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: operation.isUpload, SkipSettingDefaults: true},
	})
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return err
	}
	// The validator's messages quote the rejected value, which can be a secret, so none is passed on.
	if requestError.Parameter != nil {
		return model.NewError(model.ProblemCodeInvalidRequest, "parameter %s is missing or invalid", requestError.Parameter.Name)
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok && len(schemaError.JSONPointer()) > 0 {
		return model.NewValidationError(convertSchemaError(schemaError))
	}
	return model.NewError(model.ProblemCodeInvalidRequest, "the request body must be a JSON object, sent as application/json")
}

func convertSchemaError(schemaError *openapi3.SchemaError) model.FieldError {
	fieldError := model.FieldError{Field: strings.Join(schemaError.JSONPointer(), "."), Code: model.FieldErrorCodeInvalid}
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "required", "minLength":
		fieldError.Code = model.FieldErrorCodeRequired
	case "maxLength":
		fieldError.Code, fieldError.Limit = model.FieldErrorCodeTooLong, new(float64(*schema.MaxLength))
	case "maxItems":
		fieldError.Code, fieldError.Limit = model.FieldErrorCodeTooLong, new(float64(*schema.MaxItems))
	case "minimum":
		fieldError.Code, fieldError.Limit = model.FieldErrorCodeBelowMinimum, schema.Min
	case "maximum":
		fieldError.Code, fieldError.Limit = model.FieldErrorCodeAboveMaximum, schema.Max
	}
	return fieldError
}
