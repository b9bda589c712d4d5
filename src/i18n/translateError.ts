import type {TFunction} from 'i18next';
import type {FieldError} from '../types/api';
import {errors} from './en';

function isKnownCode(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && Object.keys(errors).includes(code);
}

/** Returns the user-facing text for `error.code`, or a generic message when the code is unknown. */
export function translateError(t: TFunction, error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error && error.code;
  return t(`errors.${isKnownCode(code) ? code : 'unknown'}`);
}

export function translateFieldError(
  t: TFunction,
  {code, limit}: Pick<FieldError, 'code' | 'limit'>,
): string {
  return t(`fieldErrors.${code}`, {count: limit, limit});
}
