import type {Page} from '@playwright/test';
import {subDays} from 'date-fns';
import {publishTemplate} from '../dev/seed/projects';
import {createRecord, reviewRecord} from '../dev/seed/records';
import {getRoadPosition} from '../dev/seed/road';
import type {Team} from '../dev/seed/team';
import {toWallClock} from '../src/domain/timeZone';
import {rewriteChanges} from './support/changeFeed';
import {pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {openProject, signIn} from './support/navigation';
import {filterByOptions} from './support/queries';
import {publishPotholeTemplate} from './support/recordForm';
import {createPothole, getRecordCard} from './support/records';

/** High is approved and 20 days old. Medium is 10 days old and near it. Low has no coordinates. */
async function createThreeRecords(team: Team): Promise<void> {
  const template = await publishPotholeTemplate(team);
  const defineRecord = (km: number, ageInDays: number) => ({
    km,
    createdAt: subDays(Date.now(), ageInDays).toISOString(),
    values: {location: {position: getRoadPosition(km)}},
  });
  const high = await createPothole(team.agent, template, 'H', defineRecord(20, 20));
  await reviewRecord(team.supervisor, high, 'approve');
  await createPothole(team.agent, template, 'M', defineRecord(20.4, 10));
  await createPothole(team.secondAgent, template, 'L', {km: 30});
}

/** The list recycles its rows, so their order on the screen is not their order in the document. */
function listSeverities(page: Page): Promise<string[]> {
  return getRecordCard(page, /^Pothole/).evaluateAll(cards =>
    cards
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map(card => card.ariaLabel!.match(/· (\w+)/)![1]!),
  );
}

test('an agent sees only their own records', async ({team, openProjectAs}) => {
  await createThreeRecords(team);

  const page = await openProjectAs(team.secondAgent);

  await expect.poll(() => listSeverities(page)).toEqual(['Low']);
});

test('a row shows the title, status, km and a thumbnail', async ({team, openProjectAs}) => {
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H', {km: 12.345});

  const card = getRecordCard(await openProjectAs(team.supervisor), /^Pothole/);

  await expect(card).toContainText(/Pothole · High.*Submitted.*km 12\+345/);
  await expect(card.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('the template filter keeps the records of one template', async ({team, openProjectAs}) => {
  await createThreeRecords(team);
  const visit = await publishTemplate(team.admin, team.project.id, {
    name: 'Visit',
    fields: [{key: 'note', label: 'Note', type: 'text'}],
  });
  await createRecord(team.agent, visit, {values: {note: {text: 'Bridge'}}});
  const page = await openProjectAs(team.supervisor);

  await filterByOptions(page, 'Template', ['Visit']);

  await expect(getRecordCard(page, /, No\. \d/)).toHaveAccessibleName(/^Visit · Bridge/);
});

test('search finds records by their values', async ({team, openProjectAs}) => {
  await createThreeRecords(team);
  const page = await openProjectAs(team.supervisor);

  await page.getByRole('searchbox').pressSequentially('MEDIUM');

  await expect.poll(() => listSeverities(page)).toEqual(['Medium']);
});

test('"Clear filters" shows all records after a search without a match', async ({
  team,
  openProjectAs,
}) => {
  await createThreeRecords(team);
  const page = await openProjectAs(team.supervisor);
  await page.getByRole('searchbox').fill('guardrail');

  await pressButton(page, 'Clear filters');

  await expect.poll(() => listSeverities(page)).toEqual(['Low', 'Medium', 'High']);
});

test('focusing the search field scrolls the summary away, which leaves room for the keyboard', async ({
  team,
  openProjectAs,
}) => {
  await createThreeRecords(team);
  const page = await openProjectAs(team.supervisor);

  await page.getByRole('searchbox').click();

  await expect(page.getByText(team.project.roadName!, {exact: true})).not.toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeInViewport({ratio: 0.9});
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('the list sorts by km', async ({team, openProjectAs}) => {
  await createThreeRecords(team);
  const page = await openProjectAs(team.supervisor);

  await pressButton(page, 'Sort by: Newest first');
  await page.getByRole('radio', {name: 'Lowest km first'}).click();

  await expect.poll(() => listSeverities(page)).toEqual(['High', 'Medium', 'Low']);
});

test('the date filter takes a preset', async ({team, openProjectAs}) => {
  await createThreeRecords(team);
  const page = await openProjectAs(team.supervisor);

  await pressButton(page, 'Date');
  await page.getByRole('radio', {name: 'Last 7 days'}).click();

  await expect.poll(() => listSeverities(page)).toEqual(['Low']);
});

test('a start date turns a date preset into a range', async ({team, openProjectAs}) => {
  await createThreeRecords(team);
  const page = await openProjectAs(team.supervisor);
  await pressButton(page, 'Date');
  await page.getByRole('radio', {name: 'Last 7 days'}).click();

  await pressButton(page, 'Date: Last 7 days');
  await page.getByRole('button', {name: /^From: /}).click();
  const {date} = toWallClock(subDays(Date.now(), 15).getTime(), team.project.timeZone);
  await page.getByTestId('date-time-picker').fill(date);
  await page.getByRole('button', {name: 'Done'}).last().click();
  await pressButton(page, 'Close');
  await expect.poll(() => listSeverities(page)).toEqual(['Low', 'Medium']);
});

test('the map has the filters of the list, and a pin opens its record', async ({
  team,
  openProjectAs,
}) => {
  await createThreeRecords(team);
  const page = await openProjectAs(team.supervisor);
  await page.getByRole('checkbox', {name: /^Submitted/}).click();

  await pressButton(page, 'Show map');

  await expect(page.getByText('1 record has no coordinates')).toBeVisible();
  await page.getByTestId('map').getByRole('button').click();
  await expect(page.getByRole('heading', {name: 'Pothole · Medium'})).toBeVisible();
});

test('nearby pins form a cluster that zooms in when pressed', async ({team, openProjectAs}) => {
  const template = await publishPotholeTemplate(team);
  for (const km of [13, 13.3, 45]) {
    const values = {location: {position: getRoadPosition(km)}};
    await createPothole(team.agent, template, 'H', {km, values});
  }
  const page = await openProjectAs(team.supervisor);
  await pressButton(page, 'Show map');

  await pressButton(page, 'Group of 2 records');

  await expect(page.getByRole('button', {name: 'km 13+000'})).toBeInViewport();
  await expect(page.getByRole('button', {name: 'km 13+300'})).toBeInViewport();
});

test('records that the change feed leaves out are paged in from the server', async ({
  team,
  openDevice,
}) => {
  await createThreeRecords(team);
  const page = await openDevice();
  const windowStart = subDays(Date.now(), 1).getTime();
  await rewriteChanges(page, ({records}) => ({
    records: records.filter(record => Date.parse(record.createdAt) > windowStart),
    hasOlderRecords: true,
  }));

  await signIn(page, team.supervisor);
  await openProject(page, team.project.name);

  await expect.poll(() => listSeverities(page)).toEqual(['Low', 'Medium', 'High']);
});
