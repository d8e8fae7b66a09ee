/** The conditions that a developer can put the phone in. All off is an unlocked, working iPhone. */
import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import { createPersistentStore } from './persistent-store.ts';

const INITIAL_SWITCHES = {
  isLocked: false,
  isAppKilled: false,
  isFocusOn: false,
  isAndroid: false,
  isOffline: false,
  isPushTokenRefused: false,
  isBluetoothOff: false,
  isOutOfRange: false,
  isMicrophoneDenied: false,
  isNotificationsDenied: false,
  isLiveActivitiesDenied: false,
  isFullScreenCallsDenied: false,
  isNearbyDenied: false,
  isPhotosDenied: false,
};

export type Switches = typeof INITIAL_SWITCHES;
export type SwitchName = keyof Switches;

export const switches = createPersistentStore('switches', INITIAL_SWITCHES);

export function addSwitchListener(
  name: SwitchName,
  listener: (isOn: boolean) => void,
): Unsubscribe {
  return switches.subscribe((current, previous) => {
    if (current[name] !== previous[name]) listener(current[name]);
  });
}

/** Unlocks the phone, and starts the app if it was killed. */
export function openApp(): void {
  switches.setState({ isLocked: false, isAppKilled: false });
}
