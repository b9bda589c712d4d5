import Clipboard from '@react-native-clipboard/clipboard';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import type {PlatformServices} from '../PlatformContext';
import {systemClock} from '../systemClock';
import {documents} from './documents';
import {files} from './files';
import {createGeolocation} from './geolocation';
import {images} from './images';
import {lifecycle} from './lifecycle';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {NativeMapView} from './NativeMapView';
import {NativeSignaturePad} from './NativeSignaturePad';
import {createNetworkMonitor} from './network';
import {permissions} from './permissions';
import {sharing} from './sharing';
import {createStorage} from './storage';

export {createAppConfig} from './config';

export function createNativeServices(): PlatformServices {
  return {
    storage: createStorage(),
    network: createNetworkMonitor(),
    geolocation: createGeolocation(),
    clock: systemClock,
    documents,
    files,
    images,
    lifecycle,
    permissions,
    sharing,
    locale: {
      getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: async text => Clipboard.setString(text),
    },
    keepAwake: {
      setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    },
    DateTimePicker: NativeDateTimePicker,
    MapView: NativeMapView,
    SignaturePad: NativeSignaturePad,
  };
}
