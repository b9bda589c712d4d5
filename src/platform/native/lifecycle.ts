import {AppState} from 'react-native';
import type {AppLifecycle} from '../services';

export const lifecycle: AppLifecycle = {
  // iOS is `inactive` under a permission prompt or a call banner, and the app keeps running.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
