import Check from 'lucide-react-native/icons/check';
import {useState, type ReactElement} from 'react';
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
/** More segments take two columns, since a row of four would wrap as three and one. */
const MAX_SINGLE_ROW_COUNT = 3;
/** The part of the row's width that the segments share equally, whatever their labels. */
const EQUAL_WIDTH_RATIO = 0.85;

/** A few choices in equal columns. Only a long label widens its segment, or wraps the row. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onSelect,
  invalid,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const [groupWidth, setGroupWidth] = useState(0);
  const columnCount = options.length > MAX_SINGLE_ROW_COUNT ? 2 : options.length;
  // Set on the content: a segment's own minWidth would not count when the free width is shared.
  const minWidth = (groupWidth * EQUAL_WIDTH_RATIO) / columnCount;
  const isMultiple = Array.isArray(value);
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      onLayout={event => setGroupWidth(event.nativeEvent.layout.width)}
      style={styles.group}
    >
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
            style={[styles.segment, invalid && styles.invalid, isSelected && styles.selected]}
          >
            <View style={[styles.content, icon && styles.withIcon, {minWidth}]}>
              {icon && <Icon icon={icon} size={ICON_SIZE} color={color} />}
              <AppText variant="label" color={color} align="center" style={styles.label}>
                {option.label}
              </AppText>
            </View>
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
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.inputFill,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    // Reserves the width of the check mark, so that a selection moves no segment.
    paddingHorizontal: spacing.xs + (ICON_SIZE + spacing.xs) / 2,
  },
  withIcon: {paddingHorizontal: spacing.xs},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  invalid: {borderColor: tones.danger.foreground, backgroundColor: tones.danger.background},
  label: {flexShrink: 1},
}));
