import {toWallClock} from '../domain/timeZone';
import {resolveTimeZone} from './timeZoneNames';

const {DateTimeFormat} = Intl;

/** Makes Intl reject `unknownZone`, as Hermes does on a system that lacks it. */
function removeSystemZone(unknownZone: string): void {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === unknownZone) {
      throw new RangeError('Invalid timezone name!');
    }
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test('a zone that the system knows is kept', () => {
  expect(resolveTimeZone('America/Mexico_City')).toBe('America/Mexico_City');
});

test('an alias that the system lacks resolves to its canonical name', () => {
  removeSystemZone('America/Buenos_Aires');
  expect(resolveTimeZone('America/Buenos_Aires')).toBe('America/Argentina/Buenos_Aires');
});

test('a zone that is newer than the system keeps its summer time', () => {
  removeSystemZone('America/Ciudad_Juarez');
  const instant = Date.parse('2025-07-01T18:00:00Z');
  expect(toWallClock(instant, 'America/Ciudad_Juarez').time).toBe('12:00');
});

test("a zone without an equivalent resolves to the device's zone", () => {
  expect(resolveTimeZone('Mars/Olympus_Mons')).toBeUndefined();
});
