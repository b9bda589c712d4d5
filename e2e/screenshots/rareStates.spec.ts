import {createOperationParams, getData} from '../../dev/seed/account';
import {publishTemplate} from '../../dev/seed/projects';
import {reviewRecord} from '../../dev/seed/records';
import type {Team} from '../../dev/seed/team';
import type {ProjectList, Role} from '../../src/types/api';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {CHANGES_URL, rewriteChanges} from '../support/changeFeed';
import {fillInput, pressButton} from '../support/controls';
import {configureDevice, restartApp} from '../support/device';
import {getFieldButton, openTemplate} from '../support/editors';
import {test} from '../support/fixtures';
import {openProject, openTab, scrollBy, signIn} from '../support/navigation';
import {chooseProjectAction} from '../support/projects';
import {publishPotholeTemplate, startRecord} from '../support/recordForm';
import {
  approveRecord,
  createPothole,
  getRecordCard,
  openRecord,
  updateRecord,
} from '../support/records';
import {getSyncBanner, waitUntilSynced} from '../support/syncQueue';
import {fulfillProblem, holdRequests} from './routes';

async function changeSupervisorRole(team: Team, previousRole: Role, role: Role): Promise<void> {
  const {projects} = await getData(team.supervisor.api.GET('/projects'));
  await getData(
    team.admin.api.PUT('/memberships/{id}/role', {
      params: createOperationParams(projects[0]!.membershipId),
      body: {previousRole, role},
    }),
  );
}

test('the splash screen', async ({openDevice}) => {
  const page = await openDevice();
  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  await configureDevice(page, {isStorageStalled: true});
  await page.reload();
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureScreen(page, 'splash');
});

test('unreadable storage at start-up', async ({openDevice}) => {
  const page = await openDevice();
  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  await page.evaluate(() => window.fakeDevice.configure({isStorageUnreadable: true}));
  await page.reload();
  await page.getByText('Your data could not be opened').waitFor();
  await captureScreen(page, 'startup-storage-failure');
});

test('a render error', async ({team, openDevice}) => {
  const page = await openDevice();
  await page.route(CHANGES_URL, route => route.abort());
  await page.route('**/projects', async route => {
    const response = await route.fetch();
    const list: ProjectList = await response.json();
    // React cannot render an object as text.
    const projects = list.projects.map(access => ({
      ...access,
      project: {...access.project, name: {}},
    }));
    await route.fulfill({response, json: {...list, projects}});
  });
  await signIn(page, team.agent);
  await page.getByText('Your saved work is still on this phone.').waitFor();
  await captureScreen(page, 'crash');
});

test('templates and catalogs before the first sync', async ({team, openDevice}) => {
  const page = await openDevice();
  await page.route(CHANGES_URL, () => {});
  await signIn(page, team.admin);
  await openProject(page, team.project.name);
  await openTab(page, 'Templates');
  await captureScreen(page, 'templates-loading');
  await openTab(page, 'Catalogs');
  await captureScreen(page, 'catalogs-loading');
});

test('an administrator who loses the role while editing', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  await changeSupervisorRole(team, 'supervisor', 'admin');
  const page = await openProjectAs(team.supervisor);
  await openTemplate(page, 'Pothole');
  await changeSupervisorRole(team, 'admin', 'supervisor');
  await page.getByText('This cannot be edited').waitFor();
  await captureScreen(page, 'editor-no-permission');
});

test('an administrator who loses the role in Edit project', async ({team, openProjectAs}) => {
  await changeSupervisorRole(team, 'supervisor', 'admin');
  const page = await openProjectAs(team.supervisor);
  await chooseProjectAction(page, 'Edit project');
  await page.getByRole('textbox', {name: 'Project name'}).waitFor();
  await changeSupervisorRole(team, 'admin', 'supervisor');
  await page.getByText('This cannot be edited').waitFor();
  await captureScreen(page, 'project-form-unavailable');
});

test('a draft whose template version is not on the device', async ({team, openDevice}) => {
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H', {status: 'draft'});
  const page = await openDevice();
  await rewriteChanges(page, () => ({templateVersions: []}));
  await signIn(page, team.agent);
  await openProject(page, team.project.name);
  await getRecordCard(page, 'Pothole · High').click();
  await pressButton(page, 'Edit');
  await page.getByText('This form cannot be opened').waitFor();
  await captureScreen(page, 'form-unavailable');
});

test('a conflict that ends while it is open', async ({team, openProjectAs}) => {
  const template = await publishPotholeTemplate(team);
  const draft = await createPothole(team.agent, template, 'L', {status: 'draft'});
  const page = await openProjectAs(team.agent);
  await openRecord(page, 'Pothole · Low');
  await pressButton(page, 'Edit');
  await page.getByRole('radio', {name: 'High'}).click();
  await pressButton(page, 'Close');
  const submitted = await updateRecord(team.agent, draft, {});
  await pressButton(page, 'Compare copies');
  await page.getByRole('button', {name: 'Keep server'}).waitFor();
  await reviewRecord(team.supervisor, submitted, 'return', 'Check the severity.');
  await page.getByText('Nothing to compare').waitFor();
  await page.getByRole('status').waitFor({state: 'detached'});
  await captureScreen(page, 'conflict-resolved');
});

test('a review batch that someone else approves', async ({team, openProjectAs}) => {
  const template = await publishPotholeTemplate(team);
  const records = [
    await createPothole(team.agent, template, 'H'),
    await createPothole(team.agent, template, 'L'),
  ];
  const page = await openProjectAs(team.supervisor);
  await pressButton(page, 'Approve several');
  for (const record of records) {
    await reviewRecord(team.admin, record, 'approve');
  }
  await page.getByText('Nothing to review').waitFor();
  await captureScreen(page, 'batch-approval-empty');
});

test('a latitude and a longitude out of range', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole');
  await fillInput(page, 'Latitude', '91');
  await fillInput(page, 'Longitude', '-181');
  await page.getByRole('radio', {name: 'High'}).click();
  await page.getByText('Longitude must be').waitFor();
  await captureMainScreen(page, 'form-coordinate-errors');
});

test('a template with 200 fields', async ({team, openProjectAs}) => {
  await publishTemplate(team.admin, team.project.id, {
    name: 'Bridge inspection',
    fields: Array.from({length: 200}, (_, index) => ({
      key: `element_${index + 1}`,
      label: `Element ${index + 1}`,
      type: index % 2 === 0 ? 'number' : 'text',
    })),
  });
  const page = await openProjectAs(team.admin);
  await openTemplate(page, 'Bridge inspection');
  await getFieldButton(page, 'Element 1').first().waitFor();
  await captureScreen(page, 'template-editor-200-fields');
  await scrollBy(page, 50_000);
  await getFieldButton(page, 'Element 200').waitFor();
  await captureScreen(page, 'template-editor-200-fields-end');
});

test('a record that is not on the device', async ({team, openProjectAs}) => {
  const {id} = await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  const page = await openProjectAs(team.supervisor);
  await waitUntilSynced(page);
  await openRecord(page, 'No. 1,');
  await page.route(`**/records/${id}/*`, route => fulfillProblem(route, 404, 'not_found'));
  await rewriteChanges(page, () => ({tombstones: [{entity: 'record', id}]}));
  await approveRecord(page);
  await page.getByText('Not accepted').first().waitFor();
  await restartApp(page);
  await openProject(page, team.project.name);
  await page.getByText('No records yet').waitFor();

  const failRequest = await holdRequests(page, `**/records/${id}`);
  await getSyncBanner(page).click();
  await page.getByRole('button', {name: 'Open: Review'}).click();
  await captureScreen(page, 'record-loading');
  failRequest();
  await page.getByText('This record cannot be opened').waitFor();
  await captureScreen(page, 'record-fetch-error');
  await page.route(`**/records/${id}`, route => fulfillProblem(route, 404, 'not_found'));
  await pressButton(page, 'Retry');
  await page.getByRole('button', {name: 'Go back'}).waitFor();
  await captureScreen(page, 'record-not-found');
});

test('a record that the server rejects', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await page.route('**/records/*', route => fulfillProblem(route, 422, 'validation_failed'));
  await startRecord(page, 'Pothole');
  await page.getByRole('radio', {name: 'High'}).click();
  await pressButton(page, 'Save draft');
  await getRecordCard(page, /^Pothole.*Not accepted/).click();
  await page.getByRole('status').waitFor({state: 'detached'});
  await captureScreen(page, 'record-rejected');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'form-rejected');
});

test('a project that is deleted while it is open', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await waitUntilSynced(page);
  await getData(
    team.admin.api.DELETE('/projects/{id}', {params: createOperationParams(team.project.id)}),
  );
  await page.getByText('This project is no longer available').waitFor();
  await captureScreen(page, 'project-missing');
});
