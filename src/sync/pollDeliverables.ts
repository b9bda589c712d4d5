import {putChanged} from '../redux/entities/projectRows';
import type {UserSession} from '../redux/thunk';
import {ignoreAccessError} from './ignoreErrors';

export function listActiveJobIds({getState}: UserSession): string[] {
  const jobs = getState().entities.deliverableJobs.values();
  return jobs.filter(job => job.status === 'queued' || job.status === 'running').map(job => job.id);
}

/** Reads the status and progress of every unfinished job. */
export async function pollDeliverables(session: UserSession): Promise<void> {
  for (const id of listActiveJobIds(session)) {
    const job = await session.api.getDeliverable(id).catch(ignoreAccessError);
    await session.commit(transaction => {
      // The feed may have finished or removed the job while the response was in transit.
      if (!listActiveJobIds(session).includes(id)) {
        return;
      }
      if (job) {
        putChanged(transaction, 'deliverableJobs', id, job);
      } else {
        transaction.remove('deliverableJobs', id);
      }
    });
  }
}
