import isDeepEqual from 'fast-deep-equal';
import type {Operation, OperationType} from '../../storage/operations';
import type {SyncItem, SyncItemState, SyncSummary} from '../../types/entities';
import {createKeyedSelector} from '../memoize';
import type {RootState} from '../rootReducer';
import {isDefined} from '../lists';
import {PULL_RETRY_KEY} from './slice';
import {buildSyncItem} from './syncItems';

const DEFINITION_TYPES: (OperationType | undefined)[] = [
  'saveProject',
  'saveCatalog',
  'saveTemplate',
  'publishTemplate',
];

/** Items that need a decision come first. */
const STATE_RANKS: Record<SyncItemState, number> = {
  conflict: 0,
  rejected: 1,
  retrying: 2,
  waiting: 2,
  blocked: 3,
};

export const selectIsOnline = (state: RootState): boolean => state.queue.network.isConnected;

/** False without a network, and while the last pull got no response. */
export function selectIsServerReachable(state: RootState): boolean {
  const errorCode = state.queue.retries[PULL_RETRY_KEY]?.errorCode;
  return selectIsOnline(state) && errorCode !== 'offline' && errorCode !== 'timeout';
}

/** True while "Sync on Wi-Fi only" holds the queue on a metered connection. */
export function selectIsQueueHeld({queue, settings}: RootState): boolean {
  const {isConnected, isUnmeteredWifi} = queue.network;
  return settings.values.isWifiOnly && isConnected && !isUnmeteredWifi && !queue.isCellularAllowed;
}

/** From 0 to 1 while photos of the record are uploading. */
export const selectUploadProgress = (state: RootState, recordId: string): number | undefined =>
  state.queue.uploadProgress[recordId];

/** The queues that other operations can wait for. The queues of records are not among them. */
const selectDefinitionQueues = createKeyedSelector<void, Operation[][]>(
  ({entities}) => [entities.operations],
  ({entities}) =>
    entities.operations.values().filter(queue => DEFINITION_TYPES.includes(queue[0]?.type)),
);

const selectSyncItem = createKeyedSelector(
  (state, id: string) => {
    const {entities, queue} = state;
    return [
      entities.operations.get(id),
      entities.records.get(id),
      entities.forms.get(id),
      entities.localPhotos.get(id),
      entities.templates,
      queue.retries,
      // A change of the user's own membership waits for all other work.
      entities.memberships.has(id) ? entities : selectDefinitionQueues(state),
    ];
  },
  buildSyncItem,
  isDeepEqual,
);

const selectAllSyncItems = createKeyedSelector<void, SyncItem[]>(
  ({entities, queue}) => [entities, queue.retries],
  state => {
    const {operations, localPhotos, forms} = state.entities;
    const ids = new Set([operations, localPhotos, forms].flatMap(table => table.keys()));
    return [...ids]
      .map(id => selectSyncItem(state, id))
      .filter(isDefined)
      .sort((left, right) => STATE_RANKS[left.state] - STATE_RANKS[right.state]);
  },
);

/** The pending work of one project, or of all projects. */
export const selectSyncItems = createKeyedSelector(
  state => [selectAllSyncItems(state)],
  (state, projectId: string | void): SyncItem[] =>
    selectAllSyncItems(state).filter(item => !projectId || item.projectId === projectId),
);

export const selectSyncSummary = createKeyedSelector(
  (state, projectId: string | void) => [
    selectSyncItems(state, projectId),
    state.entities.forms,
    state.queue,
    selectIsQueueHeld(state),
  ],
  (state, projectId): SyncSummary => {
    const {queue, entities} = state;
    const items = selectSyncItems(state, projectId);
    const countItems = (isCounted: (item: SyncItem) => boolean) => items.filter(isCounted).length;
    const hasSendableItems = items.some(
      item => item.state === 'waiting' || item.state === 'retrying',
    );
    const isWaitingForWifi = hasSendableItems && selectIsQueueHeld(state);
    const isOnline = selectIsOnline(state);
    return {
      pendingItemCount: items.length,
      pendingRecordCount: countItems(item => item.kind === 'record'),
      pendingPhotoCount: items.reduce((total, item) => total + item.pendingPhotoCount, 0),
      localRecordCount: entities.forms
        .values()
        .filter(({form}) => !projectId || form.projectId === projectId).length,
      conflictCount: countItems(item => item.state === 'conflict'),
      rejectedCount: countItems(item => item.state === 'rejected'),
      errorCode:
        items.find(item => item.error)?.error?.code ?? queue.retries[PULL_RETRY_KEY]?.errorCode,
      lastSyncAt: queue.lastSyncAt ?? undefined,
      isOnline,
      // A routine poll with nothing to send is not reported, so that the banner does not flicker.
      isSyncing:
        queue.isRunning &&
        isOnline &&
        (queue.lastSyncAt === null || (hasSendableItems && !isWaitingForWifi)),
      isWaitingForWifi,
    };
  },
);
