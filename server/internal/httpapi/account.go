package httpapi

import "context"

func (h *handler) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	user, err := h.service.GetProfile(ctx, getActor(ctx))
	return GetProfile200JSONResponse(user), err
}

func (h *handler) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	user, err := h.service.UpdateProfile(ctx, getActor(ctx), *request.Body)
	return UpdateProfile200JSONResponse(user), err
}

func (h *handler) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.service.ChangePassword(ctx, getActor(ctx), *request.Body)
}

func (h *handler) PreviewDeletion(ctx context.Context, _ PreviewDeletionRequestObject) (PreviewDeletionResponseObject, error) {
	preview, err := h.service.PreviewDeletion(ctx, getActor(ctx))
	return PreviewDeletion200JSONResponse(preview), err
}

func (h *handler) RequestDeletion(ctx context.Context, _ RequestDeletionRequestObject) (RequestDeletionResponseObject, error) {
	return RequestDeletion202Response{}, h.service.RequestDeletion(ctx, getActor(ctx))
}
