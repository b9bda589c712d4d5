import {type Account, getData} from '../../dev/seed/account';

/** Pulls the change feed as a device of `account` that has `pendingCount` pending operations. */
export async function reportPendingCount(
  account: Account,
  projectId: string,
  pendingCount: number,
): Promise<void> {
  const params = {path: {id: projectId}, query: {pendingCount}};
  await getData(account.api.GET('/projects/{id}/changes', {params}));
}
