import {v4 as createUuid} from 'uuid';
import {createValidationError} from '../../api/errors';
import {validateTemplateFields} from '../../domain/templateValidation';
import type {TemplateInput, TemplateVersionInput} from '../../types/api';
import {enqueue, queueWrite} from '../queue/operations';
import {createSessionThunk, requireEntity, type AsyncThunk} from '../thunk';
import {selectTemplate} from './selectors';

export function saveTemplate(id: string, template: TemplateInput): AsyncThunk {
  const {projectId, name, pdfLayout, photosPerPage, archived, draftFields} = template;
  const input = {projectId, name, pdfLayout, photosPerPage, archived, draftFields};
  return queueWrite({type: 'saveTemplate', projectId, entityId: id, input});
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
