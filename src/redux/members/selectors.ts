import {getMemberName} from '../../domain/memberships';
import type {Operation} from '../../storage/operations';
import type {Membership} from '../../types/api';
import {listProjectRows} from '../entities/projectRows';
import {createKeyedSelector} from '../memoize';
import {applyQueue} from '../queue/overlay';
import {isDefined} from '../lists';

function applyOperation(
  member: Membership | undefined,
  operation: Operation,
): Membership | undefined {
  switch (operation.type) {
    case 'changeRole':
      return member && {...member, role: operation.input.role};
    case 'removeMember':
      // A cancelled invitation leaves no membership behind.
      return member && member.status !== 'invited' ? {...member, status: 'removed'} : undefined;
    default:
      return member;
  }
}

export const selectMember = createKeyedSelector(
  ({entities}, id: string) => [entities.memberships.get(id), entities.operations.get(id)],
  ({entities}, id) =>
    applyQueue(entities.memberships.get(id), entities.operations.get(id), applyOperation),
);

/** Includes invited and removed members. */
export const selectMembers = createKeyedSelector(
  ({entities}) => [entities.memberships, entities.operations],
  (state, projectId: string): Membership[] =>
    listProjectRows(state.entities.memberships, projectId)
      .map(({id}) => selectMember(state, id))
      .filter(isDefined)
      .sort((left, right) => getMemberName(left).localeCompare(getMemberName(right))),
);
