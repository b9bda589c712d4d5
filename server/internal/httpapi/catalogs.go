package httpapi

import "context"

func (h *handler) SaveCatalog(ctx context.Context, request SaveCatalogRequestObject) (SaveCatalogResponseObject, error) {
	result, err := h.service.SaveCatalog(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body, request.Params.Keep)
	return SaveCatalog200JSONResponse(result), err
}
