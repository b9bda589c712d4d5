import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '../ui';
import {useTimeZone} from '../useTimeZone';
import {DateFilterSheet} from './DateFilterSheet';
import type {FilterChipProps} from './FilterChips';
import {useFilterDescriptions} from './useFilterDescriptions';

interface DateFilterChipProps extends FilterChipProps {
  /** Lets the user choose between the creation date and the approval date. */
  hasBasisChoice?: boolean;
}

export function DateFilterChip({
  projectId,
  filters,
  onChange,
  hasBasisChoice = false,
}: DateFilterChipProps): ReactElement {
  const {t} = useTranslation();
  const {describeDateFilter} = useFilterDescriptions(projectId);
  const timeZone = useTimeZone(projectId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t('filters.date.label')}
        value={filters.date && describeDateFilter(filters.date)}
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
