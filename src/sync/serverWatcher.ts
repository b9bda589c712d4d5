import type {OpenSocket} from '../api/eventSocket';
import type {UserSession} from '../redux/thunk';
import {createLiveUpdates} from './liveUpdates';
import {listActiveJobIds, pollDeliverables} from './pollDeliverables';
import type {Puller} from './puller';
import {canRead} from './retrySchedule';
import {createTimer} from './scheduling';

const POLL_INTERVAL_MS = 30_000;
/** With an open socket, only every Nth poll reads the feeds, in case the socket is dead. */
const FEED_POLL_PERIOD = 4;
const JOB_POLL_INTERVAL_MS = 2_000;

interface ServerWatcherOptions {
  apiUrl: string;
  openSocket: OpenSocket;
  puller: Puller;
  /** The socket has marked something stale. */
  onEvent(): void;
  /** The poll has marked something stale. */
  onPoll(): void;
}

interface ServerWatcher {
  /** Starts or stops the socket and the polls to match the network, foreground and jobs. */
  updateListening(): void;
  reopenSocket(): void;
}

/** Learns of changes on the server, from the socket and by polling. */
export function createServerWatcher(
  session: UserSession,
  {apiUrl, openSocket, puller, onEvent, onPoll}: ServerWatcherOptions,
): ServerWatcher {
  const {device} = session;
  const liveUpdates = createLiveUpdates(session, {
    apiUrl,
    openSocket,
    onConnect() {
      puller.markAllStale();
      onEvent();
    },
    onProjectChange(projectId) {
      puller.markProjectStale(projectId);
      onEvent();
    },
  });

  let pollCount = 0;
  const pollTimer = createTimer(device.clock, () => {
    if (liveUpdates.isConnected() && ++pollCount % FEED_POLL_PERIOD !== 0) {
      puller.markProjectListStale();
    } else {
      puller.markAllStale();
    }
    onPoll();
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

  return {
    updateListening,
    reopenSocket() {
      liveUpdates.setEnabled(false);
      updateListening();
    },
  };
}
