import type {DateFilter, QuerySort, RecordStatus} from '../types/api';
import type {RecordScope} from '../types/entities';
import {resolveDateRange} from './dateFilter';
import {filterRecords, sortRecords, type QueryContext, type QueryRecord} from './recordQuery';

export const RECORD_STATUSES: RecordStatus[] = ['draft', 'submitted', 'returned', 'approved'];

export function countByStatus(records: readonly QueryRecord[]): Record<RecordStatus, number> {
  const counts = {draft: 0, submitted: 0, returned: 0, approved: 0};
  for (const record of records) {
    counts[record.status] += 1;
  }
  return counts;
}

/** Returns the submitted records of `scope` in review order: those after `current`, then the rest. */
export function listRecordsToReview<T extends QueryRecord>(
  records: readonly T[],
  current: T,
  {filters, sort}: RecordScope,
  context: QueryContext,
): T[] {
  const others = filterRecords(records, {...filters, statuses: ['submitted']}, context).filter(
    record => record.id !== current.id,
  );
  const sorted = sortRecords([current, ...others], sort);
  const index = sorted.indexOf(current);
  return [...sorted.slice(index + 1), ...sorted.slice(0, index)];
}

/** Ends a filter on the creation date at `lastDay`. Returns undefined when it starts after it. */
export function limitToOlderDates(
  date: DateFilter | undefined,
  lastDay: string,
  {now, timeZone}: QueryContext,
): DateFilter | undefined {
  const {from, to = lastDay} = date ? resolveDateRange(date, now, timeZone) : {};
  if (from !== undefined && from > lastDay) {
    return undefined;
  }
  return {basis: 'created', from, to: to < lastDay ? to : lastDay};
}

/**
 * Sorts the records of the device and those paged from the server into one list. While the server
 * has more pages, `sortedRecords` ends at the last paged record, since later ones may be missing.
 */
export function mergeRecordPages<T extends QueryRecord>(
  localRecords: readonly T[],
  pagedRecords: readonly T[],
  sort: QuerySort,
  hasMorePages: boolean,
): {matches: T[]; sortedRecords: T[]} {
  const pagedIds = new Set(pagedRecords.map(record => record.id));
  const matches = sortRecords(
    [...localRecords.filter(record => !pagedIds.has(record.id)), ...pagedRecords],
    sort,
  );
  const lastPaged = pagedRecords.at(-1);
  const endIndex = hasMorePages && lastPaged ? matches.indexOf(lastPaged) + 1 : matches.length;
  return {matches, sortedRecords: matches.slice(0, endIndex)};
}
