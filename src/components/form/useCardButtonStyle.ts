import type {ViewStyle} from 'react-native';
import {createStylesHook} from '../../theme';

/** Returns the style that fits two buttons with icons side by side in a field's card. */
export function useCardButtonStyle(): ViewStyle {
  return useStyles().button;
}

const useStyles = createStylesHook(({spacing}) => ({
  button: {flexGrow: 1, flexShrink: 1, minWidth: '40%', gap: 6, paddingHorizontal: spacing.sm},
}));
