package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"math"
	"net/http"
	"strconv"

	"tramo/server/internal/filestore"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

var statusByCode = map[model.ProblemCode]int{
	model.ProblemCodeInvalidRequest:      http.StatusBadRequest,
	model.ProblemCodeUnauthorized:        http.StatusUnauthorized,
	model.ProblemCodeInvalidCredentials:  http.StatusUnauthorized,
	model.ProblemCodeInvalidCode:         http.StatusUnauthorized,
	model.ProblemCodeInvalidRefreshToken: http.StatusUnauthorized,
	model.ProblemCodeForbidden:           http.StatusForbidden,
	model.ProblemCodeNotFound:            http.StatusNotFound,
	model.ProblemCodeAccountRequired:     http.StatusConflict,
	model.ProblemCodeAccountExists:       http.StatusConflict,
	model.ProblemCodeConflict:            http.StatusConflict,
	model.ProblemCodeRecordLocked:        http.StatusConflict,
	model.ProblemCodeInvalidTransition:   http.StatusConflict,
	model.ProblemCodeAlreadyMember:       http.StatusConflict,
	model.ProblemCodeLastAdministrator:   http.StatusConflict,
	model.ProblemCodeSoleAdministrator:   http.StatusConflict,
	model.ProblemCodeProjectHasRecords:   http.StatusConflict,
	model.ProblemCodeRecordsChanged:      http.StatusConflict,
	model.ProblemCodeCursorExpired:       http.StatusGone,
	model.ProblemCodeLinkRevoked:         http.StatusGone,
	model.ProblemCodePayloadTooLarge:     http.StatusRequestEntityTooLarge,
	model.ProblemCodeValidationFailed:    http.StatusUnprocessableEntity,
	model.ProblemCodeLimitExceeded:       http.StatusUnprocessableEntity,
	model.ProblemCodeInvalidImage:        http.StatusUnprocessableEntity,
	model.ProblemCodeHashMismatch:        http.StatusUnprocessableEntity,
	model.ProblemCodeNoRecords:           http.StatusUnprocessableEntity,
	model.ProblemCodeTooManyRecords:      http.StatusUnprocessableEntity,
	model.ProblemCodeTooManyPhotos:       http.StatusUnprocessableEntity,
	model.ProblemCodeTooMuchContent:      http.StatusUnprocessableEntity,
	model.ProblemCodeInvalidAlignment:    http.StatusUnprocessableEntity,
	model.ProblemCodeRateLimited:         http.StatusTooManyRequests,
	model.ProblemCodeInternal:            http.StatusInternalServerError,
	model.ProblemCodeUnavailable:         http.StatusServiceUnavailable,
	model.ProblemCodeStorageFull:         http.StatusInsufficientStorage,
}

// writeProblem responds with the problem that err stands for, and hands err to the request log.
func writeProblem(w http.ResponseWriter, r *http.Request, err error) {
	rejection := classifyError(err)
	status := statusByCode[rejection.Code]
	state := getRequestState(r.Context())
	state.problemCode = rejection.Code
	if status >= http.StatusInternalServerError {
		state.err = err
	}

	problem := model.Problem{
		Status:         status,
		Code:           rejection.Code,
		Title:          http.StatusText(status),
		Detail:         &rejection.Detail,
		Limit:          rejection.Limit,
		Count:          rejection.Count,
		Record:         rejection.Record,
		AlignmentError: rejection.AlignmentError,
	}
	if len(rejection.FieldErrors) > 0 {
		problem.Errors = &rejection.FieldErrors
	}
	if len(rejection.ProjectIDs) > 0 {
		problem.ProjectIds = &rejection.ProjectIDs
	}
	if rejection.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(rejection.RetryAfter.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	// A write error means that the client has gone.
	_ = json.NewEncoder(w).Encode(problem)
}

// writeRequestProblem reports a request that the generated code could not decode.
func writeRequestProblem(w http.ResponseWriter, r *http.Request, err error) {
	writeProblem(w, r, model.NewError(model.ProblemCodeInvalidRequest, "%s", err))
}

func classifyError(err error) *model.Error {
	if rejection, ok := errors.AsType[*model.Error](err); ok {
		return rejection
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		rejection := model.NewError(model.ProblemCodePayloadTooLarge, "the request body exceeds %d bytes", tooLarge.Limit)
		rejection.Limit = new(int(tooLarge.Limit))
		return rejection
	}
	switch {
	case errors.Is(err, store.ErrNotFound):
		return model.NewError(model.ProblemCodeNotFound, "the resource does not exist")
	case filestore.IsFull(err):
		return model.NewError(model.ProblemCodeStorageFull, "the file store is full")
	case store.IsUnavailable(err), errors.Is(err, context.Canceled), errors.Is(err, io.ErrUnexpectedEOF):
		// Not a 4xx, since the device has to retry an interrupted request.
		return model.NewError(model.ProblemCodeUnavailable, "a connection was interrupted")
	default:
		return model.NewError(model.ProblemCodeInternal, "the request failed; the server log has the cause")
	}
}
