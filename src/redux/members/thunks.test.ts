import {createUser, newRecord, project, withNote} from '../../../dev/testing/fixtures';
import {onRoute} from '../../../dev/testing/http';
import {startApp} from '../../../dev/testing/startApp';
import type {Membership, Role} from '../../types/api';
import {
  changeRole,
  refreshMembers,
  removeMember,
  selectMembers,
  selectProject,
  selectSyncItems,
} from '..';

function createMember(name: string, role: Role): Membership {
  const {id: userId, email} = createUser(name);
  return {
    id: `${userId}-membership`,
    projectId: project.id,
    userId,
    role,
    status: 'active',
    invitedEmail: email,
  };
}

async function startOfflineAdministrator(otherRole: Role) {
  const {app} = await startApp({role: 'admin'});
  const [own, other] = [createMember('ana', 'admin'), createMember('beto', otherRole)];
  app.intercept = onRoute(/members$/, async () => ({
    status: 200,
    data: {memberships: [own, other]},
  }));
  await app.dispatch(refreshMembers(project.id));
  await app.setOnline(false);
  return {app, own, other};
}

test('an offline role change shows at once', async () => {
  const {app, other} = await startOfflineAdministrator('agent');
  await app.dispatch(changeRole(other.id, 'supervisor'));
  expect(selectMembers(app.state, project.id)).toMatchObject([
    {role: 'admin'},
    {role: 'supervisor'},
  ]);
});

test('the last administrator cannot leave', async () => {
  const {app, own} = await startOfflineAdministrator('agent');
  await expect(app.dispatch(removeMember(own.id))).rejects.toMatchObject({
    code: 'last_administrator',
  });
});

test("an offline change of the user's own role applies to the project", async () => {
  const {app, own} = await startOfflineAdministrator('admin');
  await app.dispatch(changeRole(own.id, 'agent'));
  expect(selectProject(app.state, project.id)?.role).toBe('agent');
});

test("leaving waits for the user's pending records", async () => {
  const {app, own} = await startOfflineAdministrator('admin');
  await app.dispatch(removeMember(own.id));
  await app.saveForm(newRecord, withNote('Last'));
  expect(selectSyncItems(app.state)).toMatchObject([
    {kind: 'record', state: 'waiting'},
    {kind: 'membership', state: 'blocked'},
  ]);
});
