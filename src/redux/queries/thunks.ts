import type {QueryRequest, QueryResult, SavedQueryInput} from '../../types/api';
import {queueWrite} from '../queue/operations';
import {createOnlineThunk} from '../onlineThunk';
import {storeFetchedRecord} from '../records/serverCopies';
import {createSessionThunk, requireEntity, type AsyncThunk} from '../thunk';
import {selectSavedQuery} from './selectors';

export function saveQuery(id: string, {projectId, name, filters}: SavedQueryInput): AsyncThunk {
  return queueWrite({
    type: 'saveQuery',
    projectId,
    entityId: id,
    input: {projectId, name, filters},
  });
}

export function deleteSavedQuery(id: string): AsyncThunk {
  return createSessionThunk(({dispatch, getState}) => {
    const {projectId} = requireEntity(selectSavedQuery(getState(), id), id);
    return dispatch(queueWrite({type: 'deleteQuery', projectId, entityId: id}));
  });
}

/**
 * Runs on the server. The records of the result become readable through `selectRecord`. A caller
 * that shows them passes the set of its `useRecordHold` as `heldIds`, which receives their ids.
 */
export function runQuery(request: QueryRequest, heldIds?: Set<string>): AsyncThunk<QueryResult> {
  return createOnlineThunk(request.projectId, async ({api, commit}) => {
    const result = await api.runQuery(request);
    await commit(transaction => {
      for (const record of result.records) {
        heldIds?.add(record.id);
        storeFetchedRecord(transaction, record);
      }
    });
    return result;
  });
}
