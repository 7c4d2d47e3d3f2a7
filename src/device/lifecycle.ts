import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { Lifecycle } from '../ports/lifecycle';

export const lifecycle: Lifecycle = {
  // iOS is `inactive` under a permission prompt or Control Centre, and keeps running.
  isInForeground: () => AppState.currentState !== 'background',
  addBackgroundListener(listener) {
    AppState.addEventListener('change', (state) => {
      if (state === 'background') listener();
    });
  },
  addMemoryWarningListener(listener) {
    AppState.addEventListener('memoryWarning', listener);
  },
  setKeepAwake(isEnabled) {
    // Android rejects while the app has no activity, and then there is no screen to keep on.
    (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(() => undefined);
  },
};
