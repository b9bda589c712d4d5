import assert from 'node:assert/strict';
import {readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {after, afterEach, before, beforeEach, describe, test} from 'node:test';
import {selectAuthStatus, selectRecords, selectSyncItems, syncNow} from '../../src/redux';
import {serverBinary} from '../backend/serverProcess';
import {rootDirectory} from '../backend/settings';
import {getData} from '../seed/account';
import {downloadFile} from '../seed/deliverables';
import {computeSha256} from '../seed/records';
import {startDevice} from '../sync/cluster';
import {createProblem, dropRequest, onRoute} from '../testing/http';
import type {TestApp} from '../testing/TestApp';
import {type Deployment, startDeployment} from './deployment';
import {createFixture, createPhoto, type Fixture, waitUntilJobsEnd} from './fixture';
import {mysqlSearchPath, runFile} from './services';

const testOptions = {timeout: 600_000};

let deployment: Deployment;
let fixture: Fixture;
let devices: Record<'agent' | 'secondAgent' | 'supervisor', TestApp>;

/** Runs the shell block of docs/operation.md that contains `marker`, against the private MySQL. */
async function runDocumentedCommands(marker: string): Promise<void> {
  const page = await readFile(path.join(rootDirectory, 'docs/operation.md'), 'utf8');
  const commands = page.match(/(?<=```sh\n)[^`]+/g)?.find(block => block.includes(marker));
  assert.ok(commands, `docs/operation.md has no shell block with "${marker}"`);
  // The restore drops a database, so no option file may point the clients at another server.
  const {port} = new URL(deployment.environment.DATABASE_URL);
  const options = `--no-defaults --no-login-paths --host=127.0.0.1 --port=${port} --user=root`;
  const wrappers = ['mysql', 'mysqldump'].map(
    name => `${name}() { command ${name} ${options} "$@"; }`,
  );
  await runFile('bash', ['-euc', [...wrappers, commands].join('\n')], {
    cwd: deployment.dataDirectory,
    env: {
      ...deployment.environment,
      PATH: path.dirname(serverBinary) + path.delimiter + mysqlSearchPath,
    },
  });
}

const takeBackup = () => runDocumentedCommands('mysqldump');

/** Loses the database, the files and Redis, and restores the backup. */
async function restoreAfterTotalLoss(): Promise<void> {
  const {api, worker, redis, fileStore} = deployment;
  await Promise.all(Object.values(devices).map(device => device.setOnline(false)));
  await Promise.all([api.kill(), worker.kill(), redis.kill()]);
  await deployment.runQuery('DROP DATABASE tramo');
  for (const name of await fileStore.listFiles('.')) {
    await rm(path.join(fileStore.directory, name), {recursive: true});
  }
  await runDocumentedCommands('reset-epoch');
  await deployment.recover();
}

async function syncDevices(): Promise<void> {
  for (const device of Object.values(devices)) {
    await device.setOnline(true);
    await device.dispatch(syncNow());
    await device.waitUntilIdle();
  }
}

/** Answers one request with a 401, as the server does once the access token has expired. */
async function refreshSession(device: TestApp): Promise<void> {
  const refreshCount = device.countRequests(/refresh$/);
  device.intercept = onRoute(/./, async () => createProblem(401, 'unauthorized'), 1);
  await syncDevices();
  assert.equal(device.countRequests(/refresh$/), refreshCount + 1);
}

/** What the server holds of a record, or should. */
interface Content {
  id: string;
  note?: string;
  photoHashes: string[];
}

async function saveRecord(
  device: TestApp,
  note: string,
  status: 'draft' | 'submitted' = 'submitted',
  recordId?: string,
): Promise<Content> {
  const photos = [
    await device.capturePhoto(await createPhoto()),
    await device.capturePhoto(await createPhoto()),
  ];
  const target = recordId
    ? {recordId}
    : {projectId: fixture.project.id, templateVersionId: fixture.published.templateVersion.id};
  const id = await device.saveForm(target, {values: {note: {text: note}}, photos}, status);
  await device.waitUntilIdle();
  return {id, note, photoHashes: photos.map(photo => photo.sha256)};
}

async function readContent({id}: Content): Promise<Content> {
  const {supervisor} = fixture;
  const record = await getData(supervisor.api.GET('/records/{id}', {params: {path: {id}}}));
  const files = await Promise.all(
    record.photos.map(photo => downloadFile(supervisor, photo.remoteKey ?? '')),
  );
  return {id, note: record.values.note?.text, photoHashes: files.map(computeSha256)};
}

async function assertConvergence(expected: Content[]): Promise<void> {
  for (const device of Object.values(devices)) {
    assert.equal(selectAuthStatus(device.state), 'signedIn');
    assert.deepEqual(selectSyncItems(device.state), []);
  }
  assert.deepEqual(await Promise.all(expected.map(readContent)), expected);
  assert.deepEqual(
    new Set(selectRecords(devices.supervisor.state, fixture.project.id).map(record => record.id)),
    new Set(expected.map(content => content.id)),
  );
  await waitUntilJobsEnd(deployment);
}

describe('a restore by the commands of docs/operation.md', () => {
  before(async () => {
    deployment = await startDeployment('restore');
  });
  beforeEach(async () => {
    await deployment.recover();
    fixture = await createFixture(deployment);
    devices = {
      agent: await startDevice(deployment, fixture.agent),
      secondAgent: await startDevice(deployment, fixture.secondAgent),
      supervisor: await startDevice(deployment, fixture.supervisor),
    };
  });
  afterEach(() => Object.values(devices).forEach(device => device.kill()));
  after(() => deployment?.stop());

  test('devices resend the records and photos that the backup lacks', testOptions, async () => {
    const older = await saveRecord(devices.agent, 'Señal dañada 🚧');
    await takeBackup();
    const newer = [
      await saveRecord(devices.agent, 'Bache'),
      await saveRecord(devices.secondAgent, 'Grieta'),
    ];
    await syncDevices();

    await restoreAfterTotalLoss();
    assert.deepEqual(await readContent(older), older);
    await assert.rejects(readContent(newer[0]!), /404/);
    const offline = await saveRecord(devices.agent, 'Saved during the outage');
    await syncDevices();

    await assertConvergence([older, ...newer, offline]);
  });

  test('a draft in the backup that was submitted afterwards is resent', testOptions, async () => {
    const draft = await saveRecord(devices.agent, 'Draft', 'draft');
    await takeBackup();
    const submitted = await saveRecord(devices.agent, 'Final', 'submitted', draft.id);
    await syncDevices();

    await restoreAfterTotalLoss();
    await syncDevices();

    await assertConvergence([submitted]);
  });

  test('photos that arrived after the backup of their record are resent', testOptions, async () => {
    devices.agent.intercept = onRoute(/photos$/, dropRequest);
    const content = await saveRecord(devices.agent, 'Bache');
    await takeBackup();
    devices.agent.intercept = null;
    await syncDevices();

    await restoreAfterTotalLoss();
    await syncDevices();

    await assertConvergence([content]);
  });

  test(
    'a device that refreshed its session after the backup stays signed in',
    testOptions,
    async () => {
      await takeBackup();
      await refreshSession(devices.agent);
      await refreshSession(devices.agent);
      const content = await saveRecord(devices.agent, 'Bache');

      await restoreAfterTotalLoss();
      await refreshSession(devices.agent);

      await assertConvergence([content]);
    },
  );
});
