import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';
import {useIsKeyboardShown} from './useIsKeyboardShown';

interface TabBarProps<Key extends string> {
  tabs: readonly {key: Key; label: string; icon: IconComponent}[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

const MIN_LABELED_TAB_WIDTH = 60;
const MAX_LABEL_SCALE = 1.3;

/** Labels every tab when the labels fit, and only the selected tab when they do not. */
export function TabBar<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {width, fontScale} = useWindowDimensions();
  const hasRoomForLabels =
    width / tabs.length >= MIN_LABELED_TAB_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE);
  if (useIsKeyboardShown()) {
    // A search needs the space more than the tabs do.
    return <View style={{height: bottom}} />;
  }
  return (
    <View style={[styles.bar, {paddingBottom: bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({key, label, icon}) => {
          const isSelected = key === selectedKey;
          const color = isSelected ? 'accent' : 'text';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon icon={icon} size={22} color={color} strokeWidth={isSelected ? 2.1 : 1.75} />
              </View>
              {(hasRoomForLabels || isSelected) && (
                <AppText
                  variant={isSelected ? 'captionStrong' : 'caption'}
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                  style={styles.label}
                >
                  {label}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, sizes, spacing}) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    boxShadow: shadows.raised,
  },
  tabs: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  indicator: {
    width: sizes.touchTarget,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  label: {letterSpacing: -0.2},
  selectedIndicator: {backgroundColor: colors.accentTint},
}));
