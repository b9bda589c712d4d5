import {setTimeout as sleep} from 'node:timers/promises';
import {selectAuthStatus, selectRecords, toAppError} from '../../src/redux';
import type {ErrorCode} from '../../src/types/entities';
import {getData} from '../seed/account';
import {addMember, createCatalog, publishTemplate} from '../seed/projects';
import {createRandom} from '../seed/random';
import {createUniqueTeam, startDevice, syncApps, type Cluster} from './cluster';
import * as deviceActions from './deviceActions';
import {FaultInjector, type FaultCounts} from './faults';
import {
  checkConvergence,
  checkDevice,
  checkPhotos,
  checkReviews,
  checkSaves,
  readServerState,
} from './invariants';
import {History} from './history';
import * as projectActions from './projectActions';
import * as recordActions from './recordActions';
import type {Action, Actor, Simulation} from './simulation';

const OPERATION_COUNT = 100;

/** The relative frequency of each action. */
const actionWeights: [Action, number][] = [
  [recordActions.openNewRecord, 5],
  [recordActions.openStoredRecord, 14],
  [recordActions.deleteDraft, 2],
  [recordActions.reviewSubmittedRecord, 10],
  [recordActions.toggleExclusion, 1],
  [recordActions.chooseCopy, 6],
  [projectActions.editCatalog, 2],
  [projectActions.editTemplate, 1],
  [projectActions.publishVersion, 2],
  [projectActions.changeMembership, 2],
  [projectActions.editSavedQuery, 1],
  [deviceActions.changeNetwork, 6],
  [deviceActions.requestSync, 2],
  [deviceActions.restartApp, 3],
  [deviceActions.setWrongClock, 1],
  [deviceActions.clearCache, 1],
  [deviceActions.signUserOut, 1],
];
const actions = actionWeights.flatMap(([action, weight]) => Array<Action>(weight).fill(action));

/** The actions that count as operations: each one is a write that the app confirms. */
const writeActions = new Set([
  recordActions.saveOpenForm,
  recordActions.deleteDraft,
  recordActions.reviewSubmittedRecord,
  recordActions.toggleExclusion,
  recordActions.chooseCopy,
  ...Object.values(projectActions),
]);

/** What a user may be told while faults are injected. The action then counts as not confirmed. */
const EXPECTED_ERROR_CODES: ErrorCode[] = [
  'device_storage_full',
  'offline',
  'timeout',
  'unavailable',
  'unexpected_response',
  'unauthorized',
  'already_member',
  'conflict',
  'invalid_transition',
  'forbidden',
  'not_found',
];

interface RunResult {
  operationCount: number;
  conflictCount: number;
  photoCount: number;
  faultCounts: FaultCounts;
}

async function createSimulation(cluster: Cluster, seed: number): Promise<Simulation> {
  const team = await createUniqueTeam(cluster);
  const projectId = team.project.id;
  const catalogId = await createCatalog(team.admin, projectId, 'Severity', {L: 'Low', H: 'High'});
  const {template} = await publishTemplate(team.admin, projectId, {
    name: 'Pothole',
    fields: [
      {key: 'note', label: 'Note', type: 'text'},
      {key: 'severity', label: 'Severity', type: 'list', catalogId},
      {key: 'photos', label: 'Photos', type: 'photo'},
    ],
  });
  // Faults have their own generator, since the order of requests varies between runs of a seed.
  const faults = new FaultInjector(createRandom(seed + 1_000_000));
  const history = new History();
  const names = ['admin', 'admin', 'supervisor', 'agent', 'agent', 'secondAgent'] as const;
  const actors = await Promise.all(
    names.map(async (name, index): Promise<Actor> => {
      const app = await startDevice(cluster, team[name]);
      const injectFaults = faults.createInterceptor();
      app.intercept = (request, forward) =>
        injectFaults(request, () => history.recordOutcome(request, forward));
      app.device.storage.failWrite = faults.failWrite;
      const isOnlyDevice = names.indexOf(name) === names.lastIndexOf(name);
      return {name: `${name} (device ${index})`, account: team[name], app, isOnlyDevice};
    }),
  );
  return {
    team,
    projectId,
    catalogId,
    templateId: template.id,
    actors,
    faults,
    history,
    random: createRandom(seed),
  };
}

function chooseAction({random}: Simulation, {app, openForm}: Actor): Action {
  if (selectAuthStatus(app.state) !== 'signedIn') {
    return deviceActions.signUserIn;
  }
  return openForm ? recordActions.saveOpenForm : random.pickItem(actions);
}

/** Advances the clock of every device. Requests are often still in flight afterwards. */
async function advanceClocks({actors, random}: Simulation): Promise<void> {
  const durationMs = random.pickItem([0, 0, 0, 1_000, 1_000, 5_000, 31_000]);
  await Promise.all(actors.map(({app}) => app.clock.advance(durationMs)));
  const isWaiting = random.nextNumber(0, 1) < 0.3;
  await (isWaiting
    ? Promise.all(actors.map(({app}) => app.waitUntilIdle()))
    : sleep(random.nextNumber(0, 3)));
}

async function runActions(
  simulation: Simulation,
): Promise<{operationCount: number; conflictCount: number}> {
  const conflictIds = new Set<string>();
  let operationCount = 0;
  while (operationCount < OPERATION_COUNT) {
    const actor = simulation.random.pickItem(simulation.actors);
    const action = chooseAction(simulation, actor);
    const isDone = await action(simulation, actor).catch(error => {
      if (!EXPECTED_ERROR_CODES.includes(toAppError(error).code)) {
        throw error;
      }
    });
    if (isDone) {
      operationCount += Number(writeActions.has(action));
      await advanceClocks(simulation);
    }
    for (const checked of simulation.actors) {
      checkDevice(simulation, checked);
      selectRecords(checked.app.state, simulation.projectId)
        .filter(record => record.syncState === 'conflict')
        .forEach(record => conflictIds.add(record.id));
    }
  }
  return {operationCount, conflictCount: conflictIds.size};
}

/** Syncs until a round changes nothing on any device. */
async function syncUntilStable({actors}: Simulation): Promise<void> {
  const listTables = () => actors.map(({app}) => app.state.entities);
  for (let isChanging = true; isChanging;) {
    const before = listTables();
    await syncApps(...actors.map(({app}) => app));
    isChanging = listTables().some((tables, index) => tables !== before[index]);
  }
}

/** Ends the faults, and restarts each app so that only what it stored is checked. */
async function endFaults(simulation: Simulation): Promise<void> {
  const {actors, faults, projectId, team} = simulation;
  faults.isEnabled = false;
  for (const actor of actors) {
    actor.app.device.network.setStatus({isConnected: true});
    await actor.app.launch();
    if (selectAuthStatus(actor.app.state) !== 'signedIn') {
      await deviceActions.signUserIn(simulation, actor);
    }
  }
  await syncUntilStable(simulation);
  if ((await getData(team.secondAgent.api.GET('/projects'))).projects.length === 0) {
    await addMember(team.admin, projectId, team.secondAgent, 'agent');
  }
  await syncUntilStable(simulation);
}

/** Runs six devices of a new team under faults, and rejects when an invariant does not hold. */
export async function runSimulation(cluster: Cluster, seed: number): Promise<RunResult> {
  const simulation = await createSimulation(cluster, seed);
  try {
    const counts = await runActions(simulation);
    await endFaults(simulation);
    const server = await readServerState(simulation);
    for (const actor of simulation.actors) {
      checkDevice(simulation, actor);
      checkConvergence(simulation, actor, server);
    }
    checkSaves(simulation, server);
    checkReviews(simulation);
    await checkPhotos(simulation, server, cluster.environment.FILES_DIRECTORY!);
    const photoCount = server.records.flatMap(record => record.photos).length;
    return {...counts, photoCount, faultCounts: simulation.faults.counts};
  } finally {
    simulation.actors.forEach(({app}) => app.kill());
  }
}
