import type {AppConfig, PlatformComponents} from '../../../src/platform';
import {FakeDateTimePicker, FakeMapView, FakeSignaturePad} from './components';
import {createFakeDevice, type FakeDevice, type FakeDeviceOptions} from './device';

export type FakeServices = FakeDevice & PlatformComponents;

export const fakeConfig: AppConfig = {
  apiUrl: 'http://localhost:8080',
  hasMapsKey: true,
  appVersion: '0.0.0',
};

/** A fake device with the components that React Native Testing Library can render. */
export function createFakeServices(options?: FakeDeviceOptions): FakeServices {
  return {
    ...createFakeDevice(options),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    SignaturePad: FakeSignaturePad,
  };
}
