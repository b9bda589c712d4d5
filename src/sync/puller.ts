import {toAppError} from '../api/errors';
import {profileReceived} from '../redux/auth/slice';
import {isAccessError, listActiveOperations} from '../redux/queue/operations';
import {PULL_RETRY_KEY, queueActions} from '../redux/queue/slice';
import type {UserSession} from '../redux/thunk';
import type {Operation} from '../storage/operations';
import {pullChanges} from './pullChanges';
import {pullProjects} from './pullProjects';
import {canRead, isDue, runAttempt} from './retrySchedule';

/** Tracks what is out of date, and reads it. */
export interface Puller {
  markProjectStale(projectId: string): void;
  markProjectListStale(): void;
  markAllStale(): void;
  pull(): Promise<void>;
}

/** The server writes mail in the language of the profile. */
async function pushLanguage({api, authorizer, dispatch, getState}: UserSession): Promise<void> {
  const {auth, settings} = getState();
  const {language} = settings.values;
  if (language && language !== auth.user?.language) {
    const {displayName} = await api.getProfile();
    const user = await api.updateProfile({displayName, language});
    dispatch(profileReceived(user));
    await authorizer.storeUser(user);
  }
}

export function createPuller(
  session: UserSession,
  mayBeSent: (operation: Operation) => boolean,
): Puller {
  const staleProjectIds = new Set<string>();
  let isListStale = true;
  let areAllStale = true;

  function listUnansweredOperations(projectId: string): Operation[] {
    const queues = session.getState().entities.operations.values();
    return queues
      .flatMap(queue => listActiveOperations(queue)[0] ?? [])
      .filter(operation => operation.projectId === projectId && mayBeSent(operation));
  }

  async function pullList(): Promise<void> {
    isListStale = false;
    const previousProjects = session.getState().entities.projects;
    const projectIds = await pullProjects(session).catch(error => {
      isListStale = true;
      throw error;
    });
    const {projects, feeds} = session.getState().entities;
    for (const id of projectIds) {
      if (
        areAllStale ||
        !feeds.get(id)?.isLoaded ||
        projects.get(id) !== previousProjects.get(id)
      ) {
        staleProjectIds.add(id);
      }
    }
    areAllStale = false;
  }

  async function pullProject(projectId: string): Promise<void> {
    staleProjectIds.delete(projectId);
    const stored = session.getState().entities.projects.get(projectId);
    if (!stored || stored.isRemoved) {
      return;
    }
    try {
      await pullChanges(session, projectId, listUnansweredOperations(projectId));
    } catch (error) {
      staleProjectIds.add(projectId);
      // Only the project list decides that the membership has ended.
      if (!isAccessError(toAppError(error))) {
        throw error;
      }
      await pullList();
    }
  }

  async function pullStale(): Promise<void> {
    if (isListStale) {
      await pullList();
    }
    // One failing project does not hold back the others.
    const errors: unknown[] = [];
    for (const projectId of [...staleProjectIds]) {
      await pullProject(projectId).catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
    await pushLanguage(session);
    if (!session.signal.aborted) {
      session.dispatch(queueActions.pullCompleted(session.device.clock.now()));
    }
  }

  return {
    markProjectStale(projectId) {
      const stored = session.getState().entities.projects.get(projectId);
      staleProjectIds.add(projectId);
      isListStale ||= !stored || stored.isRemoved === true;
    },
    markProjectListStale() {
      isListStale = true;
    },
    markAllStale() {
      isListStale = true;
      areAllStale = true;
    },
    async pull() {
      const hasFailed = PULL_RETRY_KEY in session.getState().queue.retries;
      const isStale = isListStale || staleProjectIds.size > 0 || hasFailed;
      if (isStale && canRead(session) && isDue(session, PULL_RETRY_KEY)) {
        await runAttempt(session, PULL_RETRY_KEY, pullStale);
      }
    },
  };
}
