import type {Transaction} from '../../storage/transaction';
import type {RecordInput} from '../../types/api';
import type {RecordForm} from '../../types/entities';
import {enqueue} from '../queue/operations';
import {toContent} from './content';
import {retainServerCopy} from './serverCopies';

interface RecordSave {
  form: RecordForm;
  status: RecordInput['status'];
  baseUpdatedAt: string | undefined;
}

/** Replaces the autosave with a queued write, and registers the files to upload after it. */
export function queueSave(
  transaction: Transaction,
  {form, status, baseUpdatedAt}: RecordSave,
  now: number,
): void {
  const {recordId, projectId} = form;
  const input = {...toContent(form), status};
  enqueue(
    transaction,
    {type: 'saveRecord', projectId, entityId: recordId, baseUpdatedAt, input},
    now,
  );
  retainServerCopy(transaction, recordId);
  transaction.remove('forms', recordId);

  const stored = transaction.get('localPhotos', recordId);
  const paths = {...stored?.paths};
  for (const {id, localUri} of form.photos) {
    if (localUri) {
      paths[id] = localUri;
    }
  }
  if (Object.keys(paths).length > 0) {
    transaction.put('localPhotos', recordId, {...stored, projectId, paths});
  }
}
