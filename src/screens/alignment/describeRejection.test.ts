import {createI18n} from '../../i18n';
import {alignment} from '../../i18n/en/alignment';
import {createFormatters} from '../../i18n/formatters';
import {AppError} from '../../redux';
import type {AlignmentError, Language} from '../../types/api';
import {describeRejection} from './describeRejection';

function describeError(error: AppError, language: Language = 'en') {
  const t = createI18n(language).getFixedT(language);
  const postsCsv = 'km,lat,lng\r\n\r\n12+000,north,-99.1';
  const formatters = createFormatters(language, t);
  return describeRejection(error, {t, formatters, postsCsv, range: '12+000 – 48+000'});
}

function createRejection(alignmentError: AlignmentError): AppError {
  const code = 'invalid_alignment';
  return new AppError(code, 'Rejected', {status: 422, code, title: 'Rejected', alignmentError});
}

const errorCodes = Object.keys(alignment.errors).filter(
  key => key !== 'position' && key !== 'previewFailed',
) as AlignmentError['code'][];

test.each(['en', 'es'] as const)('every error code has its own message in %s', language => {
  const messages = errorCodes.map(code => describeError(createRejection({code}), language).message);
  expect(new Set(messages).size).toBe(errorCodes.length);
  expect(messages.join()).not.toContain('{{');
});

test('a gap is described with its length and position', () => {
  const position = {lat: 19.43, lng: -99.13};
  const {message} = describeError(createRejection({code: 'gap', distanceMeters: 312.4, position}));
  expect(message).toMatch(/312\sm.*19\.430000, -99\.130000/);
});

test('a range mismatch is described with both lengths', () => {
  const {message} = describeError(createRejection({code: 'range_mismatch', distanceMeters: 5120}));
  expect(message).toMatch(/5\.12\skm.*12\+000 – 48\+000/);
});

test('an invalid post is quoted by its line number', () => {
  const {message} = describeError(createRejection({code: 'invalid_posts', lineNumber: 3}));
  expect(message).toContain('Line 3, “12+000,north,-99.1”');
});

test('a transport failure offers a retry', () => {
  expect(describeError(new AppError('timeout', 'Timed out')).fixAction).toBe('retry');
});

test('a missing file offers to choose it again', () => {
  expect(describeError(new AppError('photo_file_missing', 'Missing')).fixAction).toBe('chooseFile');
});
