import isDeepEqual from 'fast-deep-equal';
import type {FieldError, ReportSettings, SignOff} from '../types/api';
import {checkLength, toFieldErrors} from './fieldErrors';
import {MAX_LABEL_LENGTH} from './limits';

export type SignOffRole = SignOff['role'];

/** In the order in which the PDF prints them. */
export const SIGN_OFF_ROLES: readonly SignOffRole[] = ['prepared', 'reviewed', 'approved'];

const MAX_SIGN_OFF_TEXT_LENGTH = 100;

/** The settings that are typed. A sign-off keeps its texts while its line is switched off. */
export type ReportTexts = Record<
  'contractorName' | 'clientName' | `${SignOffRole}${'Name' | 'Title'}`,
  string
>;

/** The settings that are chosen. */
export interface ReportOptions extends Pick<ReportSettings, 'language' | 'paperSize'> {
  hasSignOff: Record<SignOffRole, boolean>;
}

function findSignOff({signOffs}: ReportSettings, role: SignOffRole): SignOff | undefined {
  return signOffs.find(signOff => signOff.role === role);
}

export function toReportTexts(settings: ReportSettings): ReportTexts {
  const [prepared, reviewed, approved] = SIGN_OFF_ROLES.map(role => findSignOff(settings, role));
  return {
    contractorName: settings.contractorName,
    clientName: settings.clientName,
    preparedName: prepared?.name ?? '',
    preparedTitle: prepared?.title ?? '',
    reviewedName: reviewed?.name ?? '',
    reviewedTitle: reviewed?.title ?? '',
    approvedName: approved?.name ?? '',
    approvedTitle: approved?.title ?? '',
  };
}

export function toReportOptions(settings: ReportSettings): ReportOptions {
  const hasRole = (role: SignOffRole) => findSignOff(settings, role) !== undefined;
  return {
    language: settings.language,
    paperSize: settings.paperSize,
    hasSignOff: {
      prepared: hasRole('prepared'),
      reviewed: hasRole('reviewed'),
      approved: hasRole('approved'),
    },
  };
}

export function isSameReportOptions(first: ReportOptions, second: ReportOptions): boolean {
  return isDeepEqual(first, second);
}

export function toReportSettings(texts: ReportTexts, options: ReportOptions): ReportSettings {
  return {
    language: options.language,
    paperSize: options.paperSize,
    contractorName: texts.contractorName.trim(),
    clientName: texts.clientName.trim(),
    signOffs: SIGN_OFF_ROLES.filter(role => options.hasSignOff[role]).map(role => ({
      role,
      name: texts[`${role}Name`].trim(),
      title: texts[`${role}Title`].trim(),
    })),
  };
}

/** The `field` of each error is a key of `ReportTexts`. */
export function validateReportSettings(settings: ReportSettings): FieldError[] {
  return [
    ...toFieldErrors('contractorName', checkLength(settings.contractorName, MAX_LABEL_LENGTH)),
    ...toFieldErrors('clientName', checkLength(settings.clientName, MAX_LABEL_LENGTH)),
    ...settings.signOffs.flatMap(({role, name, title}) => [
      ...toFieldErrors(`${role}Name`, checkLength(name, MAX_SIGN_OFF_TEXT_LENGTH)),
      ...toFieldErrors(`${role}Title`, checkLength(title, MAX_SIGN_OFF_TEXT_LENGTH)),
    ]),
  ];
}
