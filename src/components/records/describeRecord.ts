import type {TFunction} from 'i18next';
import {formatKilometerRange} from '../../domain/kilometerPoint';
import type {ProjectRecord} from '../../types/entities';

/** The accessible name of a record's card or map pin. */
export function describeRecord(t: TFunction, record: ProjectRecord): string {
  const {title, recordNumber, status, km, kmEnd, exclusionReason} = record;
  return [
    title,
    recordNumber !== undefined && t('records.number', {number: recordNumber}),
    t(`common.recordStatus.${status}`),
    exclusionReason !== undefined && t('records.excluded'),
    km !== undefined && t('common.kilometerPoint', {value: formatKilometerRange(km, kmEnd)}),
  ]
    .filter(Boolean)
    .join(', ');
}
