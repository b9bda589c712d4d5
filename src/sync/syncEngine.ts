import type {OpenSocket} from '../api/eventSocket';
import type {Unsubscribe} from '../platform/services';
import {trimUploadedPhotos} from '../redux/photos/cleanUp';
import {selectIsQueueHeld, selectSyncItems} from '../redux/queue/selectors';
import {PULL_RETRY_KEY, queueActions} from '../redux/queue/slice';
import type {RootState} from '../redux/rootReducer';
import type {SyncEngine, UserSession} from '../redux/thunk';
import {createPuller} from './puller';
import {listReadyOperations, pushOperations} from './pushOperations';
import {canSend, getNextRetryDelay} from './retrySchedule';
import {createActivityTracker, createSerialTask, createTimer} from './scheduling';
import {createServerWatcher} from './serverWatcher';
import {listReadyUploads, uploadPhotos} from './uploadPhotos';

interface SyncEngineOptions {
  apiUrl: string;
  openSocket: OpenSocket;
  subscribe(listener: () => void): Unsubscribe;
}

/**
 * Syncs one sign-in until its signal aborts. Operations and pulls alternate in one serial task, so
 * that a page never races a response. Photos have a second task, so that they delay neither.
 */
export function startSyncEngine(session: UserSession, options: SyncEngineOptions): SyncEngine {
  const {device, dispatch, getState, signal} = session;
  // An earlier process may have sent any operation that is already queued.
  const queuedOperations = getState().entities.operations.values().flat();
  const sentIds = new Set(queuedOperations.map(({id}) => id));
  const puller = createPuller(session, ({id}) => sentIds.has(id));
  const keepAwake = createActivityTracker(isActive => device.keepAwake.setEnabled(isActive));
  const trackRun = createActivityTracker(isRunning => {
    if (!signal.aborted) {
      if (!isRunning) {
        finishRun();
      }
      dispatch(queueActions.runningChanged(isRunning));
    }
  });

  const runUploads = createSerialTask(async () => {
    if (canSend(session) && listReadyUploads(session).length > 0) {
      const projectIds = await keepAwake(() => uploadPhotos(session));
      await trimUploadedPhotos(session).catch(() => undefined);
      // The pull reports the new pending count to supervisors.
      projectIds.forEach(puller.markProjectStale);
      if (projectIds.size > 0) {
        void requestSync();
      }
    }
    scheduleRetry();
  });

  const runSync = createSerialTask(async () => {
    if (canSend(session) && listReadyOperations(session).length > 0) {
      const projectIds = await keepAwake(() => pushOperations(session, ({id}) => sentIds.add(id)));
      projectIds.forEach(puller.markProjectStale);
    }
    void trackRun(runUploads);
    await puller.pull();
    // A pull can list a photo again or lift the rejection of its upload.
    void trackRun(runUploads);
    scheduleRetry();
  });

  const requestSync = () => trackRun(runSync);
  const retryTimer = createTimer(device.clock, requestSync);

  function scheduleRetry(): void {
    retryTimer.set(signal.aborted ? undefined : getNextRetryDelay(session));
  }

  function finishRun(): void {
    const isSendable = ({state}: {state: string}) => state === 'waiting' || state === 'retrying';
    if (getState().queue.isCellularAllowed && !selectSyncItems(getState()).some(isSendable)) {
      dispatch(queueActions.cellularAllowedChanged(false));
    }
  }

  function syncNow(): Promise<void> {
    dispatch(queueActions.retryDelaysReset());
    puller.markAllStale();
    return requestSync();
  }

  /** A message from the server shows that it is reachable again. */
  function pullNow(): void {
    if (PULL_RETRY_KEY in getState().queue.retries) {
      dispatch(queueActions.retriesRemoved([PULL_RETRY_KEY]));
    }
    void requestSync();
  }

  const watcher = createServerWatcher(session, {
    ...options,
    puller,
    onEvent: pullNow,
    onPoll: requestSync,
  });

  let previousState = getState();
  function handleStateChange(): void {
    const [previous, state] = [previousState, getState()];
    previousState = state;
    const hasChanged = (select: (from: RootState) => unknown) => select(previous) !== select(state);
    if (hasChanged(({queue}) => queue.network)) {
      // A socket does not survive a change of network, and may not notice it.
      watcher.reopenSocket();
      void syncNow();
    } else if (hasChanged(({settings}) => settings.values.language)) {
      puller.markProjectListStale();
      void requestSync();
    } else if (hasChanged(({entities}) => entities.operations) || hasChanged(selectIsQueueHeld)) {
      void requestSync();
    }
    if (hasChanged(({entities}) => entities.deliverableJobs)) {
      watcher.updateListening();
    }
  }

  const unsubscribeStore = options.subscribe(handleStateChange);
  const unsubscribeLifecycle = device.lifecycle.subscribe(isForeground => {
    watcher.updateListening();
    if (isForeground) {
      void syncNow();
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribeStore();
    unsubscribeLifecycle();
    watcher.updateListening();
    scheduleRetry();
  });
  watcher.updateListening();
  void requestSync();

  return {syncNow, requestPush: requestSync};
}
