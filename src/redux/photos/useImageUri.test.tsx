import {act, renderHook, waitFor} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {Provider} from 'react-redux';
import {createFakeServices, fakeConfig} from '../../../dev/fakes/memory/services';
import {startApp} from '../../../dev/testing/startApp';
import type {TestApp} from '../../../dev/testing/TestApp';
import {PlatformProvider} from '../../platform';
import type {ImageSource} from './thunks';
import {useImageUri} from './useImageUri';

function renderImageUri(app: TestApp, initialProps: ImageSource) {
  app.device.files.fetch = async () => new Response('bytes');
  const services = {...createFakeServices(), ...app.device};
  const wrapper = ({children}: {children: ReactNode}) => (
    <PlatformProvider services={services} config={fakeConfig}>
      <Provider store={app.store}>{children}</Provider>
    </PlatformProvider>
  );
  return renderHook((source: ImageSource) => useImageUri(source, 'thumbnail'), {
    wrapper,
    initialProps,
  });
}

test('a local file shows in the first render', async () => {
  const {app} = await startApp();
  const photo = await app.capturePhoto();
  const {result, unmount} = renderImageUri(app, photo);
  expect(result.current.uri).toContain(photo.localUri);
  unmount();
});

test('a local file that is gone falls back to a download', async () => {
  const {app} = await startApp();
  const {result} = renderImageUri(app, {localUri: 'documents/gone.jpg', remoteKey: 'key'});
  await waitFor(() => expect(result.current.uri).toContain('key-thumbnail'));
});

test('a download that failed offline repeats on reconnecting', async () => {
  const {app} = await startApp({isOnline: false});
  const {result} = renderImageUri(app, {remoteKey: 'key'});
  await waitFor(() => expect(result.current.status).toBe('failed'));
  await act(() => app.setOnline(true));
  await waitFor(() => expect(result.current.status).toBe('ready'));
});

test('a new source never shows the previous image', async () => {
  const {app} = await startApp();
  const {result, rerender} = renderImageUri(app, {remoteKey: 'key'});
  await waitFor(() => expect(result.current.status).toBe('ready'));
  rerender({});
  expect(result.current).toMatchObject({status: 'missing'});
});
