import vectors from '../../server/api/testdata/record_validation.json';
import type {Field, FieldError, RecordInput, ReviewInput} from '../types/api';
import {isOutsideProjectRange, validateRecord, validateReview} from './recordValidation';

const cases = vectors.cases as {
  name: string;
  fields: Field[];
  input: RecordInput;
  expected: FieldError[];
}[];
const reviews = vectors.reviews as {name: string; input: ReviewInput; expected: FieldError[]}[];

test.each(cases)('$name', ({fields, input, expected}) => {
  expect(validateRecord(fields, input, input.status)).toEqual(expected);
});

test.each(reviews)('$name', ({input, expected}) => {
  expect(validateReview(input.decision, input.comment)).toEqual(expected);
});

test.each([
  [2000, []],
  [2001, [{field: 'values.note', code: 'too_long', limit: 2000}]],
])('measures a text of %d emoji in code points', (length, expected) => {
  const fields: Field[] = [{key: 'note', label: 'Note', type: 'text', required: false, order: 0}];
  const values = {note: {text: '🚧'.repeat(length)}};

  expect(validateRecord(fields, {values, photos: []}, 'draft')).toEqual(expected);
});

test('rejects more than 200 photos across fields', () => {
  const fields = ['before', 'after'].map((key, order): Field => ({
    key,
    label: key,
    type: 'photo',
    required: false,
    order,
    max: 200,
  }));
  const photos = Array.from({length: 201}, (_, index) => ({
    id: String(index),
    fieldKey: index < 100 ? 'before' : 'after',
  }));

  expect(validateRecord(fields, {values: {}, photos}, 'draft')).toEqual([
    {field: 'photos', code: 'too_many_photos', limit: 200},
  ]);
});

test.each([
  {project: {kmStart: 10, kmEnd: 20}, km: 10, kmEnd: 20, expected: false},
  {project: {kmStart: 10, kmEnd: 20}, km: 9.999, expected: true},
  {project: {kmStart: 10, kmEnd: 20}, km: 15, kmEnd: 20.001, expected: true},
  {project: {kmStart: 10, kmEnd: 20}, expected: false},
  {project: {}, km: 500, expected: false},
])('warns of km $km to $kmEnd in $project: $expected', ({project, km, kmEnd, expected}) => {
  expect(isOutsideProjectRange(project, km, kmEnd)).toBe(expected);
});
