import vectors from '../../server/api/testdata/field_evaluation.json';
import type {Field, FieldValues} from '../types/api';
import {evaluateFields, normalizeContent} from './fieldValues';

const cases = vectors.cases as {
  name: string;
  fields: Field[];
  values: FieldValues;
  expected: FieldValues;
}[];

test.each(cases)('$name', ({fields, values, expected}) => {
  expect(evaluateFields(fields, values).values).toEqual(expected);
});

test('drops only the photos of hidden fields', () => {
  const photoField = {label: 'Photo', type: 'photo', required: false} as const;
  const fields: Field[] = [
    {key: 'depth', label: 'Depth', type: 'number', required: false, order: 0},
    {...photoField, key: 'shown', order: 1},
    {
      ...photoField,
      key: 'hidden',
      order: 2,
      condition: {fieldKey: 'depth', operator: 'above', number: 5},
    },
  ];
  const content = {
    values: {depth: {number: 1}},
    photos: [{fieldKey: 'hidden'}, {fieldKey: 'shown'}],
  };

  expect(normalizeContent(fields, content).photos).toEqual([{fieldKey: 'shown'}]);
});
