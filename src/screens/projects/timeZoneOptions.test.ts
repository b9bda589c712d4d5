import {createTimeZoneOptions} from './timeZoneOptions';

test('lists a preferred zone first and only once', () => {
  const zones = createTimeZoneOptions(['America/Bogota', 'America/Bogota']).map(({value}) => value);
  expect(zones.lastIndexOf('America/Bogota')).toBe(0);
});

test('keeps a device zone that is an alias, and describes it', () => {
  expect(createTimeZoneOptions(['Asia/Calcutta'])[0]).toMatchObject({
    value: 'Asia/Calcutta',
    description: expect.stringContaining('UTC+05:30 · India'),
  });
});
