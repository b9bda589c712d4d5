import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {usePlatform} from '../../platform';
import {
  runQuery,
  selectRecord,
  toAppError,
  useAppDispatch,
  useAppSelector,
  useRecordHold,
  type AppError,
} from '../../redux';
import type {QueryRequest, QueryResult} from '../../types/api';
import type {ProjectRecord} from '../../types/entities';

export interface QueryPages {
  /** The records of the pages so far, with their later changes applied. */
  records: ProjectRecord[];
  /** Has the count and the aggregates. Undefined until it arrives. */
  firstPage?: QueryResult;
  hasMore: boolean;
  isLoading: boolean;
  error?: AppError;
  /** Requests the next page, or again the one that failed. */
  loadMore: () => void;
}

interface PagingState {
  request?: QueryRequest;
  pages: QueryResult[];
  /** The ids of the records of `pages`. `runQuery` adds to it. */
  heldIds: Set<string>;
  isLoading: boolean;
  error?: AppError;
}

/** Lets a burst of keystrokes or toggles become one request. */
const FIRST_PAGE_DELAY_MS = 200;

function createState(request: QueryRequest | undefined): PagingState {
  return {request, pages: [], heldIds: new Set(), isLoading: request !== undefined};
}

/** Pages through a query on the server. It restarts when the identity of `request` changes. */
export function useQueryPages(request: QueryRequest | undefined): QueryPages {
  const dispatch = useAppDispatch();
  const {clock} = usePlatform();
  const [storedState, setState] = useState(() => createState(request));
  const paging = storedState.request === request ? storedState : createState(request);
  if (paging !== storedState) {
    setState(paging);
  }
  const {pages, heldIds, isLoading, error} = paging;
  useRecordHold(heldIds);
  const cursor = pages.at(-1)?.nextCursor;
  const hasMore = request !== undefined && (pages.length === 0 || cursor !== undefined);

  useEffect(() => {
    if (!request || !isLoading) {
      return undefined;
    }
    const settle = (change: Partial<PagingState>) =>
      setState(state =>
        state.request === request ? {...state, ...change, isLoading: false} : state,
      );
    const isFirstPage = pages.length === 0;
    const pageRequest = isFirstPage ? request : {...request, cursor, includeAggregates: false};
    const fetchPage = () =>
      dispatch(runQuery(pageRequest, heldIds)).then(
        page => settle({pages: [...pages, page]}),
        cause => settle({error: toAppError(cause)}),
      );
    return clock.setTimer(fetchPage, isFirstPage ? FIRST_PAGE_DELAY_MS : 0);
  }, [clock, cursor, dispatch, heldIds, isLoading, pages, request]);

  const records = useAppSelector(
    state => pages.flatMap(page => page.records.flatMap(({id}) => selectRecord(state, id) ?? [])),
    shallowEqual,
  );

  function loadMore() {
    if (hasMore && !isLoading) {
      setState({...paging, isLoading: true, error: undefined});
    }
  }

  return {records, firstPage: pages[0], hasMore, isLoading, error, loadMore};
}
