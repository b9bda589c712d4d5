import type {
  AppLifecycle,
  Clock,
  DeviceServices,
  NetworkMonitor,
  NetworkStatus,
} from '../../../src/platform/services';
import {systemClock} from '../../../src/platform/systemClock';
import {createEmitter} from './emitter';
import {createFakeFileStore, type FakeFile, type FakeFileStore} from './files';
import {createFakeGeolocation} from './geolocation';
import {createFakePermissions} from './permissions';
import {createFakeImages, type FakeImageService} from './pickers';
import {
  createDefaultSettings,
  createEmptyActivity,
  type FakeActivity,
  type FakeSettings,
} from './state';
import {createFakeStorage, type FakeStorage, type Persistence} from './storage';

interface FakeNetwork extends NetworkMonitor {
  /** Changes what the monitor reports. It does not block requests. */
  setStatus(status: Partial<NetworkStatus>): void;
}

interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export interface FakeDevice extends DeviceServices {
  settings: FakeSettings;
  activity: FakeActivity;
  storage: FakeStorage;
  files: FakeFileStore;
  network: FakeNetwork;
  lifecycle: FakeLifecycle;
  images: FakeImageService;
}

export interface FakeDeviceOptions {
  clock?: Clock;
  settings?: Partial<FakeSettings>;
  storagePersistence?: Persistence<string>;
  filePersistence?: Persistence<FakeFile>;
}

/** Creates an independent device. To simulate a restart, pass the same device to a new store. */
export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const clock = options.clock ?? systemClock;
  const settings = {...createDefaultSettings(), ...options.settings};
  const activity = createEmptyActivity();
  const files = createFakeFileStore({
    getTimestamp: () => clock.now(),
    getFreeBytes: () => settings.freeBytes,
    persistence: options.filePersistence,
  });

  return {
    settings,
    activity,
    clock,
    files,
    storage: createFakeStorage(options.storagePersistence),
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    images: createFakeImages(files, settings),
    documents: {pickDocument: async () => null},
    geolocation: createFakeGeolocation(settings, clock),
    permissions: createFakePermissions(settings, activity),
    locale: {getLanguageTag: () => settings.languageTag, getTimeZone: () => settings.timeZone},
    sharing: {
      async shareFiles(sharedFiles) {
        activity.sharedFiles.push(...sharedFiles);
      },
      async openUrl(url) {
        activity.openedUrls.push(url);
      },
    },
    clipboard: {
      getText: async () => settings.clipboardText,
      async setText(text) {
        settings.clipboardText = text;
      },
    },
    keepAwake: {
      setEnabled(isEnabled) {
        activity.isKeptAwake = isEnabled;
      },
    },
  };
}

function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<NetworkStatus>();
  let status: NetworkStatus = {isConnected: true, isUnmeteredWifi: true};
  const getReportedStatus = () => ({
    isConnected: status.isConnected,
    isUnmeteredWifi: status.isConnected && status.isUnmeteredWifi,
  });
  return {
    getStatus: async () => getReportedStatus(),
    subscribe: emitter.subscribe,
    setStatus(changes) {
      status = {...status, ...changes};
      emitter.emit(getReportedStatus());
    },
  };
}

function createFakeLifecycle(): FakeLifecycle {
  const emitter = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: emitter.subscribe,
    setForeground(value) {
      isForeground = value;
      emitter.emit(value);
    },
  };
}
