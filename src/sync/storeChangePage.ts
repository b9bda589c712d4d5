import {mergeCatalogItems} from '../redux/catalogs/catalogItems';
import {putChanged, storeMembership, storeProject} from '../redux/entities/projectRows';
import {removeServerCopy, storeRecord} from '../redux/records/serverCopies';
import type {UserSession} from '../redux/thunk';
import type {Operation} from '../storage/operations';
import type {Transaction} from '../storage/transaction';
import type {CatalogItem, ChangePage, ServerRecord, Tombstone} from '../types/api';
import {getCatalogItemId, retryRecordsWithoutDefinition} from './resendDefinitions';
import {resendRecord} from './resendRecord';
import {beginSnapshot, finishSnapshot} from './snapshot';

const ROW_TABLES = [
  'catalogs',
  'templates',
  'templateVersions',
  'savedQueries',
  'deliverableJobs',
] as const;

const tableByTombstoneEntity = {
  membership: 'memberships',
  savedQuery: 'savedQueries',
  deliverableJob: 'deliverableJobs',
} as const;

interface PageRequest {
  projectId: string;
  /** The request had no cursor. */
  isSnapshotStart: boolean;
  /** Queued operations that the server may have applied although no response was stored. */
  unansweredOperations: Operation[];
}

function storeCatalogItems(transaction: Transaction, items: CatalogItem[]): void {
  for (const catalogId of new Set(items.map(item => item.catalogId))) {
    const storedItems = transaction.get('catalogItems', catalogId) ?? [];
    const changes = items.filter(item => item.catalogId === catalogId);
    putChanged(
      transaction,
      'catalogItems',
      catalogId,
      mergeCatalogItems(catalogId, storedItems, changes),
    );
  }
}

/** An upload can finish while the page is in transit. Its photo must not become pending again. */
function keepRemoteKeys(record: ServerRecord, stored: ServerRecord | undefined): ServerRecord {
  if (!stored) {
    return record;
  }
  const photos = record.photos.map(photo => {
    const remoteKey = photo.remoteKey ?? stored.photos.find(({id}) => id === photo.id)?.remoteKey;
    return remoteKey === photo.remoteKey ? photo : {...photo, remoteKey};
  });
  return {...record, photos};
}

/** The restored copy replaces the stored one even when it is older. */
function storeRestoredRecord(
  transaction: Transaction,
  {device, userId}: UserSession,
  record: ServerRecord,
): void {
  const stored = transaction.get('records', record.id);
  putChanged(transaction, 'records', record.id, record);
  if (stored?.authorId === userId && Date.parse(stored.updatedAt) > Date.parse(record.updatedAt)) {
    resendRecord(transaction, stored, record, device.clock.now());
  }
}

function storeTombstone(transaction: Transaction, {entity, id}: Tombstone): void {
  if (entity === 'record') {
    removeServerCopy(transaction, id);
  } else {
    transaction.remove(tableByTombstoneEntity[entity], id);
  }
}

function collectEntityIds(page: ChangePage): Set<string | undefined> {
  const rows = ([...ROW_TABLES, 'memberships', 'records', 'tombstones'] as const).flatMap<{
    id: string;
  }>(table => page[table]);
  return new Set([
    page.project?.id,
    ...rows.map(row => row.id),
    ...page.catalogItems.flatMap(item => [item.catalogId, getCatalogItemId(item)]),
  ]);
}

/** Stores the server copies of a page together with its cursor. */
export function storeChangePage(
  transaction: Transaction,
  session: UserSession,
  request: PageRequest,
  page: ChangePage,
): void {
  const {projectId} = request;
  const feed = transaction.get('feeds', projectId);
  const snapshot = request.isSnapshotStart
    ? beginSnapshot(transaction, projectId, page.epoch)
    : feed?.snapshot;

  if (page.project) {
    storeProject(transaction, page.project);
  }
  for (const table of ROW_TABLES) {
    page[table].forEach(row => putChanged(transaction, table, row.id, row));
  }
  page.memberships.forEach(membership => storeMembership(transaction, membership));
  storeCatalogItems(transaction, page.catalogItems);
  if (page.templateVersions.length > 0 || page.catalogItems.length > 0) {
    retryRecordsWithoutDefinition(transaction, projectId);
  }
  const restoredIds = new Set(snapshot?.isRestore ? snapshot.unconfirmedIds : []);
  for (const record of page.records) {
    if (restoredIds.delete(record.id)) {
      storeRestoredRecord(transaction, session, record);
    } else {
      storeRecord(transaction, keepRemoteKeys(record, transaction.get('records', record.id)));
    }
  }
  page.tombstones.forEach(tombstone => storeTombstone(transaction, tombstone));

  const pulledIds = collectEntityIds(page);
  const remaining = snapshot && {
    ...snapshot,
    unconfirmedIds: snapshot.unconfirmedIds.filter(id => !pulledIds.has(id)),
  };
  const hasOlderRecords = page.hasOlderRecords ?? feed?.hasOlderRecords ?? false;
  const unverifiedIds =
    remaining && !page.hasMore
      ? finishSnapshot(transaction, session, projectId, remaining)
      : (feed?.unverifiedIds ?? []);
  const overtakenOperationIds = request.unansweredOperations
    .filter(
      ({id, entityId}) =>
        snapshot || pulledIds.has(entityId) || feed?.overtakenOperationIds?.includes(id),
    )
    .map(({id}) => id);
  putChanged(transaction, 'feeds', projectId, {
    cursor: page.cursor,
    epoch: page.epoch,
    isLoaded: feed?.isLoaded === true || !page.hasMore,
    hasOlderRecords,
    overtakenOperationIds,
    unverifiedIds,
    ...(remaining && page.hasMore && {snapshot: remaining}),
  });
}
