package httpapi

import "context"

func (h *handler) PreviewDeliverable(ctx context.Context, request PreviewDeliverableRequestObject) (PreviewDeliverableResponseObject, error) {
	preview, err := h.service.PreviewDeliverable(ctx, getActor(ctx), *request.Body)
	return PreviewDeliverable200JSONResponse(preview), err
}

func (h *handler) CreateDeliverable(ctx context.Context, request CreateDeliverableRequestObject) (CreateDeliverableResponseObject, error) {
	job, err := h.service.CreateDeliverable(ctx, getActor(ctx), *request.Body)
	return CreateDeliverable202JSONResponse(job), err
}

func (h *handler) GetDeliverable(ctx context.Context, request GetDeliverableRequestObject) (GetDeliverableResponseObject, error) {
	job, err := h.service.GetDeliverable(ctx, getActor(ctx), request.ID)
	return GetDeliverable200JSONResponse(job), err
}

func (h *handler) RetryDeliverable(ctx context.Context, request RetryDeliverableRequestObject) (RetryDeliverableResponseObject, error) {
	job, err := h.service.RetryDeliverable(ctx, getActor(ctx), request.ID)
	return RetryDeliverable200JSONResponse(job), err
}

func (h *handler) DeleteDeliverable(ctx context.Context, request DeleteDeliverableRequestObject) (DeleteDeliverableResponseObject, error) {
	return DeleteDeliverable204Response{}, h.service.DeleteDeliverable(ctx, getActor(ctx), request.ID)
}
