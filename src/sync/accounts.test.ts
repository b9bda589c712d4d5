import {createUser, newRecord, project, withNote} from '../../dev/testing/fixtures';
import {
  createProblem,
  dropResponse,
  onRoute,
  showCaptivePortal,
  timeOut,
} from '../../dev/testing/http';
import {signInAs, startApp} from '../../dev/testing/startApp';
import {
  deleteRecord,
  fetchRecord,
  selectAuthStatus,
  selectProject,
  selectProjects,
  selectRecords,
  selectSignOutReason,
  selectSyncSummary,
  signOut,
  syncNow,
} from '../redux';

async function startWithPendingRecords(recordCount: number) {
  const {app, api} = await startApp({isOnline: false});
  for (let index = 0; index < recordCount; index++) {
    await app.saveForm(newRecord, {
      ...withNote(`Note ${index}`),
      photos: [await app.capturePhoto()],
    });
  }
  const listSyncStates = () => selectRecords(app.state, project.id).map(record => record.syncState);
  return {app, api, listSyncStates};
}

test('a stored sign-in opens without a network', async () => {
  const {app} = await startApp({isOnline: false});
  await app.restart();
  expect(selectProjects(app.state)).toMatchObject([{name: project.name, role: 'agent'}]);
});

describe('pending records that the server does not accept', () => {
  test('stay with the reason when the agent is removed', async () => {
    const {app, api, listSyncStates} = await startWithPendingRecords(3);
    api.roles.clear();
    await app.setOnline(true);
    await app.restart();
    expect(listSyncStates()).toEqual(['pending', 'pending', 'pending']);
    expect(selectSyncSummary(app.state)).toMatchObject({rejectedCount: 3, errorCode: 'forbidden'});
    expect(selectProject(app.state, project.id)?.isRemoved).toBe(true);
  });

  test.each([
    ['a 404', 'not_found', async () => createProblem(404, 'not_found')],
    ['a captive portal', 'unexpected_response', showCaptivePortal],
    [
      'JSON of another API',
      'unexpected_response',
      async () => ({status: 200, data: '{"ok":true}'}),
    ],
    ['the 401 of a proxy', 'unexpected_response', async () => ({status: 401, data: 'Log in'})],
  ])('stay after %s, with the reason %s', async (_name, errorCode, respond) => {
    const {app, listSyncStates} = await startWithPendingRecords(3);
    app.intercept = respond;
    await app.setOnline(true);
    expect(listSyncStates()).toEqual(['pending', 'pending', 'pending']);
    expect(selectSyncSummary(app.state).errorCode).toBe(errorCode);
  });

  test('are sent when the agent is invited again', async () => {
    const {app, api, listSyncStates} = await startWithPendingRecords(2);
    api.roles.clear();
    await app.setOnline(true);
    api.roles.set(createUser('ana').id, 'agent');
    await app.advance(30_000);
    expect(listSyncStates()).toEqual(['synced', 'synced']);
  });
});

test('photos survive a replay that is answered while their author is removed', async () => {
  const {app, api} = await startWithPendingRecords(1);
  app.intercept = onRoute(/ \/records\//, (request, forward) =>
    request.method === 'put' ? dropResponse(request, forward) : timeOut(),
  );
  await app.setOnline(true);
  app.intercept = null;
  api.roles.clear();
  await app.advance(30_000);
  api.roles.set(createUser('ana').id, 'agent');
  await app.advance(30_000);
  expect([...api.records.values()]).toMatchObject([{photos: [{remoteKey: expect.any(String)}]}]);
});

test('a rejected deletion does not delete the later save when its author is invited again', async () => {
  const {app, api} = await startApp();
  const recordId = await app.saveForm(newRecord, withNote('First'), 'draft');
  await app.waitUntilIdle();
  app.intercept = onRoute(/ \/records\//, async () => createProblem(403, 'forbidden'));
  await app.dispatch(deleteRecord(recordId));
  await app.waitUntilIdle();
  await app.saveForm({recordId}, withNote('Second'));
  await app.waitUntilIdle();
  app.intercept = null;
  api.roles.set(createUser('ana').id, 'supervisor');
  await app.advance(30_000);
  expect(api.records.get(recordId)).toMatchObject(withNote('Second'));
});

test('a removed member without pending work keeps nothing of the project', async () => {
  const {app, api} = await startWithPendingRecords(1);
  await app.setOnline(true);
  api.roles.clear();
  await app.dispatch(syncNow());
  const rowKeys = [...app.device.storage.entries.keys()].filter(key => key.includes('/users/'));
  expect(rowKeys).toEqual(['tramo/users/ana-id/schemaVersion']);
});

describe('two users on one device', () => {
  async function switchUser() {
    const {app, api} = await startWithPendingRecords(2);
    await app.dispatch(signOut());
    await app.setOnline(true);
    api.roles.set(createUser('beto').id, 'supervisor');
    await signInAs(app, 'beto');
    return {app, api};
  }

  test("the second neither sees nor sends the first one's pending records", async () => {
    const {app, api} = await switchUser();
    expect(selectRecords(app.state, project.id)).toEqual([]);
    expect(api.records.size).toBe(0);
  });

  test('the records upload as their author when the first returns', async () => {
    const {app, api} = await switchUser();
    await app.dispatch(signOut());
    await signInAs(app, 'ana');
    expect([...api.records.values()].map(record => record.authorId)).toEqual(['ana-id', 'ana-id']);
  });

  test('a response that arrives after the sign-out is not stored for the second', async () => {
    const {app} = await startWithPendingRecords(1);
    app.intercept = onRoute(/^PUT/, async (_request, forward) => {
      await app.dispatch(signOut());
      await signInAs(app, 'beto');
      return forward();
    });
    await app.setOnline(true);
    await app.waitUntil(state => state.auth.user?.id === 'beto-id');
    await app.advance(1_000);
    expect(app.state.entities.records.size).toBe(0);
  });
});

describe('tokens', () => {
  test('concurrent 401s share one refresh', async () => {
    const {app, api} = await startApp();
    api.putRecord({id: 'a'});
    api.accessTokenGeneration++;
    await Promise.all([1, 2, 3].map(() => app.dispatch(fetchRecord('a'))));
    expect(app.countRequests(/refresh/)).toBe(1);
  });

  async function startWithExpiredTokens() {
    const {app, api} = await startWithPendingRecords(5);
    api.accessTokenGeneration++;
    api.refreshTokenGeneration++;
    await app.setOnline(true);
    return {app, api};
  }

  test('a rejected refresh token signs out', async () => {
    const {app} = await startWithExpiredTokens();
    expect(selectSignOutReason(app.state)).toBe('sessionExpired');
  });

  test('records that were pending when the tokens expired are sent after sign-in', async () => {
    const {app, api} = await startWithExpiredTokens();
    await signInAs(app, 'ana');
    expect(api.records.size).toBe(5);
  });

  test('a refresh that times out keeps the user signed in', async () => {
    const {app, api} = await startWithPendingRecords(1);
    api.accessTokenGeneration++;
    app.intercept = onRoute(/refresh/, timeOut);
    await app.setOnline(true);
    expect(selectAuthStatus(app.state)).toBe('signedIn');
    expect(selectSyncSummary(app.state).errorCode).toBe('timeout');
  });

  test('a refresh token that could not be stored is never used', async () => {
    const {app, api} = await startApp();
    const sentTokens: string[] = [];
    app.intercept = onRoute(/refresh/, async (request, forward) => {
      sentTokens.push(JSON.parse(request.data).refreshToken);
      const session = JSON.parse(String((await forward()).data));
      return {status: 200, data: {...session, refreshToken: 'unstored'}};
    });
    app.device.storage.failWrite = () => true;
    for (let index = 0; index < 2; index++) {
      api.accessTokenGeneration++;
      await app.dispatch(syncNow());
    }
    expect(sentTokens).toEqual(['ana:0', 'ana:0']);
  });
});
