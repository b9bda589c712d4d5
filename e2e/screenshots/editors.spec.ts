import {createCatalog, publishTemplate} from '../../dev/seed/projects';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {CHANGES_URL} from '../support/changeFeed';
import {chooseOption, fillInput, getSheet, pressButton} from '../support/controls';
import {configureDevice} from '../support/device';
import {
  addField,
  addStarter,
  chooseFieldAction,
  chooseTemplateAction,
  createTemplate,
  dragField,
  getFieldButton,
  openCard,
  openCatalog,
  openTemplate,
  pasteImport,
  publishDraft,
  saveField,
  startField,
} from '../support/editors';
import {test} from '../support/fixtures';
import {openProject, openTab, signIn} from '../support/navigation';
import {publishPotholeTemplate} from '../support/recordForm';
import {waitUntilSynced} from '../support/syncQueue';

test('designing a template', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Templates');
  await page.getByText('Ready-made templates').waitFor();
  await captureMainScreen(page, 'templates-empty');
  await createTemplate(page, 'Crack sealing');
  await captureMainScreen(page, 'template-editor-empty');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'template-editor-empty-error');

  await startField(page, 'List', 'Severity');
  await pressButton(page, 'Save field');
  await captureScreen(page, 'field-list-error');
  await pressButton(page, 'New catalog');
  await fillInput(page, 'Items, one per line', 'Low\nMedium\nHigh');
  await captureScreen(page, 'field-new-catalog');
  await pressButton(page, 'Create catalog');
  await page.getByRole('switch', {name: 'Required'}).click();
  await captureScreen(page, 'field-list');
  await page.getByRole('button', {name: 'When to show it'}).click();
  await captureScreen(page, 'field-condition-empty');
  await pressButton(page, 'Cancel');
  await saveField(page);

  await pressButton(page, 'Add field');
  await captureScreen(page, 'field-types');
  await pressButton(page, 'Close');
  await addField(page, 'Number', 'Length', async () => {
    await fillInput(page, 'Unit', 'm');
    await page.getByRole('button', {name: 'Calculation'}).click();
    await captureScreen(page, 'field-formula-empty');
    await pressButton(page, 'Cancel');
  });
  await addField(page, 'Number', 'Width', async () => {
    await page.getByRole('checkbox', {name: 'cm', exact: true}).click();
    await fillInput(page, 'Minimum', '50');
    await fillInput(page, 'Maximum', '5');
    await pressButton(page, 'Save field');
    await captureScreen(page, 'field-number-error');
    await fillInput(page, 'Minimum', '1');
  });
  await addField(page, 'Number', 'Sealed area', async () => {
    await page.getByRole('checkbox', {name: 'm²'}).click();
    await page.getByRole('button', {name: 'Calculation'}).click();
    await page.getByRole('checkbox', {name: 'Length'}).click();
    await page.getByRole('checkbox', {name: 'Width'}).click();
    await captureMainScreen(page, 'field-formula');
    await pressButton(page, 'Apply');
    await captureMainScreen(page, 'field-number');
  });
  await addField(page, 'Photo', 'Close-up', async () => {
    await page.getByRole('button', {name: 'When to show it'}).click();
    await chooseOption(page, 'Show when', 'Width');
    await page.getByRole('radio', {name: 'is above'}).click();
    await fillInput(page, 'Value', '2');
    await captureScreen(page, 'field-condition-number');
    await chooseOption(page, 'Show when', 'Severity');
    await chooseOption(page, 'Value', 'High');
    await captureScreen(page, 'field-condition-list');
    await pressButton(page, 'Apply');
    await captureScreen(page, 'field-photo');
  });
  await pressButton(page, 'Publish');
  await captureScreen(page, 'template-publish-first');
});

test('editing a published template', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  for (const name of ['Pothole repair', 'Drainage cleaning', 'Incident']) {
    await addStarter(page, name);
  }
  await page.getByRole('status').waitFor({state: 'hidden'});
  await pressButton(page, 'New template');
  await captureScreen(page, 'template-new');
  await pressButton(getSheet(page, 'New template'), 'Blank template');
  await fillInput(page, 'Template name', 'incident');
  await pressButton(page, 'Create template');
  await captureScreen(page, 'template-name-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await openCard(page, 'Pothole repair');
  await captureMainScreen(page, 'template-editor');
  await openTab(page, 'Preview');
  await captureScreen(page, 'template-preview');
  await openTab(page, 'PDF');
  await captureMainScreen(page, 'template-pdf');
  await openTab(page, 'Fields');
  await dragField(page, 'Lane', 420);
  await captureScreen(page, 'template-drag');
  await page.mouse.up();

  await pressButton(page, 'Actions for Length');
  await captureScreen(page, 'field-actions');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'field-delete-references');
  await pressButton(page, 'Cancel');
  await getFieldButton(page, 'Width').click();
  await fillInput(page, 'Unit', 'cm');
  await captureScreen(page, 'field-retyped');
  await saveField(page);
  await addField(page, 'Signature', 'Supervisor’s signature');
  await chooseFieldAction(page, 'Remarks', 'Delete');
  await captureScreen(page, 'field-deleted');
  await page.getByRole('status').waitFor({state: 'hidden'});
  await pressButton(page, 'Publish');
  await captureMainScreen(page, 'template-publish');
  await pressButton(page, 'Close');
  await pressButton(page, 'Template menu');
  await captureScreen(page, 'template-menu');
  await pressButton(page, 'Discard draft');
  await captureScreen(page, 'template-discard-draft');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await openCard(page, 'Incident');
  await chooseTemplateAction(page, 'Archive');
  await page.getByRole('status').waitFor({state: 'hidden'});
  await captureMainScreen(page, 'templates');
  await openCard(page, 'Incident');
  await captureScreen(page, 'template-archived');
  await pressButton(page, 'Back');
  await openTab(page, 'Catalogs');
  await captureMainScreen(page, 'catalogs');
});

test('two administrators publish', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const [page, otherPage] = [await openProjectAs(team.admin), await openProjectAs(team.admin)];
  await openTemplate(page, 'Pothole');
  await page.context().setOffline(true);
  await addField(page, 'Text', 'Remarks');
  await publishDraft(page, 2);
  await captureScreen(page, 'templates-offline');

  await openTemplate(otherPage, 'Pothole');
  await addField(otherPage, 'Number', 'Depth');
  await publishDraft(otherPage, 2);
  await waitUntilSynced(otherPage);
  await openCard(otherPage, 'Pothole');
  await addField(otherPage, 'Date', 'Date of repair');

  await page.context().setOffline(false);
  await page.getByRole('button', {name: 'See what changed'}).waitFor();
  await captureScreen(page, 'templates-superseded');
  await pressButton(page, 'See what changed');
  await captureScreen(page, 'template-history');
  await otherPage.getByText('Someone else published version 3').waitFor();
  await captureScreen(otherPage, 'template-outdated');
});

test('two administrators edit one draft', async ({team, openProjectAs}) => {
  await publishPotholeTemplate(team);
  const [page, otherPage] = [await openProjectAs(team.admin), await openProjectAs(team.admin)];
  await openTemplate(page, 'Pothole');
  await openTemplate(otherPage, 'Pothole');
  await addField(page, 'Text', 'Remarks');
  await getFieldButton(otherPage, 'Remarks').waitFor();
  await addField(otherPage, 'Number', 'Depth');
  await page.getByText('Someone else changed this draft').waitFor();
  await captureScreen(page, 'template-other-draft');
});

test('catalogs', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Catalogs');
  await page.getByText('No catalogs yet').waitFor();
  await captureScreen(page, 'catalogs-empty');
  await pressButton(page, 'New catalog');
  await captureScreen(page, 'catalog-new');
  await fillInput(page, 'Catalog name', 'Pay items');
  await pressButton(page, 'Create catalog');
  await captureScreen(page, 'catalog-editor-empty');
  await pressButton(page, 'Add item');
  await captureScreen(page, 'catalog-item-new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'catalog-item-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'catalogs-first');

  await addStarter(page, 'Pavement inspection');
  await openCatalog(page, 'Pavement distress');
  await pressButton(page, 'Block cracking, D04');
  await page.getByRole('switch', {name: 'Active'}).click();
  await page.getByRole('status').waitFor({state: 'hidden'});
  await captureScreen(page, 'catalog-item');
  await pressButton(page, 'Save');
  await captureMainScreen(page, 'catalog-editor');
  await page.getByRole('searchbox').fill('bridge');
  await captureScreen(page, 'catalog-no-match');

  await pressButton(page, 'Import');
  await captureMainScreen(page, 'catalog-import');
  await pressButton(page, 'Close');
  const rows = [
    'Distress manual 2026',
    'Code\tDescription\tUnit',
    'D01\tAlligator cracking\tm2',
    'D05\tRutting in the wheel path\tm2',
    'D13\tPolished aggregate\tm2',
    'D14\tLane-to-shoulder drop-off, measured at the edge of the travelled way\tm',
    'D13\tWater bleeding\tm2',
    '\tCorrugation\tm2',
  ];
  await pasteImport(page, rows.join('\n'));
  await captureMainScreen(page, 'catalog-import-rejected');
  await openTab(page, 'New: 2');
  await captureScreen(page, 'catalog-import-new');
  await openTab(page, 'Updated: 1');
  await page.getByRole('button', {name: 'Label column'}).click();
  await captureScreen(page, 'catalog-import-column');
});

test('editors in Spanish', async ({team, openProjectAs}) => {
  await createCatalog(team.admin, team.project.id, 'Conceptos de obra', {
    'N-CSV-CAR-2-02-003': 'Bacheo superficial aislado con mezcla asfáltica en caliente',
  });
  const page = await openProjectAs(team.admin, {
    locale: 'es-MX',
    viewport: {width: 360, height: 740},
  });
  await openTab(page, 'Plantillas');
  await page.getByText('Plantillas listas para usar').waitFor();
  await captureScreen(page, 'templates-empty-es');
  await pressButton(page, 'Agregar Limpieza de drenaje');
  await page.getByRole('status').waitFor();
  await openCard(page, 'Limpieza de drenaje');
  await page.getByRole('status').waitFor({state: 'hidden'});
  await captureScreen(page, 'template-editor-es');
  await getFieldButton(page, 'Azolve retirado').click();
  await captureScreen(page, 'field-number-es');
  await page.getByRole('button', {name: 'Tipo: Número'}).click();
  await captureScreen(page, 'field-types-es');
  await pressButton(page, 'Número');
  await page.getByRole('button', {name: 'Cálculo'}).click();
  await captureScreen(page, 'field-formula-es');
  await pressButton(page, 'Aplicar');
  await pressButton(page, 'Guardar campo');
  await getFieldButton(page, 'Causa de la obstrucción').click();
  await page.getByRole('switch', {name: 'Obligatorio'}).click();
  await page.getByRole('button', {name: 'Cuándo mostrarlo'}).click();
  await captureScreen(page, 'field-condition-es');
  await pressButton(page, 'Mostrar siempre');
  await pressButton(page, 'Guardar campo');
  await pressButton(page, 'Publicar');
  await captureScreen(page, 'template-publish-es');
  await pressButton(page, 'Cerrar');
  await openTab(page, 'PDF');
  await captureScreen(page, 'template-pdf-es');
  await pressButton(page, 'Atrás');
  await captureScreen(page, 'templates-es');
  await openTab(page, 'Catálogos');
  await openCard(page, 'Conceptos de obra');
  await captureScreen(page, 'catalog-editor-es');
  await pressButton(page, 'Agregar');
  await captureScreen(page, 'catalog-item-es');
  await pressButton(page, 'Cerrar');
  await configureDevice(page, {
    clipboardText:
      'Clave,Concepto\nN-CSV-CAR-2-02-002,Sellado de grietas aisladas\n,Bacheo profundo',
  });
  await pressButton(page, 'Importar');
  await pressButton(page, 'Pegar del portapapeles');
  await captureScreen(page, 'catalog-import-es');
});

test('long names in the editors', async ({team, openProjectAs}) => {
  const name = 'Inspection of bridges, box culverts and retaining walls after the rainy season';
  const label = 'Condition of the expansion joints and the bearings at both abutments';
  const catalogId = await createCatalog(team.admin, team.project.id, label, {J1: label});
  await publishTemplate(team.admin, team.project.id, {
    name,
    fields: [
      {key: 'joints', label, type: 'list', catalogId, required: true},
      {
        key: 'photos',
        label: 'Photos',
        type: 'photo',
        condition: {fieldKey: 'joints', operator: 'is', code: 'J1'},
      },
    ],
  });
  const page = await openProjectAs(team.admin);
  await waitUntilSynced(page);
  await openTab(page, 'Catalogs');
  await captureScreen(page, 'catalogs-long-text');
  await openTab(page, 'Templates');
  await captureScreen(page, 'templates-long-text');
  await openCard(page, name);
  await captureScreen(page, 'template-editor-long-text');
});

test('editors offline before the first sync', async ({team, openDevice}) => {
  const page = await openDevice();
  await page.route(CHANGES_URL, route => route.abort());
  await signIn(page, team.admin);
  await openProject(page, team.project.name);
  await openTab(page, 'Catalogs');
  await page.getByText('Could not load this project').waitFor();
  await captureScreen(page, 'catalogs-error');
  await page.context().setOffline(true);
  await openTab(page, 'Templates');
  await captureScreen(page, 'templates-not-downloaded');
});
