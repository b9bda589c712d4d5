import type {Route} from '@playwright/test';
import {createRoadGeoJson} from '../../dev/seed/road';
import {
  chooseRoadFile,
  createGapGeoJson,
  createPostsCsv,
  createTwoRoadsGeoJson,
  enterPosts,
  moveDeviceToKm,
  openAlignmentScreen,
  requestCurrentKm,
  saveRoadFile,
  uploadSeedRoad,
} from '../support/alignment';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {fillInput, getSheet, pressButton} from '../support/controls';
import {test} from '../support/fixtures';
import {openProject} from '../support/navigation';
import {chooseProjectAction} from '../support/projects';
import {waitUntilSynced} from '../support/syncQueue';

test('road line import', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openAlignmentScreen(page);
  await captureMainScreen(page, 'road-line-empty');

  await chooseRoadFile(page, 'Choose a file', createGapGeoJson());
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'road-line-gap');

  const heldRoutes: Route[] = [];
  await page.route('**/alignment/preview', route => heldRoutes.push(route), {times: 1});
  await chooseRoadFile(page, 'Choose another file', createTwoRoadsGeoJson());
  await captureScreen(page, 'road-line-loading');
  await heldRoutes[0]!.continue();

  await page.getByRole('radio', {name: 'Quarry road'}).waitFor();
  await captureScreen(page, 'road-line-routes');
  await page.getByRole('radio', {name: 'Quarry road'}).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'road-line-range-mismatch');

  await pressButton(page, 'Close');
  await chooseRoadFile(page, 'Choose a file', createRoadGeoJson());
  await page.getByText('To the north-west').waitFor();
  await captureMainScreen(page, 'road-line-preview');

  await page.getByRole('button', {name: /^Kilometre posts/}).click();
  await captureScreen(page, 'road-line-posts');
  await pressButton(page, 'Apply');
  await enterPosts(page, createPostsCsv([14, 18, 24, 30, 34, 40, 44]));
  await page.getByRole('button', {name: 'Show all 7'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'road-line-post-issues');
  await pressButton(page, 'Show all 7');
  await captureScreen(page, 'road-line-all-post-issues');
  await pressButton(getSheet(page, '7 posts disagree'), 'Close');

  await saveRoadFile(page);
  await page.getByText('Road line saved').waitFor({state: 'hidden'});
  await captureMainScreen(page, 'road-line');
  await pressButton(page, 'Open the map');
  await captureScreen(page, 'road-line-map');
  await pressButton(page, 'Close');
  await pressButton(page, 'Remove');
  await captureScreen(page, 'road-line-remove');
});

test('road line offline, in Spanish and without a map', async ({team, openProjectAs}) => {
  await uploadSeedRoad(team);
  const page = await openProjectAs(team.admin, {locale: 'es-MX'});
  await page.getByRole('button', {name: '¿En qué km estoy?'}).waitFor();
  await page.goto(`${page.url()}&hasMapsKey=false`);
  await openProject(page, team.project.name);
  await page.context().setOffline(true);
  await pressButton(page, 'Menú del proyecto');
  await pressButton(page, 'Trazo');
  await captureScreen(page, 'road-line-offline-es');
});

test('current km', async ({team, openProjectAs}) => {
  await uploadSeedRoad(team);
  const page = await openProjectAs(team.agent);
  await waitUntilSynced(page);
  await page.getByRole('button', {name: 'Which km am I at?'}).waitFor();
  await captureScreen(page, 'current-km-prompt');

  await moveDeviceToKm(page, 12.345);
  await requestCurrentKm(page);
  await captureMainScreen(page, 'current-km');

  await moveDeviceToKm(page, 12.345, 80);
  await page.getByRole('button', {name: 'You are at km'}).click();
  await captureScreen(page, 'current-km-inaccurate');
});

test('road line import in Spanish', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin, {
    locale: 'es-MX',
    viewport: {width: 360, height: 740},
  });
  await pressButton(page, 'Menú del proyecto');
  await pressButton(page, 'Trazo');
  await captureScreen(page, 'road-line-empty-es');
  await chooseRoadFile(page, 'Elegir archivo', createRoadGeoJson());
  await page.getByText('Hacia el noroeste').waitFor();
  await captureScreen(page, 'road-line-preview-es');
  await page.context().setOffline(true);
  await pressButton(page, 'Invertir sentido');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'road-line-preview-offline-es');
});

test('road line after a change of the km range', async ({team, openProjectAs}) => {
  await uploadSeedRoad(team);
  const page = await openProjectAs(team.admin);
  await chooseProjectAction(page, 'Edit project');
  await fillInput(page, 'To km', '50');
  await pressButton(page, 'Save');
  await openAlignmentScreen(page);
  await page.getByText('km range has changed').waitFor();
  await page.getByRole('status').waitFor({state: 'hidden'});
  await captureScreen(page, 'road-line-stale');
});
