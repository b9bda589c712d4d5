import {v4 as createUuid} from 'uuid';
import {AppError, createValidationError} from '../../api/errors';
import {normalizeContent} from '../../domain/fieldValues';
import {isEqualAsJson} from '../../domain/jsonEquality';
import {canDeleteRecord, isEditableStatus} from '../../domain/permissions';
import {validateRecord} from '../../domain/recordValidation';
import type {StoredForm} from '../../storage/tables';
import type {Field, RecordInput} from '../../types/api';
import type {RecordForm} from '../../types/entities';
import {enqueue} from '../queue/operations';
import type {RootState} from '../rootReducer';
import {choicesUsed} from '../settings/slice';
import {selectTemplateVersion} from '../templates/selectors';
import {createSessionThunk, requireEntity, type AsyncThunk} from '../thunk';
import {getBaseUpdatedAt, listSaves, toForm} from './content';
import {queueSave} from './queueSave';
import {selectRecord} from './selectors';
import {getServerCopy, removeServerCopy, retainServerCopy} from './serverCopies';

type FormTarget = {recordId: string} | {projectId: string; templateVersionId: string};

function readForm(state: RootState, recordId: string): StoredForm {
  const {entities} = state;
  const serverUpdatedAt = getServerCopy(entities, recordId)?.updatedAt;

  const form = toForm(requireEntity(selectRecord(state, recordId), recordId));
  const autosave = entities.forms.get(recordId);
  return autosave
    ? {...autosave, form: {...form, rawText: autosave.form.rawText}}
    : {form, baseUpdatedAt: getBaseUpdatedAt(entities.operations.get(recordId), serverUpdatedAt)};
}

/**
 * Returns the content to edit, and remembers the server copy that it came from, so that a copy
 * which arrives while the form is open is detected as a conflict. It writes nothing to storage.
 */
export function openRecordForm(target: FormTarget): AsyncThunk<RecordForm> {
  return createSessionThunk(({commit, device, getState}) =>
    commit(transaction => {
      const opened: StoredForm =
        'recordId' in target
          ? readForm(getState(), target.recordId)
          : {
              form: {
                recordId: createUuid(),
                projectId: target.projectId,
                templateVersionId: target.templateVersionId,
                createdAt: new Date(device.clock.now()).toISOString(),
                values: {},
                photos: [],
                rawText: {},
              },
            };
      transaction.put('openForms', opened.form.recordId, opened);
      return opened.form;
    }),
  );
}

/** Ignores an unchanged form, and a late call after the record was submitted or deleted. */
export function autosaveRecordForm(form: RecordForm): AsyncThunk {
  return createSessionThunk(({commit}) =>
    commit(transaction => {
      const {recordId} = form;
      const opened = transaction.get('openForms', recordId);
      const previous = transaction.get('forms', recordId) ?? opened;
      if (opened && previous && !isEqualAsJson(previous.form, form)) {
        transaction.put('forms', recordId, {form, baseUpdatedAt: opened.baseUpdatedAt});
        retainServerCopy(transaction, recordId);
      }
    }),
  );
}

function listChoices(
  fields: Field[],
  {values}: RecordForm,
): {catalogId: string; codes: string[]}[] {
  return fields.flatMap(({key, catalogId}) => {
    const codes = values[key]?.choices?.map(choice => choice.code);
    return catalogId && codes ? [{catalogId, codes}] : [];
  });
}

/** Queues the form as a draft or a submission. Rejects with `validation_failed` and its errors. */
export function saveRecord(form: RecordForm, status: RecordInput['status']): AsyncThunk {
  return createSessionThunk(async ({commit, device, dispatch, getState}) => {
    const {recordId, templateVersionId} = form;
    const {fields} = requireEntity(
      selectTemplateVersion(getState(), templateVersionId),
      templateVersionId,
    );
    const normalized = normalizeContent(fields, form);
    const errors = validateRecord(fields, normalized, status);
    if (errors.length > 0) {
      throw createValidationError(errors);
    }
    await commit(transaction => {
      const record = selectRecord(getState(), recordId);
      const opened = transaction.get('openForms', recordId);
      // An open form is queued even when its record has been locked since: that is a conflict.
      if (!opened && record && !isEditableStatus(record.status)) {
        throw new AppError('record_locked', `Record ${recordId} has status ${record.status}`);
      }
      const {baseUpdatedAt} = opened ?? (record ? readForm(getState(), recordId) : {});
      queueSave(transaction, {form: normalized, status, baseUpdatedAt}, device.clock.now());
      if (status === 'draft') {
        transaction.put('openForms', recordId, {form, baseUpdatedAt});
      } else {
        transaction.remove('openForms', recordId);
      }
    });
    dispatch(choicesUsed(listChoices(fields, normalized)));
  });
}

/** Deletes a draft of the user, wherever it has been stored. */
export function deleteRecord(recordId: string): AsyncThunk {
  return createSessionThunk(({commit, device, getState, userId}) =>
    commit(transaction => {
      const record = selectRecord(getState(), recordId);
      if (record && !canDeleteRecord(userId, record)) {
        throw new AppError('record_locked', `Record ${recordId} is not a draft of the user`);
      }
      transaction.remove('forms', recordId);
      transaction.remove('openForms', recordId);
      // A rejected save would block the deletion.
      if (listSaves(transaction.get('operations', recordId))[0]?.error) {
        transaction.remove('operations', recordId);
      }
      const queue = transaction.get('operations', recordId);
      if (record && (getServerCopy(transaction.tables, recordId) || queue)) {
        // An edit from another device, which the user has not seen, makes the server keep the draft.
        const {baseUpdatedAt} = readForm(getState(), recordId);
        enqueue(
          transaction,
          {type: 'deleteRecord', projectId: record.projectId, entityId: recordId, baseUpdatedAt},
          device.clock.now(),
        );
      } else if (!queue) {
        removeServerCopy(transaction, recordId);
      }
    }),
  );
}
