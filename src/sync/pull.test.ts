import {FakeApi} from '../../dev/testing/FakeApi';
import {createUser, newRecord, project, withNote} from '../../dev/testing/fixtures';
import {dropRequest, onRoute} from '../../dev/testing/http';
import {startApp} from '../../dev/testing/startApp';
import type {OpenSocket, SocketListener} from '../api/eventSocket';
import {
  fetchRecord,
  selectAlignment,
  selectDeliverables,
  selectRecord,
  selectRecords,
  syncNow,
} from '../redux';
import type {DeliverableJob} from '../types/api';

test("one record's update keeps the references of the others", async () => {
  const api = new FakeApi();
  ['a', 'b', 'c'].forEach(id => api.putRecord({id}));
  const {app} = await startApp({api});
  const before = selectRecords(app.state, project.id);
  api.putRecord({id: 'b', status: 'approved'});
  await app.dispatch(syncNow());
  const changed = selectRecords(app.state, project.id).filter(record => !before.includes(record));
  expect(changed.map(record => record.id)).toEqual(['b']);
});

test('a sync with nothing new writes no row', async () => {
  const {app} = await startApp();
  const {entities} = app.state;
  await app.dispatch(syncNow());
  expect(app.state.entities).toBe(entities);
});

test('a page that could not be stored is read again', async () => {
  const {app, api} = await startApp();
  api.putRecord({id: 'a'});
  app.device.storage.failWrite = () => true;
  await app.dispatch(syncNow());
  app.device.storage.failWrite = () => false;
  await app.advance(30_000);
  expect(selectRecord(app.state, 'a')).toBeDefined();
});

test('a fetched record is readable without joining the stored list', async () => {
  const {app, api} = await startApp();
  api.putRecord({id: 'old'});
  await app.dispatch(fetchRecord('old'));
  expect(selectRecord(app.state, 'old')).toBeDefined();
  expect(selectRecords(app.state, project.id)).toEqual([]);
});

test.each([
  {from: 'supervisor', to: 'agent', expectedIds: ['own']},
  {from: 'agent', to: 'supervisor', expectedIds: ['own', 'other']},
] as const)(
  'a change from $from to $to leaves the records $expectedIds',
  async ({from, to, expectedIds}) => {
    const api = new FakeApi();
    api.putRecord({id: 'own'});
    api.putRecord({id: 'other', authorId: 'beto-id'});
    const {app} = await startApp({api, role: from});
    api.roles.set(createUser('ana').id, to);
    await app.dispatch(syncNow());
    expect(selectRecords(app.state, project.id).map(record => record.id)).toEqual(expectedIds);
  },
);

describe("a snapshot that omits the user's record with a pending photo", () => {
  async function startBeforeSnapshot() {
    const {app, api} = await startApp();
    app.intercept = onRoute(/photos$/, dropRequest);
    const recordId = await app.saveForm(newRecord, {photos: [await app.capturePhoto()]}, 'draft');
    await app.waitUntilIdle();
    api.roles.set(createUser('ana').id, 'supervisor');
    return {app, api, recordId};
  }

  test('keeps the photo when the record only changed during the request', async () => {
    const {app, recordId} = await startBeforeSnapshot();
    const dropPhotos = app.intercept!;
    app.intercept = async (request, forward) => {
      const {status, data} = await dropPhotos(request, forward);
      return {status, data: {...JSON.parse(String(data)), records: []}};
    };
    await app.dispatch(syncNow());
    expect(selectRecord(app.state, recordId)?.photos).toMatchObject([
      {localUri: expect.any(String)},
    ]);
  });

  test('removes the record when it was deleted', async () => {
    const {app, api, recordId} = await startBeforeSnapshot();
    api.records.clear();
    await app.dispatch(syncNow());
    expect(selectRecord(app.state, recordId)).toBeUndefined();
  });
});

test('the alignment is downloaded once per alignmentId', async () => {
  const {app, api} = await startApp();
  app.intercept = onRoute(/alignment$/, async () => ({
    status: 200,
    data: {id: api.project.alignmentId, vertices: []},
  }));
  for (const alignmentId of ['first', 'first', 'second']) {
    api.project = {...project, alignmentId};
    await app.dispatch(syncNow());
    expect(selectAlignment(app.state, project.id)?.id).toBe(alignmentId);
  }
  expect(app.countRequests(/alignment$/)).toBe(2);
});

test('a deliverable job is polled until it is done', async () => {
  const api = new FakeApi();
  const job = {id: 'job', projectId: project.id, status: 'running'} as DeliverableJob;
  api.jobs.set(job.id, job);
  const {app} = await startApp({api, role: 'supervisor'});
  await app.advance(2_000);
  api.jobs.set(job.id, {...job, status: 'done'});
  await app.advance(20_000);
  expect(selectDeliverables(app.state, project.id)).toMatchObject([{status: 'done'}]);
  expect(app.countRequests(/deliverables/)).toBe(2);
});

describe('after a database restore', () => {
  async function startWithSyncedRecord() {
    const {app, api} = await startApp();
    const recordId = await app.saveForm(newRecord, withNote('Backed up'), 'draft');
    await app.waitUntilIdle();
    const backedUpCopy = api.records.get(recordId)!;
    await app.saveForm({recordId}, {...withNote('Lost'), photos: [await app.capturePhoto()]});
    await app.waitUntilIdle();
    api.epoch = 'second';
    api.records.clear();
    return {app, api, recordId, backedUpCopy};
  }
  const expectedRecord = {
    ...withNote('Lost'),
    status: 'submitted',
    photos: [{remoteKey: expect.any(String)}],
  };

  test('a record that the backup lacks is sent again with its photos', async () => {
    const {app, api, recordId} = await startWithSyncedRecord();
    await app.advance(30_000);
    expect(api.records.get(recordId)).toMatchObject(expectedRecord);
  });

  test('an edit that the backup lacks is sent again', async () => {
    const {app, api, recordId, backedUpCopy} = await startWithSyncedRecord();
    api.records.set(recordId, backedUpCopy);
    await app.advance(30_000);
    expect(api.records.get(recordId)).toMatchObject(expectedRecord);
  });

  test('records stay on the device when the backup lacks the membership', async () => {
    const {app, api, recordId} = await startWithSyncedRecord();
    api.roles.clear();
    await app.advance(30_000);
    expect(selectRecord(app.state, recordId)).toMatchObject({
      ...withNote('Lost'),
      photos: [{localUri: expect.any(String)}],
      syncError: {code: 'forbidden'},
    });
  });
});

describe('live updates', () => {
  async function startWithSocket() {
    const sockets: (SocketListener & {isClosed: boolean})[] = [];
    const openSocket: OpenSocket = (_url, _protocols, listener) => {
      const socket = {...listener, isClosed: false};
      sockets.push(socket);
      return () => {
        socket.isClosed = true;
      };
    };
    const {app, api} = await startApp({openSocket});
    sockets[0]!.onOpen();
    await app.waitUntilIdle();
    return {app, api, sockets};
  }

  test('an event pulls the project at once', async () => {
    const {app, api, sockets} = await startWithSocket();
    api.putRecord({id: 'a'});
    sockets[0]!.onMessage(JSON.stringify({type: 'projectChanged', projectId: project.id}));
    await app.waitUntilIdle();
    expect(selectRecord(app.state, 'a')).toBeDefined();
  });

  test('a poll pulls the project while the socket is closed', async () => {
    const {app, api, sockets} = await startWithSocket();
    sockets[0]!.onClose();
    api.putRecord({id: 'a'});
    await app.advance(30_000);
    expect(selectRecord(app.state, 'a')).toBeDefined();
  });

  test('a dropped socket reconnects', async () => {
    const {app, sockets} = await startWithSocket();
    sockets[0]!.onClose();
    await app.advance(2_000);
    expect(sockets).toHaveLength(2);
  });

  test('the background closes the socket', async () => {
    const {app, sockets} = await startWithSocket();
    app.device.lifecycle.setForeground(false);
    expect(sockets[0]!.isClosed).toBe(true);
  });

  test('the background stops the polls', async () => {
    const {app} = await startWithSocket();
    app.device.lifecycle.setForeground(false);
    expect(app.clock.getTimerDelays()).toEqual([]);
  });
});
