package service

import (
	"context"
	"errors"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

var (
	errNotMember = model.NewError(model.ProblemCodeForbidden, "the user is not a member of the project")
	errNotAuthor = model.NewError(model.ProblemCodeForbidden, "the user is not the author of the record")
)

// requireRole returns the actor's membership if it is active and has at least minimumRole. An unknown
// project is forbidden too, so that the response does not reveal which ids exist.
func requireRole(
	ctx context.Context, queries *store.Queries, actor model.Actor, projectID model.ID, minimumRole model.Role,
) (store.Membership, error) {
	membership, err := queries.GetActiveMembership(ctx, projectID, actor.UserID)
	switch {
	case errors.Is(err, store.ErrNotFound):
		return membership, errNotMember
	case err != nil:
		return membership, err
	case !membership.Role.Includes(minimumRole):
		return membership, model.NewError(model.ProblemCodeForbidden, "the role is %s, expected %s", membership.Role, minimumRole)
	}
	return membership, nil
}

// lockProjectAs locks the project and then checks the actor's role. Every change to the members takes
// this lock, so the role cannot change before the commit.
func lockProjectAs(
	ctx context.Context, tx *store.Tx, actor model.Actor, projectID model.ID, minimumRole model.Role,
) (model.ProjectAccess, error) {
	project, err := tx.LockProject(ctx, projectID)
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		return model.ProjectAccess{}, err
	}
	membership, err := requireRole(ctx, tx.Queries, actor, projectID, minimumRole)
	return model.ProjectAccess{Project: project.Project, MembershipID: membership.ID, Role: membership.Role}, err
}
