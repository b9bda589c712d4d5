import {isEditableStatus} from '../domain/permissions';
import {isConflictError, hasSameContent, listSaves, toContent} from '../redux/records/content';
import {enqueue} from '../redux/queue/operations';
import {clearRejections} from '../redux/queue/rejections';
import type {Transaction} from '../storage/transaction';
import type {ServerRecord} from '../types/api';
import {rebaseRecord} from './rebaseRecord';

/**
 * After a database restore, queues what the device's copy of the user's own record holds and
 * `restoredCopy` does not. Reviews are not resent: an approved record returns as submitted.
 */
export function resendRecord(
  transaction: Transaction,
  lostCopy: ServerRecord,
  restoredCopy: ServerRecord | undefined,
  now: number,
): void {
  const {id, projectId} = lostCopy;
  const baseUpdatedAt = restoredCopy?.updatedAt ?? lostCopy.updatedAt;
  rebaseRecord(transaction, id, lostCopy.updatedAt, baseUpdatedAt);
  if (listSaves(transaction.get('operations', id)).length > 0) {
    // The queued save is newer still. It may have conflicted with the restored copy already.
    clearRejections(transaction, id, isConflictError);
    return;
  }
  const status = isEditableStatus(lostCopy.status) ? 'draft' : 'submitted';
  const hasStatus = restoredCopy && (status === 'draft' || !isEditableStatus(restoredCopy.status));
  const isDeleted = transaction.get('operations', id)?.some(({type}) => type === 'deleteRecord');
  if (!isDeleted && !(hasStatus && hasSameContent(restoredCopy, lostCopy))) {
    const input = {...toContent(lostCopy), status} as const;
    enqueue(transaction, {type: 'saveRecord', projectId, entityId: id, baseUpdatedAt, input}, now);
  }
}
