import '../../../dev/jest/nativeModules';
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {PositionOptions} from '../services';
import {createGeolocation} from './geolocation';
import {permissions} from './permissions';

const POSITION_UNAVAILABLE = 2;
const watchPosition = jest.mocked(Geolocation.watchPosition);

/** Returns once the native watch has started. The wrapper object keeps `result` from being awaited. */
async function startRequest(options?: PositionOptions, geolocation = createGeolocation()) {
  const result = geolocation.getCurrentPosition(options);
  await jest.advanceTimersByTimeAsync(0);
  return {result};
}

function emitFix(latitude: number, {accuracy = 5, ageMs = 0} = {}) {
  const fix = {coords: {latitude, longitude: -99, accuracy}, timestamp: Date.now() - ageMs};
  watchPosition.mock.lastCall?.[0](fix as GeolocationResponse);
}

function emitError(code: number) {
  watchPosition.mock.lastCall?.[1]?.({code, message: 'Native error'} as GeolocationError);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  watchPosition.mockImplementation(() => 1000);
});

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('a 10-minute-old fix is skipped for the fresh one', async () => {
  const {result} = await startRequest();

  emitFix(1, {ageMs: 600_000});
  emitFix(2);

  expect(await result).toMatchObject({lat: 2, accuracyMeters: 5});
});

test('consecutive fixes are accepted when the device clock is wrong', async () => {
  const clockErrorMs = 86_400_000;
  const {result} = await startRequest();

  emitFix(1, {ageMs: clockErrorMs});
  jest.advanceTimersByTime(1000);
  emitFix(2, {ageMs: clockErrorMs});

  expect(await result).toMatchObject({lat: 2});
});

test('the most accurate of several inaccurate fixes is returned', async () => {
  const {result} = await startRequest();

  emitFix(1, {accuracy: 900});
  emitFix(2, {accuracy: 40});
  emitFix(3, {accuracy: 65});
  jest.advanceTimersByTime(4000);

  expect(await result).toMatchObject({lat: 2, accuracyMeters: 40});
});

test('no fix within timeoutMs rejects with timeout', async () => {
  const {result} = await startRequest({timeoutMs: 3000});

  jest.advanceTimersByTime(3000);

  await expect(result).rejects.toMatchObject({code: 'timeout'});
});

test('aborting stops the native watch', async () => {
  const controller = new AbortController();
  const {result} = await startRequest({signal: controller.signal});

  controller.abort();

  await expect(result).rejects.toMatchObject({code: 'aborted'});
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('concurrent requests share one native watch', async () => {
  const geolocation = createGeolocation();
  const first = await startRequest({}, geolocation);
  const second = await startRequest({}, geolocation);

  emitFix(1);

  expect(await second.result).toEqual(await first.result);
  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test('a denied permission rejects with permissionDenied', async () => {
  jest.spyOn(permissions, 'check').mockResolvedValueOnce('denied');

  await expect(createGeolocation().getCurrentPosition()).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('iOS keeps waiting after "location unknown"', async () => {
  const {result} = await startRequest();

  emitError(POSITION_UNAVAILABLE);
  emitFix(1);

  expect(await result).toMatchObject({lat: 1});
});

test('Android falls back to low accuracy when high accuracy is unavailable', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await startRequest();

  emitError(POSITION_UNAVAILABLE);

  expect(watchPosition.mock.calls.map(call => call[2]?.enableHighAccuracy)).toEqual([true, false]);
});

test('Android rejects with unavailable when no provider is enabled', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const {result} = await startRequest();

  emitError(POSITION_UNAVAILABLE);
  emitError(POSITION_UNAVAILABLE);

  await expect(result).rejects.toMatchObject({code: 'unavailable'});
});
