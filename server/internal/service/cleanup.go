package service

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/filestore"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

const (
	// operationRetention covers a device that lost a response and stays offline as long as its session lasts.
	operationRetention = refreshTokenTTL
	// fileGracePeriod protects a file whose row is about to be written.
	fileGracePeriod = 24 * time.Hour
	// restoreGracePeriod protects the files that are newer than a restored backup.
	restoreGracePeriod = 30 * 24 * time.Hour
)

// DeleteExpiredRows deletes the rows that no request can use any more.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.now()
	return errors.Join(s.store.DeleteExpiredRows(ctx, now), s.store.DeleteOperationsBefore(ctx, now.Add(-operationRetention)))
}

// RemoveUnusedFiles deletes the temporary files, and the files without a row, that a crash left behind.
func (s *Service) RemoveUnusedFiles(ctx context.Context) error {
	cutoff := s.now().Add(-fileGracePeriod)
	if err := s.files.RemoveTemporaryFiles(cutoff); err != nil {
		return err
	}
	epoch, err := s.store.GetEpoch(ctx)
	if err != nil || (epoch.RestoredAt != nil && s.now().Sub(*epoch.RestoredAt) < restoreGracePeriod) {
		return err
	}
	projectIDs, err := s.files.ListProjectIDs()
	errs := []error{err}
	for _, projectID := range projectIDs {
		errs = append(errs, s.removeOrphanedFiles(ctx, projectID, cutoff))
	}
	return errors.Join(errs...)
}

func (s *Service) removeOrphanedFiles(ctx context.Context, projectID model.ID, cutoff time.Time) error {
	project, err := s.store.GetProject(ctx, projectID)
	if errors.Is(err, store.ErrNotFound) {
		// Only a recorded deletion counts, so that a server started on the wrong database deletes nothing.
		if isDeleted, err := s.store.IsProjectDeleted(ctx, projectID); err != nil || !isDeleted {
			return err
		}
		return s.files.RemoveProject(projectID)
	}
	if err != nil {
		return err
	}
	return errors.Join(
		s.files.RemoveOrphans(projectID, filestore.KindPhoto, cutoff, func(ids []model.ID) ([]model.ID, error) {
			return s.store.ListExistingPhotoIDs(ctx, ids)
		}),
		s.files.RemoveOrphans(projectID, filestore.KindDeliverable, cutoff, func(ids []model.ID) ([]model.ID, error) {
			return s.store.ListExistingDeliverableIDs(ctx, ids)
		}),
		s.files.RemoveOrphans(projectID, filestore.KindLogo, cutoff, func([]model.ID) ([]model.ID, error) {
			_, contractorLogoID := parseLogoKey(getValue(project.ContractorLogoKey))
			_, clientLogoID := parseLogoKey(getValue(project.ClientLogoKey))
			return []model.ID{contractorLogoID, clientLogoID}, nil
		}),
	)
}
