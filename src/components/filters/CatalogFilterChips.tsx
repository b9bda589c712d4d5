import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {holdsChoices} from '../../domain/fieldReferences';
import {MAX_CATALOG_FILTER_COUNT} from '../../domain/limits';
import {removeRepeatedKeys} from '../../domain/queries/queryFields';
import {setCatalogFilters} from '../../domain/queries/queryFilters';
import {selectCatalog, useAppSelector} from '../../redux';
import type {CatalogFilter, Field} from '../../types/api';
import {Chip, FilterChip, MultiOptionSheet, OptionSheet} from '../ui';
import type {FilterChipProps} from './FilterChips';
import {useFilterDescriptions} from './useFilterDescriptions';
import {useQueryFields} from './useQueryFields';

/** Kept apart from the filters, which never hold a catalog filter without codes. */
interface FilterEdit {
  filter: CatalogFilter;
  otherFilters: CatalogFilter[];
}

/** A chip for each catalog filter, and one that adds a filter on any list or multi-list field. */
export function CatalogFilterChips({projectId, filters, onChange}: FilterChipProps): ReactElement {
  const {t} = useTranslation();
  const {describeCatalogFilter} = useFilterDescriptions(projectId);
  const listFields = useQueryFields(projectId).filter(holdsChoices);
  const [isChoosingField, setIsChoosingField] = useState(false);
  const [edit, setEdit] = useState<FilterEdit>();
  const {catalogValues = [], templateIds} = filters;
  const fieldOptions = removeRepeatedKeys(
    listFields.filter(field => templateIds?.includes(field.templateId) ?? true),
  ).map(field => ({value: field.key, label: field.label, description: field.templateName}));

  function editFilter(filter: CatalogFilter) {
    setEdit({filter, otherFilters: catalogValues.filter(other => other !== filter)});
  }

  function changeCodes({filter, otherFilters}: FilterEdit, codes: string[]) {
    const editedFilter = {...filter, codes};
    setEdit({filter: editedFilter, otherFilters});
    onChange(setCatalogFilters(filters, [...otherFilters, editedFilter]));
  }

  function editField(fieldKey: string) {
    editFilter(catalogValues.find(filter => filter.fieldKey === fieldKey) ?? {fieldKey, codes: []});
  }

  return (
    <>
      {catalogValues.map((filter, index) => (
        <FilterChip
          key={index}
          label={t('filters.catalog.label')}
          value={describeCatalogFilter(filter)}
          onPress={() => editFilter(filter)}
        />
      ))}
      {fieldOptions.length > 0 && catalogValues.length < MAX_CATALOG_FILTER_COUNT && (
        <Chip
          icon={Plus}
          label={t('filters.catalog.label')}
          onPress={() => setIsChoosingField(true)}
        />
      )}
      <OptionSheet
        visible={isChoosingField}
        title={t('filters.catalog.chooseField')}
        options={fieldOptions}
        value={undefined}
        onSelect={editField}
        onClose={() => setIsChoosingField(false)}
      />
      {edit && (
        <CatalogCodeSheet
          field={listFields.find(field => field.key === edit.filter.fieldKey)}
          codes={edit.filter.codes}
          onChange={codes => changeCodes(edit, codes)}
          onClose={() => setEdit(undefined)}
        />
      )}
    </>
  );
}

interface CatalogCodeSheetProps {
  field: Field | undefined;
  codes: string[];
  onChange: (codes: string[]) => void;
  onClose: () => void;
}

/** Offers deactivated items too, since earlier records hold them. */
function CatalogCodeSheet({field, codes, ...sheetProps}: CatalogCodeSheetProps): ReactElement {
  const {t} = useTranslation();
  const items = useAppSelector(state => selectCatalog(state, field?.catalogId ?? '')?.items);
  const options = useMemo(
    () =>
      (items ?? []).map(({code, label, active}) => ({
        value: code,
        label,
        description: active ? code : `${code} · ${t('filters.catalog.inactive')}`,
      })),
    [items, t],
  );
  return (
    <MultiOptionSheet
      visible
      title={field?.label ?? t('filters.catalog.unknownField')}
      options={options}
      values={codes}
      {...sheetProps}
    />
  );
}
