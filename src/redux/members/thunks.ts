import {AppError} from '../../api/errors';
import {isLastAdministrator} from '../../domain/memberships';
import type {InvitationInput, Membership, Role} from '../../types/api';
import {putChanged} from '../entities/projectRows';
import {queueWrite} from '../queue/operations';
import {createOnlineThunk} from '../onlineThunk';
import type {RootState} from '../rootReducer';
import {createSessionThunk, requireEntity, type AsyncThunk} from '../thunk';
import {selectMember, selectMembers} from './selectors';

function assertNotLastAdministrator(state: RootState, member: Membership): void {
  if (isLastAdministrator(selectMembers(state, member.projectId), member.id)) {
    throw new AppError('last_administrator', `Membership ${member.id} is the last administrator`);
  }
}

export function changeRole(membershipId: string, role: Role): AsyncThunk {
  return createSessionThunk(async ({dispatch, getState}) => {
    const member = requireEntity(selectMember(getState(), membershipId), membershipId);
    if (member.role !== role) {
      assertNotLastAdministrator(getState(), member);
      const input = {role, previousRole: member.role};
      await dispatch(
        queueWrite({
          type: 'changeRole',
          projectId: member.projectId,
          entityId: membershipId,
          input,
        }),
      );
    }
  });
}

/** Removes a member, cancels an invitation or leaves the project. */
export function removeMember(membershipId: string): AsyncThunk {
  return createSessionThunk(async ({dispatch, getState}) => {
    const member = requireEntity(selectMember(getState(), membershipId), membershipId);
    assertNotLastAdministrator(getState(), member);
    await dispatch(
      queueWrite({type: 'removeMember', projectId: member.projectId, entityId: membershipId}),
    );
  });
}

export function inviteMember(projectId: string, input: InvitationInput): AsyncThunk {
  return createOnlineThunk(projectId, async ({api, commit}) => {
    const member = await api.inviteMember(projectId, input);
    await commit(transaction => transaction.put('memberships', member.id, member));
  });
}

export function resendInvitation(membershipId: string): AsyncThunk {
  return createSessionThunk(({api}) => api.resendInvitation(membershipId));
}

/** Loads each member's last sync and pending count, which the change feed does not carry. */
export function refreshMembers(projectId: string): AsyncThunk {
  return createOnlineThunk(projectId, async ({api, commit}) => {
    const {memberships} = await api.listMembers(projectId);
    await commit(transaction => {
      for (const member of memberships) {
        // The feed may have delivered a newer role or status than this response holds.
        const stored = transaction.get('memberships', member.id) ?? member;
        const {lastSyncAt, pendingCount} = member;
        putChanged(transaction, 'memberships', member.id, {...stored, lastSyncAt, pendingCount});
      }
    });
  });
}
