import {
  listEditedIds,
  listProjectRows,
  putChanged,
  removeProject,
  removeProjectRows,
} from '../redux/entities/projectRows';
import {hasPendingWork} from '../redux/photos/pendingPhotos';
import {removeServerCopy} from '../redux/records/serverCopies';
import type {UserSession} from '../redux/thunk';
import type {StoredProject} from '../storage/tables';
import type {Transaction} from '../storage/transaction';
import {resendProject} from './resendDefinitions';
import {resendRecord} from './resendRecord';

/** Keeps only the user's pending work, and the templates and catalogs that show it. */
function revokeAccess(
  transaction: Transaction,
  {device, userId}: UserSession,
  stored: StoredProject,
  epoch: string,
): void {
  const {tables} = transaction;
  const projectId = stored.project.id;
  const isRestore = (tables.feeds.get(projectId)?.epoch ?? epoch) !== epoch;
  const isLostByOwner = isRestore && stored.project.ownerId === userId;
  const records = listProjectRows(tables.records, projectId);
  const ownRecords = records.filter(record => record.authorId === userId);
  // A restore may have lost the project, so that this device holds the only copy of its records.
  const lostRecords = isRestore ? ownRecords : [];
  const keptRecords = new Set(ownRecords.filter(({id}) => hasPendingWork(tables, id)));
  if (
    !isLostByOwner &&
    lostRecords.length === 0 &&
    keptRecords.size === 0 &&
    listEditedIds(tables, projectId).length === 0
  ) {
    removeProject(transaction, projectId);
    return;
  }
  lostRecords.forEach(record => resendRecord(transaction, record, undefined, device.clock.now()));
  records
    .filter(record => !keptRecords.has(record))
    .forEach(({id}) => removeServerCopy(transaction, id));
  for (const table of [
    'memberships',
    'savedQueries',
    'deliverableJobs',
    'fetchedRecords',
  ] as const) {
    removeProjectRows(transaction, table, projectId);
  }
  transaction.remove('feeds', projectId);
  if (isLostByOwner) {
    resendProject(transaction, stored.project, device.clock.now());
  } else {
    putChanged(transaction, 'projects', projectId, {...stored, isRemoved: true});
  }
}

/** Stores the project list. Resolves to the ids of the projects that the user can read. */
export async function pullProjects(session: UserSession): Promise<string[]> {
  const {projects, epoch} = await session.api.listProjects();
  const projectIds = projects.map(({project}) => project.id);
  await session.commit(transaction => {
    for (const access of projects) {
      putChanged(transaction, 'projects', access.project.id, access);
    }
    for (const [projectId, stored] of transaction.tables.projects.entries()) {
      if (!projectIds.includes(projectId)) {
        revokeAccess(transaction, session, stored, epoch);
      }
    }
  });
  return projectIds;
}
