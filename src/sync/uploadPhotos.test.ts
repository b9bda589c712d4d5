import {createUser, newRecord} from '../../dev/testing/fixtures';
import {createProblem, dropRequest, onRoute} from '../../dev/testing/http';
import {startApp} from '../../dev/testing/startApp';
import type {TestApp} from '../../dev/testing/TestApp';
import {selectRecord, selectSyncSummary, selectUploadProgress, syncNow} from '../redux';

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

describe('upload progress', () => {
  const observeProgress = () => observeUploads(({state}, id) => selectUploadProgress(state, id));

  test('is reported while uploads run', async () => {
    const {observations} = await observeProgress();
    expect(observations.at(-1)).toBeGreaterThan(0.5);
  });

  test('is cleared after the last upload', async () => {
    const {app, recordId} = await observeProgress();
    expect(selectUploadProgress(app.state, recordId)).toBeUndefined();
  });
});

test('a connection failure after photo 3 of 7 leaves 4 pending', async () => {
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

test('a photo whose file is missing does not block the others', async () => {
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

describe('a rejected upload', () => {
  /** The record is on the server, and its photo waits for a retry. */
  async function startWithPendingPhoto() {
    const {app, api} = await startApp();
    app.intercept = onRoute(PHOTO_POST, dropRequest);
    const recordId = await app.saveForm(newRecord, {photos: await app.capturePhotos(1)});
    await app.waitUntilIdle();
    const getRemoteKey = () => api.records.get(recordId)?.photos[0]?.remoteKey;
    return {app, api, getRemoteKey};
  }

  /** The server answers the next upload at once, and the response arrives after `action` and a pull. */
  function delayResponse(app: TestApp, action: () => void): void {
    app.intercept = onRoute(
      PHOTO_POST,
      async (_request, forward) => {
        const response = await forward();
        action();
        await app.dispatch(syncNow());
        return response;
      },
      1,
    );
  }

  test('is not sent again after a 403', async () => {
    const {app} = await startWithPendingPhoto();
    const rejectUpload = jest.fn(async () => createProblem(403, 'forbidden'));
    app.intercept = onRoute(PHOTO_POST, rejectUpload);
    await app.advance(30_000);
    await app.advance(3_600_000);
    expect(rejectUpload).toHaveBeenCalledTimes(1);
  });

  test('is sent again when its 403 arrives after the pull of a new invitation', async () => {
    const {app, api, getRemoteKey} = await startWithPendingPhoto();
    api.roles.clear();
    delayResponse(app, () => api.roles.set(createUser('ana').id, 'supervisor'));
    await app.advance(120_000);
    expect(getRemoteKey()).toBeDefined();
  });

  test('is sent again when its 404 arrives after the pull of a restored database', async () => {
    const {app, api, getRemoteKey} = await startWithPendingPhoto();
    api.records.clear();
    delayResponse(app, () => (api.epoch = 'second'));
    await app.advance(120_000);
    expect(getRemoteKey()).toBeDefined();
  });

  test('is sent again when its 404 arrives between the snapshot pages of a restored database', async () => {
    const {app, api, getRemoteKey} = await startWithPendingPhoto();
    api.records.clear();
    api.epoch = 'second';
    let hasFirstPage = false;
    app.intercept = async (request, forward) => {
      if (request.url?.endsWith('photos')) {
        return hasFirstPage ? forward() : dropRequest();
      }
      if (request.url?.endsWith('changes') && !request.params.since) {
        hasFirstPage = true;
        return {status: 200, data: {...JSON.parse(String((await forward()).data)), hasMore: true}};
      }
      return hasFirstPage ? dropRequest() : forward();
    };
    await app.advance(120_000);
    app.intercept = null;
    await app.dispatch(syncNow());
    await app.advance(120_000);
    expect(getRemoteKey()).toBeDefined();
  });
});
