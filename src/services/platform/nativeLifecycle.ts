import { AppState } from 'react-native';

import type { Lifecycle } from './lifecycle';

/** iOS reports "inactive" under a system prompt. The app keeps running, so that is foreground. */
export const nativeLifecycle: Lifecycle = {
  isInForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
