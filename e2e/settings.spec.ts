import type {Page} from '@playwright/test';
import {getData} from '../dev/seed/account';
import {fillInput, pressButton} from './support/controls';
import {restartApp} from './support/device';
import {expect, test} from './support/fixtures';
import {signIn} from './support/navigation';
import {chooseMemberAction, chooseProjectAction} from './support/projects';
import {waitUntilSynced} from './support/syncQueue';

async function requestDeletion(page: Page): Promise<void> {
  await chooseProjectAction(page, 'Settings');
  await pressButton(page, 'Request data deletion');
  await page.getByRole('heading', {name: 'What will be deleted'}).waitFor();
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Delete my data');
}

test('acceptance 12: the sole administrator must transfer the role before deletion', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.admin);
  await requestDeletion(page);
  const prompt = page.getByRole('dialog', {name: 'Transfer the role first'});
  await expect(prompt).toContainText('You are the only administrator of “Route 15 upkeep”');
  expect((await getData(team.admin.api.GET('/me'))).deletionRequestedAt).toBeUndefined();

  await pressButton(prompt, 'Go to Members');
  await expect(page.getByText('Transfer the administrator role')).toBeVisible();
});

test('deletion succeeds once the role is transferred', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await requestDeletion(page);
  await pressButton(page.getByRole('dialog', {name: 'Transfer the role first'}), 'Go to Members');
  await chooseMemberAction(page, team.supervisor.displayName, 'Change role');
  await page.getByRole('radio', {name: 'Administrator'}).click();
  await page.getByText('Role changed to Administrator').waitFor();
  await waitUntilSynced(page);

  await pressButton(page, 'Back');
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Delete my data');
  await expect(page.getByText('Your deletion request was received')).toBeVisible();
});

test('an account awaiting deletion cannot sign in', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await requestDeletion(page);
  await page.getByText('Your deletion request was received').waitFor();
  await signIn(page, team.agent);
  await expect(page.getByRole('alert')).toContainText('This account is closed');
});

test('the chosen language survives a restart', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await chooseProjectAction(page, 'Settings');
  await page.getByRole('button', {name: 'Language'}).click();
  await page.getByRole('radio', {name: 'Español'}).click();
  await expect(page.getByRole('heading', {name: 'Ajustes'})).toBeVisible();
  await expect.poll(async () => (await getData(team.agent.api.GET('/me'))).language).toBe('es');
  await restartApp(page);
  await expect(page.getByRole('heading', {name: 'Proyectos'})).toBeVisible();
});

test('a changed name reaches the server', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await chooseProjectAction(page, 'Settings');
  await pressButton(page, 'Change name');
  await fillInput(page, 'Full name', ' Mateo Ruiz Peña ');
  await pressButton(page, 'Save');
  await page.getByText('Name saved').waitFor();
  expect((await getData(team.agent.api.GET('/me'))).displayName).toBe('Mateo Ruiz Peña');
});

test('changing the password requires the current one', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await chooseProjectAction(page, 'Settings');
  await pressButton(page, 'Change password');
  await fillInput(page, 'Current password', 'not-the-password');
  await fillInput(page, 'New password', 'a-new-password');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('This is not your current password.');

  await fillInput(page, 'Current password', team.agent.password);
  await pressButton(page, 'Save');
  await expect(page.getByRole('status')).toHaveText('Password changed');
});

test('sign-out states how much is pending', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await page.context().setOffline(true);
  await chooseProjectAction(page, 'Edit project');
  await fillInput(page, 'Project name', 'Renamed');
  await pressButton(page, 'Save');
  await chooseProjectAction(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('Not sent yet: 1 change.');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('heading', {name: 'Welcome to Tramo'})).toBeVisible();
});
