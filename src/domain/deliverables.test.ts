import type {QueryFilters} from '../types/api';
import {allowsUnapprovedRecords, getLinkState, getRecordCountProblem} from './deliverables';

test.each<[QueryFilters, boolean]>([
  [{}, true],
  [{statuses: ['approved', 'submitted']}, true],
  [{statuses: ['approved']}, false],
  [{date: {basis: 'approved', preset: 'lastMonth'}}, false],
])('filters %j allow unapproved records: %s', (filters, expected) => {
  expect(allowsUnapprovedRecords(filters)).toBe(expected);
});

test.each([
  [0, 'noRecords'],
  [1, undefined],
  [2000, undefined],
  [2001, 'tooManyRecords'],
])('a selection of %d records has the problem %s', (recordCount, expected) => {
  expect(getRecordCountProblem({recordCount})).toBe(expected);
});

describe('getLinkState', () => {
  const job = {
    files: [{key: 'file', name: 'report.pdf', sizeBytes: 1}],
    linkExpiresAt: '2027-03-01T00:00:00Z',
  };
  const expiryMs = Date.parse(job.linkExpiresAt);

  test('a link is active until its expiry', () => {
    expect(getLinkState(job, expiryMs - 1)).toBe('active');
    expect(getLinkState(job, expiryMs)).toBe('expired');
  });

  test('a revoked link stays revoked after its expiry', () => {
    expect(getLinkState({...job, linkRevokedAt: '2026-04-01T00:00:00Z'}, expiryMs)).toBe('revoked');
  });

  test('a job without files has no link', () => {
    expect(getLinkState({...job, files: []}, 0)).toBeUndefined();
  });
});
