import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {generatePhoto} from '../dev/seed/photos';
import {pressButton} from './support/controls';
import {configureDevice, readDeviceActivity} from './support/device';
import {expect, test} from './support/fixtures';
import {chooseProjectAction} from './support/projects';
import {
  acceptPrivacyNotice,
  getFieldCard,
  publishPotholeTemplate,
  startRecord,
  supplyImages,
  takePhoto,
} from './support/recordForm';
import {waitForServerRecord} from './support/server';

let page: Page;

test.beforeEach(async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  page = await openProjectAs(team.agent);
});

/** Adds a 4,000 × 3,000 px JPEG with the EXIF `orientation` to a new draft. */
async function saveGalleryPhoto(orientation: number): Promise<void> {
  const image = await sharp(await generatePhoto('crack', 1))
    .resize(4000, 3000)
    .withMetadata({orientation})
    .toBuffer();
  await startRecord(page, 'Pothole');
  await supplyImages(page.getByRole('button', {name: 'Choose from gallery'}), [image]);
  await pressButton(page, 'Save draft');
}

async function saveCameraPhoto(): Promise<void> {
  await startRecord(page, 'Pothole');
  await takePhoto(page, 'Photos');
  await pressButton(page, 'Save draft');
}

test('a rotated gallery photo is stored upright at 1,920 px', async ({team}) => {
  await saveGalleryPhoto(6);

  expect((await waitForServerRecord(team)).photos).toMatchObject([{width: 1440, height: 1920}]);
});

test('the low quality setting stores a photo at 1,280 px', async ({team}) => {
  await chooseProjectAction(page, 'Settings');
  await page.getByRole('button', {name: 'Photo quality'}).click();
  await page.getByRole('radio', {name: 'Low'}).click();
  await pressButton(page, 'Back');

  await saveGalleryPhoto(1);

  expect((await waitForServerRecord(team)).photos).toMatchObject([{width: 1280, height: 960}]);
});

test('a camera photo has the time and position of its capture', async ({team}) => {
  const position = {lat: 19.43, lng: -99.13};
  await configureDevice(page, {position});
  const startTime = Date.now();

  await saveCameraPhoto();

  const [photo] = (await waitForServerRecord(team)).photos;
  expect(photo).toMatchObject(position);
  expect(Date.parse(photo!.takenAt!)).toBeGreaterThan(startTime);
});

test('with location denied, a camera photo has no position', async ({team}) => {
  await configureDevice(page, {locationPermission: 'denied'});

  await saveCameraPhoto();

  expect((await waitForServerRecord(team)).photos[0]).not.toHaveProperty('lat');
});

test('with the camera denied, the field offers the gallery and the system settings', async () => {
  await configureDevice(page, {cameraPermission: 'denied'});
  await startRecord(page, 'Pothole');
  const field = getFieldCard(page, 'Photos');

  await pressButton(field, 'Take photo');
  await acceptPrivacyNotice(page);

  await expect(field.getByRole('button')).toHaveText(['Open settings', /^Choose from gallery/]);
  await pressButton(field, 'Open settings');
  await expect.poll(() => readDeviceActivity(page)).toMatchObject({settingsOpenCount: 1});
});
