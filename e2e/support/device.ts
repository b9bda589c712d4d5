import type {Page} from '@playwright/test';
import type {BrowserSettings} from '../../dev/fakes/browser/controls';
import type {FakeActivity} from '../../dev/fakes/memory/state';
import {pressButton} from './controls';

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

export function configureDevice(page: Page, settings: Partial<BrowserSettings>): Promise<void> {
  return page.evaluate(changes => window.fakeDevice.configure(changes), settings);
}

/**
 * Restarts the app on its stored data. An offline context cannot load the preview's own files,
 * so those are fetched outside the browser; API requests keep the context's network state.
 */
export async function restartApp(page: Page): Promise<void> {
  await page.route(`${process.env.E2E_PREVIEW_URL}/**`, async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('Content-Type') ?? undefined,
      status: response.status,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  // Chromium treats a fulfilled page as public, so it needs permission to call the loopback API.
  await page
    .context()
    .grantPermissions(['local-network-access'], {origin: process.env.E2E_PREVIEW_URL});
  await page.reload();
}
