import type {Field} from '../../types/api';

/** False when the values of the two fields cannot share a report column or a total. */
export function hasSameValueType(first: Field, second: Field): boolean {
  return (
    first.type === second.type && first.catalogId === second.catalogId && first.unit === second.unit
  );
}

/** Gives a new key to each of `renewedFields`, also in the conditions and formulas that use it. */
function renewKeys(
  fields: readonly Field[],
  renewedFields: readonly Field[],
  createKey: () => string,
): Field[] {
  const newKeys = new Map(renewedFields.map(({key}) => [key, createKey()]));
  const getKey = (key: string) => newKeys.get(key) ?? key;
  return fields.map(({condition, formula, ...field}) => ({
    ...field,
    key: getKey(field.key),
    ...(condition && {condition: {...condition, fieldKey: getKey(condition.fieldKey)}}),
    ...(formula && {formula: {...formula, fieldKeys: formula.fieldKeys.map(getKey)}}),
  }));
}

/** Copies fields for another template. Query filters name a field by key alone, so none is shared. */
export function copyFields(fields: readonly Field[], createKey: () => string): Field[] {
  return renewKeys(fields, fields, createKey);
}

/**
 * Returns the fields to publish. A field keeps its key unless an earlier version used that key with
 * another type, catalog or unit. Deciding this last lets a draft change a unit and change it back.
 */
export function assignVersionKeys(
  draftFields: readonly Field[],
  versions: readonly {fields: readonly Field[]}[],
  createKey: () => string,
): Field[] {
  const publishedFields = versions.flatMap(version => version.fields);
  const retypedFields = draftFields.filter(field =>
    publishedFields.some(other => other.key === field.key && !hasSameValueType(other, field)),
  );
  return renewKeys(draftFields, retypedFields, createKey);
}
