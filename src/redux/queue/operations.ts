import {v4 as createUuid} from 'uuid';
import {pickEdits} from '../../domain/edits';
import type {Operation, OperationType, Write} from '../../storage/operations';
import type {Transaction} from '../../storage/transaction';
import type {SyncError} from '../../types/entities';
import {createSessionThunk, type AsyncThunk} from '../thunk';

/** Operations that carry no content. A rejected one is not shown as applied and blocks nothing. */
const DECISION_TYPES: OperationType[] = [
  'changeRole',
  'removeMember',
  'deleteRecord',
  'reviewRecord',
  'setExclusion',
  'deleteQuery',
];

/** Operations that hold the whole entity, so that a later one makes an earlier one redundant. */
const WHOLE_STATE_TYPES: OperationType[] = [
  'saveProject',
  'saveReportSettings',
  'saveTemplate',
  'saveRecord',
  'saveQuery',
];

export function isRejectedDecision(operation: Operation): boolean {
  return operation.error !== undefined && DECISION_TYPES.includes(operation.type);
}

/** The operations that determine how the entity is shown. Only the first is ever in flight. */
export function listActiveOperations(queue: Operation[] | undefined): Operation[] {
  return queue?.filter(operation => !isRejectedDecision(operation)) ?? [];
}

/** A new invitation can lift it. It also hides whether an earlier attempt was applied. */
export function isAccessError(error: SyncError | undefined): boolean {
  return error?.code === 'forbidden' || error?.code === 'not_found';
}

export function isRedundant(earlier: Operation, later: Write): boolean {
  return earlier.type === later.type && WHOLE_STATE_TYPES.includes(later.type);
}

/** A rejection can be lifted, and a deletion that is then sent must not undo a later write. */
function isWithdrawn(earlier: Operation, later: Write): boolean {
  const isDeletion = earlier.type === 'deleteRecord' || earlier.type === 'deleteQuery';
  return isRejectedDecision(earlier) && (isDeletion || earlier.type === later.type);
}

export function putQueue(transaction: Transaction, entityId: string, queue: Operation[]): void {
  if (queue.length > 0) {
    transaction.put('operations', entityId, queue);
  } else {
    transaction.remove('operations', entityId);
  }
}

/** The `keptKeys` of an edit of `shown`, which is undefined for a new entity. */
export function listUnchangedKeys(input: object, shown: object | undefined): string[] {
  const edits = shown ? pickEdits(shown, input) : input;
  return Object.keys(input).filter(key => !(key in edits));
}

/** A write also carries the edits queued before it, since it can replace their operations. */
function narrowKeptKeys(write: Write, queue: Operation[]): string[] | undefined {
  const earlier = queue.filter(({type}) => type === write.type);
  return write.keptKeys?.filter(key => earlier.every(({keptKeys}) => keptKeys?.includes(key)));
}

/** Appends `write`, in place of the operations that it makes redundant. */
export function enqueue(transaction: Transaction, write: Write, now: number): void {
  const queue = (transaction.get('operations', write.entityId) ?? []).filter(
    operation => !isWithdrawn(operation, write),
  );
  const operation: Operation = {
    ...write,
    keptKeys: narrowKeptKeys(write, queue),
    id: createUuid(),
    queuedAt: new Date(now).toISOString(),
  };
  const [head] = listActiveOperations(queue);
  const last = queue[queue.length - 1];

  // The head may have reached the server, so only a definite rejection lets it be replaced.
  if (head?.error && !isAccessError(head.error) && isRedundant(head, write)) {
    const rest = queue.filter(queued => !isRedundant(queued, write));
    putQueue(transaction, write.entityId, [operation, ...rest]);
  } else if (last && last !== head && isRedundant(last, write)) {
    putQueue(transaction, write.entityId, [...queue.slice(0, -1), operation]);
  } else {
    putQueue(transaction, write.entityId, [...queue, operation]);
  }
}

/** A thunk that stores one write in the queue. */
export function queueWrite(write: Write): AsyncThunk {
  return createSessionThunk(({commit, device}) =>
    commit(transaction => enqueue(transaction, write, device.clock.now())),
  );
}
