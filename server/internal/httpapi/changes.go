package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"tramo/server/internal/model"
	"tramo/server/internal/service"
)

func (h *handler) ListChanges(ctx context.Context, request ListChangesRequestObject) (ListChangesResponseObject, error) {
	page, err := h.service.ListChanges(ctx, getActor(ctx), request.ID, request.Params)
	return changePageResponse(page), err
}

// changePageResponse replaces the generated response, which takes decoded records.
type changePageResponse service.ChangePage

// VisitListChangesResponse appends the records itself: encoding/json would parse each one again,
// which takes twice as long as the rest of the request.
func (page changePageResponse) VisitListChangesResponse(w http.ResponseWriter) error {
	withoutRecords, err := json.Marshal(struct {
		model.ChangePage
		Records []model.Record `json:"records,omitempty"`
	}{ChangePage: page.ChangePage})
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "application/json")
	properties, records := bytes.TrimSuffix(withoutRecords, []byte("}")), bytes.Join(page.RecordDocuments, []byte(","))
	_, err = fmt.Fprintf(w, `%s,"records":[%s]}`, properties, records)
	return err
}
