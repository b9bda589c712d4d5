import {expect, type Locator, type Page} from '@playwright/test';
import {generatePhoto} from '../../dev/seed/photos';
import {createCatalog, publishTemplate} from '../../dev/seed/projects';
import type {Team} from '../../dev/seed/team';
import type {PublishResult} from '../../src/types/api';
import {pressButton} from './controls';

const pagesWithAcceptedNotice = new WeakSet<Page>();

/** Publishes "Pothole": a required Severity list, a Location and at least one photo in Photos. */
export async function publishPotholeTemplate({admin, project}: Team): Promise<PublishResult> {
  const labelsByCode = {L: 'Low', M: 'Medium', H: 'High'};
  const catalogId = await createCatalog(admin, project.id, 'Severity', labelsByCode);
  return publishTemplate(admin, project.id, {
    name: 'Pothole',
    fields: [
      {key: 'severity', label: 'Severity', type: 'list', catalogId, required: true},
      {key: 'location', label: 'Location', type: 'coordinates'},
      {key: 'photos', label: 'Photos', type: 'photo', min: 1},
    ],
  });
}

export async function startRecord(page: Page, templateName: string): Promise<void> {
  await page.getByRole('button', {name: /^(New record|Nuevo registro)$/}).click();
  const templateButton = page.getByRole('dialog').getByRole('button', {name: templateName});
  const submitButton = page.getByRole('button', {name: /^(Submit|Enviar)$/});
  // A project with one template opens its form without the picker.
  await templateButton.or(submitButton).waitFor();
  if (await templateButton.isVisible()) {
    await templateButton.click();
  }
  await expect(submitButton).toBeVisible();
}

/** The card of a coordinates, photo or signature field. */
export function getFieldCard(page: Page, label: string): Locator {
  return page.getByRole('group', {name: label, exact: true});
}

/** The notice appears before a device's first capture only. */
export async function acceptPrivacyNotice(page: Page): Promise<void> {
  if (!pagesWithAcceptedNotice.has(page)) {
    pagesWithAcceptedNotice.add(page);
    await page.getByRole('dialog').getByRole('button').last().click();
  }
}

export async function applyCurrentLocation(page: Page): Promise<void> {
  await page.getByRole('button', {name: /^(Use my location|Mi ubicación)$/}).click();
  await acceptPrivacyNotice(page);
}

/** Presses `button`, and gives `images` to the camera or gallery that it opens. */
export async function supplyImages(button: Locator, images: Buffer[]): Promise<void> {
  const page = button.page();
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await acceptPrivacyNotice(page);
  const files = images.map(buffer => ({name: 'photo.jpg', mimeType: 'image/jpeg', buffer}));
  await (await fileChooser).setFiles(files);
}

export async function takePhoto(page: Page, fieldLabel: string): Promise<void> {
  const card = getFieldCard(page, fieldLabel);
  const thumbnails = card.getByRole('button', {name: /^(Photo|Foto) \d/});
  const photoCount = await thumbnails.count();
  await supplyImages(card.getByRole('button', {name: /^(Take photo|Tomar foto)$/}), [
    await generatePhoto('pothole', photoCount + 1),
  ]);
  await expect(thumbnails).toHaveCount(photoCount + 1);
}

export async function drawSignature(page: Page): Promise<void> {
  const {x, y, width, height} = (await page.getByLabel('Signature area').boundingBox())!;
  await page.mouse.move(x + width * 0.1, y + height / 2);
  await page.mouse.down();
  for (let step = 0; step < 60; step++) {
    const loopX = width * (0.1 + step / 80) + 18 * Math.cos(step / 1.5);
    await page.mouse.move(x + loopX, y + height / 2 + (60 - step) * Math.sin(step / 1.5));
  }
  await page.mouse.up();
}

export async function submitRecord(page: Page): Promise<void> {
  await pressButton(page, 'Submit');
  await expect(page.getByRole('button', {name: 'Submit', exact: true})).toBeHidden();
}
