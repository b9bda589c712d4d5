import {createFormatters, createI18n, translateError, translateFieldError} from '.';
import * as en from './en';
import * as es from './es';

const {t} = createI18n('en');
const formatters = createFormatters('en', t);

/** Maps each key path to the sorted names that its text interpolates, other than `count`. */
function listPlaceholders(resource: object, prefix = ''): [string, string[]][] {
  return Object.entries(resource).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    const names = [...new Set(value.match(/(?<={{)\w+/g))].filter(name => name !== 'count');
    return [[prefix + key, names.sort()]];
  });
}

test('every Spanish text interpolates the same values as its English text', () => {
  expect(Object.fromEntries(listPlaceholders(es))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});

test('interpolated values are not HTML-escaped', () => {
  expect(t('members.self', {name: "O'Neil & <Co>"})).toBe("O'Neil & <Co> (you)");
});

test('translates an error by its code', () => {
  expect(translateError(t, {code: 'rate_limited'})).toBe(en.errors.rate_limited);
});

test.each([{code: 'added_later'}, {code: 'constructor'}, new Error('failure'), undefined])(
  'falls back to the generic message for %p',
  error => {
    expect(translateError(t, error)).toBe(en.errors.unknown);
  },
);

test.each([
  [1, 'Add at least 1 photo.'],
  [2, 'Add at least 2 photos.'],
])('a field error with limit %d selects its plural form', (limit, expected) => {
  expect(translateFieldError(t, {code: 'too_few_photos', limit})).toBe(expected);
});

test('a length limit has a thousands separator', () => {
  expect(translateFieldError(t, {code: 'too_long', limit: 2000})).toBe(
    'Use at most 2,000 characters.',
  );
});

test.each([
  ['en', 'Enter 1,000,000,000,000 or less.'],
  ['es', 'Escribe 1,000,000,000,000 o menos.'],
] as const)('a number in a message is grouped in %s', (language, expected) => {
  const error = {code: 'above_maximum', limit: 1e12} as const;
  expect(translateFieldError(createI18n(language).t, error)).toEqual(expected);
});

test('a record number is not grouped', () => {
  expect(t('records.number', {number: 12345})).toBe('No. 12345');
});

test('formats an instant in the given time zone', () => {
  expect(formatters.formatDateTime('2026-04-01T05:30:00Z', 'America/Mexico_City')).toBe(
    '31 Mar 2026, 23:30',
  );
});

test('a calendar date keeps its day', () => {
  expect(formatters.formatCalendarDate('2026-03-01')).toBe('1 Mar 2026');
});

test.each([
  [-5, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [24 * 60, '1 day ago'],
  [7 * 24 * 60, '7 days ago'],
])('formats an age of %d minutes as %j', (minutes, expected) => {
  const now = Date.UTC(2026, 2, 20);
  expect(formatters.formatRelativeTime(now - minutes * 60_000, now)).toBe(expected);
});

test.each([
  [0, '0 kB'],
  [48_300, '48 kB'],
  [2_540_000, '2.5 MB'],
  [2e12, '2,000 GB'],
])('formats %d bytes as %j', (byteCount, expected) => {
  expect(formatters.formatBytes(byteCount)).toBe(expected);
});
