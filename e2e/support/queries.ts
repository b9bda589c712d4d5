import type {Locator, Page} from '@playwright/test';
import {fillInput, pressButton} from './controls';

export function getCount(page: Page): Locator {
  return page.getByRole('heading', {name: /^[\d,]+ records?$/});
}

/** A bar of the catalog chart, named "<label>: <count> records". */
export function getBar(page: Page, label: string): Locator {
  return page.getByRole('checkbox', {name: new RegExp(`^${label}: `)});
}

export function getResultCards(page: Page): Locator {
  return page.getByRole('button', {name: /, No\. \d+, /});
}

async function checkOptions(page: Page, title: string, labels: string[]): Promise<void> {
  const sheet = page.getByRole('dialog', {name: title, exact: true});
  for (const name of labels) {
    await sheet.getByRole('checkbox', {name}).click();
  }
  await pressButton(sheet, 'Done');
}

export async function filterByOptions(page: Page, chip: string, labels: string[]): Promise<void> {
  await page.getByRole('button', {name: new RegExp(`^${chip}(:|$)`)}).click();
  await checkOptions(page, chip, labels);
}

export async function filterByCatalog(page: Page, field: string, labels: string[]): Promise<void> {
  await pressButton(page, 'Catalog value');
  await page.getByRole('dialog').getByRole('radio', {name: field}).click();
  await checkOptions(page, field, labels);
}

export async function filterByDate(page: Page, preset: string): Promise<void> {
  await pressButton(page, 'Date');
  await page.getByRole('radio', {name: preset}).click();
}

export async function filterByKm(page: Page, from: string, to: string): Promise<void> {
  await pressButton(page, 'Km range');
  await fillInput(page, 'From km', from);
  await fillInput(page, 'To km', to);
  await pressButton(page, 'Apply');
}

export async function saveQuery(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Save query');
  await fillInput(page, 'Query name', name);
  await pressButton(page, 'Save');
}

export async function openSavedQueries(page: Page): Promise<Locator> {
  await page.getByRole('button', {name: /^Saved \(/}).click();
  return page.getByRole('dialog', {name: 'Saved queries'});
}
