import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {getData, uploadFile} from '../dev/seed/account';
import {publishContractTemplates} from '../dev/seed/contractTemplates';
import {generatePhoto} from '../dev/seed/photos';
import {createRoadGeoJson, getRoadPosition} from '../dev/seed/road';
import type {Team} from '../dev/seed/team';
import {formatPosition} from '../src/domain/coordinates';
import {parseKilometerPoint} from '../src/domain/kilometerPoint';
import type {ServerRecord} from '../src/types/api';
import {expect, test} from './support/fixtures';
import {openProject, restartApp} from './support/navigation';
import {
  applyCurrentLocation,
  configureDevice,
  drawSignature,
  getFieldCard,
  publishPotholeTemplate,
  startRecord,
  submitRecord,
  supplyImages,
  takePhoto,
} from './support/recordForm';
import {getRecordCard} from './support/records';

const recordTitle = 'Pothole · High';

async function listServerRecords({agent, project}: Team): Promise<ServerRecord[]> {
  const params = {path: {id: project.id}};
  return (await getData(agent.api.GET('/projects/{id}/changes', {params}))).records;
}

/** Waits until the server has the agent's only record, with all of its files. */
async function waitForServerRecord(team: Team): Promise<ServerRecord> {
  const findRecord = async () =>
    (await listServerRecords(team)).find(({photos}) => photos.every(photo => photo.remoteKey));
  await expect.poll(findRecord).toBeDefined();
  return (await findRecord())!;
}

function countLoadedPhotos(page: Page): Promise<number> {
  return page
    .getByRole('button', {name: /^Photo \d/})
    .locator('img')
    .evaluateAll(images => images.filter(image => (image as HTMLImageElement).naturalWidth).length);
}

test('acceptance 3: a record without a photo is blocked and its photo field is flagged', async ({
  team,
  openProjectAs,
}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole');
  await page.getByRole('radio', {name: 'High'}).click();

  await page.getByRole('button', {name: 'Submit', exact: true}).click();

  const alert = getFieldCard(page, 'Photos').getByRole('alert');
  await expect(alert).toHaveText('Add at least 1 photo.');
  await expect(alert).toBeInViewport();
  expect(await listServerRecords(team)).toEqual([]);
});

test('acceptance 4: a record with 2 photos made offline syncs and shows on another device', async ({
  team,
  openProjectAs,
}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole');
  await page.context().setOffline(true);
  await page.getByRole('radio', {name: 'High'}).click();
  await takePhoto(page, 'Photos');
  await takePhoto(page, 'Photos');
  await submitRecord(page);
  await expect(getRecordCard(page, recordTitle)).toHaveAccessibleName(/Pending/);

  await page.context().setOffline(false);

  await expect(getRecordCard(page, recordTitle)).toHaveAccessibleName(/Synced/, {timeout: 60_000});
  const otherPage = await openProjectAs(team.supervisor);
  await getRecordCard(otherPage, recordTitle).click();
  await expect.poll(() => countLoadedPhotos(otherPage)).toBe(2);
});

test('acceptance 5: with location denied, a banner appears and typed coordinates save', async ({
  team,
  openProjectAs,
}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await configureDevice(page, {locationPermission: 'denied'});
  await startRecord(page, 'Pothole');

  await applyCurrentLocation(page);
  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Open settings'})).toBeVisible();
  await page.getByRole('textbox', {name: 'Latitude'}).pressSequentially('19.43');
  await page.getByRole('textbox', {name: 'Longitude'}).fill('−99.13');
  await page.getByRole('button', {name: 'Save draft'}).click();

  expect(await waitForServerRecord(team)).toMatchObject({lat: 19.43, lng: -99.13});
});

test('an unsaved form survives a restart with no network', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole');
  await page.context().setOffline(true);
  await page.getByRole('radio', {name: 'High'}).click();
  await takePhoto(page, 'Photos');
  await page.getByRole('textbox', {name: 'Kilometre point'}).fill('14+');
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await restartApp(page);
  await openProject(page, team.project.name);
  await getRecordCard(page, recordTitle).click();
  await page.getByRole('button', {name: 'Edit'}).click();

  await expect(page.getByRole('radio', {name: 'High'})).toBeChecked();
  await expect(page.getByRole('textbox', {name: 'Kilometre point'})).toHaveValue('14+');
  await expect.poll(() => countLoadedPhotos(page)).toBe(1);
});

test('deleting a reopened draft returns to the list', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole');
  await page.getByRole('radio', {name: 'High'}).click();
  await page.getByRole('button', {name: 'Save draft'}).click();
  await getRecordCard(page, recordTitle).click();
  await page.getByRole('button', {name: 'Edit'}).click();

  await page.getByRole('button', {name: 'Delete draft'}).click();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(page.getByText('No records yet')).toBeVisible();
});

test('a position on the map fills in the km from the alignment', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  await uploadFile(
    team.admin,
    'PUT',
    `/projects/${team.project.id}/alignment`,
    createRoadGeoJson(),
  );
  const page = await openProjectAs(team.agent);
  const position = getRoadPosition(20.5);
  await configureDevice(page, {position});
  await startRecord(page, 'Pothole');

  await page.getByRole('button', {name: 'Pick on map'}).click();
  await page.getByRole('button', {name: 'My location'}).click();
  await page.getByRole('button', {name: 'I understand'}).click();
  await expect(page.getByText(formatPosition(position))).toBeVisible();
  await page.getByRole('button', {name: 'Use this position'}).click();

  // The road is generated on a sphere and calibrated on the ellipsoid, which differ by meters.
  const kmText = await page.getByRole('textbox', {name: 'Kilometre point'}).inputValue();
  expect(parseKilometerPoint(kmText)).toBeCloseTo(20.5, 1);
});

test('a rotated gallery photo is stored upright at 1,920 px', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const rotated = await sharp(await generatePhoto('crack', 1))
    .resize(4000, 3000)
    .withMetadata({orientation: 6})
    .toBuffer();
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole');

  await supplyImages(page.getByRole('button', {name: 'Choose from gallery'}), [rotated]);
  await page.getByRole('button', {name: 'Save draft'}).click();

  expect((await waitForServerRecord(team)).photos).toMatchObject([{width: 1440, height: 1920}]);
});

test('a date, a multi-list and a signature reach the server', async ({team, openProjectAs}) => {
  await publishContractTemplates(team.admin, team.project.id);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Drainage cleaning');

  await page.getByRole('radio', {name: 'Culvert'}).click();
  await page.getByRole('button', {name: 'Work done: Select'}).click();
  await page.getByRole('checkbox', {name: 'Debris removal'}).click();
  await page.getByRole('checkbox', {name: 'Silt removal'}).click();
  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await page.getByRole('button', {name: /^Date of work:/}).click();
  await page.getByTestId('date-time-picker').fill('2026-03-01');
  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await takePhoto(page, 'Photos');
  await page.getByRole('button', {name: 'Tap to sign'}).click();
  await drawSignature(page);
  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await submitRecord(page);

  expect(await waitForServerRecord(team)).toMatchObject({
    values: {workDate: {date: '2026-03-01'}, work: {choices: [{code: 'W1'}, {code: 'W3'}]}},
    photos: [{fieldKey: 'photos'}, {fieldKey: 'foreman'}],
  });
});
