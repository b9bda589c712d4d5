import vectors from '../../server/api/testdata/aggregates.json';
import type {QueryAggregates} from '../types/api';
import {aggregateRecords, type AggregatedRecord, type AggregatedVersion} from './queryAggregates';

const cases = vectors.cases as {
  name: string;
  templateVersions: AggregatedVersion[];
  records: AggregatedRecord[];
  expected: Partial<QueryAggregates>;
}[];

test.each(cases)('$name', ({records, templateVersions, expected}) => {
  const aggregates = aggregateRecords(records, templateVersions, vectors.timeZone);

  expect(aggregates).toEqual({...aggregates, ...expected});
});

test('counts an early Monday east of UTC in the new week', () => {
  const record = {templateVersionId: 'v1', status: 'approved', values: {}} as const;

  const {weekCounts} = aggregateRecords(
    [{...record, createdAt: '2026-03-08T23:30:00Z'}],
    [],
    'Europe/Madrid',
  );

  expect(weekCounts).toEqual([{weekStart: '2026-03-09', count: 1}]);
});
