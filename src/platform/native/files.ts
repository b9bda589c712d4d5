import * as fs from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {v4 as createUuid} from 'uuid';
import {DownloadError, PlatformError} from '../errors';
import type {DownloadRequest, FileInfo, FilePath, FileStore} from '../services';
import {throwPlatformError, toPlatformError} from './nativeErrors';
import {
  discardTemporaryFile,
  moveIntoSandbox,
  removeIfPresent,
  toAbsolutePath,
  toFileUri,
} from './sandbox';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;

export const files: FileStore = {
  exists: path => fs.exists(toAbsolutePath(path)),
  getSize,
  computeSha256: path => fs.hash(toAbsolutePath(path), 'sha256').catch(throwPlatformError),
  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
  list: listFiles,
  readBytes: path =>
    fs.readFile(toAbsolutePath(path), 'base64').then(toByteArray, throwPlatformError),
  writeBase64: (path, base64) =>
    writeAtomically(path, temporaryPath => fs.writeFile(temporaryPath, base64, 'base64')),
  remove: path => removeIfPresent(toAbsolutePath(path)).catch(throwPlatformError),
  getDisplayUri: toFileUri,
  download: request =>
    writeAtomically(request.path, temporaryPath => downloadTo(temporaryPath, request)),
  async appendToFormData(formData, fieldName, path, type) {
    // The request would report a missing file as a network error, which callers retry forever.
    await getSize(path);
    const name = path.slice(path.lastIndexOf('/') + 1);
    formData.append(fieldName, {uri: toFileUri(path), name, type});
  },
};

function getSize(path: FilePath): Promise<number> {
  return fs.stat(toAbsolutePath(path)).then(({size}) => size, throwPlatformError);
}

async function listFiles(directory: FilePath): Promise<FileInfo[]> {
  const directoryPath = toAbsolutePath(directory);
  if (!(await fs.exists(directoryPath))) {
    return [];
  }
  const items = await fs.readDir(directoryPath).catch(throwPlatformError);
  return items
    .filter(item => item.isFile())
    .map(({name, size, mtime}) => ({
      path: `${directory.replace(/\/$/, '')}/${name}` as FilePath,
      sizeBytes: size,
      modifiedAt: mtime?.getTime() ?? 0,
    }));
}

/** Writes to a temporary file first, so that a failure never leaves a partial file at `target`. */
async function writeAtomically(
  target: FilePath,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = toAbsolutePath(`cache/${createUuid()}.partial`);
  try {
    await writeContent(temporaryPath);
    await moveIntoSandbox(temporaryPath, target);
  } catch (error) {
    await discardTemporaryFile(temporaryPath);
    throw error instanceof DownloadError ? error : toPlatformError(error);
  }
}

function downloadTo(
  toFile: string,
  {url, headers, signal, onProgress}: DownloadRequest,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new PlatformError('aborted', 'Download aborted'));
    if (signal?.aborted) {
      rejectAsAborted();
      return;
    }
    const {jobId, promise} = fs.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) => {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // When a download that could be resumed fails, iOS calls this and never settles `promise`.
      resumable: () => reject(new PlatformError('unknown', 'Download interrupted')),
    });
    const abortDownload = () => {
      rejectAsAborted();
      fs.stopDownload(jobId);
    };
    signal?.addEventListener('abort', abortDownload);
    promise
      .then(
        ({statusCode}) => (statusCode === 200 ? resolve() : reject(new DownloadError(statusCode))),
        reject,
      )
      .finally(() => signal?.removeEventListener('abort', abortDownload));
  });
}
