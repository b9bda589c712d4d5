import {generatePhoto} from '../dev/seed/photos';
import {reviewRecord, toChoices} from '../dev/seed/records';
import {fillInput, pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {publishPotholeTemplate, submitRecord} from './support/recordForm';
import {
  approveRecord,
  createPothole,
  getRecordCard,
  getServerRecord,
  openRecord,
  returnRecord,
  updateRecord,
} from './support/records';
import {waitUntilSynced} from './support/syncQueue';

test('acceptance 6: returning needs a comment, and the agent sees it', async ({
  team,
  openProjectAs,
}) => {
  const record = await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  const supervisorPage = await openProjectAs(team.supervisor);
  await openRecord(supervisorPage, 'Pothole · High');

  await returnRecord(supervisorPage, '  ');
  await expect(supervisorPage.getByRole('alert')).toHaveText('Write what needs to be corrected.');
  expect((await getServerRecord(team.agent, record.id)).status).toBe('submitted');

  await fillInput(supervisorPage, 'Comment', 'The photo is out of focus.');
  await pressButton(supervisorPage, 'Return record');
  const agentPage = await openProjectAs(team.agent);
  await openRecord(agentPage, 'Pothole · High, No. 1, Returned');
  await expect(agentPage.getByRole('alert')).toContainText('The photo is out of focus.');
});

test('acceptance 7: an approved record has no edit controls', async ({team, openProjectAs}) => {
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  const supervisorPage = await openProjectAs(team.supervisor);
  await openRecord(supervisorPage, 'Pothole · High');
  await approveRecord(supervisorPage);

  const agentPage = await openProjectAs(team.agent);
  await openRecord(agentPage, 'Pothole · High, No. 1, Approved');
  await expect(agentPage.getByText('This record is locked.')).toBeVisible();
  await expect(agentPage.getByRole('button', {name: /Edit|Submit|Delete/})).toHaveCount(0);
  await expect(agentPage.getByRole('textbox')).toHaveCount(0);
});

test('the author of a submitted record can neither edit nor review it', async ({
  team,
  openProjectAs,
}) => {
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  const page = await openProjectAs(team.agent);

  await openRecord(page, 'Pothole · High');

  await expect(page.getByRole('button', {name: /Edit|Approve|Return/})).toHaveCount(0);
});

test('a returned record reaches an open app without a refresh, at the top of the list', async ({
  team,
  openProjectAs,
}) => {
  const template = await publishPotholeTemplate(team);
  const older = await createPothole(team.agent, template, 'H');
  await createPothole(team.agent, template, 'L');
  const page = await openProjectAs(team.agent);
  await waitUntilSynced(page);

  await reviewRecord(team.supervisor, older, 'return', 'Add a closer photo.');

  const returnedCard = getRecordCard(page, /No\. 1, Returned.*Add a closer photo/);
  await expect(returnedCard).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Returned to you'})).toBeVisible();
  const newerBox = await getRecordCard(page, 'No. 2,').boundingBox();
  expect((await returnedCard.boundingBox())!.y).toBeLessThan(newerBox!.y);
});

test('each decision opens the next submitted record, and the last one the list', async ({
  team,
  openProjectAs,
}) => {
  const template = await publishPotholeTemplate(team);
  await createPothole(team.agent, template, 'L');
  await createPothole(team.secondAgent, template, 'H');
  const page = await openProjectAs(team.supervisor);

  await openRecord(page, 'Pothole · High');
  await approveRecord(page);
  await expect(page.getByRole('heading', {name: 'Pothole · Low'})).toBeVisible();
  await returnRecord(page, 'Wrong lane.');

  await expect(getRecordCard(page, /High, No\. 2, Approved.*Synced/)).toBeVisible();
  await expect(getRecordCard(page, /Low, No\. 1, Returned.*Synced/)).toBeVisible();
});

test('the history shows the comment and the values that a resubmission changed', async ({
  team,
  openProjectAs,
}) => {
  const record = await createPothole(team.agent, await publishPotholeTemplate(team), 'L');
  await reviewRecord(team.supervisor, record, 'return', 'This is deeper than Low.');
  const page = await openProjectAs(team.agent);
  await openRecord(page, 'Pothole · Low');

  await pressButton(page, 'Edit');
  await page.getByRole('radio', {name: 'High'}).click();
  await submitRecord(page);

  await expect(page.getByRole('listitem')).toHaveText([
    new RegExp(`^Created${team.agent.displayName}`),
    new RegExp(`^Submitted${team.agent.displayName}`),
    new RegExp(`^Returned${team.supervisor.displayName}.*This is deeper than Low`),
    /^Submitted again/,
  ]);
  await expect(page.getByRole('group', {name: 'Severity: from Low to High'})).toBeVisible();
});

test('approving a record with missing photos says how many were received', async ({
  team,
  openProjectAs,
}) => {
  const bytes = await generatePhoto('pothole', 1);
  const photos = Array.from({length: 7}, (_, index) => ({
    fieldKey: 'photos',
    bytes,
    isMissing: index >= 3,
  }));
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H', {photos});
  const page = await openProjectAs(team.supervisor);
  await openRecord(page, 'Pothole · High');
  await expect(page.getByText('3 of 7 photos received')).toBeVisible();

  await approveRecord(page);
  await expect(page.getByRole('dialog')).toContainText('3 of 7 photos received');
  await pressButton(page, 'Approve anyway');

  await expect(getRecordCard(page, /Approved.*Synced/)).toBeVisible();
});

test('a batch approval reports the result of each record', async ({team, openProjectAs}) => {
  const template = await publishPotholeTemplate(team);
  const stale = await createPothole(team.agent, template, 'L');
  const selected = await createPothole(team.agent, template, 'M');
  const unselected = await createPothole(team.agent, template, 'H');
  const page = await openProjectAs(team.supervisor);
  await pressButton(page, 'Approve several');
  await page.context().setOffline(true);
  await reviewRecord(team.admin, stale, 'return', 'Wrong lane.');

  await pressButton(page, 'Select all');
  await page.getByRole('checkbox', {name: 'Pothole · High'}).click();
  await pressButton(page, 'Approve (2)');
  await pressButton(page.getByRole('dialog', {name: 'Approve 2 records?'}), 'Approve');
  await expect(page.getByText('Approved, waiting to be sent')).toHaveCount(2);
  await page.context().setOffline(false);

  const results = page.getByRole('dialog', {name: '1 of 2 approved'});
  await expect(results).toContainText(
    /Pothole · LowNot approved\..*Pothole · MediumApprovedNo\. 2/,
  );
  expect((await getServerRecord(team.admin, selected.id)).status).toBe('approved');
  expect((await getServerRecord(team.admin, unselected.id)).status).toBe('submitted');
});

test('an excluded record leaves the list, and the filter finds it with its reason', async ({
  team,
  openProjectAs,
}) => {
  const template = await publishPotholeTemplate(team);
  await createPothole(team.agent, template, 'L');
  await createPothole(team.agent, template, 'H');
  const page = await openProjectAs(team.supervisor);
  await openRecord(page, 'Pothole · High');

  await pressButton(page, 'More actions');
  await page.getByRole('button', {name: 'Exclude record'}).click();
  await fillInput(page, 'Reason', 'Duplicate of No. 1');
  await pressButton(page, 'Exclude');
  await expect(page.getByRole('listitem').last()).toHaveText(/^Excluded.*Duplicate of No\. 1$/);
  await pressButton(page, 'Back');
  await expect(getRecordCard(page, /^Pothole/)).toHaveAccessibleName(/^Pothole · Low/);

  await page.getByRole('checkbox', {name: 'Excluded'}).click();
  await expect(getRecordCard(page, /^Pothole/)).toHaveAccessibleName(/High.*Submitted, Excluded/);
});

test('an offline approval of a record that changed meanwhile is rejected and explained', async ({
  team,
  openProjectAs,
}) => {
  const record = await createPothole(team.agent, await publishPotholeTemplate(team), 'L');
  const page = await openProjectAs(team.supervisor);
  await openRecord(page, 'Pothole · Low');
  await page.context().setOffline(true);
  await approveRecord(page);
  const returned = await reviewRecord(team.admin, record, 'return', 'Check the severity.');
  await updateRecord(team.agent, returned, {values: {severity: toChoices('H')}});

  await page.context().setOffline(false);

  await openRecord(page, /Pothole · High, No\. 1, Submitted.*Not accepted/);
  await expect(page.getByRole('alert')).toContainText('The record changed after you saw it');
  expect((await getServerRecord(team.admin, record.id)).status).toBe('submitted');
});
