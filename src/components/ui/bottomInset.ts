import {createContext, useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme';

/** True for content above a tab bar or footer, which already clears the home indicator. */
export const HasBottomBarContext = createContext(false);

/** Returns the space that content must leave below itself to clear the home indicator. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return useContext(HasBottomBarContext) ? 0 : bottom;
}

/** Returns the `contentContainerStyle` of a full-screen list: gutters and bottom clearance. */
export function useListContentStyle({hasFloatingButton = false} = {}): ViewStyle {
  const {sizes, spacing} = useTheme();
  const buttonClearance = hasFloatingButton ? sizes.floatingButton + spacing.sm : 0;
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: useBottomInset() + buttonClearance + spacing.xxl,
  };
}
