import vectors from '../../server/api/testdata/date_bounds.json';
import type {DateFilter} from '../types/api';
import {getDateBounds} from './dateFilter';
import {toWallClock} from './timeZone';

const parseBound = (instant?: string) => (instant ? Date.parse(instant) : undefined);

test.each(vectors.cases)('$name', ({filter, now, timeZone, expected}) => {
  expect(getDateBounds(filter as DateFilter, new Date(now), timeZone)).toEqual({
    start: parseBound(expected.start),
    end: parseBound(expected.end),
  });
});

test('reads the hour after midnight as 00 of the new day', () => {
  expect(toWallClock(new Date('2026-04-01T06:10:00.5Z'), 'America/Mexico_City')).toEqual({
    date: '2026-04-01',
    time: '00:10',
  });
});
