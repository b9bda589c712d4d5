import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** Secondary text in option sheets, which search it too. */
  description?: string;
  icon?: IconComponent;
}

interface SegmentsProps<Value extends string> {
  /** The accessible name of the group. Wrap the control in `Field` for a visible label. */
  label: string;
  options: readonly Option<Value>[];
  /** An array makes the segments checkboxes instead of radio buttons. */
  value: Value | readonly Value[] | null | undefined;
  /** Called with the pressed option, also when it is already selected. */
  onSelect: (value: Value) => void;
  invalid?: boolean;
}

const ICON_SIZE = 16;

/** Up to four choices side by side. They wrap when their labels do not fit. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onSelect,
  invalid,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
        const icon = option.icon ?? (isSelected ? Check : undefined);
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onSelect(option.value)}
            style={[
              styles.segment,
              {minWidth: `${Math.floor(88 / options.length)}%`},
              icon && styles.withIcon,
              invalid && styles.invalid,
              isSelected && styles.selected,
            ]}
          >
            {icon && <Icon icon={icon} size={ICON_SIZE} color={color} />}
            <AppText variant="label" color={color} align="center" style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, sizes, spacing, tones}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    // Reserves the width of the check mark, so that a selection moves no segment.
    paddingHorizontal: spacing.xs + (ICON_SIZE + spacing.xs) / 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.inputFill,
  },
  withIcon: {paddingHorizontal: spacing.xs},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  invalid: {borderColor: tones.danger.foreground, backgroundColor: tones.danger.background},
  label: {flexShrink: 1},
}));
