import Bookmark from 'lucide-react-native/icons/bookmark';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FilterChipProps} from '../../../components/filters/FilterChips';
import {useFilterDescriptions} from '../../../components/filters/useFilterDescriptions';
import {Button, OptionSheet, SectionHeader} from '../../../components/ui';
import {DEFAULT_DELIVERABLE_FILTERS} from '../../../domain/deliverables';
import {isSameFilters} from '../../../domain/queries/queryFilters';
import {selectSavedQueries, useAppSelector} from '../../../redux';

/** Heads the filters, and offers the saved queries. It names the one that the filters equal. */
export function SelectionHeading({projectId, filters, onChange}: FilterChipProps): ReactElement {
  const {t} = useTranslation();
  const {describeFilters} = useFilterDescriptions(projectId);
  const queries = useAppSelector(state => selectSavedQueries(state, projectId));
  const [isOpen, setIsOpen] = useState(false);
  const selectedQuery = queries.find(query => isSameFilters(query.filters, filters));

  return (
    <>
      <SectionHeader
        title={t('deliverables.form.records')}
        caption={selectedQuery?.name}
        action={
          queries.length > 0 && (
            <Button
              variant="text"
              icon={Bookmark}
              label={t('queries.saved.open', {count: queries.length})}
              onPress={() => setIsOpen(true)}
            />
          )
        }
      />
      <OptionSheet
        visible={isOpen}
        title={t('queries.saved.title')}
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
