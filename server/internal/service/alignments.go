package service

import (
	"context"
	"errors"

	"golang.org/x/sync/semaphore"

	"tramo/server/internal/alignment"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// importSemaphore allows one import at a time, since a file at the limits takes over 100 MB to parse.
var importSemaphore = semaphore.NewWeighted(1)

// AlignmentReader reads an upload. It is called only once the actor is authorized.
type AlignmentReader func() (alignment.Upload, error)

// PreviewAlignment imports an upload without storing it.
func (s *Service) PreviewAlignment(
	ctx context.Context, actor model.Actor, projectID model.ID, readUpload AlignmentReader,
) (model.AlignmentPreview, error) {
	result, err := s.importAlignment(ctx, actor, projectID, readUpload)
	return result.AlignmentPreview, err
}

// SaveAlignment sets or replaces the alignment of a project. Existing records keep their km.
func (s *Service) SaveAlignment(
	ctx context.Context, actor model.Actor, projectID model.ID, readUpload AlignmentReader,
) (model.Project, error) {
	result, err := s.importAlignment(ctx, actor, projectID, readUpload)
	if err != nil {
		return model.Project{}, err
	}
	if result.Summary == nil {
		rejection := model.NewError(model.ProblemCodeInvalidAlignment, "routeIndex must choose one of %d routes", len(result.Routes))
		rejection.AlignmentError = &model.AlignmentError{Code: model.AlignmentErrorCodeRouteRequired}
		return model.Project{}, rejection
	}
	imported := model.Alignment{ID: model.NewID(), Summary: *result.Summary, Vertices: result.Vertices}
	return transactWithResult(ctx, s, func(tx *store.Tx) (model.Project, error) {
		access, err := lockProjectAs(ctx, tx, actor, projectID, model.RoleAdmin)
		if err != nil {
			return model.Project{}, err
		}
		if err := tx.ReplaceAlignment(ctx, projectID, imported); err != nil {
			return model.Project{}, err
		}
		access.Project.AlignmentID = &imported.ID
		return access.Project, tx.UpdateProject(ctx, access.Project)
	})
}

// GetAlignment returns the alignment of a project to any of its members.
func (s *Service) GetAlignment(ctx context.Context, actor model.Actor, projectID model.ID) (model.Alignment, error) {
	if _, err := requireRole(ctx, s.store.Queries, actor, projectID, model.RoleAgent); err != nil {
		return model.Alignment{}, err
	}
	return s.store.GetAlignment(ctx, projectID)
}

// DeleteAlignment removes the alignment of a project. Existing records keep their km.
func (s *Service) DeleteAlignment(ctx context.Context, actor model.Actor, projectID model.ID) (model.Project, error) {
	return transactWithResult(ctx, s, func(tx *store.Tx) (model.Project, error) {
		access, err := lockProjectAs(ctx, tx, actor, projectID, model.RoleAdmin)
		if err != nil {
			return model.Project{}, err
		}
		if err := tx.DeleteAlignment(ctx, projectID); err != nil {
			return model.Project{}, err
		}
		access.Project.AlignmentID = nil
		return access.Project, tx.UpdateProject(ctx, access.Project)
	})
}

func (s *Service) importAlignment(
	ctx context.Context, actor model.Actor, projectID model.ID, readUpload AlignmentReader,
) (alignment.Result, error) {
	if _, err := requireRole(ctx, s.store.Queries, actor, projectID, model.RoleAdmin); err != nil {
		return alignment.Result{}, err
	}
	project, err := s.store.GetProject(ctx, projectID)
	if err != nil {
		return alignment.Result{}, err
	}
	upload, err := readUpload()
	if err != nil {
		return alignment.Result{}, err
	}
	upload.KmStart, upload.KmEnd = project.KmStart, project.KmEnd
	if err := importSemaphore.Acquire(ctx, 1); err != nil {
		return alignment.Result{}, err
	}
	defer importSemaphore.Release(1)
	result, err := alignment.Import(upload)
	if cause, isRejected := errors.AsType[*alignment.Error](err); isRejected {
		rejection := model.NewError(model.ProblemCodeInvalidAlignment, "%v", cause)
		rejection.AlignmentError = &cause.AlignmentError
		return alignment.Result{}, rejection
	}
	return result, err
}
