/** Grants each request without a prompt, unless that permission's switch denies it. */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type {
  PermissionName,
  PermissionStatus,
  SystemPermissions,
} from '@call-link/phone/onboarding/permissions.ts';
import { createPersistentStore } from '../system/persistent-store.ts';
import { switches, type SwitchName } from '../system/switches.ts';

export const PERMISSION_SWITCHES: Record<PermissionName, SwitchName> = {
  microphone: 'isMicrophoneDenied',
  notifications: 'isNotificationsDenied',
  fullScreenCalls: 'isFullScreenCallsDenied',
  liveActivities: 'isLiveActivitiesDenied',
  nearby: 'isNearbyDenied',
};

const requestedPermissions = createPersistentStore<Record<PermissionName, boolean>>(
  'requested-permissions',
  // The last two have no prompt on a phone: they are on until the owner turns them off.
  {
    microphone: false,
    notifications: false,
    nearby: false,
    fullScreenCalls: true,
    liveActivities: true,
  },
);

/** Fires when the app opens the system settings, which here are the permission switches. */
export const settingsRequests = createEmitter<void>();

export function getPermissionStatus(name: PermissionName): PermissionStatus {
  const currentSwitches = switches.getState();
  const unsupportedName = currentSwitches.isAndroid ? 'liveActivities' : 'fullScreenCalls';
  if (name === unsupportedName) return 'unsupported';
  if (currentSwitches[PERMISSION_SWITCHES[name]]) return 'denied';
  return requestedPermissions.getState()[name] ? 'granted' : 'undetermined';
}

export const permissions: SystemPermissions = {
  getStatus: (name) => Promise.resolve(getPermissionStatus(name)),
  request: (name) => {
    requestedPermissions.setState({ [name]: true });
    return Promise.resolve(getPermissionStatus(name));
  },
  openSettings: () => Promise.resolve(settingsRequests.emit()),
};
