import {useEffect, useState} from 'react';
import {
  fetchRecordHistory,
  selectIsOnline,
  toAppError,
  useAppDispatch,
  useAppSelector,
  type AppError,
} from '../../redux';
import type {RecordEvent} from '../../types/api';
import type {ProjectRecord} from '../../types/entities';

interface RecordHistoryState {
  /** The latest events that were fetched. They stay while newer ones load. */
  events?: RecordEvent[];
  error?: AppError;
  retry: () => void;
}

/** Fetches the history while online, and again whenever the server copy of the record changes. */
export function useRecordHistory({id, sequence}: ProjectRecord): RecordHistoryState {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [events, setEvents] = useState<RecordEvent[]>();
  const [error, setError] = useState<AppError>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline || sequence === 0) {
      return undefined;
    }
    let isCurrent = true;
    setError(undefined);
    dispatch(fetchRecordHistory(id)).then(
      fetchedEvents => isCurrent && setEvents(fetchedEvents),
      cause => isCurrent && setError(toAppError(cause)),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, isOnline, retryCount, sequence]);

  return {events, error, retry: () => setRetryCount(retryCount + 1)};
}
