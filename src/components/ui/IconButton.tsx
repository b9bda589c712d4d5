import type {ReactElement} from 'react';
import {createStylesHook, type ColorName, type Tone} from '../../theme';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

type IconButtonVariant = 'raised' | 'plain' | 'tinted' | 'onMedia';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /**
   * `raised` sits on the page, `plain` inside a card or input, `tinted` beside a filled button,
   * `onMedia` over a photo or map.
   */
  variant?: IconButtonVariant;
  tone?: Tone;
  disabled?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  raised: 'heading',
  plain: 'textSecondary',
  tinted: 'accent',
  onMedia: 'onMedia',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  tone,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} size={22} color={ICON_COLORS[variant]} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, sizes}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  raised: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: shadows.card,
  },
  plain: {},
  tinted: {backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentBorder},
  onMedia: {backgroundColor: colors.mediaScrim},
}));
