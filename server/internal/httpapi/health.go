package httpapi

import "context"

func (h *handler) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *handler) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	return GetReadiness200JSONResponse{Status: "ok"}, h.service.CheckReadiness(ctx)
}
