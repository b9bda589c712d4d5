import type {Field, Photo} from '../types/api';

/** Returns the photos in field order, without signatures. */
export function listPhotos<T extends Photo>(fields: readonly Field[], photos: readonly T[]): T[] {
  return fields
    .filter(field => field.type === 'photo')
    .flatMap(field => photos.filter(photo => photo.fieldKey === field.key));
}

/** Counts the photos whose file the server has not received. */
export function countMissingPhotos(photos: readonly Photo[]): number {
  return photos.filter(photo => photo.remoteKey === undefined).length;
}
