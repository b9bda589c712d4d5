import {useMemo} from 'react';
import {useLiveSummary} from '../../components/records/useLiveSummary';
import {useQueryContext} from '../../components/records/useQueryContext';
import {useQueryPages, type QueryPages} from '../../components/records/useQueryPages';
import {aggregateRecords} from '../../domain/queryAggregates';
import {mergeRecordPages} from '../../domain/recordList';
import {filterRecords} from '../../domain/recordQuery';
import {
  runQuery,
  selectIsOnline,
  selectRecords,
  selectTemplateVersions,
  useAppSelector,
  type AppError,
} from '../../redux';
import type {QueryAggregates} from '../../types/api';
import type {ProjectRecord, RecordScope} from '../../types/entities';

interface QuerySummary {
  count: number;
  aggregates: QueryAggregates;
}

export interface QueryResultState {
  /** Undefined until the first response. */
  summary?: QuerySummary;
  /** `summary` belongs to the previous filters. */
  isStale: boolean;
  /** The query ran over the records on the device, because the server could not answer. */
  isLocal: boolean;
  serverError?: AppError;
  retry: () => void;
  records: ProjectRecord[];
  pages: QueryPages;
}

/** Runs a query on the server, or on the device when the server cannot be reached. */
export function useQueryResult(projectId: string, {filters, sort}: RecordScope): QueryResultState {
  const context = useQueryContext(projectId);
  const isOnline = useAppSelector(selectIsOnline);
  const localRecords = useAppSelector(state => selectRecords(state, projectId));
  const versions = useAppSelector(state => selectTemplateVersions(state, projectId));

  // The figures and the pages are separate requests, so a refresh keeps the pages already loaded.
  const summaryRequest = useMemo(
    () => ({projectId, filters, limit: 0, includeAggregates: true}),
    [projectId, filters],
  );
  const pageRequest = useMemo(() => ({projectId, filters, sort}), [projectId, filters, sort]);
  const {result, error, isLoading, reload} = useLiveSummary(runQuery, summaryRequest);
  const isLocal = !isOnline || error !== undefined;
  const pages = useQueryPages(isLocal ? undefined : pageRequest);

  const localMatches = useMemo(
    () => filterRecords(localRecords, filters, context),
    [context, filters, localRecords],
  );
  const summary = useMemo(() => {
    if (isLocal) {
      const aggregates = aggregateRecords(localMatches, versions, context.timeZone);
      return {count: localMatches.length, aggregates};
    }
    return result?.aggregates && {count: result.count, aggregates: result.aggregates};
  }, [context, isLocal, localMatches, result, versions]);

  // Merging the synced records into the pages adds new matches and drops those that have changed.
  const {records: pagedRecords, hasMore} = pages;
  const {sortedRecords} = useMemo(
    () =>
      mergeRecordPages(
        isLocal ? localMatches : localMatches.filter(isOnServer),
        filterRecords(pagedRecords, filters, context),
        sort,
        hasMore,
      ),
    [context, filters, hasMore, isLocal, localMatches, pagedRecords, sort],
  );

  return {
    summary,
    isStale: isLoading,
    isLocal,
    serverError: error,
    retry: reload,
    records: sortedRecords,
    pages,
  };
}

function isOnServer(record: ProjectRecord): boolean {
  return record.sequence > 0;
}
