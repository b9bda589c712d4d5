import type {Transaction} from '../../storage/transaction';
import type {SyncError} from '../../types/entities';
import {putQueue} from './operations';

/** Clears the rejections of an entity that `isCleared` accepts, so that its work is sent again. */
export function clearRejections(
  transaction: Transaction,
  id: string,
  isCleared: (error: SyncError) => boolean,
): void {
  const queue = transaction.get('operations', id) ?? [];
  if (queue.some(({error}) => error && isCleared(error))) {
    const clearedQueue = queue.map(operation =>
      operation.error && isCleared(operation.error) ? {...operation, error: undefined} : operation,
    );
    putQueue(transaction, id, clearedQueue);
  }
  const photos = transaction.get('localPhotos', id);
  const errors = Object.entries(photos?.errors ?? {});
  if (photos && errors.some(([, error]) => isCleared(error))) {
    const keptErrors = errors.filter(([, error]) => !isCleared(error));
    transaction.put('localPhotos', id, {...photos, errors: Object.fromEntries(keptErrors)});
  }
}
