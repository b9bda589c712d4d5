import vectors from '../../server/api/testdata/record_summaries.json';
import type {Field, FieldValues} from '../types/api';
import {buildRecordTitle, getRecordPosition} from './recordSummary';

const fields = vectors.fields as Field[];

test.each(vectors.cases)('title: $name', ({values, expectedTitle}) => {
  expect(buildRecordTitle(vectors.templateName, fields, values as FieldValues)).toBe(expectedTitle);
});

test.each(vectors.cases)('position: $name', ({values, expectedPosition}) => {
  expect(getRecordPosition(fields, values as FieldValues)).toEqual(expectedPosition);
});
