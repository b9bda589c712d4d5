import {getMemberName} from '../../domain/memberships';
import type {Operation, OperationType} from '../../storage/operations';
import type {SyncError, SyncItem, SyncItemKind, SyncItemState} from '../../types/entities';
import {selectCatalog} from '../catalogs/selectors';
import {listMissingPhotoIds} from '../photos/pendingPhotos';
import {selectProject} from '../projects/selectors';
import {selectSavedQuery} from '../queries/selectors';
import {listSaves} from '../records/content';
import {selectRecord} from '../records/selectors';
import type {RootState} from '../rootReducer';
import {selectTemplate} from '../templates/selectors';
import {listBlockingIds} from './dependencies';
import {listActiveOperations} from './operations';

const kindByOperationType: Record<OperationType, SyncItemKind> = {
  saveProject: 'project',
  saveReportSettings: 'project',
  changeRole: 'membership',
  removeMember: 'membership',
  saveCatalog: 'catalog',
  saveTemplate: 'template',
  publishTemplate: 'template',
  saveRecord: 'record',
  deleteRecord: 'recordDeletion',
  reviewRecord: 'review',
  setExclusion: 'exclusion',
  saveQuery: 'savedQuery',
  deleteQuery: 'savedQuery',
};

function getKind(queue: Operation[]): SyncItemKind {
  const rejected = queue.find(operation => operation.error);
  const deletion = queue.find(({type}) => type === 'deleteRecord');
  const operation = rejected ?? deletion ?? listSaves(queue)[0] ?? queue[0];
  return operation ? kindByOperationType[operation.type] : 'record';
}

function getTitle(state: RootState, id: string, kind: SyncItemKind): string | undefined {
  const {memberships, records, savedQueries} = state.entities;
  switch (kind) {
    case 'project':
      return selectProject(state, id)?.name;
    case 'membership': {
      const membership = memberships.get(id);
      return membership && getMemberName(membership);
    }
    case 'catalog':
      return selectCatalog(state, id)?.name;
    case 'template':
      return selectTemplate(state, id)?.name;
    case 'savedQuery':
      return (selectSavedQuery(state, id) ?? savedQueries.get(id))?.name;
    default:
      return (selectRecord(state, id) ?? records.get(id))?.title;
  }
}

/** The keys under which the retry schedule holds the pending work of an entity. */
export function listRetryKeys({entities}: RootState, id: string): string[] {
  const operationIds = entities.operations.get(id)?.map(operation => operation.id) ?? [];
  return operationIds.concat(listMissingPhotoIds(entities, id));
}

function getProgress(
  state: RootState,
  id: string,
  rejection: SyncError | undefined,
): {state: SyncItemState; error?: SyncError; nextAttemptAt?: number} {
  if (rejection) {
    return {state: 'rejected', error: rejection};
  }
  const [head] = listActiveOperations(state.entities.operations.get(id));
  if (head && listBlockingIds(state, head).length > 0) {
    return {state: 'blocked'};
  }
  const retry = listRetryKeys(state, id)
    .map(key => state.queue.retries[key])
    .find(Boolean);
  return retry
    ? {state: 'retrying', error: {code: retry.errorCode}, nextAttemptAt: retry.nextAttemptAt}
    : {state: 'waiting'};
}

/** Undefined when the entity has nothing queued, nothing to upload and no conflict. */
export function buildSyncItem(state: RootState, id: string): SyncItem | undefined {
  const queue = state.entities.operations.get(id) ?? [];
  const kind = getKind(queue);
  const record = selectRecord(state, id);
  const projectId = queue[0]?.projectId ?? record?.projectId;
  const isConflict = record?.syncState === 'conflict';
  if (
    !projectId ||
    (queue.length === 0 && !isConflict && listMissingPhotoIds(state.entities, id).length === 0)
  ) {
    return undefined;
  }
  const photos = record?.photos ?? [];
  const rejection = queue.find(operation => operation.error)?.error ?? record?.syncError;
  return {
    id,
    projectId,
    kind,
    title: getTitle(state, id, kind) ?? '',
    km: record?.km,
    photoCount: photos.length,
    pendingPhotoCount: photos.filter(photo => photo.localUri && !photo.remoteKey).length,
    ...(isConflict ? {state: 'conflict'} : getProgress(state, id, rejection)),
  };
}
