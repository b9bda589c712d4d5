import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {runSimulation} from '../sync/runSimulation';
import {type Deployment, startDeployment} from './deployment';
import {waitUntilJobsEnd} from './fixture';

const runCount = Number(process.env.SYNC_RUN_COUNT ?? 4);

describe('two API instances and two workers', () => {
  let deployment: Deployment;

  before(async () => {
    deployment = await startDeployment('scaleOut', 2);
  });
  after(() => deployment?.stop());

  for (let seed = 1; seed <= runCount; seed++) {
    test(`pass the sync simulation with seed ${seed}`, {timeout: 600_000}, async () => {
      await runSimulation(deployment, seed);
    });
  }

  test('share the jobs and end them all', async () => {
    await waitUntilJobsEnd(deployment);
    for (const url of deployment.workerMetricsUrls) {
      const metrics = await (await fetch(url)).text();
      assert.match(metrics, /^tramo_job_duration_seconds_count\{.*result="success"\}/m);
      assert.doesNotMatch(metrics, /result="failure"/);
    }
  });
});
