import type {Page} from '@playwright/test';
import {getData} from '../dev/seed/account';
import {createRoadGeoJson} from '../dev/seed/road';
import type {Team} from '../dev/seed/team';
import {MAX_ALIGNMENT_FILE_BYTES} from '../src/domain/limits';
import type {AlignmentSummary} from '../src/types/api';
import {
  chooseRoadFile,
  createGapGeoJson,
  createGeoJson,
  createPostsCsv,
  createTwoRoadsGeoJson,
  enterPosts,
  getRoadSection,
  moveDeviceToKm,
  openAlignmentScreen,
  requestCurrentKm,
  saveRoadFile,
  uploadSeedRoad,
} from './support/alignment';
import {fillInput, pressButton} from './support/controls';
import {configureDevice, readDeviceActivity} from './support/device';
import {expect, test} from './support/fixtures';
import {chooseProjectAction} from './support/projects';

async function previewFile(page: Page, file: Buffer): Promise<void> {
  await openAlignmentScreen(page);
  await chooseRoadFile(page, 'Choose a file', file);
}

async function fetchSummary({admin, project}: Team): Promise<AlignmentSummary> {
  const params = {path: {id: project.id}};
  return (await getData(admin.api.GET('/projects/{id}/alignment', {params}))).summary;
}

test.describe('alignment screen', () => {
  test('a file is previewed with its length, range and direction', async ({
    team,
    openProjectAs,
  }) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, createRoadGeoJson());

    const screen = page.getByRole('main');
    await expect(screen.getByText(/^3[56](\.\d+)?\skm$/)).toBeVisible();
    await expect(screen.getByText('km 12+000 – 48+000')).toBeVisible();
    await expect(screen.getByText('To the north-west')).toBeVisible();
  });

  test('a flipped direction is saved', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, createRoadGeoJson());

    await pressButton(page, 'Flip direction');
    await page.getByText('To the south-east').waitFor();
    await saveRoadFile(page);

    const {outline} = await fetchSummary(team);
    expect(outline[0]!.lat).toBeGreaterThan(outline.at(-1)!.lat);
  });

  test('pasted posts calibrate the alignment and set its direction', async ({
    team,
    openProjectAs,
  }) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, createRoadGeoJson());
    await configureDevice(page, {clipboardText: createPostsCsv()});

    await page.getByRole('button', {name: /^Kilometre posts/}).click();
    await pressButton(page, 'Paste from clipboard');

    await expect(page.getByText('18 posts')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Flip direction'})).toBeHidden();
    await saveRoadFile(page);
    expect((await fetchSummary(team)).calibration).toBe('posts');
  });

  test('an inconsistent post is listed with its cause', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, createRoadGeoJson());

    await enterPosts(page, createPostsCsv([30]));

    await expect(page.getByRole('heading', {name: '1 post disagrees'})).toBeVisible();
    await expect(page.getByText('km 30+000')).toBeVisible();
    await expect(page.getByText('More than 100 m from the line.')).toBeVisible();
  });

  test('an invalid post is quoted, and the text stays editable', async ({team, openProjectAs}) => {
    const postsCsv = `${createPostsCsv()}\n47+000\t19.5\twest`;
    const page = await openProjectAs(team.admin);
    await previewFile(page, createRoadGeoJson());

    await enterPosts(page, postsCsv);

    await expect(page.getByRole('alert')).toContainText('Line 20, “47+000 19.5 west”');
    await pressButton(page, 'Correct the posts');
    await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue(postsCsv);
  });

  test('another route can be chosen after one is rejected', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, createTwoRoadsGeoJson());
    await page.getByRole('radio', {name: 'Quarry road'}).click();
    await expect(page.getByRole('alert')).toContainText('does not match the km range');

    await page.getByRole('button', {name: 'Quarry road'}).click();
    await page.getByRole('radio', {name: 'Route 15'}).click();
    await saveRoadFile(page);

    expect((await fetchSummary(team)).lengthMeters).toBeGreaterThan(35_000);
  });

  test('a gap is rejected with its length and position', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, createGapGeoJson());

    await expect(page.getByRole('alert')).toContainText(/are (299|300|301)\sm apart.*near 19\./);
    await expect(page.getByRole('button', {name: 'Save road line'})).toBeHidden();
  });

  test('an unreadable file can be replaced by another', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, Buffer.from('%PDF-1.7'));
    await expect(page.getByRole('alert')).toContainText('This file cannot be read');

    await chooseRoadFile(page, 'Choose another file', createRoadGeoJson());

    await expect(page.getByText('To the north-west')).toBeVisible();
  });

  test('a file over the size limit is rejected on the device', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, Buffer.alloc(MAX_ALIGNMENT_FILE_BYTES + 1));

    await expect(page.getByText('The file is too large')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Choose a file'})).toBeVisible();
  });

  test('correcting the km range repeats the preview', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, createGeoJson({'Route 15': getRoadSection(12, 20)}));

    await pressButton(page, 'Edit the km range');
    await fillInput(page, 'To km', '20');
    await pressButton(page, 'Save');

    await expect(page.getByRole('main').getByText('km 12+000 – 20+000')).toBeVisible();
  });

  test('a preview that failed offline resumes on reconnecting', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.admin);
    await previewFile(page, createRoadGeoJson());
    await page.getByText('To the north-west').waitFor();
    await page.context().setOffline(true);
    await pressButton(page, 'Flip direction');
    await expect(page.getByRole('alert')).toContainText('could not be reached');

    await page.context().setOffline(false);

    await expect(page.getByText('To the south-east')).toBeVisible();
  });

  test('a saved alignment is read-only offline', async ({team, openProjectAs}) => {
    await uploadSeedRoad(team);
    const page = await openProjectAs(team.admin);
    await page.getByRole('button', {name: 'Which km am I at?'}).waitFor();
    await page.context().setOffline(true);

    await openAlignmentScreen(page);

    await expect(page.getByText('To the north-west')).toBeVisible();
    await expect(page.getByText('Changing the road line needs a connection')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Replace'})).toBeDisabled();
  });

  test('a changed km range is flagged until the alignment is replaced', async ({
    team,
    openProjectAs,
  }) => {
    await uploadSeedRoad(team);
    const page = await openProjectAs(team.admin);
    await chooseProjectAction(page, 'Edit project');
    await fillInput(page, 'To km', '49');
    await pressButton(page, 'Save');
    await openAlignmentScreen(page);
    const warning = page.getByText('The project’s km range has changed');
    await expect(warning).toBeVisible();

    await chooseRoadFile(page, 'Replace', createRoadGeoJson());
    await saveRoadFile(page);

    await expect(warning).toBeHidden();
    expect((await fetchSummary(team)).kmEnd).toBeCloseTo(49);
  });

  test('removing the alignment deletes it from the devices of agents', async ({
    team,
    openProjectAs,
  }) => {
    await uploadSeedRoad(team);
    const agentPage = await openProjectAs(team.agent);
    const locateButton = agentPage.getByRole('button', {name: 'Which km am I at?'});
    await locateButton.waitFor();
    const page = await openProjectAs(team.admin);
    await openAlignmentScreen(page);

    await pressButton(page, 'Remove');
    await pressButton(page.getByRole('dialog'), 'Remove');

    await expect(page.getByRole('button', {name: 'Choose a file'})).toBeVisible();
    await expect(locateButton).toBeHidden();
  });
});

test.describe('current km', () => {
  test.beforeEach(({team}) => uploadSeedRoad(team));

  test('Project home shows the km offline', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.agent);
    await page.getByRole('button', {name: 'Which km am I at?'}).waitFor();
    await page.context().setOffline(true);
    await moveDeviceToKm(page, 12.345);

    await requestCurrentKm(page);

    await expect(page.getByText('You are at km 12+345')).toBeVisible();
  });

  test('a position far from the alignment gives no km', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.agent);
    await configureDevice(page, {position: {lat: 19.4326, lng: -99.1332, accuracyMeters: 5}});

    await requestCurrentKm(page);

    await expect(page.getByText('More than 500 m from the road line.')).toBeVisible();
  });

  test('an inaccurate fix gives no km', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.agent);
    await moveDeviceToKm(page, 12.345, 31);

    await requestCurrentKm(page);

    await expect(page.getByText('The GPS is not accurate enough')).toBeVisible();
  });

  test('a blocked permission leads to the system settings', async ({team, openProjectAs}) => {
    const page = await openProjectAs(team.agent);
    await page.getByRole('button', {name: 'Which km am I at?'}).waitFor();
    await configureDevice(page, {locationPermission: 'blocked'});
    await requestCurrentKm(page);

    await page.getByRole('button', {name: 'Location is not allowed'}).click();

    await expect.poll(() => readDeviceActivity(page)).toMatchObject({settingsOpenCount: 1});
  });
});
