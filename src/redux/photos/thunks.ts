import {AppError, rethrowStorageError} from '../../api/errors';
import type {FilePath} from '../../platform/services';
import {
  getImageCacheDirectory,
  getPhotoDirectory,
  getShareDirectory,
} from '../../storage/filePaths';
import {sumFileSizes} from '../../storage/fileSizes';
import type {ImageSize} from '../../storage/imageCache';
import type {LocalPhotoPath, StorageUsage} from '../../types/entities';
import {createSessionThunk, type AppThunk, type AsyncThunk} from '../thunk';
import {
  collectPendingPaths,
  evictUploadedPhotos,
  filterUploadedFiles,
  LOW_STORAGE_BYTES,
} from './cleanUp';

export interface ImageSource {
  localUri?: LocalPhotoPath;
  remoteKey?: string;
}

/** The file that probably shows `source`, without waiting for the file system. */
export function getKnownImagePath(
  {localUri, remoteKey}: ImageSource,
  size: ImageSize,
): AppThunk<FilePath | undefined> {
  return (_dispatch, _getState, {session}) =>
    localUri ?? (remoteKey ? session?.imageCache.getLoadedPath(remoteKey, size) : undefined);
}

/** The local file, else a cached download. */
export function loadImage(
  {localUri, remoteKey}: ImageSource,
  size: ImageSize,
): AsyncThunk<FilePath> {
  return createSessionThunk(async ({device, imageCache}) => {
    if (localUri && (await device.files.exists(localUri))) {
      return localUri;
    }
    if (!remoteKey) {
      throw new AppError('photo_file_missing', 'The image has no local file and no remoteKey');
    }
    return imageCache.loadImage(remoteKey, size);
  });
}

export function getStorageUsage(): AsyncThunk<StorageUsage> {
  return createSessionThunk(async ({device: {files}, getState, userId}) => {
    const [photoFiles, cachedFiles, sharedFiles, freeBytes] = await Promise.all([
      files.list(getPhotoDirectory(userId)),
      files.list(getImageCacheDirectory(userId)),
      files.list(getShareDirectory(userId)),
      files.getFreeBytes(),
    ]).catch(rethrowStorageError);
    const tables = getState().entities;
    const pendingPaths = collectPendingPaths(tables);
    const uploadedFiles = filterUploadedFiles(tables, photoFiles);
    return {
      pendingPhotoBytes: sumFileSizes(photoFiles.filter(file => pendingPaths.has(file.path))),
      cachedPhotoBytes: sumFileSizes([...uploadedFiles, ...cachedFiles, ...sharedFiles]),
      freeBytes,
    };
  });
}

/** Removes every file that the server also has. */
export function clearPhotoCache(): AsyncThunk {
  return createSessionThunk(async session => {
    // The caches go first: on a full disk, the eviction needs room to store its changes.
    await session.imageCache.clear().catch(rethrowStorageError);
    await session.device.files.remove(getShareDirectory(session.userId)).catch(rethrowStorageError);
    await evictUploadedPhotos(session, 0).catch(rethrowStorageError);
  });
}

/** False when the free space cannot be read, since the answer only decides on a warning. */
export function isStorageLow(): AsyncThunk<boolean> {
  return (_dispatch, _getState, {device}) =>
    device.files.getFreeBytes().then(
      freeBytes => freeBytes < LOW_STORAGE_BYTES,
      () => false,
    );
}
