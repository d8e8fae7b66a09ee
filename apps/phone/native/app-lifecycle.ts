import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../device/app-lifecycle.ts';

/** iOS reports `inactive` while Control Center, a prompt or a call banner covers the app. */
function isOnScreen(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isOnScreen(AppState.currentState),
  addListener: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(isOnScreen(state));
    });
    return () => subscription.remove();
  },
};
