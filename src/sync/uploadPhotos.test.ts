import {newRecord} from '../../dev/testing/fixtures';
import {dropRequest, onRoute} from '../../dev/testing/http';
import {startApp} from '../../dev/testing/startApp';
import type {TestApp} from '../../dev/testing/TestApp';
import {selectRecord, selectSyncSummary, selectUploadProgress} from '../redux';

const PHOTO_POST = /photos$/;

async function observeUploads<Observation>(
  observe: (app: TestApp, recordId: string, activeCount: number) => Observation,
) {
  const {app} = await startApp({isOnline: false});
  const recordId = await app.saveForm(newRecord, {photos: await app.capturePhotos(8)});
  const observations: Observation[] = [];
  let activeCount = 0;
  app.intercept = onRoute(PHOTO_POST, async (_request, forward) => {
    observations.push(observe(app, recordId, ++activeCount));
    await app.clock.advance(0);
    activeCount--;
    return forward();
  });
  await app.setOnline(true);
  return {app, recordId, observations};
}

test('three uploads run at a time', async () => {
  const {observations} = await observeUploads((_app, _recordId, activeCount) => activeCount);
  expect(Math.max(...observations)).toBe(3);
});

test('the screen stays awake until the last upload ends', async () => {
  const {app, observations} = await observeUploads(({device}) => device.activity.isKeptAwake);
  expect(new Set(observations)).toEqual(new Set([true]));
  expect(app.device.activity.isKeptAwake).toBe(false);
});

test('progress is reported while uploads run', async () => {
  const {app, recordId, observations} = await observeUploads(({state}, id) =>
    selectUploadProgress(state, id),
  );
  expect(observations.pop()).toBeGreaterThan(0.5);
  expect(selectUploadProgress(app.state, recordId)).toBeUndefined();
});

test('a network cut after photo 3 of 7 leaves 4 pending', async () => {
  const {app} = await startApp();
  let uploadCount = 0;
  app.intercept = onRoute(PHOTO_POST, (_request, forward) =>
    ++uploadCount > 3 ? dropRequest() : forward(),
  );
  await app.saveForm(newRecord, {photos: await app.capturePhotos(7)});
  await app.waitUntilIdle();
  expect(selectSyncSummary(app.state)).toMatchObject({
    pendingRecordCount: 1,
    pendingPhotoCount: 4,
  });
});

test('a photo whose file is gone fails alone', async () => {
  const {app} = await startApp({isOnline: false});
  const photos = await app.capturePhotos(2);
  const recordId = await app.saveForm(newRecord, {photos});
  await app.device.files.remove(photos[0]!.localUri!);
  await app.setOnline(true);
  expect(selectRecord(app.state, recordId)).toMatchObject({
    photos: [{uploadState: 'failed'}, {uploadState: 'uploaded'}],
    syncError: {code: 'photo_file_missing'},
  });
});
