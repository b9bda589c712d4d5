import type {Page} from '@playwright/test';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {fillInput, pressButton} from '../support/controls';
import {test} from '../support/fixtures';
import {openTab, scrollBy, switchToSpanish} from '../support/navigation';
import {filterByKm, getBar, getCount, openSavedQueries} from '../support/queries';
import {publishPotholeTemplate} from '../support/recordForm';
import {createPothole} from '../support/records';
import {waitUntilSynced} from '../support/syncQueue';
import {createWorkHistory} from '../support/workHistory';
import {holdRequests} from './routes';

const QUERY_URL = '**/queries/run';

async function waitForCount(page: Page): Promise<void> {
  await getCount(page).and(page.locator('[aria-busy="false"]')).waitFor();
}

test('query results', async ({contract, openProjectAs}) => {
  const page = await openProjectAs(contract.supervisor);
  await waitUntilSynced(page);
  await openTab(page, 'Queries');
  await waitForCount(page);
  await captureMainScreen(page, 'queries');
  await scrollBy(page, 370);
  await captureScreen(page, 'queries-overview');
  await openTab(page, 'Trends');
  await scrollBy(page, 2000);
  await captureMainScreen(page, 'queries-trends');
  await openTab(page, 'Totals');
  await page.getByRole('group', {name: 'Pothole repair'}).scrollIntoViewIfNeeded();
  await captureMainScreen(page, 'queries-totals');
  await openTab(page, 'Overview');

  await scrollBy(page, -2000);
  const savedQueries = await openSavedQueries(page);
  await captureScreen(page, 'queries-saved');
  await savedQueries.getByRole('button', {name: /^Severe potholes/}).click();
  await waitForCount(page);
  await captureScreen(page, 'queries-filtered');
  await getBar(page, 'High').click();
  await scrollBy(page, -2000);
  await pressButton(page, 'Catalog value');
  await captureScreen(page, 'queries-catalog-field');
  await page.getByRole('radio', {name: 'Lane'}).click();
  await captureScreen(page, 'queries-catalog-values');
  await pressButton(page, 'Done');
  await filterByKm(page, '30', '2');
  await captureScreen(page, 'queries-km-error');
  await pressButton(page, 'Close');
  await captureScreen(page, 'queries-km-discard');
  await pressButton(page, 'Discard');
  await filterByKm(page, '90', '95');
  await page.getByText('No records match').waitFor();
  await captureScreen(page, 'queries-no-match');
});

test('queries while loading, failing and offline', async ({contract, openProjectAs}) => {
  const page = await openProjectAs(contract.admin);
  await waitUntilSynced(page);
  const failRequests = await holdRequests(page, QUERY_URL);
  await openTab(page, 'Queries');
  await captureScreen(page, 'queries-loading');
  failRequests();
  await waitForCount(page);
  await captureScreen(page, 'queries-error');
  await page.context().setOffline(true);
  await captureScreen(page, 'queries-offline');
});

test('a page of results that fails', async ({team, openProjectAs}) => {
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  const page = await openProjectAs(team.supervisor);
  await waitUntilSynced(page);
  await page.route(QUERY_URL, route =>
    route.request().postDataJSON().includeAggregates ? route.continue() : route.abort(),
  );
  await openTab(page, 'Queries');
  await waitForCount(page);
  await page.getByText('Could not load more records').waitFor();
  await scrollBy(page, 2000);
  await captureScreen(page, 'queries-page-error');
});

test('queries of a new project', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.supervisor);
  await openTab(page, 'Queries');
  await page.getByText('Nothing to query yet').waitFor();
  await captureScreen(page, 'queries-empty');
  await openSavedQueries(page);
  await captureScreen(page, 'queries-saved-empty');
  await pressButton(page, 'Close');
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  await openTab(page, 'Totals');
  await scrollBy(page, 2000);
  await captureScreen(page, 'queries-totals-empty');
});

test('queries in Spanish', async ({contract, openProjectAs}) => {
  const page = await openProjectAs(contract.supervisor, {viewport: {width: 360, height: 740}});
  await openTab(page, 'Queries');
  await waitForCount(page);
  await switchToSpanish(page);
  await captureScreen(page, 'queries-es');
  await openTab(page, 'Totales');
  await scrollBy(page, 450);
  await captureScreen(page, 'queries-totals-es');
  await openTab(page, 'Tendencias');
  await captureScreen(page, 'queries-trends-es');
  await scrollBy(page, -2000);
  await pressButton(page, 'Fecha');
  await page.getByRole('radio', {name: 'De aprobación'}).click();
  await captureScreen(page, 'queries-date-es');
});

test('charts that overflow', async ({team, openProjectAs}) => {
  await createWorkHistory(team);
  const page = await openProjectAs(team.supervisor);
  await openTab(page, 'Queries');
  await waitForCount(page);
  await scrollBy(page, 330);
  await captureScreen(page, 'queries-long-text');
  await pressButton(page, 'Show all 10');
  await captureMainScreen(page, 'queries-all-bars');
  await pressButton(page, 'Close');
  await openTab(page, 'Totals');
  await pressButton(page, 'Show all 10');
  await captureMainScreen(page, 'queries-all-subtotals');
  await pressButton(page, 'Close');
  await openTab(page, 'Trends');
  await scrollBy(page, 2000);
  await captureScreen(page, 'queries-weeks');
  await pressButton(page, 'Earlier weeks');
  await captureScreen(page, 'queries-weeks-earlier');
  await page.setViewportSize({width: 320, height: 568});
  await pressButton(page, 'Later weeks');
  await scrollBy(page, 2000);
  await captureScreen(page, 'queries-weeks-small');
});

test('filter and saved query sheets', async ({team, openProjectAs}) => {
  await createWorkHistory(team);
  const page = await openProjectAs(team.supervisor);
  await openTab(page, 'Queries');
  await waitForCount(page);
  await pressButton(page, 'Agent');
  await captureScreen(page, 'queries-agent');
  await pressButton(page, 'Done');
  await pressButton(page, 'Date');
  await page.getByRole('radio', {name: 'Date approved'}).click();
  await page.getByRole('radio', {name: 'This month'}).click();
  await pressButton(page, 'Date: Approved: This month');
  await captureMainScreen(page, 'queries-date');
  await pressButton(page, 'Done');

  await pressButton(page, 'Save query');
  await fillInput(page, 'Query name', 'Routine maintenance approved for this month’s invoice');
  await captureScreen(page, 'queries-name');
  await pressButton(page, 'Save');
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({state: 'hidden'});
  await pressButton(page, 'Save query');
  await captureScreen(page, 'queries-save-choice');
  await pressButton(page, 'Close');
  await (await openSavedQueries(page)).getByRole('button', {name: /^Delete/}).click();
  await captureScreen(page, 'queries-delete');
});
