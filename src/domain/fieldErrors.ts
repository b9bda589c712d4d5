import type {FieldError} from '../types/api';
import {countCodePoints, isBlank} from './text';

/** A FieldError before it is attributed to a field. */
export type Violation = Omit<FieldError, 'field'>;

export function toFieldErrors(field: string, violation: Violation | undefined): FieldError[] {
  return violation ? [{field, ...violation}] : [];
}

export function checkRange(value: number, min: number, max: number): Violation | undefined {
  if (Number.isNaN(value)) {
    return {code: 'invalid'};
  }
  if (value < min) {
    return {code: 'below_minimum', limit: min};
  }
  return value > max ? {code: 'above_maximum', limit: max} : undefined;
}

export function checkLength(text: string, maxLength: number): Violation | undefined {
  return countCodePoints(text) > maxLength ? {code: 'too_long', limit: maxLength} : undefined;
}

export function checkRequiredText(text: string, maxLength: number): Violation | undefined {
  return isBlank(text) ? {code: 'required'} : checkLength(text, maxLength);
}
