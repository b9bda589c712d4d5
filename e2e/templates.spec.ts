import type {Page} from '@playwright/test';
import {publishTemplate} from '../dev/seed/projects';
import {createRecord} from '../dev/seed/records';
import {chooseOption, fillInput, getSheet, pressButton} from './support/controls';
import {restartApp} from './support/device';
import {
  addField,
  addStarter,
  chooseFieldAction,
  createCatalogForField,
  createTemplate,
  dragField,
  getFieldButton,
  openCatalog,
  openTemplate,
  publishDraft,
} from './support/editors';
import {expect, test} from './support/fixtures';
import {openProject, openTab, signIn} from './support/navigation';
import {createProject} from './support/projects';
import {startRecord, submitRecord} from './support/recordForm';
import {getRecordCard, openRecord} from './support/records';
import {fetchSnapshot} from './support/server';
import {waitUntilSynced} from './support/syncQueue';

const NOTE_TEMPLATE = {
  name: 'Pothole',
  fields: [{key: 'note', label: 'Note', type: 'text' as const}],
};

function defineTextTemplate(labels: string[]) {
  return {
    name: 'Survey',
    fields: labels.map(label => ({key: label, label, type: 'text' as const})),
  };
}

async function expectFieldOrder(page: Page, labels: string[]): Promise<void> {
  await expect(page.getByRole('listitem')).toHaveText(labels.map(label => new RegExp(`^${label}`)));
}

test('acceptance 2: an administrator designs and publishes Pothole', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.admin);

  await createTemplate(page, 'Pothole');
  await addField(page, 'List', 'Severity', async () => {
    await createCatalogForField(page, ['Low', 'Medium', 'High']);
    await page.getByRole('switch', {name: 'Required'}).click();
  });
  await addField(page, 'Coordinates', 'Location');
  await addField(page, 'Photo', 'Photos', () => fillInput(page, 'Minimum photos', '1'));
  await publishDraft(page, 1);
  await waitUntilSynced(page);

  await expect(page.getByRole('button', {name: /^Pothole 3 fields/})).toContainText('Version 1');
  const agentPage = await openProjectAs(team.agent);
  await startRecord(agentPage, 'Pothole');
  await pressButton(agentPage, 'Submit');
  await expect(agentPage.getByRole('radio')).toHaveText(['Low', 'Medium', 'High']);
  await expect(agentPage.getByRole('alert')).toHaveText([
    'Choose an option.',
    'Add at least 1 photo.',
  ]);
});

test('acceptance 8: a new field appears in new records only', async ({team, openProjectAs}) => {
  const published = await publishTemplate(team.admin, team.project.id, NOTE_TEMPLATE);
  await createRecord(team.agent, published, {values: {note: {text: 'Old'}}});
  const page = await openProjectAs(team.admin);

  await openTemplate(page, 'Pothole');
  await addField(page, 'Number', 'Depth');
  await publishDraft(page, 2);
  await openTab(page, 'Records');
  await startRecord(page, 'Pothole');
  await fillInput(page, 'Note', 'New');
  await fillInput(page, 'Depth', '7');
  await submitRecord(page);
  await waitUntilSynced(page);

  const supervisorPage = await openProjectAs(team.supervisor);
  const detail = supervisorPage.getByRole('main');
  await openRecord(supervisorPage, 'Pothole · Old');
  await expect(detail).toContainText('Note');
  await expect(detail).not.toContainText('Depth');
  await pressButton(supervisorPage, 'Back');
  await openRecord(supervisorPage, 'Pothole · New');
  await expect(detail).toContainText('Depth');
});

test('deleting a field of a published template starts a draft version', async ({
  team,
  openProjectAs,
}) => {
  await publishTemplate(team.admin, team.project.id, defineTextTemplate(['A', 'B']));
  const page = await openProjectAs(team.admin);
  await openTemplate(page, 'Survey');

  await chooseFieldAction(page, 'A', 'Delete');

  await expectFieldOrder(page, ['B']);
  await expect(page.getByText('Draft of version 2')).toBeVisible();
});

test('the PDF layout and photos per page reach the server', async ({team, openProjectAs}) => {
  await publishTemplate(team.admin, team.project.id, NOTE_TEMPLATE);
  const page = await openProjectAs(team.admin);
  await openTemplate(page, 'Pothole');
  await openTab(page, 'PDF');

  await page.getByRole('radio', {name: 'Photo sheet'}).click();
  await pressButton(page, 'Increase: Photos per page');

  await expect
    .poll(async () => (await fetchSnapshot(team)).templates)
    .toMatchObject([{pdfLayout: 'photoSheet', photosPerPage: 5}]);
});

test('a condition and a formula built from pickers work in the preview', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.admin);
  await createTemplate(page, 'Patch');
  await addField(page, 'Number', 'Length', () => fillInput(page, 'Unit', 'm'));
  await addField(page, 'Number', 'Width', () => fillInput(page, 'Unit', 'cm'));
  await addField(page, 'Number', 'Area', async () => {
    await page.getByRole('checkbox', {name: 'm²'}).click();
    await page.getByRole('button', {name: 'Calculation'}).click();
    await page.getByRole('checkbox', {name: 'Length'}).click();
    await page.getByRole('checkbox', {name: 'Width'}).click();
    await pressButton(page, 'Apply');
  });
  await addField(page, 'Text', 'Justification', async () => {
    await page.getByRole('button', {name: 'When to show it'}).click();
    await chooseOption(page, 'Show when', 'Area');
    await page.getByRole('radio', {name: 'is above'}).click();
    await fillInput(page, 'Value', '2');
    await pressButton(page, 'Apply');
  });

  await openTab(page, 'Preview');
  await fillInput(page, 'Length', '4');
  await fillInput(page, 'Width', '50');
  await expect(page.getByRole('group', {name: 'Area: 2.00 m²'})).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Justification'})).toBeHidden();
  await fillInput(page, 'Width', '51');
  await expect(page.getByRole('textbox', {name: 'Justification'})).toBeVisible();
});

test('a dragged field keeps its new index after a restart', async ({team, openProjectAs}) => {
  await publishTemplate(team.admin, team.project.id, defineTextTemplate(['A', 'B', 'C', 'D']));
  const page = await openProjectAs(team.admin);
  await openTemplate(page, 'Survey');
  const target = (await getFieldButton(page, 'C').boundingBox())!;

  await dragField(page, 'A', target.y + target.height / 2);
  await page.mouse.up();

  await expectFieldOrder(page, ['B', 'C', 'A', 'D']);
  await pressButton(page, 'Back');
  await waitUntilSynced(page);
  await restartApp(page);
  await openProject(page, team.project.name);
  await openTemplate(page, 'Survey');
  await expectFieldOrder(page, ['B', 'C', 'A', 'D']);
});

test('dragging a field to the bottom edge scrolls the list', async ({team, openProjectAs}) => {
  const labels = [...'ABCDEFGHIJKLMNOP'];
  await publishTemplate(team.admin, team.project.id, defineTextTemplate(labels));
  const page = await openProjectAs(team.admin);
  await openTemplate(page, 'Survey');
  const lastField = getFieldButton(page, 'P');
  await expect(lastField).not.toBeInViewport();

  await dragField(page, 'A', page.viewportSize()!.height - 60);
  await expect(lastField).toBeInViewport({ratio: 1});
  await expect(getFieldButton(page, 'A')).toBeInViewport({ratio: 1});
  await page.mouse.up();

  await expectFieldOrder(page, [...labels.slice(1), 'A']);
});

test('declining a drag that breaks a formula restores the field’s index', async ({
  team,
  openProjectAs,
}) => {
  const page = await openProjectAs(team.admin);
  await addStarter(page, 'Pavement inspection');
  await openTemplate(page, 'Pavement inspection');
  const widthField = getFieldButton(page, 'Width');
  const initialBox = await widthField.boundingBox();
  const target = (await getFieldButton(page, 'Area').boundingBox())!;

  await dragField(page, 'Width', target.y + target.height / 2 + 10);
  await page.mouse.up();
  const dialog = getSheet(page, 'This affects other fields');
  await expect(dialog).toContainText('AreaWill be typed, not calculated');
  await pressButton(dialog, 'Cancel');

  await expect.poll(() => widthField.boundingBox()).toEqual(initialBox);
  await expect(page.getByText('Version 1 · Published')).toBeVisible();
});

test('the server accepts all six starters, and agents can use them', async ({
  team,
  openProjectAs,
}) => {
  const names = [
    'Drainage cleaning',
    'Guardrail repair',
    'Incident',
    'Pavement inspection',
    'Pothole repair',
    'Road signs',
  ];
  const page = await openProjectAs(team.admin);
  for (const name of names) {
    await addStarter(page, name);
  }
  await waitUntilSynced(page);

  const agentPage = await openProjectAs(team.agent);
  await pressButton(agentPage, 'New record');
  await expect(agentPage.getByRole('dialog').getByRole('button')).toContainText(names);
  await agentPage.getByRole('button', {name: 'Pothole repair'}).click();
  await fillInput(agentPage, 'Length', '2');
  await fillInput(agentPage, 'Width', '1.5');
  await fillInput(agentPage, 'Depth', '8');
  await expect(agentPage.getByRole('group', {name: 'Volume: 0.240 m³'})).toBeVisible();
});

test('an offline publish that replaces another one notifies its author', async ({
  team,
  openProjectAs,
}) => {
  await publishTemplate(team.admin, team.project.id, NOTE_TEMPLATE);
  const page = await openProjectAs(team.admin);
  await openTemplate(page, 'Pothole');
  await page.context().setOffline(true);
  await addField(page, 'Number', 'Width');
  await publishDraft(page, 2);
  const otherPage = await openProjectAs(team.admin);
  await openTemplate(otherPage, 'Pothole');
  await addField(otherPage, 'Number', 'Depth');
  await publishDraft(otherPage, 2);
  await waitUntilSynced(otherPage);

  await page.context().setOffline(false);

  await expect(page.getByText(/published version 2 .* Your version 3 replaced it/)).toBeVisible();
  await pressButton(page, 'See what changed');
  await expect(getSheet(page, 'Version history')).toContainText('DepthRemovedNumber');
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', {name: 'See what changed'})).toBeHidden();
});

test('a project, catalog, template and record made offline all sync', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice();
  await signIn(page, team.admin);
  await page.getByRole('button', {name: team.project.name}).waitFor();
  await page.context().setOffline(true);

  await createProject(page, 'North bypass');
  await openProject(page, 'North bypass');
  await createTemplate(page, 'Sign check');
  await addField(page, 'List', 'Condition', () => createCatalogForField(page, ['Good', 'Bent']));
  await publishDraft(page, 1);
  await openTab(page, 'Records');
  await startRecord(page, 'Sign check');
  await page.getByRole('radio', {name: 'Bent'}).click();
  await submitRecord(page);
  await restartApp(page);
  await openProject(page, 'North bypass');
  await expect(getRecordCard(page, /^Sign check · Bent.*Pending$/)).toBeVisible();
  await page.context().setOffline(false);
  await waitUntilSynced(page);

  const otherPage = await openDevice();
  await signIn(otherPage, team.admin);
  await openProject(otherPage, 'North bypass');
  await expect(getRecordCard(otherPage, /^Sign check · Bent, No\. 1, Submitted/)).toBeVisible();
  await openCatalog(otherPage, 'Condition');
  await expect(otherPage.getByRole('button', {name: /^(Good|Bent|Sign check)$/})).toHaveCount(3);
});
