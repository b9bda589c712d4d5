import {hasPendingWork} from '../photos/pendingPhotos';
import type {UserSession} from '../thunk';

/** Frees the server copies outside the stored window that no screen, form or operation needs. */
export function evictFetchedRecords({commit, recordHolds}: UserSession): Promise<void> {
  return commit(transaction => {
    const {tables} = transaction;
    const heldIds = new Set([...recordHolds].flatMap(ids => [...ids]));
    for (const id of tables.fetchedRecords.keys()) {
      if (!heldIds.has(id) && !tables.openForms.has(id) && !hasPendingWork(tables, id)) {
        transaction.remove('fetchedRecords', id);
      }
    }
  });
}
