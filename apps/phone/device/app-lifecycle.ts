import type { Unsubscribe } from '@call-link/core/call/transport.ts';

/** The app is in the foreground when it is on screen and the phone is unlocked. */
export interface AppLifecycle {
  isForeground(): boolean;
  addListener(listener: (isForeground: boolean) => void): Unsubscribe;
}
