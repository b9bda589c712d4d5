import {captureScreen} from '../support/captureScreen';
import {fillInput, pressButton} from '../support/controls';
import {test} from '../support/fixtures';
import {reportPendingCount} from '../support/members';
import {openProject, openTab, scrollBy, signIn} from '../support/navigation';
import {chooseMemberAction, chooseProjectAction, createProject} from '../support/projects';
import {waitUntilSynced} from '../support/syncQueue';

test('a project with one member', async ({team, openDevice}) => {
  const page = await openDevice();
  await signIn(page, team.admin);
  await createProject(page, 'Route 57 upkeep');
  await openProject(page, 'Route 57 upkeep');
  await waitUntilSynced(page);
  await openTab(page, 'Members');
  await page.getByRole('status').waitFor({state: 'hidden'});
  await captureScreen(page, 'members-alone');
});

test('member actions', async ({team, openProjectAs}) => {
  const {admin, agent, project} = team;
  await reportPendingCount(agent, project.id, 6);
  const page = await openProjectAs(admin);
  await openTab(page, 'Members');

  await chooseMemberAction(page, admin.displayName, 'Change role');
  await captureScreen(page, 'members-role');
  await page.getByRole('radio', {name: 'Agent'}).click();
  await captureScreen(page, 'members-last-administrator');
  await pressButton(page.getByRole('dialog'), 'Close');

  await page.getByRole('button', {name: agent.displayName}).click();
  await captureScreen(page, 'members-actions');
  await pressButton(page, 'Remove member');
  await captureScreen(page, 'members-remove-pending');
  await pressButton(page, 'Remove');

  await pressButton(page, 'Invite member');
  await fillInput(page, 'E-mail', admin.email);
  await pressButton(page, 'Send invitation');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'members-invite-error');
  await fillInput(
    page,
    'E-mail',
    'maria.guadalupe.hernandez.villanueva@conservacion-del-nevado.example',
  );
  await pressButton(page, 'Send invitation');
  await page.getByText('Invitation sent').waitFor();
  await page.getByRole('status').waitFor({state: 'hidden'});
  await scrollBy(page, 2000);
  await captureScreen(page, 'members-long-text');
});

test('inviting offline, in Spanish', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin, {
    locale: 'es-MX',
    viewport: {width: 360, height: 740},
  });
  await openTab(page, 'Miembros');
  await page.context().setOffline(true);
  await pressButton(page, 'Invitar miembro');
  await captureScreen(page, 'members-invite-offline-es');
});

test('giving up the administrator role', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Members');
  await chooseMemberAction(page, team.supervisor.displayName, 'Change role');
  await page.getByRole('radio', {name: 'Administrator'}).click();
  await page.getByText('Role changed').waitFor();
  await page.getByRole('status').waitFor({state: 'hidden'});

  await chooseMemberAction(page, team.admin.displayName, 'Change role');
  await page.getByRole('radio', {name: 'Agent'}).click();
  await captureScreen(page, 'members-demote-self');
  await pressButton(page, 'Cancel');
  await chooseMemberAction(page, team.admin.displayName, 'Leave project');
  await captureScreen(page, 'members-leave');
});

test('transferring the role before a data deletion', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await chooseProjectAction(page, 'Settings');
  await pressButton(page, 'Request data deletion');
  await page.getByRole('button', {name: 'Go to Members'}).click();
  await page.getByText('Transfer the administrator role').waitFor();
  await captureScreen(page, 'members-transfer-role');
});
