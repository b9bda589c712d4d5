import {useState, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../i18n';
import {Button, ListSheet} from './ui';

interface TruncatedListProps<Item> {
  /** The heading of the sheet. */
  title: string;
  subtitle?: string;
  /** Column headings, above the first item both inline and in the sheet. */
  header?: ReactElement;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, closeSheet: () => void) => ReactElement;
  Separator?: ComponentType;
}

const MAX_VISIBLE_COUNT = 6;

const NoSeparator = () => null;

/** Shows the first items. There can be thousands, so the full list opens in a sheet. */
export function TruncatedList<Item>({
  title,
  subtitle,
  header,
  items,
  getKey,
  renderItem,
  Separator = NoSeparator,
}: TruncatedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const renderRow = (item: Item) => (
    <>
      {item === items[0] && header}
      {renderItem(item, closeSheet)}
    </>
  );

  return (
    <View>
      {items.slice(0, MAX_VISIBLE_COUNT).map((item, index) => (
        <View key={getKey(item)}>
          {index > 0 && <Separator />}
          {renderRow(item)}
        </View>
      ))}
      {items.length > MAX_VISIBLE_COUNT && (
        <Button
          variant="text"
          label={t('common.showAll', {value: formatNumber(items.length)})}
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
          renderItem={renderRow}
          Separator={Separator}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
