package httpapi

import (
	"context"
	"mime"
	"net/http"
	"time"

	"tramo/server/internal/service"
)

func (h *handler) GetFile(ctx context.Context, request GetFileRequestObject) (GetFileResponseObject, error) {
	file, err := h.service.OpenFile(ctx, getActor(ctx), request.Key, request.Params.Rendition)
	if err != nil {
		return nil, err
	}
	return respondWithFile(ctx, file), nil
}

// respondWithFile serves and closes file, with support for Range requests.
func respondWithFile(ctx context.Context, file service.File) rawResponse {
	return respondWith(ctx, func(w http.ResponseWriter, r *http.Request) {
		defer file.Content.Close()
		w.Header().Set("Content-Type", file.ContentType)
		if file.Name != "" {
			// A browser shows a PDF or photo, and saves the other types under this name.
			w.Header().Set("Content-Disposition", mime.FormatMediaType("inline", map[string]string{"filename": file.Name}))
		}
		http.ServeContent(w, r, "", time.Time{}, file.Content)
	})
}
