import {screen} from '@testing-library/react-native';
import {project} from '../../../dev/testing/fixtures';
import {
  pressControl,
  publishFields,
  renderScreen,
  runAction,
  typeText,
} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import type {TestApp} from '../../../dev/testing/TestApp';
import {saveCatalog, selectCatalog} from '../../redux';

const catalogId = 'catalog-id';

async function openEditor(item = {code: 'L', label: 'Low', active: true}) {
  const {app} = await startApp({role: 'admin', isOnline: false});
  await app.dispatch(
    saveCatalog(catalogId, {projectId: project.id, name: 'Severity', items: [item]}),
  );
  await publishFields(app, [{key: 'severity', label: 'Severity', type: 'list', catalogId}]);
  await renderScreen(app, 'CatalogEditor', {projectId: project.id, catalogId});
  return app;
}

const getItems = (app: TestApp) => selectCatalog(app.state, catalogId)?.items;

async function previewImport(app: TestApp, text: string) {
  app.device.settings.clipboardText = text;
  await pressControl(app, 'Import');
  await pressControl(app, 'Paste from clipboard');
}

test('names the templates that use the catalog', async () => {
  await openEditor();

  expect(screen.getByRole('button', {name: 'Pothole'})).toBeOnTheScreen();
});

test('"Save and add another" stores the item and empties the sheet', async () => {
  const app = await openEditor();
  await pressControl(app, 'Add item');
  await runAction(app, () => typeText('Label', 'High'));

  await pressControl(app, 'Save and add another');

  expect(getItems(app)?.[1]).toMatchObject({code: 'High', label: 'High'});
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('');
});

test('a new item cannot overwrite a saved code', async () => {
  const app = await openEditor();
  await pressControl(app, 'Add item');
  await runAction(app, () => {
    typeText('Label', 'Left');
    typeText('Code', 'L');
  });

  await pressControl(app, 'Save');

  expect(screen.getByText('Another item has this code.')).toBeOnTheScreen();
  expect(getItems(app)).toMatchObject([{label: 'Low'}]);
});

test('an item keeps its code when it is relabeled and reactivated', async () => {
  const app = await openEditor({code: 'Low', label: 'Low', active: false});
  await pressControl(app, 'Low, Inactive');
  await runAction(app, () => typeText('Label', 'Minor'));
  await pressControl(app, /^Active/, 'switch');

  await pressControl(app, 'Save');

  expect(getItems(app)).toMatchObject([{code: 'Low', label: 'Minor', active: true}]);
});

test('nothing is imported before the confirmation', async () => {
  const app = await openEditor();

  await previewImport(app, 'L,Minor\nH,High');

  expect(screen.getByRole('button', {name: 'Import 2 items'})).toBeOnTheScreen();
  expect(getItems(app)).toMatchObject([{label: 'Low'}]);
});

test('an import whose write failed can be confirmed again', async () => {
  const app = await openEditor();
  await previewImport(app, 'M,Medium\nH,High');
  app.device.storage.failWrite = () => true;
  await pressControl(app, 'Import 2 items');
  expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();

  app.device.storage.failWrite = () => false;
  await pressControl(app, 'Import 2 items');

  expect(getItems(app)).toHaveLength(3);
});
