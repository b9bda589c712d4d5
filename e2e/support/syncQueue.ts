import type {Locator, Page} from '@playwright/test';
import {createOperationParams, getData} from '../../dev/seed/account';
import type {Team} from '../../dev/seed/team';
import {startRecord, submitRecord, takePhoto} from './recordForm';

/** Submits a record of `publishPotholeTemplate` with one photo. */
export async function submitPothole(page: Page, severity: string): Promise<void> {
  await startRecord(page, 'Pothole');
  await page.getByRole('radio', {name: severity}).click();
  await takePhoto(page, 'Photos');
  await submitRecord(page);
}

export async function removeAgent({admin, agent}: Team): Promise<void> {
  const {projects} = await getData(agent.api.GET('/projects'));
  const params = createOperationParams(projects[0]!.membershipId);
  await getData(admin.api.DELETE('/memberships/{id}', {params}));
}

export function getSyncBanner(page: Page): Locator {
  return page.getByRole('button', {name: /^Sync status/});
}

/** Waits until the open project has nothing pending. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await getSyncBanner(page).getByText('Everything is up to date').waitFor({timeout: 60_000});
}
