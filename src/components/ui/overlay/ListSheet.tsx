import {FlashList} from '@shopify/flash-list';
import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../../../theme';
import {Divider} from '../Card';
import {Sheet, type SheetProps} from './Sheet';

interface ListSheetProps<Item> extends Omit<SheetProps, 'children' | 'fullHeight'> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  Separator?: ComponentType;
}

const MAX_STATIC_ITEM_COUNT = 8;

/** A sheet that fits a short list, and takes the full height to virtualize a long one. */
export function ListSheet<Item>({
  items,
  getKey,
  renderItem,
  Separator = Divider,
  ...sheetProps
}: ListSheetProps<Item>): ReactElement {
  const styles = useStyles();
  const isLong = items.length > MAX_STATIC_ITEM_COUNT;
  return (
    <Sheet {...sheetProps} fullHeight={isLong}>
      {isLong ? (
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({item}) => renderItem(item)}
          ItemSeparatorComponent={Separator}
          // With it, a row that moves to the top would be above the visible area.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View>
          {items.map((item, index) => (
            <View key={getKey(item)}>
              {index > 0 && <Separator />}
              {renderItem(item)}
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  list: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
}));
