import type {Page} from '@playwright/test';
import {toChoices} from '../dev/seed/records';
import type {Team} from '../dev/seed/team';
import type {RecordInput} from '../src/types/api';
import {pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {publishPotholeTemplate, submitRecord, takePhoto} from './support/recordForm';
import {createPothole, getRecordCard, openRecord, updateRecord} from './support/records';
import {waitForServerRecord} from './support/server';
import {getSyncBanner} from './support/syncQueue';

/** The device submits "High" with a second photo offline, while the server copy becomes "Medium". */
async function openConflict(page: Page, team: Team, status: RecordInput['status']): Promise<void> {
  const template = await publishPotholeTemplate(team);
  const draft = await createPothole(team.agent, template, 'L', {status: 'draft'});
  await openRecord(page, 'Pothole · Low');
  await page.context().setOffline(true);
  await updateRecord(team.agent, draft, {status, values: {severity: toChoices('M')}});
  await pressButton(page, 'Edit');
  await page.getByRole('radio', {name: 'High'}).click();
  await takePhoto(page, 'Photos');
  await submitRecord(page);
  await pressButton(page, 'Back');
  await page.context().setOffline(false);
  await getRecordCard(page, /Pothole.*Conflict/).waitFor();
  await getSyncBanner(page).click();
  await page.getByRole('button', {name: 'Resolve'}).click();
}

async function keepCopy(page: Page, label: string): Promise<void> {
  await pressButton(page, label);
  await pressButton(page.getByRole('dialog'), label);
  await page.getByRole('heading', {name: 'Compare copies'}).waitFor({state: 'hidden'});
}

test('the conflict screen marks the values and photos that differ', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.agent);

  await openConflict(page, team, 'draft');

  await expect(page.getByRole('heading', {name: '2 differences'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Severity, This phone: High'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Severity, Server: Medium'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Only here'})).toHaveAccessibleName(/^Photo 2 of 2/);
});

test('"Keep mine" submits the copy of the device', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await openConflict(page, team, 'draft');

  await keepCopy(page, 'Keep mine');

  await pressButton(page, 'Back');
  await expect(getRecordCard(page, /^Pothole/)).toHaveAccessibleName(/High.*Submitted.*Synced/);
  expect((await waitForServerRecord(team)).photos).toHaveLength(2);
});

test('"Keep server" drops the copy of the device', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await openConflict(page, team, 'draft');

  await keepCopy(page, 'Keep server');

  await pressButton(page, 'Back');
  await expect(getRecordCard(page, /^Pothole/)).toHaveAccessibleName(/Medium.*Draft.*Synced/);
  expect((await waitForServerRecord(team)).photos).toHaveLength(1);
});

test('"Keep mine" opens a new draft when the server copy is locked', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.agent);
  await openConflict(page, team, 'submitted');

  await keepCopy(page, 'Keep mine');

  await expect(page.getByRole('heading', {name: 'Pothole · High'})).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getRecordCard(page, /High, Draft.*Synced/)).toBeVisible();
  await expect(getRecordCard(page, /Medium, No\. 1, Submitted.*Synced/)).toBeVisible();
});
