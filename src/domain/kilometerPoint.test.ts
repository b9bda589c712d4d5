import fc from 'fast-check';

import vectors from '../../server/api/testdata/kilometer_points.json';
import {formatKilometerPoint, formatKilometerRange, parseKilometerPoint} from './kilometerPoint';

test.each(vectors.parse)('parses "$text" as $expected', ({text, expected}) => {
  expect(parseKilometerPoint(text)).toBe(expected);
});

test.each(vectors.format)('formats $km as $expected', ({km, kmEnd, expected}) => {
  expect(formatKilometerRange(km, kmEnd)).toBe(expected);
});

test('parses every formatted point back to the same km', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), meters => {
      expect(parseKilometerPoint(formatKilometerPoint(meters / 1000))).toBe(meters / 1000);
    }),
    {seed: 1},
  );
});

test('parses any text to null or a km of at least zero', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'019+-., km')}), text => {
      expect(parseKilometerPoint(text) ?? 0).toBeGreaterThanOrEqual(0);
    }),
    {seed: 1, numRuns: 1000},
  );
});
