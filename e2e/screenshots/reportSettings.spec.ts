import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {fillInput, pressButton} from '../support/controls';
import {test} from '../support/fixtures';
import {chooseLogo, createLogo, openReportSettings} from '../support/reportSettings';

test('report settings', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openReportSettings(page);
  await captureScreen(page, 'report-settings-new');

  await fillInput(page, 'Contractor name', 'Conservación Vial del Nevado');
  await fillInput(page, 'Client name', 'Western Highways Authority');
  await chooseLogo(page, 'Add logo of the contractor', await createLogo('#D97706'));
  await chooseLogo(page, 'Add logo of the client', await createLogo('#166534'));
  await page.getByRole('img', {name: 'Logo of the client'}).waitFor();
  await page.getByRole('switch', {name: 'Prepared by'}).click();
  await fillInput(page, 'Prepared by: Name', 'Sofía Herrera');
  await fillInput(page, 'Prepared by: Job title', 'Site supervisor');
  await page.getByRole('switch', {name: 'Approved by'}).click();
  await fillInput(page, 'Approved by: Job title', 'Resident engineer');
  await captureScreen(page, 'report-settings-sign-offs');
  await page.getByRole('img', {name: /first page/}).scrollIntoViewIfNeeded();
  await captureMainScreen(page, 'report-settings');
  await pressButton(page, 'Remove logo of the contractor');
  await captureScreen(page, 'report-settings-remove-logo');
  await pressButton(page, 'Cancel');

  await page.context().setOffline(true);
  await fillInput(page, 'Client name', 'Western Highways Authority '.repeat(8));
  await pressButton(page, 'Save');
  await page.getByRole('radio', {name: 'A4'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-settings-offline-error');
});

test('report settings in Spanish', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin, {locale: 'es-MX'});
  await pressButton(page, 'Menú del proyecto');
  await pressButton(page, 'Ajustes del reporte');
  await page.getByRole('radio', {name: 'Español'}).click();
  await page.getByRole('img', {name: /primera página/}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-settings-es');
});
