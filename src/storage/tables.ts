import type {
  Alignment,
  Catalog,
  CatalogItem,
  DeliverableJob,
  Membership,
  ProjectAccess,
  SavedQuery,
  ServerRecord,
  Template,
  TemplateVersion,
} from '../types/api';
import type {LocalPhotoPath, PublishNotice, RecordForm, SyncError} from '../types/entities';
import type {Operation} from './operations';
import {Table, type TableChange} from './table';

export interface StoredProject extends ProjectAccess {
  isRemoved?: boolean;
}

export interface Snapshot {
  /** Stored entities that the snapshot has not listed yet. Those left at its end are stale. */
  unconfirmedIds: string[];
  /** The database was restored, so the device may hold newer copies than the server. */
  isRestore: boolean;
}

/** The position of the device in the change feed of one project. */
export interface Feed {
  cursor?: string;
  epoch?: string;
  /** A first snapshot has been read to its end. */
  isLoaded?: boolean;
  hasOlderRecords?: boolean;
  snapshot?: Snapshot;
  /** Records that the last snapshot omitted, and that stay until the server says they are gone. */
  unverifiedIds?: string[];
  /** Unanswered operations whose entity has been pulled since: their response may be stale. */
  overtakenOperationIds?: string[];
}

export interface StoredForm {
  form: RecordForm;
  baseUpdatedAt?: string;
}

/** The photo files of one record. Each is uploaded while the server copy lacks its remoteKey. */
export interface LocalPhotos {
  projectId: string;
  paths: Record<string, LocalPhotoPath>;
  /** Rejected uploads, by photo id. */
  errors?: Record<string, SyncError>;
}

/** The row type of each table. A row is keyed by its id unless a comment says otherwise. */
export interface Rows {
  projects: StoredProject;
  memberships: Membership;
  catalogs: Catalog;
  /** By catalog id. */
  catalogItems: CatalogItem[];
  templates: Template;
  templateVersions: TemplateVersion;
  records: ServerRecord;
  savedQueries: SavedQuery;
  deliverableJobs: DeliverableJob;
  /** By project id. */
  alignments: Alignment;
  /** By project id. */
  feeds: Feed;
  /** The queue of an entity, oldest first, by entity id. Never empty. */
  operations: Operation[];
  /** Autosaves, by record id. */
  forms: StoredForm;
  /** By record id. */
  localPhotos: LocalPhotos;
  /** By template id. */
  publishNotices: PublishNotice;
  /** Records outside the stored window, which `evictFetchedRecords` frees. */
  fetchedRecords: ServerRecord;
  /** Forms as they were opened or last saved, by record id. */
  openForms: StoredForm;
}

export type TableName = keyof Rows;
export type Tables = {readonly [Name in TableName]: Table<Rows[Name]>};

export interface RowChange extends TableChange<unknown> {
  table: TableName;
}

/** Tables that last only as long as the sign-in and the process. */
export const MEMORY_TABLES: readonly TableName[] = ['fetchedRecords', 'openForms'];

export const emptyTables: Tables = {
  projects: Table.empty,
  memberships: Table.empty,
  catalogs: Table.empty,
  catalogItems: Table.empty,
  templates: Table.empty,
  templateVersions: Table.empty,
  records: Table.empty,
  savedQueries: Table.empty,
  deliverableJobs: Table.empty,
  alignments: Table.empty,
  feeds: Table.empty,
  operations: Table.empty,
  forms: Table.empty,
  localPhotos: Table.empty,
  publishNotices: Table.empty,
  fetchedRecords: Table.empty,
  openForms: Table.empty,
};

export function isTableName(name: string): name is TableName {
  return name in emptyTables;
}

/** Keeps the reference of every table and row that `changes` do not name. */
export function applyChanges(tables: Tables, changes: RowChange[]): Tables {
  const result: Record<TableName, Table<unknown>> = {...tables};
  for (const name of new Set(changes.map(change => change.table))) {
    result[name] = result[name].withChanges(changes.filter(change => change.table === name));
  }
  return result as Tables;
}
