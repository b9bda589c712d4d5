import type {Field} from '../../types/api';

/** Each unit as a power of ten of the metre, square metre or cubic metre. */
const METRIC_UNITS = new Map([
  ['mm', {dimension: 1, exponent: -3}],
  ['cm', {dimension: 1, exponent: -2}],
  ['m', {dimension: 1, exponent: 0}],
  ['km', {dimension: 1, exponent: 3}],
  ['m²', {dimension: 2, exponent: 0}],
  ['m2', {dimension: 2, exponent: 0}],
  ['ha', {dimension: 2, exponent: 4}],
  ['L', {dimension: 3, exponent: -3}],
  ['m³', {dimension: 3, exponent: 0}],
  ['m3', {dimension: 3, exponent: 0}],
]);

export const SUGGESTED_UNITS = ['m', 'cm', 'm²', 'm³', 'km', 'mm', 'kg', 't', 'L', 'ha', 'h', '%'];

function listOperandUnits({formula}: Field, fields: readonly Field[]): string[] {
  return formula?.fieldKeys.map(key => fields.find(field => field.key === key)?.unit ?? '') ?? [];
}

/**
 * Returns the constant that puts a product in the unit of `field`: 0.01 for m × m × cm in m³.
 * Undefined when `field` is not a product, or when its units are not comparable.
 */
export function getConversionFactor(field: Field, fields: readonly Field[]): number | undefined {
  const result = METRIC_UNITS.get(field.unit ?? '');
  if (!result || field.formula?.operator !== 'product') {
    return undefined;
  }
  let dimension = 0;
  let exponent = -result.exponent;
  for (const unit of listOperandUnits(field, fields)) {
    const operand = METRIC_UNITS.get(unit);
    if (!operand) {
      return undefined;
    }
    dimension += operand.dimension;
    exponent += operand.exponent;
  }
  return dimension === result.dimension ? Number(`1e${exponent}`) : undefined;
}

/**
 * Gives a product its conversion factor, so that changing a unit cannot scale a quantity by 100.
 * A constant stays unless it was the factor of the same field in `previousFields`.
 */
export function applyConversionFactor(
  field: Field,
  fields: readonly Field[],
  previousFields: readonly Field[] = [],
): Field {
  const factor = getConversionFactor(field, fields);
  if (!field.formula || factor === undefined) {
    return field;
  }
  const previous = previousFields.find(({key}) => key === field.key);
  const previousFactor = previous && getConversionFactor(previous, previousFields);
  const {constant, ...formula} = field.formula;
  if (constant !== undefined && constant !== previousFactor) {
    return field;
  }
  return {...field, formula: factor === 1 ? formula : {...formula, constant: factor}};
}

/** True when `field` is a sum whose operands and result are not all in one unit. */
export function addsDifferentUnits(field: Field, fields: readonly Field[]): boolean {
  const units = [field.unit, ...listOperandUnits(field, fields)].filter(Boolean);
  return field.formula?.operator === 'sum' && new Set(units).size > 1;
}
