import isDeepEqual from 'fast-deep-equal';
import type {Operation} from '../../storage/operations';
import type {Template, TemplateVersion} from '../../types/api';
import type {PublishNotice} from '../../types/entities';
import {listProjectRows} from '../entities/projectRows';
import {createKeyedSelector} from '../memoize';
import {applyQueue, listEntityIds} from '../queue/overlay';
import {compareNames, isDefined} from '../lists';
import type {RootState} from '../rootReducer';

function applyOperation(
  template: Template | undefined,
  operation: Operation,
): Template | undefined {
  if (operation.type === 'saveTemplate') {
    const {currentVersion = 0, currentVersionId} = template ?? {};
    return {...operation.input, id: operation.entityId, currentVersion, currentVersionId};
  }
  if (operation.type === 'publishTemplate' && template) {
    // A pull can deliver the version before the response to its operation arrives.
    const increment = template.currentVersionId === operation.versionId ? 0 : 1;
    return {
      ...template,
      draftFields: undefined,
      draftBaseVersionId: undefined,
      currentVersion: template.currentVersion + increment,
      currentVersionId: operation.versionId,
    };
  }
  return template;
}

export const selectTemplate = createKeyedSelector(
  ({entities}, id: string) => [entities.templates.get(id), entities.operations.get(id)],
  ({entities}, id) =>
    applyQueue(entities.templates.get(id), entities.operations.get(id), applyOperation),
);

const selectTemplateTables = ({entities}: RootState) => [entities.templates, entities.operations];

/** Includes archived templates. */
export const selectTemplates = createKeyedSelector(
  selectTemplateTables,
  (state, projectId: string): Template[] =>
    listEntityIds(state.entities.templates, state.entities.operations, 'saveTemplate')
      .map(id => selectTemplate(state, id))
      .filter(isDefined)
      .filter(template => template.projectId === projectId)
      .sort(compareNames),
);

/** The versions that are still queued, by id. Their numbers are provisional. */
const selectQueuedVersions = createKeyedSelector<void, Record<string, TemplateVersion>>(
  selectTemplateTables,
  ({entities}) => {
    const versions: Record<string, TemplateVersion> = {};
    for (const [templateId, queue] of entities.operations.entries()) {
      let template = entities.templates.get(templateId);
      for (const operation of queue) {
        template = applyOperation(template, operation);
        if (operation.type === 'publishTemplate') {
          versions[operation.versionId] = {
            id: operation.versionId,
            templateId,
            version: template?.currentVersion ?? 1,
            fields: operation.input.fields,
            publishedAt: operation.queuedAt,
          };
        }
      }
    }
    return versions;
  },
  isDeepEqual,
);

export const selectTemplateVersion = (
  state: RootState,
  versionId: string,
): TemplateVersion | undefined =>
  state.entities.templateVersions.get(versionId) ?? selectQueuedVersions(state)[versionId];

/** Every version of every template of the project, oldest first. */
export const selectTemplateVersions = createKeyedSelector(
  (state, projectId: string) => [
    state.entities.templateVersions,
    selectQueuedVersions(state),
    selectTemplates(state, projectId),
  ],
  (state, projectId): TemplateVersion[] => {
    const {templateVersions} = state.entities;
    return Object.values(selectQueuedVersions(state))
      .filter(version => !templateVersions.has(version.id))
      .concat(templateVersions.values())
      .filter(version => selectTemplate(state, version.templateId)?.projectId === projectId)
      .sort((left, right) => left.version - right.version);
  },
);

export const selectPublishNotices = createKeyedSelector(
  ({entities}) => [entities.publishNotices],
  ({entities}, projectId: string): PublishNotice[] =>
    listProjectRows(entities.publishNotices, projectId),
);
