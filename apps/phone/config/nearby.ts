/**
 * What the radios of Nearby Talk need in Info.plist and the Android manifest. The libraries' own
 * plugins omit the UDP service that Multipeer browses, and ask for location on every Android version.
 */
import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const INFO_PLIST = {
  // expo-nearby-connections takes its service type from the first entry.
  NSBonjourServices: ['_call-link-talk._tcp', '_call-link-talk._udp'],
  NSLocalNetworkUsageDescription:
    'Nearby Talk uses Wi-Fi to find and talk to phones near you, without the internet.',
  NSBluetoothAlwaysUsageDescription:
    'Nearby Talk uses Bluetooth to find and talk to phones near you, without the internet.',
};

/** For a talk on a locked iPhone. The call library adds `audio`, which keeps the app running. */
const BACKGROUND_MODES = ['bluetooth-central', 'bluetooth-peripheral'];

const UP_TO_ANDROID_11 = { 'android:maxSdkVersion': '30' };
const UP_TO_ANDROID_12 = { 'android:maxSdkVersion': '32' };
const NEVER_FOR_LOCATION = { 'android:usesPermissionFlags': 'neverForLocation' };

const ANDROID_PERMISSIONS = {
  ACCESS_WIFI_STATE: {},
  CHANGE_WIFI_STATE: {},
  NEARBY_WIFI_DEVICES: NEVER_FOR_LOCATION,
  BLUETOOTH: UP_TO_ANDROID_11,
  BLUETOOTH_ADMIN: UP_TO_ANDROID_11,
  BLUETOOTH_ADVERTISE: {},
  BLUETOOTH_CONNECT: {},
  BLUETOOTH_SCAN: NEVER_FOR_LOCATION,
  // Older versions treat any scan as access to the location.
  ACCESS_COARSE_LOCATION: UP_TO_ANDROID_12,
  ACCESS_FINE_LOCATION: UP_TO_ANDROID_12,
};

const withNearbyInfoPlist: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    const backgroundModes = new Set([...(infoPlist.UIBackgroundModes ?? []), ...BACKGROUND_MODES]);
    Object.assign(infoPlist, INFO_PLIST, { UIBackgroundModes: [...backgroundModes] });
    return plistConfig;
  });

const withNearbyPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    for (const [shortName, attributes] of Object.entries(ANDROID_PERMISSIONS)) {
      const name = `android.permission.${shortName}`;
      const others = (manifest['uses-permission'] ?? []).filter(
        (permission) => permission.$['android:name'] !== name,
      );
      // `replace` overrides the unrestricted declarations in the libraries' manifests.
      const permission = { $: { 'android:name': name, 'tools:node': 'replace', ...attributes } };
      manifest['uses-permission'] = [...others, permission];
    }
    return manifestConfig;
  });

export const withNearbyTalk: ConfigPlugin = (config) =>
  withNearbyPermissions(withNearbyInfoPlist(config));
