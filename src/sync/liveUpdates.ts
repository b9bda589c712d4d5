import {getEventsUrl, parseServerEvent, type OpenSocket} from '../api/eventSocket';
import type {UserSession} from '../redux/thunk';

const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

interface LiveUpdates {
  isConnected(): boolean;
  /** While enabled, the socket reconnects by itself. */
  setEnabled(isEnabled: boolean): void;
}

interface LiveUpdatesOptions {
  apiUrl: string;
  openSocket: OpenSocket;
  /** Events may have been missed before this call. */
  onConnect(): void;
  onProjectChange(projectId: string): void;
}

export function createLiveUpdates(
  {authorizer, device}: UserSession,
  options: LiveUpdatesOptions,
): LiveUpdates {
  /** Closes the socket or cancels the reconnect. Null while disabled. */
  let disconnect: (() => void) | null = null;
  let isConnected = false;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function connect(): void {
    let isCurrent = true;
    // An expired token fails here until the next poll refreshes it.
    const protocols = ['tramo', authorizer.getSession().accessToken];
    const closeSocket = options.openSocket(getEventsUrl(options.apiUrl), protocols, {
      onOpen() {
        if (isCurrent) {
          isConnected = true;
          reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
          options.onConnect();
        }
      },
      onMessage(text) {
        const event = parseServerEvent(text);
        if (isCurrent && event) {
          options.onProjectChange(event.projectId);
        }
      },
      onClose() {
        if (isCurrent) {
          isCurrent = false;
          isConnected = false;
          // The random part spreads the reconnects of all devices after a server restart.
          disconnect = device.clock.setTimer(connect, reconnectDelayMs * (1 + Math.random()));
          reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
        }
      },
    });
    disconnect = () => {
      isCurrent = false;
      closeSocket();
    };
  }

  return {
    isConnected: () => isConnected,
    setEnabled(isEnabled) {
      if (isEnabled && !disconnect) {
        reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
        connect();
      } else if (!isEnabled) {
        disconnect?.();
        disconnect = null;
        isConnected = false;
      }
    },
  };
}
