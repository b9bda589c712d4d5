// The two optional inputs of a kilometer range, as in the project form and the km filter.
import type {FieldError} from '../types/api';
import {checkRange, toFieldErrors, type Violation} from './fieldErrors';
import {formatKilometerPoint, parseKilometerPoint} from './kilometerPoint';
import {MAX_KM} from './limits';
import {isBlank} from './text';

export function formatOptionalKm(km: number | undefined): string {
  return km === undefined ? '' : formatKilometerPoint(km);
}

/** Validates the texts that `values` holds under `startName` and `endName`. */
export function validateKilometerRangeInput<Name extends string>(
  values: Record<Name, string>,
  startName: Name,
  endName: Name,
): FieldError[] {
  const start = parseKilometerPoint(values[startName]) ?? 0;
  const end = parseKilometerPoint(values[endName]) ?? Infinity;
  const orderViolation = start > end ? ({code: 'min_above_max'} as const) : undefined;
  return [
    ...toFieldErrors(startName, checkOptionalKm(values[startName])),
    ...toFieldErrors(endName, checkOptionalKm(values[endName]) ?? orderViolation),
  ];
}

function checkOptionalKm(text: string): Violation | undefined {
  return isBlank(text) ? undefined : checkRange(parseKilometerPoint(text) ?? NaN, 0, MAX_KM);
}
