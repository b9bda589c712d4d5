import type {DeliverableInput, DeliverableJob} from '../../src/types/api';
import {waitUntil} from '../backend/waitUntil';
import {type Account, getData} from './account';

/** Queues a deliverable and returns the job once it is done. */
export async function generateDeliverable(
  account: Account,
  input: DeliverableInput,
): Promise<DeliverableJob> {
  const {id} = await getData(account.api.POST('/deliverables', {body: input}));
  return waitUntil(`deliverable ${id} is done`, async () => {
    const job = await getData(account.api.GET('/deliverables/{id}', {params: {path: {id}}}));
    if (job.status === 'failed') {
      throw new Error(`Deliverable ${id} failed with ${job.error}`);
    }
    return job.status === 'done' && job;
  });
}

export async function downloadFile(account: Account, key: string): Promise<Buffer> {
  const content = await getData(
    account.api.GET('/files/{key}', {params: {path: {key}}, parseAs: 'arrayBuffer'}),
  );
  return Buffer.from(content);
}
