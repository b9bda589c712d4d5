import type {RecordEvent} from '../../types/api';
import {createSessionThunk, type AsyncThunk} from '../thunk';
import {storeFetchedRecord} from './serverCopies';

/** Makes a record that is not stored on the device readable through `selectRecord`. */
export function fetchRecord(id: string): AsyncThunk {
  return createSessionThunk(async ({api, commit}) => {
    const record = await api.getRecord(id);
    await commit(transaction => storeFetchedRecord(transaction, record));
  });
}

export function fetchRecordHistory(id: string): AsyncThunk<RecordEvent[]> {
  return createSessionThunk(async ({api}) => (await api.getRecordHistory(id)).events);
}
