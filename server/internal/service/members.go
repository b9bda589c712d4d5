package service

import (
	"context"
	"errors"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

var errMembershipRemoved = model.NewError(model.ProblemCodeConflict, "the membership was removed")

// ListMembers returns the memberships of a project in every status, with their last sync.
func (s *Service) ListMembers(ctx context.Context, actor model.Actor, projectID model.ID) ([]model.Membership, error) {
	if _, err := requireRole(ctx, s.store.Queries, actor, projectID, model.RoleSupervisor); err != nil {
		return nil, err
	}
	stored, err := s.store.ListProjectMemberships(ctx, projectID)
	memberships := make([]model.Membership, len(stored))
	for index, membership := range stored {
		memberships[index] = membership.Membership
	}
	return memberships, err
}

// ChangeRole changes the role of a member or an invitation, unless someone else changed it first.
func (s *Service) ChangeRole(
	ctx context.Context, actor model.Actor, operationID, membershipID model.ID, input model.RoleInput,
) (model.Membership, error) {
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (model.Membership, error) {
		membership, _, err := lockMembershipAs(ctx, tx, actor, membershipID, model.RoleAdmin)
		switch {
		case err != nil:
			return membership, err
		case membership.Status == model.MembershipStatusRemoved:
			return membership, errMembershipRemoved
		case membership.Role == input.Role:
			return membership, nil
		case membership.Role != input.PreviousRole:
			return membership, model.NewError(model.ProblemCodeConflict, "the role is %s, previousRole is %s", membership.Role, input.PreviousRole)
		}
		if err := requireOtherAdministrator(ctx, tx, membership); err != nil {
			return membership, err
		}
		membership.Role = input.Role
		return membership, tx.SaveMembership(ctx, membership)
	})
}

// RemoveMember ends a membership or cancels an invitation. Any member can end their own.
func (s *Service) RemoveMember(ctx context.Context, actor model.Actor, operationID, membershipID model.ID) (model.Membership, error) {
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (model.Membership, error) {
		membership, access, err := lockMembershipAs(ctx, tx, actor, membershipID, model.RoleAgent)
		switch {
		case err != nil:
			return membership, err
		case access.Role != model.RoleAdmin && access.MembershipID != membership.ID:
			return membership, model.NewError(model.ProblemCodeForbidden, "only an administrator can remove another member")
		case membership.Status == model.MembershipStatusRemoved:
			return membership, nil
		}
		if err := requireOtherAdministrator(ctx, tx, membership); err != nil {
			return membership, err
		}
		if membership.UserID != nil {
			tx.AfterCommit(func() { s.events.Publish(membership.ProjectID, *membership.UserID) })
		}
		membership.Status = model.MembershipStatusRemoved
		return membership, tx.SaveMembership(ctx, membership)
	})
}

// lockMembershipAs locks the project of a membership, checks the actor's role in it, and returns the
// membership as it is under the lock.
func lockMembershipAs(
	ctx context.Context, tx *store.Tx, actor model.Actor, membershipID model.ID, minimumRole model.Role,
) (model.Membership, model.ProjectAccess, error) {
	membership, err := tx.GetMembership(ctx, membershipID)
	if err != nil {
		return model.Membership{}, model.ProjectAccess{}, err
	}
	access, err := lockProjectAs(ctx, tx, actor, membership.ProjectID, minimumRole)
	if err != nil {
		return model.Membership{}, model.ProjectAccess{}, err
	}
	membership, err = tx.GetMembership(ctx, membershipID)
	return membership.Membership, access, err
}

func isInvited(membership store.Membership) bool {
	return membership.Status == model.MembershipStatusInvited
}
func isActive(membership store.Membership) bool {
	return membership.Status == model.MembershipStatusActive
}
func isAnyMembership(store.Membership) bool { return true }

// visitLockedMemberships calls visit, with the project locked, for each membership of email that
// isSelected accepts.
func visitLockedMemberships(
	ctx context.Context, tx *store.Tx, email string, isSelected func(store.Membership) bool, visit func(model.Membership) error,
) error {
	memberships, err := tx.ListMembershipsByEmail(ctx, email)
	if err != nil {
		return err
	}
	for _, membership := range memberships {
		if !isSelected(membership) {
			continue
		}
		// The membership can have changed, or vanished with its project, before the lock was granted.
		if _, err = tx.LockProject(ctx, membership.ProjectID); err == nil {
			membership, err = tx.GetMembership(ctx, membership.ID)
		}
		if err == nil && isSelected(membership) {
			err = visit(membership.Membership)
		}
		if err != nil && !errors.Is(err, store.ErrNotFound) {
			return err
		}
	}
	return nil
}

func requireOtherAdministrator(ctx context.Context, tx *store.Tx, membership model.Membership) error {
	isSole, err := isSoleAdministrator(ctx, tx.Queries, membership)
	if err == nil && isSole {
		return model.NewError(model.ProblemCodeLastAdministrator, "the project has no other active administrator")
	}
	return err
}

func isSoleAdministrator(ctx context.Context, queries *store.Queries, membership model.Membership) (bool, error) {
	if membership.Role != model.RoleAdmin || membership.Status != model.MembershipStatusActive {
		return false, nil
	}
	administrators, err := queries.ListAdministrators(ctx, membership.ProjectID)
	return len(administrators) == 1, err
}
