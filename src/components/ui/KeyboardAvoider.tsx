import type {ReactElement} from 'react';
import {KeyboardAvoidingView, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Keeps its children above the keyboard. It must start at the top edge of the window. */
export function KeyboardAvoider(props: ViewProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window is not resized for the keyboard, so it needs padding too.
      behavior="padding"
      // The children's home indicator clearance can slide under the keyboard.
      keyboardVerticalOffset={-bottom}
      {...props}
    />
  );
}
