import type {PermissionStatus, Position, SharedFile} from '../../../src/platform/services';

/** `undetermined` is a permission that was never requested and that the user will grant. */
type FakePermission = PermissionStatus | 'undetermined';

/** What a test sets up. The fakes read these values on each call. */
export interface FakeSettings {
  cameraPermission: FakePermission;
  locationPermission: FakePermission;
  /** The next fix, the error to reject with, or `pending` to wait until the timeout or an abort. */
  position: (Position & {accuracyMeters?: number}) | 'timeout' | 'unavailable' | 'pending';
  /** When false, the preview's maps have no terrain and show their load notice. */
  hasMapTiles: boolean;
  freeBytes: number;
  clipboardText: string;
  languageTag: string;
  timeZone: string;
}

/** What the app did, for a test to assert on. */
export interface FakeActivity {
  sharedFiles: SharedFile[];
  openedUrls: string[];
  settingsOpenCount: number;
  isKeptAwake: boolean;
}

export function createDefaultSettings(): FakeSettings {
  return {
    cameraPermission: 'granted',
    locationPermission: 'granted',
    position: {lat: 19.4326, lng: -99.1332},
    hasMapTiles: true,
    freeBytes: 8 * 1024 ** 3,
    clipboardText: '',
    languageTag: 'en-US',
    timeZone: 'America/Mexico_City',
  };
}

export function createEmptyActivity(): FakeActivity {
  return {
    sharedFiles: [],
    openedUrls: [],
    settingsOpenCount: 0,
    isKeptAwake: false,
  };
}
