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
