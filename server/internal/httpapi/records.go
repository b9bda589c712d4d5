package httpapi

import "context"

func (h *handler) GetRecord(ctx context.Context, request GetRecordRequestObject) (GetRecordResponseObject, error) {
	record, err := h.service.GetRecord(ctx, getActor(ctx), request.ID)
	return GetRecord200JSONResponse(record), err
}

func (h *handler) SaveRecord(ctx context.Context, request SaveRecordRequestObject) (SaveRecordResponseObject, error) {
	result, err := h.service.SaveRecord(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body)
	return SaveRecord200JSONResponse(result), err
}

func (h *handler) DeleteRecord(ctx context.Context, request DeleteRecordRequestObject) (DeleteRecordResponseObject, error) {
	return DeleteRecord204Response{}, h.service.DeleteRecord(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, request.Params.UpdatedAt)
}

func (h *handler) ReviewRecord(ctx context.Context, request ReviewRecordRequestObject) (ReviewRecordResponseObject, error) {
	record, err := h.service.ReviewRecord(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body)
	return ReviewRecord200JSONResponse(record), err
}

func (h *handler) SetRecordExclusion(ctx context.Context, request SetRecordExclusionRequestObject) (SetRecordExclusionResponseObject, error) {
	record, err := h.service.SetRecordExclusion(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body)
	return SetRecordExclusion200JSONResponse(record), err
}

func (h *handler) GetRecordHistory(ctx context.Context, request GetRecordHistoryRequestObject) (GetRecordHistoryResponseObject, error) {
	history, err := h.service.GetRecordHistory(ctx, getActor(ctx), request.ID)
	return GetRecordHistory200JSONResponse(history), err
}

func (h *handler) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	content, err := openFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.service.UploadPhoto(ctx, getActor(ctx), request.ID, request.Params.PhotoID, content)
	return UploadPhoto200JSONResponse(result), err
}
