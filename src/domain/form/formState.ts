import type {Field, FieldError, FieldValue} from '../../types/api';
import type {FormPhoto, RecordForm} from '../../types/entities';
import {applyPosition, type KilometerPointUpdate} from '../automaticKilometerPoint';
import {evaluateFields} from '../fieldValues';
import type {AlignmentVertex} from '../linearReference';
import {getRecordPosition} from '../recordSummary';
import {toWallClock} from '../timeZone';
import {findFormErrors, getInputName} from './formErrors';

interface FormDefinition {
  fields: readonly Field[];
  /** Decides how typed numbers are read. */
  locale: string;
  /** Empty when the project has no alignment. */
  vertices: readonly AlignmentVertex[];
}

export interface FormState extends FormDefinition {
  /** Keeps the values of hidden fields, so that they return when the field is shown again. */
  form: RecordForm;
  evaluation: ReturnType<typeof evaluateFields>;
  /** The errors on screen. One appears on blur or on save, and leaves once it is corrected. */
  errors: FieldError[];
  /** From a 422 response. Each stays until its input is edited. */
  serverErrors: FieldError[];
  kmSkipReason?: KilometerPointUpdate['skipReason'];
}

export function createFormState(
  definition: FormDefinition,
  form: RecordForm,
  serverErrors: FieldError[] = [],
): FormState {
  const evaluation = evaluateFields(definition.fields, form.values);
  return {...definition, form, evaluation, errors: [], serverErrors};
}

export function replaceDefinition(state: FormState, definition: FormDefinition): FormState {
  return {
    ...state,
    ...definition,
    evaluation: evaluateFields(definition.fields, state.form.values),
  };
}

/** Sets the required date and time fields of a new record to its creation time. */
export function applyDefaultValues(
  form: RecordForm,
  fields: readonly Field[],
  timeZone: string,
): RecordForm {
  const wallClock = toWallClock(new Date(form.createdAt), timeZone);
  const defaults = fields.flatMap(({key, type, required}): [string, FieldValue][] =>
    required && (type === 'date' || type === 'time') ? [[key, {[type]: wallClock[type]}]] : [],
  );
  return {...form, values: {...Object.fromEntries(defaults), ...form.values}};
}

/** Returns a copy of `entries` in which `key` is set, or absent when `value` is undefined. */
export function setEntry<Value>(
  entries: Record<string, Value>,
  key: string,
  value: Value | undefined,
): Record<string, Value> {
  const result = {...entries};
  if (value === undefined) {
    delete result[key];
  } else {
    result[key] = value;
  }
  return result;
}

/** Fills in the km, side and offset from the record's position. A typed km stays. */
export function updateLinearReference(state: FormState): FormState {
  const position = getRecordPosition(state.fields, state.evaluation.values);
  const {km, linearReference, skipReason} = applyPosition(state.form, position, state.vertices);
  const rawText = linearReference?.isKmAutomatic
    ? setEntry(state.form.rawText, 'km', undefined)
    : state.form.rawText;
  return {...state, form: {...state.form, km, linearReference, rawText}, kmSkipReason: skipReason};
}

/** Removes the errors on screen that no longer apply, and adds none. */
function refreshErrors(state: FormState): FormState {
  if (state.errors.length === 0) {
    return state;
  }
  const inputNames = new Set(state.errors.map(error => error.field));
  const errors = findFormErrors(state, 'submitted').filter(error => inputNames.has(error.field));
  return {...state, errors};
}

/** Applies an edit of one input, and updates the conditions, formulas, km and errors after it. */
export function applyEdit(
  state: FormState,
  inputName: string,
  changes: Partial<RecordForm>,
): FormState {
  const form = {...state.form, ...changes};
  const evaluation = evaluateFields(state.fields, form.values);
  const serverErrors = state.serverErrors.filter(error => error.field !== inputName);
  const edited = {...state, form, evaluation, serverErrors};
  const hasMoved =
    getRecordPosition(state.fields, evaluation.values) !==
    getRecordPosition(state.fields, state.evaluation.values);
  return refreshErrors(hasMoved ? updateLinearReference(edited) : edited);
}

export function setValue(state: FormState, key: string, value: FieldValue | undefined): FormState {
  return applyEdit(state, getInputName(key), {values: setEntry(state.form.values, key, value)});
}

/** Shows the error of an input that lost focus. An empty input is reported only on save. */
export function showInputError(state: FormState, inputName: string): FormState {
  const error = findFormErrors(state, 'submitted').find(({field}) => field === inputName);
  const isShown = state.errors.some(({field}) => field === inputName);
  return !error || error.code === 'required' || isShown
    ? state
    : {...state, errors: [...state.errors, error]};
}

export function getInputError(state: FormState, inputName: string): FieldError | undefined {
  const isOfInput = (error: FieldError) => error.field === inputName;
  return state.errors.find(isOfInput) ?? state.serverErrors.find(isOfInput);
}

export function getFieldPhotos(state: FormState, key: string): FormPhoto[] {
  return state.form.photos.filter(photo => photo.fieldKey === key);
}
