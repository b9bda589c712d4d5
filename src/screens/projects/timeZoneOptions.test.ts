import {createTimeZoneOptions} from './timeZoneOptions';

test('lists a preferred zone first and only once', () => {
  const zones = createTimeZoneOptions(['America/Bogota', 'America/Bogota'], 'en').map(
    ({value}) => value,
  );
  expect(zones.lastIndexOf('America/Bogota')).toBe(0);
});

test('keeps a device zone that is an alias, and describes it', () => {
  expect(createTimeZoneOptions(['Asia/Calcutta'], 'en')[0]).toMatchObject({
    value: 'Asia/Calcutta',
    description: expect.stringContaining('UTC+05:30 · India'),
  });
});

test('names the city and the country of a zone in Spanish', () => {
  expect(createTimeZoneOptions(['America/New_York'], 'es')[0]).toMatchObject({
    label: 'Nueva York',
    description: expect.stringContaining('Estados Unidos'),
  });
});
