import fc from 'fast-check';
import {defineField, fieldsArbitrary} from '../../../dev/testing/templateFields';
import {listFieldChanges} from './fieldChanges';

const [length, width, depth] = [defineField('length'), defineField('width'), defineField('depth')];

test('lists added, changed and removed fields', () => {
  const edited = {...length, unit: 'm', required: true};

  expect(listFieldChanges([length, width], [edited, depth])).toEqual([
    {kind: 'changed', field: edited, previous: length, properties: ['required', 'unit']},
    {kind: 'added', field: depth},
    {kind: 'removed', field: width},
  ]);
});

test('inserting a field is not a reorder', () => {
  expect(listFieldChanges([length, width], [depth, {...length, order: 1}, width])).toEqual([
    {kind: 'added', field: depth},
  ]);
});

test('swapping two fields is a reorder', () => {
  expect(listFieldChanges([length, width], [width, length])).toEqual([{kind: 'reordered'}]);
});

test('lists nothing for a copy of the fields', () => {
  fc.assert(
    fc.property(fieldsArbitrary, fields => {
      expect(listFieldChanges(fields, JSON.parse(JSON.stringify(fields)))).toEqual([]);
    }),
    {seed: 1},
  );
});

test('lists nothing exactly when the lists are equal', () => {
  fc.assert(
    fc.property(fieldsArbitrary, fieldsArbitrary, (first, second) => {
      expect(listFieldChanges(first, second).length === 0).toBe(
        JSON.stringify(first) === JSON.stringify(second),
      );
    }),
    {seed: 1},
  );
});
