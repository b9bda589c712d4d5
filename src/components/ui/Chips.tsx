import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** When defined, the chip is a checkbox; otherwise a button. */
  selected?: boolean;
}

export function Chip({label, onPress, icon, selected}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <Pill text={label} icon={icon} isActive={selected === true} />
    </Touchable>
  );
}

interface FilterChipProps extends Omit<ChipProps, 'selected'> {
  /** Display text of the active filter. It replaces `label`. */
  value?: string;
}

/** A chip that opens a sheet. Its accessible name is "label: value" while a filter is active. */
export function FilterChip({label, value, onPress, icon}: FilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      onPress={onPress}
      style={styles.target}
    >
      <Pill text={value || label} icon={icon} isActive={Boolean(value)} hasChevron />
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that extends through the screen's gutters. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

interface PillProps {
  text: string;
  icon?: IconComponent;
  isActive: boolean;
  hasChevron?: boolean;
}

function Pill({text, icon, isActive, hasChevron}: PillProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'text';
  return (
    <View style={[styles.pill, isActive && styles.active]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText variant="bodyStrong" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      {hasChevron && <Icon icon={ChevronDown} size={14} color={color} />}
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, sizes, spacing}) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: 260,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  active: {borderColor: colors.accentBorder, backgroundColor: colors.accentTint},
  text: {flexShrink: 1},
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter},
  rowContent: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
}));
