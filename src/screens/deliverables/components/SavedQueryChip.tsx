import Bookmark from 'lucide-react-native/icons/bookmark';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FilterChipProps} from '../../../components/filters/FilterChips';
import {useFilterDescriptions} from '../../../components/filters/useFilterDescriptions';
import {FilterChip, OptionSheet} from '../../../components/ui';
import {DEFAULT_DELIVERABLE_FILTERS} from '../../../domain/deliverables';
import {isSameFilters} from '../../../domain/queries/queryFilters';
import {selectSavedQueries, useAppSelector} from '../../../redux';

/** Replaces the filters with those of a saved query, whose name it shows until they change. */
export function SavedQueryChip({
  projectId,
  filters,
  onChange,
}: FilterChipProps): ReactElement | null {
  const {t} = useTranslation();
  const {describeFilters} = useFilterDescriptions(projectId);
  const queries = useAppSelector(state => selectSavedQueries(state, projectId));
  const [isOpen, setIsOpen] = useState(false);
  const selectedQuery = queries.find(query => isSameFilters(query.filters, filters));
  if (queries.length === 0) {
    return null;
  }
  return (
    <>
      <FilterChip
        icon={Bookmark}
        label={t('deliverables.form.savedQuery')}
        value={selectedQuery?.name}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('deliverables.form.savedQuery')}
        options={queries.map(query => ({
          value: query.id,
          label: query.name,
          description: describeFilters(query.filters),
        }))}
        value={selectedQuery?.id}
        onSelect={id => onChange(queries.find(query => query.id === id)?.filters ?? filters)}
        onClear={() => onChange(DEFAULT_DELIVERABLE_FILTERS)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
