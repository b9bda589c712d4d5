import {strFromU8, unzipSync} from 'fflate';
import {newRecord, project, withNote} from '../../dev/testing/fixtures';
import {dropRequest, onRoute} from '../../dev/testing/http';
import {signInAs, startApp} from '../../dev/testing/startApp';
import {
  autosaveRecordForm,
  clearPhotoCache,
  exportPendingWork,
  getStorageUsage,
  openRecordForm,
  selectRecord,
  signOut,
} from '../redux';
import type {Photo} from '../types/api';

async function startWithUploadedAndPendingPhoto() {
  const {app} = await startApp();
  const uploaded = await app.capturePhoto(new Uint8Array(100));
  await app.saveForm(newRecord, {photos: [uploaded]});
  await app.waitUntilIdle();
  app.intercept = onRoute(/photos$/, dropRequest);
  const pending = await app.capturePhoto(new Uint8Array(30));
  await app.saveForm(newRecord, {photos: [pending]});
  await app.waitUntilIdle();
  return {app, pending};
}

test('a file that no record refers to is removed at the next start', async () => {
  const {app} = await startApp();
  await app.capturePhoto();
  await app.restart();
  expect(app.device.files.entries.size).toBe(0);
});

test('a photo that is captured but not yet autosaved survives clearing the cache', async () => {
  const {app} = await startApp();
  await app.capturePhoto();
  await app.dispatch(clearPhotoCache());
  expect(app.device.files.entries.size).toBe(1);
});

test('no file is removed while a stored row is corrupt', async () => {
  const {app} = await startApp();
  const form = await app.dispatch(openRecordForm(newRecord));
  await app.dispatch(autosaveRecordForm({...form, photos: [await app.capturePhoto()]}));
  app.device.storage.entries.set(`tramo/users/ana-id/forms/${form.recordId}`, '{"form":');
  await app.restart();
  expect(app.device.files.entries.size).toBe(1);
});

test("clearing the cache keeps another user's photos", async () => {
  const {app} = await startApp({isOnline: false});
  await app.saveForm(newRecord, {photos: [await app.capturePhoto()]});
  await app.dispatch(signOut());
  await app.setOnline(true);
  await signInAs(app, 'beto');
  await app.dispatch(clearPhotoCache());
  expect(app.device.files.entries.size).toBe(1);
});

test('clearing the cache removes uploaded photos and keeps pending ones', async () => {
  const {app, pending} = await startWithUploadedAndPendingPhoto();
  await app.dispatch(clearPhotoCache());
  expect([...app.device.files.entries.keys()]).toEqual([pending.localUri]);
});

test('a photo that was removed before its upload is sent when another device lists it again', async () => {
  const {app, api} = await startApp();
  app.intercept = onRoute(/photos$/, dropRequest);
  const photo = await app.capturePhoto();
  const id = await app.saveForm(newRecord, {photos: [photo]}, 'draft');
  await app.saveForm({recordId: id}, {photos: []}, 'draft');
  await app.waitUntilIdle();
  await app.dispatch(clearPhotoCache());
  api.putRecord({id, photos: [{...photo, localUri: undefined} as Photo]});
  app.intercept = null;
  await app.advance(30_000);
  expect(api.records.get(id)?.photos[0]?.remoteKey).toBeDefined();
});

test('storage usage separates pending from removable bytes', async () => {
  const {app} = await startWithUploadedAndPendingPhoto();
  expect(await app.dispatch(getStorageUsage())).toMatchObject({
    pendingPhotoBytes: 30,
    cachedPhotoBytes: 100,
  });
});

test('with little free space, a photo is removed once it is uploaded', async () => {
  const {app} = await startApp();
  app.device.settings.freeBytes = 1_000_000;
  const recordId = await app.saveForm(newRecord, {photos: [await app.capturePhoto()]});
  await app.waitUntilIdle();
  expect(app.device.files.entries.size).toBe(0);
  expect(selectRecord(app.state, recordId)?.photos).toMatchObject([{uploadState: 'uploaded'}]);
});

test('the export holds the values and photos of pending records', async () => {
  const {app} = await startApp({isOnline: false});
  const photo = await app.capturePhoto(new Uint8Array([1, 2, 3]));
  const recordId = await app.saveForm(newRecord, {...withNote('Señal 🚧'), photos: [photo]});
  await app.dispatch(exportPendingWork(project.id));
  const files = unzipSync(
    await app.device.files.readBytes(app.device.activity.sharedFiles[0]!.path),
  );
  expect(strFromU8(files[`2026-03-10 ${recordId}/record.txt`]!)).toContain('Note: Señal 🚧');
  expect([...files[`2026-03-10 ${recordId}/${photo.id}.jpg`]!]).toEqual([1, 2, 3]);
});
