import type {Membership} from '../types/api';

/** An invitee has no display name until the invitation is accepted. */
export function getMemberName(membership: Membership): string {
  return membership.displayName || membership.invitedEmail;
}

/** An invited administrator does not count, since the invitation may never be accepted. */
export function isLastAdministrator(memberships: readonly Membership[], id: string): boolean {
  const administrators = memberships.filter(
    ({role, status}) => role === 'admin' && status === 'active',
  );
  return administrators.length === 1 && administrators[0]?.id === id;
}
