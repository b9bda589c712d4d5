import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {NetworkMonitor, NetworkStatus} from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library probes a Google URL. Requests to the Tramo server are the only probe.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    getStatus: async () => toNetworkStatus(await NetInfo.refresh()),
    subscribe: listener => NetInfo.addEventListener(state => listener(toNetworkStatus(state))),
  };
}

function toNetworkStatus(state: NetInfoState): NetworkStatus {
  return {
    // An unknown state (null) counts as connected, so that it cannot stall the queue.
    isConnected: state.isConnected !== false,
    isUnmeteredWifi: state.type === 'wifi' && !state.details.isConnectionExpensive,
  };
}
