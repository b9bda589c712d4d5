import {createCatalog} from '../dev/seed/projects';
import {createRecord, toChoices} from '../dev/seed/records';
import {chooseOption, fillInput, pressButton} from './support/controls';
import {openCatalog, pasteImport} from './support/editors';
import {expect, test} from './support/fixtures';
import {openTab} from './support/navigation';
import {publishPotholeTemplate, startRecord} from './support/recordForm';
import {getRecordCard} from './support/records';
import {fetchSnapshot} from './support/server';
import {waitUntilSynced} from './support/syncQueue';

test('an edited label reaches the server', async ({team, openProjectAs}) => {
  await createCatalog(team.admin, team.project.id, 'Severity', {L: 'Low'});
  const page = await openProjectAs(team.admin);
  await openCatalog(page, 'Severity');

  await pressButton(page, 'Low, L');
  await fillInput(page, 'Label', 'Minor');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await fetchSnapshot(team)).catalogItems)
    .toMatchObject([{code: 'L', label: 'Minor'}]);
});

test('an added item reaches the server', async ({team, openProjectAs}) => {
  await createCatalog(team.admin, team.project.id, 'Severity', {L: 'Low'});
  const page = await openProjectAs(team.admin);
  await openCatalog(page, 'Severity');

  await pressButton(page, 'Add item');
  await fillInput(page, 'Label', 'Critical');
  await fillInput(page, 'Code', 'C');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await fetchSnapshot(team)).catalogItems)
    .toMatchObject([
      {code: 'L', label: 'Low'},
      {code: 'C', label: 'Critical'},
    ]);
});

test('an import previews its rows and saves them when confirmed', async ({team, openProjectAs}) => {
  await createCatalog(team.admin, team.project.id, 'Pay items', {
    '001': 'Patch',
    '002': 'Sweeping',
  });
  const page = await openProjectAs(team.admin);
  await openCatalog(page, 'Pay items');
  const rows = [
    'Catálogo 2026',
    'Clave;Concepto',
    '001;Bacheo',
    '002;Sweeping',
    '',
    '003;"Señal; nueva"',
    '003;Otra',
  ];

  await pasteImport(page, `\ufeff${rows.join('\r\n')}`);

  await expect(page.getByRole('tab')).toHaveText(['1New', '1Updated', '1Unchanged', '1Refused']);
  await expect(page.getByRole('main')).toContainText('Line 7Repeats the code of line 6.');
  await pressButton(page, 'Import 2 items');
  await pressButton(page, 'Back');
  await waitUntilSynced(page);
  const otherPage = await openProjectAs(team.admin);
  await openCatalog(otherPage, 'Pay items');
  await expect(otherPage.getByRole('button', {name: /, 00\d$/})).toHaveText([
    '001Bacheo',
    '002Sweeping',
    '003Señal; nueva',
  ]);
});

test('an import uses the columns that the user picks', async ({team, openProjectAs}) => {
  await createCatalog(team.admin, team.project.id, 'Bridges', {});
  const page = await openProjectAs(team.admin);
  await openCatalog(page, 'Bridges');
  await pasteImport(page, 'Id\tName\tRiver\n07\tNorth bridge\tLerma');

  await chooseOption(page, 'Label column', 'River');
  await pressButton(page, 'Import 1 item');

  await expect(page.getByRole('button', {name: 'Lerma, 07'})).toBeVisible();
});

test('10,000 imported items sync, and are searched without accents', async ({
  team,
  openProjectAs,
}) => {
  await createCatalog(team.admin, team.project.id, 'Inventory', {});
  const page = await openProjectAs(team.admin);
  await openCatalog(page, 'Inventory');
  const rows = Array.from({length: 10_000}, (_, index) => `S${index + 1},Señal ${index + 1}`);
  await pasteImport(page, rows.join('\n'));
  await pressButton(page, 'Import 10,000 items');
  await pressButton(page, 'Back');
  await waitUntilSynced(page);

  const otherPage = await openProjectAs(team.admin);
  await waitUntilSynced(otherPage);
  await openCatalog(otherPage, 'Inventory');
  const items = otherPage.getByRole('button', {name: /^Señal/});
  await expect(otherPage.getByRole('main')).toContainText('10,000 items');
  await items.first().hover();
  await otherPage.mouse.wheel(0, 300_000);
  await expect(otherPage.getByRole('button', {name: /^Señal \d{4},/}).first()).toBeVisible();
  expect(await items.count()).toBeLessThan(100);
  await otherPage.getByRole('searchbox').fill('SENAL 9999');
  await expect(items).toHaveText(['S9999Señal 9999']);
});

test('a deactivated item stays on old records and cannot be chosen', async ({
  team,
  openProjectAs,
}) => {
  const published = await publishPotholeTemplate(team);
  await createRecord(team.admin, published, {
    status: 'draft',
    values: {severity: toChoices('M')},
  });
  const page = await openProjectAs(team.admin);
  await openCatalog(page, 'Severity');

  await pressButton(page, 'Medium, M');
  await page.getByRole('switch', {name: 'Active'}).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openTab(page, 'Records');

  await expect(getRecordCard(page, 'Pothole · Medium')).toBeVisible();
  await startRecord(page, 'Pothole');
  await expect(page.getByRole('radio')).toHaveText(['Low', 'High']);
});
