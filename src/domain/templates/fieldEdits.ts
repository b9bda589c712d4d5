// Edits of a template's field list. No edit leaves a condition or formula that cannot be evaluated.
import type {Field} from '../../types/api';
import {findBrokenReferences, type BrokenReference} from '../fieldReferences';
import {createUniqueName} from '../names';
import {applyConversionFactor} from './units';

export interface FieldEdit {
  fields: Field[];
  /** The conditions and formulas that the edit invalidated, and that `fields` no longer has. */
  removedReferences: BrokenReference[];
}

/** A condition names an item by its code, which means nothing in another catalog. */
function findChangedCatalogConditions(
  previousFields: readonly Field[],
  fields: readonly Field[],
): BrokenReference[] {
  const getCatalogId = (list: readonly Field[], key: string) =>
    list.find(field => field.key === key)?.catalogId;
  return fields
    .filter(({key, condition}) => {
      const previousCondition = previousFields.find(field => field.key === key)?.condition;
      return (
        condition !== undefined &&
        condition === previousCondition &&
        getCatalogId(previousFields, condition.fieldKey) !==
          getCatalogId(fields, condition.fieldKey)
      );
    })
    .map(field => ({field, property: 'condition'}));
}

function completeEdit(previousFields: readonly Field[], fields: readonly Field[]): FieldEdit {
  const candidates = [
    ...findBrokenReferences(fields),
    ...findChangedCatalogConditions(previousFields, fields),
  ];
  const removedReferences: BrokenReference[] = [];
  const repairedFields = fields.map((field, order) => {
    const repaired = {...applyConversionFactor(field, fields, previousFields), order};
    for (const property of ['condition', 'formula'] as const) {
      if (candidates.some(other => other.field === field && other.property === property)) {
        delete repaired[property];
        removedReferences.push({field, property});
      }
    }
    return repaired;
  });
  return {fields: repairedFields, removedReferences};
}

function insertAt(fields: readonly Field[], index: number, field: Field): Field[] {
  return [...fields.slice(0, index), field, ...fields.slice(index)];
}

/** Replaces the field that has the same key, or appends `field`. */
export function putField(fields: readonly Field[], field: Field): FieldEdit {
  const isNew = !fields.some(({key}) => key === field.key);
  return completeEdit(
    fields,
    isNew ? [...fields, field] : fields.map(other => (other.key === field.key ? field : other)),
  );
}

/** Inserts a copy below the field `key`. */
export function duplicateField(fields: readonly Field[], key: string, copyKey: string): FieldEdit {
  const labels = fields.map(field => field.label);
  return completeEdit(
    fields,
    fields.flatMap(field =>
      field.key === key
        ? [field, {...field, key: copyKey, label: createUniqueName(field.label, labels)}]
        : [field],
    ),
  );
}

export function deleteField(fields: readonly Field[], key: string): FieldEdit {
  return completeEdit(
    fields,
    fields.filter(field => field.key !== key),
  );
}

export function moveField(fields: readonly Field[], key: string, toIndex: number): FieldEdit {
  const moved = fields.find(field => field.key === key);
  const others = fields.filter(field => field !== moved);
  return completeEdit(fields, moved ? insertAt(others, Math.max(toIndex, 0), moved) : others);
}

/**
 * Undoes the deletion of `key` from `previousFields`, with the conditions and formulas that used
 * it. Edits made to `fields` since the deletion stay.
 */
export function restoreField(
  fields: readonly Field[],
  previousFields: readonly Field[],
  key: string,
): FieldEdit {
  const index = previousFields.findIndex(field => field.key === key);
  const deleted = previousFields[index];
  if (!deleted || fields.some(field => field.key === key)) {
    return completeEdit(fields, fields);
  }
  const restoredFields = fields.map(field => {
    const {condition, formula} = previousFields.find(other => other.key === field.key) ?? {};
    return {
      ...(condition?.fieldKey === key && {condition}),
      ...(formula?.fieldKeys.includes(key) && {formula}),
      ...field,
    };
  });
  return completeEdit(previousFields, insertAt(restoredFields, index, deleted));
}
