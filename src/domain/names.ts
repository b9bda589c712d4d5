import type {FieldError} from '../types/api';
import {checkRequiredText, toFieldErrors} from './fieldErrors';
import {MAX_LABEL_LENGTH} from './limits';
import {normalizeSearchText} from './searchText';
import {truncateText} from './text';

/** Ignores case, accents and surrounding spaces, as a reader of a list does. */
export function isSameName(first: string, second: string): boolean {
  return normalizeSearchText(first.trim()) === normalizeSearchText(second.trim());
}

/** Validates the name of a template or catalog. `otherNames` are those of its siblings. */
export function validateName(name: string, otherNames: readonly string[]): FieldError[] {
  const isDuplicate = otherNames.some(other => isSameName(other, name));
  return toFieldErrors(
    'name',
    isDuplicate ? {code: 'duplicate'} : checkRequiredText(name.trim(), MAX_LABEL_LENGTH),
  );
}

/** Returns `name`, or "name 2", "name 3" and so on when it is among `otherNames`. */
export function createUniqueName(name: string, otherNames: readonly string[]): string {
  const isAvailable = (candidate: string) =>
    !otherNames.some(other => isSameName(other, candidate));
  let candidate = name;
  for (let number = 2; !isAvailable(candidate); number++) {
    const suffix = ` ${number}`;
    candidate = truncateText(name, MAX_LABEL_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
