import type {KmBin, WeekCount} from '../types/api';
import {toMeters} from './kilometerPoint';
import {addDays, DAY_MS, getStartOfDay} from './timeZone';

const FIRST_MONDAY = '1970-01-05';
const FIRST_MONDAY_MS = 4 * DAY_MS;

const MAX_KM_BIN_COUNT = 40;
const KM_BIN_WIDTHS_METERS = [100, 1000, 10_000, 100_000, 1_000_000].flatMap(power =>
  [1, 2, 5].map(factor => factor * power),
);

/** Counts `instants` (epoch milliseconds) per week in `timeZone`, empty weeks included. */
export function countByWeek(instants: readonly number[], timeZone: string): WeekCount[] {
  // Time zone lookups are slow, so they are made per week and not per instant.
  const weekStarts = new Map<number, number>();
  const getWeekStart = (weekIndex: number): number => {
    const start = weekStarts.get(weekIndex) ?? getStartOfDay(getMonday(weekIndex), timeZone);
    weekStarts.set(weekIndex, start);
    return start;
  };
  const weekIndexes = instants.map(instant => {
    const utcIndex = Math.floor((instant - FIRST_MONDAY_MS) / (7 * DAY_MS));
    if (instant < getWeekStart(utcIndex)) {
      return utcIndex - 1;
    }
    return instant < getWeekStart(utcIndex + 1) ? utcIndex : utcIndex + 1;
  });
  return countIndexes(weekIndexes).map(({index, count}) => ({weekStart: getMonday(index), count}));
}

/** Counts `kilometerPoints` in the narrowest round bins that fit the chart, empty bins included. */
export function countByKm(kilometerPoints: readonly number[]): KmBin[] {
  const meters = kilometerPoints.map(toMeters);
  const {min, max} = getExtent(meters);
  const width = KM_BIN_WIDTHS_METERS.find(
    candidate => Math.floor(max / candidate) - Math.floor(min / candidate) < MAX_KM_BIN_COUNT,
  );
  if (width === undefined) {
    return [];
  }
  return countIndexes(meters.map(value => Math.floor(value / width))).map(({index, count}) => ({
    kmStart: (index * width) / 1000,
    kmEnd: ((index + 1) * width) / 1000,
    count,
  }));
}

function getMonday(weekIndex: number): string {
  return addDays(FIRST_MONDAY, weekIndex * 7);
}

function getExtent(values: readonly number[]): {min: number; max: number} {
  return {
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
  };
}

function countIndexes(indexes: readonly number[]): {index: number; count: number}[] {
  const counts = new Map<number, number>();
  indexes.forEach(index => counts.set(index, (counts.get(index) ?? 0) + 1));
  const {min, max} = getExtent(indexes);
  const bins = [];
  for (let index = min; index <= max; index++) {
    bins.push({index, count: counts.get(index) ?? 0});
  }
  return bins;
}
