import type {Locator} from '@playwright/test';
import {uploadFile} from '../../dev/seed/account';
import {publishContractTemplates} from '../../dev/seed/contractTemplates';
import {generatePhoto} from '../../dev/seed/photos';
import {createRecord, reviewRecord, toChoices} from '../../dev/seed/records';
import {createRoadGeoJson, getRoadPosition} from '../../dev/seed/road';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {fillInput, pressButton} from '../support/controls';
import {configureDevice} from '../support/device';
import {test as baseTest} from '../support/fixtures';
import {openProject} from '../support/navigation';
import {
  acceptPrivacyNotice,
  applyCurrentLocation,
  drawSignature,
  getFieldCard,
  startRecord,
  supplyImages,
  takePhoto,
} from '../support/recordForm';
import {getRecordCard} from '../support/records';

const roadside = {...getRoadPosition(23.48), accuracyMeters: 4};
roadside.lat += 0.00009;

const test = baseTest.extend<{templates: Awaited<ReturnType<typeof publishContractTemplates>>}>({
  templates: [
    async ({team: {admin, project}}, provide) => {
      await uploadFile(admin, 'PUT', `/projects/${project.id}/alignment`, createRoadGeoJson());
      await provide(await publishContractTemplates(admin, project.id));
    },
    {auto: true},
  ],
});

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView({block: 'start'}));
}

test('record form: pothole', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await configureDevice(page, {position: roadside});
  await startRecord(page, 'Pothole repair');
  await captureScreen(page, 'form-empty');

  await page.getByRole('radio', {name: 'Medium'}).click();
  await page.getByRole('radio', {name: 'Right'}).click();
  await pressButton(page, 'Use my location');
  await captureScreen(page, 'form-privacy-notice');
  await acceptPrivacyNotice(page);
  await captureMainScreen(page, 'form');

  await pressButton(page, 'Pick on map');
  await captureMainScreen(page, 'form-map-picker');
  await pressButton(page, 'Close');

  await fillInput(page, 'Length', '1,4');
  await fillInput(page, 'Width', '0.9');
  await fillInput(page, 'Depth', '8');
  await scrollToTop(page.getByRole('heading', {name: 'More details'}));
  await captureScreen(page, 'form-quantities');

  await takePhoto(page, 'Before');
  await supplyImages(getFieldCard(page, 'Before').getByRole('button', {name: 'Gallery'}), [
    await generatePhoto('crack', 2),
  ]);
  await pressButton(page, 'Photo 1 of 2');
  await fillInput(page, 'Caption', 'Looking west, from the shoulder');
  await captureMainScreen(page, 'form-photo-viewer');
  await page.getByRole('img', {name: 'Looking west'}).dblclick({delay: 30});
  await captureScreen(page, 'form-photo-viewer-zoomed');
  await pressButton(page, 'Remove');
  await captureScreen(page, 'form-photo-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await scrollToTop(getFieldCard(page, 'Before'));
  await captureMainScreen(page, 'form-photos');

  await pressButton(page, 'Delete draft');
  await captureScreen(page, 'form-delete-draft');
});

test('record form: other field types', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Drainage cleaning');
  await page.getByRole('radio', {name: 'Culvert'}).click();
  await pressButton(page, 'Work done: Select');
  await page.getByRole('checkbox', {name: 'Silt removal'}).click();
  await page.getByRole('checkbox', {name: 'Vegetation clearing'}).click();
  await captureScreen(page, 'form-multi-list-sheet');
  await pressButton(page, 'Done');
  await pressButton(page, 'Now: Start time');
  await captureMainScreen(page, 'form-dates');

  await pressButton(page, 'Tap to sign');
  await pressButton(page, 'Done');
  await captureMainScreen(page, 'form-signature-empty');
  await drawSignature(page);
  await captureScreen(page, 'form-signature-pad');
  await pressButton(page, 'Close');
  await captureScreen(page, 'form-signature-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Done');
  await scrollToTop(getFieldCard(page, 'Foreman'));
  await captureScreen(page, 'form-signature');
  await pressButton(page, 'Save draft');

  await startRecord(page, 'Pavement inspection');
  await pressButton(page, 'Distress: Select');
  await page.getByRole('radio', {name: 'Rutting'}).click();
  await page.getByRole('radio', {name: 'Low'}).click();
  await takePhoto(page, 'Photos');
  await pressButton(page, 'Submit and add another');
  await page.getByRole('button', {name: 'Rutting', exact: true}).waitFor();
  await captureScreen(page, 'form-add-another');
  await pressButton(page, 'Distress: Select');
  await captureScreen(page, 'form-list-sheet');
});

test('record form: errors and warnings', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole repair');
  await fillInput(page, 'Length', '1,500');
  await fillInput(page, 'Depth', '80');
  await pressButton(page, 'Submit');
  await captureScreen(page, 'form-errors');
  await scrollToTop(page.getByRole('heading', {name: 'More details'}));
  await captureScreen(page, 'form-errors-numbers');

  await configureDevice(page, {position: 'timeout'});
  await applyCurrentLocation(page);
  await captureScreen(page, 'form-no-fix');
  await configureDevice(page, {position: {...roadside, accuracyMeters: 65}});
  await applyCurrentLocation(page);
  await scrollToTop(getFieldCard(page, 'Location'));
  await captureScreen(page, 'form-km-not-filled');
  await fillInput(page, 'Kilometre point', '52,3');
  await pressButton(page, 'Add end km');
  await captureScreen(page, 'form-km-outside-range');

  await configureDevice(page, {freeBytes: 1e6});
  await getFieldCard(page, 'Before').getByRole('button', {name: 'Take photo'}).click();
  await captureScreen(page, 'form-low-storage');
  await pressButton(page, 'Cancel');
  await configureDevice(page, {isStorageFull: true});
  await page.getByRole('radio', {name: 'High'}).click();
  await captureScreen(page, 'form-storage-full');
  await pressButton(page, 'Close');
  await captureScreen(page, 'form-leave-unsaved');
});

test('record form: permissions denied', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await configureDevice(page, {cameraPermission: 'blocked', locationPermission: 'blocked'});
  await startRecord(page, 'Pavement inspection');
  await captureScreen(page, 'form-location-denied');
  await scrollToTop(getFieldCard(page, 'Photos'));
  await captureScreen(page, 'form-camera-denied');
});

test('record form: photo limits', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  const photo = await generatePhoto('pothole', 1);
  const getGalleryButton = (label: string) =>
    getFieldCard(page, label).getByRole('button', {name: 'Choose from gallery'});
  await startRecord(page, 'Pothole repair');
  await supplyImages(getGalleryButton('Before'), [photo, photo, photo, photo]);
  await page.getByText('No more photos fit').waitFor();
  await scrollToTop(getFieldCard(page, 'Before'));
  await captureScreen(page, 'form-photos-full');

  await configureDevice(page, {isStorageFull: true});
  await supplyImages(getGalleryButton('During'), [photo]);
  await page.getByText('the photo was not added').waitFor();
  await scrollToTop(getFieldCard(page, 'During'));
  await captureScreen(page, 'form-photo-not-stored');
});

test('record form: no map', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await configureDevice(page, {hasMapTiles: false});
  await startRecord(page, 'Pothole repair');
  await pressButton(page, 'Pick on map');
  await captureScreen(page, 'form-map-picker-no-tiles');

  await page.goto(`${page.url()}&hasMapsKey=false`);
  await openProject(page, team.project.name);
  await startRecord(page, 'Pothole repair');
  await pressButton(page, 'Pick on map');
  await captureScreen(page, 'form-map-picker-unavailable');
});

test('record form: returned record', async ({team, templates, openProjectAs}) => {
  const record = await createRecord(team.agent, templates.pothole, {
    km: 23.48,
    values: {severity: toChoices('H'), location: {position: roadside}},
    photos: [{fieldKey: 'before', bytes: await generatePhoto('pothole', 1)}],
  });
  const comment = 'The depth is missing, and the client needs a photo of the finished patch.';
  await reviewRecord(team.supervisor, record, 'return', comment);
  const page = await openProjectAs(team.agent);
  await getRecordCard(page, /Pothole repair · High/).click();
  await pressButton(page, 'Edit');
  await captureScreen(page, 'form-returned');
});

test('record form: Spanish', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent, {locale: 'es-MX'});
  await configureDevice(page, {position: roadside});
  await startRecord(page, 'Pothole repair');
  await applyCurrentLocation(page);
  await captureMainScreen(page, 'form-es');
  await takePhoto(page, 'Before');
  await scrollToTop(getFieldCard(page, 'Before'));
  await captureScreen(page, 'form-photos-es');
});
