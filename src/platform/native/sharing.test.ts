import '../../../dev/jest/nativeModules';
import Share from 'react-native-share';
import {toFileUri} from './sandbox';
import {sharing} from './sharing';

const report = {path: 'cache/report.pdf', mimeType: 'application/pdf'} as const;
const photo = {path: 'cache/photo.jpg', mimeType: 'image/jpeg'} as const;

test('one file is shared with its own type', async () => {
  await sharing.shareFiles([report]);

  expect(jest.mocked(Share.open).mock.lastCall?.[0]).toMatchObject({
    url: toFileUri(report.path),
    type: 'application/pdf',
  });
});

test('files of different types are shared with a wildcard type', async () => {
  await sharing.shareFiles([report, photo]);

  expect(jest.mocked(Share.open).mock.lastCall?.[0]).toMatchObject({
    urls: [toFileUri(report.path), toFileUri(photo.path)],
    type: '*/*',
  });
});

test('the library is told not to reject when the user cancels', async () => {
  await sharing.shareFiles([report]);

  expect(jest.mocked(Share.open).mock.lastCall?.[0].failOnCancel).toBe(false);
});
