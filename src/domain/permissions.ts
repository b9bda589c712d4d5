import type {RecordInput, RecordStatus, ReviewInput, Role, ServerRecord} from '../types/api';

type RecordState = Pick<ServerRecord, 'authorId' | 'status'>;

/** Covers templates, catalogs, members, the alignment and the project's settings. */
export function canManageProject(role: Role): boolean {
  return role === 'admin';
}

/** Covers reviews, queries, deliverables and other members' records. */
export function canSupervise(role: Role): boolean {
  return role === 'admin' || role === 'supervisor';
}

export function canViewRecord(
  role: Role,
  userId: string,
  record: Pick<RecordState, 'authorId'>,
): boolean {
  return canSupervise(role) || record.authorId === userId;
}

export function isEditableStatus(status: RecordStatus): boolean {
  return status === 'draft' || status === 'returned';
}

export function canEditRecord(userId: string, record: RecordState): boolean {
  return record.authorId === userId && isEditableStatus(record.status);
}

export function canDeleteRecord(userId: string, record: RecordState): boolean {
  return record.authorId === userId && record.status === 'draft';
}

export function canReviewRecord(role: Role, record: Pick<RecordState, 'status'>): boolean {
  return canSupervise(role) && getStatusAfterReview(record.status, 'approve') !== null;
}

/** Returns null when the record is locked. `current` is undefined for a new record. */
export function getStatusAfterSave(
  current: RecordStatus | undefined,
  requested: RecordInput['status'],
): RecordStatus | null {
  if (current !== undefined && !isEditableStatus(current)) {
    return null;
  }
  return current === 'returned' && requested === 'draft' ? 'returned' : requested;
}

/** Returns null unless the record awaits review. */
export function getStatusAfterReview(
  current: RecordStatus,
  decision: ReviewInput['decision'],
): RecordStatus | null {
  if (current !== 'submitted') {
    return null;
  }
  return decision === 'approve' ? 'approved' : 'returned';
}
