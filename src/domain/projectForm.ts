import type {FieldError, ProjectInput} from '../types/api';
import {checkLength, checkRequiredText, toFieldErrors} from './fieldErrors';
import {parseKilometerPoint} from './kilometerPoint';
import {formatOptionalKm, validateKilometerRangeInput} from './kilometerRangeInput';
import {MAX_LABEL_LENGTH} from './limits';

const MAX_CONTRACT_NUMBER_LENGTH = 100;

/** A project's properties as typed. */
type ProjectFormValues = Record<
  'name' | 'contractNumber' | 'roadName' | 'kmStart' | 'kmEnd' | 'timeZone',
  string
>;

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

export function validateProjectForm(values: ProjectFormValues): FieldError[] {
  const {name, contractNumber, roadName = ''} = toProjectInput(values);
  return [
    ...toFieldErrors('name', checkRequiredText(name, MAX_LABEL_LENGTH)),
    ...toFieldErrors(
      'contractNumber',
      checkRequiredText(contractNumber, MAX_CONTRACT_NUMBER_LENGTH),
    ),
    ...toFieldErrors('roadName', checkLength(roadName, MAX_LABEL_LENGTH)),
    ...validateKilometerRangeInput(values, 'kmStart', 'kmEnd'),
  ];
}
