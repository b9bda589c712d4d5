import {Children, type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator, View, type StyleProp, type ViewStyle} from 'react-native';
import {createStylesHook, useTheme, type ColorName, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'text' | 'destructive' | 'dangerTinted';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is the main action of a screen. */
  size?: 'regular' | 'large';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons have the same label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, {color?: ColorName; tone?: Tone}> = {
  primary: {color: 'onPrimary'},
  secondary: {color: 'heading'},
  tinted: {color: 'accent'},
  text: {color: 'accent'},
  destructive: {color: 'onPrimary'},
  dangerTinted: {tone: 'danger'},
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const content = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        size === 'large' && styles.large,
        size === 'large' && variant === 'primary' && styles.elevated,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content.color ?? 'text']} />}
      {icon && !loading && <Icon icon={icon} strokeWidth={2} {...content} />}
      <AppText
        variant={variant === 'text' ? 'label' : 'cardTitle'}
        align="center"
        style={styles.label}
        {...content}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const useStyles = createStylesHook(({colors, tones, radii, shadows, sizes, spacing}) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: {minHeight: sizes.mainButton, borderRadius: radii.button},
  elevated: {boxShadow: shadows.primary},
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.primary},
  secondary: {
    backgroundColor: tones.neutral.background,
    borderColor: tones.neutral.border,
  },
  tinted: {backgroundColor: colors.accentTint, borderColor: colors.accentBorder},
  text: {paddingHorizontal: spacing.sm},
  destructive: {backgroundColor: colors.destructive},
  dangerTinted: {
    backgroundColor: tones.danger.background,
    borderColor: tones.danger.border,
  },
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  rowItem: {flexGrow: 1, flexShrink: 1, minWidth: '40%'},
}));
