import type {CatalogItemInput} from '../../types/api';
import type {CatalogCsvResult} from '../catalogCsv';
import {MAX_CATALOG_ITEM_COUNT} from '../limits';

export interface ImportedItem extends CatalogItemInput {
  /** The label that an updated item has now. */
  previousLabel?: string;
}

export interface CatalogImportPlan {
  added: ImportedItem[];
  updated: ImportedItem[];
  unchanged: ImportedItem[];
  /** How many items the catalog would have beyond its limit. Above 0, nothing can be imported. */
  excessCount: number;
}

/** Compares parsed rows with the catalog. An import neither deactivates nor reactivates an item. */
export function planCatalogImport(
  items: readonly CatalogItemInput[],
  {items: rows, columns}: Pick<CatalogCsvResult, 'items' | 'columns'>,
): CatalogImportPlan {
  const itemsByCode = new Map(items.map(item => [item.code, item]));
  // Rows without codes are matched by label, so that "Low" is not added beside "L, Low".
  const hasCodes = columns.codeIndex !== columns.labelIndex;
  const itemsByLabel = new Map(hasCodes ? [] : items.map(item => [item.label, item]));
  const plan: CatalogImportPlan = {added: [], updated: [], unchanged: [], excessCount: 0};

  for (const {code, label} of rows) {
    const item = itemsByLabel.get(label) ?? itemsByCode.get(code);
    if (!item) {
      plan.added.push({code, label, active: true});
    } else if (item.label === label || !hasCodes) {
      plan.unchanged.push(item);
    } else {
      plan.updated.push({code, label, active: item.active, previousLabel: item.label});
    }
  }
  plan.excessCount = Math.max(items.length + plan.added.length - MAX_CATALOG_ITEM_COUNT, 0);
  return plan;
}

/** The items that `plan` writes. */
export function listImportWrites({added, updated}: CatalogImportPlan): CatalogItemInput[] {
  return [...added, ...updated].map(({code, label, active}) => ({code, label, active}));
}
