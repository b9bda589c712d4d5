package httpapi

import "context"

func (h *handler) ListProjects(ctx context.Context, _ ListProjectsRequestObject) (ListProjectsResponseObject, error) {
	projects, err := h.service.ListProjects(ctx, getActor(ctx))
	return ListProjects200JSONResponse(projects), err
}

func (h *handler) SaveProject(ctx context.Context, request SaveProjectRequestObject) (SaveProjectResponseObject, error) {
	access, err := h.service.SaveProject(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body, request.Params.Keep)
	return SaveProject200JSONResponse(access), err
}

func (h *handler) SaveReportSettings(ctx context.Context, request SaveReportSettingsRequestObject) (SaveReportSettingsResponseObject, error) {
	project, err := h.service.SaveReportSettings(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body, request.Params.Keep)
	return SaveReportSettings200JSONResponse(project), err
}

func (h *handler) DeleteProject(ctx context.Context, request DeleteProjectRequestObject) (DeleteProjectResponseObject, error) {
	return DeleteProject204Response{}, h.service.DeleteProject(ctx, getActor(ctx), request.ID)
}
