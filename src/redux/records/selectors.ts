import {isEditableStatus} from '../../domain/permissions';
import type {Table} from '../../storage/table';
import {emptyTables, type Tables} from '../../storage/tables';
import type {ServerRecord, Template, TemplateVersion} from '../../types/api';
import type {ProjectRecord, RecordConflict} from '../../types/entities';
import {listEditedIds} from '../entities/projectRows';
import {createKeyedSelector} from '../memoize';
import {insertNewestFirst, isDefined} from '../lists';
import type {RootState} from '../rootReducer';
import {
  selectTemplate,
  selectTemplates,
  selectTemplateVersion,
  selectTemplateVersions,
} from '../templates/selectors';
import {buildRecord, buildSyncedRecord, type RecordSources} from './buildRecord';
import {listSaves} from './content';
import {getServerCopy} from './serverCopies';

/** The tables that are keyed by record id. */
const RECORD_TABLES = ['records', 'fetchedRecords', 'operations', 'forms', 'localPhotos'] as const;

/** The template version of the local content. A server copy needs none to be shown. */
function getEditedVersionId({forms, operations}: Tables, id: string): string | undefined {
  const queue = operations.get(id);
  return (forms.get(id)?.form ?? (queue && listSaves(queue)[0]?.input))?.templateVersionId;
}

function selectSources(state: RootState, id: string): Omit<RecordSources, 'id' | 'user'> {
  const {entities} = state;
  const versionId = getEditedVersionId(entities, id);
  const version = versionId ? selectTemplateVersion(state, versionId) : undefined;
  return {
    serverCopy: getServerCopy(entities, id),
    queue: entities.operations.get(id),
    autosave: entities.forms.get(id),
    localPhotos: entities.localPhotos.get(id),
    version,
    templateName: version && selectTemplate(state, version.templateId)?.name,
  };
}

const selectRecordWithLocalState = createKeyedSelector(
  (state, id: string) => Object.values(selectSources(state, id)),
  (state, id): ProjectRecord | undefined => {
    const {user} = state.auth;
    return user ? buildRecord({...selectSources(state, id), id, user}) : undefined;
  },
);

/** Keyed by the server copy and not by its id, so that an entry is freed with its row. */
const syncedRecords = new WeakMap<ServerRecord, ProjectRecord>();

/** Keeps its reference until this record changes. */
export function selectRecord(state: RootState, id: string): ProjectRecord | undefined {
  const {operations, forms, localPhotos} = state.entities;
  if (operations.has(id) || forms.has(id) || localPhotos.has(id)) {
    return selectRecordWithLocalState(state, id);
  }
  const serverCopy = getServerCopy(state.entities, id);
  if (!serverCopy) {
    return undefined;
  }
  let record = syncedRecords.get(serverCopy);
  if (!record) {
    record = buildSyncedRecord(serverCopy);
    syncedRecords.set(serverCopy, record);
  }
  return record;
}

/** Omits a record that was only read online. */
function selectListedRecord(
  state: RootState,
  id: string,
  projectId: string,
): ProjectRecord | undefined {
  const {records, forms, operations} = state.entities;
  const stored = records.get(id);
  const isListed = stored
    ? stored.projectId === projectId
    : forms.has(id) || listSaves(operations.get(id)).length > 0;
  const record = isListed ? selectRecord(state, id) : undefined;
  return record?.projectId === projectId ? record : undefined;
}

/** Local content takes its title from its template, so a change of one can affect any record. */
type ListDependencies = [Tables, Template[], TemplateVersion[]];

/** The records of the project on this device, newest first. Only changed ones are built again. */
export const selectRecords = createKeyedSelector<string, ProjectRecord[], ListDependencies>(
  (state, projectId) => [
    state.entities,
    selectTemplates(state, projectId),
    selectTemplateVersions(state, projectId),
  ],
  (state, projectId, previous) => {
    const [previousTables = emptyTables, templates, versions] = previous?.dependencies ?? [];
    const changedIds = new Set(
      RECORD_TABLES.flatMap(name =>
        (state.entities[name] as Table<unknown>).listChangedIds(previousTables[name]),
      ),
    );
    if (
      templates !== selectTemplates(state, projectId) ||
      versions !== selectTemplateVersions(state, projectId)
    ) {
      listEditedIds(state.entities, projectId).forEach(id => changedIds.add(id));
    }
    if (previous && changedIds.size === 0) {
      return previous.result;
    }
    const unchanged = previous?.result.filter(record => !changedIds.has(record.id)) ?? [];
    const changed = [...changedIds].map(id => selectListedRecord(state, id, projectId));
    return insertNewestFirst(unchanged, changed.filter(isDefined));
  },
);

/** True when the server has records that are older than those on this device. */
export const selectHasOlderRecords = (state: RootState, projectId: string): boolean =>
  state.entities.feeds.get(projectId)?.hasOlderRecords === true;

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
