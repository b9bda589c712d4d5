import {getStatusAfterReview, getStatusAfterSave, isEditableStatus} from '../../domain/permissions';
import {buildRecordTitle, getRecordPosition} from '../../domain/recordSummary';
import type {Operation} from '../../storage/operations';
import type {LocalPhotos, StoredForm} from '../../storage/tables';
import type {ServerRecord, TemplateVersion, User} from '../../types/api';
import type {FormPhoto, ProjectRecord, RecordPhoto, SyncState} from '../../types/entities';
import {isAccessError, listActiveOperations} from '../queue/operations';
import {isConflictError, listSaves, toContent, type RecordContent} from './content';

/** Everything that the device holds about one record. */
export interface RecordSources {
  id: string;
  user: User;
  serverCopy?: ServerRecord;
  queue?: Operation[];
  autosave?: StoredForm;
  localPhotos?: LocalPhotos;
  version?: TemplateVersion;
  templateName?: string;
}

function applyContent(
  record: ServerRecord | undefined,
  content: RecordContent,
  {id, user, version, templateName = ''}: RecordSources,
): ServerRecord {
  const fields = version?.fields ?? [];
  const position = getRecordPosition(fields, content.values);
  return {
    id,
    templateId: version?.templateId ?? '',
    templateVersion: version?.version ?? 1,
    authorId: user.id,
    authorName: user.displayName,
    status: 'draft',
    receivedAt: content.createdAt,
    updatedAt: content.createdAt,
    sequence: 0,
    ...record,
    ...toContent(content),
    title: buildRecordTitle(templateName, fields, content.values),
    lat: position?.lat,
    lng: position?.lng,
  };
}

/** True when the server rejected the content itself, so that the author must correct it. */
function isReopened({queue}: RecordSources): boolean {
  const error = listSaves(queue)[0]?.error;
  return error !== undefined && !isAccessError(error) && !isConflictError(error);
}

function applyOperation(
  record: ServerRecord | undefined,
  operation: Operation,
  sources: RecordSources,
): ServerRecord | undefined {
  switch (operation.type) {
    case 'saveRecord': {
      const saved = applyContent(record, operation.input, sources);
      const requestedStatus = isReopened(sources) ? 'draft' : operation.input.status;
      return {...saved, status: getStatusAfterSave(saved.status, requestedStatus) ?? saved.status};
    }
    case 'reviewRecord': {
      const status = record && getStatusAfterReview(record.status, operation.input.decision);
      if (!record || !status) {
        return record;
      }
      return {
        ...record,
        status,
        reviewedAt: operation.queuedAt,
        reviewerName: sources.user.displayName,
        returnComment: status === 'returned' ? operation.input.comment : undefined,
      };
    }
    case 'setExclusion': {
      const {excluded, reason} = operation.input;
      return record && {...record, exclusionReason: excluded ? reason : undefined};
    }
    case 'deleteRecord':
      return undefined;
    default:
      return record;
  }
}

function buildPhoto(photo: FormPhoto, {serverCopy, localPhotos}: RecordSources): RecordPhoto {
  const stored = serverCopy?.photos.find(({id}) => id === photo.id);
  const remoteKey = stored?.remoteKey;
  const failedState = localPhotos?.errors?.[photo.id] ? 'failed' : 'pending';
  return {
    ...photo,
    remoteKey,
    hasClockError: stored?.hasClockError,
    localUri: localPhotos?.paths[photo.id] ?? photo.localUri,
    uploadState: remoteKey ? 'uploaded' : failedState,
  };
}

function getSyncState(
  record: ServerRecord,
  photos: RecordPhoto[],
  sources: RecordSources,
): SyncState {
  const {serverCopy, queue, autosave} = sources;
  const saves = listSaves(queue);
  // An autosave conflicts when another device has submitted the record meanwhile.
  const isAutosaveLocked = autosave && saves.length === 0 && !isEditableStatus(record.status);
  if (serverCopy && (isConflictError(saves[0]?.error) || isAutosaveLocked)) {
    return 'conflict';
  }
  if (autosave || isReopened(sources)) {
    return 'local';
  }
  const hasUploads = photos.some(photo => photo.localUri && !photo.remoteKey);
  return hasUploads || listActiveOperations(queue).length > 0 ? 'pending' : 'synced';
}

/** A record that is only a server copy, as nearly all are. A start builds thousands of them. */
export function buildSyncedRecord(serverCopy: ServerRecord): ProjectRecord {
  // In V8, a key added after a spread gives each object its own hidden class, which slows reads.
  const photos = serverCopy.photos.map((photo): RecordPhoto => ({
    uploadState: photo.remoteKey ? 'uploaded' : 'pending',
    ...photo,
  }));
  return {syncState: 'synced', ...serverCopy, photos};
}

/** The server copy with the queued operations and then the autosave applied. */
export function buildRecord(sources: RecordSources): ProjectRecord | undefined {
  const {serverCopy, queue, autosave, localPhotos} = sources;
  let record = serverCopy;
  for (const operation of listActiveOperations(queue)) {
    record = applyOperation(record, operation, sources);
  }
  if (autosave) {
    record = applyContent(record, autosave.form, sources);
  }
  if (!record) {
    return undefined;
  }
  const photos = (autosave?.form ?? record).photos.map(photo => buildPhoto(photo, sources));
  const failedPhoto = photos.find(photo => photo.uploadState === 'failed');
  return {
    ...record,
    photos,
    syncState: getSyncState(record, photos, sources),
    syncError:
      queue?.find(operation => operation.error)?.error ??
      (failedPhoto && localPhotos?.errors?.[failedPhoto.id]),
  };
}
