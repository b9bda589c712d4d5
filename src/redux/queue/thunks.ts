import {AppError} from '../../api/errors';
import {listMissingPhotoIds} from '../photos/pendingPhotos';
import {removeServerCopy} from '../records/serverCopies';
import type {RootState} from '../rootReducer';
import {createSessionThunk, type AsyncThunk} from '../thunk';
import {listBlockingIds} from './dependencies';
import {isRejectedDecision, putQueue} from './operations';
import {clearRejections} from './rejections';
import {queueActions} from './slice';
import {listRetryKeys} from './syncItems';

/** Resolves after one push and pull. Failures show in the sync summary. */
export function syncNow(): AsyncThunk {
  return async (_dispatch, _getState, {session}) => session?.sync.syncNow();
}

/** Sends the current queue although "Sync on Wi-Fi only" is set. */
export function syncOverCellular(): AsyncThunk {
  return dispatch => {
    dispatch(queueActions.cellularAllowedChanged(true));
    return dispatch(syncNow());
  };
}

export function retrySyncItem(id: string): AsyncThunk {
  return createSessionThunk(async ({commit, dispatch, getState, sync}) => {
    await commit(transaction => clearRejections(transaction, id, () => true));
    dispatch(queueActions.retriesRemoved(listRetryKeys(getState(), id)));
    sync.requestPush();
  });
}

function hasDependents(state: RootState, id: string): boolean {
  const {operations, forms, projects, templateVersions} = state.entities;
  const isBlocked = operations
    .values()
    .flat()
    .some(
      operation =>
        operation.type !== 'changeRole' &&
        operation.type !== 'removeMember' &&
        listBlockingIds(state, operation).includes(id),
    );
  const versionIds = (operations.get(id) ?? []).flatMap(operation =>
    operation.type === 'publishTemplate' && !templateVersions.has(operation.versionId)
      ? [operation.versionId]
      : [],
  );
  return (
    isBlocked ||
    forms
      .values()
      .some(
        ({form}) =>
          versionIds.includes(form.templateVersionId) ||
          (form.projectId === id && !projects.has(id)),
      )
  );
}

/** Drops the pending work of an entity. A rejected decision is dropped alone, without content. */
export function discardSyncItem(id: string): AsyncThunk {
  return createSessionThunk(({commit, getState}) =>
    commit(transaction => {
      const queue = transaction.get('operations', id) ?? [];
      const rejected = queue.find(operation => operation.error);
      if (rejected && isRejectedDecision(rejected)) {
        putQueue(
          transaction,
          id,
          queue.filter(operation => operation !== rejected),
        );
        return;
      }
      if (hasDependents(getState(), id)) {
        throw new AppError('has_dependents', `Other pending work requires entity ${id}`);
      }
      transaction.remove('operations', id);
      transaction.remove('forms', id);
      const photos = transaction.get('localPhotos', id);
      if (!transaction.get('records', id)) {
        removeServerCopy(transaction, id);
      } else if (photos && queue.length === 0) {
        // The item stood for its uploads. With a queue, the photos of the server copy still upload.
        const missingIds = listMissingPhotoIds(transaction.tables, id);
        const keptPaths = Object.entries(photos.paths).filter(
          ([photoId]) => !missingIds.includes(photoId),
        );
        transaction.put('localPhotos', id, {
          projectId: photos.projectId,
          paths: Object.fromEntries(keptPaths),
        });
      }
    }),
  );
}
