import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, afterEach, before, describe, test} from 'node:test';
import {
  createDeliverable,
  publishTemplate,
  reviewRecord,
  saveCatalog,
  saveProject,
  saveTemplate,
  selectDeliverables,
  selectPublishNotices,
  selectRecord,
  selectSyncItems,
  selectSyncSummary,
  selectTemplate,
  updateTemplate,
} from '../../src/redux';
import type {Field} from '../../src/types/api';
import {getData, type Account} from '../seed/account';
import {dropRequest, onRoute} from '../testing/http';
import type {TestApp, VersionTarget} from '../testing/TestApp';
import {backUpDatabase} from './backup';
import {
  createJpeg,
  createUniqueTeam,
  startCluster,
  startDevice,
  syncApps,
  type Cluster,
} from './cluster';

let cluster: Cluster;
const apps: TestApp[] = [];

const values = {severity: {choices: [{code: 'H', label: 'High'}]}};

async function startTestDevice(account: Account): Promise<TestApp> {
  const app = await startDevice(cluster, account);
  apps.push(app);
  return app;
}

async function captureJpegs(app: TestApp, count: number) {
  return Promise.all(Array.from({length: count}, async () => app.capturePhoto(await createJpeg())));
}

function getRecord({api}: Account, id: string) {
  return getData(api.GET('/records/{id}', {params: {path: {id}}}));
}

/** Queues a catalog, a template and its first version on the administrator's device. */
async function queueTemplate(app: TestApp, projectId: string) {
  const [catalogId, templateId] = [randomUUID(), randomUUID()];
  const fields: Field[] = [
    {key: 'severity', label: 'Severity', type: 'list', required: true, order: 0, catalogId},
    {key: 'photos', label: 'Photos', type: 'photo', required: false, order: 1},
  ];
  await app.dispatch(
    saveCatalog(catalogId, {
      projectId,
      name: 'Severity',
      items: [{code: 'H', label: 'High', active: true}],
    }),
  );
  await app.dispatch(
    saveTemplate(templateId, {
      projectId,
      name: 'Pothole',
      pdfLayout: 'card',
      photosPerPage: 4,
      archived: false,
    }),
  );
  const templateVersionId = await app.dispatch(publishTemplate({templateId, fields}));
  const target: VersionTarget = {projectId, templateVersionId};
  return {templateId, fields, target};
}

async function createProjectWithRecord(app: TestApp): Promise<string> {
  const projectId = randomUUID();
  await app.dispatch(
    saveProject(projectId, {
      name: 'Route 57',
      contractNumber: 'CM-57',
      timeZone: 'America/Mexico_City',
    }),
  );
  const {target} = await queueTemplate(app, projectId);
  return app.saveForm(target, {values, photos: await captureJpegs(app, 1)});
}

async function setUp() {
  const team = await createUniqueTeam(cluster);
  const admin = await startTestDevice(team.admin);
  const queuedTemplate = await queueTemplate(admin, team.project.id);
  await syncApps(admin);
  return {team, admin, agent: await startTestDevice(team.agent), ...queuedTemplate};
}

describe('the app against the server', {timeout: 300_000}, () => {
  before(async () => {
    cluster = await startCluster(2);
  });
  afterEach(() => apps.splice(0).forEach(app => app.kill()));
  after(() => cluster.stop());

  test('a project, catalog, template and record made offline sync in dependency order', async () => {
    const {team, admin} = await setUp();
    await admin.setOnline(false);
    const recordId = await createProjectWithRecord(admin);
    await admin.restart();
    await admin.setOnline(true);
    assert.deepEqual(selectSyncItems(admin.state), []);
    assert.ok((await getRecord(team.admin, recordId)).photos[0]?.remoteKey);
  });

  test("queued template edits do not undo another device's edit of other properties", async () => {
    const {team, admin, templateId, fields} = await setUp();
    const otherDevice = await startTestDevice(team.admin);
    await admin.setOnline(false);
    await admin.dispatch(updateTemplate(templateId, {photosPerPage: 2}));
    await admin.dispatch(updateTemplate(templateId, {pdfLayout: 'table'}));
    await admin.dispatch(updateTemplate(templateId, {name: 'Crack'}));
    await otherDevice.dispatch(updateTemplate(templateId, {archived: true, draftFields: fields}));
    await syncApps(otherDevice);

    await admin.setOnline(true);

    const {name, pdfLayout, photosPerPage, archived, draftFields} = selectTemplate(
      admin.state,
      templateId,
    )!;
    assert.deepEqual(
      {name, pdfLayout, photosPerPage, archived, draftFields},
      {name: 'Crack', pdfLayout: 'table', photosPerPage: 2, archived: true, draftFields: fields},
    );
  });

  test('a PUT that is sent ten times at once makes one record', async () => {
    const {team, agent, target} = await setUp();
    agent.intercept = onRoute(/^PUT \/records/, async (_request, forward) => {
      const responses = await Promise.all(Array.from({length: 10}, forward));
      return responses.find(({status}) => status !== 200) ?? responses[0]!;
    });
    const recordId = await agent.saveForm(target, {values});
    await agent.waitUntilIdle();
    const {events} = await getData(
      team.agent.api.GET('/records/{id}/history', {params: {path: {id: recordId}}}),
    );
    assert.deepEqual(
      events.map(event => event.type),
      ['created', 'submitted'],
    );
    assert.equal(selectRecord(agent.state, recordId)?.syncState, 'synced');
  });

  describe('with a connection failure after photo 3 of 7 and the record approved', () => {
    async function approveIncompleteRecord() {
      const {team, admin, agent, target} = await setUp();
      let uploadCount = 0;
      agent.intercept = onRoute(/photos$/, (_request, forward) =>
        ++uploadCount > 3 ? dropRequest() : forward(),
      );
      const recordId = await agent.saveForm(target, {
        values,
        photos: await captureJpegs(agent, 7),
      });
      await agent.waitUntilIdle();
      await syncApps(admin);
      await admin.dispatch(
        reviewRecord(selectRecord(admin.state, recordId)!, {decision: 'approve'}),
      );
      await syncApps(admin, agent);
      return {team, admin, agent, recordId};
    }

    test('the device, the reviewer and the job note count 4 missing photos', async () => {
      const {team, admin, agent, recordId} = await approveIncompleteRecord();
      const projectId = team.project.id;
      await admin.dispatch(
        createDeliverable({id: randomUUID(), projectId, queryFilters: {}, format: 'pdf'}),
      );
      await admin.waitUntil(state => selectDeliverables(state, projectId)[0]?.status === 'done');
      assert.equal(selectSyncSummary(agent.state).pendingPhotoCount, 4);
      assert.equal(
        selectRecord(admin.state, recordId)?.photos.filter(photo => photo.uploadState === 'pending')
          .length,
        4,
      );
      assert.deepEqual(selectDeliverables(admin.state, projectId)[0]?.notes, [
        {code: 'missing_photos', count: 4},
      ]);
    });

    test('the late photos are accepted', async () => {
      const {team, agent, recordId} = await approveIncompleteRecord();
      agent.intercept = null;
      await syncApps(agent);
      assert.equal(
        (await getRecord(team.admin, recordId)).photos.filter(photo => photo.remoteKey).length,
        7,
      );
    });
  });

  test('a record of version 1 is accepted after version 2 is published and archived', async () => {
    const {team, admin, agent, target, templateId, fields} = await setUp();
    await agent.setOnline(false);
    const recordId = await agent.saveForm(target, {values});
    const depth: Field = {key: 'depth', label: 'Depth', type: 'number', required: true, order: 2};
    await admin.dispatch(
      publishTemplate({
        templateId,
        baseVersionId: target.templateVersionId,
        fields: [...fields, depth],
      }),
    );
    await admin.dispatch(
      saveTemplate(templateId, {...selectTemplate(admin.state, templateId)!, archived: true}),
    );
    await syncApps(admin);
    await agent.setOnline(true);
    const {status, templateVersion} = await getRecord(team.agent, recordId);
    assert.deepEqual({status, templateVersion}, {status: 'submitted', templateVersion: 1});
  });

  test('the author of an offline publish is told that it superseded another', async () => {
    const {team, admin, target, templateId, fields} = await setUp();
    const otherAdmin = await startTestDevice(team.admin);
    await admin.setOnline(false);
    for (const app of [admin, otherAdmin]) {
      await app.dispatch(
        publishTemplate({templateId, baseVersionId: target.templateVersionId, fields}),
      );
      await app.waitUntilIdle();
    }
    await admin.setOnline(true);
    const {projectId} = target;
    assert.deepEqual(selectPublishNotices(admin.state, projectId), [
      {templateId, projectId, version: 3, supersededVersion: 2},
    ]);
  });

  test('a capture time after the upload time is flagged', async () => {
    const {agent, target} = await setUp();
    agent.clock.setTime(Date.UTC(2099, 0));
    const recordId = await agent.saveForm(target, {values, photos: await captureJpegs(agent, 1)});
    await agent.waitUntilIdle();
    assert.equal(selectRecord(agent.state, recordId)?.photos[0]?.hasClockError, true);
  });

  test('a returned record reaches an open app without a poll', async () => {
    const {admin, agent, target} = await setUp();
    const recordId = await agent.saveForm(target, {values});
    // The virtual clocks stand still, so only the sockets can cause these pulls.
    await admin.waitUntil(state => selectRecord(state, recordId) !== undefined);
    await admin.dispatch(
      reviewRecord(selectRecord(admin.state, recordId)!, {decision: 'return', comment: 'Blurred'}),
    );
    await agent.waitUntil(state => selectRecord(state, recordId)?.status === 'returned');
    assert.equal(selectRecord(agent.state, recordId)?.returnComment, 'Blurred');
  });

  test("a supervisor sees an agent's pending count", async () => {
    const {team, agent, target} = await setUp();
    agent.intercept = onRoute(/photos$/, dropRequest);
    await agent.saveForm(target, {values, photos: await captureJpegs(agent, 2)});
    await syncApps(agent);
    const {memberships} = await getData(
      team.supervisor.api.GET('/projects/{id}/members', {params: {path: {id: target.projectId}}}),
    );
    assert.equal(memberships.find(({userId}) => userId === team.agent.user.id)?.pendingCount, 3);
  });

  describe('after a database restore', () => {
    test('a record and its template that the backup lacks are sent again', async () => {
      const {team, admin, agent} = await setUp();
      const restoreDatabase = await backUpDatabase(cluster);
      const {target} = await queueTemplate(admin, team.project.id);
      await syncApps(admin, agent);
      const recordId = await agent.saveForm(target, {
        values,
        photos: await captureJpegs(agent, 1),
      });
      await syncApps(agent, admin);
      await Promise.all([admin.setOnline(false), agent.setOnline(false)]);
      await restoreDatabase();
      await agent.setOnline(true);
      await admin.setOnline(true);
      await syncApps(agent);
      assert.deepEqual([...selectSyncItems(agent.state), ...selectSyncItems(admin.state)], []);
      assert.ok((await getRecord(team.admin, recordId)).photos[0]?.remoteKey);
    });

    test('a project that the backup lacks is sent again by its owner', async () => {
      const {team, admin} = await setUp();
      const restoreDatabase = await backUpDatabase(cluster);
      const recordId = await createProjectWithRecord(admin);
      await syncApps(admin);
      await admin.setOnline(false);
      await restoreDatabase();
      await admin.setOnline(true);
      assert.deepEqual(selectSyncItems(admin.state), []);
      assert.ok((await getRecord(team.admin, recordId)).photos[0]?.remoteKey);
    });
  });
});
