import {useEffect, useReducer, useRef, useState} from 'react';
import {usePlatform} from '../../platform';
import {
  selectIsOnline,
  selectRecords,
  toAppError,
  useAppDispatch,
  useAppSelector,
  type AppError,
  type AppThunk,
} from '../../redux';

export interface LiveSummary<Result> {
  /** While `isLoading`, the result of the previous request. */
  result?: Result;
  error?: AppError;
  isLoading: boolean;
  reload: () => void;
}

interface Response<Request, Result> {
  index: number;
  request: Request;
  result?: Result;
  error?: AppError;
}

/** Lets a burst of toggles or record changes become one request. */
const REQUEST_DELAY_MS = 200;

/**
 * Requests figures about a project's records from the server, and again whenever those records
 * change or the connection returns. `request` must be memoized.
 */
export function useLiveSummary<Request extends {projectId: string}, Result>(
  createThunk: (request: Request) => AppThunk<Promise<Result>>,
  request: Request,
): LiveSummary<Result> {
  const dispatch = useAppDispatch();
  const {clock} = usePlatform();
  const isOnline = useAppSelector(selectIsOnline);
  const records = useAppSelector(state => selectRecords(state, request.projectId));
  const [response, setResponse] = useState<Response<Request, Result>>();
  const [reloadCount, countReload] = useReducer((count: number) => count + 1, 0);
  const requestCount = useRef(0);

  useEffect(() => {
    function sendRequest() {
      const index = ++requestCount.current;
      // Only an overtaken response is dropped, so steady uploads cannot starve a slow connection.
      const settle = (outcome: {result: Result} | {error: AppError}) =>
        setResponse(last => (last && last.index > index ? last : {index, request, ...outcome}));
      dispatch(createThunk(request)).then(
        result => settle({result}),
        cause => settle({error: toAppError(cause)}),
      );
    }
    return isOnline ? clock.setTimer(sendRequest, REQUEST_DELAY_MS) : undefined;
  }, [clock, createThunk, dispatch, isOnline, records, reloadCount, request]);

  function reload() {
    setResponse(last => (last?.error ? undefined : last));
    countReload();
  }

  if (!isOnline) {
    return {isLoading: false, reload};
  }
  const isLoading = response?.request !== request;
  return {
    result: response?.result,
    error: isLoading ? undefined : response.error,
    isLoading,
    reload,
  };
}
