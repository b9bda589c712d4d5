import type {TFunction} from 'i18next';
import type {Violation} from '../../../domain/fieldErrors';
import {translateFieldError} from '../../../i18n';

/** Says how to write a number, where the generic message only says that it is invalid. */
export function translateNumberError(t: TFunction, violation: Violation): string {
  return violation.code === 'invalid'
    ? t('form.invalid.number')
    : translateFieldError(t, violation);
}
