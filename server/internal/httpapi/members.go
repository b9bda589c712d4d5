package httpapi

import "context"

func (h *handler) ListMembers(ctx context.Context, request ListMembersRequestObject) (ListMembersResponseObject, error) {
	memberships, err := h.service.ListMembers(ctx, getActor(ctx), request.ID)
	return ListMembers200JSONResponse{Memberships: memberships}, err
}

func (h *handler) InviteMember(ctx context.Context, request InviteMemberRequestObject) (InviteMemberResponseObject, error) {
	membership, err := h.service.InviteMember(ctx, getActor(ctx), request.ID, *request.Body)
	return InviteMember200JSONResponse(membership), err
}

func (h *handler) ResendInvitation(ctx context.Context, request ResendInvitationRequestObject) (ResendInvitationResponseObject, error) {
	return ResendInvitation202Response{}, h.service.ResendInvitation(ctx, getActor(ctx), request.ID)
}

func (h *handler) ChangeRole(ctx context.Context, request ChangeRoleRequestObject) (ChangeRoleResponseObject, error) {
	membership, err := h.service.ChangeRole(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID, *request.Body)
	return ChangeRole200JSONResponse(membership), err
}

func (h *handler) RemoveMember(ctx context.Context, request RemoveMemberRequestObject) (RemoveMemberResponseObject, error) {
	membership, err := h.service.RemoveMember(ctx, getActor(ctx), request.Params.IdempotencyKey, request.ID)
	return RemoveMember200JSONResponse(membership), err
}
