import type {Membership} from '../types/api';
import {isLastAdministrator} from './memberships';

function createAdministrator(id: string, status: Membership['status']): Membership {
  return {id, status, projectId: 'project', role: 'admin', invitedEmail: `${id}@example.com`};
}

test.each(['invited', 'removed'] as const)('an %s administrator is no successor', status => {
  const memberships = [createAdministrator('a', 'active'), createAdministrator('b', status)];
  expect(isLastAdministrator(memberships, 'a')).toBe(true);
});

test('one of two active administrators is not the last', () => {
  const memberships = [createAdministrator('a', 'active'), createAdministrator('b', 'active')];
  expect(isLastAdministrator(memberships, 'a')).toBe(false);
});
