import vectors from '../../server/api/testdata/queries.json';
import type {QueryFilters, QuerySort} from '../types/api';
import {filterRecords, sortRecords, type QueryRecord} from './recordQuery';

const context = {now: new Date(vectors.now), timeZone: vectors.timeZone};

test.each(vectors.cases)('$name', ({filters, sort, expectedIds}) => {
  const matches = filterRecords(vectors.records as QueryRecord[], filters as QueryFilters, context);

  expect(sortRecords(matches, sort as QuerySort).map(record => record.id)).toEqual(expectedIds);
});
