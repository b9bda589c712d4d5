package httpapi

import (
	"cmp"
	"context"
	"errors"
	"net/http"

	"tramo/server/internal/mail"
	"tramo/server/internal/model"
	"tramo/server/internal/service"
)

func (h *handler) CreateFileLink(ctx context.Context, request CreateFileLinkRequestObject) (CreateFileLinkResponseObject, error) {
	link, err := h.service.CreateFileLink(ctx, getActor(ctx), request.Key)
	return CreateFileLink200JSONResponse(link), err
}

func (h *handler) ExtendDeliverableLink(ctx context.Context, request ExtendDeliverableLinkRequestObject) (ExtendDeliverableLinkResponseObject, error) {
	job, err := h.service.ExtendDeliverableLink(ctx, getActor(ctx), request.ID)
	return ExtendDeliverableLink200JSONResponse(job), err
}

func (h *handler) RevokeDeliverableLink(ctx context.Context, request RevokeDeliverableLinkRequestObject) (RevokeDeliverableLinkResponseObject, error) {
	job, err := h.service.RevokeDeliverableLink(ctx, getActor(ctx), request.ID)
	return RevokeDeliverableLink200JSONResponse(job), err
}

func (h *handler) GetSharedFile(ctx context.Context, request GetSharedFileRequestObject) (GetSharedFileResponseObject, error) {
	file, err := h.service.OpenSharedFile(ctx, request.Token, request.Key)
	return respondWithSharedFile(ctx, file, err)
}

func (h *handler) GetSharedPhoto(ctx context.Context, request GetSharedPhotoRequestObject) (GetSharedPhotoResponseObject, error) {
	file, err := h.service.OpenSharedPhoto(ctx, request.Token, request.ID)
	return respondWithSharedFile(ctx, file, err)
}

// respondWithSharedFile answers a rejected link with a page, since a person opened it in a browser.
func respondWithSharedFile(ctx context.Context, file service.File, err error) (rawResponse, error) {
	if rejection, ok := errors.AsType[*model.LinkError](err); ok {
		return respondWith(ctx, func(w http.ResponseWriter, r *http.Request) { writeLinkPage(w, r, rejection) }), nil
	}
	return respondWithFile(ctx, file), err
}

func writeLinkPage(w http.ResponseWriter, r *http.Request, rejection *model.LinkError) {
	status := http.StatusGone
	if rejection.State == model.LinkUnknown {
		status = http.StatusNotFound
	}
	setPageHeaders(w)
	w.WriteHeader(status)
	// A write error means that the client has gone.
	_ = mail.WriteLinkPage(w, cmp.Or(rejection.Language, matchLanguage(r)), rejection.State)
}
