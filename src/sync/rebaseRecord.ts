import type {Transaction} from '../storage/transaction';

/**
 * Moves the local edits of a record that started from the copy `from` on to the copy `to`. The
 * caller knows that no other device's edit lies between the two.
 */
export function rebaseRecord(
  transaction: Transaction,
  id: string,
  from: string | undefined,
  to: string,
): void {
  const queue = transaction.get('operations', id);
  if (queue) {
    const rebasedQueue = queue.map(operation =>
      operation.baseUpdatedAt === from ? {...operation, baseUpdatedAt: to} : operation,
    );
    transaction.put('operations', id, rebasedQueue);
  }
  for (const table of ['forms', 'openForms'] as const) {
    const row = transaction.get(table, id);
    if (row && row.baseUpdatedAt === from) {
      transaction.put(table, id, {...row, baseUpdatedAt: to});
    }
  }
}
