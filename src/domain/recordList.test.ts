import {createServerRecord} from '../../dev/testing/fixtures';
import type {ServerRecord} from '../types/api';
import {limitToOlderDates, listRecordsToReview, mergeRecordPages} from './recordList';

const context = {now: Date.parse('2026-03-20T18:00:00Z'), timeZone: 'America/Mexico_City'};

function createAtKm(km: number, properties: Partial<ServerRecord> = {}): ServerRecord {
  return createServerRecord({id: `km-${km}`, km, ...properties});
}

const listKms = (records: ServerRecord[]) => records.map(record => record.km);

describe('listRecordsToReview', () => {
  const scope = {filters: {}, sort: 'kmAscending'} as const;

  it('continues after the reviewed record, then wraps around', () => {
    const reviewed = createAtKm(2);
    const records = [createAtKm(1), createAtKm(2, {status: 'approved'}), createAtKm(3)];

    expect(listKms(listRecordsToReview(records, reviewed, scope, context))).toEqual([3, 1]);
  });

  it('skips records that are excluded or not submitted', () => {
    const records = [
      createAtKm(2, {status: 'returned'}),
      createAtKm(3, {exclusionReason: 'Duplicate'}),
    ];

    expect(listRecordsToReview(records, createAtKm(1), scope, context)).toEqual([]);
  });

  it('keeps to the filters of the scope', () => {
    const records = [createAtKm(2), createAtKm(9)];
    const narrowScope = {...scope, filters: {kmTo: 5}};

    expect(listKms(listRecordsToReview(records, createAtKm(1), narrowScope, context))).toEqual([2]);
  });
});

describe('limitToOlderDates', () => {
  it('ends an absent filter at the last day', () => {
    expect(limitToOlderDates(undefined, '2026-03-10', context)).toEqual({
      basis: 'created',
      to: '2026-03-10',
    });
  });

  it('keeps the start of a preset', () => {
    expect(
      limitToOlderDates({basis: 'created', preset: 'thisMonth'}, '2026-03-10', context),
    ).toEqual({basis: 'created', from: '2026-03-01', to: '2026-03-10'});
  });

  it('returns undefined for a range that starts after the last day', () => {
    expect(
      limitToOlderDates({basis: 'created', preset: 'last7Days'}, '2026-03-10', context),
    ).toBeUndefined();
  });
});

describe('mergeRecordPages', () => {
  const local = [createAtKm(1), createAtKm(3), createAtKm(9)];
  const paged = [createAtKm(2), createAtKm(3), createAtKm(4)];

  it('lists a record that is both local and paged once', () => {
    const {sortedRecords} = mergeRecordPages(local, paged, 'kmAscending', false);

    expect(listKms(sortedRecords)).toEqual([1, 2, 3, 4, 9]);
  });

  it('ends at the last paged record while the server has more', () => {
    const {sortedRecords} = mergeRecordPages(local, paged, 'kmAscending', true);

    expect(listKms(sortedRecords)).toEqual([1, 2, 3, 4]);
  });
});
