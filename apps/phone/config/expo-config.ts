/** The Expo configuration from which the iOS and Android projects are generated. */
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';
import { DARK_COLORS, LIGHT_COLORS } from '../ui/theme.ts';
import { withAnswerIntent } from './answer-intent.ts';
import { withBackgroundLaunch } from './background-launch.ts';
import type { BuildSettings } from './build-settings.ts';
import { withNearbyTalk } from './nearby.ts';
import { PRIVACY_MANIFEST } from './privacy-manifest.ts';

const MICROPHONE_USAGE = 'Callers hear you only after you accept a call. Nothing is recorded.';
const SAVE_PHOTO_USAGE = 'Saves a link’s QR code to your photos when you ask for it.';
// App Store Connect refuses a build without these, because WebRTC and expo-media-library link the APIs.
const CAMERA_USAGE = 'Calls are voice only. The app never uses the camera.';
const READ_PHOTOS_USAGE = 'The app only adds QR codes to your photos, and never reads them.';

/** The libraries declare the other permissions in their own manifests. */
const ANDROID_PERMISSIONS = ['android.permission.MODIFY_AUDIO_SETTINGS'];

/** Declared by a library or by Expo's template, for features that the app does not have. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Declared by ShortcutBadger, a dependency of expo-notifications. The app sets no badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The call library registers Siri's "start a call" intents, but the app places no calls. */
function withoutCallIntents(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (infoPlistConfig) => {
    delete infoPlistConfig.modResults.NSUserActivityTypes;
    return infoPlistConfig;
  });
}

function listPlugins({ appId }: BuildSettings, assetDirectory: string): ExpoConfig['plugins'] {
  return [
    [
      'expo-build-properties',
      {
        // The call library's full-screen activity needs Android 8.1.
        android: { minSdkVersion: 27 },
        ios: {
          // Firebase needs frameworks, and these three pods fail to compile as one.
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics', 'op-sqlite'],
          // The inspector takes over requests before their pins are checked.
          networkInspector: false,
          // See background-launch.ts.
          enableSceneSupport: true,
        },
      },
    ],
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-callkit-telecom',
      {
        microphonePermission: MICROPHONE_USAGE,
        cameraPermission: CAMERA_USAGE,
        incomingCallTimeout: RING_TIMEOUT_MS / 1000,
      },
    ],
    [
      'expo-notifications',
      { icon: `${assetDirectory}/notification-icon.png`, color: LIGHT_COLORS.accentSolid },
    ],
    ['expo-widgets', { bundleIdentifier: `${appId}.widgets`, groupIdentifier: `group.${appId}` }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-media-library',
      {
        photosPermission: READ_PHOTOS_USAGE,
        savePhotosPermission: SAVE_PHOTO_USAGE,
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: LIGHT_COLORS.background,
        dark: { backgroundColor: DARK_COLORS.background },
      },
    ],
  ];
}

/** `assetDirectory` is the path of apps/phone/assets, relative to the Expo project. */
export function createExpoConfig(settings: BuildSettings, assetDirectory: string): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Call Link',
    slug: 'temporary-call-link',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: LIGHT_COLORS.accentSolid,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: settings.appId,
      appleTeamId: settings.appleTeamId,
      buildNumber: String(settings.buildNumber),
      googleServicesFile: settings.googleServicesPlist,
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: settings.appId,
      versionCode: settings.buildNumber,
      googleServicesFile: settings.googleServicesJson,
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: LIGHT_COLORS.accentSolid,
      },
    },
    plugins: listPlugins(settings, assetDirectory),
    extra: { linkServer: settings.linkServer, eas: { projectId: settings.easProjectId } },
  };
  return withNearbyTalk(withAnswerIntent(withBackgroundLaunch(withoutCallIntents(config))));
}
