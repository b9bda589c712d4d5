import assert from 'node:assert/strict';
import type {TestContext} from 'node:test';
import type {Deployment} from './deployment';
import {waitUntilJobsEnd} from './fixture';

const maxPeakMiB = 400;

/** Runs `work` on a new API process and worker, and asserts the peak resident memory of each. */
export async function runWithinMemory(
  context: TestContext,
  deployment: Deployment,
  work: () => Promise<void>,
): Promise<void> {
  const servers = [deployment.api, deployment.worker];
  // A job that the kill interrupted would wait for the end of its lease.
  await waitUntilJobsEnd(deployment);
  await Promise.all(servers.map(server => server.kill().then(() => server.start())));
  await work();
  const peaks = await Promise.all(servers.map(server => server.getPeakMemoryMiB()));
  const summary = `Peak memory: API ${peaks[0]} MiB, worker ${peaks[1]} MiB`;
  context.diagnostic(summary);
  assert.ok(Math.max(...peaks) <= maxPeakMiB, `${summary}; the cap is ${maxPeakMiB} MiB`);
}
