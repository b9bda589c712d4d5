import type {FakeActivity, FakeSettings} from '../memory/state';

export interface BrowserSettings extends FakeSettings {
  connectionType: 'wifi' | 'cellular' | 'none';
  /** Rejects every write to storage and files. */
  isStorageFull: boolean;
  /** Rejects every read from storage. */
  isStorageUnreadable: boolean;
  /** Leaves every read of a single key pending, which keeps the app on its splash screen. */
  isStorageStalled: boolean;
}

/** What Playwright and the browser console use to drive the fakes, as `window.fakeDevice`. */
interface BrowserControls {
  /** Applies `changes` at once and keeps them across reloads. */
  configure(changes: Partial<BrowserSettings>): void;
  readonly settings: FakeSettings;
  readonly activity: FakeActivity;
}

/** The localStorage key of a JSON `Partial<BrowserSettings>`, which is applied at start-up. */
export const SETTINGS_STORAGE_KEY = 'fakeDeviceSettings';

declare global {
  interface Window {
    fakeDevice: BrowserControls;
  }
}
