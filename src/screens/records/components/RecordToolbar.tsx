import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateFilterChip} from '../../../components/filters/DateFilterChip';
import {
  ExcludedFilterChip,
  StatusFilterChip,
  TemplateFilterChip,
  type FilterChipProps,
} from '../../../components/filters/FilterChips';
import {SortButton} from '../../../components/filters/SortButton';
import {ChipRow, IconButton, Row, SearchField, Stack} from '../../../components/ui';
import {MAX_LABEL_LENGTH} from '../../../domain/limits';
import type {QuerySort} from '../../../types/api';

interface RecordToolbarProps extends FilterChipProps {
  sort: QuerySort;
  onSortChange: (sort: QuerySort) => void;
  isMapShown: boolean;
  onToggleMap: () => void;
  onSearchFocus?: () => void;
}

/** The search field and filters that the list and the map share. */
export function RecordToolbar({
  sort,
  onSortChange,
  isMapShown,
  onToggleMap,
  onSearchFocus,
  ...chipProps
}: RecordToolbarProps): ReactElement {
  const {t} = useTranslation();
  const {filters, onChange} = chipProps;
  return (
    <Stack gap="xs">
      <Row>
        <Stack fill>
          <SearchField
            placeholder={t('records.search')}
            maxLength={MAX_LABEL_LENGTH}
            onFocus={onSearchFocus}
            value={filters.text ?? ''}
            onChangeText={text => onChange({...filters, text: text || undefined})}
          />
        </Stack>
        {!isMapShown && <SortButton sort={sort} onChange={onSortChange} />}
        <IconButton
          icon={isMapShown ? List : MapIcon}
          label={t(isMapShown ? 'records.showList' : 'records.showMap')}
          onPress={onToggleMap}
        />
      </Row>
      <ChipRow>
        <TemplateFilterChip {...chipProps} />
        <StatusFilterChip {...chipProps} />
        <DateFilterChip {...chipProps} />
        <ExcludedFilterChip {...chipProps} />
      </ChipRow>
    </Stack>
  );
}
