import type {Locator, Page} from '@playwright/test';
import {pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {openTab} from './support/navigation';
import {createTouchInput} from './support/touch';

const STEP_COUNT = 10;

async function getTop(element: Locator): Promise<number> {
  return (await element.boundingBox())!.y;
}

/** Touches the title of `sheet` and moves down by `distance`. Returns the function that releases. */
async function dragSheet(sheet: Locator, distance: number): Promise<() => Promise<void>> {
  const title = sheet.getByRole('heading').first();
  await title.hover();
  const {x, y, width, height} = (await title.boundingBox())!;
  const page = sheet.page();
  const {sendEvent} = await createTouchInput(page);
  const getPoints = (offset: number) => [{x: x + width / 2, y: y + height / 2 + offset}];

  await sendEvent('touchStart', getPoints(0));
  for (let step = 1; step <= STEP_COUNT; step++) {
    await sendEvent('touchMove', getPoints((distance * step) / STEP_COUNT));
  }
  return async () => {
    // A pause and a last small move bring the velocity to zero, so that only the distance counts.
    await page.waitForTimeout(200);
    await sendEvent('touchMove', getPoints(distance + 1));
    await sendEvent('touchEnd');
  };
}

async function openProjectMenu(page: Page): Promise<Locator> {
  await pressButton(page, 'Project menu');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('heading').hover();
  return sheet;
}

test('a long drag closes a sheet', async ({team, openProjectAs}) => {
  const sheet = await openProjectMenu(await openProjectAs(team.admin));

  const release = await dragSheet(sheet, 200);
  await release();

  await expect(sheet).toBeHidden();
});

test('a sheet follows a short drag and returns', async ({team, openProjectAs}) => {
  const sheet = await openProjectMenu(await openProjectAs(team.admin));
  const title = sheet.getByRole('heading');
  const initialTop = await getTop(title);

  const release = await dragSheet(sheet, 70);
  await expect.poll(() => getTop(title)).toBeGreaterThan(initialTop + 30);
  await release();

  await expect.poll(() => getTop(title)).toBe(initialTop);
});

test('dragging a sheet with typed text asks before discarding it', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Catalogs');
  await page.getByRole('button', {name: 'New catalog'}).first().click();
  const sheet = page.getByRole('dialog', {name: 'New catalog'});
  const nameInput = sheet.getByRole('textbox').first();
  await nameInput.fill('Severity');

  const release = await dragSheet(sheet, 200);
  await release();
  await pressButton(page, 'Keep editing');

  await expect(nameInput).toHaveValue('Severity');
});
