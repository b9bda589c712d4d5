import {project} from '../../../dev/testing/fixtures';
import {startApp} from '../../../dev/testing/startApp';
import {MAX_CATALOG_ITEM_COUNT} from '../../domain/limits';
import type {CatalogItemInput} from '../../types/api';
import {saveCatalog, selectCatalog} from '..';

const saveItems = (items: CatalogItemInput[]) =>
  saveCatalog('catalog-id', {projectId: project.id, name: 'Signs', items});

async function startWithFullCatalog() {
  const {app} = await startApp({role: 'admin', isOnline: false});
  const items = Array.from({length: MAX_CATALOG_ITEM_COUNT}, (_, index) => ({
    code: String(index),
    label: 'ñ'.repeat(200),
    active: true,
  }));
  await app.dispatch(saveItems(items));
  return app;
}

test('a queued catalog of 10,000 items loads after a restart', async () => {
  const app = await startWithFullCatalog();
  await app.restart();
  expect(selectCatalog(app.state, 'catalog-id')?.items.length).toBe(MAX_CATALOG_ITEM_COUNT);
});

test('an edited item keeps its position', async () => {
  const app = await startWithFullCatalog();
  await app.dispatch(saveItems([{code: '1', label: 'Stop', active: false}]));
  expect(selectCatalog(app.state, 'catalog-id')?.items[1]).toMatchObject({
    label: 'Stop',
    active: false,
  });
});

test('an item beyond the limit is rejected before it is queued', async () => {
  const app = await startWithFullCatalog();
  await expect(
    app.dispatch(saveItems([{code: 'new', label: 'New', active: true}])),
  ).rejects.toMatchObject({code: 'limit_exceeded'});
});
