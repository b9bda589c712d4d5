import {randomUUID} from 'node:crypto';
import {createOperationParams, getData} from '../dev/seed/account';
import {downloadFile, generateDeliverable} from '../dev/seed/deliverables';
import {generatePhoto} from '../dev/seed/photos';
import {type RecordDefinition, reviewRecord} from '../dev/seed/records';
import type {Team} from '../dev/seed/team';
import type {DeliverableFormat, DeliverableJob, PublishResult} from '../src/types/api';
import {pressButton} from './support/controls';
import {
  chooseJobAction,
  copyLink,
  downloadJobFile,
  generateFile,
  getJobCard,
  openNewDeliverable,
  pressGenerate,
  readPdfText,
  readPlacemarks,
  readSheetRows,
  rewriteFeedJobs,
} from './support/deliverables';
import {readDeviceActivity} from './support/device';
import {expect, test} from './support/fixtures';
import {reportPendingCount} from './support/members';
import {openProject, openTab, signIn} from './support/navigation';
import {readPdfImages} from './support/pdfLayout';
import {getCount} from './support/queries';
import {publishPotholeTemplate} from './support/recordForm';
import {createPothole} from './support/records';

const POSITION = {lat: 19.43, lng: -99.13};

async function createApprovedPothole(
  {agent, supervisor}: Team,
  template: PublishResult,
  definition?: RecordDefinition,
): Promise<void> {
  await reviewRecord(supervisor, await createPothole(agent, template, 'H', definition), 'approve');
}

/** Creates one approved record and a finished deliverable of it. */
async function createJob(team: Team, format: DeliverableFormat): Promise<DeliverableJob> {
  const values = {location: {position: POSITION}};
  await createApprovedPothole(team, await publishPotholeTemplate(team), {values});
  const input = {id: randomUUID(), projectId: team.project.id, queryFilters: {}, format};
  return generateDeliverable(team.supervisor, input);
}

async function generateJobFile(team: Team, format: DeliverableFormat): Promise<Uint8Array> {
  const {fileKey} = await createJob(team, format);
  return new Uint8Array(await downloadFile(team.supervisor, fileKey!));
}

test('acceptance 9: a PDF of 3 records has their 4 photos each in a grid, with captions', async ({
  team,
  openProjectAs,
}) => {
  const template = await publishPotholeTemplate(team);
  expect(template.template.photosPerPage).toBe(4);
  const images = await Promise.all([1, 2, 3, 4].map(seed => generatePhoto('pothole', seed)));
  const takenAt = '2026-03-01T16:30:00Z';
  const photos = images.map(bytes => ({fieldKey: 'photos', bytes, takenAt, ...POSITION}));
  for (const km of [13, 14, 15]) {
    await createApprovedPothole(team, template, {km, photos});
  }
  const page = await openProjectAs(team.supervisor);

  const pdf = await downloadJobFile(await generateFile(page, 'PDF'));

  const photoPages = (await readPdfImages(pdf)).filter(pageImages => pageImages.length > 0);
  expect(photoPages.map(pageImages => pageImages.length)).toEqual([4, 4, 4]);
  for (const pageImages of photoPages) {
    expect(new Set(pageImages.map(({x}) => Math.round(x))).size, 'columns').toBe(2);
    expect(new Set(pageImages.map(({y}) => Math.round(y))).size, 'rows').toBe(2);
  }
  for (const {caption} of photoPages.flat()) {
    expect(caption).toMatch(/Photos.*10:30.*19\.43.*99\.13/);
  }
});

test('acceptance 10: a KML skips the record without coordinates, and the note says so', async ({
  team,
  openProjectAs,
}) => {
  const template = await publishPotholeTemplate(team);
  await createApprovedPothole(team, template, {values: {location: {position: POSITION}}});
  await createApprovedPothole(team, template, {values: {location: {position: POSITION}}});
  await createApprovedPothole(team, template);
  const page = await openProjectAs(team.supervisor);

  const card = await generateFile(page, 'KML');

  await expect(card).toContainText('1 record was skipped');
  const placemarks = readPlacemarks(await downloadJobFile(card));
  expect(placemarks.map(({Point}) => Point.coordinates.split(',', 2).map(Number))).toEqual([
    [-99.13, 19.43],
    [-99.13, 19.43],
  ]);
});

test('a PDF starts with the project and its contract', async ({team}) => {
  const text = await readPdfText(await generateJobFile(team, 'pdf'));

  expect(text).toMatch(/Route 15 upkeep\s+Contract CM-15-0042/);
});

test('an XLSX has a sheet for the template, with its fields as columns', async ({team}) => {
  const {Pothole: rows} = await readSheetRows(await generateJobFile(team, 'xlsx'));

  expect(rows?.[0]).toEqual(expect.arrayContaining(['Severity', 'Location', 'Photos']));
  expect(rows?.[1]).toEqual(expect.arrayContaining(['High', 'View photo']));
});

test('a placemark is named by title, with the field values in its description', async ({team}) => {
  const placemarks = readPlacemarks(await generateJobFile(team, 'kml'));

  expect(placemarks).toMatchObject([
    {
      name: expect.stringContaining('Pothole · High'),
      description: expect.stringMatching(/Severity.*High/),
    },
  ]);
});

test('a new selection holds approved records, and counts what it omits', async ({
  team,
  openProjectAs,
}) => {
  const {agent, supervisor, project} = team;
  const template = await publishPotholeTemplate(team);
  const bytes = await generatePhoto('pothole', 1);
  await createApprovedPothole(team, template, {
    photos: [{fieldKey: 'photos', bytes, isMissing: true}],
  });
  await createPothole(agent, template, 'L');
  await createPothole(agent, template, 'L');
  await reviewRecord(supervisor, await createPothole(agent, template, 'M'), 'return', 'Blurred');
  await reportPendingCount(agent, project.id, 5);
  const page = await openProjectAs(supervisor);

  await openNewDeliverable(page);

  await expect(getCount(page)).toHaveAccessibleName('1 record');
  await expect(page.getByText('2 submitted records are left out.')).toBeVisible();
  await expect(page.getByText('1 returned record is left out.')).toBeVisible();
  await expect(page.getByText('1 photo has not arrived yet.')).toBeVisible();
  await expect(page.getByText('5 unsent', {exact: true})).toBeVisible();
});

test('a saved query replaces the filters of a deliverable', async ({team, openProjectAs}) => {
  const template = await publishPotholeTemplate(team);
  await createApprovedPothole(team, template);
  const {recordNumber} = await createPothole(team.agent, template, 'L');
  const filters = {catalogValues: [{fieldKey: 'severity', codes: ['L']}]};
  await getData(
    team.admin.api.PUT('/saved-queries/{id}', {
      params: createOperationParams(randomUUID()),
      body: {projectId: team.project.id, name: 'Minor potholes', filters},
    }),
  );
  const page = await openProjectAs(team.supervisor);
  await openNewDeliverable(page);

  await pressButton(page, 'Saved (1)');
  await page.getByRole('radio', {name: 'Minor potholes'}).click();
  await expect(page.getByText('also include records that are not approved')).toBeVisible();
  const card = await pressGenerate(page, 'XLSX');

  const {Pothole: rows} = await readSheetRows(await downloadJobFile(card));
  expect(rows?.slice(1).map(([number]) => number)).toEqual([recordNumber]);
});

test('a selection without records cannot be generated', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.supervisor);

  await openNewDeliverable(page);

  await expect(page.getByRole('alert')).toContainText('No records match');
  await expect(page.getByRole('button', {name: 'Generate PDF'})).toBeDisabled();
});

test('generating waits for a connection', async ({team, openProjectAs}) => {
  await createApprovedPothole(team, await publishPotholeTemplate(team));
  const page = await openProjectAs(team.supervisor);
  await openNewDeliverable(page);
  const generateButton = page.getByRole('button', {name: 'Generate PDF'});

  await page.context().setOffline(true);
  await expect(page.getByText('Connect to count the records and generate.')).toBeVisible();
  await expect(generateButton).toBeDisabled();

  await page.context().setOffline(false);
  await expect(generateButton).toBeEnabled();
});

test('pressing Generate again after a lost response creates one job', async ({
  team,
  openProjectAs,
}) => {
  await createApprovedPothole(team, await publishPotholeTemplate(team));
  const page = await openProjectAs(team.supervisor);
  await openNewDeliverable(page);
  await page.route('**/deliverables', route => route.fetch().then(() => route.abort()), {times: 1});

  await pressButton(page, 'Generate PDF');
  await expect(page.getByText('The server could not be reached.')).toBeVisible();
  await pressGenerate(page, 'PDF');

  await expect(page.getByRole('group', {name: /^PDF · /})).toHaveCount(1);
});

test('Open follows the share link', async ({team, openProjectAs}) => {
  await createJob(team, 'xlsx');
  const page = await openProjectAs(team.supervisor);
  await openTab(page, 'Deliverables');
  const card = getJobCard(page, 'XLSX');
  const url = await copyLink(card);

  await pressButton(card, 'Open');

  await expect.poll(() => readDeviceActivity(page)).toMatchObject({openedUrls: [url]});
});

test('Share passes the file to the share sheet', async ({team, openProjectAs}) => {
  const {files} = await createJob(team, 'xlsx');
  const page = await openProjectAs(team.supervisor);
  await openTab(page, 'Deliverables');

  await pressButton(getJobCard(page, 'XLSX'), 'Share');

  await expect
    .poll(() => readDeviceActivity(page))
    .toMatchObject({
      sharedFiles: [{path: expect.stringContaining(files[0]!.name)}],
    });
});

test('a revoked link returns 410, and its job offers only Share', async ({team, openProjectAs}) => {
  const {name} = await createJob(team, 'xlsx');
  const page = await openProjectAs(team.supervisor);
  await openTab(page, 'Deliverables');
  const card = getJobCard(page, 'XLSX');
  const url = await copyLink(card);

  await chooseJobAction(card, 'Revoke link');
  const dialog = page.getByRole('dialog', {name: 'Revoke the link?'});
  await expect(dialog).toContainText(`The link to “${name}” will stop working`);
  await expect(dialog).toContainText('photo links inside the file');
  await pressButton(dialog, 'Revoke');

  await expect(card).toContainText('Link revoked on');
  await expect(card.getByRole('button')).toHaveText(['', 'Share']);
  expect((await fetch(url)).status).toBe(410);
});

test('deleting a deliverable invalidates its link', async ({team, openProjectAs}) => {
  await createJob(team, 'pdf');
  const page = await openProjectAs(team.supervisor);
  await openTab(page, 'Deliverables');
  const card = getJobCard(page, 'PDF');
  const url = await copyLink(card);

  await chooseJobAction(card, 'Delete');
  await pressButton(page.getByRole('dialog', {name: 'Delete this deliverable?'}), 'Delete');

  await expect(page.getByText('No deliverables yet')).toBeVisible();
  expect((await fetch(url)).ok).toBe(false);
});

const RECOVERABLE_STATES: {state: Partial<DeliverableJob>; text: string; button: string}[] = [
  {state: {linkExpiresAt: '2020-01-01T12:00:00Z'}, text: 'Link expired', button: 'Extend link'},
  {state: {status: 'failed', error: 'internal', files: []}, text: 'Failed', button: 'Retry'},
];

for (const {state, text, button} of RECOVERABLE_STATES) {
  test(`a job that shows "${text}" recovers with ${button}`, async ({team, openDevice}) => {
    await createJob(team, 'pdf');
    const page = await openDevice();
    await rewriteFeedJobs(page, jobs => jobs.map(job => ({...job, ...state})));
    await signIn(page, team.supervisor);
    await openProject(page, team.project.name);
    await openTab(page, 'Deliverables');
    const card = getJobCard(page, 'PDF');
    await expect(card).toContainText(text);

    await pressButton(card, button);

    await expect(card).toContainText('Link works until');
  });
}

test('a job whose records changed can be generated again in its format', async ({
  team,
  openDevice,
}) => {
  await createJob(team, 'kml');
  const page = await openDevice();
  await rewriteFeedJobs(page, jobs =>
    jobs.map(job => ({...job, status: 'failed', error: 'records_changed', files: []})),
  );
  await signIn(page, team.supervisor);
  await openProject(page, team.project.name);
  await openTab(page, 'Deliverables');

  await pressButton(page, 'Generate again');

  await expect(page.getByRole('button', {name: 'Generate KML'})).toBeEnabled();
});

test('an administrator reaches the report settings from the tab', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Deliverables');

  await pressButton(page, 'Report settings');

  await expect(page.getByRole('heading', {name: 'Report settings'})).toBeVisible();
});
