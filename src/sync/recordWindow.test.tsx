import {act, renderHook, waitFor} from '@testing-library/react-native';
import {createWrapper} from '../../dev/testing/createWrapper';
import {FakeApi} from '../../dev/testing/FakeApi';
import {project} from '../../dev/testing/fixtures';
import {createProblem, dropRequest, onRoute} from '../../dev/testing/http';
import {startApp} from '../../dev/testing/startApp';
import {useQueryPages} from '../components/records/useQueryPages';
import {
  deleteRecord,
  fetchRecord,
  openRecordForm,
  selectHasOlderRecords,
  selectRecord,
  selectRecords,
  setRecordExclusion,
  syncNow,
  useHeldRecord,
} from '../redux';
import type {Role, ServerRecord} from '../types/api';
import {RECORD_WINDOW_SIZE} from './recordWindow';

const OLD_ID = 'old';

/** The window is full, and its oldest record leaves it when `pullNewRecord` is called. */
async function startWithFullWindow(
  oldProperties: Partial<ServerRecord> = {},
  role: Role = 'supervisor',
) {
  const api = new FakeApi();
  const createdAt = '2020-01-01T00:00:00Z';
  const oldRecord = api.putRecord({id: OLD_ID, status: 'approved', createdAt, ...oldProperties});
  for (let index = 1; index < RECORD_WINDOW_SIZE; index++) {
    api.putRecord({id: `new-${index}`, status: 'approved'});
  }
  const {app} = await startApp({api, role});
  const pullNewRecord = () =>
    act(async () => {
      api.putRecord({id: 'newest', status: 'approved'});
      await app.dispatch(syncNow());
    });
  return {app, api, oldRecord, pullNewRecord};
}

describe('a record that leaves the window', () => {
  test('is removed from storage', async () => {
    const {app, pullNewRecord} = await startWithFullWindow();
    await pullNewRecord();
    await app.restart();
    expect(selectRecords(app.state, project.id)).toHaveLength(RECORD_WINDOW_SIZE);
  });

  test('is removed from memory', async () => {
    const {app, pullNewRecord} = await startWithFullWindow();
    await pullNewRecord();
    expect(selectRecord(app.state, OLD_ID)).toBeUndefined();
  });

  test('makes the project report older records', async () => {
    const {app, pullNewRecord} = await startWithFullWindow();
    await pullNewRecord();
    expect(selectHasOlderRecords(app.state, project.id)).toBe(true);
  });

  test('stays in memory while its form is open', async () => {
    const {app, api, pullNewRecord} = await startWithFullWindow({status: 'returned'});
    await app.dispatch(openRecordForm({recordId: OLD_ID}));
    api.putRecord({id: OLD_ID, status: 'approved'});
    await pullNewRecord();
    expect(selectRecord(app.state, OLD_ID)?.status).toBe('approved');
  });
});

describe('a record beyond the window stays stored', () => {
  test.each(['returned', 'submitted'] as const)(
    'while it is %s and awaits the user',
    async status => {
      const {app, pullNewRecord} = await startWithFullWindow({status});
      await pullNewRecord();
      expect(selectRecords(app.state, project.id).slice(RECORD_WINDOW_SIZE)).toMatchObject([
        {id: OLD_ID},
      ]);
    },
  );

  test('while it has a queued operation', async () => {
    const {app, pullNewRecord} = await startWithFullWindow();
    app.intercept = onRoute(/exclusion$/, dropRequest);
    await app.dispatch(setRecordExclusion(OLD_ID, {excluded: true, reason: 'Duplicate'}));
    await pullNewRecord();
    await app.restart();
    expect(selectRecord(app.state, OLD_ID)?.exclusionReason).toBe('Duplicate');
  });

  test('while it has a pending photo', async () => {
    const {app, api, pullNewRecord} = await startWithFullWindow({status: 'returned'});
    app.intercept = onRoute(/photos$/, dropRequest);
    const photo = await app.capturePhoto();
    await app.saveForm({recordId: OLD_ID}, {photos: [photo]});
    await app.waitUntilIdle();
    api.putRecord({id: OLD_ID, status: 'approved'});
    await pullNewRecord();
    await app.restart();
    expect(selectRecord(app.state, OLD_ID)).toMatchObject({
      status: 'approved',
      photos: [{localUri: photo.localUri, uploadState: 'pending'}],
    });
  });

  test('while it is unapproved and has the file of a removed photo', async () => {
    const {app, pullNewRecord} = await startWithFullWindow({status: 'returned'}, 'agent');
    app.intercept = onRoute(/photos$/, dropRequest);
    const photo = await app.capturePhoto();
    await app.saveForm({recordId: OLD_ID}, {photos: [photo]}, 'draft');
    await app.saveForm({recordId: OLD_ID}, {photos: []});
    await app.waitUntilIdle();
    await pullNewRecord();
    await app.restart();
    expect([...app.device.files.entries.keys()]).toEqual([photo.localUri]);
  });
});

describe('a record that a detail screen holds', () => {
  async function startWithHeldRecord() {
    const {app, pullNewRecord} = await startWithFullWindow();
    const renderDetail = () =>
      renderHook(() => useHeldRecord(OLD_ID), {wrapper: createWrapper(app)});
    const detail = renderDetail();
    await pullNewRecord();
    return {app, detail, renderDetail};
  }

  test('stays on the screen when it leaves the window', async () => {
    const {detail} = await startWithHeldRecord();
    expect(detail.result.current?.id).toBe(OLD_ID);
  });

  test('is removed from memory when the screen closes', async () => {
    const {app, detail} = await startWithHeldRecord();
    detail.unmount();
    await waitFor(() => expect(selectRecord(app.state, OLD_ID)).toBeUndefined());
  });

  test('stays on a second screen when the first closes', async () => {
    const {app, detail, renderDetail} = await startWithHeldRecord();
    const secondDetail = renderDetail();
    detail.unmount();
    await act(() => app.waitUntilIdle());
    expect(secondDetail.result.current?.id).toBe(OLD_ID);
  });
});

test('a record stays on a screen that opens while its removal is being stored', async () => {
  const {app, api} = await startWithFullWindow();
  api.putRecord({id: 'newest', status: 'approved'});
  const finishRemoval = await new Promise<() => void>(resolve => {
    app.device.storage.removeMany = () => new Promise(finish => resolve(finish));
    void app.dispatch(syncNow());
  });
  const detail = renderHook(() => useHeldRecord(OLD_ID), {wrapper: createWrapper(app)});
  finishRemoval();
  await act(() => app.waitUntilIdle());
  expect(detail.result.current?.id).toBe(OLD_ID);
});

describe('a record of a page that a list loaded from the server', () => {
  const request = {projectId: project.id, filters: {}};

  async function startWithLoadedPage() {
    const {app, oldRecord, pullNewRecord} = await startWithFullWindow();
    const records = [oldRecord, {...oldRecord, id: 'never-stored'}];
    app.intercept = onRoute(/queries\/run$/, async () => ({status: 200, data: {records}}));
    const list = renderHook(() => useQueryPages(request), {wrapper: createWrapper(app)});
    await act(() => app.advance(1_000));
    await pullNewRecord();
    return {app, list};
  }

  test('stays in the list after a pull', async () => {
    const {list} = await startWithLoadedPage();
    expect(list.result.current.records).toMatchObject([{id: OLD_ID}, {id: 'never-stored'}]);
  });

  test('is removed from memory when the list closes', async () => {
    const {app, list} = await startWithLoadedPage();
    list.unmount();
    await waitFor(() => expect(app.state.entities.fetchedRecords.keys()).toEqual([]));
  });
});

test('a fetched record stays in memory while it has a rejected deletion', async () => {
  const {app, api} = await startApp();
  api.putRecord({id: OLD_ID, status: 'draft'});
  await app.dispatch(fetchRecord(OLD_ID));
  // The feed must not deliver it, which would store it.
  api.records.clear();
  app.intercept = onRoute(/^DELETE/, async () => createProblem(403, 'forbidden'));
  await app.dispatch(deleteRecord(OLD_ID));
  api.putRecord({id: 'newest'});
  await app.dispatch(syncNow());
  expect(selectRecord(app.state, OLD_ID)?.syncError?.code).toBe('forbidden');
});
