import {FakeApi} from '../../dev/testing/FakeApi';
import {newRecord, withNote} from '../../dev/testing/fixtures';
import {dropResponse, onRoute} from '../../dev/testing/http';
import {startApp} from '../../dev/testing/startApp';
import {
  approveRecords,
  autosaveRecordForm,
  openRecordForm,
  resolveConflict,
  reviewRecord,
  saveRecord,
  selectConflict,
  selectRecord,
  selectSyncItems,
  syncNow,
} from '../redux';
import type {RecordStatus} from '../types/api';

const recordId = 'record-id';

async function startWithDraft() {
  const api = new FakeApi();
  api.putRecord({id: recordId, status: 'draft', ...withNote('Original')});
  return startApp({api});
}

async function startWithConflict(serverStatus: RecordStatus = 'draft') {
  const {app, api} = await startWithDraft();
  await app.setOnline(false);
  const photo = await app.capturePhoto();
  await app.saveForm({recordId}, {...withNote('Mine'), photos: [photo]});
  api.putRecord({id: recordId, status: serverStatus, ...withNote('Theirs')});
  await app.setOnline(true);
  return {app, api, photo};
}

test('a conflict holds both copies', async () => {
  const {app} = await startWithConflict();
  await app.restart();
  expect(selectConflict(app.state, recordId)).toMatchObject({
    mine: withNote('Mine'),
    server: withNote('Theirs'),
  });
});

test('"Keep mine" replaces the server copy', async () => {
  const {app, api} = await startWithConflict();
  await app.dispatch(resolveConflict(recordId, 'mine'));
  await app.waitUntilIdle();
  expect(api.records.get(recordId)).toMatchObject({...withNote('Mine'), status: 'submitted'});
});

test('"Keep server" drops the local content', async () => {
  const {app} = await startWithConflict();
  await app.dispatch(resolveConflict(recordId, 'server'));
  expect(selectRecord(app.state, recordId)).toMatchObject({
    ...withNote('Theirs'),
    syncState: 'synced',
  });
});

test('"Keep mine" against a locked copy saves a new draft with new photo ids', async () => {
  const {app, api, photo} = await startWithConflict('approved');
  const draftId = await app.dispatch(resolveConflict(recordId, 'mine'));
  await app.waitUntilIdle();
  expect(api.records.get(recordId)).toMatchObject(withNote('Theirs'));
  expect(api.records.get(draftId)).toMatchObject({
    ...withNote('Mine'),
    status: 'draft',
    photos: [
      {
        id: expect.not.stringMatching(photo.id),
        sha256: photo.sha256,
        remoteKey: expect.any(String),
      },
    ],
  });
});

test('a copy that is pulled while the form is open is not overwritten silently', async () => {
  const {app, api} = await startWithDraft();
  const form = await app.dispatch(openRecordForm({recordId}));
  api.putRecord({id: recordId, ...withNote('Theirs')});
  await app.dispatch(syncNow());
  await app.dispatch(saveRecord({...form, ...withNote('Mine')}, 'draft'));
  await app.waitUntilIdle();
  expect(selectRecord(app.state, recordId)?.syncState).toBe('conflict');
});

test('an autosave of a record that another device submitted is a conflict', async () => {
  const {app, api} = await startWithDraft();
  const form = await app.dispatch(openRecordForm({recordId}));
  await app.dispatch(autosaveRecordForm({...form, ...withNote('Typed')}));
  api.putRecord({id: recordId, status: 'submitted'});
  await app.dispatch(syncNow());
  expect(selectConflict(app.state, recordId)).toMatchObject({
    mine: withNote('Typed'),
    isServerLocked: true,
  });
});

test("the device's own save, answered while the form is open, causes no conflict", async () => {
  const {app} = await startApp({isOnline: false});
  const id = await app.saveForm(newRecord, withNote('First'), 'draft');
  const form = await app.dispatch(openRecordForm({recordId: id}));
  await app.setOnline(true);
  await app.dispatch(saveRecord({...form, ...withNote('Second')}, 'submitted'));
  await app.waitUntilIdle();
  expect(selectRecord(app.state, id)).toMatchObject({...withNote('Second'), syncState: 'synced'});
});

test('a replayed response does not replace a newer copy', async () => {
  const {app, api} = await startWithDraft();
  app.intercept = onRoute(/^PUT/, dropResponse, 1);
  await app.saveForm({recordId}, withNote('Mine'));
  await app.waitUntilIdle();
  api.putRecord({id: recordId, status: 'approved'});
  await app.advance(60_000);
  expect(selectRecord(app.state, recordId)).toMatchObject({
    status: 'approved',
    syncState: 'synced',
  });
});

test('devices with wrong clocks edit in turn without a conflict or a lost edit', async () => {
  const {app: first, api} = await startWithDraft();
  const {app: second} = await startApp({api});
  for (const [index, year] of [2035, 2026, 2001, 2026].entries()) {
    const app = index % 2 === 0 ? first : second;
    app.clock.setTime(Date.UTC(year, 0));
    await app.dispatch(syncNow());
    await app.saveForm({recordId}, withNote(`Edit ${index}`), 'draft');
    await app.waitUntilIdle();
    expect(api.records.get(recordId)).toMatchObject(withNote(`Edit ${index}`));
  }
});

describe('reviews', () => {
  async function startAsOfflineSupervisor() {
    const api = new FakeApi();
    const record = api.putRecord({id: recordId, ...withNote('Seen')});
    return {record, ...(await startApp({api, name: 'sara', role: 'supervisor', isOnline: false}))};
  }

  test('an offline review shows at once', async () => {
    const {app, record} = await startAsOfflineSupervisor();
    await app.dispatch(reviewRecord(record, {decision: 'return', comment: 'Blurred'}));
    expect(selectRecord(app.state, recordId)).toMatchObject({
      status: 'returned',
      returnComment: 'Blurred',
      syncState: 'pending',
    });
  });

  test('an offline review of a record that has changed is rejected and not applied', async () => {
    const {app, api, record} = await startAsOfflineSupervisor();
    await app.dispatch(reviewRecord(record, {decision: 'approve'}));
    api.putRecord({id: recordId, ...withNote('Unseen')});
    await app.setOnline(true);
    expect(selectRecord(app.state, recordId)).toMatchObject({
      status: 'submitted',
      ...withNote('Unseen'),
    });
    expect(selectSyncItems(app.state)).toMatchObject([
      {kind: 'review', state: 'rejected', error: {code: 'conflict'}},
    ]);
  });

  test('returning without a comment is rejected', async () => {
    const {app, record} = await startAsOfflineSupervisor();
    await expect(
      app.dispatch(reviewRecord(record, {decision: 'return', comment: ' '})),
    ).rejects.toMatchObject({fieldErrors: [{field: 'comment'}]});
  });

  test('approving several records gives a result for each', async () => {
    const {app, record} = await startAsOfflineSupervisor();
    expect(await app.dispatch(approveRecords([{...record, id: 'absent'}, record]))).toEqual([
      {recordId: 'absent', errorCode: 'not_found'},
      {recordId},
    ]);
  });
});
