import type {Field, Formula} from '../types/api';
import {formatDecimal} from './decimal';

/** Returns the formula with the labels of its operands: "Length × Width × 0.01". */
export function describeFormula(formula: Formula, fields: readonly Field[]): string {
  const operands = formula.fieldKeys.map(key => fields.find(field => field.key === key)?.label);
  const constant = formula.constant === undefined ? undefined : formatDecimal(formula.constant);
  return [...operands, constant].filter(Boolean).join(formula.operator === 'sum' ? ' + ' : ' × ');
}
