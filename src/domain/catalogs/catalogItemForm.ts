import type {CatalogItemInput, FieldError} from '../../types/api';
import {checkLength, checkRequiredText, toFieldErrors} from '../fieldErrors';
import {MAX_CATALOG_CODE_LENGTH, MAX_CATALOG_ITEM_COUNT, MAX_LABEL_LENGTH} from '../limits';
import {countCodePoints, isBlank, normalizePastedLines, truncateText} from '../text';

type CatalogItemForm = {code: string; label: string};

/** Without a code, the label is its own code, as in an import of a single column. */
export function buildCatalogItem(form: CatalogItemForm): CatalogItemInput {
  const label = form.label.trim();
  const code = form.code.trim() || truncateText(label, MAX_CATALOG_CODE_LENGTH);
  return {code, label, active: true};
}

export function validateCatalogItem(
  form: CatalogItemForm,
  otherItems: readonly CatalogItemInput[],
): FieldError[] {
  const {code, label} = buildCatalogItem(form);
  const errors = [
    ...toFieldErrors('label', checkRequiredText(label, MAX_LABEL_LENGTH)),
    ...toFieldErrors('code', checkLength(code, MAX_CATALOG_CODE_LENGTH)),
  ];
  const isDuplicate = otherItems.some(item => item.code === code);
  return errors.length === 0 && isDuplicate
    ? [{field: isBlank(form.code) ? 'label' : 'code', code: 'duplicate'}]
    : errors;
}

/** Reads one label per line. Blank and repeated lines are skipped. */
export function parseLabelLines(text: string): CatalogItemInput[] {
  const lines = normalizePastedLines(text).split('\n');
  const labels = new Set(lines.map(line => line.trim()));
  labels.delete('');
  return [...labels].map(label => buildCatalogItem({code: '', label}));
}

/** Validates the input of `parseLabelLines`. Tabs mean spreadsheet columns, which need an import. */
export function validateLabelLines(text: string): FieldError[] {
  const items = parseLabelLines(text);
  if (items.some(({label}) => label.includes('\t'))) {
    return [{field: 'labels', code: 'invalid'}];
  }
  if (items.some(({label}) => countCodePoints(label) > MAX_LABEL_LENGTH)) {
    return [{field: 'labels', code: 'too_long', limit: MAX_LABEL_LENGTH}];
  }
  if (new Set(items.map(({code}) => code)).size < items.length) {
    return [{field: 'labels', code: 'duplicate', limit: MAX_CATALOG_CODE_LENGTH}];
  }
  return items.length > MAX_CATALOG_ITEM_COUNT
    ? [{field: 'labels', code: 'above_maximum', limit: MAX_CATALOG_ITEM_COUNT}]
    : [];
}
