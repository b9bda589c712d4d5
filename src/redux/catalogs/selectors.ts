import type {Operation} from '../../storage/operations';
import type {CatalogItem} from '../../types/api';
import type {CatalogWithItems} from '../../types/entities';
import {createKeyedSelector} from '../memoize';
import {applyQueue, listEntityIds} from '../queue/overlay';
import {compareNames, isDefined} from '../lists';
import type {RootState} from '../rootReducer';
import {mergeCatalogItems} from './catalogItems';

const NO_ITEMS: CatalogItem[] = [];

function applyOperation(
  catalog: CatalogWithItems | undefined,
  operation: Operation,
): CatalogWithItems | undefined {
  if (operation.type !== 'saveCatalog') {
    return catalog;
  }
  const {entityId: id, projectId, input} = operation;
  const items = mergeCatalogItems(id, catalog?.items ?? NO_ITEMS, input.items);
  return {id, projectId, name: input.name, items};
}

export const selectCatalog = createKeyedSelector(
  ({entities}, id: string) => [
    entities.catalogs.get(id),
    entities.catalogItems.get(id),
    entities.operations.get(id),
  ],
  ({entities}, id): CatalogWithItems | undefined => {
    const catalog = entities.catalogs.get(id);
    const serverCopy = catalog && {...catalog, items: entities.catalogItems.get(id) ?? NO_ITEMS};
    return applyQueue(serverCopy, entities.operations.get(id), applyOperation);
  },
);

const selectCatalogTables = ({entities}: RootState) => [
  entities.catalogs,
  entities.catalogItems,
  entities.operations,
];

/** The catalogs of every project. */
export const selectCatalogsById = createKeyedSelector<void, Record<string, CatalogWithItems>>(
  selectCatalogTables,
  state =>
    Object.fromEntries(
      listEntityIds(state.entities.catalogs, state.entities.operations, 'saveCatalog')
        .map(id => selectCatalog(state, id))
        .filter(isDefined)
        .map(catalog => [catalog.id, catalog]),
    ),
);

export const selectCatalogs = createKeyedSelector(
  state => [selectCatalogsById(state)],
  (state, projectId: string): CatalogWithItems[] =>
    Object.values(selectCatalogsById(state))
      .filter(catalog => catalog.projectId === projectId)
      .sort(compareNames),
);
