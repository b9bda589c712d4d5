import type {TFunction} from 'i18next';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n';
import type {DateFilter} from '../../types/api';
import {FilterChip} from '../ui';
import {useTimeZone} from '../useTimeZone';
import {DateFilterSheet} from './DateFilterSheet';
import type {FilterChipProps} from './FilterChips';

interface DateFilterChipProps extends FilterChipProps {
  /** Lets the user choose between the creation date and the approval date. */
  hasBasisChoice?: boolean;
}

type DateFormatter = (date: string) => string;

function describeRange(t: TFunction, format: DateFormatter, filter: DateFilter): string {
  const {preset, from, to} = filter;
  if (preset) {
    return t(`filters.date.preset.${preset}`);
  }
  if (from && to) {
    return from === to ? format(from) : `${format(from)} – ${format(to)}`;
  }
  if (from) {
    return t('filters.date.since', {date: format(from)});
  }
  return to ? t('filters.date.until', {date: format(to)}) : t('filters.date.any');
}

export function describeDateFilter(
  t: TFunction,
  formatCalendarDate: DateFormatter,
  filter: DateFilter,
): string {
  const range = describeRange(t, formatCalendarDate, filter);
  return filter.basis === 'approved' ? t('filters.date.approvedRange', {range}) : range;
}

export function DateFilterChip({
  projectId,
  filters,
  onChange,
  hasBasisChoice = false,
}: DateFilterChipProps): ReactElement {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();
  const timeZone = useTimeZone(projectId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t('filters.date.label')}
        value={filters.date && describeDateFilter(t, formatCalendarDate, filters.date)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateFilterSheet
          filter={filters.date}
          timeZone={timeZone}
          hasBasisChoice={hasBasisChoice}
          onChange={date => onChange({...filters, date})}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
