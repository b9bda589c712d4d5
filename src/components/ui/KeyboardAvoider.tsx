import {createContext, useContext, useEffect, useState, type ReactElement} from 'react';
import {Keyboard, Platform, View, type KeyboardEvent, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** True for a `Screen` inside an overlay, which is already above the keyboard. */
const HasAvoiderContext = createContext(false);

/**
 * Keeps its children above the keyboard. It must end at the bottom edge of the window, which an
 * edge-to-edge Android does not resize. KeyboardAvoidingView ignores a keyboard that is already
 * shown when it mounts, as when a sheet with a focused input opens over another input.
 */
export function KeyboardAvoider({style, ...props}: ViewProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const isNested = useContext(HasAvoiderContext);
  const keyboardHeight = useKeyboardHeight();
  // The children's bottom inset slides under the keyboard. Android's height already excludes it.
  const overlap = Platform.OS === 'ios' ? Math.max(keyboardHeight - bottom, 0) : keyboardHeight;
  const paddingBottom = isNested ? 0 : overlap;
  return (
    <HasAvoiderContext value>
      <View style={[style, {paddingBottom}]} {...props} />
    </HasAvoiderContext>
  );
}

function getCurrentKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(getCurrentKeyboardHeight);

  useEffect(() => {
    function animateToHeight(event: KeyboardEvent, nextHeight: number) {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    }
    // Only iOS sends the `Will` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        animateToHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', event => animateToHeight(event, 0)),
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    // An event can arrive between the first render and this effect.
    setHeight(getCurrentKeyboardHeight());
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}
