import type {ReportSettings} from '../types/api';
import {
  isSameReportOptions,
  toReportOptions,
  toReportSettings,
  toReportTexts,
  validateReportSettings,
} from './reportSettingsForm';

const settings: ReportSettings = {
  language: 'es',
  paperSize: 'a4',
  contractorName: 'Caminos del Norte',
  clientName: '',
  signOffs: [
    {role: 'prepared', name: 'Ana Ruiz', title: 'Residente'},
    {role: 'approved', name: '', title: ''},
  ],
};
const texts = toReportTexts(settings);
const options = toReportOptions(settings);

test('an unchanged form yields the same settings', () => {
  expect(toReportSettings(texts, options)).toEqual(settings);
});

test('texts are trimmed', () => {
  expect(toReportSettings({...texts, preparedName: ' Ana Ruiz '}, options)).toEqual(settings);
});

test('the texts of a disabled sign-off are dropped', () => {
  expect(toReportSettings({...texts, reviewedName: 'Luis Mora'}, options)).toEqual(settings);
});

test('enabling a sign-off changes the options', () => {
  const hasSignOff = {...options.hasSignOff, reviewed: true};
  expect(isSameReportOptions(options, {...options, hasSignOff})).toBe(false);
});

test('a long sign-off title is reported on its input', () => {
  const longSettings = toReportSettings({...texts, approvedTitle: 'a'.repeat(101)}, options);
  expect(validateReportSettings(longSettings)).toEqual([
    {field: 'approvedTitle', code: 'too_long', limit: 100},
  ]);
});
