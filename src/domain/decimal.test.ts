import fc from 'fast-check';

import vectors from '../../server/api/testdata/number_formats.json';
import {formatDecimal, formatQuantity, parseDecimal} from './decimal';

describe('parseDecimal', () => {
  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['19,43', 19.43],
    [' -99.13 ', -99.13],
    ['\u221299.13', -99.13],
    ['- 4', -4],
    ['+4', 4],
    ['-0', 0],
    ['.5', 0.5],
    ['5.', 5],
    ['007', 7],
    ['0,500', 0.5],
    ['1234,567', 1234.567],
    ['1,500.25', 1500.25],
    ['1.500,25', 1500.25],
    ['1,500,000', 1_500_000],
    ['1.500.000', 1_500_000],
    ['1 500,25', 1500.25],
    ['1\u202f500', 1500],
    ["1'500.25", 1500.25],
    ['\u202d12.5\u202c', 12.5],
  ])('parses "%s" as %d in every locale', (text, expected) => {
    expect(['en', 'es-MX', 'de'].map(locale => parseDecimal(text, locale))).toEqual(
      Array(3).fill(expected),
    );
  });

  test.each([
    '',
    '-',
    '.',
    '1,5,0',
    '1.2.3',
    '12,34.5',
    '1,500,25',
    '1 5',
    '1\t500',
    '1e3',
    '0x10',
    '5 m',
    '--1',
  ])('rejects "%s"', text => {
    expect(parseDecimal(text, 'en')).toBeNull();
  });

  test.each([
    ['1,500', 'en', null],
    ['1,500', 'es-MX', null],
    ['1,500', 'es-ES', 1.5],
    ['1.500', 'es-MX', 1.5],
    ['1.500', 'es-ES', null],
  ])('reads the ambiguous "%s" in %s as %p', (text, locale, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  test.each([
    ["1'500,000", 1_500_000],
    ['1´500,000.50', 1_500_000.5],
  ])('reads the Mexican millions apostrophe of "%s"', (text, expected) => {
    expect(parseDecimal(text, 'es-MX')).toBe(expected);
  });

  test.each(["1'500", '1’500.000'])('rejects the ambiguous apostrophe of "%s"', text => {
    expect(parseDecimal(text, 'es-MX')).toBeNull();
  });

  test('rejects a number that overflows', () => {
    expect(parseDecimal('9'.repeat(400), 'en')).toBeNull();
  });

  test('parses every formatted number back to the same value', () => {
    const numbers = fc.double({min: -1e12, max: 1e12, noNaN: true}).filter(value => value !== 0);
    fc.assert(
      fc.property(numbers, value => {
        expect(parseDecimal(formatDecimal(value), 'en')).toBe(value);
      }),
      {seed: 1},
    );
  });

  test('never reads a comma before one or two digits as a thousands separator', () => {
    fc.assert(
      fc.property(fc.nat(99_999), fc.nat(99), (whole, fraction) => {
        expect(parseDecimal(`${whole},${fraction}`, 'en')).toBe(Number(`${whole}.${fraction}`));
      }),
      {seed: 1},
    );
  });
});

test.each(vectors.cases)('formats $value as $expected', ({value, decimals, expected}) => {
  expect(formatQuantity(value, decimals)).toBe(expected);
});

test('drops the sign of a negative value that rounds to zero', () => {
  expect(formatDecimal(-0.001, 2)).toBe('0.00');
});
