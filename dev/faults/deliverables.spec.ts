import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {after, before, beforeEach, describe, test} from 'node:test';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type {DeliverableJob} from '../../src/types/api';
import {createOperationParams, getData} from '../seed/account';
import {downloadFile} from '../seed/deliverables';
import {createRecord, type PhotoDefinition} from '../seed/records';
import {type Deployment, startDeployment} from './deployment';
import {
  createFixture,
  createPhoto,
  createRecordInput,
  type Fixture,
  getDeliverable,
  listPendingPhotos,
  queueDeliverable,
  queueInvitation,
  requestDeliverable,
  waitForDeliverable,
  waitForMail,
  waitUntilJobsEnd,
} from './fixture';
import {Load} from './Load';
import {runWithinMemory} from './memory';

const maxRecordCount = 2000;
const testOptions = {timeout: 600_000};

let deployment: Deployment;

async function repeatConcurrently(count: number, work: () => Promise<unknown>): Promise<void> {
  const limit = pLimit(8);
  await Promise.all(Array.from({length: count}, () => limit(work)));
}

function submitWithPendingPhotos(fixture: Fixture, photoCount: number): Promise<unknown> {
  return getData(
    fixture.agent.api.PUT('/records/{id}', {
      params: createOperationParams(randomUUID()),
      body: createRecordInput(fixture, {photos: listPendingPhotos(photoCount)}),
    }),
  );
}

async function countMatches(
  {supervisor}: Fixture,
  {files}: DeliverableJob,
  pattern: RegExp,
): Promise<number> {
  let matchCount = 0;
  for (const {key} of files) {
    const content = (await downloadFile(supervisor, key)).toString('latin1');
    assert.match(content.slice(-20), /%%EOF/);
    matchCount += content.match(pattern)?.length ?? 0;
  }
  return matchCount;
}

const countPages = (fixture: Fixture, job: DeliverableJob) =>
  countMatches(fixture, job, /\/Type \/Page\n/g);

/** Small enough that 40,000 fit in the file store, and unique, so that a PDF embeds each. */
async function createNoisePhoto(): Promise<PhotoDefinition> {
  const raw = {width: 32, height: 24, channels: 3} as const;
  const pixels = randomBytes(raw.width * raw.height * raw.channels);
  return {fieldKey: 'photos', bytes: await sharp(pixels, {raw}).jpeg().toBuffer()};
}

async function measureDuration(work: () => Promise<unknown>): Promise<number> {
  const startedAt = Date.now();
  await work();
  return Date.now() - startedAt;
}

describe('deliverables at their limits', () => {
  /** A project of 2,000 records with a photo each. */
  let large: Fixture;
  let expectedPageCount: number;

  before(async () => {
    deployment = await startDeployment('deliverables');
    large = await createFixture(deployment);
    await repeatConcurrently(maxRecordCount, async () =>
      createRecord(large.agent, large.published, {
        photos: [{fieldKey: 'photos', bytes: await createPhoto()}],
      }),
    );
    const job = await waitForDeliverable(large, await queueDeliverable(large, 'pdf'));
    expectedPageCount = await countPages(large, job);
    assert.ok(expectedPageCount > 0);
    await waitUntilJobsEnd(deployment);
  });
  beforeEach(() => deployment.recover());
  after(() => deployment?.stop());

  test('2,000-record PDFs do not starve sync, mail or a small PDF', testOptions, async context => {
    const small = await createFixture(deployment);
    const load = new Load(small);
    context.after(() => load.abort());
    await load.waitForProgress(1);
    // Several, so that one is still waiting or running after the other work, also on a fast machine.
    const largeIds = [];
    while (largeIds.length < 5) {
      largeIds.push(await queueDeliverable(large, 'pdf'));
    }

    const [syncMs, mailMs, smallPdfMs] = await Promise.all([
      measureDuration(() => load.waitForProgress(4).then(() => load.finish())),
      measureDuration(async () => waitForMail(deployment, await queueInvitation(small))),
      measureDuration(async () => waitForDeliverable(small, await queueDeliverable(small, 'pdf'))),
    ]);

    const lastId = largeIds.at(-1)!;
    assert.notEqual((await getDeliverable(large, lastId)).status, 'done');
    const largeMs = await measureDuration(() => waitForDeliverable(large, lastId));
    context.diagnostic(
      `Sync ${syncMs} ms, mail ${mailMs} ms, small PDF ${smallPdfMs} ms; the large PDFs ran ${largeMs} ms longer`,
    );
    assert.deepEqual(load.failures, []);
    await load.assertNothingLost();
  });

  for (const processName of ['worker', 'mysql', 'redis'] as const) {
    test(
      `a PDF is complete after ${processName} is killed during it`,
      testOptions,
      async context => {
        const id = await queueDeliverable(large, 'pdf');
        await waitForDeliverable(large, id, 'running');
        await deployment[processName].kill();
        await deployment[processName].start();

        const durationMs = await measureDuration(() => waitForDeliverable(large, id));

        const job = await getDeliverable(large, id);
        const fileNames = await deployment.fileStore.listFiles(`${large.project.id}/deliverables`);
        assert.deepEqual(job.notes, []);
        assert.equal(await countPages(large, job), expectedPageCount);
        assert.equal(fileNames.filter(name => name.startsWith(id)).length, job.files.length);
        context.diagnostic(`Done ${durationMs} ms after the restart`);
      },
    );
  }

  for (const format of ['pdf', 'xlsx', 'kml'] as const) {
    test(`2,000 records fit in one ${format} deliverable`, testOptions, context =>
      runWithinMemory(context, deployment, async () => {
        const job = await waitForDeliverable(large, await queueDeliverable(large, format));
        assert.equal(job.recordCount, maxRecordCount);
      }),
    );
  }

  test('2,001 records are rejected', testOptions, async () => {
    await submitWithPendingPhotos(large, 0);
    const {error} = await requestDeliverable(large, 'xlsx');
    assert.deepEqual([error?.code, error?.count, error?.limit], ['too_many_records', 2001, 2000]);
  });

  test('a PDF takes 40,000 photos and rejects one more', testOptions, async context => {
    const fixture = await createFixture(deployment);
    await repeatConcurrently(maxRecordCount / 2, async () =>
      createRecord(fixture.agent, fixture.published, {
        photos: await Promise.all(Array.from({length: 40}, createNoisePhoto)),
      }),
    );
    await runWithinMemory(context, deployment, async () => {
      const id = await queueDeliverable(fixture, 'pdf');
      const durationMs = await measureDuration(() => waitForDeliverable(fixture, id));
      context.diagnostic(`Done ${durationMs} ms after it was queued`);
      const job = await getDeliverable(fixture, id);
      assert.equal(await countMatches(fixture, job, /\/Subtype \/Image\n/g), 40_000);

      await submitWithPendingPhotos(fixture, 1);
      const {error} = await requestDeliverable(fixture, 'pdf');
      assert.deepEqual(
        [error?.code, error?.count, error?.limit],
        ['too_many_photos', 40_001, 40_000],
      );
    });
  });
});
