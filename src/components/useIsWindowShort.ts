import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** In a short window, a screen omits secondary content to keep its main content in view. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
