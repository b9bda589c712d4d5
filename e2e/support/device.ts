import type {Page} from '@playwright/test';
import type {FakeActivity} from '../../dev/fakes/memory/state';
import {pressButton} from './account';

export function readDeviceActivity(page: Page): Promise<FakeActivity> {
  return page.evaluate(() => window.fakeDevice.activity);
}

/** Presses the button `buttonName`, and gives `file` to the picker that it opens. */
export async function supplyFile(
  page: Page,
  buttonName: string,
  file: {name: string; mimeType: string; buffer: Buffer},
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
