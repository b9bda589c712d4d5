import fc from 'fast-check';
import type {Field} from '../../src/types/api';

export function defineField(key: string, properties: Partial<Field> = {}): Field {
  return {key, label: key, type: 'number', required: false, order: 0, ...properties};
}

function assignFieldOrder(fields: Field[]): Field[] {
  return fields.map((field, order) => ({...field, order}));
}

export function createKeySequence(prefix = 'new'): () => string {
  let keyCount = 0;
  return () => `${prefix}${++keyCount}`;
}

/** `area` is calculated from `length` and `width`; `hazard` is shown when `severity` is "H". */
export const patchFields = assignFieldOrder([
  defineField('severity', {type: 'list', catalogId: 'severities'}),
  defineField('length', {unit: 'm'}),
  defineField('width', {unit: 'm'}),
  defineField('area', {
    formula: {operator: 'product', fieldKeys: ['length', 'width'], decimals: 2},
  }),
  defineField('hazard', {
    type: 'text',
    condition: {fieldKey: 'severity', operator: 'is', code: 'H'},
  }),
]);

/** The properties that decide what a field's values mean. */
export const valueTypeArbitrary = fc.constantFrom<Partial<Field>>(
  {type: 'text'},
  {type: 'number'},
  {type: 'number', unit: 'm'},
  {type: 'number', unit: 'cm'},
  {type: 'list', catalogId: 'a'},
  {type: 'list', catalogId: 'b'},
  {type: 'multiList', catalogId: 'a'},
);

/** Publishable field lists, dense in conditions and formulas. An item's code is its catalog's id. */
export const fieldsArbitrary = fc
  .array(fc.tuple(valueTypeArbitrary, fc.nat(), fc.nat()), {minLength: 1, maxLength: 10})
  .map(seeds => {
    const fields: Field[] = [];
    for (const [order, [valueType, sourceSeed, operandMask]] of seeds.entries()) {
      const field = defineField(`key${order}`, {...valueType, order});
      const source = fields[sourceSeed % (order + 1)];
      if (source && source.type !== 'text') {
        const operand = source.catalogId ? {code: source.catalogId} : {number: 1};
        field.condition = {fieldKey: source.key, operator: 'is', ...operand};
      }
      const fieldKeys = fields
        .filter(({type}, index) => type === 'number' && Math.floor(operandMask / 2 ** index) % 2)
        .map(({key}) => key);
      if (field.type === 'number' && fieldKeys.length > 0) {
        field.formula = {operator: 'sum', fieldKeys, decimals: 2};
      }
      fields.push(field);
    }
    return fields;
  });
