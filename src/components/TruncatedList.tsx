import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ListSheet} from './ui';

interface TruncatedListProps<Item> {
  /** The heading of the sheet. */
  title: string;
  subtitle?: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, closeSheet: () => void) => ReactElement;
}

const MAX_VISIBLE_COUNT = 6;

/** Shows the first items. A catalog can have thousands, so the full list opens in a sheet. */
export function TruncatedList<Item>({
  title,
  subtitle,
  items,
  getKey,
  renderItem,
}: TruncatedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <View>
      {items.slice(0, MAX_VISIBLE_COUNT).map(item => (
        <View key={getKey(item)}>{renderItem(item, closeSheet)}</View>
      ))}
      {items.length > MAX_VISIBLE_COUNT && (
        <Button
          variant="text"
          label={t('queries.showAll', {count: items.length})}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <ListSheet
          visible
          title={title}
          subtitle={subtitle}
          items={items}
          getKey={getKey}
          renderItem={item => renderItem(item, closeSheet)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
