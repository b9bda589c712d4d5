import {strToU8} from 'fflate';
import type {CodePurpose, FieldError} from '../types/api';
import {checkRequiredText, toFieldErrors} from './fieldErrors';
import {countCodePoints} from './text';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt, which the server uses, hashes no more than this. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 100;

export function validateEmail(email: string): FieldError[] {
  const isValid =
    email.length <= MAX_EMAIL_LENGTH && /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim());
  return isValid ? [] : [{field: 'email', code: 'invalid'}];
}

export function validateDisplayName(displayName: string): FieldError[] {
  return toFieldErrors(
    'displayName',
    checkRequiredText(displayName.trim(), MAX_DISPLAY_NAME_LENGTH),
  );
}

/** Spaces are significant in a password, so only the empty string counts as missing. */
export function validateExistingPassword(field: string, password: string): FieldError[] {
  return password === '' ? [{field, code: 'required'}] : [];
}

export function validateNewPassword(field: string, password: string): FieldError[] {
  if (countCodePoints(password) < MIN_PASSWORD_LENGTH) {
    return [{field, code: 'too_short', limit: MIN_PASSWORD_LENGTH}];
  }
  return strToU8(password).length > MAX_PASSWORD_BYTES
    ? [{field, code: 'too_long', limit: MAX_PASSWORD_BYTES}]
    : [];
}

/** Drops the spaces and hyphens that people type or paste within a code. */
export function normalizeSignInCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}

export function validateSignInCode(code: string): FieldError[] {
  return /^\d{6}$/.test(normalizeSignInCode(code)) ? [] : [{field: 'code', code: 'invalid'}];
}

const CODE_PURPOSES: CodePurpose[] = ['register', 'signIn', 'resetPassword'];

/** Reads a link such as `tramo://sign-in?purpose=register&token=abc`. Null for any other URL. */
export function parseSignInLink(url: string): {token: string; purpose: CodePurpose} | null {
  const token = /\/sign-in\/?\?(?:[^#]*&)?token=([\w-]+)/.exec(url)?.[1];
  const purposeText = /[?&]purpose=(\w+)/.exec(url)?.[1];
  const purpose = CODE_PURPOSES.find(value => value === purposeText) ?? 'signIn';
  return token ? {token, purpose} : null;
}
