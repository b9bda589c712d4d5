import fc from 'fast-check';
import {computeRegion} from './mapRegion';

test('the region contains every position', () => {
  const position = fc.record({
    lat: fc.double({min: -80, max: 80, noNaN: true}),
    lng: fc.double({min: -179, max: 179, noNaN: true}),
  });
  fc.assert(
    fc.property(fc.array(position, {minLength: 1}), positions => {
      const region = computeRegion(positions);
      for (const {lat, lng} of positions) {
        expect(Math.abs(lat - region.lat)).toBeLessThan(region.latDelta / 2);
        expect(Math.abs(lng - region.lng)).toBeLessThan(region.lngDelta / 2);
      }
    }),
    {seed: 1},
  );
});

test('a single position is the center of a non-empty region', () => {
  expect(computeRegion([{lat: 19.43, lng: -99.13}])).toEqual({
    lat: 19.43,
    lng: -99.13,
    latDelta: 0.005,
    lngDelta: 0.005,
  });
});
