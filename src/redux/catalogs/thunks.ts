import {AppError} from '../../api/errors';
import {MAX_CATALOG_ITEM_COUNT} from '../../domain/limits';
import type {CatalogInput} from '../../types/api';
import {listUnchangedKeys, queueWrite} from '../queue/operations';
import type {AsyncThunk} from '../thunk';
import {mergeCatalogItems} from './catalogItems';
import {selectCatalog} from './selectors';

/** `input.items` holds only the items to add or change. */
export function saveCatalog(id: string, input: CatalogInput): AsyncThunk {
  return async (dispatch, getState) => {
    const shown = selectCatalog(getState(), id);
    const items = mergeCatalogItems(id, shown?.items ?? [], input.items);
    if (items.length > MAX_CATALOG_ITEM_COUNT) {
      const code = 'limit_exceeded';
      const title = `Catalog ${id} would have ${items.length} items`;
      throw new AppError(code, title, {status: 422, code, title, limit: MAX_CATALOG_ITEM_COUNT});
    }
    const keptKeys = listUnchangedKeys({name: input.name}, shown);
    await dispatch(
      queueWrite({type: 'saveCatalog', projectId: input.projectId, entityId: id, input, keptKeys}),
    );
  };
}
