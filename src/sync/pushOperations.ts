import {isRejection, toAppError, type AppError} from '../api/errors';
import {listBlockingIds} from '../redux/queue/dependencies';
import {
  isAccessError,
  isRedundant,
  listActiveOperations,
  putQueue,
} from '../redux/queue/operations';
import {storeRecord} from '../redux/records/serverCopies';
import type {UserSession} from '../redux/thunk';
import type {Operation} from '../storage/operations';
import type {Transaction} from '../storage/transaction';
import type {ErrorCode} from '../types/entities';
import {
  canSend,
  isDue,
  MAX_CONSECUTIVE_FAILURES,
  runAttempt,
  sortByFailureCount,
} from './retrySchedule';
import {sendOperation} from './sendOperation';

/** The operation of the entity that can be sent now, if any. */
function getReadyOperation(session: UserSession, entityId: string): Operation | undefined {
  const state = session.getState();
  const [head] = listActiveOperations(state.entities.operations.get(entityId));
  const isReady =
    head && !head.error && isDue(session, head.id) && listBlockingIds(state, head).length === 0;
  return isReady ? head : undefined;
}

/** Oldest first, so that the server numbers records in the order of their submission. */
export function listReadyOperations(session: UserSession): Operation[] {
  const entityIds = session.getState().entities.operations.keys();
  const operations = entityIds
    .flatMap(entityId => getReadyOperation(session, entityId) ?? [])
    .sort((left, right) => Date.parse(left.queuedAt) - Date.parse(right.queuedAt));
  return sortByFailureCount(session, operations, operation => operation.id);
}

function removeOperation(transaction: Transaction, {id, entityId}: Operation): void {
  const queue = transaction.get('operations', entityId) ?? [];
  putQueue(
    transaction,
    entityId,
    queue.filter(operation => operation.id !== id),
  );
}

function getRejectionCode({type}: Operation, {code}: AppError): ErrorCode {
  return type === 'saveRecord' && code === 'limit_exceeded' ? 'too_many_choices' : code;
}

function storeRejection(transaction: Transaction, operation: Operation, error: AppError): void {
  const queue = transaction.get('operations', operation.entityId) ?? [];
  const next = queue[queue.findIndex(({id}) => id === operation.id) + 1];
  const isSuperseded =
    next &&
    (isRedundant(operation, next) ||
      (operation.type === 'saveRecord' && next.type === 'deleteRecord'));
  if (isSuperseded && !isAccessError(error)) {
    removeOperation(transaction, operation);
  } else {
    const syncError = {
      code: getRejectionCode(operation, error),
      fieldErrors: error.problem?.errors,
    };
    putQueue(
      transaction,
      operation.entityId,
      queue.map(queued => (queued.id === operation.id ? {...queued, error: syncError} : queued)),
    );
  }
  if (error.problem?.record) {
    storeRecord(transaction, error.problem.record);
  }
}

/** Rejects when the operation has no stored answer, and must be sent again unchanged. */
async function pushOperation(session: UserSession, operation: Operation): Promise<void> {
  try {
    const storeOutcome = await sendOperation(session, operation);
    await session.commit(
      transaction => {
        removeOperation(transaction, operation);
        storeOutcome(transaction);
      },
      {isBatched: true},
    );
  } catch (caught) {
    const error = toAppError(caught);
    if (!isRejection(error)) {
      throw error;
    }
    await session.commit(transaction => storeRejection(transaction, operation, error));
  }
}

/** Sends operations one at a time until none is ready. Resolves to the projects that answered. */
export async function pushOperations(
  session: UserSession,
  onSend: (operation: Operation) => void,
): Promise<Set<string>> {
  const projectIds = new Set<string>();
  let failureCount = 0;
  let hasProgress = true;
  // An answer can unblock other operations, which the next iteration lists.
  while (hasProgress) {
    hasProgress = false;
    for (const {entityId} of listReadyOperations(session)) {
      if (!canSend(session) || failureCount >= MAX_CONSECUTIVE_FAILURES) {
        return projectIds;
      }
      const operation = getReadyOperation(session, entityId);
      if (!operation) {
        continue;
      }
      onSend(operation);
      if (await runAttempt(session, operation.id, () => pushOperation(session, operation))) {
        projectIds.add(operation.projectId);
        failureCount = 0;
        hasProgress = true;
      } else {
        failureCount++;
      }
    }
  }
  return projectIds;
}
