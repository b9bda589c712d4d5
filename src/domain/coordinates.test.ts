import fc from 'fast-check';
import {formatPosition, parseCoordinate, parseCoordinatePair} from './coordinates';

const SEED = {seed: 1};
const createDegrees = (limit: number) =>
  fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(value => value / 1e6);
const positions = fc.record(
  {lat: createDegrees(90), lng: createDegrees(180)},
  {noNullPrototype: true},
);

function formatSexagesimal(degrees: number, hemispheres: string): string {
  const milliseconds = Math.round(Math.abs(degrees) * 3_600_000);
  const minutes = Math.floor(milliseconds / 60_000);
  const seconds = (milliseconds % 60_000) / 1000;
  return `${Math.floor(minutes / 60)}°${minutes % 60}'${seconds}"${hemispheres[degrees < 0 ? 1 : 0]}`;
}

describe('parseCoordinate', () => {
  it.each([
    ['19.43', 19.43],
    ['19,43', 19.43],
    ['19,432', 19.432],
    [' +19.43° ', 19.43],
    ['19.', 19],
    ['19.43 S', -19.43],
    ['n 19.43', 19.43],
    ['Lat: 19.43', 19.43],
    [`19°25'48"N`, 19.43],
    ['19º 25’ 48” s', -19.43],
    ["19° 25.8'", 19.43],
    ['19 25 48', 19.43],
    [`-0°30'`, -0.5],
    ['95', 95],
    ['19.43 Sur', -19.43],
    ['\u202a19.43\u202c', 19.43],
  ])('reads the latitude %s as %d', (text, expected) => {
    expect(parseCoordinate(text, 'lat')).toBe(expected);
  });

  it.each(['-99.13', '\u221299.13', '\u201399,13', '99.13 W', '99.13 O', '-99.13 W'])(
    'reads the longitude %s as -99.13',
    text => {
      expect(parseCoordinate(text, 'lng')).toBe(-99.13);
    },
  );

  it.each(['', '-', 'abc', '19.4.3', '19 43', '1e3', `19°60'`, `19.5°30'`, '-19.43 N', '19.43 W'])(
    'rejects the latitude "%s"',
    text => {
      expect(parseCoordinate(text, 'lat')).toBeNull();
    },
  );

  it('rejects a value that is labelled with the other axis', () => {
    expect(parseCoordinate('Longitud: -3.7', 'lat')).toBeNull();
  });

  it('reads a decimal comma like a decimal point', () => {
    fc.assert(
      fc.property(createDegrees(180), degrees => {
        expect(parseCoordinate(degrees.toFixed(6).replace('.', ','), 'lng')).toBe(degrees);
      }),
      SEED,
    );
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '19.43, -99.13',
    '19.43,-99.13',
    '19.43 \u221299.13',
    '19.43\t-99.13\n',
    '19,43; -99,13',
    '19,43, -99,13',
    '19,43,-99,13',
    '19,43 -99,13',
    '(19.43, -99.13)',
    'geo:19.43,-99.13',
    'lat 19.43 / lng −99.13',
    '19.43° N, 99.13° W',
    '19.43N99.13W',
    'N19.43 W99.13',
    '99.13 O 19.43 N',
    `19°25'48"N 99°07'48"W`,
    `N 19° 25.8' W 99° 7.8'`,
    '19.43 North, 99.13 West',
    `Latitud Norte 19°25'48" Longitud Oeste 99°07'48"`,
    'Longitud: -99.13\nLatitud: 19.43',
    'lon=-99.13, lat=19.43',
    'Long 99.13 W Lat 19.43 N',
  ])('reads %s', text => {
    expect(parseCoordinatePair(text)).toEqual({lat: 19.43, lng: -99.13});
  });

  it.each(['19,43', '19.43', '19 25 48', '19,43,99', '19.43 N 20.1 S', '19.43, -99.13, 2240'])(
    'rejects %s',
    text => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  it.each(['19, 43', '19 43', '-99, 13', '19.43 2'])(
    'rejects %s, which can be one mistyped coordinate',
    text => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  it('reads every formatted position back', () => {
    fc.assert(
      fc.property(positions, position => {
        expect(parseCoordinatePair(formatPosition(position))).toEqual(position);
      }),
      SEED,
    );
  });

  it('reads degrees, minutes and seconds to within a millionth of a degree', () => {
    fc.assert(
      fc.property(positions, ({lat, lng}) => {
        const text = `${formatSexagesimal(lat, 'NS')} ${formatSexagesimal(lng, 'EW')}`;
        expect(parseCoordinatePair(text)).toEqual({
          lat: expect.closeTo(lat, 6),
          lng: expect.closeTo(lng, 6),
        });
      }),
      SEED,
    );
  });

  it('returns finite numbers or null for any text', () => {
    const texts = fc.string({unit: fc.constantFrom(...`019.,-+ °'"NW;x`)});
    fc.assert(
      fc.property(texts, text => {
        const values = Object.values(parseCoordinatePair(text) ?? {});
        expect(values.every(Number.isFinite)).toBe(true);
      }),
      SEED,
    );
  });
});
