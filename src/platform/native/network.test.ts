import '../../../dev/jest/nativeModules';
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNetworkMonitor} from './network';

test.each([
  ['Wi-Fi', 'wifi', true, {isConnectionExpensive: false}, true, true],
  ['a hotspot', 'wifi', true, {isConnectionExpensive: true}, true, false],
  ['cellular data', 'cellular', true, {isConnectionExpensive: true}, true, false],
  ['airplane mode', 'none', false, null, false, false],
  ['an unknown state', 'unknown', null, null, true, false],
])('reports %s', async (_name, type, nativeIsConnected, details, isConnected, isUnmeteredWifi) => {
  const state = {type, isConnected: nativeIsConnected, details} as NetInfoState;
  jest.mocked(NetInfo.refresh).mockResolvedValueOnce(state);

  expect(await createNetworkMonitor().getStatus()).toEqual({isConnected, isUnmeteredWifi});
});

test('the reachability probe is disabled', () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
