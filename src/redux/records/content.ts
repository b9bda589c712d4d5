import {isEqualAsJson} from '../../domain/jsonEquality';
import type {Operation, OperationOf} from '../../storage/operations';
import type {PhotoInput, RecordInput, ServerRecord} from '../../types/api';
import type {FormPhoto, RecordForm, SyncError} from '../../types/entities';
import {listActiveOperations} from '../queue/operations';

export type RecordContent = Omit<RecordInput, 'status' | 'updatedAt'>;

export function isConflictError(error: SyncError | undefined): boolean {
  return (
    error?.code === 'conflict' ||
    error?.code === 'record_locked' ||
    error?.code === 'invalid_transition'
  );
}

export function listSaves(queue: Operation[] | undefined): OperationOf<'saveRecord'>[] {
  return queue?.filter(operation => operation.type === 'saveRecord') ?? [];
}

/** The base for a new write: that of the queued writes, whose responses advance it, if any. */
export function getBaseUpdatedAt(
  queue: Operation[] | undefined,
  serverUpdatedAt: string | undefined,
): string | undefined {
  const queued = listActiveOperations(queue).find(
    ({type}) => type === 'saveRecord' || type === 'reviewRecord',
  );
  return queued ? queued.baseUpdatedAt : serverUpdatedAt;
}

function toPhotoInput({
  id,
  fieldKey,
  sha256,
  width,
  height,
  takenAt,
  lat,
  lng,
  caption,
}: PhotoInput): PhotoInput {
  return {id, fieldKey, sha256, width, height, takenAt, lat, lng, caption};
}

/** The properties that the author writes, and no others. */
export function toContent(source: RecordContent): RecordContent {
  const {projectId, templateVersionId, createdAt, values, km, kmEnd, linearReference} = source;
  const photos = source.photos.map(toPhotoInput);
  return {projectId, templateVersionId, createdAt, values, km, kmEnd, linearReference, photos};
}

export function toForm(record: RecordContent & {id: string; photos: FormPhoto[]}): RecordForm {
  const photos = record.photos.map((photo: FormPhoto) => ({
    ...toPhotoInput(photo),
    localUri: photo.localUri,
    remoteKey: photo.remoteKey,
  }));
  return {...toContent(record), recordId: record.id, photos, rawText: {}};
}

/** True when writing `input` would not change `record`. */
export function hasSameContent(record: ServerRecord, input: RecordContent): boolean {
  const toComparable = ({values, km, kmEnd, photos}: RecordContent) => ({
    // The server replaces the label of a choice with that of the catalog.
    values: Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        value.choices?.map(({code}) => code) ?? value,
      ]),
    ),
    km,
    kmEnd,
    photos: photos.map(({id, fieldKey, caption}) => ({id, fieldKey, caption})),
  });
  return isEqualAsJson(toComparable(record), toComparable(input));
}
