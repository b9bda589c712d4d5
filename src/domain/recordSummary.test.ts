import vectors from '../../server/api/testdata/record_summaries.json';
import type {Field, FieldValues} from '../types/api';
import {buildRecordTitle, getRecordPosition} from './recordSummary';

const fields = vectors.fields as Field[];

test.each(vectors.cases)('$name', ({values, expectedTitle, expectedPosition}) => {
  expect(buildRecordTitle(vectors.templateName, fields, values as FieldValues)).toBe(expectedTitle);
  expect(getRecordPosition(fields, values as FieldValues)).toEqual(expectedPosition);
});
