import type {Tables} from '../../storage/tables';
import type {Transaction} from '../../storage/transaction';
import type {ServerRecord} from '../../types/api';

/** updatedAt decides first, because a database restore makes sequences incomparable. */
function isNewerCopy(record: ServerRecord, stored: ServerRecord | undefined): boolean {
  return (
    !stored ||
    (Date.parse(record.updatedAt) - Date.parse(stored.updatedAt) ||
      record.sequence - stored.sequence) > 0
  );
}

export function getServerCopy(tables: Tables, id: string): ServerRecord | undefined {
  return tables.records.get(id) ?? tables.fetchedRecords.get(id);
}

/** Stores `record` unless the device has a copy that is at least as new. */
export function storeRecord(transaction: Transaction, record: ServerRecord): void {
  if (isNewerCopy(record, transaction.get('records', record.id))) {
    transaction.put('records', record.id, record);
    transaction.remove('fetchedRecords', record.id);
  }
}

/** Keeps a record that was read online, in memory only when it is outside the stored window. */
export function storeFetchedRecord(transaction: Transaction, record: ServerRecord): void {
  if (transaction.get('records', record.id)) {
    storeRecord(transaction, record);
  } else if (isNewerCopy(record, transaction.get('fetchedRecords', record.id))) {
    transaction.put('fetchedRecords', record.id, record);
  }
}

/** Stores a fetched record, so that pending work on it still has its server copy after a restart. */
export function retainServerCopy(transaction: Transaction, id: string): void {
  const fetched = transaction.get('fetchedRecords', id);
  if (fetched) {
    storeRecord(transaction, fetched);
  }
}

/** Removes the server copy. Photo files stay while an operation or a form refers to them. */
export function removeServerCopy(transaction: Transaction, id: string): void {
  transaction.remove('records', id);
  transaction.remove('fetchedRecords', id);
  if (!transaction.get('operations', id) && !transaction.get('forms', id)) {
    transaction.remove('localPhotos', id);
  }
}
