import {toAppError} from '../api/errors';
import type {UserApi} from '../api/userApi';
import {isEditableStatus} from '../domain/permissions';
import {hasSameContent} from '../redux/records/content';
import {removeServerCopy, storeRecord} from '../redux/records/serverCopies';
import type {UserSession} from '../redux/thunk';
import type {OperationOf} from '../storage/operations';
import type {Transaction} from '../storage/transaction';
import type {ServerRecord} from '../types/api';
import {ignoreAccessError} from './ignoreErrors';
import {rebaseRecord} from './rebaseRecord';

type RecordOperation = OperationOf<'saveRecord' | 'reviewRecord' | 'setExclusion'>;

/** Stores the outcome of an operation, in the transaction that removes it from the queue. */
export type StoreOutcome = (transaction: Transaction) => void;

async function sendSave(api: UserApi, operation: OperationOf<'saveRecord'>): Promise<ServerRecord> {
  const {input, baseUpdatedAt} = operation;
  try {
    return (await api.saveRecord(operation, {...input, updatedAt: baseUpdatedAt})).record;
  } catch (error) {
    // A server copy that already is what the user saved leaves nothing to choose between.
    const record = toAppError(error).problem?.record;
    const hasStatus = record && (input.status === 'draft' || !isEditableStatus(record.status));
    if (hasStatus && hasSameContent(record, input)) {
      return record;
    }
    throw error;
  }
}

function sendRequest(api: UserApi, operation: RecordOperation): Promise<ServerRecord> {
  switch (operation.type) {
    case 'saveRecord':
      return sendSave(api, operation);
    case 'reviewRecord':
      // Without a base, the reviewed content never reached the server, which must reject the review.
      return api.reviewRecord(operation, {
        ...operation.input,
        updatedAt: operation.baseUpdatedAt ?? new Date(0).toISOString(),
      });
    case 'setExclusion':
      return api.setRecordExclusion(operation, operation.input);
  }
}

/** A replay returns the original outcome, even when the record has been deleted or hidden since. */
async function fetchCurrentCopy(
  {api, userId}: UserSession,
  outcome: ServerRecord,
): Promise<ServerRecord | undefined> {
  try {
    return await api.getRecord(outcome.id);
  } catch (error) {
    // An author who has lost access keeps the copy, because the pending photos depend on it.
    const isKept = toAppError(error).code === 'forbidden' && outcome.authorId === userId;
    return isKept ? outcome : ignoreAccessError(error);
  }
}

export async function sendRecordOperation(
  session: UserSession,
  operation: RecordOperation,
  mayBeStale: boolean,
): Promise<StoreOutcome> {
  const {entityId} = operation;
  const record = await sendRequest(session.api, operation);
  const currentCopy = mayBeStale ? await fetchCurrentCopy(session, record) : record;
  return transaction => {
    if (currentCopy) {
      storeRecord(transaction, currentCopy);
    } else {
      removeServerCopy(transaction, entityId);
    }
    if (operation.type !== 'setExclusion') {
      rebaseRecord(transaction, entityId, operation.baseUpdatedAt, record.updatedAt);
    }
  };
}
