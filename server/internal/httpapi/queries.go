package httpapi

import "context"

func (h *handler) RunQuery(ctx context.Context, request RunQueryRequestObject) (RunQueryResponseObject, error) {
	result, err := h.service.RunQuery(ctx, getActor(ctx), *request.Body)
	return RunQuery200JSONResponse(result), err
}

func (h *handler) SaveQuery(ctx context.Context, request SaveQueryRequestObject) (SaveQueryResponseObject, error) {
	query, err := h.service.SaveQuery(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body)
	return SaveQuery200JSONResponse(query), err
}

func (h *handler) DeleteSavedQuery(ctx context.Context, request DeleteSavedQueryRequestObject) (DeleteSavedQueryResponseObject, error) {
	return DeleteSavedQuery204Response{}, h.service.DeleteSavedQuery(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID)
}
