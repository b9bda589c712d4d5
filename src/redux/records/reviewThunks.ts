import {AppError, createValidationError, toAppError} from '../../api/errors';
import {getStatusAfterReview} from '../../domain/permissions';
import {validateReview} from '../../domain/recordValidation';
import {isBlank} from '../../domain/text';
import type {ExclusionInput, ReviewInput, ServerRecord} from '../../types/api';
import type {ErrorCode} from '../../types/entities';
import {enqueue} from '../queue/operations';
import {createSessionThunk, requireEntity, type AsyncThunk} from '../thunk';
import {getBaseUpdatedAt} from './content';
import {selectRecord} from './selectors';
import {retainServerCopy} from './serverCopies';

/** The copy that is on the screen. Its updatedAt ties the review to the content that was seen. */
type ReviewedRecord = Pick<ServerRecord, 'id' | 'updatedAt'>;

interface ApprovalResult {
  recordId: string;
  errorCode?: ErrorCode;
}

export function reviewRecord(
  {id, updatedAt}: ReviewedRecord,
  {decision, comment}: Omit<ReviewInput, 'updatedAt'>,
): AsyncThunk {
  return createSessionThunk(({commit, device, getState}) =>
    commit(transaction => {
      const errors = validateReview(decision, comment);
      if (errors.length > 0) {
        throw createValidationError(errors);
      }
      const record = requireEntity(selectRecord(getState(), id), id);
      if (!getStatusAfterReview(record.status, decision)) {
        throw new AppError('invalid_transition', `Record ${id} has status ${record.status}`);
      }
      if (record.updatedAt !== updatedAt) {
        throw new AppError('conflict', `Record ${id} has changed since ${updatedAt}`);
      }
      const baseUpdatedAt = getBaseUpdatedAt(transaction.get('operations', id), updatedAt);
      const write = {
        projectId: record.projectId,
        entityId: id,
        baseUpdatedAt,
        input: {decision, comment},
      };
      enqueue(transaction, {...write, type: 'reviewRecord'}, device.clock.now());
      retainServerCopy(transaction, id);
    }),
  );
}

/** Queues one approval per record. A later rejection shows in the `syncError` of its record. */
export function approveRecords(records: ReviewedRecord[]): AsyncThunk<ApprovalResult[]> {
  return dispatch =>
    Promise.all(
      records.map(record =>
        dispatch(reviewRecord(record, {decision: 'approve'})).then(
          () => ({recordId: record.id}),
          error => ({recordId: record.id, errorCode: toAppError(error).code}),
        ),
      ),
    );
}

export function setRecordExclusion(recordId: string, input: ExclusionInput): AsyncThunk {
  return createSessionThunk(({commit, device, getState}) =>
    commit(transaction => {
      if (input.excluded && isBlank(input.reason ?? '')) {
        throw createValidationError([{field: 'reason', code: 'required'}]);
      }
      const {projectId} = requireEntity(selectRecord(getState(), recordId), recordId);
      enqueue(
        transaction,
        {type: 'setExclusion', projectId, entityId: recordId, input},
        device.clock.now(),
      );
      retainServerCopy(transaction, recordId);
    }),
  );
}
