import type {Condition, Field, Formula} from '../types/api';
import {MAX_FORMULA_DECIMALS, MAX_FORMULA_OPERAND_COUNT} from './limits';

export interface BrokenReference {
  field: Field;
  property: 'condition' | 'formula';
}

export function holdsChoices(field: Field): boolean {
  return field.type === 'list' || field.type === 'multiList';
}

/** The fields that the condition of `fields[index]` may test. */
export function getConditionSources(fields: readonly Field[], index: number): Field[] {
  return fields.slice(0, index).filter(field => holdsChoices(field) || field.type === 'number');
}

export function getConditionOperators(source: Field): Condition['operator'][] {
  return source.type === 'number' ? ['is', 'isNot', 'above', 'below'] : ['is', 'isNot'];
}

/** The fields that the formula of `fields[index]` may use. */
export function getFormulaOperands(fields: readonly Field[], index: number): Field[] {
  return fields.slice(0, index).filter(field => field.type === 'number');
}

/** Lists the conditions and formulas that cannot be evaluated, such as after a deletion or move. */
export function findBrokenReferences(fields: readonly Field[]): BrokenReference[] {
  const references: BrokenReference[] = [];
  fields.forEach((field, index) => {
    if (field.condition && !isValidCondition(field.condition, getConditionSources(fields, index))) {
      references.push({field, property: 'condition'});
    }
    if (
      field.formula &&
      (field.type !== 'number' || !isValidFormula(field.formula, getFormulaOperands(fields, index)))
    ) {
      references.push({field, property: 'formula'});
    }
  });
  return references;
}

function isValidCondition(condition: Condition, sources: Field[]): boolean {
  const source = sources.find(field => field.key === condition.fieldKey);
  if (!source || !getConditionOperators(source).includes(condition.operator)) {
    return false;
  }
  return source.type === 'number' ? condition.number !== undefined : Boolean(condition.code);
}

function isValidFormula({fieldKeys, decimals}: Formula, operands: Field[]): boolean {
  return (
    fieldKeys.length >= 1 &&
    fieldKeys.length <= MAX_FORMULA_OPERAND_COUNT &&
    fieldKeys.every(key => operands.some(field => field.key === key)) &&
    decimals >= 0 &&
    decimals <= MAX_FORMULA_DECIMALS
  );
}
