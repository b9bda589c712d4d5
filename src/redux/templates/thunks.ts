import {v4 as createUuid} from 'uuid';
import {createValidationError} from '../../api/errors';
import {validateTemplateFields} from '../../domain/templateValidation';
import type {Write} from '../../storage/operations';
import type {Template, TemplateInput, TemplateVersionInput} from '../../types/api';
import {enqueue, listUnchangedKeys, queueWrite} from '../queue/operations';
import {createSessionThunk, requireEntity, type AsyncThunk} from '../thunk';
import {selectTemplate} from './selectors';

function buildSaveWrite(id: string, template: TemplateInput, shown?: Template): Write {
  const {projectId, name, pdfLayout, photosPerPage, archived} = template;
  const {draftFields, draftBaseVersionId} = template;
  const settings = {name, pdfLayout, photosPerPage, archived};
  const keptKeys = listUnchangedKeys({...settings, draftFields}, shown);
  // A draft and its base version are kept or replaced together.
  if (keptKeys.includes('draftFields')) {
    keptKeys.push('draftBaseVersionId');
  }
  const input = {projectId, ...settings, draftFields, draftBaseVersionId};
  return {type: 'saveTemplate', projectId, entityId: id, input, keptKeys};
}

export function saveTemplate(id: string, template: TemplateInput): AsyncThunk {
  return queueWrite(buildSaveWrite(id, template));
}

/** Merges `changes` when the write runs, so that two edits in quick succession both apply. */
export function updateTemplate(id: string, changes: Partial<TemplateInput>): AsyncThunk {
  return createSessionThunk(({commit, device, getState}) =>
    commit(transaction => {
      const template = requireEntity(selectTemplate(getState(), id), id);
      enqueue(
        transaction,
        buildSaveWrite(id, {...template, ...changes}, template),
        device.clock.now(),
      );
    }),
  );
}

/** Resolves to the id of the new version, which records can use at once. */
export function publishTemplate(input: TemplateVersionInput): AsyncThunk<string> {
  return createSessionThunk(({commit, device, getState}) =>
    commit(transaction => {
      const errors = validateTemplateFields(input.fields);
      if (errors.length > 0) {
        throw createValidationError(errors);
      }
      const entityId = input.templateId;
      const {projectId} = requireEntity(selectTemplate(getState(), entityId), entityId);
      const versionId = createUuid();
      enqueue(
        transaction,
        {type: 'publishTemplate', projectId, entityId, versionId, input},
        device.clock.now(),
      );
      return versionId;
    }),
  );
}

export function dismissPublishNotice(templateId: string): AsyncThunk {
  return createSessionThunk(({commit}) =>
    commit(transaction => transaction.remove('publishNotices', templateId)),
  );
}
