import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {createStylesHook, useTheme} from '../../theme';
import {useBottomInset} from './bottomInset';
import {Gradient} from './Gradient';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

interface FloatingButtonProps {
  /** The accessible name, for example "New record". */
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

/** The "+" at the bottom right of its parent. Render it after the list that it floats over. */
export function FloatingButton({label, onPress, icon = Plus}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const {gradients, radii, spacing} = useTheme();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, {bottom}]}>
      <Gradient stops={gradients.summary} direction="diagonal" borderRadius={radii.card} />
      <Icon icon={icon} size={28} color="onPrimary" strokeWidth={2.25} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, sizes, spacing}) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
}));
