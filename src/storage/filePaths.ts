import type {LocalPhotoPath} from '../types/entities';

// Every directory belongs to one user, so that a clean-up never touches the files of another.

export function getPhotoDirectory(userId: string): LocalPhotoPath {
  return `documents/photos/${userId}`;
}

/** Where a new photo or signature is written. */
export function getPhotoPath(
  userId: string,
  photoId: string,
  extension: 'jpg' | 'png',
): LocalPhotoPath {
  return `${getPhotoDirectory(userId)}/${photoId}.${extension}`;
}

export function getImageCacheDirectory(userId: string): `cache/${string}` {
  return `cache/images/${userId}`;
}

/** Holds the files that are handed to the share sheet. */
export function getShareDirectory(userId: string): `cache/${string}` {
  return `cache/shared/${userId}`;
}

/** Replaces the characters of `fileName` that a path or a file URL would interpret. */
export function getSharePath(userId: string, fileName: string): `cache/${string}` {
  return `${getShareDirectory(userId)}/${fileName.replace(/[\\/:*?"<>|#%]/g, '-')}`;
}
