import type {Page} from '@playwright/test';
import {subDays} from 'date-fns';
import {getSheet, pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {openTab} from './support/navigation';
import {getCount} from './support/queries';
import {waitUntilSynced} from './support/syncQueue';
import {ACTIVITIES, createWorkHistory} from './support/workHistory';

/** The lists are virtualized, so this device is tall enough to show every row. */
const TALL_DEVICE = {viewport: {width: 390, height: 1200}};

let page: Page;

test.beforeEach(async ({team, openProjectAs}) => {
  await createWorkHistory(team);
  page = await openProjectAs(team.supervisor, TALL_DEVICE);
  await waitUntilSynced(page);
  await openTab(page, 'Queries');
  await expect(getCount(page)).toHaveAccessibleName('14 records');
});

test.describe('the week chart', () => {
  async function listWeeks(): Promise<string[]> {
    const description = await page.getByRole('img', {name: /^Week of/}).getAttribute('aria-label');
    return description!.split('. ');
  }

  test.beforeEach(() => openTab(page, 'Trends'));

  test('starts at the latest weeks', async () => {
    await expect(page.getByRole('button', {name: 'Later weeks'})).toBeDisabled();
  });

  test('shows each week on exactly one page', async () => {
    const latestWeeks = await listWeeks();
    await pressButton(page, 'Earlier weeks');
    await expect(page.getByRole('button', {name: 'Earlier weeks'})).toBeDisabled();

    const weeks = [...(await listWeeks()), ...latestWeeks];
    expect(weeks).toHaveLength(14);
    expect(new Set(weeks).size).toBe(14);
  });

  test('pages forward again', async () => {
    const latestWeeks = await listWeeks();
    await pressButton(page, 'Earlier weeks');
    await pressButton(page, 'Later weeks');
    await expect.poll(listWeeks).toEqual(latestWeeks);
  });
});

test.describe('"Show all"', () => {
  test('lists every bar', async () => {
    await pressButton(page, 'Show all 10');
    await expect(getSheet(page, 'By Activity').getByRole('checkbox')).toHaveCount(
      ACTIVITIES.length,
    );
  });

  test('narrows the query to a bar that the chart hides', async () => {
    await pressButton(page, 'Show all 10');
    const sheet = getSheet(page, 'By Activity');
    await sheet.getByRole('checkbox', {name: 'Sign replacement: 1 record'}).click();

    await expect(sheet).toBeHidden();
    await expect(getCount(page)).toHaveAccessibleName('1 record');
  });

  test('lists a subtotal that the table hides, under its column headings', async () => {
    await openTab(page, 'Totals');
    await pressButton(page, 'Show all 10');

    const sheet = getSheet(page, 'By Activity');
    const name = 'Culvert cleaning: 500 m approved, 0 m not approved';
    await expect(sheet.getByRole('group', {name})).toBeVisible();
    await expect(sheet.getByText('Not approved', {exact: true})).toBeVisible();
  });
});

test.describe('the approval date', () => {
  test.beforeEach(async () => {
    await pressButton(page, 'Date');
    await page.getByRole('radio', {name: 'Date approved'}).click();
  });

  test('without a range selects the approved records', async () => {
    await pressButton(page, 'Done');
    await expect(getCount(page)).toHaveAccessibleName('7 records');
  });

  test('counts older work on the day of its approval', async () => {
    await page.getByRole('radio', {name: 'Last 7 days'}).click();
    await expect(page.getByRole('button', {name: 'Date: Approved: Last 7 days'})).toBeVisible();
    await expect(getCount(page)).toHaveAttribute('aria-busy', 'false');
    await expect(getCount(page)).toHaveAccessibleName('7 records');
  });

  test('counts the same offline', async () => {
    await page.context().setOffline(true);
    await page.getByRole('radio', {name: 'Last 7 days'}).click();
    await expect(page.getByText('Only the records on this phone')).toBeVisible();
    await expect(getCount(page)).toHaveAccessibleName('7 records');
  });

  test('excludes approvals after the end of a fixed range', async () => {
    const threeDaysAgo = subDays(Date.now(), 3);
    await pressButton(page, 'To: Any date');
    await page.getByTestId('date-time-picker').fill(threeDaysAgo.toISOString().slice(0, 10));
    await page.getByRole('button', {name: 'Done', exact: true}).last().click();
    await pressButton(getSheet(page, 'Date'), 'Done');
    await expect(getCount(page)).toHaveAccessibleName('0 records');
  });

  test('is removed by choosing the creation date again', async () => {
    await page.getByRole('radio', {name: 'Date created'}).click();
    await pressButton(page, 'Done');
    await expect(page.getByRole('button', {name: 'Date', exact: true})).toBeVisible();
  });
});
