import isDeepEqual from 'fast-deep-equal';
import type {Field} from '../../types/api';

const PROPERTIES = [
  'label',
  'type',
  'required',
  'catalogId',
  'unit',
  'min',
  'max',
  'condition',
  'formula',
] as const satisfies readonly (keyof Field)[];

export type FieldProperty = (typeof PROPERTIES)[number];

export type FieldChange =
  | {kind: 'added' | 'removed'; field: Field}
  | {kind: 'changed'; field: Field; previous: Field; properties: FieldProperty[]}
  | {kind: 'reordered'};

export function listChangedProperties(previous: Field, field: Field): FieldProperty[] {
  return PROPERTIES.filter(property => !isDeepEqual(previous[property], field[property]));
}

/** Matches fields by key. The result is empty exactly when both lists make the same form. */
export function listFieldChanges(
  previousFields: readonly Field[],
  fields: readonly Field[],
): FieldChange[] {
  const previousByKey = new Map(previousFields.map(field => [field.key, field]));
  const keys = new Set(fields.map(field => field.key));
  const changes = fields.flatMap((field): FieldChange[] => {
    const previous = previousByKey.get(field.key);
    if (!previous) {
      return [{kind: 'added', field}];
    }
    const properties = listChangedProperties(previous, field);
    return properties.length > 0 ? [{kind: 'changed', field, previous, properties}] : [];
  });
  for (const field of previousFields.filter(({key}) => !keys.has(key))) {
    changes.push({kind: 'removed', field});
  }
  const previousOrder = [...previousByKey.keys()].filter(key => keys.has(key));
  const order = [...keys].filter(key => previousByKey.has(key));
  return isDeepEqual(previousOrder, order) ? changes : [...changes, {kind: 'reordered'}];
}
