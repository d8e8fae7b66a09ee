/** The libraries that only report facts about the phone and the build. */
import { randomFillSync } from 'node:crypto';
import type { LinkServerSettings } from '@call-link/phone/config/build-settings.ts';
import type * as TwoWayAudio from '@speechmatics/expo-two-way-audio';
import type * as Application from 'expo-application';
import type Constants from 'expo-constants';
import type * as Crypto from 'expo-crypto';
import type * as Localization from 'expo-localization';
import type { PermissionResponse } from 'expo-modules-core';
import type { Strategy } from 'expo-nearby-connections';
import type { default as BleManager, BleState } from 'react-native-ble-manager';

export function createDeviceLibraries(linkServer: LinkServerSettings) {
  const getGrantedPermission = async () => ({ status: 'granted' }) as PermissionResponse;
  const expoConfig = { name: 'Call Link', slug: 'temporary-call-link', extra: { linkServer } };

  return {
    'expo-constants': { expoConfig } satisfies Partial<typeof Constants>,
    'expo-crypto': { getRandomValues: randomFillSync } satisfies Partial<typeof Crypto>,
    'expo-application': {
      getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
    } satisfies Partial<typeof Application>,
    'expo-localization': {
      getCalendars: () => [
        { timeZone: 'Europe/Berlin', uses24hourClock: true, calendar: null, firstWeekday: null },
      ],
    } satisfies Partial<typeof Localization>,
    '@speechmatics/expo-two-way-audio': {
      getMicrophonePermissionsAsync: getGrantedPermission,
      requestMicrophonePermissionsAsync: getGrantedPermission,
    } satisfies Partial<typeof TwoWayAudio>,
    // No radio can start, because only Nearby Talk may start one. test/nearby covers these.
    'expo-nearby-connections': { Strategy: { P2P_CLUSTER: 1 } satisfies Partial<typeof Strategy> },
    'react-native-ble-manager': {
      BleState: { Unknown: 'unknown' satisfies `${BleState}` },
      ...({
        isStarted: async () => true,
        checkState: async () => 'on' as BleState,
      } satisfies Partial<typeof BleManager>),
    },
    'react-native-multi-ble-peripheral': {},
  };
}
