import type {DateFilter} from '../types/api';
import {addDays, getStartOfDay, toWallClock} from './timeZone';

/** Inclusive days. An absent end is open. */
interface DateRange {
  from?: string;
  to?: string;
}

/** Epoch milliseconds, with `start` inclusive and `end` exclusive. An absent bound is open. */
interface DateBounds {
  start?: number;
  end?: number;
}

export function resolveDateRange(
  filter: DateFilter,
  now: Date | number,
  timeZone: string,
): DateRange {
  if (!filter.preset) {
    return {from: filter.from, to: filter.to};
  }
  const today = toWallClock(now, timeZone).date;
  switch (filter.preset) {
    case 'today':
      return {from: today, to: today};
    case 'last7Days':
      return {from: addDays(today, -6), to: today};
    case 'last30Days':
      return {from: addDays(today, -29), to: today};
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getMonthRange(addDays(getFirstOfMonth(today), -1));
  }
}

export function getDateBounds(
  filter: DateFilter,
  now: Date | number,
  timeZone: string,
): DateBounds {
  const {from, to} = resolveDateRange(filter, now, timeZone);
  return {
    start: from ? getStartOfDay(from, timeZone) : undefined,
    end: to ? getStartOfDay(addDays(to, 1), timeZone) : undefined,
  };
}

function getFirstOfMonth(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

function getMonthRange(date: string): DateRange {
  const from = getFirstOfMonth(date);
  return {from, to: addDays(getFirstOfMonth(addDays(from, 31)), -1)};
}
