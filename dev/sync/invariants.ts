import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {canSupervise, canViewRecord} from '../../src/domain/permissions';
import {selectProject, selectRecords, selectSignOutReason, selectSyncItems} from '../../src/redux';
import type {ChangePage, ServerRecord} from '../../src/types/api';
import {getData} from '../seed/account';
import {downloadFile} from '../seed/deliverables';
import {computeSha256} from '../seed/records';
import {getNote} from './history';
import type {Actor, Simulation} from './simulation';

type ServerState = Pick<
  ChangePage,
  | 'records'
  | 'templates'
  | 'templateVersions'
  | 'catalogs'
  | 'catalogItems'
  | 'savedQueries'
  | 'memberships'
>;

/** Holds after every step. */
export function checkDevice(
  {history, projectId}: Simulation,
  {name, app, isOnlyDevice}: Actor,
): void {
  assert.equal(selectSignOutReason(app.state), null, `${name} was signed out by a fault`);
  // Selectors are memoized per auth state, so a copy of it builds the list from the tables alone.
  assert.deepEqual(
    selectRecords(app.state, projectId),
    selectRecords({...app.state, auth: {...app.state.auth}}, projectId),
  );
  for (const {id, type, error} of app.state.entities.operations.values().flat()) {
    assert.ok(
      !(error && history.appliedOperationIds.has(id)),
      `${name} shows an applied ${type} as rejected (${error?.code})`,
    );
  }
  const conflict = selectRecords(app.state, projectId).find(
    record => record.syncState === 'conflict',
  );
  assert.ok(!(isOnlyDevice && conflict), `${name} has a false conflict on ${getNote(conflict)}`);
}

export async function readServerState({team, projectId}: Simulation): Promise<ServerState> {
  const pages: ChangePage[] = [];
  do {
    const params = {path: {id: projectId}, query: {since: pages.at(-1)?.cursor}};
    pages.push(await getData(team.admin.api.GET('/projects/{id}/changes', {params})));
  } while (pages.at(-1)?.hasMore);
  return {
    records: pages.flatMap(page => page.records),
    templates: pages.flatMap(page => page.templates),
    templateVersions: pages.flatMap(page => page.templateVersions),
    catalogs: pages.flatMap(page => page.catalogs),
    catalogItems: pages.flatMap(page => page.catalogItems),
    savedQueries: pages.flatMap(page => page.savedQueries),
    memberships: pages.flatMap(page => page.memberships),
  };
}

function indexById<Row extends {id: string}>(rows: Row[]): Record<string, Row> {
  return Object.fromEntries(rows.map(row => [row.id, row]));
}

/** The device holds exactly the server copies that its role can read, and has nothing left to send. */
export function checkConvergence(
  {projectId, catalogId}: Simulation,
  {name, app, account}: Actor,
  server: ServerState,
): void {
  const {entities} = app.state;
  const role = server.memberships.find(({userId}) => userId === account.user.id)?.role ?? 'agent';
  const expected = {
    role,
    records: indexById(
      server.records.filter(record => canViewRecord(role, account.user.id, record)),
    ),
    templates: indexById(server.templates),
    templateVersions: indexById(server.templateVersions),
    catalogs: indexById(server.catalogs),
    catalogItems: {
      [catalogId]: [...server.catalogItems].sort((left, right) => left.order - right.order),
    },
    savedQueries: indexById(canSupervise(role) ? server.savedQueries : []),
  };
  const getActual = (key: keyof typeof expected) =>
    key === 'role'
      ? selectProject(app.state, projectId)?.role
      : Object.fromEntries<unknown>(entities[key].entries());
  for (const key of Object.keys(expected) as (keyof typeof expected)[]) {
    // The name is part of both values, so that the diff shows it.
    assert.deepEqual({name, [key]: getActual(key)}, {name, [key]: expected[key]});
  }
  const pendingItems = selectSyncItems(app.state).filter(
    ({state}) => state !== 'conflict' && state !== 'rejected',
  );
  assert.deepEqual({name, pendingItems}, {name, pendingItems: []});
}

/** Every confirmed save is on the server, superseded by its user, or visible on a device. */
export function checkSaves({actors, history, projectId}: Simulation, server: ServerState): void {
  const localRecords = actors.flatMap(({app}) =>
    selectRecords(app.state, projectId).filter(record => record.syncState !== 'synced'),
  );
  const listHashes = ({photos}: Pick<ServerRecord, 'photos'>) => photos.map(photo => photo.sha256);
  for (const [note, form] of history.confirmedSaves) {
    const record = [...server.records, ...localRecords].find(
      candidate => getNote(candidate) === note,
    );
    assert.ok(
      record || history.supersededNotes.has(note),
      `The save ${note} of ${form.recordId} is lost`,
    );
    if (record?.id === form.recordId) {
      assert.deepEqual(
        {km: record.km, hashes: listHashes(record)},
        {km: form.km, hashes: listHashes(form)},
      );
    }
  }
  const versionIds = server.templateVersions.map(version => version.id);
  const codes = server.catalogItems.map(item => item.code);
  assert.deepEqual(
    history.confirmedVersionIds.filter(id => !versionIds.includes(id)),
    [],
    'A published version is lost',
  );
  assert.deepEqual(
    history.confirmedCodes.filter(code => !codes.includes(code)),
    [],
    'A catalog item is lost',
  );
}

export function checkReviews({history}: Simulation): void {
  for (const [operationId, note] of history.reviewedNotes) {
    assert.equal(
      note,
      history.seenNotes.get(operationId),
      'A review was applied to content that the reviewer did not see',
    );
  }
}

/** Each photo has one original in the file directory, with the hash that its record lists. */
export async function checkPhotos(
  {team: {admin}, projectId}: Simulation,
  server: ServerState,
  filesDirectory: string,
): Promise<void> {
  const photos = server.records.flatMap(record => record.photos);
  assert.equal(
    new Set(photos.map(photo => photo.id)).size,
    photos.length,
    'A photo is listed twice',
  );
  const filePaths = await readdir(path.join(filesDirectory, projectId), {recursive: true});
  for (const {id, remoteKey, sha256} of photos) {
    assert.ok(remoteKey, `Photo ${id} was never uploaded`);
    assert.equal(computeSha256(await downloadFile(admin, remoteKey)), sha256);
    assert.equal(
      filePaths.filter(filePath => path.parse(filePath).name === id).length,
      1,
      `Photo ${id} does not have one file`,
    );
  }
}
