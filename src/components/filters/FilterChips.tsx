import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RECORD_STATUSES} from '../../domain/recordList';
import {selectTemplates, useAppSelector} from '../../redux';
import type {QueryFilters} from '../../types/api';
import {STATUS_APPEARANCE} from '../StatusChip';
import {Chip, FilterChip, MultiOptionSheet, type Option} from '../ui';

/** Each chip edits one property of `filters`, and removes that property when it is cleared. */
export interface FilterChipProps {
  projectId: string;
  filters: QueryFilters;
  onChange: (filters: QueryFilters) => void;
}

interface MultiOptionChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[] | undefined;
  /** Called with undefined when nothing is selected. */
  onChange: (values: Value[] | undefined) => void;
}

/** A chip with its sheet. It shows the first selected option and the count of the others. */
export function MultiOptionChip<Value extends string>({
  label,
  options,
  values = [],
  onChange,
}: MultiOptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [first, ...others] = options.filter(option => values.includes(option.value));
  const value = first && others.length > 0 ? `${first.label} +${others.length}` : first?.label;
  return (
    <>
      <FilterChip label={label} value={value} onPress={() => setIsOpen(true)} />
      <MultiOptionSheet
        visible={isOpen}
        title={label}
        options={options}
        values={values}
        onChange={selected => onChange(selected.length > 0 ? selected : undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function TemplateFilterChip({projectId, filters, onChange}: FilterChipProps): ReactElement {
  const {t} = useTranslation();
  const options = useAppSelector(state => selectTemplates(state, projectId))
    .filter(template => template.currentVersion > 0)
    .map(({id, name, archived}) => ({
      value: id,
      label: name,
      description: archived ? t('filters.archived') : undefined,
    }));
  return (
    <MultiOptionChip
      label={t('filters.template')}
      options={options}
      values={filters.templateIds}
      onChange={templateIds => onChange({...filters, templateIds})}
    />
  );
}

export function StatusFilterChip({filters, onChange}: FilterChipProps): ReactElement {
  const {t} = useTranslation();
  const options = RECORD_STATUSES.map(status => ({
    value: status,
    label: t(`common.recordStatus.${status}`),
    icon: STATUS_APPEARANCE[status].icon,
  }));
  return (
    <MultiOptionChip
      label={t('filters.status')}
      options={options}
      values={filters.statuses}
      onChange={statuses => onChange({...filters, statuses})}
    />
  );
}

export function ExcludedFilterChip({filters, onChange}: FilterChipProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Chip
      icon={EyeOff}
      label={t('filters.excluded')}
      selected={filters.excluded === true}
      onPress={() => onChange({...filters, excluded: filters.excluded ? undefined : true})}
    />
  );
}
