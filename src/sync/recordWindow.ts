import {canEditRecord, canReviewRecord} from '../domain/permissions';
import {listProjectRows} from '../redux/entities/projectRows';
import {hasPendingWork, listRemovedPhotoPaths} from '../redux/photos/pendingPhotos';
import {sortNewestFirst} from '../redux/lists';
import {removeServerCopy} from '../redux/records/serverCopies';
import type {Transaction} from '../storage/transaction';

export const RECORD_WINDOW_SIZE = 5000;

/** Removes the records beyond the newest 5,000, except those that await the user or have local content. */
export function trimRecordWindow(
  transaction: Transaction,
  projectId: string,
  userId: string,
): void {
  const {tables} = transaction;
  const records = listProjectRows(tables.records, projectId);
  const role = tables.projects.get(projectId)?.role;
  const feed = tables.feeds.get(projectId);
  // A snapshot still needs the records that it has not listed, to find those that a restore lost.
  if (records.length <= RECORD_WINDOW_SIZE || !role || !feed || feed.snapshot) {
    return;
  }
  for (const record of sortNewestFirst(records).slice(RECORD_WINDOW_SIZE)) {
    const awaitsUser = canEditRecord(userId, record) || canReviewRecord(role, record);
    const hasLocalContent =
      hasPendingWork(tables, record.id) || listRemovedPhotoPaths(tables, record.id).length > 0;
    if (!awaitsUser && !hasLocalContent) {
      removeServerCopy(transaction, record.id);
      // A screen may open the record during the write, so `evictFetchedRecords` decides after it.
      transaction.put('fetchedRecords', record.id, record);
      transaction.put('feeds', projectId, {...feed, hasOlderRecords: true});
    }
  }
}
