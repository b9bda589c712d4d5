import {useMemo} from 'react';
import {useQueryContext} from '../../components/records/useQueryContext';
import {useQueryPages, type QueryPages} from '../../components/records/useQueryPages';
import {limitToOlderDates, mergeRecordPages, RECORD_STATUSES} from '../../domain/recordList';
import {filterRecords} from '../../domain/recordQuery';
import {toWallClock} from '../../domain/timeZone';
import {selectHasOlderRecords, selectIsOnline, selectRecords, useAppSelector} from '../../redux';
import {RECORD_WINDOW_SIZE} from '../../sync/recordWindow';
import type {ProjectRecord, RecordScope} from '../../types/entities';

export interface RecordList {
  /** Every match that is on the device or has been paged in, sorted. */
  matches: ProjectRecord[];
  /** The leading matches that have no unloaded record between them. */
  sortedRecords: ProjectRecord[];
  /** True while the server may hold matches that are not in `matches`. */
  isPartial: boolean;
  olderPages: QueryPages;
}

const PAGE_SIZE = 200;

/** Other statuses are also stored outside the window, so only an approved record marks its start. */
function findWindowStart(records: ProjectRecord[]): string | undefined {
  const approved = records.slice(0, RECORD_WINDOW_SIZE).filter(({status}) => status === 'approved');
  return (approved.at(-1) ?? records[0])?.createdAt;
}

/** Filters the records on the device, and pages older ones in from the server. */
export function useRecordList(projectId: string, scope: RecordScope): RecordList {
  const {sort} = scope;
  const context = useQueryContext(projectId);
  const {timeZone} = context;
  const records = useAppSelector(state => selectRecords(state, projectId));
  const hasOlderRecords = useAppSelector(state => selectHasOlderRecords(state, projectId));
  const isOnline = useAppSelector(selectIsOnline);

  const filters = useMemo(
    () => ({...scope.filters, statuses: scope.filters.statuses ?? RECORD_STATUSES}),
    [scope.filters],
  );

  const windowStart = hasOlderRecords ? findWindowStart(records) : undefined;
  const lastOlderDay = windowStart && toWallClock(Date.parse(windowStart), timeZone).date;
  const olderRequest = useMemo(() => {
    const date = lastOlderDay && limitToOlderDates(filters.date, lastOlderDay, context);
    return date ? {projectId, filters: {...filters, date}, sort, limit: PAGE_SIZE} : undefined;
  }, [context, filters, lastOlderDay, projectId, sort]);
  const olderPages = useQueryPages(isOnline ? olderRequest : undefined);

  const {records: olderRecords, hasMore} = olderPages;
  const {matches, sortedRecords} = useMemo(
    () =>
      mergeRecordPages(
        filterRecords(records, filters, context),
        filterRecords(olderRecords, filters, context),
        sort,
        hasMore,
      ),
    [context, filters, hasMore, olderRecords, records, sort],
  );

  const isPartial = olderRequest !== undefined && (!isOnline || hasMore);
  return {matches, sortedRecords, isPartial, olderPages};
}
