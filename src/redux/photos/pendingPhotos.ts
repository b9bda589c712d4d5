import type {FilePath} from '../../platform/services';
import type {Tables} from '../../storage/tables';

/** The photos that the server copy lists, that it lacks, and whose file is on this device. */
export function listMissingPhotoIds(tables: Tables, recordId: string): string[] {
  const paths = tables.localPhotos.get(recordId)?.paths;
  const photos = (paths && tables.records.get(recordId)?.photos) ?? [];
  return photos.filter(photo => !photo.remoteKey && paths?.[photo.id]).map(photo => photo.id);
}

/**
 * The files of the photos that were removed from an unapproved record. They may never have been
 * uploaded, and "Keep mine" on another device can list them again.
 */
export function listRemovedPhotoPaths(tables: Tables, recordId: string): FilePath[] {
  const record = tables.records.get(recordId);
  if (!record || record.status === 'approved') {
    return [];
  }
  return Object.entries(tables.localPhotos.get(recordId)?.paths ?? {})
    .filter(([photoId]) => !record.photos.some(({id}) => id === photoId))
    .map(([, path]) => path);
}

/** True when the entity has content that exists only on this device. */
export function hasPendingWork(tables: Tables, entityId: string): boolean {
  return (
    tables.operations.has(entityId) ||
    tables.forms.has(entityId) ||
    listMissingPhotoIds(tables, entityId).length > 0
  );
}
