import fc from 'fast-check';

import {computeLinearReference, decodeVertices} from './linearReference';

// At the equator, 0.001° is 110.57 m of latitude and 111.32 m of longitude.
const northbound = decodeVertices([0, 0, 10, 0.01, 0, 11, 0.02, 0, 12.5]);

test('interpolates the calibrated km of the nearest segment', () => {
  expect(computeLinearReference(northbound, {lat: 0.015, lng: 0})?.km).toBeCloseTo(11.75, 6);
});

test.each([
  {lng: 0.001, side: 'right'},
  {lng: -0.001, side: 'left'},
])('measures the offset on the $side of increasing km', ({lng, side}) => {
  expect(computeLinearReference(northbound, {lat: 0.005, lng})).toEqual({
    km: expect.closeTo(10.5, 6),
    offsetMeters: expect.closeTo(111.32, 1),
    side,
  });
});

test('shortens degrees of longitude with latitude', () => {
  const vertices = decodeVertices([60, 0, 0, 60.01, 0, 1]);

  const location = computeLinearReference(vertices, {lat: 60.005, lng: 0.001});

  expect(location?.offsetMeters).toBeCloseTo(55.8, 1);
});

test('returns null beyond 500 m', () => {
  expect(computeLinearReference(northbound, {lat: 0.005, lng: 0.00449})).not.toBeNull();
  expect(computeLinearReference(northbound, {lat: 0.005, lng: 0.0045})).toBeNull();
});

test('returns null without a line', () => {
  expect(computeLinearReference([], {lat: 0, lng: 0})).toBeNull();
});

test('uses the end km past the end of the line', () => {
  expect(computeLinearReference(northbound, {lat: 0.021, lng: 0})?.km).toBe(12.5);
});

test.each([-0.0005, 0.0005])('puts longitude %d beyond a right hairpin on the left', lng => {
  const hairpin = decodeVertices([0, -0.001, 0, 0.01, 0, 1, 0.01, 0, 1, 0, 0.001, 2]);

  expect(computeLinearReference(hairpin, {lat: 0.0105, lng})).toMatchObject({km: 1, side: 'left'});
});

test('gives the same result for either vertex order', () => {
  const reversed = [...northbound].reverse();
  fc.assert(
    fc.property(fc.nat(2000), fc.integer({min: 1, max: 400}), (north, east) => {
      const position = {lat: north / 1e5, lng: east / 1e5};
      const expected = computeLinearReference(northbound, position);
      expect(computeLinearReference(reversed, position)).toEqual({
        km: expect.closeTo(expected?.km ?? NaN, 6),
        offsetMeters: expect.closeTo(expected?.offsetMeters ?? NaN, 6),
        side: 'right',
      });
    }),
    {seed: 1},
  );
});
