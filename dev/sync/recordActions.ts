import {
  canDeleteRecord,
  canEditRecord,
  canReviewRecord,
  canSupervise,
} from '../../src/domain/permissions';
import {
  autosaveRecordForm,
  deleteRecord,
  openRecordForm,
  resolveConflict,
  reviewRecord,
  saveRecord,
  selectCatalog,
  selectConflict,
  selectProject,
  selectRecords,
  selectTemplate,
  setRecordExclusion,
} from '../../src/redux';
import type {Role} from '../../src/types/api';
import type {ProjectRecord, RecordForm} from '../../src/types/entities';
import {createJpeg} from './cluster';
import {getNote} from './history';
import type {Action, Actor, Simulation} from './simulation';

/** Picks among the newest matches, so that devices often work on the same record. */
function pickRecord(
  {projectId, random}: Simulation,
  {app, account}: Actor,
  isMatch: (record: ProjectRecord, userId: string, role: Role) => boolean,
): ProjectRecord | undefined {
  const role = selectProject(app.state, projectId)?.role ?? 'agent';
  const records = selectRecords(app.state, projectId).filter(record =>
    isMatch(record, account.user.id, role),
  );
  return random.pickItem(records.slice(0, 3));
}

export const openNewRecord: Action = async ({projectId, templateId}, actor) => {
  const templateVersionId = selectTemplate(actor.app.state, templateId)?.currentVersionId;
  if (templateVersionId) {
    actor.openForm = await actor.app.dispatch(openRecordForm({projectId, templateVersionId}));
  }
  return templateVersionId !== undefined;
};

export const openStoredRecord: Action = async (simulation, actor) => {
  const record = pickRecord(simulation, actor, (candidate, userId) =>
    canEditRecord(userId, candidate),
  );
  if (record) {
    actor.openForm = await actor.app.dispatch(openRecordForm({recordId: record.id}));
  }
  return record !== undefined;
};

async function editForm(
  {catalogId, history, random}: Simulation,
  {app}: Actor,
  form: RecordForm,
): Promise<RecordForm> {
  const item = random.pickItem(selectCatalog(app.state, catalogId)?.items.slice(-2) ?? []);
  const photos = form.photos.filter(() => random.nextNumber(0, 1) > 0.2).slice(0, 5);
  for (let count = random.pickItem([0, 1, 2]); count > 0; count--) {
    photos.push(await app.capturePhoto(await createJpeg()));
  }
  const values = {
    note: {text: history.createUniqueText()},
    ...(item && {severity: {choices: [{code: item.code, label: item.label}]}}),
  };
  return {...form, values, photos, km: Math.round(random.nextNumber(0, 50_000)) / 1000};
}

export const saveOpenForm: Action = async (simulation, actor) => {
  const {app, openForm} = actor;
  if (!openForm) {
    return false;
  }
  const form = await editForm(simulation, actor, openForm);
  const mode = simulation.random.pickItem([
    'autosave',
    'draft',
    'draft',
    'submitted',
    'submitted',
  ] as const);
  await app.dispatch(mode === 'autosave' ? autosaveRecordForm(form) : saveRecord(form, mode));
  actor.openForm = undefined;
  simulation.history.confirmedSaves.set(getNote(form)!, form);
  simulation.history.supersededNotes.add(getNote(openForm));
  return true;
};

export const deleteDraft: Action = async (simulation, actor) => {
  const record = pickRecord(simulation, actor, (candidate, userId) =>
    canDeleteRecord(userId, candidate),
  );
  if (record) {
    await actor.app.dispatch(deleteRecord(record.id));
    simulation.history.supersededNotes.add(getNote(record));
  }
  return record !== undefined;
};

export const reviewSubmittedRecord: Action = async (simulation, actor) => {
  const record = pickRecord(
    simulation,
    actor,
    (candidate, userId, role) =>
      canReviewRecord(role, candidate) &&
      candidate.syncState !== 'conflict' &&
      // Editing after returning one's own record can truly conflict with another review.
      !(actor.isOnlyDevice && candidate.authorId === userId),
  );
  if (record) {
    const decision = simulation.random.pickItem(['approve', 'return', 'return'] as const);
    await actor.app.dispatch(reviewRecord(record, {decision, comment: 'Checked'}));
    const operation = actor.app.state.entities.operations.get(record.id)?.at(-1);
    simulation.history.seenNotes.set(operation?.id ?? '', getNote(record));
  }
  return record !== undefined;
};

export const toggleExclusion: Action = async (simulation, actor) => {
  const record = pickRecord(
    simulation,
    actor,
    ({status}, _userId, role) => canSupervise(role) && status !== 'draft',
  );
  if (record) {
    await actor.app.dispatch(
      setRecordExclusion(record.id, {excluded: !record.exclusionReason, reason: 'Duplicate'}),
    );
  }
  return record !== undefined;
};

export const chooseCopy: Action = async (simulation, actor) => {
  const record = pickRecord(simulation, actor, ({syncState}) => syncState === 'conflict');
  const conflict = record && selectConflict(actor.app.state, record.id);
  if (conflict) {
    const choice = simulation.random.pickItem(['mine', 'mine', 'server'] as const);
    await actor.app.dispatch(resolveConflict(conflict.mine.id, choice));
    if (choice === 'server' || !conflict.isServerLocked) {
      simulation.history.supersededNotes.add(
        getNote(choice === 'server' ? conflict.mine : conflict.server),
      );
    }
  }
  return conflict !== undefined;
};
