import type {AppConfig, PlatformComponents} from '../../../src/platform';
import {FakeDateTimePicker, FakeMapView, FakeSignaturePad} from './components';
import {createFakeDevice, type FakeDevice, type FakeDeviceOptions} from './device';

export type FakeServices = FakeDevice & PlatformComponents;

export const fakeConfig: AppConfig = {
  // Nothing can listen on port 0, so a request that a test does not mock reaches no server.
  apiUrl: 'http://127.0.0.1:0',
  hasMapsKey: true,
  appVersion: '0.0.0',
};

/** The components that React Native Testing Library can render. */
export const fakeComponents: PlatformComponents = {
  DateTimePicker: FakeDateTimePicker,
  MapView: FakeMapView,
  SignaturePad: FakeSignaturePad,
};

export function createFakeServices(options?: FakeDeviceOptions): FakeServices {
  return {...createFakeDevice(options), ...fakeComponents};
}
