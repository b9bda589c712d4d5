import type {
  CatalogInput,
  ExclusionInput,
  ProjectInput,
  RecordInput,
  ReportSettings,
  ReviewInput,
  RoleInput,
  SavedQueryInput,
  TemplateInput,
  TemplateVersionInput,
} from '../types/api';
import type {SyncError} from '../types/entities';

/** A write without its queue metadata. */
export type Write = {
  projectId: string;
  /** The queue that holds the write. A publish is in the queue of its template. */
  entityId: string;
  /** For a record, the updatedAt of the server copy that the user saw. */
  baseUpdatedAt?: string;
  /** The properties of `input` that the user did not edit, for which the server keeps its values. */
  keptKeys?: string[];
} & (
  | {type: 'saveProject'; input: ProjectInput}
  | {type: 'saveReportSettings'; input: ReportSettings}
  | {type: 'changeRole'; input: RoleInput}
  | {type: 'removeMember'}
  | {type: 'saveCatalog'; input: CatalogInput}
  | {type: 'saveTemplate'; input: TemplateInput}
  | {type: 'publishTemplate'; versionId: string; input: TemplateVersionInput}
  | {type: 'saveRecord'; input: Omit<RecordInput, 'updatedAt'>}
  | {type: 'deleteRecord'}
  | {type: 'reviewRecord'; input: Omit<ReviewInput, 'updatedAt'>}
  | {type: 'setExclusion'; input: ExclusionInput}
  | {type: 'saveQuery'; input: SavedQueryInput}
  | {type: 'deleteQuery'}
);

export type Operation = Write & {
  /** The operationId, sent as Idempotency-Key. */
  id: string;
  queuedAt: string;
  /** The rejection by the server. The operation is not sent again while this is set. */
  error?: SyncError;
};

export type OperationType = Operation['type'];
export type OperationOf<T extends OperationType> = Extract<Operation, {type: T}>;
