package httpapi

import (
	"context"

	"tramo/server/internal/service"
)

func (h *handler) UploadLogo(ctx context.Context, request UploadLogoRequestObject) (UploadLogoResponseObject, error) {
	part, err := openFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	project, err := h.service.UploadLogo(ctx, getActor(ctx), request.ID, service.LogoParty(request.Party), part)
	return UploadLogo200JSONResponse(project), err
}

func (h *handler) DeleteLogo(ctx context.Context, request DeleteLogoRequestObject) (DeleteLogoResponseObject, error) {
	project, err := h.service.DeleteLogo(ctx, getActor(ctx), request.ID, service.LogoParty(request.Party))
	return DeleteLogo200JSONResponse(project), err
}
