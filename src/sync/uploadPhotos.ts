import pLimit from 'p-limit';
import {isRejection, toAppError, type AppError} from '../api/errors';
import type {PhotoFile, ProgressListener} from '../api/fileApi';
import {listMissingPhotoIds} from '../redux/photos/pendingPhotos';
import {isAccessError, listActiveOperations} from '../redux/queue/operations';
import type {UserSession} from '../redux/thunk';
import type {Feed} from '../storage/tables';
import type {Transaction} from '../storage/transaction';
import type {ErrorCode} from '../types/entities';
import {
  canSend,
  isDue,
  MAX_CONSECUTIVE_FAILURES,
  runAttempt,
  sortByFailureCount,
} from './retrySchedule';
import {createProgressReporter} from './uploadProgress';

const UPLOAD_CONCURRENCY = 3;

interface Upload extends PhotoFile {
  projectId: string;
}

function listRecordUploads(session: UserSession, recordId: string): Upload[] {
  const tables = session.getState().entities;
  const row = tables.localPhotos.get(recordId);
  if (
    !row ||
    listActiveOperations(tables.operations.get(recordId)).some(({type}) => type === 'deleteRecord')
  ) {
    return [];
  }
  return listMissingPhotoIds(tables, recordId).flatMap(photoId => {
    const path = row.paths[photoId];
    const isReady = path && !row.errors?.[photoId] && isDue(session, photoId);
    return isReady ? {projectId: row.projectId, recordId, photoId, path} : [];
  });
}

/** Uploads are derived from the server copies, so none can start before its record has synced. */
export function listReadyUploads(session: UserSession): Upload[] {
  const {localPhotos} = session.getState().entities;
  const uploads = localPhotos.keys().flatMap(recordId => listRecordUploads(session, recordId));
  return sortByFailureCount(session, uploads, upload => upload.photoId);
}

function storeRemoteKey(
  transaction: Transaction,
  {recordId, photoId}: Upload,
  remoteKey: string,
): void {
  const record = transaction.get('records', recordId);
  if (record) {
    const photos = record.photos.map(photo =>
      photo.id === photoId ? {...photo, remoteKey} : photo,
    );
    transaction.put('records', recordId, {...record, photos});
  }
}

function storeRejection(
  transaction: Transaction,
  {recordId, photoId}: Upload,
  code: ErrorCode,
): void {
  const row = transaction.get('localPhotos', recordId);
  if (row) {
    transaction.put('localPhotos', recordId, {...row, errors: {...row.errors, [photoId]: {code}}});
  }
}

/**
 * A snapshot lifts the 403s and 404s that are stored when it begins. One that is stored later would
 * hold the photo for good, although a new invitation or a resent record may have removed its cause.
 */
function mayBeOutdated(
  error: AppError,
  startFeed: Feed | undefined,
  feed: Feed | undefined,
): boolean {
  // Without a feed, the next pull is a snapshot.
  const hasAdvanced = feed && (feed.snapshot !== undefined || feed.cursor !== startFeed?.cursor);
  return isAccessError(error) && hasAdvanced === true;
}

/** Rejects when the upload has no stored answer, and must be sent again. */
async function uploadPhoto(
  {api, commit, getState}: UserSession,
  upload: Upload,
  onProgress: ProgressListener,
): Promise<void> {
  const startFeed = getState().entities.feeds.get(upload.projectId);
  try {
    const {remoteKey} = await api.uploadPhoto(upload, onProgress);
    await commit(transaction => storeRemoteKey(transaction, upload, remoteKey), {isBatched: true});
  } catch (caught) {
    const error = toAppError(caught);
    if (!isRejection(error) && error.code !== 'photo_file_missing') {
      throw error;
    }
    await commit(transaction => {
      if (mayBeOutdated(error, startFeed, transaction.get('feeds', upload.projectId))) {
        throw error;
      }
      storeRejection(transaction, upload, error.code);
    });
  }
}

/** Uploads the photos that are ready, a few at a time. Resolves to the projects that answered. */
export async function uploadPhotos(session: UserSession): Promise<Set<string>> {
  const projectIds = new Set<string>();
  const progress = createProgressReporter(session);
  const limit = pLimit(UPLOAD_CONCURRENCY);
  let failureCount = 0;

  async function runUpload(upload: Upload): Promise<void> {
    if (!canSend(session) || failureCount >= MAX_CONSECUTIVE_FAILURES) {
      return;
    }
    if (
      !listRecordUploads(session, upload.recordId).some(({photoId}) => photoId === upload.photoId)
    ) {
      return;
    }
    const onProgress = progress.start(upload);
    if (await runAttempt(session, upload.photoId, () => uploadPhoto(session, upload, onProgress))) {
      projectIds.add(upload.projectId);
      failureCount = 0;
    } else {
      failureCount++;
    }
    progress.finish(upload);
  }

  await Promise.all(listReadyUploads(session).map(upload => limit(() => runUpload(upload))));
  return projectIds;
}
