import {useLayoutEffect, useMemo} from 'react';
import type {ProjectRecord} from '../../types/entities';
import {useAppDispatch, useAppSelector} from '../hooks';
import type {AppThunk} from '../thunk';
import {evictFetchedRecords} from './evictFetchedRecords';
import {selectRecord} from './selectors';

function holdRecords(ids: ReadonlySet<string>): AppThunk<() => void> {
  return (_dispatch, _getState, {session}) => {
    session?.recordHolds.add(ids);
    return () => {
      if (session?.recordHolds.delete(ids)) {
        // It writes nothing to storage, so it rejects only after the sign-out.
        evictFetchedRecords(session).catch(() => undefined);
      }
    };
  };
}

/**
 * Keeps the records of `ids` in memory while the component is mounted, also when they are outside
 * the stored window. Ids that are added to the set later are held too.
 */
export function useRecordHold(ids: ReadonlySet<string>): void {
  const dispatch = useAppDispatch();
  // A passive effect would leave time for an eviction after the first render.
  useLayoutEffect(() => dispatch(holdRecords(ids)), [dispatch, ids]);
}

/** Selects a record, and keeps it in memory while the component is mounted. */
export function useHeldRecord(id: string): ProjectRecord | undefined {
  useRecordHold(useMemo(() => new Set([id]), [id]));
  return useAppSelector(state => selectRecord(state, id));
}
