import {createProject} from '../../dev/seed/projects';
import {
  chooseMemberAction,
  chooseProjectAction,
  fillInput,
  getSyncBanner,
  pressButton,
  waitUntilSynced,
} from '../support/account';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {removeAgent, submitPothole} from '../support/syncQueue';
import {publishPotholeTemplate} from '../support/recordForm';
import {openProject, openTab, signIn} from '../support/navigation';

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
