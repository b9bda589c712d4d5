import type {Page} from '@playwright/test';
import {subDays} from 'date-fns';
import {createCatalog, publishTemplate} from '../dev/seed/projects';
import {createRecord, reviewRecord, toChoices} from '../dev/seed/records';
import type {Team} from '../dev/seed/team';
import type {PublishResult, SavedQuery} from '../src/types/api';
import {fillInput, pressButton} from './support/controls';
import {downloadJobFile, pressGenerate, readPdfText, readSheetRows} from './support/deliverables';
import {restartApp} from './support/device';
import {expect, test} from './support/fixtures';
import {openProject, openTab} from './support/navigation';
import {
  filterByCatalog,
  filterByDate,
  filterByKm,
  filterByOptions,
  getBar,
  getCount,
  getResultCards,
  openSavedQueries,
  saveQuery,
} from './support/queries';
import {approveRecord, openRecord} from './support/records';
import {fetchSnapshot} from './support/server';
import {waitUntilSynced} from './support/syncQueue';

/** The list is virtualized, so this device is tall enough to show every sample record. */
const TALL_DEVICE = {viewport: {width: 390, height: 1800}};
const LOCAL_LABEL = 'Only the records on this phone';

/** In the order of their record numbers. */
const SAMPLES = [
  {severity: 'H', ageDays: 20, km: 13.2, area: 0.1, work: ['CUT'], isApproved: true},
  {severity: 'H', ageDays: 3, km: 20.1, area: 0.2, work: ['CUT', 'SEAL'], isApproved: true},
  {severity: 'L', ageDays: 2, km: 20.6, area: 1200.25, work: ['SEAL'], isApproved: true},
  {severity: 'H', ageDays: 1, km: 20.9, area: 4.5, work: ['FILL'], isApproved: false},
  {severity: 'M', ageDays: 0, km: 45, area: 2, work: ['CUT', 'FILL'], isApproved: false},
];

async function publishPatchTemplate({admin, project}: Team): Promise<PublishResult> {
  const severities = {L: 'Low', M: 'Medium', H: 'High'};
  const tasks = {CUT: 'Cutting', FILL: 'Filling', SEAL: 'Sealing'};
  const severityId = await createCatalog(admin, project.id, 'Severity', severities);
  const workId = await createCatalog(admin, project.id, 'Work', tasks);
  return publishTemplate(admin, project.id, {
    name: 'Patch',
    fields: [
      {key: 'severity', label: 'Severity', type: 'list', catalogId: severityId},
      {key: 'work', label: 'Work', type: 'multiList', catalogId: workId},
      {key: 'area', label: 'Area', type: 'number', unit: 'm²'},
    ],
  });
}

/** The first agent submits the approved samples, and the second agent the others. */
async function createSamples(team: Team): Promise<PublishResult> {
  const template = await publishPatchTemplate(team);
  for (const {severity, ageDays, km, area, work, isApproved} of SAMPLES) {
    const record = await createRecord(isApproved ? team.agent : team.secondAgent, template, {
      km,
      createdAt: subDays(Date.now(), ageDays).toISOString(),
      values: {severity: toChoices(severity), work: toChoices(...work), area: {number: area}},
    });
    if (isApproved) {
      await reviewRecord(team.supervisor, record, 'approve');
    }
  }
  return template;
}

async function fetchSavedQueries(team: Team): Promise<SavedQuery[]> {
  return (await fetchSnapshot(team)).savedQueries;
}

/** Checks the count and the list against each other. FlashList recycles rows, so order is ignored. */
async function expectResults(page: Page, recordNumbers: number[]): Promise<void> {
  const count = recordNumbers.length;
  await expect(getCount(page)).toHaveAccessibleName(count === 1 ? '1 record' : `${count} records`);
  await expect(getResultCards(page)).toHaveCount(count);
  for (const number of recordNumbers) {
    await expect(page.getByRole('button', {name: `, No. ${number}, `})).toBeVisible();
  }
}

test.describe('over sample records', () => {
  let page: Page;
  let template: PublishResult;

  test.beforeEach(async ({team, openProjectAs}) => {
    template = await createSamples(team);
    page = await openProjectAs(team.supervisor, TALL_DEVICE);
    await openTab(page, 'Queries');
    await expectResults(page, [1, 2, 3, 4, 5]);
  });

  test('acceptance 11: the count of Severity = High in the last 7 days matches the list and the bar', async () => {
    await filterByCatalog(page, 'Severity', ['High']);
    await filterByDate(page, 'Last 7 days');

    await expectResults(page, [2, 4]);
    await expect(getBar(page, 'High')).toHaveAccessibleName('High: 2 records');
  });

  test('the status, km and agent filters combine', async ({team}) => {
    await filterByKm(page, '20+500', '45');
    await expectResults(page, [3, 4, 5]);
    await filterByOptions(page, 'Agent', [team.secondAgent.displayName]);
    await expectResults(page, [4, 5]);
    await filterByOptions(page, 'Status', ['Approved']);
    await expect(page.getByText('No records match')).toBeVisible();
  });

  test('a bar narrows the query to its count, and a second press undoes that', async () => {
    await expect(getBar(page, 'High')).toHaveAccessibleName('High: 3 records');
    await getBar(page, 'High').click();
    await expectResults(page, [1, 2, 4]);
    await getBar(page, 'High').click();
    await expectResults(page, [1, 2, 3, 4, 5]);
  });

  test('a second bar of a multi-list narrows within the first', async () => {
    await pressButton(page, 'Field');
    await page.getByRole('radio', {name: 'Work'}).click();
    await getBar(page, 'Cutting').click();
    await expect(getBar(page, 'Sealing')).toHaveAccessibleName('Sealing: 1 record');
    await getBar(page, 'Sealing').click();
    await expectResults(page, [2]);
  });

  test('the km bin with the most records narrows the km range', async () => {
    await openTab(page, 'Trends');
    await expect(page.getByRole('img', {name: /^km 13\+000 – 14\+000: 1 record\. /})).toBeVisible();
    await pressButton(page, 'km 20+000 – 21+000: 3 records');
    await openTab(page, 'Overview');
    await expectResults(page, [2, 3, 4]);
  });

  test('the count follows a record that another device submits', async ({team}) => {
    await createRecord(team.agent, template, {values: {severity: toChoices('L')}});
    await expectResults(page, [1, 2, 3, 4, 5, 6]);
  });

  test('a record that is approved from the results leaves a query for submitted ones', async () => {
    await filterByOptions(page, 'Status', ['Submitted']);
    await filterByCatalog(page, 'Severity', ['High']);
    await openRecord(page, ', No. 4, ');
    await approveRecord(page);
    await expectResults(page, []);
  });

  test('offline, the same filters run over the records on the device, labelled as such', async () => {
    await expect(page.getByText(LOCAL_LABEL)).toBeHidden();
    await page.context().setOffline(true);

    await filterByCatalog(page, 'Severity', ['High']);
    await filterByDate(page, 'Last 7 days');

    await expect(page.getByText(LOCAL_LABEL)).toBeVisible();
    await expectResults(page, [2, 4]);
    await expect(getBar(page, 'High')).toHaveAccessibleName('High: 2 records');
  });

  test('a failed request falls back to the records on the device until Retry', async () => {
    await page.route('**/queries/run', route => route.abort());
    await filterByDate(page, 'Last 7 days');
    await expect(page.getByText(LOCAL_LABEL)).toBeVisible();
    await expectResults(page, [2, 3, 4, 5]);

    await page.unroute('**/queries/run');
    await pressButton(page, 'Retry');

    await expectResults(page, [2, 3, 4, 5]);
    await expect(page.getByText(LOCAL_LABEL)).toBeHidden();
  });

  test('an export holds exactly the records counted', async () => {
    await filterByCatalog(page, 'Severity', ['High']);
    await filterByDate(page, 'Last 7 days');
    await expectResults(page, [2, 4]);

    await pressButton(page, 'Export');
    const card = await pressGenerate(page, 'XLSX');

    const {Patch: rows} = await readSheetRows(await downloadJobFile(card));
    expect(rows?.slice(1).map(([number]) => number)).toEqual([2, 4]);
  });

  test('totals separate approved from unapproved records, with the field’s statistics', async () => {
    await openTab(page, 'Totals');
    for (const name of [
      'Approved: 1,200.55 m²',
      'Not approved: 6.5 m²',
      'High: 0.3 m² approved, 4.5 m² not approved',
      'Sum: 1,207.05 m²',
      'Average: 241.41 m²',
      'Minimum: 0.1 m²',
      'Maximum: 1,200.25 m²',
    ]) {
      await expect(page.getByRole('group', {name, exact: true})).toBeVisible();
    }
  });

  test('the PDF and the XLSX of a query have its totals', async () => {
    await pressButton(page, 'Export');
    const pdf = await downloadJobFile(await pressGenerate(page, 'PDF'));
    await openTab(page, 'Queries');
    await pressButton(page, 'Export');
    const xlsx = await downloadJobFile(await pressGenerate(page, 'XLSX'));

    expect(await readPdfText(pdf)).toMatch(/1,200\.55\D+6\.5/);
    const {Quantities: rows} = await readSheetRows(xlsx);
    expect(rows?.[1]?.slice(-3)).toEqual(['m²', 1200.55, 6.5]);
  });

  test('a query saved offline survives a restart, and syncs with its relative date', async ({
    team,
  }) => {
    await page.context().setOffline(true);
    await filterByDate(page, 'Last 7 days');
    await saveQuery(page, 'This week');
    await expect(page.getByRole('heading', {name: 'This week'})).toBeVisible();

    await restartApp(page);
    await openProject(page, team.project.name);
    await openTab(page, 'Queries');
    await (await openSavedQueries(page)).getByRole('button', {name: /^This week/}).click();
    await expectResults(page, [2, 3, 4, 5]);

    await page.context().setOffline(false);
    await waitUntilSynced(page);
    const [savedQuery] = await fetchSavedQueries(team);
    expect(savedQuery?.filters).toEqual({date: {basis: 'created', preset: 'last7Days'}});
  });

  test('updating a saved query stores the changed filters', async ({team}) => {
    await saveQuery(page, 'Everything');
    await getBar(page, 'High').click();
    await expect(page.getByText('Changes not saved')).toBeVisible();
    await pressButton(page, 'Save query');
    await pressButton(page, 'Update “Everything”');

    await expect
      .poll(() => fetchSavedQueries(team))
      .toMatchObject([{name: 'Everything', filters: {catalogValues: [{codes: ['H']}]}}]);
  });

  test('a renamed query keeps its filters', async ({team}) => {
    await getBar(page, 'High').click();
    await saveQuery(page, 'High');

    await pressButton(await openSavedQueries(page), 'Rename query: High');
    await fillInput(page, 'Query name', 'Severe');
    await pressButton(page, 'Save');

    await expect
      .poll(() => fetchSavedQueries(team))
      .toMatchObject([{name: 'Severe', filters: {catalogValues: [{codes: ['H']}]}}]);
  });

  test('a deleted query is removed from the server', async ({team}) => {
    await saveQuery(page, 'Everything');
    await expect.poll(() => fetchSavedQueries(team)).toHaveLength(1);

    await pressButton(await openSavedQueries(page), 'Delete: Everything');
    await pressButton(page, 'Delete');

    await expect.poll(() => fetchSavedQueries(team)).toEqual([]);
  });
});

test('scrolling loads the results after the first page of 50', async ({
  contract,
  openProjectAs,
}) => {
  const page = await openProjectAs(contract.supervisor);
  await openTab(page, 'Queries');
  await expect(getCount(page)).toHaveAccessibleName('57 records');
  const [oldest] = contract.records
    .filter(record => record.status !== 'draft')
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const oldestCard = page.getByRole('button', {name: `, No. ${oldest?.recordNumber}, `});
    await expect(oldestCard).toBeInViewport({timeout: 500});
  }).toPass();
});
