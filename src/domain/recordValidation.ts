import type {
  CatalogChoice,
  Field,
  FieldError,
  FieldValue,
  FieldValues,
  Position,
  RecordInput,
  ReviewInput,
} from '../types/api';
import type {Axis} from './coordinates';
import {
  checkLength,
  checkRange,
  checkRequiredText,
  toFieldErrors,
  type Violation,
} from './fieldErrors';
import {evaluateFields} from './fieldValues';
import {
  DEFAULT_MAX_PHOTO_COUNT,
  MAX_KM,
  MAX_NUMBER,
  MAX_RECORD_PHOTO_COUNT,
  MAX_TEXT_LENGTH,
} from './limits';
import {isValidDate} from './timeZone';

interface ValidatedContent {
  values: FieldValues;
  photos: readonly {id: string; fieldKey: string}[];
  km?: number;
  kmEnd?: number;
}

const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
const INVALID: Violation = {code: 'invalid'};

/**
 * Returns at most one error per field, in form order. A draft may be incomplete, so it is checked
 * only for types and limits. Hidden fields are not checked.
 */
export function validateRecord(
  fields: readonly Field[],
  content: ValidatedContent,
  status: RecordInput['status'],
): FieldError[] {
  const isDraft = status === 'draft';
  const evaluation = evaluateFields(fields, content.values);
  const values = new Map(Object.entries(evaluation.values));

  const fieldErrors = fields
    .filter(field => !evaluation.hiddenKeys.has(field.key))
    .flatMap(field => {
      const value = values.get(field.key);
      const photoCount = content.photos.filter(photo => photo.fieldKey === field.key).length;
      const violation = holdsPhotos(field)
        ? checkPhotoField(field, value, photoCount, isDraft)
        : checkValueField(field, value, photoCount, isDraft);
      return toFieldErrors(`values.${field.key}`, violation);
    });

  const knownKeys = new Set(fields.map(field => field.key));
  const usedKeys = new Set([...values.keys(), ...content.photos.map(photo => photo.fieldKey)]);
  const unknownKeys = [...usedKeys].filter(key => !knownKeys.has(key)).sort();

  return [
    ...validateKilometerRange(content, isDraft),
    ...fieldErrors,
    ...unknownKeys.flatMap(key => toFieldErrors(`values.${key}`, {code: 'unknown_field'})),
    ...toFieldErrors(
      'photos',
      checkPhotoIds(
        content.photos
          .filter(photo => !evaluation.hiddenKeys.has(photo.fieldKey))
          .map(({id}) => id),
      ),
    ),
  ];
}

/** The `min` of a photo field applies whether or not the field is required. */
export function getPhotoCountRange(field: Field): {min: number; max: number} {
  const requiredCount = field.required ? 1 : 0;
  if (field.type === 'signature') {
    return {min: requiredCount, max: 1};
  }
  return {min: Math.max(field.min ?? 0, requiredCount), max: field.max ?? DEFAULT_MAX_PHOTO_COUNT};
}

export function holdsPhotos(field: Field): boolean {
  return field.type === 'photo' || field.type === 'signature';
}

/** A km outside the project's range is a warning; the record is still valid. */
export function isOutsideProjectRange(
  project: {kmStart?: number; kmEnd?: number},
  km?: number,
  kmEnd?: number,
): boolean {
  const {kmStart: min = 0, kmEnd: max = Infinity} = project;
  return [km, kmEnd].some(value => value !== undefined && (value < min || value > max));
}

export function validateReview(decision: ReviewInput['decision'], comment = ''): FieldError[] {
  const checkComment = decision === 'return' ? checkRequiredText : checkLength;
  return toFieldErrors('comment', checkComment(comment, MAX_TEXT_LENGTH));
}

function validateKilometerRange({km, kmEnd}: ValidatedContent, isDraft: boolean): FieldError[] {
  const errors: FieldError[] = [];
  if (km !== undefined) {
    errors.push(...toFieldErrors('km', checkRange(km, 0, MAX_KM)));
  } else if (kmEnd !== undefined && !isDraft) {
    errors.push({field: 'km', code: 'required'});
  }
  if (kmEnd !== undefined) {
    const min = isDraft ? 0 : Math.max(km ?? 0, 0);
    errors.push(...toFieldErrors('kmEnd', checkRange(kmEnd, min, MAX_KM)));
  }
  return errors;
}

function checkPhotoIds(ids: string[]): Violation | undefined {
  if (ids.length > MAX_RECORD_PHOTO_COUNT) {
    return {code: 'too_many_photos', limit: MAX_RECORD_PHOTO_COUNT};
  }
  return new Set(ids).size < ids.length ? {code: 'duplicate'} : undefined;
}

function checkPhotoField(
  field: Field,
  value: FieldValue | undefined,
  photoCount: number,
  isDraft: boolean,
): Violation | undefined {
  const {min, max} = getPhotoCountRange(field);
  if (value) {
    return INVALID;
  }
  if (photoCount > max) {
    return {code: 'too_many_photos', limit: max};
  }
  if (photoCount >= min || isDraft) {
    return undefined;
  }
  return field.type === 'signature' ? {code: 'required'} : {code: 'too_few_photos', limit: min};
}

function checkValueField(
  field: Field,
  value: FieldValue | undefined,
  photoCount: number,
  isDraft: boolean,
): Violation | undefined {
  if (photoCount > 0) {
    return INVALID;
  }
  if (!value) {
    return field.required && !isDraft ? {code: 'required'} : undefined;
  }
  if (Object.values(value).filter(property => property !== undefined).length > 1) {
    return INVALID;
  }
  switch (field.type) {
    case 'text':
      return value.text === undefined ? INVALID : checkLength(value.text, MAX_TEXT_LENGTH);
    case 'number':
      return value.number === undefined ? INVALID : checkNumber(field, value.number, isDraft);
    case 'date':
      return isValidDate(value.date ?? '') ? undefined : INVALID;
    case 'time':
      return TIME.test(value.time ?? '') ? undefined : INVALID;
    case 'list':
      return value.choices?.length === 1 ? undefined : INVALID;
    case 'multiList':
      return value.choices ? checkChoices(value.choices) : INVALID;
    default:
      return value.position ? checkPosition(value.position) : INVALID;
  }
}

function checkNumber(field: Field, number: number, isDraft: boolean): Violation | undefined {
  return isDraft
    ? checkRange(number, -MAX_NUMBER, MAX_NUMBER)
    : checkRange(number, field.min ?? -MAX_NUMBER, field.max ?? MAX_NUMBER);
}

function checkChoices(choices: CatalogChoice[]): Violation | undefined {
  const codes = new Set(choices.map(choice => choice.code));
  return codes.size < choices.length ? {code: 'duplicate'} : undefined;
}

export function checkCoordinate(degrees: number, axis: Axis): Violation | undefined {
  if (axis === 'lat') {
    return checkRange(degrees, -90, 90) && {code: 'latitude_out_of_range'};
  }
  return checkRange(degrees, -180, 180) && {code: 'longitude_out_of_range'};
}

function checkPosition({lat, lng}: Position): Violation | undefined {
  return checkCoordinate(lat, 'lat') ?? checkCoordinate(lng, 'lng');
}
