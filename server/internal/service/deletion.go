package service

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// deletionDelay gives administrators time to save their deliverables, and leaves two days for
// retries within the promised 30.
const deletionDelay = 28 * 24 * time.Hour

// PreviewDeletion lists what a deletion request would remove.
func (s *Service) PreviewDeletion(ctx context.Context, actor model.Actor) (model.DeletionPreview, error) {
	impacts, err := listDeletionImpacts(ctx, s.store.Queries, actor)
	return model.DeletionPreview{Projects: impacts, DeletesAt: s.now().Add(deletionDelay)}, err
}

// RequestDeletion ends the actor's sessions and memberships, tells the administrators of their
// projects, and schedules DeleteAccount.
func (s *Service) RequestDeletion(ctx context.Context, actor model.Actor) error {
	return s.transact(ctx, func(tx *store.Tx) error {
		user, err := lockActiveUser(ctx, tx, actor)
		if err != nil {
			return err
		}
		// With the projects locked, two administrators cannot each count on the other to remain.
		var memberships []model.Membership
		err = visitLockedMemberships(ctx, tx, user.Email, isAnyMembership, func(membership model.Membership) error {
			memberships = append(memberships, membership)
			return nil
		})
		if err != nil {
			return err
		}
		impacts, err := listDeletionImpacts(ctx, tx.Queries, actor)
		if err != nil {
			return err
		}
		if err := rejectSoleAdministrator(impacts); err != nil {
			return err
		}

		for _, membership := range memberships {
			membership.Status = model.MembershipStatusRemoved
			if err := tx.SaveMembership(ctx, membership); err != nil {
				return err
			}
		}
		user.DeletionRequestedAt = new(s.now())
		for _, impact := range impacts {
			if err := s.queueDeletionNotices(ctx, tx, user.User, impact); err != nil {
				return err
			}
		}
		if err := tx.UpdateUser(ctx, user); err != nil {
			return err
		}
		return tx.DeleteUserSessions(ctx, user.ID, "")
	})
}

// ListDueDeletionIDs returns the users whose data is due for deletion.
func (s *Service) ListDueDeletionIDs(ctx context.Context) ([]model.ID, error) {
	return s.store.ListUserIDsByDeletionRequest(ctx, s.now().Add(-deletionDelay))
}

// DeleteAccount removes the data of a user whose deletion is due. Each step can be repeated, and the
// account goes last, so the job stays due until it has finished.
func (s *Service) DeleteAccount(ctx context.Context, userID model.ID) error {
	user, err := s.store.GetUser(ctx, userID)
	if errors.Is(err, store.ErrNotFound) {
		return nil
	}
	if err != nil || user.DeletionRequestedAt == nil || s.now().Sub(*user.DeletionRequestedAt) < deletionDelay {
		return err
	}
	if err := s.removeUserRecords(ctx, userID); err != nil {
		return err
	}
	if err := s.withdrawUserDeliverables(ctx, userID); err != nil {
		return err
	}
	// This finds the user's reviews through the history, from which the next step removes them.
	if err := s.store.DeleteUserOperations(ctx, user.User); err != nil {
		return err
	}
	if err := s.removeUserFromHistory(ctx, userID); err != nil {
		return err
	}
	err = s.transact(ctx, func(tx *store.Tx) error { return deleteUserWithMemberships(ctx, tx, userID) })
	if errors.Is(err, store.ErrNotFound) {
		return nil // A concurrent run has finished first.
	}
	return err
}

func deleteUserWithMemberships(ctx context.Context, tx *store.Tx, userID model.ID) error {
	user, err := tx.LockUser(ctx, userID)
	if err != nil {
		return err
	}
	err = visitLockedMemberships(ctx, tx, user.Email, isAnyMembership, func(membership model.Membership) error {
		if err := republishCreatedDeliverables(ctx, tx, membership.ProjectID, userID); err != nil {
			return err
		}
		return tx.DeleteMembership(ctx, membership)
	})
	if err != nil {
		return err
	}
	return tx.DeleteUser(ctx, user.User)
}

// republishCreatedDeliverables makes devices replace their copies of the jobs that name the user.
func republishCreatedDeliverables(ctx context.Context, tx *store.Tx, projectID, userID model.ID) error {
	deliverableIDs, err := tx.ListDeliverableIDsByCreator(ctx, projectID, userID)
	if err != nil {
		return err
	}
	for _, deliverableID := range deliverableIDs {
		job, err := tx.LockDeliverable(ctx, deliverableID)
		if err == nil {
			err = tx.UpdateDeliverable(ctx, job)
		}
		if err != nil && !errors.Is(err, store.ErrNotFound) {
			return err
		}
	}
	return nil
}

// listDeletionImpacts covers the actor's current projects, and former ones that still hold their records.
func listDeletionImpacts(ctx context.Context, queries *store.Queries, actor model.Actor) ([]model.DeletionImpact, error) {
	memberships, err := queries.ListMembershipsByEmail(ctx, actor.Email)
	if err != nil {
		return nil, err
	}
	impacts := []model.DeletionImpact{}
	for _, membership := range memberships {
		impact, err := measureDeletionImpact(ctx, queries, membership.Membership, actor.UserID)
		if err != nil {
			return nil, err
		}
		if membership.Status == model.MembershipStatusActive || impact.RecordCount > 0 {
			impacts = append(impacts, impact)
		}
	}
	return impacts, nil
}

func measureDeletionImpact(
	ctx context.Context, queries *store.Queries, membership model.Membership, userID model.ID,
) (model.DeletionImpact, error) {
	project, err := queries.GetProject(ctx, membership.ProjectID)
	if err != nil {
		return model.DeletionImpact{}, err
	}
	impact := model.DeletionImpact{ProjectID: project.ID, ProjectName: project.Name}
	if impact.RecordCount, impact.PhotoCount, err = queries.CountAuthorRecords(ctx, project.ID, userID); err != nil {
		return impact, err
	}
	if impact.DeliverableCount, err = queries.CountAuthorDeliverables(ctx, project.ID, userID); err != nil {
		return impact, err
	}
	impact.IsSoleAdministrator, err = isSoleAdministrator(ctx, queries, membership)
	return impact, err
}

func rejectSoleAdministrator(impacts []model.DeletionImpact) error {
	rejection := model.NewError(model.ProblemCodeSoleAdministrator, "transfer the administrator role in each of projectIds first")
	for _, impact := range impacts {
		if impact.IsSoleAdministrator {
			rejection.ProjectIDs = append(rejection.ProjectIDs, impact.ProjectID)
		}
	}
	if len(rejection.ProjectIDs) == 0 {
		return nil
	}
	return rejection
}

func (s *Service) queueDeletionNotices(ctx context.Context, tx *store.Tx, user model.User, impact model.DeletionImpact) error {
	project, location, err := getProjectWithLocation(ctx, tx.Queries, impact.ProjectID)
	if err != nil {
		return err
	}
	administrators, err := tx.ListAdministrators(ctx, project.ID)
	if err != nil {
		return err
	}
	parameters := model.MailParameters{
		ActorName: user.DisplayName,
		Impact:    &impact,
		DeletesAt: user.DeletionRequestedAt.Add(deletionDelay).In(location),
	}
	for _, administrator := range administrators {
		notice := model.Mail{
			Kind:       model.MailKindDeletionNotice,
			Recipient:  administrator.Email,
			Language:   administrator.Language,
			Parameters: parameters,
		}
		if err := s.queueMail(ctx, tx, notice, notificationTTL); err != nil {
			return err
		}
	}
	return nil
}
