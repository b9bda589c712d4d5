import {fields, newRecord, project, template, withNote} from '../../dev/testing/fixtures';
import {
  createProblem,
  dropRequest,
  dropResponse,
  getOperationId,
  onRoute,
} from '../../dev/testing/http';
import {startApp} from '../../dev/testing/startApp';
import type {TestApp} from '../../dev/testing/TestApp';
import {
  deleteRecord,
  discardSyncItem,
  publishTemplate,
  retrySyncItem,
  saveTemplate,
  selectRecord,
  selectSyncItems,
  selectSyncSummary,
  selectTemplate,
  syncNow,
  syncOverCellular,
  updateSettings,
} from '../redux';
import {MAX_CONSECUTIVE_FAILURES} from './retrySchedule';

const RECORD_PUT = /^PUT \/records/;
const PHOTO_POST = /photos$/;
const failWithServerError = async () => createProblem(500, 'internal');

test('an offline record syncs on reconnecting, before its photos', async () => {
  const {app} = await startApp({isOnline: false});
  const recordId = await app.saveForm(newRecord, {photos: await app.capturePhotos(2)});
  await app.setOnline(true);
  expect(
    app.routes.filter(route => route.includes(recordId)).map(route => route.split(' ')[0]),
  ).toEqual(['PUT', 'POST', 'POST']);
  expect(selectRecord(app.state, recordId)?.syncState).toBe('synced');
});

test('dropped responses to a PUT and a photo POST end in one synced record', async () => {
  const {app, api} = await startApp();
  app.intercept = onRoute(RECORD_PUT, dropResponse, 1);
  const recordId = await app.saveForm(newRecord, {photos: await app.capturePhotos(1)});
  await app.waitUntilIdle();
  app.intercept = onRoute(PHOTO_POST, dropResponse, 1);
  await app.advance(120_000);
  expect([...api.records.keys()]).toEqual([recordId]);
  expect(selectRecord(app.state, recordId)).toMatchObject({
    syncState: 'synced',
    photos: [{uploadState: 'uploaded'}],
  });
});

test('an unanswered operation is resent unchanged, before a later edit', async () => {
  const {app} = await startApp();
  const sent: string[] = [];
  app.intercept = onRoute(RECORD_PUT, (request, forward) => {
    sent.push(`${getOperationId(request)} ${request.data}`);
    return sent.length === 1 ? dropResponse(request, forward) : forward();
  });
  const recordId = await app.saveForm(newRecord, withNote('First'), 'draft');
  await app.waitUntilIdle();
  await app.saveForm({recordId}, withNote('Second'));
  await app.restart();
  expect(sent).toEqual([sent[0], sent[0], expect.stringContaining('Second')]);
  expect(selectRecord(app.state, recordId)?.syncState).toBe('synced');
});

test('deleting a draft that may have reached the server deletes it there', async () => {
  const {app, api} = await startApp();
  app.intercept = onRoute(RECORD_PUT, dropResponse, 1);
  const recordId = await app.saveForm(newRecord, withNote('Mistake'), 'draft');
  await app.dispatch(deleteRecord(recordId));
  await app.waitUntilIdle();
  await app.advance(30_000);
  expect(api.records.size).toBe(0);
  expect(selectRecord(app.state, recordId)).toBeUndefined();
});

test('a template keeps a version that the device has until the newer one is pulled', async () => {
  const {app} = await startApp({role: 'admin'});
  const data = {...template, currentVersion: 2, currentVersionId: 'not-pulled'};
  app.intercept = request =>
    request.method === 'put' ? Promise.resolve({status: 200, data}) : dropRequest();
  await app.dispatch(saveTemplate(template.id, template));
  await app.waitUntilIdle();
  expect(selectTemplate(app.state, template.id)).toEqual(template);
});

describe('retries', () => {
  async function startWithFailingRecord() {
    const {app, api} = await startApp();
    app.intercept = onRoute(RECORD_PUT, failWithServerError);
    const recordId = await app.saveForm(newRecord, withNote('Failing'));
    await app.waitUntilIdle();
    return {app, api, recordId};
  }

  test('the delay doubles from 30 s to 15 min', async () => {
    const {app} = await startWithFailingRecord();
    for (const [index, delaySeconds] of [30, 60, 120, 240, 480, 900, 900].entries()) {
      await app.advance(delaySeconds * 1000 - 1);
      expect(app.countRequests(RECORD_PUT)).toBe(index + 1);
      await app.advance(1);
      expect(app.countRequests(RECORD_PUT)).toBe(index + 2);
    }
  });

  test.each([
    ['reconnecting', (app: TestApp) => app.setOnline(false).then(() => app.setOnline(true))],
    ['the foreground', (app: TestApp) => app.device.lifecycle.setForeground(true)],
    ['"Sync now"', (app: TestApp) => app.dispatch(syncNow())],
  ])('%s retries at once', async (_name, trigger) => {
    const {app, api} = await startWithFailingRecord();
    app.intercept = null;
    await trigger(app);
    await app.waitUntilIdle();
    expect(api.records.size).toBe(1);
  });

  test('a clock that is set back does not postpone a retry', async () => {
    const {app, api} = await startWithFailingRecord();
    app.intercept = null;
    app.clock.setTime(Date.UTC(2001, 0));
    await app.advance(30_000);
    expect(api.records.size).toBe(1);
  });

  test('operations that always fail do not block the others', async () => {
    const {app, api} = await startApp({isOnline: false});
    for (const note of ['Bad', 'Bad', 'Bad', 'Bad', 'Good']) {
      await app.saveForm(newRecord, withNote(note));
    }
    app.intercept = (request, forward) =>
      request.data?.includes('Bad') ? failWithServerError() : forward();
    await app.setOnline(true);
    await app.advance(30_000);
    expect([...api.records.values()]).toMatchObject([withNote('Good')]);
  });

  test('a long queue is not tried item by item while the server is down', async () => {
    const {app} = await startApp({isOnline: false});
    for (let index = 0; index < 20; index++) {
      await app.saveForm(newRecord, withNote('Note'));
    }
    app.intercept = dropRequest;
    await app.setOnline(true);
    expect(app.countRequests(RECORD_PUT)).toBe(MAX_CONSECUTIVE_FAILURES);
  });
});

describe('rejections', () => {
  async function startWithRejectedRecord(response = createProblem(403, 'forbidden')) {
    const {app, api} = await startApp();
    app.intercept = onRoute(RECORD_PUT, async () => response, 1);
    const recordId = await app.saveForm(newRecord, withNote('Rejected'));
    await app.waitUntilIdle();
    return {app, api, recordId};
  }
  const errors = [{field: 'values.depth', code: 'required' as const}];
  const validationProblem = createProblem(422, 'validation_failed', {errors});

  test('a 403 is not retried', async () => {
    const {app} = await startWithRejectedRecord();
    await app.advance(3_600_000);
    expect(app.countRequests(RECORD_PUT)).toBe(1);
  });

  test('Retry sends a rejected item again', async () => {
    const {app, api, recordId} = await startWithRejectedRecord();
    await app.dispatch(retrySyncItem(recordId));
    await app.waitUntilIdle();
    expect(api.records.has(recordId)).toBe(true);
  });

  test('Discard removes a rejected record', async () => {
    const {app, recordId} = await startWithRejectedRecord();
    await app.dispatch(discardSyncItem(recordId));
    expect(selectRecord(app.state, recordId)).toBeUndefined();
  });

  test('a 422 reopens the record with its field errors', async () => {
    const {app, recordId} = await startWithRejectedRecord(validationProblem);
    expect(selectRecord(app.state, recordId)).toMatchObject({
      status: 'draft',
      syncError: {fieldErrors: errors},
    });
  });

  test('a corrected record replaces the rejected one', async () => {
    const {app, recordId} = await startWithRejectedRecord(validationProblem);
    await app.saveForm({recordId}, withNote('Corrected'));
    await app.waitUntilIdle();
    expect(selectRecord(app.state, recordId)).toMatchObject({
      syncState: 'synced',
      ...withNote('Corrected'),
    });
  });
});

describe('a record of a version that is still queued', () => {
  async function startWithRejectedTemplate() {
    const {app} = await startApp({role: 'admin'});
    app.intercept = onRoute(/^PUT \/templates/, async () => createProblem(403, 'forbidden'));
    await app.dispatch(
      saveTemplate('signs', {
        projectId: project.id,
        name: 'Signs',
        pdfLayout: 'card',
        photosPerPage: 4,
        archived: false,
      }),
    );
    const templateVersionId = await app.dispatch(publishTemplate({templateId: 'signs', fields}));
    const recordId = await app.saveForm(
      {projectId: project.id, templateVersionId},
      withNote('Bent'),
    );
    await app.waitUntilIdle();
    return {app, recordId};
  }

  test('waits for its template', async () => {
    const {app, recordId} = await startWithRejectedTemplate();
    expect(selectSyncItems(app.state)).toMatchObject([
      {id: 'signs', state: 'rejected'},
      {id: recordId, state: 'blocked', title: 'Signs · Bent'},
    ]);
  });

  test('keeps the template from being discarded', async () => {
    const {app} = await startWithRejectedTemplate();
    await expect(app.dispatch(discardSyncItem('signs'))).rejects.toMatchObject({
      code: 'has_dependents',
    });
  });
});

describe('Wi-Fi only', () => {
  async function startOnCellular() {
    const {app, api} = await startApp();
    app.dispatch(updateSettings({isWifiOnly: true}));
    app.device.network.setStatus({isUnmeteredWifi: false});
    const recordId = await app.saveForm(newRecord, {photos: await app.capturePhotos(1)});
    await app.waitUntilIdle();
    return {app, api, recordId};
  }

  test('sends nothing over cellular', async () => {
    const {api} = await startOnCellular();
    expect(api.records.size).toBe(0);
  });

  test('is reported in the sync summary', async () => {
    const {app} = await startOnCellular();
    expect(selectSyncSummary(app.state).isWaitingForWifi).toBe(true);
  });

  test('the override sends the current queue only', async () => {
    const {app, recordId} = await startOnCellular();
    await app.dispatch(syncOverCellular());
    await app.waitUntilIdle();
    const laterId = await app.saveForm(newRecord, withNote('Later'));
    await app.waitUntilIdle();
    expect([recordId, laterId].map(id => selectRecord(app.state, id)?.syncState)).toEqual([
      'synced',
      'pending',
    ]);
  });
});
