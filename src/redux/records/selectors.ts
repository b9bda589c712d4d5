import {isEditableStatus} from '../../domain/permissions';
import type {Tables} from '../../storage/tables';
import type {ProjectRecord, RecordConflict} from '../../types/entities';
import {createKeyedSelector} from '../memoize';
import {listEntityIds, sortNewestFirst} from '../queue/overlay';
import type {RootState} from '../rootReducer';
import {selectTemplate, selectTemplateVersion} from '../templates/selectors';
import {buildRecord, type RecordSources} from './buildRecord';
import {listSaves} from './content';
import {getServerCopy} from './serverCopies';

/** The template version of the local content. A server copy needs none to be shown. */
function getEditedVersionId({forms, operations}: Tables, id: string): string | undefined {
  const queue = operations[id];
  return (forms[id]?.form ?? (queue && listSaves(queue)[0]?.input))?.templateVersionId;
}

function selectSources(state: RootState, id: string): Omit<RecordSources, 'id' | 'user'> {
  const {entities} = state;
  const versionId = getEditedVersionId(entities, id);
  const version = versionId ? selectTemplateVersion(state, versionId) : undefined;
  return {
    serverCopy: getServerCopy(entities, id),
    queue: entities.operations[id],
    autosave: entities.forms[id],
    localPhotos: entities.localPhotos[id],
    version,
    templateName: version && selectTemplate(state, version.templateId)?.name,
  };
}

/** Keeps its reference until this record changes. */
export const selectRecord = createKeyedSelector(
  (state, id: string) => {
    const {operations, forms, localPhotos} = state.entities;
    // Runs for every record of a list, and few of them have local content.
    return id in operations || id in forms
      ? Object.values(selectSources(state, id))
      : [getServerCopy(state.entities, id), localPhotos[id]];
  },
  (state, id): ProjectRecord | undefined => {
    const {user} = state.auth;
    return user ? buildRecord({...selectSources(state, id), id, user}) : undefined;
  },
);

/** The records of the project on this device, newest first. */
export const selectRecords = createKeyedSelector(
  ({entities}) => [
    entities.records,
    entities.operations,
    entities.forms,
    entities.localPhotos,
    entities.templates,
  ],
  (state, projectId: string): ProjectRecord[] => {
    const {records, operations, forms} = state.entities;
    const ids = new Set(
      listEntityIds(records, operations, 'saveRecord').concat(Object.keys(forms)),
    );
    const projectRecords: ProjectRecord[] = [];
    for (const id of ids) {
      const isInOtherProject = (records[id]?.projectId ?? projectId) !== projectId;
      const record = isInOtherProject ? undefined : selectRecord(state, id);
      if (record?.projectId === projectId) {
        projectRecords.push(record);
      }
    }
    return sortNewestFirst(projectRecords);
  },
);

/** True when the server has records that are older than those on this device. */
export const selectHasOlderRecords = (state: RootState, projectId: string): boolean =>
  state.entities.feeds[projectId]?.hasOlderRecords === true;

export const selectConflict = createKeyedSelector(
  (state, id: string) => [selectRecord(state, id)],
  (state, id): RecordConflict | undefined => {
    const mine = selectRecord(state, id);
    const {user} = state.auth;
    if (!user || mine?.syncState !== 'conflict') {
      return undefined;
    }
    const {serverCopy, localPhotos} = selectSources(state, id);
    const server = buildRecord({id, user, serverCopy, localPhotos});
    return server && {mine, server, isServerLocked: !isEditableStatus(server.status)};
  },
);
