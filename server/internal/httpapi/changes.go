package httpapi

import (
	"context"
	"encoding/json"
	"net/http"

	"tramo/server/internal/service"
)

func (h *handler) ListChanges(ctx context.Context, request ListChangesRequestObject) (ListChangesResponseObject, error) {
	page, err := h.service.ListChanges(ctx, getActor(ctx), request.ID, request.Params)
	return changePageResponse(page), err
}

// changePageResponse replaces the generated response, which takes decoded records.
type changePageResponse service.ChangePage

func (page changePageResponse) VisitListChangesResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(w).Encode(page)
}
