import type {AxiosAdapter} from 'axios';
import pLimit from 'p-limit';
import {shallowEqual} from 'react-redux';
import {persistStore} from 'redux-persist';
import {openWebSocket, type OpenSocket} from '../api/eventSocket';
import type {DeviceServices, NetworkStatus} from '../platform/services';
import {restoreSession} from '../redux/auth/thunks';
import {selectIsOnline} from '../redux/queue/selectors';
import {queueActions} from '../redux/queue/slice';
import {deviceLocaleRead} from '../redux/settings/slice';
import {createAppStore, type AppStore} from '../redux/store';
import type {ThunkContext} from '../redux/thunk';
import {startSyncEngine} from './syncEngine';

/** How the app reaches the server. Both default to what the platform provides. */
interface Transport {
  httpAdapter?: AxiosAdapter;
  openSocket?: OpenSocket;
}

interface DataLayer {
  store: AppStore;
  /** Loads the stored state and starts to sync. Returns the function that stops it. */
  start(): () => void;
}

export function createDataLayer(
  device: DeviceServices,
  {apiUrl}: {apiUrl: string},
  {httpAdapter, openSocket = openWebSocket}: Transport = {},
): DataLayer {
  const context: ThunkContext = {
    device,
    connection: {apiUrl, adapter: httpAdapter, isOnline: () => selectIsOnline(store.getState())},
    startSync: session =>
      startSyncEngine(session, {apiUrl, openSocket, subscribe: store.subscribe}),
    runExclusive: pLimit(1),
    session: null,
  };
  const store = createAppStore(context);
  store.dispatch(deviceLocaleRead(device.locale.getLanguageTag()));
  let rehydration: Promise<void> | undefined;

  function storeNetworkStatus(status: NetworkStatus): void {
    if (!shallowEqual(status, store.getState().queue.network)) {
      store.dispatch(queueActions.networkChanged(status));
    }
  }

  function start(): () => void {
    let isStarted = true;
    const unsubscribeNetwork = device.network.subscribe(storeNetworkStatus);
    rehydration ??= new Promise(resolve => persistStore(store, undefined, resolve));
    const networkRead = device.network.getStatus().then(storeNetworkStatus);
    void Promise.allSettled([rehydration, networkRead]).then(async () => {
      if (isStarted) {
        await store.dispatch(restoreSession());
      }
    });
    return () => {
      isStarted = false;
      unsubscribeNetwork();
      // Queued behind a sign-in that is still loading, which would otherwise keep running.
      void context.runExclusive(() => {
        context.session?.abort();
        context.session = null;
      });
    };
  }

  return {store, start};
}
