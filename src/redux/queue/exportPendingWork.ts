import {fromByteArray} from 'base64-js';
import {strToU8, zipSync, type Zippable} from 'fflate';
import {AppError, rethrowStorageError} from '../../api/errors';
import {formatKilometerRange} from '../../domain/kilometerPoint';
import type {FileStore, SharedFile} from '../../platform/services';
import {getSharePath} from '../../storage/filePaths';
import type {Field, FieldValue} from '../../types/api';
import type {ProjectRecord} from '../../types/entities';
import {selectProject} from '../projects/selectors';
import {selectRecords} from '../records/selectors';
import type {RootState} from '../rootReducer';
import {selectTemplateVersion} from '../templates/selectors';
import {createSessionThunk, type AsyncThunk} from '../thunk';

/** An archive is built in memory, so a long queue is split between records. */
const MAX_ARCHIVE_BYTES = 16 * 1024 * 1024;

function formatValue({text, number, date, time, choices, position}: FieldValue): string {
  const labels = choices?.map(choice => choice.label).join(', ');
  return String(
    text ??
      number ??
      date ??
      time ??
      labels ??
      (position ? `${position.lat}, ${position.lng}` : ''),
  );
}

/** The values under their labels, for a reader without the app. */
function formatRecord(record: ProjectRecord, fields: Field[]): string {
  const values = Object.entries(record.values).map(
    ([key, value]) =>
      `${fields.find(field => field.key === key)?.label ?? key}: ${formatValue(value)}`,
  );
  const km = record.km === undefined ? [] : [`km ${formatKilometerRange(record.km, record.kmEnd)}`];
  return [record.title, record.authorName, record.createdAt, ...km, '', ...values, ''].join('\n');
}

async function readRecordFiles(
  state: RootState,
  files: FileStore,
  record: ProjectRecord,
): Promise<Record<string, Uint8Array>> {
  const fields = selectTemplateVersion(state, record.templateVersionId)?.fields ?? [];
  const entries: Record<string, Uint8Array> = {
    'record.txt': strToU8(formatRecord(record, fields)),
    'record.json': strToU8(JSON.stringify({record, fields}, null, 2)),
  };
  for (const {id, localUri} of record.photos) {
    if (localUri && (await files.exists(localUri))) {
      entries[`${id}${localUri.slice(localUri.lastIndexOf('.'))}`] =
        await files.readBytes(localUri);
    }
  }
  return entries;
}

/** Shares zip archives with a directory of values and photos per record that is not synced. */
export function exportPendingWork(projectId: string, recordIds?: string[]): AsyncThunk {
  return createSessionThunk(async ({device: {files, sharing}, getState, userId}) => {
    const state = getState();
    const records = selectRecords(state, projectId).filter(record =>
      recordIds ? recordIds.includes(record.id) : record.syncState !== 'synced',
    );
    if (records.length === 0) {
      throw new AppError('no_records', `Project ${projectId} has no pending records`);
    }
    const baseName = `Tramo ${selectProject(state, projectId)?.contractNumber ?? ''}`.trim();
    const archives: SharedFile[] = [];
    let directories: Zippable = {};
    let sizeBytes = 0;
    try {
      for (const [index, record] of records.entries()) {
        const entries = await readRecordFiles(state, files, record);
        directories[`${record.createdAt.slice(0, 10)} ${record.id}`] = entries;
        sizeBytes += Object.values(entries).reduce((total, bytes) => total + bytes.length, 0);
        if (sizeBytes >= MAX_ARCHIVE_BYTES || index === records.length - 1) {
          const path = getSharePath(userId, `${baseName} (${archives.length + 1}).zip`);
          // JPEG data does not compress. The fixed time is valid even when the clock is not.
          const archive = zipSync(directories, {level: 0, mtime: '2020-01-01T12:00:00Z'});
          await files.writeBase64(path, fromByteArray(archive));
          archives.push({path, mimeType: 'application/zip'});
          directories = {};
          sizeBytes = 0;
        }
      }
    } catch (error) {
      rethrowStorageError(error);
    }
    await sharing.shareFiles(archives);
  });
}
