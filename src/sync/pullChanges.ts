import {toAppError} from '../api/errors';
import {selectSyncSummary} from '../redux/queue/selectors';
import {evictFetchedRecords} from '../redux/records/evictFetchedRecords';
import {removeServerCopy, storeRecord} from '../redux/records/serverCopies';
import type {UserSession} from '../redux/thunk';
import type {Operation} from '../storage/operations';
import type {ChangePage} from '../types/api';
import {ignoreNotFound} from './ignoreErrors';
import {trimRecordWindow} from './recordWindow';
import {storeChangePage} from './storeChangePage';

async function fetchPage(
  {api, getState}: UserSession,
  projectId: string,
): Promise<{page: ChangePage; isSnapshotStart: boolean}> {
  const {pendingRecordCount, pendingPhotoCount} = selectSyncSummary(getState(), projectId);
  const pendingCount = pendingRecordCount + pendingPhotoCount;
  const since = getState().entities.feeds.get(projectId)?.cursor;
  if (since !== undefined) {
    try {
      return {
        page: await api.listChanges(projectId, {since, pendingCount}),
        isSnapshotStart: false,
      };
    } catch (error) {
      if (toAppError(error).code !== 'cursor_expired') {
        throw error;
      }
    }
  }
  return {page: await api.listChanges(projectId, {pendingCount}), isSnapshotStart: true};
}

async function verifyRecords(
  {api, commit, getState}: UserSession,
  projectId: string,
): Promise<void> {
  for (const id of getState().entities.feeds.get(projectId)?.unverifiedIds ?? []) {
    const record = await api.getRecord(id).catch(ignoreNotFound);
    await commit(transaction => {
      const feed = transaction.get('feeds', projectId);
      if (!feed) {
        return;
      }
      if (record) {
        storeRecord(transaction, record);
      } else {
        removeServerCopy(transaction, id);
      }
      const unverifiedIds = feed.unverifiedIds?.filter(otherId => otherId !== id);
      transaction.put('feeds', projectId, {...feed, unverifiedIds});
    });
  }
}

async function pullAlignment(
  {api, commit, getState}: UserSession,
  projectId: string,
): Promise<void> {
  const {projects, alignments} = getState().entities;
  const alignmentId = projects.get(projectId)?.project.alignmentId;
  if (alignmentId !== alignments.get(projectId)?.id) {
    const alignment = alignmentId ? await api.getAlignment(projectId) : undefined;
    await commit(transaction =>
      alignment
        ? transaction.put('alignments', projectId, alignment)
        : transaction.remove('alignments', projectId),
    );
  }
}

/** Reads the change feed of a project to its end. */
export async function pullChanges(
  session: UserSession,
  projectId: string,
  unansweredOperations: Operation[],
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const {page, isSnapshotStart} = await fetchPage(session, projectId);
    await session.commit(transaction => {
      // The user may have deleted the project while the page was in transit.
      if (transaction.get('projects', projectId)) {
        storeChangePage(
          transaction,
          session,
          {projectId, isSnapshotStart, unansweredOperations},
          page,
        );
      }
    });
    if (page.records.length > 0) {
      await session.commit(transaction => trimRecordWindow(transaction, projectId, session.userId));
      await evictFetchedRecords(session);
    }
    hasMore = page.hasMore && session.getState().entities.projects.has(projectId);
  }
  await verifyRecords(session, projectId);
  await pullAlignment(session, projectId);
}
