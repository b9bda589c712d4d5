package httpapi

import "context"

func (h *handler) SaveTemplate(ctx context.Context, request SaveTemplateRequestObject) (SaveTemplateResponseObject, error) {
	template, err := h.service.SaveTemplate(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body, request.Params.Keep)
	return SaveTemplate200JSONResponse(template), err
}

func (h *handler) PublishTemplateVersion(ctx context.Context, request PublishTemplateVersionRequestObject) (PublishTemplateVersionResponseObject, error) {
	result, err := h.service.PublishTemplateVersion(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body)
	return PublishTemplateVersion200JSONResponse(result), err
}
