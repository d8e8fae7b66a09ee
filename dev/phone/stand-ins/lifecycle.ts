import type { AppLifecycle } from '@call-link/phone/device/app-lifecycle.ts';
import { switches } from '../system/switches.ts';
import { PERMISSION_SWITCHES } from './permissions.ts';

export const lifecycle: AppLifecycle = {
  isForeground: () => !switches.getState().isLocked,
  addListener: (listener) =>
    switches.subscribe((current, previous) => {
      const hasPermissionChanged = Object.values(PERMISSION_SWITCHES).some(
        (name) => current[name] !== previous[name],
      );
      if (current.isLocked !== previous.isLocked) {
        listener(!current.isLocked);
      } else if (hasPermissionChanged && !current.isLocked) {
        // On a phone the owner leaves the app for the system settings, and then returns.
        listener(false);
        listener(true);
      }
    }),
};
