import {newRecord, project, withNote} from '../../dev/testing/fixtures';
import {startApp} from '../../dev/testing/startApp';
import {
  autosaveRecordForm,
  openRecordForm,
  restoreSession,
  saveRecord,
  selectAuthStatus,
  selectRecord,
  selectRecords,
  selectSettings,
  updateSettings,
} from '../redux';

test('1,500 offline records of 2,000 characters load after a restart', async () => {
  const {app} = await startApp({isOnline: false});
  for (let index = 0; index < 1500; index++) {
    await app.saveForm(newRecord, withNote('ñ'.repeat(2000)));
  }
  await app.restart();
  expect(selectRecords(app.state, project.id)).toHaveLength(1500);
}, 60_000);

test('an autosave survives the end of the process, with the text as typed', async () => {
  const {app} = await startApp();
  const form = await app.dispatch(openRecordForm(newRecord));
  const content = {values: {note: {text: 'Deep'}, depth: {number: 7}}, rawText: {km: '12+'}};
  await app.dispatch(autosaveRecordForm({...form, ...content}));
  await app.restart();
  expect(await app.dispatch(openRecordForm({recordId: form.recordId}))).toMatchObject(content);
});

test('an autosave is not sent', async () => {
  const {app, api} = await startApp();
  const form = await app.dispatch(openRecordForm(newRecord));
  await app.dispatch(autosaveRecordForm({...form, ...withNote('Deep')}));
  await app.advance(60_000);
  expect(selectRecord(app.state, form.recordId)?.syncState).toBe('local');
  expect(api.records.size).toBe(0);
});

test('an untouched form leaves no record', async () => {
  const {app} = await startApp();
  await app.dispatch(autosaveRecordForm(await app.dispatch(openRecordForm(newRecord))));
  expect(selectRecords(app.state, project.id)).toEqual([]);
});

test('an autosave that arrives after Submit is ignored', async () => {
  const {app} = await startApp({isOnline: false});
  const form = await app.dispatch(openRecordForm(newRecord));
  await app.dispatch(saveRecord({...form, ...withNote('Submitted')}, 'submitted'));
  await app.dispatch(autosaveRecordForm({...form, ...withNote('Late')}));
  expect(selectRecord(app.state, form.recordId)).toMatchObject({
    ...withNote('Submitted'),
    syncState: 'pending',
  });
});

describe('after the Documents directory moves and the cache is emptied', () => {
  async function restartAfterMove() {
    const {app, api} = await startApp({isOnline: false});
    const photos = await app.capturePhotos(2);
    const recordId = await app.saveForm(newRecord, {photos});
    app.device.files.getDisplayUri = path => `file:///moved/${path}`;
    await app.device.files.remove('cache/');
    await app.restart();
    await app.setOnline(true);
    return {app, api, photos, recordId};
  }

  test('storage holds no absolute URI', async () => {
    const {app} = await restartAfterMove();
    expect([...app.device.storage.entries.values()].join()).not.toContain('file:');
  });

  test('photos keep their paths', async () => {
    const {app, photos, recordId} = await restartAfterMove();
    expect(selectRecord(app.state, recordId)?.photos).toMatchObject(
      photos.map(({localUri}) => ({localUri})),
    );
  });

  test('photos upload', async () => {
    const {api, recordId} = await restartAfterMove();
    expect(api.records.get(recordId)?.photos.filter(photo => photo.remoteKey)).toHaveLength(2);
  });
});

test.each([
  {allowedWriteCount: 0, status: 'draft', note: 'Typed'},
  {allowedWriteCount: 1, status: 'submitted', note: 'Final'},
  {allowedWriteCount: 2, status: 'submitted', note: 'Final'},
])(
  'Submit leaves the whole $status record when storage fails after $allowedWriteCount writes',
  async ({allowedWriteCount, status, note}) => {
    const {app} = await startApp({isOnline: false});
    const photo = await app.capturePhoto();
    const form = {...(await app.dispatch(openRecordForm(newRecord))), photos: [photo]};
    await app.dispatch(autosaveRecordForm({...form, ...withNote('Typed')}));
    let writeCount = 0;
    app.device.storage.failWrite = () => writeCount++ >= allowedWriteCount;
    await Promise.allSettled([
      app.dispatch(saveRecord({...form, ...withNote('Final')}, 'submitted')),
    ]);
    await app.restart();
    expect(selectRecords(app.state, project.id)).toMatchObject([
      {status, ...withNote(note), photos: [{localUri: photo.localUri}]},
    ]);
    expect(await app.device.files.exists(photo.localUri!)).toBe(true);
  },
);

describe('Save draft on a full disk', () => {
  async function startWithFullDisk() {
    const {app} = await startApp({isOnline: false});
    const photos = await app.capturePhotos(2);
    const form = {...(await app.dispatch(openRecordForm(newRecord))), photos};
    await app.dispatch(autosaveRecordForm(form));
    app.device.storage.failWrite = () => true;
    return {app, form, photos};
  }

  test('is rejected', async () => {
    const {app, form} = await startWithFullDisk();
    await expect(app.dispatch(saveRecord(form, 'draft'))).rejects.toMatchObject({
      code: 'device_storage_full',
    });
  });

  test('leaves the two earlier photos intact', async () => {
    const {app, form, photos} = await startWithFullDisk();
    await Promise.allSettled([app.dispatch(saveRecord(form, 'draft'))]);
    await app.restart();
    expect(selectRecord(app.state, form.recordId)).toMatchObject({syncState: 'local', photos});
    expect(app.device.files.entries.size).toBe(2);
  });
});

describe('a failed read', () => {
  async function restartWithFailedRead() {
    const {app} = await startApp({isOnline: false});
    const recordId = await app.saveForm(newRecord, {photos: [await app.capturePhoto()]});
    app.device.storage.failRead = keys => keys.some(key => key.includes(recordId));
    await app.restart();
    return {app, recordId};
  }

  test('is reported', async () => {
    const {app} = await restartWithFailedRead();
    expect(selectAuthStatus(app.state)).toBe('loadFailed');
  });

  test('leaves the record and its photo for a retry', async () => {
    const {app, recordId} = await restartWithFailedRead();
    app.device.storage.failRead = () => false;
    await app.dispatch(restoreSession());
    expect(selectRecord(app.state, recordId)?.syncState).toBe('pending');
    expect(app.device.files.entries.size).toBe(1);
  });
});

test('settings that could not be read are not replaced by the defaults', async () => {
  const waitForPersistence = () => new Promise(resolve => setTimeout(resolve, 50));
  const {app} = await startApp();
  app.dispatch(updateSettings({isWifiOnly: true}));
  while (!app.device.storage.entries.get('tramo/state/settings')?.includes('isWifiOnly\\":true')) {
    await waitForPersistence();
  }
  app.device.storage.failRead = keys => keys.includes('tramo/state/settings');
  await app.restart();
  await waitForPersistence();
  app.device.storage.failRead = () => false;
  await app.restart();
  expect(selectSettings(app.state).isWifiOnly).toBe(true);
});
