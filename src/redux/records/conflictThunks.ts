import {v4 as createUuid} from 'uuid';
import {AppError} from '../../api/errors';
import {getPhotoPath} from '../../storage/filePaths';
import type {Transaction} from '../../storage/transaction';
import type {FormPhoto, ProjectRecord, RecordConflict, RecordForm} from '../../types/entities';
import {putQueue} from '../queue/operations';
import {createSessionThunk, type AsyncThunk, type UserSession} from '../thunk';
import {listSaves, toForm} from './content';
import {queueSave} from './queueSave';
import {selectConflict} from './selectors';

function removeLocalContent(transaction: Transaction, recordId: string): void {
  const queue = transaction.get('operations', recordId) ?? [];
  putQueue(
    transaction,
    recordId,
    queue.filter(({type}) => type === 'setExclusion'),
  );
  transaction.remove('forms', recordId);
  transaction.remove('openForms', recordId);
}

/** A photo belongs to one record, so the copy gets a new id and must have a file to upload. */
async function copyPhoto(
  {api, device: {files}, userId}: UserSession,
  photo: FormPhoto,
): Promise<FormPhoto[]> {
  const copy = {...photo, id: createUuid(), remoteKey: undefined};
  if (photo.localUri && (await files.exists(photo.localUri))) {
    return [copy];
  }
  // The file is only on another device, which uploads it to the original record.
  if (!photo.remoteKey) {
    return [];
  }
  const localUri = getPhotoPath(userId, copy.id, 'jpg');
  await api.downloadFile({key: photo.remoteKey, path: localUri});
  if ((await files.computeSha256(localUri)) !== photo.sha256) {
    throw new AppError('unexpected_response', `The download of photo ${photo.id} has another hash`);
  }
  return [{...copy, localUri}];
}

async function copyForm(session: UserSession, record: ProjectRecord): Promise<RecordForm> {
  const form = toForm(record);
  const photos = await Promise.all(form.photos.map(photo => copyPhoto(session, photo)));
  return {...form, recordId: createUuid(), photos: photos.flat()};
}

/** Content that was only autosaved stays an autosave, since it has not been validated. */
function keepContent(
  transaction: Transaction,
  {mine, server, isServerLocked}: RecordConflict,
  form: RecordForm,
  now: number,
): void {
  const {forms, operations} = transaction.tables;
  const autosave = forms.get(mine.id);
  const baseUpdatedAt = isServerLocked ? undefined : server.updatedAt;
  if (autosave) {
    transaction.put('forms', form.recordId, {
      form: {...form, rawText: autosave.form.rawText},
      baseUpdatedAt,
    });
  } else {
    const requestedStatus = listSaves(operations.get(mine.id)).pop()?.input.status ?? 'draft';
    queueSave(
      transaction,
      {form, baseUpdatedAt, status: isServerLocked ? 'draft' : requestedStatus},
      now,
    );
  }
}

/**
 * Resolves to the id of the record that holds the chosen content. With `mine` and a locked server
 * copy, that is a new draft. `comparedUpdatedAt` identifies the server copy that the user saw.
 */
export function resolveConflict(
  recordId: string,
  choice: 'mine' | 'server',
  comparedUpdatedAt?: string,
): AsyncThunk<string> {
  return createSessionThunk(async session => {
    const conflict = selectConflict(session.getState(), recordId);
    if (!conflict) {
      return recordId;
    }
    const isCopy = choice === 'mine' && conflict.isServerLocked;
    const form = isCopy ? await copyForm(session, conflict.mine) : toForm(conflict.mine);
    await session.commit(transaction => {
      // The choice applies only to the copies that the user compared.
      const currentUpdatedAt = selectConflict(session.getState(), recordId)?.server.updatedAt;
      if (currentUpdatedAt !== (comparedUpdatedAt ?? conflict.server.updatedAt)) {
        throw new AppError(
          'conflict',
          `Record ${recordId} changed while its conflict was resolved`,
        );
      }
      removeLocalContent(transaction, recordId);
      if (choice === 'mine') {
        keepContent(transaction, conflict, form, session.device.clock.now());
      }
    });
    return form.recordId;
  });
}
