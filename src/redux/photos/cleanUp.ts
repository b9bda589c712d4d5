// A reference is always removed before its file, so a crash leaves an orphan and never a gap.
import type {FileInfo, FilePath, FileStore} from '../../platform/services';
import {getPhotoDirectory} from '../../storage/filePaths';
import {listExcessFiles} from '../../storage/fileSizes';
import type {Tables} from '../../storage/tables';
import type {UserSession} from '../thunk';
import {hasPendingWork, listRemovedPhotoPaths} from './pendingPhotos';

export const LOW_STORAGE_BYTES = 200 * 1024 * 1024;
/** Uploaded photos stay for offline viewing, and to be sent again after a database restore. */
const MAX_UPLOADED_PHOTO_BYTES = 500 * 1024 * 1024;

/** The files of every form, and those of the records that `isIncluded` accepts. */
function collectPaths(
  tables: Tables,
  isIncluded: (recordId: string) => boolean,
): Set<FilePath | undefined> {
  const forms = [...tables.forms.values(), ...tables.openForms.values()];
  return new Set([
    ...forms.flatMap(({form}) => form.photos.map(photo => photo.localUri)),
    ...tables.localPhotos
      .entries()
      .flatMap(([recordId, {paths}]) => (isIncluded(recordId) ? Object.values(paths) : [])),
  ]);
}

/** The files that may be the only copy of a photo that a record needs. */
export function collectPendingPaths(tables: Tables): Set<FilePath | undefined> {
  return new Set([
    ...collectPaths(tables, recordId => hasPendingWork(tables, recordId)),
    ...tables.localPhotos.keys().flatMap(recordId => listRemovedPhotoPaths(tables, recordId)),
  ]);
}

/** Valid only while no form is open: a new photo is unreferenced until its form is autosaved. */
export async function listOrphanedPhotoFiles(
  files: FileStore,
  userId: string,
  tables: Tables,
): Promise<FilePath[]> {
  const referencedPaths = collectPaths(tables, () => true);
  const storedFiles = await files.list(getPhotoDirectory(userId));
  return storedFiles.map(file => file.path).filter(path => !referencedPaths.has(path));
}

/** A file that cannot be removed is left for the next clean-up. */
export async function removeFiles(files: FileStore, paths: FilePath[]): Promise<void> {
  for (const path of paths) {
    await files.remove(path).catch(() => undefined);
  }
}

/** The files that a record without pending work refers to, and nothing else needs. */
export function filterUploadedFiles(tables: Tables, storedFiles: FileInfo[]): FileInfo[] {
  const referencedPaths = collectPaths(tables, () => true);
  const pendingPaths = collectPendingPaths(tables);
  return storedFiles.filter(({path}) => referencedPaths.has(path) && !pendingPaths.has(path));
}

/** Removes the oldest uploaded photos until the rest fit in `maxBytes`. */
export async function evictUploadedPhotos(
  {commit, device, userId}: UserSession,
  maxBytes: number,
): Promise<void> {
  const storedFiles = await device.files.list(getPhotoDirectory(userId));
  const evictedPaths = await commit(transaction => {
    const {tables} = transaction;
    const excessFiles = listExcessFiles(filterUploadedFiles(tables, storedFiles), maxBytes);
    const excessPaths = new Set(excessFiles.map(file => file.path));
    for (const [recordId, row] of tables.localPhotos.entries()) {
      const entries = Object.entries(row.paths);
      const keptEntries = entries.filter(([, path]) => !excessPaths.has(path));
      if (keptEntries.length === 0) {
        transaction.remove('localPhotos', recordId);
      } else if (keptEntries.length < entries.length) {
        transaction.put('localPhotos', recordId, {...row, paths: Object.fromEntries(keptEntries)});
      }
    }
    return [...excessPaths];
  });
  await removeFiles(device.files, evictedPaths);
}

export async function trimUploadedPhotos(session: UserSession): Promise<void> {
  const isLow = (await session.device.files.getFreeBytes()) < LOW_STORAGE_BYTES;
  await evictUploadedPhotos(session, isLow ? 0 : MAX_UPLOADED_PHOTO_BYTES);
}
