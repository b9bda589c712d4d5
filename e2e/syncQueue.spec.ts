import type {Page} from '@playwright/test';
import {addMember} from '../dev/seed/projects';
import type {Team} from '../dev/seed/team';
import {pressButton} from './support/controls';
import {readDeviceActivity} from './support/device';
import {expect, test} from './support/fixtures';
import {publishPotholeTemplate} from './support/recordForm';
import {getRecordCard} from './support/records';
import {fetchSnapshot} from './support/server';
import {getSyncBanner, removeAgent, submitPothole, waitUntilSynced} from './support/syncQueue';

test.beforeEach(({team}) => publishPotholeTemplate(team));

/** Leaves the agent's device with one record that the server rejected. */
async function submitAfterRemoval(page: Page, team: Team): Promise<void> {
  await waitUntilSynced(page);
  await page.context().setOffline(true);
  await submitPothole(page, 'High');
  await removeAgent(team);
  await page.context().setOffline(false);
  await expect(getSyncBanner(page)).toContainText('You are no longer a member');
}

test('the banner counts pending records and photos', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await waitUntilSynced(page);
  await page.context().setOffline(true);
  await submitPothole(page, 'High');
  await expect(getSyncBanner(page)).toContainText('1 record, 1 photo pending');
});

test('a removed agent exports the pending work', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await submitAfterRemoval(page, team);
  await getSyncBanner(page).click();
  await pressButton(page, 'Export unsent work');
  await expect
    .poll(() => readDeviceActivity(page))
    .toMatchObject({sharedFiles: [{mimeType: 'application/zip'}]});
});

test('inviting a removed agent again resumes the queue', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await submitAfterRemoval(page, team);
  await addMember(team.admin, team.project.id, team.agent, 'agent');
  await waitUntilSynced(page);
  await expect(getRecordCard(await openProjectAs(team.supervisor), 'Pothole')).toBeVisible();
});

test('Retry sends a failed record without waiting for the back-off', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.agent);
  await page.route('**/records/*', route => route.abort());
  await submitPothole(page, 'High');
  await getSyncBanner(page).click();
  await expect(page.getByText(/Next try at \d\d:\d\d/)).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', {name: 'Retry: Pothole'}).click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test('a failed photo upload stays pending in the banner', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await page.route('**/records/*/photos*', route => route.abort());

  await submitPothole(page, 'High');

  await expect(getSyncBanner(page)).toContainText(/1 photo pending.*No answer from the server/);
  const [record] = (await fetchSnapshot(team)).records;
  expect(record?.photos.map(photo => photo.remoteKey)).toEqual([undefined]);
});
