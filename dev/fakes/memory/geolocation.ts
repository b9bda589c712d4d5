import {PlatformError} from '../../../src/platform/errors';
import type {Clock, GeolocationService} from '../../../src/platform/services';
import type {FakeSettings} from './state';

export function createFakeGeolocation(settings: FakeSettings, clock: Clock): GeolocationService {
  return {
    async getCurrentPosition({timeoutMs = 20_000, signal} = {}) {
      const {locationPermission, position} = settings;
      if (locationPermission !== 'granted') {
        throw new PlatformError('permissionDenied', 'Location permission is not granted');
      }
      if (position === 'pending') {
        return new Promise((_resolve, reject) => {
          const cancelTimer = clock.setTimer(
            () => reject(new PlatformError('timeout', `No fix within ${timeoutMs} ms`)),
            timeoutMs,
          );
          signal?.addEventListener('abort', () => {
            cancelTimer();
            reject(new PlatformError('aborted', 'Position request aborted'));
          });
        });
      }
      if (typeof position === 'string') {
        throw new PlatformError(position, 'Injected geolocation failure');
      }
      return {accuracyMeters: 5, ...position, timestamp: clock.now()};
    },
  };
}
