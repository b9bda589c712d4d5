// Entities as screens see them: the server copy with queued operations and autosaved forms applied.
import type {
  Catalog,
  CatalogItem,
  FieldError,
  FieldValues,
  Language,
  LinearReference,
  Photo,
  ProblemCode,
  Project,
  QueryFilters,
  QuerySort,
  Role,
  ServerRecord,
} from './api';

/** Every code that a thunk can reject with. Each one has a translation. */
export type ErrorCode =
  | ProblemCode
  | 'offline'
  | 'timeout'
  /** The response did not come from the API, as behind a captive portal. */
  | 'unexpected_response'
  | 'device_storage_full'
  | 'device_storage_failed'
  | 'photo_file_missing'
  /** The server's `limit_exceeded` for a record: its chosen catalog items are too large. */
  | 'too_many_choices'
  /** Other pending work requires the entity that was to be discarded. */
  | 'has_dependents'
  | 'project_not_synced'
  | 'unknown';

export interface SyncError {
  code: ErrorCode;
  fieldErrors?: FieldError[];
}

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';
type UploadState = 'pending' | 'uploaded' | 'failed';

export type LocalPhotoPath = `documents/${string}`;

/** A photo or signature in a form. */
export interface FormPhoto extends Photo {
  /** Absent when the file is not on this device. */
  localUri?: LocalPhotoPath;
}

export interface RecordPhoto extends FormPhoto {
  uploadState: UploadState;
}

/** Before the first sync, `receivedAt` and `updatedAt` equal `createdAt`, and `sequence` is 0. */
export interface ProjectRecord extends ServerRecord {
  photos: RecordPhoto[];
  /** Stays `pending` until the photos from this device are uploaded too. */
  syncState: SyncState;
  /** Why the server rejected the last write. After `validation_failed` the record is editable. */
  syncError?: SyncError;
}

/** The editable content of a record. */
export interface RecordForm {
  recordId: string;
  projectId: string;
  templateVersionId: string;
  createdAt: string;
  values: FieldValues;
  km?: number;
  kmEnd?: number;
  linearReference?: LinearReference;
  photos: FormPhoto[];
  /** Text as typed, by input name. It is autosaved and never sent. */
  rawText: Record<string, string>;
}

/** The filters and order of a list of records. */
export interface RecordScope {
  filters: QueryFilters;
  sort: QuerySort;
}

/** The query on screen. `filters` may differ from those of the saved query it started from. */
export interface QueryDraft {
  filters: QueryFilters;
  savedQueryId?: string;
}

export interface RecordConflict {
  mine: ProjectRecord;
  server: ProjectRecord;
  /** "Keep mine" then saves the local content as a new draft. */
  isServerLocked: boolean;
}

export interface UserProject extends Project {
  role: Role;
  /** Absent until a project that was created on this device is synced. */
  membershipId?: string;
  /** The membership ended. The project stays listed while it has pending work. */
  isRemoved: boolean;
}

export interface CatalogWithItems extends Catalog {
  /** In insertion order, with deactivated items. */
  items: CatalogItem[];
}

export type SyncItemKind =
  | 'project'
  | 'membership'
  | 'catalog'
  | 'template'
  | 'record'
  | 'recordDeletion'
  | 'review'
  | 'exclusion'
  | 'savedQuery';

export type SyncItemState = 'waiting' | 'retrying' | 'blocked' | 'rejected' | 'conflict';

/** The pending work of one entity. */
export interface SyncItem {
  /** The id of the entity. */
  id: string;
  projectId: string;
  kind: SyncItemKind;
  title: string;
  km?: number;
  /** `blocked` waits for another item, such as the template of a record. */
  state: SyncItemState;
  error?: SyncError;
  /** With `retrying`, in milliseconds since the Unix epoch. */
  nextAttemptAt?: number;
  photoCount: number;
  pendingPhotoCount: number;
}

export interface SyncSummary {
  /** Items of every kind: the "unsynced" count. */
  pendingItemCount: number;
  pendingRecordCount: number;
  pendingPhotoCount: number;
  /** Autosaved forms that were neither saved nor submitted. They are not queued. */
  localRecordCount: number;
  conflictCount: number;
  rejectedCount: number;
  /** The first rejection, else the latest failure that will be retried. */
  errorCode?: ErrorCode;
  lastSyncAt?: number;
  isOnline: boolean;
  isSyncing: boolean;
  isWaitingForWifi: boolean;
}

/** A version from this device replaced `supersededVersion`, which someone else had published. */
export interface PublishNotice {
  templateId: string;
  projectId: string;
  version: number;
  supersededVersion: number;
}

export type PhotoQuality = 'high' | 'low';

export interface Settings {
  /** Null follows the device. */
  language: Language | null;
  photoQuality: PhotoQuality;
  isWifiOnly: boolean;
  hasSeenPrivacyNotice: boolean;
  /** The last known state of each permission. Absent until it is first read. */
  isCameraDenied?: boolean;
  isLocationDenied?: boolean;
}

export interface StorageUsage {
  /** Photos that exist only on this device. */
  pendingPhotoBytes: number;
  /** Uploaded photos and downloads, which `clearPhotoCache` removes. */
  cachedPhotoBytes: number;
  freeBytes: number;
}
