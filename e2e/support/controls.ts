import type {Locator, Page} from '@playwright/test';

export async function pressButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', {name, exact: true}).click();
}

export async function fillInput(scope: Page | Locator, name: string, text: string): Promise<void> {
  await scope.getByRole('textbox', {name, exact: true}).fill(text);
}

export function getSheet(page: Page, title: string | RegExp): Locator {
  return page.getByRole('dialog', {name: title});
}

/** Presses the select field `label`, and then the option `optionName`. */
export async function chooseOption(page: Page, label: string, optionName: string): Promise<void> {
  await page.getByRole('button', {name: `${label}:`}).click();
  await page.getByRole('radio', {name: optionName}).click();
}
