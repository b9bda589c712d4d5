import type {OpenSocket} from '../api/eventSocket';
import type {Unsubscribe} from '../platform/services';
import {trimUploadedPhotos} from '../redux/photos/cleanUp';
import {selectIsQueueHeld, selectSyncItems} from '../redux/queue/selectors';
import {PULL_RETRY_KEY, queueActions} from '../redux/queue/slice';
import type {RootState} from '../redux/rootReducer';
import type {SyncEngine, UserSession} from '../redux/thunk';
import {createLiveUpdates} from './liveUpdates';
import {listActiveJobIds, pollDeliverables} from './pollDeliverables';
import {createPuller} from './puller';
import {listReadyOperations, pushOperations} from './pushOperations';
import {canRead, canSend, getNextRetryDelay} from './retrySchedule';
import {createActivityTracker, createSerialTask, createTimer} from './scheduling';
import {listReadyUploads, uploadPhotos} from './uploadPhotos';

const POLL_INTERVAL_MS = 30_000;
/** With an open socket, only every Nth poll reads the feeds, in case the socket is dead. */
const FEED_POLL_PERIOD = 4;
const JOB_POLL_INTERVAL_MS = 2_000;

export interface SyncEngineOptions {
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
  const sentIds = new Set(
    getState()
      .entities.operations.values()
      .flat()
      .map(({id}) => id),
  );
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

  const liveUpdates = createLiveUpdates(session, {
    ...options,
    onConnect() {
      puller.markAllStale();
      pullNow();
    },
    onProjectChange(projectId) {
      puller.markProjectStale(projectId);
      pullNow();
    },
  });

  let pollCount = 0;
  const pollTimer = createTimer(device.clock, () => {
    if (liveUpdates.isConnected() && ++pollCount % FEED_POLL_PERIOD !== 0) {
      puller.markProjectListStale();
    } else {
      puller.markAllStale();
    }
    void requestSync();
    updateListening();
  });

  let isPollingJobs = false;
  const jobTimer = createTimer(device.clock, async () => {
    isPollingJobs = true;
    const delayMs = await pollDeliverables(session).then(
      () => JOB_POLL_INTERVAL_MS,
      () => POLL_INTERVAL_MS,
    );
    isPollingJobs = false;
    updateListening(delayMs);
  });

  /** The socket and the polls run only while the app is online and in the foreground. */
  function updateListening(jobDelayMs = JOB_POLL_INTERVAL_MS): void {
    const isListening = canRead(session) && device.lifecycle.isForeground();
    liveUpdates.setEnabled(isListening);
    if (!isListening || !pollTimer.isSet()) {
      pollTimer.set(isListening ? POLL_INTERVAL_MS : undefined);
    }
    const hasJobs = isListening && !isPollingJobs && listActiveJobIds(session).length > 0;
    if (!hasJobs || !jobTimer.isSet()) {
      jobTimer.set(hasJobs ? jobDelayMs : undefined);
    }
  }

  let previousState = getState();
  function handleStateChange(): void {
    const [previous, state] = [previousState, getState()];
    previousState = state;
    const hasChanged = (select: (from: RootState) => unknown) => select(previous) !== select(state);
    if (hasChanged(({queue}) => queue.network)) {
      // A socket does not survive a change of network, and may not notice it.
      liveUpdates.setEnabled(false);
      updateListening();
      void syncNow();
    } else if (hasChanged(({settings}) => settings.values.language)) {
      puller.markProjectListStale();
      void requestSync();
    } else if (hasChanged(({entities}) => entities.operations) || hasChanged(selectIsQueueHeld)) {
      void requestSync();
    }
    if (hasChanged(({entities}) => entities.deliverableJobs)) {
      updateListening();
    }
  }

  const unsubscribeStore = options.subscribe(handleStateChange);
  const unsubscribeLifecycle = device.lifecycle.subscribe(isForeground => {
    updateListening();
    if (isForeground) {
      void syncNow();
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribeStore();
    unsubscribeLifecycle();
    updateListening();
    scheduleRetry();
  });
  updateListening();
  void requestSync();

  return {syncNow, requestPush: requestSync};
}
