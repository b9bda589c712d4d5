import {AppError} from '../api/errors';
import {selectIsOnline} from './queue/selectors';
import {createSessionThunk, type ActiveSession, type AsyncThunk} from './thunk';

/** A thunk for a request about a project, which first sends a project that is still queued. */
export function createOnlineThunk<Result>(
  projectId: string,
  run: (session: ActiveSession) => Promise<Result>,
): AsyncThunk<Result> {
  return createSessionThunk(async session => {
    const isQueued = () => {
      const {projects, operations} = session.getState().entities;
      return !projects.has(projectId) && operations.has(projectId);
    };
    if (isQueued()) {
      await session.sync.syncNow();
    }
    if (isQueued() && selectIsOnline(session.getState())) {
      throw new AppError('project_not_synced', `Project ${projectId} has not reached the server`);
    }
    return run(session);
  });
}
