import type {ProgressListener} from '../../api/fileApi';
import {getSharePath} from '../../storage/filePaths';
import type {
  DeliverableFile,
  DeliverableInput,
  DeliverableJob,
  DeliverablePreview,
  DeliverablePreviewRequest,
  ShareLink,
} from '../../types/api';
import {createOnlineThunk} from '../onlineThunk';
import {createSessionThunk, type AsyncThunk, type UserSession} from '../thunk';

async function storeJob(
  {commit}: UserSession,
  request: Promise<DeliverableJob>,
): Promise<DeliverableJob> {
  const job = await request;
  await commit(transaction => transaction.put('deliverableJobs', job.id, job));
  return job;
}

export function previewDeliverable(
  request: DeliverablePreviewRequest,
): AsyncThunk<DeliverablePreview> {
  return createOnlineThunk(request.projectId, ({api}) => api.previewDeliverable(request));
}

/** Repeating `input.id` returns the same job. The sync engine follows its status. */
export function createDeliverable(input: DeliverableInput): AsyncThunk<DeliverableJob> {
  return createOnlineThunk(input.projectId, session =>
    storeJob(session, session.api.createDeliverable(input)),
  );
}

export function retryDeliverable(id: string): AsyncThunk<DeliverableJob> {
  return createSessionThunk(session => storeJob(session, session.api.retryDeliverable(id)));
}

export function extendDeliverableLink(id: string): AsyncThunk<DeliverableJob> {
  return createSessionThunk(session => storeJob(session, session.api.extendDeliverableLink(id)));
}

export function revokeDeliverableLink(id: string): AsyncThunk<DeliverableJob> {
  return createSessionThunk(session => storeJob(session, session.api.revokeDeliverableLink(id)));
}

export function deleteDeliverable(id: string): AsyncThunk {
  return createSessionThunk(async ({api, commit}) => {
    await api.deleteDeliverable(id);
    await commit(transaction => transaction.remove('deliverableJobs', id));
  });
}

export function createFileLink(fileKey: string): AsyncThunk<ShareLink> {
  return createSessionThunk(({api}) => api.createFileLink(fileKey));
}

/** Downloads the file under its own name and resolves to the path to share. */
export function downloadDeliverableFile(
  file: DeliverableFile,
  onProgress?: ProgressListener,
): AsyncThunk<`cache/${string}`> {
  return createSessionThunk(async ({api, userId}) => {
    const path = getSharePath(userId, file.name);
    await api.downloadFile({key: file.key, path, onProgress});
    return path;
  });
}
