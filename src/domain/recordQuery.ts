import type {CatalogFilter, DateFilter, QueryFilters, QuerySort, ServerRecord} from '../types/api';
import {getDateBounds} from './dateFilter';
import {containsAllWords, normalizeSearchText, splitSearchWords} from './searchText';
import {compareText} from './text';

export type QueryRecord = Pick<
  ServerRecord,
  | 'id'
  | 'templateId'
  | 'templateVersionId'
  | 'status'
  | 'authorId'
  | 'authorName'
  | 'title'
  | 'createdAt'
  | 'values'
  | 'km'
  | 'kmEnd'
  | 'recordNumber'
  | 'reviewedAt'
  | 'exclusionReason'
>;

export interface QueryContext {
  now: Date | number;
  timeZone: string;
}

type Predicate = (record: QueryRecord) => boolean;

// Records are immutable, so each is normalized once however many searches follow.
const searchTexts = new WeakMap<QueryRecord, string>();

/** Returns the records that the server's query would match, in their original order. */
export function filterRecords<T extends QueryRecord>(
  records: readonly T[],
  filters: QueryFilters,
  context: QueryContext,
): T[] {
  const {statuses, excluded = false} = filters;
  const candidates = records.filter(
    record =>
      (record.exclusionReason !== undefined) === excluded &&
      (statuses?.length ? statuses.includes(record.status) : record.status !== 'draft'),
  );
  return createPredicates(filters, context).reduce(
    (matches, predicate) => matches.filter(predicate),
    candidates,
  );
}

/** Records without a km sort last. Ties sort by id, in the direction of `sort`. */
export function sortRecords<T extends QueryRecord>(records: readonly T[], sort: QuerySort): T[] {
  const direction = sort === 'oldest' || sort === 'kmAscending' ? 1 : -1;
  const isByDate = sort === 'newest' || sort === 'oldest';
  const getKey = (record: T): number =>
    isByDate ? Date.parse(record.createdAt) : (record.km ?? direction * Number.MAX_VALUE);
  return records
    .map(record => ({record, key: getKey(record)}))
    .sort((a, b) => direction * (a.key - b.key || compareText(a.record.id, b.record.id)))
    .map(entry => entry.record);
}

/** Cheapest first, since each predicate sees only the matches of the previous one. */
function createPredicates(filters: QueryFilters, context: QueryContext): Predicate[] {
  const {templateIds, authorIds, kmFrom, kmTo, catalogValues = [], date, text = ''} = filters;
  const predicates: Predicate[] = [];
  if (templateIds?.length) {
    predicates.push(record => templateIds.includes(record.templateId));
  }
  if (authorIds?.length) {
    predicates.push(record => authorIds.includes(record.authorId));
  }
  if (kmFrom !== undefined) {
    predicates.push(({km, kmEnd}) => km !== undefined && (kmEnd ?? km) >= kmFrom);
  }
  if (kmTo !== undefined) {
    predicates.push(({km}) => km !== undefined && km <= kmTo);
  }
  predicates.push(
    ...catalogValues.filter(filter => filter.codes.length > 0).map(createCatalogPredicate),
  );
  if (date) {
    predicates.push(createDatePredicate(date, context));
  }
  const words = splitSearchWords(text);
  if (words.length > 0) {
    predicates.push(record => containsAllWords(getSearchText(record), words));
  }
  return predicates;
}

function createCatalogPredicate({fieldKey, codes}: CatalogFilter): Predicate {
  return record =>
    record.values[fieldKey]?.choices?.some(choice => codes.includes(choice.code)) ?? false;
}

function createDatePredicate(filter: DateFilter, {now, timeZone}: QueryContext): Predicate {
  const {start = -Infinity, end = Infinity} = getDateBounds(filter, now, timeZone);
  const isInBounds = (instant: string): boolean => {
    const epochMs = Date.parse(instant);
    return epochMs >= start && epochMs < end;
  };
  return filter.basis === 'approved'
    ? ({status, reviewedAt}) =>
        status === 'approved' && reviewedAt !== undefined && isInBounds(reviewedAt)
    : record => isInBounds(record.createdAt);
}

function getSearchText(record: QueryRecord): string {
  let searchText = searchTexts.get(record);
  if (searchText === undefined) {
    searchText = buildSearchText(record);
    searchTexts.set(record, searchText);
  }
  return searchText;
}

function buildSearchText(record: QueryRecord): string {
  let searchText = `${record.title}\n${record.authorName}\n${record.recordNumber ?? ''}`;
  Object.values(record.values).forEach(({text, choices}) => {
    if (text) {
      searchText += `\n${text}`;
    } else if (choices) {
      searchText += `\n${choices.map(choice => choice.label).join('\n')}`;
    }
  });
  return normalizeSearchText(searchText);
}
