import assert from 'node:assert/strict';
import type {TestContext} from 'node:test';
import type {Deployment} from './deployment';
import {waitUntilJobsEnd} from './fixture';

export interface MemoryCaps {
  apiMiB: number;
  workerMiB: number;
}

const defaultCaps: MemoryCaps = {apiMiB: 400, workerMiB: 400};

/** Runs `work` on new processes, and asserts that their peak resident memory stays within the caps. */
export async function runWithinMemory(
  context: TestContext,
  deployment: Deployment,
  work: () => Promise<void>,
  caps: Partial<MemoryCaps> = {},
): Promise<void> {
  const {api, worker} = deployment;
  const {apiMiB, workerMiB} = {...defaultCaps, ...caps};
  // A job that the kill interrupted would wait for the end of its lease.
  await waitUntilJobsEnd(deployment);
  await Promise.all([api, worker].map(server => server.kill().then(() => server.start())));
  await work();
  const [apiPeak, workerPeak] = await Promise.all([
    api.getPeakMemoryMiB(),
    worker.getPeakMemoryMiB(),
  ]);
  context.diagnostic(`Peak memory: API ${apiPeak} MiB, worker ${workerPeak} MiB`);
  assert.ok(apiPeak <= apiMiB, `The API used ${apiPeak} MiB, over the cap of ${apiMiB}`);
  assert.ok(
    workerPeak <= workerMiB,
    `The worker used ${workerPeak} MiB, over the cap of ${workerMiB}`,
  );
}
