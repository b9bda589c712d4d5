import type {TFunction} from 'i18next';
import {resolveTimeZone} from './timeZoneNames';
import type {Language} from '../types/api';

/** An RFC 3339 string, epoch milliseconds or a Date. */
type Instant = string | number | Date;

export interface Formatters {
  /** BCP 47 tag of the number and date conventions, for example "es-MX". */
  locale: string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  formatBytes(byteCount: number): string;
  /** `timeZone` defaults to the device's. */
  formatDate(instant: Instant, timeZone?: string): string;
  formatTime(instant: Instant, timeZone?: string): string;
  formatDateTime(instant: Instant, timeZone?: string): string;
  /** Formats a wall-clock date such as "2026-03-01", which is the same day in every time zone. */
  formatCalendarDate(date: string): string;
  /** The same without the year, for chart labels. */
  formatCalendarDay(date: string): string;
  /** "5 min ago". Instants older than a week are formatted as dates. */
  formatRelativeTime(instant: Instant, now?: number): string;
}

const LOCALES: Record<Language, string> = {en: 'en-GB', es: 'es-MX'};
const DATE_OPTIONS = {day: 'numeric', month: 'short', year: 'numeric'} as const;
const TIME_OPTIONS = {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'} as const;
const BYTE_UNITS = ['kB', 'MB', 'GB'];

// Constructing an Intl formatter is a slow native call on Hermes, and list rows format constantly.
function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

export const getNumberFormatter = memoize((language: Language): Formatters['formatNumber'] => {
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(LOCALES[language], {maximumFractionDigits}),
  );
  return (value, maximumFractionDigits = 6) => getNumberFormat(maximumFractionDigits).format(value);
});

export function createFormatters(language: Language, t: TFunction): Formatters {
  const locale = LOCALES[language];
  const memoizeDateTimeFormat = (options: Intl.DateTimeFormatOptions) =>
    memoize(
      (timeZone?: string) =>
        new Intl.DateTimeFormat(locale, {
          ...options,
          timeZone: timeZone && resolveTimeZone(timeZone),
        }),
    );
  const getDateFormat = memoizeDateTimeFormat(DATE_OPTIONS);
  const getDayFormat = memoizeDateTimeFormat({day: 'numeric', month: 'short'});
  const getTimeFormat = memoizeDateTimeFormat(TIME_OPTIONS);

  const formatNumber = getNumberFormatter(language);
  const formatDate = (instant: Instant, timeZone?: string) =>
    getDateFormat(timeZone).format(new Date(instant));
  const formatTime = (instant: Instant, timeZone?: string) =>
    getTimeFormat(timeZone).format(new Date(instant));

  function formatBytes(byteCount: number): string {
    const magnitude = Math.floor(Math.log10(Math.max(byteCount, 1000)) / 3);
    const exponent = Math.min(magnitude, BYTE_UNITS.length);
    const value = formatNumber(byteCount / 1000 ** exponent, exponent === 1 ? 0 : 1);
    return `${value} ${BYTE_UNITS[exponent - 1]}`;
  }

  function formatRelativeTime(instant: Instant, now = Date.now()): string {
    const minutes = Math.floor((now - new Date(instant).getTime()) / 60_000);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (minutes < 1) {
      return t('common.relativeTime.now');
    }
    if (hours < 1) {
      return t('common.relativeTime.minutes', {count: minutes});
    }
    if (days < 1) {
      return t('common.relativeTime.hours', {count: hours});
    }
    return days <= 7 ? t('common.relativeTime.days', {count: days}) : formatDate(instant);
  }

  return {
    locale,
    formatNumber,
    formatBytes,
    formatDate,
    formatTime,
    formatDateTime: (instant, timeZone) =>
      `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`,
    formatCalendarDate: date => formatDate(`${date}T00:00:00Z`, 'UTC'),
    formatCalendarDay: date => getDayFormat('UTC').format(new Date(`${date}T00:00:00Z`)),
    formatRelativeTime,
  };
}
