import {expect, type Locator, type Page} from '@playwright/test';
import {fillInput, getSheet, pressButton} from './controls';
import {configureDevice} from './device';
import {openTab} from './navigation';

/** Opens the template or catalog whose card starts with `name`. */
export async function openCard(page: Page, name: string): Promise<void> {
  await page
    .getByRole('button')
    .filter({has: page.getByText(name, {exact: true})})
    .click();
}

export async function openTemplate(page: Page, name: string): Promise<void> {
  await openTab(page, 'Templates');
  await openCard(page, name);
}

export async function openCatalog(page: Page, name: string): Promise<void> {
  await openTab(page, 'Catalogs');
  await openCard(page, name);
}

/** Creates a blank template and leaves its editor open. */
export async function createTemplate(page: Page, name: string): Promise<void> {
  await openTab(page, 'Templates');
  await pressButton(page, 'New template');
  await pressButton(getSheet(page, 'New template'), 'Blank template');
  await fillInput(page, 'Template name', name);
  await pressButton(page, 'Create template');
}

export async function addStarter(page: Page, name: string): Promise<void> {
  await openTab(page, 'Templates');
  await pressButton(page, 'New template');
  const sheet = getSheet(page, 'New template');
  await pressButton(sheet, `Add ${name}`);
  await page.getByRole('status').getByText(`${name} added`).waitFor();
  await pressButton(sheet, 'Close');
}

export async function startField(page: Page, typeName: string, label: string): Promise<void> {
  await pressButton(page, 'Add field');
  await pressButton(getSheet(page, 'Add field'), typeName);
  await fillInput(page, 'Label', label);
}

export async function saveField(page: Page): Promise<void> {
  await pressButton(page, 'Save field');
  await expect(getSheet(page, /^(New|Edit) field$/)).toBeHidden();
}

/** `configure` runs while the field sheet is open. */
export async function addField(
  page: Page,
  typeName: string,
  label: string,
  configure?: () => Promise<void>,
): Promise<void> {
  await startField(page, typeName, label);
  await configure?.();
  await saveField(page);
}

/** Creates, from the open field sheet, a catalog named after the field. */
export async function createCatalogForField(page: Page, labels: string[]): Promise<void> {
  await pressButton(page, 'New catalog');
  await fillInput(page, 'Items, one per line', labels.join('\n'));
  await pressButton(page, 'Create catalog');
}

/** The name of a field's card is "<label>, <required>, <type and settings>, <formula>, <condition>". */
export function getFieldButton(page: Page, label: string): Locator {
  return page.getByRole('listitem').getByRole('button', {name: new RegExp(`^${label},`)});
}

export async function chooseFieldAction(page: Page, label: string, action: string): Promise<void> {
  await pressButton(page, `Actions for ${label}`);
  await pressButton(getSheet(page, label), action);
}

export async function chooseTemplateAction(page: Page, action: string): Promise<void> {
  await pressButton(page, 'Template menu');
  await page.getByRole('dialog').getByRole('button', {name: action}).click();
}

/** Presses the drag handle of a field and moves it to the viewport position `y`, without dropping it. */
export async function dragField(page: Page, label: string, y: number): Promise<void> {
  const row = page
    .getByRole('listitem')
    .filter({has: page.getByText(new RegExp(`^${label}(\\s\\*)?$`))});
  const handle = row.getByTestId('drag-handle');
  await handle.hover();
  const {x, width} = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y, {steps: 20});
}

/** Publishes the open draft. The app then returns to the Templates tab. */
export async function publishDraft(page: Page, version: number): Promise<void> {
  await pressButton(page, 'Publish');
  await pressButton(page, `Publish version ${version}`);
  await page.getByRole('button', {name: 'New template'}).waitFor();
}

/** Opens the import preview of `text` from the open catalog. */
export async function pasteImport(page: Page, text: string): Promise<void> {
  await configureDevice(page, {clipboardText: text});
  await pressButton(page, 'Import');
  await pressButton(page, 'Paste from clipboard');
}
