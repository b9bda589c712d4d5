import Big from 'big.js';

import type {Condition, Field, FieldValue, FieldValues, Formula} from '../types/api';
import {isBlank} from './text';

interface FieldEvaluation {
  /** The values to store. A value that the user entered keeps its identity. */
  values: FieldValues;
  hiddenKeys: Set<string>;
}

interface FieldContent {
  values: FieldValues;
  photos: readonly {fieldKey: string}[];
}

function isEmptyValue(value: FieldValue | undefined): boolean {
  return (
    value === undefined ||
    (isBlank(value.text) &&
      value.number === undefined &&
      !value.date &&
      !value.time &&
      !value.choices?.length &&
      value.position === undefined)
  );
}

/**
 * Drops empty and hidden values and recomputes formulas. One pass suffices, because a condition or
 * formula refers only to earlier fields. Values of unknown keys stay, so that validation rejects
 * them instead of losing them.
 */
export function evaluateFields(fields: readonly Field[], values: FieldValues): FieldEvaluation {
  const result = new Map(Object.entries(values).filter(([, value]) => !isEmptyValue(value)));
  const hiddenKeys = new Set<string>();
  for (const {key, condition, formula} of fields) {
    if (condition && !isConditionMet(condition, result.get(condition.fieldKey))) {
      hiddenKeys.add(key);
      result.delete(key);
    } else if (formula) {
      const number = computeFormula(formula, result);
      if (number === undefined) {
        result.delete(key);
      } else {
        result.set(key, {number});
      }
    }
  }
  return {values: Object.fromEntries(result), hiddenKeys};
}

/** Returns `content` as it is stored: evaluated, and without the photos of hidden fields. */
export function normalizeContent<T extends FieldContent>(fields: readonly Field[], content: T): T {
  const {values, hiddenKeys} = evaluateFields(fields, content.values);
  const photos = content.photos.filter(photo => !hiddenKeys.has(photo.fieldKey));
  return {...content, values, photos};
}

/** An empty or hidden source satisfies no operator, so a field appears only after an answer. */
function isConditionMet(condition: Condition, source: FieldValue | undefined): boolean {
  if (source?.choices?.length) {
    const isChosen = source.choices.some(choice => choice.code === condition.code);
    return condition.operator === (isChosen ? 'is' : 'isNot');
  }
  if (source?.number === undefined || condition.number === undefined) {
    return false;
  }
  switch (condition.operator) {
    case 'is':
      return source.number === condition.number;
    case 'isNot':
      return source.number !== condition.number;
    case 'above':
      return source.number > condition.number;
    case 'below':
      return source.number < condition.number;
  }
}

function computeFormula(formula: Formula, values: Map<string, FieldValue>): number | undefined {
  const isProduct = formula.operator === 'product';
  let result = new Big(formula.constant ?? (isProduct ? 1 : 0));
  for (const key of formula.fieldKeys) {
    const operand = values.get(key)?.number;
    if (operand === undefined || !Number.isFinite(operand)) {
      return undefined;
    }
    result = isProduct ? result.times(operand) : result.plus(operand);
  }
  const number = Number(result.round(formula.decimals, Big.roundHalfUp).toFixed());
  // Only operands above MAX_NUMBER overflow, and validation rejects those.
  return Number.isFinite(number) ? number : undefined;
}
