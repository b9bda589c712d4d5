import type {FilePath, PlatformServices, SharingService} from '../../../src/platform';
import {createFakeDevice, type FakeDevice} from '../memory/device';
import type {FakeFile, FakeFileStore} from '../memory/files';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {BrowserSignaturePad} from './BrowserSignaturePad';
import {SETTINGS_STORAGE_KEY, type BrowserSettings} from './controls';
import {BrowserMapView} from './map/BrowserMapView';
import {openPersistence} from './persistence';
import {createBrowserDocumentPicker, createBrowserImages} from './pickers';

/** The in-memory fake device, persisted in IndexedDB and connected to the browser's dialogs. */
export async function createBrowserServices(): Promise<PlatformServices> {
  const device = createFakeDevice({
    storagePersistence: await openPersistence('storage'),
    filePersistence: await openPersistence('files'),
    settings: {
      languageTag: navigator.language,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  });
  const files = {...device.files, getDisplayUri: createObjectUrlCache(device.files)};
  installControls(device);

  return {
    ...device,
    files,
    images: createBrowserImages(files, device.settings),
    documents: createBrowserDocumentPicker(files),
    sharing: createBrowserSharing(device.sharing, files),
    DateTimePicker: BrowserDateTimePicker,
    MapView: BrowserMapView,
    SignaturePad: BrowserSignaturePad,
  };
}

function createObjectUrlCache(files: FakeFileStore): (path: FilePath) => string {
  const urlByFile = new WeakMap<FakeFile, string>();
  return path => {
    const file = files.entries.get(path);
    if (!file) {
      // An empty image, which fails to load as a missing file does.
      return 'data:,';
    }
    const url = urlByFile.get(file) ?? URL.createObjectURL(new Blob([file.bytes]));
    urlByFile.set(file, url);
    return url;
  };
}

/** Records each action, then downloads a shared file or opens a URL in a new tab. */
function createBrowserSharing(recorder: SharingService, files: FakeFileStore): SharingService {
  return {
    async shareFiles(sharedFiles) {
      await recorder.shareFiles(sharedFiles);
      for (const {path} of sharedFiles) {
        const link = document.createElement('a');
        link.href = files.getDisplayUri(path);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
      }
    },
    async openUrl(url) {
      await recorder.openUrl(url);
      window.open(url, '_blank', 'noopener');
    },
  };
}

function installControls(device: FakeDevice): void {
  let overrides: Partial<BrowserSettings> = {};

  function publishNetworkStatus() {
    const {connectionType = 'wifi'} = overrides;
    device.network.setStatus({
      isConnected: navigator.onLine && connectionType !== 'none',
      isUnmeteredWifi: connectionType === 'wifi',
    });
  }

  function configure(changes: Partial<BrowserSettings>) {
    overrides = {...overrides, ...changes};
    localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(overrides));
    Object.assign(device.settings, changes);
    if (changes.connectionType) {
      publishNetworkStatus();
    }
  }

  device.storage.failWrite = device.files.failWrite = () => overrides.isStorageFull === true;
  device.storage.failRead = () => overrides.isStorageUnreadable === true;
  const {getItem} = device.storage;
  device.storage.getItem = key =>
    overrides.isStorageStalled ? new Promise(() => {}) : getItem(key);
  configure(JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'));
  publishNetworkStatus();
  window.addEventListener('online', publishNetworkStatus);
  window.addEventListener('offline', publishNetworkStatus);
  document.addEventListener('visibilitychange', () =>
    device.lifecycle.setForeground(!document.hidden),
  );
  window.fakeDevice = {
    configure,
    settings: device.settings,
    activity: device.activity,
  };
}
