import {createProject} from '../../dev/seed/projects';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {fillInput, pressButton} from '../support/controls';
import {configureDevice} from '../support/device';
import {test} from '../support/fixtures';
import {openProject, openTab, signIn} from '../support/navigation';
import {chooseMemberAction, chooseProjectAction} from '../support/projects';
import {publishPotholeTemplate, startRecord} from '../support/recordForm';
import {createPothole} from '../support/records';
import {getSyncBanner, removeAgent, submitPothole, waitUntilSynced} from '../support/syncQueue';
import {holdRequests} from './routes';

test('project list, form and home', async ({team, openDevice}) => {
  await createProject(team.admin, {
    name: 'Lerma – Tres Marías pavement rehabilitation and drainage works, second stage',
    contractNumber: 'RP-95-0117',
    roadName: 'Lerma – Tres Marías',
    kmStart: 104.5,
    kmEnd: 131.25,
    timeZone: 'America/Mexico_City',
  });
  await createProject(team.admin, {
    name: 'North bypass signage',
    contractNumber: 'SV-57-0008',
    timeZone: 'America/Mexico_City',
  });
  const page = await openDevice();
  await signIn(page, team.admin);
  await page.getByRole('button', {name: team.project.name}).waitFor();
  await captureMainScreen(page, 'projects');

  await openProject(page, team.project.name);
  await waitUntilSynced(page);
  await captureMainScreen(page, 'project-home-new');
  await pressButton(page, 'Project menu');
  await captureScreen(page, 'project-menu');
  await pressButton(page, 'Delete project');
  await captureScreen(page, 'project-delete');
  await pressButton(page, 'Cancel');

  await chooseProjectAction(page, 'Edit project');
  await captureMainScreen(page, 'project-form');
  await pressButton(page, 'Time zone: Mexico City');
  await captureScreen(page, 'project-form-time-zone');
  await pressButton(page, 'Close');
  await fillInput(page, 'Contract number', '');
  await fillInput(page, 'To km', '1');
  await pressButton(page, 'Save');
  await captureScreen(page, 'project-form-errors');
  await pressButton(page, 'Close');
  await captureScreen(page, 'project-form-discard');
});

test('project list: loading, error and search', async ({team, openDevice}) => {
  for (const routeNumber of [40, 45, 57, 85, 95]) {
    await createProject(team.admin, {
      name: `Route ${routeNumber} upkeep`,
      contractNumber: `CM-${routeNumber}-0001`,
      timeZone: 'America/Mexico_City',
    });
  }
  const page = await openDevice();
  const failRequests = await holdRequests(page, '**/projects');
  await signIn(page, team.admin);
  await page.getByRole('heading', {name: 'Projects'}).waitFor();
  await captureScreen(page, 'projects-loading');
  failRequests();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'projects-error');
  await page.unroute('**/projects');
  await pressButton(page, 'Retry');
  await page.getByRole('searchbox').fill('bridge');
  await captureScreen(page, 'projects-no-match');
  await pressButton(page, 'New project');
  await captureScreen(page, 'project-form-new');
});

test('leaving a project', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await waitUntilSynced(page);
  await chooseProjectAction(page, 'Leave project');
  await captureScreen(page, 'project-leave');
});

test('the next setup step', async ({team, openProjectAs}) => {
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H', {km: 14.2});
  const page = await openProjectAs(team.admin);
  await page.getByText('Approve the record').waitFor();
  await captureScreen(page, 'project-home-next-step');
});

test('sync on Wi-Fi only, and a retry', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await waitUntilSynced(page);
  await chooseProjectAction(page, 'Settings');
  await page.getByRole('switch', {name: 'Sync on Wi-Fi only'}).click();
  await pressButton(page, 'Back');
  await configureDevice(page, {connectionType: 'cellular'});
  await startRecord(page, 'Pothole');
  await page.getByRole('radio', {name: 'Low'}).click();
  await pressButton(page, 'Close');
  await submitPothole(page, 'High');
  await page.getByRole('status').last().waitFor({state: 'detached'});
  await captureScreen(page, 'sync-banner-wifi');

  await getSyncBanner(page).click();
  await page.route('**/records/*/photos*', route => route.abort());
  await pressButton(page, 'Use mobile data this time');
  await page.getByText('Will retry').waitFor();
  await captureScreen(page, 'sync-queue-retrying');
  await pressButton(page, 'Back');
  await chooseProjectAction(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-pending');
});

test('members', async ({team, openProjectAs}) => {
  await waitUntilSynced(await openProjectAs(team.agent));
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Members');
  await pressButton(page, 'Invite member');
  await fillInput(page, 'E-mail', 'rosa.vega@caminos.example');
  await captureScreen(page, 'members-invite');
  await pressButton(page, 'Send invitation');
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'members-invited');
  await page.getByRole('status').waitFor({state: 'detached'});
  await captureMainScreen(page, 'members');
  await chooseMemberAction(page, team.agent.displayName, 'Remove member');
  await captureScreen(page, 'members-remove');
});

test('members in Spanish', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin, {viewport: {width: 360, height: 740}});
  await openTab(page, 'Members');
  await chooseProjectAction(page, 'Settings');
  await page.getByRole('button', {name: 'Language'}).click();
  await page.getByRole('radio', {name: 'Español'}).click();
  await captureScreen(page, 'settings-es');
  await pressButton(page, 'Atrás');
  await captureScreen(page, 'members-es');
});

test('sync banner and queue', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await waitUntilSynced(page);
  await getSyncBanner(page).click();
  await captureScreen(page, 'sync-empty');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await openTab(page, 'Members');
  await chooseMemberAction(page, team.agent.displayName, 'Change role');
  await page.getByRole('radio', {name: 'Supervisor'}).click();
  await chooseProjectAction(page, 'Edit project');
  await fillInput(page, 'To km', '60');
  await pressButton(page, 'Save');
  await openTab(page, 'Records');
  await page.getByRole('status').waitFor({state: 'detached'});
  await captureScreen(page, 'project-home-offline');
  await getSyncBanner(page).click();
  await captureMainScreen(page, 'sync-queue');
});

test('pending and rejected records', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await waitUntilSynced(page);
  await page.context().setOffline(true);
  await submitPothole(page, 'High');
  await submitPothole(page, 'Low');
  await page.getByRole('status').last().waitFor({state: 'detached'});
  await captureScreen(page, 'sync-banner-pending');
  await getSyncBanner(page).click();
  await captureScreen(page, 'sync-queue-records');

  await removeAgent(team);
  await page.context().setOffline(false);
  await page.getByText('Not accepted').last().waitFor();
  await captureScreen(page, 'sync-queue-rejected');
  await page.getByRole('button', {name: 'Discard'}).first().click();
  await captureScreen(page, 'sync-queue-discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sync-banner-removed');
  await pressButton(page, 'Back');
  await captureScreen(page, 'projects-removed');
});
