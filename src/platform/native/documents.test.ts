import {createTemporaryFile} from '../../../dev/jest/nativeModules';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documents} from './documents';

const sourceUri = 'content://downloads/1';

beforeEach(() => (pick as jest.Mock).mockResolvedValue([{uri: sourceUri, name: 'Ruta 15.kml'}]));

test('the chosen document is copied into the cache', async () => {
  const localUri = createTemporaryFile('<kml/>');
  jest.mocked(keepLocalCopy).mockResolvedValueOnce([{status: 'success', sourceUri, localUri}]);

  expect(await documents.pickDocument()).toEqual({
    path: expect.stringMatching(/^cache\/imports\//),
    fileName: 'Ruta 15.kml',
    sizeBytes: 6,
  });
});

test('cancelling returns null', async () => {
  jest.mocked(pick).mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await documents.pickDocument()).toBeNull();
});

test('a copy that fails on a full disk rejects with storageFull', async () => {
  const copyError = 'write failed: ENOSPC (No space left on device)';
  jest.mocked(keepLocalCopy).mockResolvedValueOnce([{status: 'error', sourceUri, copyError}]);

  await expect(documents.pickDocument()).rejects.toMatchObject({code: 'storageFull'});
});
