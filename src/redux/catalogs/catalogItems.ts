import type {CatalogItem, CatalogItemInput} from '../../types/api';

/** Adds or replaces items by code. An input without an order keeps that of its code, or goes last. */
export function mergeCatalogItems(
  catalogId: string,
  items: CatalogItem[],
  changes: (CatalogItemInput & {order?: number})[],
): CatalogItem[] {
  const itemsByCode = new Map(items.map(item => [item.code, item]));
  let nextOrder = (items[items.length - 1]?.order ?? -1) + 1;
  for (const {code, label, active, order} of changes) {
    const itemOrder = order ?? itemsByCode.get(code)?.order ?? nextOrder++;
    itemsByCode.set(code, {catalogId, code, label, active, order: itemOrder});
  }
  return [...itemsByCode.values()].sort((left, right) => left.order - right.order);
}
