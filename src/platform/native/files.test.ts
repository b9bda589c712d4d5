import '../../../dev/jest/nativeModules';
import * as fs from '@dr.pogodin/react-native-fs';
import type {FilePath} from '../services';
import {files} from './files';

const PATH = 'documents/photos/1.jpg';

function writeText(path: FilePath, text: string): Promise<void> {
  return files.writeBase64(path, Buffer.from(text).toString('base64'));
}

async function readText(): Promise<string> {
  return Buffer.from(await files.readBytes(PATH)).toString();
}

/** Like the library, writes what has arrived so far before it settles. */
function mockDownload(settle: (options: fs.DownloadFileOptionsT) => Promise<number>) {
  jest.mocked(fs.downloadFile).mockImplementationOnce(options => ({
    jobId: 7,
    promise: fs
      .writeFile(options.toFile, 'body', 'utf8')
      .then(() => settle(options))
      .then(statusCode => ({jobId: 7, statusCode, bytesWritten: 4})),
  }));
}

const waitForever = () => new Promise<number>(() => {});

afterEach(() => files.remove('documents/photos'));

test('a write replaces an existing file', async () => {
  await writeText(PATH, 'first');
  await writeText(PATH, 'señal');

  expect(await readText()).toBe('señal');
});

test.each([
  ['Android', 'RNFS', 'write failed: ENOSPC (No space left on device)'],
  ['iOS', 'NSCocoaErrorDomain:640', 'No hay espacio suficiente en el volumen.'],
])('a full disk on %s rejects with storageFull and keeps the file', async (_os, code, message) => {
  await writeText(PATH, 'first');
  jest.mocked(fs.writeFile).mockRejectedValueOnce({code, message});

  await expect(writeText(PATH, 'second')).rejects.toMatchObject({code: 'storageFull'});
  expect(await readText()).toBe('first');
});

test('list returns relative paths and omits directories', async () => {
  await writeText(PATH, 'abc');
  await writeText('documents/photos/nested/2.jpg', 'abc');

  expect(await files.list('documents/photos')).toMatchObject([{path: PATH, sizeBytes: 3}]);
});

test('list of a missing directory is empty', async () => {
  expect(await files.list('cache/missing')).toEqual([]);
});

test('removing a missing file succeeds', async () => {
  await expect(files.remove(PATH)).resolves.toBeUndefined();
});

test('a display URI escapes the file name', () => {
  expect(files.getDisplayUri('cache/Señal #1.pdf')).toMatch(
    /^file:\/\/\/.*\/Se%C3%B1al%20%231\.pdf$/,
  );
});

test('a multipart part has the fields that React Native requires', async () => {
  await writeText(PATH, 'abc');
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append');

  await files.appendToFormData(formData, 'file', PATH, 'image/jpeg');

  const uri = files.getDisplayUri(PATH);
  expect(append).toHaveBeenCalledWith('file', {uri, name: '1.jpg', type: 'image/jpeg'});
});

test('a multipart part for a missing file rejects with fileNotFound', async () => {
  await expect(
    files.appendToFormData(new FormData(), 'file', PATH, 'image/jpeg'),
  ).rejects.toMatchObject({code: 'fileNotFound'});
});

describe('download', () => {
  const request = {url: 'https://tramo.example/files/1', path: PATH} as const;

  test('stores a 200 response', async () => {
    mockDownload(async () => 200);

    await files.download(request);

    expect(await readText()).toBe('body');
  });

  test('rejects with the status of any other response and stores nothing', async () => {
    mockDownload(async () => 401);

    await expect(files.download(request)).rejects.toMatchObject({status: 401});
    expect(await files.exists(PATH)).toBe(false);
  });

  test('leaves no partial file when the connection drops', async () => {
    mockDownload(() => Promise.reject(new Error('unexpected end of stream')));

    await expect(files.download(request)).rejects.toThrow('unexpected end of stream');
    expect([await files.list('cache/'), await files.exists(PATH)]).toEqual([[], false]);
  });

  test('rejects when iOS reports an interruption only as resumable', async () => {
    mockDownload(({resumable}) => {
      resumable?.({jobId: 7});
      return waitForever();
    });

    await expect(files.download(request)).rejects.toThrow('Download interrupted');
  });

  test('stops the native job when aborted', async () => {
    const controller = new AbortController();
    mockDownload(waitForever);

    const download = files.download({...request, signal: controller.signal});
    controller.abort();

    await expect(download).rejects.toMatchObject({code: 'aborted'});
    expect(fs.stopDownload).toHaveBeenCalledWith(7);
  });
});
