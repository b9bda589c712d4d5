import fc from 'fast-check';
import {createOperationParams, getData} from '../dev/seed/account';
import {createCatalog, publishTemplate} from '../dev/seed/projects';
import {createRecord, reviewRecord, toChoices} from '../dev/seed/records';
import type {Team} from '../dev/seed/team';
import {aggregateRecords} from '../src/domain/queryAggregates';
import {filterRecords, sortRecords} from '../src/domain/recordQuery';
import {addDays, getStartOfDay, toWallClock} from '../src/domain/timeZone';
import type {
  FieldValue,
  PublishResult,
  QueryFilters,
  QueryRequest,
  QueryResult,
  QuerySort,
} from '../src/types/api';
import {expect, test} from './support/fixtures';
import {fetchSnapshot} from './support/server';

// Few distinct values, so that filters often match and sort keys often tie.
const labelsByCode = {'01': 'Señal', '1': 'Bache 100%', a: 'Grieta', A: 'GUARNICIÓN'};
const codes = Object.keys(labelsByCode);
const words = [
  'señal',
  'SENAL',
  'Straße',
  'İz',
  'ሰላም',
  '🚧',
  '50%',
  'a_b',
  "d'a",
  '\\',
  '1',
  'luis',
];
const statuses = ['draft', 'submitted', 'returned', 'approved'] as const;
const seed = 15;

const makeOptional = <T>(
  arbitrary: fc.Arbitrary<T>,
  omittedWeight = 3,
): fc.Arbitrary<T | undefined> =>
  fc.oneof({arbitrary, weight: 1}, {arbitrary: fc.constant(undefined), weight: omittedWeight});
const kmArbitrary = fc.constantFrom(0, 0.1, 0.3, 12.345, 12.3451, 40, 99.999);
const textArbitrary = fc.subarray(words, {maxLength: 2}).map(chosen => chosen.join(' '));
const daysAgoArbitrary = fc.constantFrom(1, 2, 6, 7, 29, 30, 31, 45);

const recordArbitrary = fc.record({
  templateIndex: fc.nat(1),
  author: fc.constantFrom('agent', 'secondAgent', 'admin'),
  status: fc.constantFrom(...statuses),
  isExcluded: fc.nat(5).map(draw => draw === 0),
  daysAgo: daysAgoArbitrary,
  millisecondsAfterMidnight: fc.constantFrom(-1, 0, 1, 43_200_000),
  km: makeOptional(kmArbitrary, 1),
  lengthKm: makeOptional(kmArbitrary),
  kind: makeOptional(fc.constantFrom(...codes), 1),
  causes: fc.subarray(codes),
  note: textArbitrary,
  area: makeOptional(
    fc.integer({min: -1000, max: 100_000}).map(thousandths => thousandths / 1000),
    1,
  ),
});

function getDateDaysAgo(team: Team, dayCount: number): string {
  return addDays(toWallClock(Date.now(), team.project.timeZone).date, -dayCount);
}

async function publishTemplates(team: Team): Promise<PublishResult[]> {
  const catalogId = await createCatalog(team.admin, team.project.id, 'Kinds', labelsByCode);
  return Promise.all(
    ['Pothole', 'Sign'].map(name =>
      publishTemplate(team.admin, team.project.id, {
        name,
        fields: [
          {key: 'kind', label: 'Kind', type: 'list', catalogId},
          {key: 'causes', label: 'Causes', type: 'multiList', catalogId},
          {key: 'note', label: 'Note', type: 'text'},
          {key: 'area', label: 'Area', type: 'number', unit: 'm²'},
        ],
      }),
    ),
  );
}

async function createRecords(team: Team, templates: PublishResult[]): Promise<void> {
  for (const sample of fc.sample(recordArbitrary, {seed, numRuns: 150, unbiased: true})) {
    const midnight = getStartOfDay(getDateDaysAgo(team, sample.daysAgo), team.project.timeZone);
    const kind: FieldValue = sample.kind === undefined ? {} : toChoices(sample.kind);
    const record = await createRecord(team[sample.author], templates[sample.templateIndex]!, {
      status: sample.status === 'draft' ? 'draft' : 'submitted',
      createdAt: new Date(midnight + sample.millisecondsAfterMidnight).toISOString(),
      km: sample.km,
      kmEnd: sample.km && sample.lengthKm ? sample.km + sample.lengthKm : undefined,
      values: {
        kind,
        causes: toChoices(...sample.causes),
        note: {text: sample.note},
        area: {number: sample.area},
      },
    });
    if (sample.status === 'approved' || sample.status === 'returned') {
      const decision = sample.status === 'approved' ? 'approve' : 'return';
      await reviewRecord(team.supervisor, record, decision, 'Reviewed');
    }
    if (sample.isExcluded) {
      await getData(
        team.supervisor.api.PUT('/records/{id}/exclusion', {
          params: createOperationParams(record.id),
          body: {excluded: true, reason: 'Duplicate'},
        }),
      );
    }
  }
}

function createFiltersArbitrary(
  team: Team,
  templates: PublishResult[],
): fc.Arbitrary<QueryFilters> {
  const date = fc
    .oneof(fc.constant(0), daysAgoArbitrary)
    .map(dayCount => getDateDaysAgo(team, dayCount));
  const catalogFilter = fc.record({
    fieldKey: fc.constantFrom('kind', 'causes'),
    codes: fc.subarray(codes),
  });
  return fc.record({
    templateIds: makeOptional(fc.subarray(templates.map(({template}) => template.id))),
    authorIds: makeOptional(fc.subarray([team.agent.user.id, team.admin.user.id])),
    statuses: makeOptional(fc.subarray([...statuses])),
    date: makeOptional(
      fc.record({
        basis: fc.constantFrom('created', 'approved'),
        preset: makeOptional(
          fc.constantFrom('today', 'last7Days', 'last30Days', 'thisMonth', 'lastMonth'),
          1,
        ),
        from: makeOptional(date, 1),
        to: makeOptional(date, 1),
      }),
    ),
    kmFrom: makeOptional(kmArbitrary),
    kmTo: makeOptional(kmArbitrary),
    catalogValues: makeOptional(fc.array(catalogFilter, {maxLength: 2})),
    text: makeOptional(textArbitrary),
    excluded: makeOptional(fc.boolean()),
  });
}

/** Returns the first page, with the records of all pages. */
async function runQuery(team: Team, request: QueryRequest): Promise<QueryResult> {
  const page = await getData(team.supervisor.api.POST('/queries/run', {body: request}));
  if (page.nextCursor === undefined) {
    return page;
  }
  const rest = await runQuery(team, {...request, cursor: page.nextCursor});
  return {...page, records: [...page.records, ...rest.records]};
}

test('a query has the same result on the server and on the device', async ({team}) => {
  const {id: projectId, timeZone} = team.project;
  const templates = await publishTemplates(team);
  await createRecords(team, templates);
  const snapshot = await fetchSnapshot(team);
  expect(snapshot.records).toHaveLength(150);

  await fc.assert(
    fc.asyncProperty(
      createFiltersArbitrary(team, templates),
      fc.constantFrom<QuerySort>('newest', 'oldest', 'kmAscending', 'kmDescending'),
      async (filters, sort) => {
        const request = {projectId, filters, sort, limit: 20, includeAggregates: true};
        const result = await runQuery(team, request);

        const matches = filterRecords(snapshot.records, filters, {now: Date.now(), timeZone});
        expect(result.count).toBe(matches.length);
        expect(result.records).toEqual(sortRecords(matches, sort));
        expect(result.aggregates).toEqual(
          aggregateRecords(matches, snapshot.templateVersions, timeZone),
        );
      },
    ),
    {seed, numRuns: 300, unbiased: true},
  );
});
