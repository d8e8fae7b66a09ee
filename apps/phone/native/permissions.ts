/** Maps each permission of the app to the library that can read and request it. */
import {
  getMicrophonePermissionsAsync,
  requestMicrophonePermissionsAsync,
} from '@speechmatics/expo-two-way-audio';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  PermissionName,
  PermissionStatus,
  SystemPermissions,
} from '../onboarding/permissions.ts';
import { SystemFeatures } from './modules/system-features/system-features.ts';
import { getNearbyPermissionStatus, requestNearbyPermission } from './nearby/nearby-permission.ts';

async function getNotificationStatus(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  // Android 13 reports `denied` before it has ever asked.
  return !granted && canAskAgain ? 'undetermined' : status;
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  switch (name) {
    case 'microphone':
      return (await getMicrophonePermissionsAsync()).status;
    case 'notifications':
      return getNotificationStatus();
    case 'fullScreenCalls':
      if (Platform.OS !== 'android') return 'unsupported';
      return SystemFeatures.canUseFullScreenIntent() ? 'granted' : 'denied';
    case 'liveActivities':
      if (Platform.OS !== 'ios') return 'unsupported';
      return SystemFeatures.areLiveActivitiesEnabled() ? 'granted' : 'denied';
    case 'nearby':
      return getNearbyPermissionStatus();
  }
}

async function openSettingsIfDenied(
  name: PermissionName,
  openSettings: () => Promise<void>,
): Promise<PermissionStatus> {
  const status = await getStatus(name);
  if (status === 'denied') await openSettings();
  return status;
}

async function request(name: PermissionName): Promise<PermissionStatus> {
  switch (name) {
    case 'microphone':
      return (await requestMicrophonePermissionsAsync()).status;
    case 'notifications':
      return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
        .status;
    case 'fullScreenCalls':
      return openSettingsIfDenied(name, () => SystemFeatures.openFullScreenIntentSettings());
    case 'liveActivities':
      return openSettingsIfDenied(name, () => Linking.openSettings());
    case 'nearby':
      return requestNearbyPermission();
  }
}

export const systemPermissions: SystemPermissions = {
  getStatus,
  request,
  openSettings: () => Linking.openSettings(),
};
