import type {Field, FieldError} from '../types/api';
import {checkLength, checkRange, checkRequiredText, type Violation} from './fieldErrors';
import {findBrokenReferences, holdsChoices} from './fieldReferences';
import {
  MAX_FIELD_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NUMBER,
  MAX_RECORD_PHOTO_COUNT,
  MAX_UNIT_LENGTH,
} from './limits';
import {getPhotoCountRange, holdsPhotos} from './recordValidation';

/** Violations by the property of the field that causes them. */
type Violations = {[Property in keyof Field]?: Violation};

/** Returns what prevents publishing `fields`, in field order. */
export function validateTemplateFields(fields: readonly Field[]): FieldError[] {
  if (fields.length === 0) {
    return [{field: 'fields', code: 'required'}];
  }
  if (fields.length > MAX_FIELD_COUNT) {
    return [{field: 'fields', code: 'too_long', limit: MAX_FIELD_COUNT}];
  }

  const brokenReferences = findBrokenReferences(fields);
  const errors = fields.flatMap((field, index) => {
    const isDuplicate = fields.findIndex(other => other.key === field.key) < index;
    const violations: Violations = {
      key: isDuplicate ? {code: 'duplicate'} : undefined,
      label: checkRequiredText(field.label, MAX_LABEL_LENGTH),
      catalogId: holdsChoices(field) && !field.catalogId ? {code: 'catalog_required'} : undefined,
      ...checkBounds(field),
      unit: checkLength(field.unit ?? '', MAX_UNIT_LENGTH),
    };
    for (const {property} of brokenReferences.filter(reference => reference.field === field)) {
      violations[property] = {code: `invalid_${property}`};
    }
    return Object.entries(violations).flatMap(([property, violation]) =>
      violation ? [{field: `fields.${field.key}.${property}`, ...violation}] : [],
    );
  });

  // Otherwise no record could be submitted.
  const requiredPhotoCount = fields
    .filter(field => holdsPhotos(field) && !field.condition)
    .reduce((sum, field) => sum + getPhotoCountRange(field).min, 0);
  if (errors.length === 0 && requiredPhotoCount > MAX_RECORD_PHOTO_COUNT) {
    return [{field: 'fields', code: 'too_many_photos', limit: MAX_RECORD_PHOTO_COUNT}];
  }
  return errors;
}

function checkBounds(field: Field): Violations {
  switch (field.type) {
    case 'number':
      return checkNumberBounds(field.min ?? -MAX_NUMBER, field.max ?? MAX_NUMBER);
    case 'photo':
      return checkPhotoBounds(field);
    default:
      return {};
  }
}

function checkNumberBounds(min: number, max: number): Violations {
  const violations = {
    min: checkRange(min, -MAX_NUMBER, MAX_NUMBER),
    max: checkRange(max, -MAX_NUMBER, MAX_NUMBER),
  };
  return violations.min || violations.max ? violations : checkOrder(min, max);
}

function checkPhotoBounds(field: Field): Violations {
  const {min, max} = getPhotoCountRange(field);
  const violations = {min: checkPhotoCount(field.min ?? 0, 0), max: checkPhotoCount(max, 1)};
  return violations.min || violations.max ? violations : checkOrder(min, max);
}

function checkPhotoCount(count: number, min: number): Violation | undefined {
  return Number.isInteger(count)
    ? checkRange(count, min, MAX_RECORD_PHOTO_COUNT)
    : {code: 'invalid'};
}

function checkOrder(min: number, max: number): Violations {
  return min > max ? {min: {code: 'min_above_max', limit: max}} : {};
}
