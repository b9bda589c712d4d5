import type {Page} from '@playwright/test';
import type {ChangePage} from '../../src/types/api';

export const CHANGES_URL = '**/projects/*/changes*';

/** Overrides properties of each page of the change feed that the device reads from the server. */
export async function rewriteChanges(
  page: Page,
  getOverrides: (changes: ChangePage) => Partial<ChangePage>,
  url: string | RegExp = CHANGES_URL,
): Promise<void> {
  await page.route(url, async route => {
    const response = await route.fetch();
    const changes: ChangePage = await response.json();
    await route.fulfill({response, json: {...changes, ...getOverrides(changes)}});
  });
}
