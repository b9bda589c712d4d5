package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"strconv"

	"tramo/server/internal/alignment"
	"tramo/server/internal/model"
	"tramo/server/internal/service"
)

func (h *handler) PreviewAlignment(ctx context.Context, request PreviewAlignmentRequestObject) (PreviewAlignmentResponseObject, error) {
	preview, err := h.service.PreviewAlignment(ctx, getActor(ctx), request.ID, newAlignmentReader(request.Body))
	return PreviewAlignment200JSONResponse(preview), err
}

func (h *handler) SaveAlignment(ctx context.Context, request SaveAlignmentRequestObject) (SaveAlignmentResponseObject, error) {
	project, err := h.service.SaveAlignment(ctx, getActor(ctx), request.ID, newAlignmentReader(request.Body))
	return SaveAlignment200JSONResponse(project), err
}

func (h *handler) GetAlignment(ctx context.Context, request GetAlignmentRequestObject) (GetAlignmentResponseObject, error) {
	stored, err := h.service.GetAlignment(ctx, getActor(ctx), request.ID)
	return GetAlignment200JSONResponse(stored), err
}

func (h *handler) DeleteAlignment(ctx context.Context, request DeleteAlignmentRequestObject) (DeleteAlignmentResponseObject, error) {
	project, err := h.service.DeleteAlignment(ctx, getActor(ctx), request.ID)
	return DeleteAlignment200JSONResponse(project), err
}

// newAlignmentReader accepts the parts in any order. admitRequest bounds their total size.
func newAlignmentReader(body *multipart.Reader) service.AlignmentReader {
	return func() (alignment.Upload, error) {
		var upload alignment.Upload
		for {
			part, err := body.NextPart()
			if errors.Is(err, io.EOF) {
				break
			}
			if err != nil {
				return upload, classifyBodyError(err)
			}
			content, err := io.ReadAll(part)
			if err != nil {
				return upload, classifyBodyError(err)
			}
			if err := decodeAlignmentPart(&upload, part.FormName(), content); err != nil {
				return upload, model.NewFieldError(part.FormName(), model.FieldErrorCodeInvalid)
			}
		}
		if upload.File == nil {
			return upload, model.NewFieldError("file", model.FieldErrorCodeRequired)
		}
		return upload, nil
	}
}

func decodeAlignmentPart(upload *alignment.Upload, name string, content []byte) (err error) {
	switch name {
	case "file":
		upload.File = content
	case "postsCsv":
		upload.PostsText = string(content)
	case "routeIndex":
		upload.RouteIndex = new(int)
		*upload.RouteIndex, err = strconv.Atoi(string(content))
	case "isReversed":
		upload.IsReversed, err = strconv.ParseBool(string(content))
	}
	return err
}
