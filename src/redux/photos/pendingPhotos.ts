import type {Tables} from '../../storage/tables';

/** The photos that the server copy lists, that it lacks, and whose file is on this device. */
export function listMissingPhotoIds(tables: Tables, recordId: string): string[] {
  const paths = tables.localPhotos.get(recordId)?.paths;
  const photos = (paths && tables.records.get(recordId)?.photos) ?? [];
  return photos.filter(photo => !photo.remoteKey && paths?.[photo.id]).map(photo => photo.id);
}

/** True when the entity has content that exists only on this device. */
export function hasPendingWork(tables: Tables, entityId: string): boolean {
  return (
    tables.operations.has(entityId) ||
    tables.forms.has(entityId) ||
    listMissingPhotoIds(tables, entityId).length > 0
  );
}
