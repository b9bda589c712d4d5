import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startCluster} from './cluster';
import {createFaultCounts, FAULT_NAMES} from './faults';
import {runSimulation} from './runSimulation';

const runCount = Number(process.env.SYNC_RUN_COUNT ?? 4);
const firstSeed = Number(process.env.SYNC_FIRST_SEED ?? 1);
const instanceCount = Number(process.env.SYNC_INSTANCE_COUNT ?? 1);
const RUN_TIMEOUT_MS = 300_000;

test('devices lose nothing and converge under faults', async suite => {
  const cluster = await startCluster(instanceCount);
  suite.after(cluster.stop);
  const totals = createFaultCounts();

  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    await suite.test(`seed ${seed}`, {timeout: RUN_TIMEOUT_MS}, async run => {
      const {faultCounts, ...counts} = await runSimulation(cluster, seed);
      run.diagnostic(JSON.stringify({...counts, ...faultCounts}));
      FAULT_NAMES.forEach(name => (totals[name] += faultCounts[name]));
    });
  }

  suite.diagnostic(`Faults in all runs: ${JSON.stringify(totals)}`);
  assert.deepEqual(
    FAULT_NAMES.filter(name => totals[name] === 0),
    [],
    'A fault was never injected',
  );
});
