import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {utimes, writeFile} from 'node:fs/promises';
import {request} from 'node:http';
import path from 'node:path';
import {after, before, beforeEach, describe, test, type TestContext} from 'node:test';
import {waitUntil} from '../backend/waitUntil';
import {getData} from '../seed/account';
import {createRecord} from '../seed/records';
import {type Deployment, startDeployment} from './deployment';
import {
  createFixture,
  createPhoto,
  type Fixture,
  queueDeliverable,
  queueInvitation,
  waitForDeliverable,
  waitForMail,
  waitUntilJobsEnd,
} from './fixture';
import {Load} from './Load';
import {mebibyte} from './services';

const testOptions = {timeout: 600_000};

let deployment: Deployment;
let fixture: Fixture;

async function startLoad(context: TestContext, photoPaddingBytes?: number): Promise<Load> {
  const load = new Load(fixture, photoPaddingBytes);
  context.after(() => load.abort());
  await load.waitForProgress();
  return load;
}

/** Queues a mail and a PDF, and returns the function that waits for both. */
async function queueJobs(): Promise<() => Promise<void>> {
  const email = await queueInvitation(fixture);
  const deliverableId = await queueDeliverable(fixture, 'pdf');
  return async () => {
    await waitForMail(deployment, email);
    await waitForDeliverable(fixture, deliverableId);
  };
}

/** Asserts that sync goes on, that nothing is lost, that every job ends and that no process died. */
async function assertRecovery(
  context: TestContext,
  load: Load,
  waitForJobs: () => Promise<unknown>,
): Promise<void> {
  const recoveredAt = Date.now();
  await load.waitForProgress();
  await load.finish();
  await waitForJobs();
  await waitUntilJobsEnd(deployment);
  const jobSeconds = Math.round((Date.now() - recoveredAt) / 1000);
  await load.assertNothingLost();
  assert.deepEqual(
    deployment.processes.filter(managed => !managed.isRunning).map(managed => managed.name),
    [],
  );
  context.diagnostic(
    `${load.recordCount} records, ${load.failures.length} failed requests, jobs ended after ${jobSeconds} s`,
  );
}

/** Sends the start of a photo and keeps the request open. */
async function startStalledUpload(): Promise<void> {
  const bytes = await createPhoto(mebibyte);
  const {id, photos} = await createRecord(fixture.agent, fixture.published, {
    photos: [{fieldKey: 'photos', bytes, isMissing: true}],
  });
  const upload = request(`${deployment.apiUrl}/records/${id}/photos?photoId=${photos[0]?.id}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${fixture.agent.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
    },
  });
  // The kill resets the connection.
  upload.on('error', () => undefined);
  upload.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write(bytes);
}

describe('outages', () => {
  before(async () => {
    deployment = await startDeployment('outages');
  });
  beforeEach(async () => {
    await deployment.recover();
    fixture = await createFixture(deployment);
  });
  after(() => deployment?.stop());

  test('killing the API five times loses nothing', testOptions, async context => {
    const load = await startLoad(context);
    const waitForJobs = await queueJobs();
    for (let killCount = 0; killCount < 5; killCount++) {
      await deployment.api.kill();
      await load.waitForFailures();
      await deployment.api.start();
      await load.waitForProgress(5);
    }

    await assertRecovery(context, load, waitForJobs);
    assert.deepEqual(new Set(load.failures), new Set(['no response']));
  });

  test('sync works while the worker is dead', testOptions, async context => {
    const load = await startLoad(context);
    await deployment.worker.kill();
    const waitForJobs = await queueJobs();
    await load.waitForProgress();
    await deployment.worker.start();

    await assertRecovery(context, load, waitForJobs);
    assert.deepEqual(load.failures, []);
  });

  test('killing MySQL causes 503s and loses nothing', testOptions, async context => {
    const load = await startLoad(context);
    const waitForJobs = await queueJobs();
    await deployment.mysql.kill();
    await load.waitForFailures();
    await deployment.mysql.start();

    await assertRecovery(context, load, waitForJobs);
    assert.deepEqual(new Set(load.failures), new Set([503]));
  });

  test(
    'sync works while Redis is dead, and an empty Redis loses no job',
    testOptions,
    async context => {
      const load = await startLoad(context);
      await deployment.redis.kill();
      const waitForJobs = await queueJobs();
      await load.waitForProgress(100);
      await deployment.redis.start();

      await assertRecovery(context, load, waitForJobs);
      assert.deepEqual(load.failures, []);
    },
  );

  test('the API and the worker start while Redis is dead', testOptions, async context => {
    const {api, worker, redis} = deployment;
    await Promise.all([redis.kill(), api.kill(), worker.kill()]);
    await Promise.all([api.start(), worker.start()]);
    const load = await startLoad(context);
    const waitForJobs = await queueJobs();
    await redis.start();

    await assertRecovery(context, load, waitForJobs);
  });

  test('mail that failed while SMTP was stopped is sent afterwards', testOptions, async context => {
    const load = await startLoad(context);
    deployment.smtp.stop();
    const waitForJobs = await queueJobs();
    await waitUntil('a delivery is retried', async () => {
      const rows = await deployment.runQuery('SELECT id FROM mails WHERE attempt_count > 1');
      return rows.length > 0;
    });
    await deployment.smtp.start();

    await assertRecovery(context, load, waitForJobs);
    assert.deepEqual(load.failures, []);
  });

  test('a full file store causes 507s and loses nothing', testOptions, async context => {
    const load = await startLoad(context, 400_000);
    await deployment.fileStore.limitFreeSpace(2 * mebibyte);
    await load.waitForFailures();
    const id = await queueDeliverable(fixture, 'pdf');
    assert.equal((await waitForDeliverable(fixture, id, 'failed')).error, 'storage_full');
    await deployment.fileStore.restoreFreeSpace();
    await getData(fixture.supervisor.api.POST('/deliverables/{id}/retry', {params: {path: {id}}}));

    await assertRecovery(context, load, () => waitForDeliverable(fixture, id));
    assert.deepEqual(new Set(load.failures), new Set([507]));
  });

  test('a day-old partial upload and orphaned file are removed', testOptions, async () => {
    const {api, worker, fileStore} = deployment;
    const photoDirectory = `${fixture.project.id}/photos`;
    const listFiles = async (directory: string) =>
      (await fileStore.listFiles(directory)).map(name => `${directory}/${name}`);
    const listAllFiles = async () => [
      ...(await listFiles('tmp')),
      ...(await listFiles(photoDirectory)),
    ];
    await createRecord(fixture.agent, fixture.published, {
      photos: [{fieldKey: 'photos', bytes: await createPhoto()}],
    });
    await waitUntilJobsEnd(deployment);
    const usedFiles = await listFiles(photoDirectory);
    const temporaryFileCount = (await listFiles('tmp')).length;
    await startStalledUpload();
    await waitUntil(
      'the upload has a file',
      async () => (await listFiles('tmp')).length > temporaryFileCount,
    );
    await Promise.all([api.kill(), worker.kill()]);
    await writeFile(path.join(fileStore.directory, photoDirectory, randomUUID()), 'orphan');
    const modifiedAt = new Date(Date.now() - 25 * 3_600_000);
    for (const name of await listAllFiles()) {
      await utimes(path.join(fileStore.directory, name), modifiedAt, modifiedAt);
    }

    await worker.start();

    await waitUntil(
      'unused files are gone',
      async () => (await listAllFiles()).length <= usedFiles.length,
    );
    assert.deepEqual(await listAllFiles(), usedFiles);
  });
});
