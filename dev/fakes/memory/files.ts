import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {toByteArray} from 'base64-js';
import {DownloadError, PlatformError} from '../../../src/platform/errors';
import type {FilePath, FileStore} from '../../../src/platform/services';
import type {Persistence} from './storage';

export interface FakeFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAt: number;
}

export interface FakeFileStore extends FileStore {
  readonly entries: Map<string, FakeFile>;
  /** Called before each write; true rejects it with `storageFull`, changing nothing. */
  failWrite: (path: FilePath) => boolean;
  /** The HTTP client of `download`, which a test can replace. */
  fetch: typeof fetch;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
}

interface FakeFileStoreOptions {
  getTimestamp: () => number;
  getFreeBytes: () => number;
  persistence?: Persistence<FakeFile>;
}

export function createFakeFileStore(options: FakeFileStoreOptions): FakeFileStore {
  const entries = new Map(options.persistence?.initialEntries);

  function getFile(path: FilePath): FakeFile {
    const file = entries.get(path);
    if (!file) {
      throw new PlatformError('fileNotFound', `No file at ${path}`);
    }
    return file;
  }

  function listDescendants(directory: FilePath): FilePath[] {
    const prefix = directory.replace(/\/?$/, '/');
    return [...entries.keys()].filter((path): path is FilePath => path.startsWith(prefix));
  }

  async function writeBytes(path: FilePath, bytes: Uint8Array): Promise<void> {
    if (files.failWrite(path) || bytes.length > options.getFreeBytes()) {
      throw new PlatformError('storageFull', `No space left to write ${path}`);
    }
    const file = {bytes: new Uint8Array(bytes), modifiedAt: options.getTimestamp()};
    await options.persistence?.saveChanges([[path, file]]);
    entries.set(path, file);
  }

  const files: FakeFileStore = {
    entries,
    failWrite: () => false,
    fetch: (input, init) => fetch(input, init),
    writeBytes,
    exists: async path => entries.has(path) || listDescendants(path).length > 0,
    getSize: async path => getFile(path).bytes.length,
    computeSha256: async path => bytesToHex(sha256(getFile(path).bytes)),
    getFreeBytes: async () => options.getFreeBytes(),
    readBytes: async path => getFile(path).bytes.slice(),
    writeBase64: async (path, base64) => writeBytes(path, toByteArray(base64)),
    getDisplayUri: path => `file:///fake/${path}`,
    async list(directory) {
      return listDescendants(directory)
        .filter(path => !path.slice(directory.length + 1).includes('/'))
        .map(path => {
          const {bytes, modifiedAt} = getFile(path);
          return {path, sizeBytes: bytes.length, modifiedAt};
        });
    },
    async remove(path) {
      const removedPaths = [path, ...listDescendants(path)];
      await options.persistence?.saveChanges(removedPaths.map(removedPath => [removedPath, null]));
      removedPaths.forEach(removedPath => entries.delete(removedPath));
    },
    async download({url, path, headers, signal, onProgress}) {
      const response = await files.fetch(url, {headers, signal}).catch((error: unknown) => {
        throw new PlatformError(signal?.aborted ? 'aborted' : 'unknown', String(error));
      });
      if (response.status !== 200) {
        throw new DownloadError(response.status);
      }
      await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
      onProgress?.(1);
    },
    async appendToFormData(formData, fieldName, path, mimeType) {
      const blob = new Blob([getFile(path).bytes], {type: mimeType});
      formData.append(fieldName, blob, path.slice(path.lastIndexOf('/') + 1));
    },
  };
  return files;
}
