import type {Locator, Page} from '@playwright/test';
import {generatePhoto} from '../dev/seed/photos';
import {pressButton} from './support/controls';
import {expect, test as baseTest} from './support/fixtures';
import {publishPotholeTemplate} from './support/recordForm';
import {createPothole, openRecord} from './support/records';
import {createTouchInput, type Point} from './support/touch';

const SCREEN_WIDTH = 390;
const CENTER = {x: 195, y: 420};
const offsetPoint = (x: number): Point => ({x: CENTER.x + x, y: CENTER.y});
const SWIPE_LEFT = {from: offsetPoint(60), to: offsetPoint(-60)};
const SWIPE_RIGHT = {from: offsetPoint(-60), to: offsetPoint(60)};
const PINCH_OUT = [
  {from: offsetPoint(-30), to: offsetPoint(-150)},
  {from: offsetPoint(30), to: offsetPoint(150)},
];
const PINCH_IN = PINCH_OUT.map(({from, to}) => ({from: to, to: from}));

const test = baseTest.extend<{recordPage: Page; viewerPage: Page}>({
  recordPage: async ({team, openProjectAs}, provide) => {
    const photos = [
      {fieldKey: 'photos', bytes: await generatePhoto('pothole', 1)},
      {fieldKey: 'photos', bytes: await generatePhoto('patch', 1)},
    ];
    await createPothole(team.agent, await publishPotholeTemplate(team), 'H', {photos});
    const page = await openProjectAs(team.supervisor);
    await openRecord(page, 'No. 1,');
    await provide(page);
  },
  viewerPage: async ({recordPage: page}, provide) => {
    await pressButton(page, 'Photo 1 of 2');
    await expect.poll(() => getScale(page)).toBe(1);
    await provide(page);
  },
});

function getViewedPhoto(page: Page): Locator {
  return page.getByRole('dialog').getByRole('img', {name: /^Photo \d/});
}

async function getScale(page: Page): Promise<number> {
  return (await getViewedPhoto(page).boundingBox())!.width / SCREEN_WIDTH;
}

async function getLeftEdge(page: Page): Promise<number> {
  return (await getViewedPhoto(page).boundingBox())!.x;
}

/** Returns the width in pixels of the file that `photo` shows. */
function getFileWidth(photo: Locator): Promise<number> {
  return photo.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth);
}

async function waitForFileWidth(photo: Locator): Promise<number> {
  await expect.poll(() => getFileWidth(photo)).toBeGreaterThan(0);
  return getFileWidth(photo);
}

test('a swipe to the left shows the next photo', async ({viewerPage: page}) => {
  await (await createTouchInput(page)).drag(SWIPE_LEFT);

  await expect(getViewedPhoto(page)).toHaveAccessibleName('Photo 2 of 2');
});

test('a swipe past the first photo returns it to the center', async ({viewerPage: page}) => {
  await (await createTouchInput(page)).drag(SWIPE_RIGHT);

  await expect.poll(() => getLeftEdge(page)).toBe(0);
  await expect(getViewedPhoto(page)).toHaveAccessibleName('Photo 1 of 2');
});

test('a pinch zooms in', async ({viewerPage: page}) => {
  await (await createTouchInput(page)).drag(...PINCH_OUT);

  await expect.poll(() => getScale(page)).toBeGreaterThan(2);
});

test('a pinch zooms out no further than the whole photo', async ({viewerPage: page}) => {
  const touch = await createTouchInput(page);
  await touch.doubleTap(CENTER);
  await expect.poll(() => getScale(page)).toBe(2.5);

  await touch.drag(...PINCH_IN);

  await expect.poll(() => getScale(page)).toBe(1);
});

test('a double tap zooms in on the tapped point', async ({viewerPage: page}) => {
  const point = {x: 40, y: CENTER.y};

  await (await createTouchInput(page)).doubleTap(point);

  await expect.poll(() => getLeftEdge(page)).toBeCloseTo(point.x - point.x * 2.5);
});

test('a second double tap zooms out', async ({viewerPage: page}) => {
  const touch = await createTouchInput(page);
  await touch.doubleTap(CENTER);
  await expect.poll(() => getScale(page)).toBe(2.5);

  await touch.doubleTap(CENTER);

  await expect.poll(() => getScale(page)).toBe(1);
});

test('quick swipes pan a zoomed photo as far as its edge', async ({viewerPage: page}) => {
  const touch = await createTouchInput(page);
  await touch.doubleTap(CENTER);
  await expect.poll(() => getScale(page)).toBe(2.5);

  await touch.drag({from: offsetPoint(-150), to: offsetPoint(150)});
  await touch.drag({from: offsetPoint(-150), to: offsetPoint(150)});

  await expect.poll(() => getLeftEdge(page)).toBe(0);
  expect(await getScale(page)).toBe(2.5);
});

test('the viewer shows the full image', async ({recordPage: page}) => {
  const thumbnail = page.getByRole('button', {name: 'Photo 2 of 2'});
  const thumbnailWidth = await waitForFileWidth(thumbnail);

  await thumbnail.click();

  await expect.poll(() => getFileWidth(getViewedPhoto(page))).toBeGreaterThan(thumbnailWidth);
});

test('the viewer shows the thumbnail while the full image downloads', async ({
  recordPage: page,
}) => {
  const thumbnail = page.getByRole('button', {name: 'Photo 2 of 2'});
  const thumbnailWidth = await waitForFileWidth(thumbnail);
  await page.route('**/files/*', () => {});

  await thumbnail.click();

  await expect.poll(() => getFileWidth(getViewedPhoto(page))).toBe(thumbnailWidth);
});

test('offline, the viewer falls back to the cached thumbnail', async ({recordPage: page}) => {
  const thumbnail = page.getByRole('button', {name: 'Photo 2 of 2'});
  const thumbnailWidth = await waitForFileWidth(thumbnail);
  await page.context().setOffline(true);

  await thumbnail.click();

  await expect.poll(() => getFileWidth(getViewedPhoto(page))).toBe(thumbnailWidth);
});
