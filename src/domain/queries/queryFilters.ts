import isDeepEqual from 'fast-deep-equal';
import type {CatalogFilter, Field, FieldError, QueryFilters} from '../../types/api';
import {isEqualAsJson} from '../jsonEquality';
import {parseKilometerPoint} from '../kilometerPoint';
import {validateKilometerRangeInput} from '../kilometerRangeInput';

export type KilometerFilter = Pick<QueryFilters, 'kmFrom' | 'kmTo'>;
/** A `KilometerFilter` as typed. */
type KilometerFilterText = Record<keyof KilometerFilter, string>;

export function isSameFilters(first: QueryFilters, second: QueryFilters): boolean {
  return isEqualAsJson(first, second);
}

export function hasFilters(filters: QueryFilters): boolean {
  return !isSameFilters(filters, {});
}

/** Replaces the catalog filters, without those that have no code. */
export function setCatalogFilters(
  filters: QueryFilters,
  catalogFilters: readonly CatalogFilter[],
): QueryFilters {
  const catalogValues = catalogFilters.filter(({codes}) => codes.length > 0);
  return {...filters, catalogValues: catalogValues.length > 0 ? catalogValues : undefined};
}

export function isNarrowedToCode(filters: QueryFilters, fieldKey: string, code: string): boolean {
  return (
    filters.catalogValues?.some(other => isDeepEqual(other, {fieldKey, codes: [code]})) ?? false
  );
}

/** Narrows `filters` to the matches that hold `code`, or undoes that. */
export function toggleCatalogCode(
  filters: QueryFilters,
  field: Pick<Field, 'key' | 'type'>,
  code: string,
): QueryFilters {
  const {catalogValues = []} = filters;
  const filter = {fieldKey: field.key, codes: [code]};
  if (isNarrowedToCode(filters, field.key, code)) {
    return setCatalogFilters(
      filters,
      catalogValues.filter(other => !isDeepEqual(other, filter)),
    );
  }
  // A multi-list holds several values, so dropping its earlier filter would widen the query.
  const keptFilters = catalogValues.filter(
    other => other.fieldKey !== field.key || field.type === 'multiList',
  );
  return setCatalogFilters(filters, [...keptFilters, filter]);
}

/** Expects text that `validateKilometerFilter` accepts. */
export function parseKilometerFilter(text: KilometerFilterText): KilometerFilter {
  return {
    kmFrom: parseKilometerPoint(text.kmFrom) ?? undefined,
    kmTo: parseKilometerPoint(text.kmTo) ?? undefined,
  };
}

export function validateKilometerFilter(text: KilometerFilterText): FieldError[] {
  return validateKilometerRangeInput(text, 'kmFrom', 'kmTo');
}
