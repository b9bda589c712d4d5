import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {createStylesHook} from '../../../theme';
import {AppText} from '../AppText';
import {Button, ButtonRow} from '../Button';
import {Divider} from '../Card';
import {EmptyState} from '../EmptyState';
import {SearchField} from '../SearchField';
import type {Option} from '../Segments';
import {CheckboxRow, RadioRow} from '../ToggleRows';
import {createOptionFilter} from './filterOptions';
import {Sheet} from './Sheet';

interface BaseProps<Value extends string> {
  visible: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  onClose: () => void;
}

interface OptionSheetProps<Value extends string> extends BaseProps<Value> {
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  /** Adds a "Clear" button while an option is selected. */
  onClear?: () => void;
}

/** Longer lists get a search field and a virtualized list. */
const MAX_STATIC_OPTION_COUNT = 8;

/** Picks one option, and closes on selection. */
export function OptionSheet<Value extends string>({
  value,
  onSelect,
  onClear,
  options,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const {t} = useTranslation();
  const closeAfter = (action: () => void) => {
    Keyboard.dismiss();
    sheetProps.onClose();
    action();
  };
  const clearButton = onClear && value != null && (
    <Button variant="secondary" label={t('common.clear')} onPress={() => closeAfter(onClear)} />
  );
  return (
    <Sheet
      {...sheetProps}
      fullHeight={options.length > MAX_STATIC_OPTION_COUNT}
      footer={clearButton}
    >
      <OptionList
        options={options}
        renderOption={option => (
          <RadioRow
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            checked={option.value === value}
            onChange={() => closeAfter(() => onSelect(option.value))}
          />
        )}
      />
    </Sheet>
  );
}

interface MultiOptionSheetProps<Value extends string> extends BaseProps<Value> {
  values: readonly Value[];
  /** Called on every toggle, so closing the sheet in any way keeps the selection. */
  onChange: (values: Value[]) => void;
}

export function MultiOptionSheet<Value extends string>({
  values,
  onChange,
  options,
  ...sheetProps
}: MultiOptionSheetProps<Value>): ReactElement {
  const {t} = useTranslation();
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.clear')} onPress={() => onChange([])} />
      <Button label={t('common.done')} onPress={sheetProps.onClose} />
    </ButtonRow>
  );
  return (
    <Sheet {...sheetProps} fullHeight={options.length > MAX_STATIC_OPTION_COUNT} footer={footer}>
      <OptionList
        options={options}
        renderOption={option => (
          <CheckboxRow
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            checked={values.includes(option.value)}
            onChange={checked =>
              onChange(
                checked ? [...values, option.value] : values.filter(item => item !== option.value),
              )
            }
          />
        )}
      />
    </Sheet>
  );
}

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

function OptionList<Value extends string>(props: OptionListProps<Value>): ReactElement {
  const {t} = useTranslation();
  if (props.options.length > MAX_STATIC_OPTION_COUNT) {
    return <SearchableOptionList {...props} />;
  }
  if (props.options.length === 0) {
    return (
      <AppText color="textSecondary" align="center">
        {t('common.noOptions')}
      </AppText>
    );
  }
  return (
    <View>
      {props.options.map((option, index) => (
        <View key={option.value}>
          {index > 0 && <Divider />}
          {props.renderOption(option)}
        </View>
      ))}
    </View>
  );
}

function SearchableOptionList<Value extends string>({
  options,
  renderOption,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const filterOptions = useMemo(() => createOptionFilter(options), [options]);
  const matches = useMemo(() => filterOptions(query), [filterOptions, query]);
  return (
    <>
      <SearchField
        variant="filled"
        value={query}
        onChangeText={setQuery}
        boxStyle={styles.search}
      />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={matches}
        keyExtractor={option => option.value}
        renderItem={({item}) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common.noMatchTitle')}
            message={t('common.noMatchMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  search: {marginHorizontal: spacing.gutter, marginVertical: spacing.xs},
  list: {paddingHorizontal: spacing.gutter},
}));
