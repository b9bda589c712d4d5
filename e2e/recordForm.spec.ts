import type {Page} from '@playwright/test';
import {publishContractTemplates} from '../dev/seed/contractTemplates';
import {getRoadPosition} from '../dev/seed/road';
import {formatPosition} from '../src/domain/coordinates';
import {parseKilometerPoint} from '../src/domain/kilometerPoint';
import {uploadSeedRoad} from './support/alignment';
import {pressButton} from './support/controls';
import {configureDevice, restartApp} from './support/device';
import {expect, test} from './support/fixtures';
import {openProject} from './support/navigation';
import {
  applyCurrentLocation,
  drawSignature,
  getFieldCard,
  publishPotholeTemplate,
  startRecord,
  submitRecord,
  takePhoto,
} from './support/recordForm';
import {getRecordCard} from './support/records';
import {fetchSnapshot, waitForServerRecord} from './support/server';

const RECORD_TITLE = 'Pothole · High';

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

  await pressButton(page, 'Submit');

  const alert = getFieldCard(page, 'Photos').getByRole('alert');
  await expect(alert).toHaveText('Add at least 1 photo.');
  await expect(alert).toBeInViewport();
  expect((await fetchSnapshot(team)).records).toEqual([]);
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
  await expect(getRecordCard(page, RECORD_TITLE)).toHaveAccessibleName(/Pending/);

  await page.context().setOffline(false);

  await expect(getRecordCard(page, RECORD_TITLE)).toHaveAccessibleName(/Synced/, {timeout: 60_000});
  const otherPage = await openProjectAs(team.supervisor);
  await getRecordCard(otherPage, RECORD_TITLE).click();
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
  await pressButton(page, 'Save draft');

  expect(await waitForServerRecord(team)).toMatchObject({lat: 19.43, lng: -99.13});
});

for (const [locale, text] of [
  ['en-US', /^Saved /],
  ['es-MX', /^Guardado /],
] as const) {
  test(`the autosave label fits at 200% text size in ${locale}`, async ({team, openProjectAs}) => {
    await publishPotholeTemplate(team);
    const page = await openProjectAs(team.agent, {locale});
    await startRecord(page, 'Pothole');
    await page.getByRole('radio', {name: 'High'}).click();

    const overflowWidth = await page.getByText(text).evaluate(label => {
      label.style.fontSize = `${parseFloat(getComputedStyle(label).fontSize) * 2}px`;
      return label.scrollWidth - label.clientWidth;
    });

    expect(overflowWidth).toBe(0);
  });
}

test('an unsaved form survives a restart with no network', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole');
  await page.context().setOffline(true);
  await page.getByRole('radio', {name: 'High'}).click();
  await takePhoto(page, 'Photos');
  await page.getByRole('textbox', {name: 'Kilometre point'}).fill('14+');
  await expect(page.getByText('Saved on phone')).toBeVisible();

  await restartApp(page);
  await openProject(page, team.project.name);
  await getRecordCard(page, RECORD_TITLE).click();
  await pressButton(page, 'Edit');

  await expect(page.getByRole('radio', {name: 'High'})).toBeChecked();
  await expect(page.getByRole('textbox', {name: 'Kilometre point'})).toHaveValue('14+');
  await expect.poll(() => countLoadedPhotos(page)).toBe(1);
});

test('deleting a reopened draft returns to the list', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole');
  await page.getByRole('radio', {name: 'High'}).click();
  await pressButton(page, 'Save draft');
  await getRecordCard(page, RECORD_TITLE).click();
  await pressButton(page, 'Edit');

  await pressButton(page, 'Delete draft');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No records yet')).toBeVisible();
});

test('a position on the map fills in the km from the alignment', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  await uploadSeedRoad(team);
  const page = await openProjectAs(team.agent);
  const position = getRoadPosition(20.5);
  await configureDevice(page, {position});
  await startRecord(page, 'Pothole');

  await pressButton(page, 'Pick on map');
  await page.getByRole('button', {name: 'My location'}).click();
  await pressButton(page, 'I understand');
  await expect(page.getByText(formatPosition(position))).toBeVisible();
  await pressButton(page, 'Use this position');

  // The road is generated on a sphere and calibrated on the ellipsoid, which differ by meters.
  const kmText = await page.getByRole('textbox', {name: 'Kilometre point'}).inputValue();
  expect(parseKilometerPoint(kmText)).toBeCloseTo(20.5, 1);
});

test('a date, a multi-list and a signature reach the server', async ({team, openProjectAs}) => {
  await publishContractTemplates(team.admin, team.project.id);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Drainage cleaning');

  await page.getByRole('radio', {name: 'Culvert'}).click();
  await page.getByRole('button', {name: 'Work done: Select'}).click();
  await page.getByRole('checkbox', {name: 'Debris removal'}).click();
  await page.getByRole('checkbox', {name: 'Silt removal'}).click();
  await pressButton(page, 'Done');
  await page.getByRole('button', {name: /^Date of work:/}).click();
  await page.getByTestId('date-time-picker').fill('2026-03-01');
  await pressButton(page, 'Done');
  await takePhoto(page, 'Photos');
  await pressButton(page, 'Tap to sign');
  await drawSignature(page);
  await pressButton(page, 'Done');
  await submitRecord(page);

  expect(await waitForServerRecord(team)).toMatchObject({
    values: {workDate: {date: '2026-03-01'}, work: {choices: [{code: 'W1'}, {code: 'W3'}]}},
    photos: [{fieldKey: 'photos'}, {fieldKey: 'foreman'}],
  });
});
