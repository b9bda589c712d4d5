import type {FieldError, ProjectInput} from '../types/api';
import {
  checkLength,
  checkRange,
  checkRequiredText,
  toFieldErrors,
  type Violation,
} from './fieldErrors';
import {formatKilometerPoint, parseKilometerPoint} from './kilometerPoint';
import {MAX_KM, MAX_LABEL_LENGTH} from './limits';
import {isBlank} from './text';

const MAX_CONTRACT_NUMBER_LENGTH = 100;

/** A project's properties as typed. */
export type ProjectFormValues = Record<
  'name' | 'contractNumber' | 'roadName' | 'kmStart' | 'kmEnd' | 'timeZone',
  string
>;

export function formatOptionalKm(km: number | undefined): string {
  return km === undefined ? '' : formatKilometerPoint(km);
}

export function toProjectFormValues(project: ProjectInput): ProjectFormValues {
  return {
    name: project.name,
    contractNumber: project.contractNumber,
    roadName: project.roadName ?? '',
    kmStart: formatOptionalKm(project.kmStart),
    kmEnd: formatOptionalKm(project.kmEnd),
    timeZone: project.timeZone,
  };
}

/** Expects values that `validateProjectForm` accepts. */
export function toProjectInput(values: ProjectFormValues): ProjectInput {
  return {
    name: values.name.trim(),
    contractNumber: values.contractNumber.trim(),
    roadName: values.roadName.trim() || undefined,
    kmStart: parseKilometerPoint(values.kmStart) ?? undefined,
    kmEnd: parseKilometerPoint(values.kmEnd) ?? undefined,
    timeZone: values.timeZone,
  };
}

export function checkOptionalKm(text: string): Violation | undefined {
  return isBlank(text) ? undefined : checkRange(parseKilometerPoint(text) ?? NaN, 0, MAX_KM);
}

export function validateProjectForm(values: ProjectFormValues): FieldError[] {
  const {
    name,
    contractNumber,
    roadName = '',
    kmStart = 0,
    kmEnd = Infinity,
  } = toProjectInput(values);
  const orderViolation = kmStart > kmEnd ? ({code: 'min_above_max'} as const) : undefined;
  return [
    ...toFieldErrors('name', checkRequiredText(name, MAX_LABEL_LENGTH)),
    ...toFieldErrors(
      'contractNumber',
      checkRequiredText(contractNumber, MAX_CONTRACT_NUMBER_LENGTH),
    ),
    ...toFieldErrors('roadName', checkLength(roadName, MAX_LABEL_LENGTH)),
    ...toFieldErrors('kmStart', checkOptionalKm(values.kmStart)),
    ...toFieldErrors('kmEnd', checkOptionalKm(values.kmEnd) ?? orderViolation),
  ];
}
