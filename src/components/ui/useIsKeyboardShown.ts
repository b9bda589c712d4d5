import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

export function useIsKeyboardShown(): boolean {
  const [isShown, setIsShown] = useState(Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isShown;
}
