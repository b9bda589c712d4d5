import pLimit from 'p-limit';
import type {FilePath, FileStore} from '../platform/services';
import {getImageCacheDirectory} from './filePaths';
import {listExcessFiles} from './fileSizes';

const MAX_IMAGE_CACHE_BYTES = 200 * 1024 * 1024;
const DOWNLOAD_CONCURRENCY = 4;

export type ImageSize = 'thumbnail' | 'full';

/** Downloaded images. It never holds the only copy of a photo. */
export interface ImageCache {
  /** The path of an image that `loadImage` has resolved before. */
  getLoadedPath(key: string, size: ImageSize): FilePath | undefined;
  loadImage(key: string, size: ImageSize): Promise<FilePath>;
  clear(): Promise<void>;
}

type DownloadImage = (request: {
  key: string;
  path: FilePath;
  rendition?: 'thumbnail';
}) => Promise<void>;

export function createImageCache(
  files: FileStore,
  userId: string,
  downloadImage: DownloadImage,
  maxBytes = MAX_IMAGE_CACHE_BYTES,
): ImageCache {
  const directory = getImageCacheDirectory(userId);
  const limitDownloads = pLimit(DOWNLOAD_CONCURRENCY);
  const activeLoads = new Map<FilePath, Promise<FilePath>>();
  const loadedPaths = new Set<FilePath>();
  // Listing the directory is slow, so a trim frees this much and waits until it is used again.
  const reserveBytes = maxBytes / 10;
  let bytesSinceTrim = reserveBytes;

  const getPath = (key: string, size: ImageSize): FilePath =>
    `${directory}/${key.replace(/[^\w-]/g, '_')}-${size}.jpg`;

  async function trimFiles(): Promise<void> {
    bytesSinceTrim = 0;
    for (const {path} of listExcessFiles(await files.list(directory), maxBytes - reserveBytes)) {
      if (!activeLoads.has(path)) {
        loadedPaths.delete(path);
        await files.remove(path);
      }
    }
  }

  async function ensureFile(key: string, size: ImageSize, path: FilePath): Promise<FilePath> {
    if (!(await files.exists(path))) {
      const rendition = size === 'thumbnail' ? size : undefined;
      await limitDownloads(() => downloadImage({key, path, rendition}));
      const sizeBytes = await files.getSize(path);
      bytesSinceTrim += sizeBytes;
      if (bytesSinceTrim >= reserveBytes) {
        await trimFiles();
      }
    }
    loadedPaths.add(path);
    return path;
  }

  return {
    getLoadedPath(key, size) {
      const path = getPath(key, size);
      return loadedPaths.has(path) ? path : undefined;
    },
    loadImage(key, size) {
      const path = getPath(key, size);
      const load =
        activeLoads.get(path) ??
        ensureFile(key, size, path).finally(() => activeLoads.delete(path));
      activeLoads.set(path, load);
      return load;
    },
    async clear() {
      loadedPaths.clear();
      await files.remove(directory);
    },
  };
}
