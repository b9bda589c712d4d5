import isDeepEqual from 'fast-deep-equal';
import type {Table} from '../../storage/table';
import type {Rows, TableName, Tables} from '../../storage/tables';
import type {Transaction} from '../../storage/transaction';
import type {Membership, Project} from '../../types/api';

/** The tables whose rows have a projectId. */
const PROJECT_ROW_TABLES = [
  'memberships',
  'savedQueries',
  'deliverableJobs',
  'fetchedRecords',
  'records',
  'localPhotos',
  'catalogs',
  'templates',
  'publishNotices',
] as const;

/** Skips an equal row, which saves a write and keeps the reference that screens compare. */
export function putChanged<Name extends TableName>(
  transaction: Transaction,
  table: Name,
  id: string,
  row: Rows[Name],
): void {
  if (!isDeepEqual(transaction.get(table, id), row)) {
    transaction.put(table, id, row);
  }
}

export function storeProject(transaction: Transaction, project: Project): void {
  const stored = transaction.get('projects', project.id);
  if (stored) {
    putChanged(transaction, 'projects', project.id, {...stored, project});
  }
}

/** Also updates the role in the project, when the membership is the user's own. */
export function storeMembership(transaction: Transaction, membership: Membership): void {
  const {id, projectId, role, status} = membership;
  putChanged(transaction, 'memberships', id, membership);
  const stored = transaction.get('projects', projectId);
  if (stored?.membershipId === id) {
    putChanged(transaction, 'projects', projectId, {
      ...stored,
      role,
      ...(status === 'removed' && {isRemoved: true}),
    });
  }
}

export function listProjectRows<Row extends {projectId: string}>(
  table: Table<Row>,
  projectId: string,
): Row[] {
  return table.values().filter(row => row.projectId === projectId);
}

export function removeProjectRows(
  transaction: Transaction,
  table: (typeof PROJECT_ROW_TABLES)[number],
  projectId: string,
): void {
  for (const [id, row] of transaction.tables[table].entries()) {
    if (row.projectId === projectId) {
      transaction.remove(table, id);
    }
  }
}

/** The entities of the project that have a queued operation or an autosaved form. */
export function listEditedIds({operations, forms}: Tables, projectId: string): string[] {
  return [
    ...operations.keys().filter(id => operations.get(id)?.[0]?.projectId === projectId),
    ...forms.keys().filter(id => forms.get(id)?.form.projectId === projectId),
  ];
}

/** Removes every row of the project, pending work included. */
export function removeProject(transaction: Transaction, projectId: string): void {
  const {tables} = transaction;
  for (const id of listEditedIds(tables, projectId)) {
    transaction.remove('operations', id);
    transaction.remove('forms', id);
  }
  for (const catalog of listProjectRows(tables.catalogs, projectId)) {
    transaction.remove('catalogItems', catalog.id);
  }
  for (const version of tables.templateVersions.values()) {
    if (tables.templates.get(version.templateId)?.projectId === projectId) {
      transaction.remove('templateVersions', version.id);
    }
  }
  for (const table of PROJECT_ROW_TABLES) {
    removeProjectRows(transaction, table, projectId);
  }
  for (const table of ['projects', 'feeds', 'alignments'] as const) {
    transaction.remove(table, projectId);
  }
}
