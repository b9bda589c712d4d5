import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Announces `message` when it changes, unless another screen covers this one. It replaces
 * `aria-live`, which `Text` and iOS ignore.
 */
export function useChangeAnnouncement(message: string): void {
  const navigation = useContext(NavigationContext);
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message, navigation]);
}
