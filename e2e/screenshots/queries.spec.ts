import type {Page} from '@playwright/test';
import {pressButton, waitUntilSynced} from '../support/account';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {openTab, scrollBy, switchToSpanish} from '../support/navigation';
import {filterByKm, getBar, getCount, openSavedQueries} from '../support/queries';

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
  await filterByKm(page, '90', '95');
  await page.getByText('No records match').waitFor();
  await captureScreen(page, 'queries-no-match');
});

test('queries while loading, failing and offline', async ({contract, openProjectAs}) => {
  const page = await openProjectAs(contract.admin);
  await waitUntilSynced(page);
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(QUERY_URL, route => release.then(() => route.abort()));
  await openTab(page, 'Queries');
  await captureScreen(page, 'queries-loading');
  releaseRequests();
  await waitForCount(page);
  await captureScreen(page, 'queries-error');
  await page.context().setOffline(true);
  await captureScreen(page, 'queries-offline');
});

test('queries of a new project', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.supervisor);
  await openTab(page, 'Queries');
  await page.getByText('Nothing to query yet').waitFor();
  await captureScreen(page, 'queries-empty');
  await openSavedQueries(page);
  await captureScreen(page, 'queries-saved-empty');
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
});
