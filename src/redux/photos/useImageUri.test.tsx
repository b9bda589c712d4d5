import {act, renderHook, waitFor} from '@testing-library/react-native';
import {createWrapper} from '../../../dev/testing/createWrapper';
import {startApp} from '../../../dev/testing/startApp';
import type {TestApp} from '../../../dev/testing/TestApp';
import type {ImageSource} from './thunks';
import {useImageUri} from './useImageUri';

function renderImageUri(app: TestApp, initialProps: ImageSource) {
  app.device.files.fetch = async () => new Response('bytes');
  return renderHook((source: ImageSource) => useImageUri(source, 'thumbnail'), {
    wrapper: createWrapper(app),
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

test('a local file that is missing falls back to a download', async () => {
  const {app} = await startApp();
  const {result} = renderImageUri(app, {localUri: 'documents/missing.jpg', remoteKey: 'key'});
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
