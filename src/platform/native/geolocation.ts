import {PlatformError} from '../errors';
import type {GeolocationService, PositionFix, PositionOptions} from '../services';
import {permissions} from './permissions';
import {createPositionWatcher, type PositionWatcher} from './positionWatcher';

const DEFAULT_TIMEOUT_MS = 20_000;
const TARGET_ACCURACY_METERS = 15;
/** How long a less accurate first fix is given to improve. */
const REFINEMENT_MS = 4000;

export function createGeolocation(): GeolocationService {
  const watcher = createPositionWatcher();
  return {
    async getCurrentPosition(options = {}) {
      // Without the permission Android reports "no provider" and iOS reports nothing.
      if ((await permissions.check('location')) !== 'granted') {
        throw new PlatformError('permissionDenied', 'Location permission is not granted');
      }
      return waitForBestFix(watcher, options);
    },
  };
}

function waitForBestFix(
  watcher: PositionWatcher,
  {timeoutMs = DEFAULT_TIMEOUT_MS, signal}: PositionOptions,
): Promise<PositionFix> {
  return new Promise((resolve, reject) => {
    let bestFix: PositionFix | undefined;
    const timers = [setTimeout(settleWithBestFix, timeoutMs)];
    const unsubscribe = watcher.subscribe({onFix: recordFix, onError: rejectRequest});
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }

    function recordFix(fix: PositionFix) {
      if (!bestFix) {
        timers.push(setTimeout(settleWithBestFix, REFINEMENT_MS));
      }
      if (!bestFix || fix.accuracyMeters <= bestFix.accuracyMeters) {
        bestFix = fix;
      }
      if (fix.accuracyMeters <= TARGET_ACCURACY_METERS) {
        settleWithBestFix();
      }
    }

    function settleWithBestFix() {
      if (bestFix) {
        releaseResources();
        resolve(bestFix);
      } else {
        rejectRequest(new PlatformError('timeout', `No position fix within ${timeoutMs} ms`));
      }
    }

    function abortRequest() {
      rejectRequest(new PlatformError('aborted', 'Position request aborted'));
    }

    function rejectRequest(error: PlatformError) {
      releaseResources();
      reject(error);
    }

    function releaseResources() {
      timers.forEach(timer => clearTimeout(timer));
      unsubscribe();
      signal?.removeEventListener('abort', abortRequest);
    }
  });
}
