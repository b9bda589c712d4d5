import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {Option} from './Segments';
import {Touchable} from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  label: string;
  tabs: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** Switches between the views of one screen. It goes directly below the `TopBar`. */
export function SegmentedTabs<Value extends string>({
  label,
  tabs,
  value,
  onSelect,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={tab.label}
            onPress={() => onSelect(tab.value)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              {tab.icon && <Icon icon={tab.icon} size={16} color={color} />}
              <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
                {tab.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({isDark, colors, radii, shadows, sizes, spacing}) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.divider,
  },
  tab: {flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs},
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.input,
  },
  selected: {backgroundColor: isDark ? colors.accentTint : colors.surface, boxShadow: shadows.card},
  label: {flexShrink: 1},
}));
