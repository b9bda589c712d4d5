import type {Field, FieldError, FieldType} from '../../types/api';
import {formatDecimal, parseDecimal} from '../decimal';
import {checkRange, type Violation} from '../fieldErrors';
import {holdsChoices} from '../fieldReferences';
import {MAX_NUMBER} from '../limits';
import {validateTemplateFields} from '../templateValidation';
import {isBlank} from '../text';

/** A field while it is edited. It can hold properties that its current type does not use. */
export interface FieldForm extends Omit<Field, 'min' | 'max' | 'unit'> {
  unit: string;
  /** The bounds as typed. */
  min: string;
  max: string;
}

export type FieldViolations = Partial<Record<keyof Field, Violation>>;

export function createField(key: string, type: FieldType, order: number): Field {
  return {key, type, order, label: '', required: false};
}

export function formatOptionalNumber(number: number | undefined): string {
  return number === undefined ? '' : formatDecimal(number);
}

/** Reads a bound, constant or comparison value. Blank text is valid and has no number. */
export function parseOptionalNumber(
  text: string,
  locale: string,
): {number?: number; violation?: Violation} {
  if (isBlank(text)) {
    return {};
  }
  const number = parseDecimal(text, locale) ?? NaN;
  const violation = checkRange(number, -MAX_NUMBER, MAX_NUMBER);
  return violation ? {violation} : {number};
}

export function toFieldForm({min, max, unit = '', ...field}: Field): FieldForm {
  return {...field, unit, min: formatOptionalNumber(min), max: formatOptionalNumber(max)};
}

/** Clears the bounds, since a number range is no photo count. */
export function changeFieldType(form: FieldForm, type: FieldType): FieldForm {
  return type === form.type ? form : {...form, type, min: '', max: ''};
}

export function hasBounds(type: FieldType): boolean {
  return type === 'number' || type === 'photo';
}

/** Returns the field with only the properties that its type uses. */
export function buildField(form: FieldForm, locale: string): Field {
  const {key, type, required, order, catalogId, condition, formula} = form;
  const field: Field = {key, type, required, order, label: form.label.trim()};
  const min = parseOptionalNumber(form.min, locale).number;
  const max = parseOptionalNumber(form.max, locale).number;
  return {
    ...field,
    ...(holdsChoices(field) && catalogId !== undefined && {catalogId}),
    ...(hasBounds(type) && min !== undefined && {min}),
    ...(hasBounds(type) && max !== undefined && {max}),
    ...(type === 'number' && !isBlank(form.unit) && {unit: form.unit.trim()}),
    ...(type === 'number' && formula && {formula}),
    ...(condition && {condition}),
  };
}

/** Selects the errors of the field `key` from the result of `validateTemplateFields`. */
export function getFieldViolations(errors: readonly FieldError[], key: string): FieldViolations {
  const prefix = `fields.${key}.`;
  return Object.fromEntries(
    errors
      .filter(error => error.field.startsWith(prefix))
      .map(({field, ...violation}) => [field.slice(prefix.length), violation]),
  );
}

/** `earlierFields` are the fields above this one, which its condition and formula may use. */
export function validateFieldForm(
  form: FieldForm,
  earlierFields: readonly Field[],
  locale: string,
): FieldViolations {
  const errors = validateTemplateFields([...earlierFields, buildField(form, locale)]);
  const min = parseOptionalNumber(form.min, locale).violation;
  const max = parseOptionalNumber(form.max, locale).violation;
  return {...getFieldViolations(errors, form.key), ...(min && {min}), ...(max && {max})};
}
