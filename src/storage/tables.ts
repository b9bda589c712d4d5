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
  /** Records that were read online and are outside the stored window. */
  fetchedRecords: ServerRecord;
  /** Forms as they were opened or last saved, by record id. */
  openForms: StoredForm;
}

export type TableName = keyof Rows;
export type Table<Row> = Readonly<Record<string, Row>>;
export type Tables = {readonly [Name in TableName]: Table<Rows[Name]>};

/** Stores a row, or removes it when `row` is undefined. */
export interface RowChange {
  table: TableName;
  id: string;
  row: unknown;
}

/** Tables that last only as long as the sign-in and the process. */
export const MEMORY_TABLES: readonly TableName[] = ['fetchedRecords', 'openForms'];

export const emptyTables: Tables = {
  projects: {},
  memberships: {},
  catalogs: {},
  catalogItems: {},
  templates: {},
  templateVersions: {},
  records: {},
  savedQueries: {},
  deliverableJobs: {},
  alignments: {},
  feeds: {},
  operations: {},
  forms: {},
  localPhotos: {},
  publishNotices: {},
  fetchedRecords: {},
  openForms: {},
};

/** Copies each changed table once, and keeps the reference of every other table and row. */
export function applyChanges(tables: Tables, changes: RowChange[]): Tables {
  const changedTables: Partial<Record<TableName, Record<string, unknown>>> = {};
  for (const {table, id, row} of changes) {
    const rows = (changedTables[table] ??= {...tables[table]});
    if (row === undefined) {
      delete rows[id];
    } else {
      rows[id] = row;
    }
  }
  return {...tables, ...changedTables} as Tables;
}
