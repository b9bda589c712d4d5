import type {Page} from '@playwright/test';
import {listMail} from '../dev/backend/mailInbox';
import {createAccount} from './support/account';
import {fillInput, getSheet, pressButton} from './support/controls';
import {createUniqueLogins, expect, test} from './support/fixtures';
import {openTab} from './support/navigation';
import {chooseMemberAction, chooseProjectAction} from './support/projects';
import {fetchProjects} from './support/server';
import {getSyncBanner, waitUntilSynced} from './support/syncQueue';

async function inviteMember(page: Page, email: string, role: string): Promise<void> {
  await openTab(page, 'Members');
  await pressButton(page, 'Invite member');
  await fillInput(page, 'E-mail', email);
  await page.getByRole('radio', {name: role}).click();
  await pressButton(page, 'Send invitation');
}

test('an invitee who registers joins with the invited role', async ({
  backend,
  team,
  openDevice,
  openProjectAs,
}) => {
  const invitee = createUniqueLogins().supervisor;
  const adminPage = await openProjectAs(team.admin);
  await inviteMember(adminPage, invitee.email, 'Supervisor');
  await expect(adminPage.getByRole('button', {name: invitee.email})).toBeVisible();

  const page = await openDevice();
  await createAccount(page, backend.inboxUrl, invitee);
  await expect(page.getByRole('button', {name: team.project.name})).toContainText('Supervisor');
});

test('closing the invitation sheet asks before it discards a typed email', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Members');
  await pressButton(page, 'Invite member');
  await fillInput(page, 'E-mail', 'ana@crew.example');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', {name: 'E-mail'})).toHaveValue('ana@crew.example');
});

test('inviting a current member is rejected beside the email input', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.admin);
  await inviteMember(page, team.agent.email, 'Agent');
  await expect(page.getByRole('alert')).toContainText('already a member');
});

test('resending an invitation sends a second message', async ({backend, team, openProjectAs}) => {
  const {email} = createUniqueLogins().agent;
  const page = await openProjectAs(team.admin);
  await inviteMember(page, email, 'Agent');
  await chooseMemberAction(page, email, 'Resend invitation');
  await expect.poll(() => listMail(backend.inboxUrl, email)).toHaveLength(2);
});

test('a cancelled invitation is removed from the list', async ({team, openProjectAs}) => {
  const {email} = createUniqueLogins().agent;
  const page = await openProjectAs(team.admin);
  await inviteMember(page, email, 'Agent');
  const invitedHeading = page.getByRole('heading', {name: 'Invited'});
  await expect(invitedHeading).toBeVisible();
  await chooseMemberAction(page, email, 'Cancel invitation');
  await expect(invitedHeading).toBeHidden();
});

test('the invitation sheet reports that the device is offline', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Members');
  await page.context().setOffline(true);
  await pressButton(page, 'Invite member');
  await expect(page.getByText('Invitations need a connection.')).toBeVisible();
});

test('the role sheet names the member', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Members');
  await chooseMemberAction(page, team.agent.displayName, 'Change role');
  await expect(getSheet(page, 'Change role')).toContainText(team.agent.displayName);
});

test('a promoted agent gains the supervisor tabs', async ({team, openProjectAs}) => {
  const agentPage = await openProjectAs(team.agent);
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Members');
  await chooseMemberAction(page, team.agent.displayName, 'Change role');
  await page.getByRole('radio', {name: 'Supervisor'}).click();
  await expect(agentPage.getByRole('tab', {name: 'Queries'})).toBeVisible();
});

test('a removed member loses the project', async ({team, openProjectAs}) => {
  const agentPage = await openProjectAs(team.agent);
  await waitUntilSynced(agentPage);
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Members');
  await chooseMemberAction(page, team.agent.displayName, 'Remove member');
  await expect(page.getByRole('dialog')).toContainText(/Synced (just now|\d+ min ago)/);
  await pressButton(page, 'Remove');
  await expect(agentPage.getByText('This project is no longer available')).toBeVisible();
});

test('the last administrator cannot be demoted', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Members');
  await chooseMemberAction(page, team.admin.displayName, 'Change role');
  await page.getByRole('radio', {name: 'Agent'}).click();
  await expect(page.getByRole('dialog', {name: 'You are the only administrator'})).toBeVisible();
});

test('an agent leaves the project', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await chooseProjectAction(page, 'Leave project');
  await pressButton(page, 'Leave');
  await expect(page.getByText('No projects — create one')).toBeVisible();
  await expect.poll(() => fetchProjects(team.agent)).toEqual([]);
});

test('a supervisor sees when each agent last synced', async ({team, openProjectAs}) => {
  await waitUntilSynced(await openProjectAs(team.agent));
  const page = await openProjectAs(team.supervisor);
  await getSyncBanner(page).click();
  await expect(page.getByText(/^Synced (just now|\d+ min ago)/)).toHaveCount(1);
  await expect(page.getByText('Has not synced yet')).toHaveCount(2);
});
