import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PlatformError} from '../errors';
import type {PositionFix, Unsubscribe} from '../services';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const MAX_FIX_AGE_MS = 5000;

interface Subscriber {
  onFix(fix: PositionFix): void;
  onError(error: PlatformError): void;
}

export interface PositionWatcher {
  subscribe(subscriber: Subscriber): Unsubscribe;
}

/**
 * Delivers live fixes. All subscribers share one native watch, because the library gives
 * overlapping watches the same id.
 */
export function createPositionWatcher(): PositionWatcher {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  const subscribers = new Set<Subscriber>();
  let watchId = 0;
  let previousTimestamp = 0;

  function startWatch(enableHighAccuracy: boolean) {
    watchId = Geolocation.watchPosition(
      handlePosition,
      error => handleError(error, enableHighAccuracy),
      {enableHighAccuracy, distanceFilter: 0, maximumAge: 0},
    );
  }

  function handlePosition({coords, timestamp}: GeolocationResponse) {
    // iOS starts with a cached fix. Android fixes carry satellite time, so on a device with a wrong
    // clock they all look old; one that closely follows another is live.
    const intervalMs = timestamp - previousTimestamp;
    const isLive =
      Math.abs(Date.now() - timestamp) <= MAX_FIX_AGE_MS ||
      (intervalMs > 0 && intervalMs <= MAX_FIX_AGE_MS);
    previousTimestamp = timestamp;
    // iOS marks an invalid fix with a negative accuracy.
    if (isLive && coords.accuracy >= 0) {
      const {latitude: lat, longitude: lng, accuracy: accuracyMeters} = coords;
      [...subscribers].forEach(({onFix}) => onFix({lat, lng, accuracyMeters, timestamp}));
    }
  }

  function handleError({code, message}: GeolocationError, isHighAccuracy: boolean) {
    // On iOS this code means "no fix yet", and updates continue.
    const isUnavailable = code === POSITION_UNAVAILABLE && Platform.OS === 'android';
    if (isUnavailable && isHighAccuracy) {
      // Android rejects high accuracy when the user granted only the approximate location.
      Geolocation.clearWatch(watchId);
      startWatch(false);
    } else if (isUnavailable || code === PERMISSION_DENIED) {
      const error = new PlatformError(isUnavailable ? 'unavailable' : 'permissionDenied', message);
      [...subscribers].forEach(({onError}) => onError(error));
    }
  }

  return {
    subscribe(subscriber) {
      subscribers.add(subscriber);
      if (subscribers.size === 1) {
        startWatch(true);
      }
      return () => {
        if (subscribers.delete(subscriber) && subscribers.size === 0) {
          Geolocation.clearWatch(watchId);
        }
      };
    },
  };
}
