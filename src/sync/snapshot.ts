import {canManageProject} from '../domain/permissions';
import {listEditedIds, listProjectRows, removeProjectRows} from '../redux/entities/projectRows';
import {hasPendingWork} from '../redux/photos/pendingPhotos';
import {isAccessError} from '../redux/queue/operations';
import {clearRejections} from '../redux/queue/rejections';
import {removeServerCopy} from '../redux/records/serverCopies';
import type {UserSession} from '../redux/thunk';
import type {Snapshot} from '../storage/tables';
import type {Transaction} from '../storage/transaction';
import {listDefinitionPartIds, resendDefinitions} from './resendDefinitions';
import {resendRecord} from './resendRecord';

/** Template versions and catalog items are absent: queued records may still refer to them. */
const REPLACED_TABLES = [
  'memberships',
  'catalogs',
  'templates',
  'savedQueries',
  'deliverableJobs',
] as const;

/** Called with the first page of a snapshot, before the page is stored. */
export function beginSnapshot(
  transaction: Transaction,
  projectId: string,
  epoch: string,
): Snapshot {
  const {tables} = transaction;
  // A new membership or role always starts a snapshot, and may allow what was forbidden.
  const idsWithPhotos = tables.localPhotos
    .keys()
    .filter(id => tables.localPhotos.get(id)?.projectId === projectId);
  for (const id of [...listEditedIds(tables, projectId), ...idsWithPhotos]) {
    clearRejections(transaction, id, isAccessError);
  }
  removeProjectRows(transaction, 'fetchedRecords', projectId);
  const feed = tables.feeds.get(projectId);
  const isRestore = (feed?.epoch ?? epoch) !== epoch || feed?.snapshot?.isRestore === true;
  const rowIds = [...REPLACED_TABLES, 'records' as const].flatMap(table =>
    listProjectRows<{id: string; projectId: string}>(tables[table], projectId).map(row => row.id),
  );
  const partIds = isRestore ? listDefinitionPartIds(tables, projectId) : [];
  return {unconfirmedIds: rowIds.concat(partIds), isRestore};
}

/**
 * Called after the last page is stored. Removes what the snapshot did not list, except the user's
 * records with work or photo files on this device, whose ids it returns. The snapshot also omits a
 * record that is older than its window, or that changed while its last page was read.
 */
export function finishSnapshot(
  transaction: Transaction,
  {device, userId}: UserSession,
  projectId: string,
  {unconfirmedIds, isRestore}: Snapshot,
): string[] {
  const unverifiedIds: string[] = [];
  if (isRestore && canManageProject(transaction.get('projects', projectId)?.role ?? 'agent')) {
    const lostIds = new Set(unconfirmedIds);
    resendDefinitions(transaction, projectId, id => lostIds.has(id), device.clock.now());
  }
  for (const id of unconfirmedIds) {
    REPLACED_TABLES.forEach(table => transaction.remove(table, id));
    const record = transaction.get('records', id);
    const isOwn = record?.authorId === userId;
    if (isOwn && isRestore) {
      resendRecord(transaction, record, undefined, device.clock.now());
    }
    const hasLocalState =
      transaction.tables.localPhotos.has(id) || hasPendingWork(transaction.tables, id);
    if (isOwn && !isRestore && hasLocalState) {
      unverifiedIds.push(id);
    } else if (record) {
      removeServerCopy(transaction, id);
    }
  }
  return unverifiedIds;
}
