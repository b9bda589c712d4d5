import type {Locator, Page} from '@playwright/test';
import {fillInput, pressButton} from './account';

/** A card's name is "<title>, No. <number>, <status>, km <km>, <date and author>, <sync state>". */
export function getRecordCard(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name});
}

export async function openRecord(page: Page, name: string | RegExp): Promise<void> {
  await getRecordCard(page, name).click();
  await page.getByRole('heading', {name: 'History'}).waitFor();
}

/** Approves the open record. The app then opens the next submitted record, or goes back. */
export async function approveRecord(page: Page): Promise<void> {
  await pressButton(page, 'Approve');
}

export async function returnRecord(page: Page, comment: string): Promise<void> {
  await pressButton(page, 'Return');
  await fillInput(page, 'Comment', comment);
  await pressButton(page, 'Return record');
}
