import type {ComponentType, PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import {PlatformProvider} from '../../src/platform';
import {createFakeServices, fakeConfig} from '../fakes/memory/services';
import type {TestApp} from './TestApp';

/** The `wrapper` of `renderHook`: provides the store and the device of `app`. */
export function createWrapper(app: TestApp): ComponentType<PropsWithChildren> {
  const services = {...createFakeServices(), ...app.device};
  return ({children}) => (
    <PlatformProvider services={services} config={fakeConfig}>
      <Provider store={app.store}>{children}</Provider>
    </PlatformProvider>
  );
}
