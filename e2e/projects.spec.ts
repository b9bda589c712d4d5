import {registerAccount} from '../dev/seed/account';
import {createAccount} from './support/account';
import {fillInput, pressButton} from './support/controls';
import {configureDevice, restartApp} from './support/device';
import {expect, test} from './support/fixtures';
import {signIn} from './support/navigation';
import {chooseProjectAction, createProject} from './support/projects';
import {fetchProject, fetchProjects} from './support/server';
import {getSyncBanner, waitUntilSynced} from './support/syncQueue';

test('acceptance 1: a new account creates a project and is its administrator', async ({
  backend,
  logins,
  openDevice,
}) => {
  const page = await openDevice();
  await createAccount(page, backend.inboxUrl, logins.admin);
  await expect(page.getByText('No projects — create one')).toBeVisible();
  await createProject(page, 'Route 15 upkeep');
  await expect(page.getByRole('button', {name: 'Route 15 upkeep'})).toContainText('Administrator');

  const secondDevice = await openDevice();
  await signIn(secondDevice, logins.admin);
  await expect(secondDevice.getByRole('button', {name: 'Route 15 upkeep'})).toBeVisible();
});

test('a project created offline is unsynced until the device reconnects', async ({
  backend,
  logins,
  openDevice,
}) => {
  const admin = await registerAccount(backend, logins.admin);
  const page = await openDevice();
  await signIn(page, admin);
  await page.getByText('No projects — create one').waitFor();
  await page.context().setOffline(true);
  await createProject(page, 'Bypass');
  const projectCard = page.getByRole('button', {name: 'Bypass'});
  await expect(projectCard).toContainText('1 unsynced');
  await restartApp(page);
  await expect(projectCard).toContainText('1 unsynced');

  await page.context().setOffline(false);
  await expect(projectCard).not.toContainText('unsynced');
  expect(await fetchProjects(admin)).toHaveLength(1);
});

test('each role sees its own tabs', async ({team, openProjectAs}) => {
  const expectedTabs = [
    [team.admin, ['Records', 'Templates', 'Catalogs', 'Queries', 'Deliverables', 'Members']],
    [team.supervisor, ['Records', 'Queries', 'Deliverables']],
    [team.agent, []],
  ] as const;
  for (const [account, tabs] of expectedTabs) {
    const page = await openProjectAs(account);
    await getSyncBanner(page).waitFor();
    await expect(page.getByRole('tab')).toHaveText([...tabs]);
  }
});

test('an edited km range and time zone reach the server', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await chooseProjectAction(page, 'Edit project');
  await fillInput(page, 'From km', '1,5');
  await fillInput(page, 'To km', '12+345');
  await pressButton(page, 'Time zone: Mexico City');
  await page.getByRole('searchbox').fill('BOGOTÁ');
  await page.getByRole('radio', {name: 'Bogota'}).click();
  await pressButton(page, 'Save');
  await waitUntilSynced(page);

  expect(await fetchProject(team)).toMatchObject({
    kmStart: 1.5,
    kmEnd: 12.345,
    timeZone: 'America/Bogota',
  });
});

test('closing an edited form asks before it discards the text', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await chooseProjectAction(page, 'Edit project');
  await fillInput(page, 'Project name', 'Renamed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', {name: 'Project name'})).toHaveValue('Renamed');
});

test('deleting a project requires its name', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await chooseProjectAction(page, 'Delete project');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('alert')).toContainText('Type “Route 15 upkeep”');

  await fillInput(page, 'Type the project name to confirm', team.project.name);
  await pressButton(page, 'Delete');
  await expect(page.getByText('No projects — create one')).toBeVisible();
  expect(await fetchProjects(team.agent)).toEqual([]);
});

test('discarding a pending edit restores the server copy', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await waitUntilSynced(page);
  await page.context().setOffline(true);
  await chooseProjectAction(page, 'Edit project');
  await fillInput(page, 'Project name', 'Renamed');
  await pressButton(page, 'Save');

  await getSyncBanner(page).click();
  await pressButton(page, 'Discard: Renamed');
  await pressButton(page.getByRole('dialog'), 'Discard');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', {name: team.project.name})).toBeVisible();
});

test('"Sync on Wi-Fi only" pauses the queue until the one-time override', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.admin);
  await waitUntilSynced(page);
  await chooseProjectAction(page, 'Settings');
  await page.getByRole('switch', {name: 'Sync on Wi-Fi only'}).click();
  await pressButton(page, 'Back');
  await configureDevice(page, {connectionType: 'cellular'});

  await chooseProjectAction(page, 'Edit project');
  await fillInput(page, 'Project name', 'Renamed');
  await pressButton(page, 'Save');
  await expect(getSyncBanner(page)).toContainText(/1 change pending.*Waiting for Wi-Fi/);

  await pressButton(page, 'Use mobile data this time');
  await expect(getSyncBanner(page)).not.toContainText('pending');
  expect((await fetchProject(team)).name).toBe('Renamed');
});

test('a summary count filters the records', async ({contract, openProjectAs}) => {
  const page = await openProjectAs(contract.supervisor);
  await waitUntilSynced(page);
  const returnedCount = contract.records.filter(({status}) => status === 'returned').length;
  await page.getByRole('checkbox', {name: `Returned records: ${returnedCount}`}).click();
  await expect(page.getByText(`${returnedCount} records`, {exact: true})).toBeVisible();
});
