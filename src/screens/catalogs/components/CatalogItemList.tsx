import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  createOptionFilter,
  EmptyState,
  Row,
  SearchField,
  Stack,
  useListContentStyle,
} from '../../../components/ui';
import {formatQuantity} from '../../../domain/decimal';
import {createStylesHook} from '../../../theme';
import type {CatalogItem} from '../../../types/api';
import {CatalogItemRow} from './CatalogItemRow';
import {GroupedRow} from './GroupedRow';

interface CatalogItemListProps {
  items: readonly CatalogItem[];
  /** Scrolls with the list, and is hidden during a search. */
  header: ReactElement;
  onPressItem: (item: CatalogItem) => void;
}

export function CatalogItemList({items, header, onPressItem}: CatalogItemListProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const [isInactiveSelected, setIsInactiveSelected] = useState(false);
  // The keystroke is drawn first, and the results follow.
  const deferredQuery = useDeferredValue(query);

  const inactiveItems = useMemo(() => items.filter(item => !item.active), [items]);
  const showsInactiveOnly = isInactiveSelected && inactiveItems.length > 0;
  const listedItems = showsInactiveOnly ? inactiveItems : items;
  const filterOptions = useMemo(
    () =>
      createOptionFilter(
        listedItems.map(item => ({
          value: item.code,
          label: item.label,
          description: item.code,
          item,
        })),
      ),
    [listedItems],
  );
  const matches = useMemo(() => filterOptions(deferredQuery), [filterOptions, deferredQuery]);

  return (
    <>
      <Stack gap="xs" style={styles.controls}>
        <SearchField
          placeholder={t('catalogs.items.search')}
          value={query}
          onChangeText={setQuery}
        />
        {inactiveItems.length > 0 && (
          <Row wrap>
            <Chip
              label={t('common.all')}
              selected={!showsInactiveOnly}
              onPress={() => setIsInactiveSelected(false)}
            />
            <Chip
              label={t('catalogs.items.inactiveFilter', {
                value: formatQuantity(inactiveItems.length),
              })}
              selected={showsInactiveOnly}
              onPress={() => setIsInactiveSelected(true)}
            />
          </Row>
        )}
      </Stack>
      <FlashList
        // A new search or filter starts at the top of its results.
        key={`${showsInactiveOnly} ${deferredQuery}`}
        data={matches}
        keyExtractor={option => option.value}
        renderItem={({item: {item}, index}) => (
          <GroupedRow index={index} rowCount={matches.length}>
            <CatalogItemRow item={item} onPress={() => onPressItem(item)} />
          </GroupedRow>
        )}
        ListHeaderComponent={deferredQuery === '' ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common.noMatchTitle')}
            message={t('common.noMatchMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  controls: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
}));
