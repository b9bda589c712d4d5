import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {extractText, getDocumentProxy} from 'unpdf';
import {downloadFile, generateDeliverable} from '../dev/seed/deliverables';
import {publishTemplate} from '../dev/seed/projects';
import {createRecord} from '../dev/seed/records';
import type {Team} from '../dev/seed/team';
import {fillInput, pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {chooseLogo, createLogo, openReportSettings} from './support/reportSettings';
import {fetchProject} from './support/server';
import {waitUntilSynced} from './support/syncQueue';

const A4_WIDTH_POINTS = 595.28;

async function generatePdf({admin, agent, project}: Team): Promise<Buffer> {
  const template = await publishTemplate(admin, project.id, {
    name: 'Note',
    fields: [{key: 'note', label: 'Note', type: 'text'}],
  });
  await createRecord(agent, template, {values: {}});
  const {files} = await generateDeliverable(admin, {
    id: randomUUID(),
    projectId: project.id,
    format: 'pdf',
    queryFilters: {},
  });
  return downloadFile(admin, files[0]!.key);
}

test('settings saved offline apply to the next PDF', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await waitUntilSynced(page);
  await page.context().setOffline(true);
  await openReportSettings(page);
  await fillInput(page, 'Contractor name', 'Caminos del Norte');
  await fillInput(page, 'Client name', 'Junta de Caminos');
  await page.getByRole('radio', {name: 'A4'}).click();
  await page.getByRole('radio', {name: 'Español'}).click();
  await page.getByRole('switch', {name: 'Reviewed by'}).click();
  await fillInput(page, 'Reviewed by: Name', 'Eva Sol');
  await fillInput(page, 'Reviewed by: Job title', 'Residente');
  await pressButton(page, 'Save');
  await page.getByText('Report settings saved').waitFor();
  await page.context().setOffline(false);
  await expect.poll(async () => (await fetchProject(team)).reportSettings.paperSize).toBe('a4');

  const pdf = await getDocumentProxy(new Uint8Array(await generatePdf(team)));
  const [firstPageText] = (await extractText(pdf)).text;
  expect(firstPageText).toMatch(/Contratista\s+Caminos del Norte\s+Cliente\s+Junta de Caminos/);
  expect(firstPageText).toMatch(/Revisó\s+Eva Sol\s+Residente/);
  expect((await pdf.getPage(1)).view[2]).toBeCloseTo(A4_WIDTH_POINTS, 0);
});

test('the page preview follows the form, in the report language', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openReportSettings(page);

  await fillInput(page, 'Client name', 'Junta de Caminos');
  await page.getByRole('radio', {name: 'Español'}).click();

  await expect(page.getByRole('img', {name: /first page/})).toContainText(
    /Cliente\s*Junta de Caminos/,
  );
});

test('a name that is too long is reported beside its input', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openReportSettings(page);
  await page.getByRole('switch', {name: 'Approved by'}).click();
  await fillInput(page, 'Approved by: Name', 'a'.repeat(101));

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Use at most 100 characters.');
});

test('closing after a changed option asks for confirmation', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openReportSettings(page);
  await page.getByRole('radio', {name: 'A4'}).click();

  await pressButton(page, 'Close');

  await expect(page.getByRole('dialog', {name: 'Discard your changes?'})).toBeVisible();
});

test('a transparent logo is stored on white', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openReportSettings(page);

  await chooseLogo(page, 'Add logo of the client', await createLogo('green'));
  await page.getByRole('img', {name: 'Logo of the client'}).waitFor();

  const logo = await downloadFile(team.admin, (await fetchProject(team)).clientLogoKey!);
  const pixels = await sharp(logo).raw().toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('a logo can be removed', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openReportSettings(page);
  await chooseLogo(page, 'Add logo of the contractor', await createLogo('green'));

  await pressButton(page, 'Remove logo of the contractor');
  await pressButton(page.getByRole('dialog'), 'Remove');

  await expect(page.getByRole('button', {name: 'Add logo of the contractor'})).toBeVisible();
  expect((await fetchProject(team)).contractorLogoKey).toBeUndefined();
});

test('a file that is not an image is rejected as a logo', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openReportSettings(page);

  await chooseLogo(page, 'Add logo of the client', Buffer.from('not an image'));

  await expect(page.getByRole('alert')).toContainText('not a photo that Tramo can read');
});

test('a supervisor’s menu has no report settings or alignment', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.supervisor);

  await pressButton(page, 'Project menu');

  const menu = page.getByRole('dialog');
  await expect(menu).toContainText('Leave project');
  await expect(menu).not.toContainText(/Report settings|Road line/);
});
