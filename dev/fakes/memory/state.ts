import type {PermissionStatus, Position, SharedFile} from '../../../src/platform/services';

/** `undetermined` is a permission that was never requested and that the user will grant. */
export type FakePermission = PermissionStatus | 'undetermined';

/** What a test sets up. The fakes read these values on each call. */
export interface FakeSettings {
  cameraPermission: FakePermission;
  locationPermission: FakePermission;
  /** The next fix, the error to reject with, or `pending` to wait until the timeout or an abort. */
  position: (Position & {accuracyMeters?: number}) | 'timeout' | 'unavailable' | 'pending';
  freeBytes: number;
  clipboardText: string;
  languageTag: string;
  timeZone: string;
}

/** What the app did, for a test to assert on. */
export interface FakeActivity {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  openedUrls: string[];
  settingsOpenCount: number;
  isKeptAwake: boolean;
}

export function createDefaultSettings(): FakeSettings {
  return {
    cameraPermission: 'granted',
    locationPermission: 'granted',
    position: {lat: 19.4326, lng: -99.1332},
    freeBytes: 8 * 1024 ** 3,
    clipboardText: '',
    languageTag: 'en-US',
    timeZone: 'America/Mexico_City',
  };
}

export function createEmptyActivity(): FakeActivity {
  return {
    sharedFiles: [],
    sharedTexts: [],
    openedUrls: [],
    settingsOpenCount: 0,
    isKeptAwake: false,
  };
}
