import type {TFunction} from 'i18next';
import {formatQuantity} from '../../domain/decimal';
import type {CatalogWithItems} from '../../types/entities';

const SAMPLE_SIZE = 6;

export function describeItemCount(t: TFunction, {items}: CatalogWithItems): string {
  return t('catalogs.itemCount', {count: items.length, value: formatQuantity(items.length)});
}

/** Returns the first active labels, such as "Low, Medium, High". */
export function describeItemSample(t: TFunction, {items}: CatalogWithItems): string {
  if (items.length === 0) {
    return t('catalogs.items.emptyTitle');
  }
  const activeItems = items.filter(item => item.active);
  const labels = activeItems.slice(0, SAMPLE_SIZE).map(item => item.label);
  const ellipsis = activeItems.length > SAMPLE_SIZE ? '…' : '';
  return labels.length > 0 ? labels.join(', ') + ellipsis : t('catalogs.items.noneActive');
}
