package service

import (
	"context"
	"errors"
	"slices"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// InviteMember invites an email, or invites it again with the given role. The membership becomes
// active when the owner of the email signs in or lists their projects.
func (s *Service) InviteMember(
	ctx context.Context, actor model.Actor, projectID model.ID, input model.InvitationInput,
) (model.Membership, error) {
	email, err := normalizeEmail(input.Email)
	if err != nil {
		return model.Membership{}, err
	}
	return transactWithResult(ctx, s, func(tx *store.Tx) (model.Membership, error) {
		access, err := lockProjectAs(ctx, tx, actor, projectID, model.RoleAdmin)
		if err != nil {
			return model.Membership{}, err
		}
		existing, err := tx.GetMembershipByEmail(ctx, projectID, email)
		membership := existing.Membership
		switch {
		case errors.Is(err, store.ErrNotFound):
			membership = model.Membership{ID: model.NewID(), ProjectID: projectID, InvitedEmail: email}
		case err != nil:
			return model.Membership{}, err
		case membership.Status == model.MembershipStatusActive:
			return model.Membership{}, model.NewError(model.ProblemCodeAlreadyMember, "the email belongs to an active member")
		}
		membership.Role, membership.Status = input.Role, model.MembershipStatusInvited
		if err := s.announceInvitation(ctx, tx, actor, access.Project, membership); err != nil {
			return model.Membership{}, err
		}
		return membership, tx.SaveMembership(ctx, membership)
	})
}

// ResendInvitation sends the mail of a pending invitation again.
func (s *Service) ResendInvitation(ctx context.Context, actor model.Actor, membershipID model.ID) error {
	return s.transact(ctx, func(tx *store.Tx) error {
		membership, access, err := lockMembershipAs(ctx, tx, actor, membershipID, model.RoleAdmin)
		if err != nil {
			return err
		}
		switch membership.Status {
		case model.MembershipStatusInvited:
			return s.announceInvitation(ctx, tx, actor, access.Project, membership)
		case model.MembershipStatusActive:
			return model.NewError(model.ProblemCodeAlreadyMember, "the invitation was accepted")
		default:
			return errMembershipRemoved
		}
	})
}

// announceInvitation mails the invitee and, if they have an account, notifies their devices.
func (s *Service) announceInvitation(
	ctx context.Context, tx *store.Tx, actor model.Actor, project model.Project, membership model.Membership,
) error {
	if err := s.countAttempt(ctx, tx, invitationSenderLimit, actor.Email); err != nil {
		return err
	}
	if err := s.countAttempt(ctx, tx, invitationRecipientLimit, membership.InvitedEmail); err != nil {
		return err
	}
	invitation := model.Mail{
		Kind:       model.MailKindInvitation,
		Recipient:  membership.InvitedEmail,
		Language:   actor.Language,
		Parameters: model.MailParameters{ActorName: actor.DisplayName, ProjectName: project.Name, Role: membership.Role},
	}
	invitee, err := tx.GetUserByEmail(ctx, membership.InvitedEmail)
	if err == nil {
		invitation.Language = invitee.Language
		tx.AfterCommit(func() { s.events.Publish(project.ID, invitee.ID) })
	} else if !errors.Is(err, store.ErrNotFound) {
		return err
	}
	return s.queueMail(ctx, tx, invitation, notificationTTL)
}

// acceptPendingInvitations opens a transaction only when there is an invitation, since devices poll.
func (s *Service) acceptPendingInvitations(ctx context.Context, actor model.Actor) error {
	memberships, err := s.store.ListMembershipsByEmail(ctx, actor.Email)
	if err != nil || !slices.ContainsFunc(memberships, isInvited) {
		return err
	}
	return s.transact(ctx, func(tx *store.Tx) error {
		user, err := lockActiveUser(ctx, tx, actor)
		if err != nil {
			return err
		}
		return acceptInvitations(ctx, tx, user.User)
	})
}

func acceptInvitations(ctx context.Context, tx *store.Tx, user model.User) error {
	return visitLockedMemberships(ctx, tx, user.Email, isInvited, func(membership model.Membership) error {
		membership.UserID, membership.Status = &user.ID, model.MembershipStatusActive
		return tx.SaveMembership(ctx, membership)
	})
}
