import type {Field, FieldError, FieldErrorCode, RecordInput} from '../../types/api';
import type {RecordForm} from '../../types/entities';
import type {Axis} from '../coordinates';
import {evaluateFields} from '../fieldValues';
import {validateRecord} from '../recordValidation';
import {isBlank} from '../text';

export type KilometerInputName = 'km' | 'kmEnd';

/** The name of a field's input in `FieldError.field` and in `RecordForm.rawText`. */
export function getInputName(fieldKey: string): string {
  return `values.${fieldKey}`;
}

export function getAxisInputName(fieldKey: string, axis: Axis): string {
  return `${getInputName(fieldKey)}.${axis}`;
}

function hasText(form: RecordForm, inputName: string): boolean {
  return !isBlank(form.rawText[inputName]);
}

function checkTypedText(form: RecordForm, {key, type}: Field): FieldErrorCode | undefined {
  if (form.values[key]) {
    return undefined;
  }
  if (type !== 'coordinates') {
    return hasText(form, getInputName(key)) ? 'invalid' : undefined;
  }
  const hasLat = hasText(form, getAxisInputName(key, 'lat'));
  const hasLng = hasText(form, getAxisInputName(key, 'lng'));
  if (hasLat && hasLng) {
    return 'invalid';
  }
  return hasLat || hasLng ? 'required' : undefined;
}

/**
 * Adds the text that does not parse to the errors of record validation. Such text blocks a draft
 * too, because only parsed values reach the server.
 */
export function findFormErrors(
  {fields, form}: {fields: readonly Field[]; form: RecordForm},
  status: RecordInput['status'],
): FieldError[] {
  const {hiddenKeys} = evaluateFields(fields, form.values);
  const textErrors: FieldError[] = [
    ...(['km', 'kmEnd'] as const)
      .filter(name => form[name] === undefined && hasText(form, name))
      .map(name => ({field: name, code: 'invalid' as const})),
    ...fields.flatMap(field => {
      const code = hiddenKeys.has(field.key) ? undefined : checkTypedText(form, field);
      return code ? [{field: getInputName(field.key), code}] : [];
    }),
  ];
  const recordErrors = validateRecord(fields, form, status).filter(
    error => !textErrors.some(({field}) => field === error.field),
  );
  return [...textErrors, ...recordErrors];
}
