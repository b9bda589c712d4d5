// Hermes has no reliable `timeZoneName: 'longOffset'`, on which @date-fns/tz depends, so offsets are
// derived from the numeric parts of Intl.DateTimeFormat. Dates are "YYYY-MM-DD" strings.

import {resolveTimeZone} from '../i18n/timeZoneNames';

export const DAY_MS = 24 * 60 * 60 * 1000;

// Creating a formatter takes milliseconds on a device.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function isValidDate(date: string): boolean {
  const midnight = parseUtcMidnight(date);
  return /^\d{4}-\d{2}-\d{2}$/.test(date) && !isNaN(midnight) && formatUtcDate(midnight) === date;
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(parseUtcMidnight(date) + dayCount * DAY_MS);
}

export function toWallClock(
  instant: Date | number,
  timeZone: string,
): {date: string; time: string} {
  const epochMs = Number(instant);
  const isoText = new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString();
  return {date: isoText.slice(0, 10), time: isoText.slice(11, 16)};
}

/** Returns the first instant of `date`, also where a clock change skips or repeats midnight. */
export function getStartOfDay(date: string, timeZone: string): number {
  const midnight = parseUtcMidnight(date);
  const offsets = [midnight - DAY_MS, midnight + DAY_MS].map(ms => getOffsetMs(ms, timeZone));
  const earliest = midnight - Math.max(...offsets);
  const isOnDate = earliest + getOffsetMs(earliest, timeZone) >= midnight;
  return isOnDate ? earliest : midnight - Math.min(...offsets);
}

function parseUtcMidnight(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(epochMs);
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find(part => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    readPart('year'),
    readPart('month') - 1,
    readPart('day'),
    readPart('hour') % 24, // Some engines format midnight as 24.
    readPart('minute'),
    readPart('second'),
  );
  return wallClockMs - Math.floor(epochMs / 1000) * 1000;
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: resolveTimeZone(timeZone),
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}
