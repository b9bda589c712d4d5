import vectors from '../../server/api/testdata/template_validation.json';
import type {Field, FieldError} from '../types/api';
import {validateTemplateFields} from './templateValidation';

const cases = vectors.cases as {name: string; fields: Field[]; expected: FieldError[]}[];

test.each(cases)('$name', ({fields, expected}) => {
  expect(validateTemplateFields(fields)).toEqual(expected);
});

test('rejects more than 200 fields', () => {
  const fields = Array.from({length: 201}, (_, order): Field => ({
    key: `f${order}`,
    label: 'Note',
    type: 'text',
    required: false,
    order,
  }));

  expect(validateTemplateFields(fields)).toEqual([{field: 'fields', code: 'too_long', limit: 200}]);
});
