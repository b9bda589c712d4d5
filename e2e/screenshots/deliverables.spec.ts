import {randomUUID} from 'node:crypto';
import {generateDeliverable} from '../../dev/seed/deliverables';
import {seedContract} from '../../dev/seed/seedContract';
import type {Team} from '../../dev/seed/team';
import type {DeliverableJob, DeliverablePreview} from '../../src/types/api';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {pressButton} from '../support/controls';
import {
  chooseJobAction,
  generateFile,
  getJobCard,
  openNewDeliverable,
  pressGenerate,
  rewriteFeedJobs,
} from '../support/deliverables';
import {test} from '../support/fixtures';
import {reportPendingCount} from '../support/members';
import {openProject, openTab, scrollBy, signIn, switchToSpanish} from '../support/navigation';
import {getCount} from '../support/queries';
import {publishPotholeTemplate} from '../support/recordForm';
import {createPothole} from '../support/records';
import {waitUntilSynced} from '../support/syncQueue';
import {holdRequests} from './routes';

const PREVIEW_URL = '**/deliverables/preview';

async function createPdfJob(team: Team): Promise<DeliverableJob> {
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  return generateDeliverable(team.supervisor, {
    id: randomUUID(),
    projectId: team.project.id,
    queryFilters: {},
    format: 'pdf',
  });
}

test('generating and sharing', async ({backend, logins, openProjectAs}) => {
  const {admin, agent, secondAgent, project} = await seedContract(backend, logins);
  await reportPendingCount(agent, project.id, 6);
  await reportPendingCount(secondAgent, project.id, 0);
  const page = await openProjectAs(admin);
  await waitUntilSynced(page);
  await openTab(page, 'Deliverables');
  await captureScreen(page, 'deliverables-empty');
  await pressButton(page, 'New deliverable');
  await getCount(page).waitFor();
  await captureMainScreen(page, 'deliverable-new');
  await scrollBy(page, 2000);
  await captureScreen(page, 'deliverable-new-team');
  await pressButton(page, 'Saved (1)');
  await captureScreen(page, 'deliverable-new-saved-queries');
  await page.getByRole('radio', {name: 'Severe potholes'}).click();
  await page.getByText('not approved').waitFor();
  await scrollBy(page, -2000);
  await captureScreen(page, 'deliverable-new-saved-query');
  await pressGenerate(page, 'XLSX');
  await generateFile(page, 'KML');
  await generateFile(page, 'PDF');
  await captureMainScreen(page, 'deliverables');

  await pressButton(getJobCard(page, 'KML'), 'More actions');
  await captureScreen(page, 'deliverable-menu');
  await page.getByRole('button', {name: 'Revoke link'}).click();
  await captureScreen(page, 'deliverable-revoke');
  await pressButton(page, 'Cancel');
  await chooseJobAction(getJobCard(page, 'PDF'), 'Delete');
  await captureScreen(page, 'deliverable-delete');
  await pressButton(page, 'Cancel');

  await page.setViewportSize({width: 360, height: 740});
  await switchToSpanish(page);
  await captureScreen(page, 'deliverables-es');
  await pressButton(page, 'Nuevo entregable');
  await page.getByText('Quedan fuera').first().waitFor();
  await captureScreen(page, 'deliverable-new-es');
});

test('a job that failed because its records changed', async ({team, openDevice}) => {
  const job = await createPdfJob(team);
  const page = await openDevice();
  await rewriteFeedJobs(page, () => [
    {...job, status: 'failed', error: 'records_changed', files: []},
  ]);
  await signIn(page, team.supervisor);
  await openProject(page, team.project.name);
  await waitUntilSynced(page);
  await openTab(page, 'Deliverables');
  await captureScreen(page, 'deliverables-records-changed');
});

test('job states', async ({team, openDevice}) => {
  const job = await createPdfJob(team);
  const volumes = [98e6, 41e6].map(sizeBytes => ({key: `${sizeBytes}`, name: job.name, sizeBytes}));
  const states: Partial<DeliverableJob>[] = [
    {status: 'queued', progress: 0, files: [], format: 'xlsx'},
    {status: 'running', progress: 0.62, files: []},
    {status: 'failed', error: 'internal', files: []},
    {recordCount: 1240, files: volumes, notes: [{code: 'missing_photos', count: 4}]},
    {linkExpiresAt: '2026-03-01T18:00:00Z'},
    {linkRevokedAt: job.createdAt, format: 'kml'},
    {withdrawnAt: job.createdAt, linkRevokedAt: job.createdAt, files: []},
  ];
  const jobs = states.map((state, index) => ({
    ...job,
    ...state,
    id: randomUUID(),
    createdAt: new Date(Date.now() - index * 3_600_000).toISOString(),
  }));
  const page = await openDevice();
  await rewriteFeedJobs(page, () => jobs);
  for (const json of jobs) {
    await page.route(`**/deliverables/${json.id}`, route =>
      route.fulfill({json, headers: {'Access-Control-Allow-Origin': '*'}}),
    );
  }
  await signIn(page, team.supervisor);
  await openProject(page, team.project.name);
  await waitUntilSynced(page);
  await openTab(page, 'Deliverables');
  await captureScreen(page, 'deliverables-progress');
  await scrollBy(page, 540);
  await captureScreen(page, 'deliverables-failed-volumes');
  await scrollBy(page, 2000);
  await captureScreen(page, 'deliverables-links');
  await scrollBy(page, -3000);
  await page.context().setOffline(true);
  await captureScreen(page, 'deliverables-offline');
});

test('selections that cannot be generated', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.supervisor);
  const failRequests = await holdRequests(page, PREVIEW_URL);
  await waitUntilSynced(page);
  await openNewDeliverable(page);
  await captureScreen(page, 'deliverable-new-loading');
  failRequests();
  await page.getByText('Could not count the records').waitFor();
  await captureScreen(page, 'deliverable-new-error');
  await page.unroute(PREVIEW_URL);
  await pressButton(page, 'Retry');
  await getCount(page).waitFor();
  await captureScreen(page, 'deliverable-new-no-match');
  await page.context().setOffline(true);
  await captureScreen(page, 'deliverable-new-offline');

  await page.route(PREVIEW_URL, async route => {
    const response = await route.fetch();
    const preview: DeliverablePreview = await response.json();
    await route.fulfill({response, json: {...preview, recordCount: 2340}});
  });
  await page.context().setOffline(false);
  await page.getByText('2,340 records match').waitFor();
  await captureScreen(page, 'deliverable-new-too-many');
});

test('before the first approval', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Deliverables');
  await page.getByRole('button', {name: 'Go to Records'}).waitFor();
  await captureScreen(page, 'deliverables-no-records');
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  await page.getByRole('button', {name: 'Review records'}).waitFor();
  await captureScreen(page, 'deliverables-awaiting-review');
  await pressButton(page, 'New deliverable');
  await getCount(page).waitFor();
  await captureScreen(page, 'deliverable-new-awaiting-review');
});
