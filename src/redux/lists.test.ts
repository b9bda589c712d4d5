import fc from 'fast-check';
import {insertNewestFirst, sortNewestFirst} from './lists';

test('an instant without a fraction is older than one with a fraction in the same second', () => {
  const entities = [
    {id: 'older', createdAt: '2026-03-01T15:00:00Z'},
    {id: 'newer', createdAt: '2026-03-01T15:00:00.5Z'},
  ];
  expect(sortNewestFirst(entities).map(({id}) => id)).toEqual(['newer', 'older']);
});

test('inserting gives the same order as sorting', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), {minLength: 40}), fc.nat(6), (times, additionCount) => {
      const entities = times.map((time, index) => ({
        id: String(index),
        createdAt: new Date(time).toISOString(),
      }));
      const sorted = sortNewestFirst(entities.slice(additionCount));
      expect(insertNewestFirst(sorted, entities.slice(0, additionCount))).toEqual(
        sortNewestFirst(entities),
      );
    }),
  );
});
