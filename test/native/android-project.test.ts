import { existsSync } from 'node:fs';
import { join } from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { beforeAll, expect, it } from 'vitest';
import { APP_ID, PHONE_DIRECTORY, runAutolinking } from './support/expo-cli.ts';
import { prebuildProject } from './support/prebuild.ts';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

let project;
/** The app's manifest first, then that of each linked library. */
let manifests;

async function listLibraryManifestPaths() {
  const { modules } = await runAutolinking(PHONE_DIRECTORY, 'resolve', 'android');
  const { dependencies } = await runAutolinking(PHONE_DIRECTORY, 'react-native-config', 'android');
  return [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ]
    .map((library) => join(library.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

const getName = (element) => element.$['android:name'];
const isRemoval = (element) => element.$['tools:node'] === 'remove';

/** Applies `tools:node="remove"` as Gradle's manifest merger does. A library may omit its package. */
function mergeElements(selectElements) {
  const removedNames = (selectElements(manifests[0]) ?? []).filter(isRemoval).map(getName);
  return manifests
    .flatMap((manifest) => selectElements(manifest) ?? [])
    .filter((element) => !removedNames.some((name) => name.endsWith(getName(element))));
}

const listServices = () => mergeElements((manifest) => manifest.application?.[0].service);

beforeAll(async () => {
  project = await prebuildProject('apps/phone', 'android');
  const paths = [
    project.resolvePath('app/src/main/AndroidManifest.xml'),
    ...(await listLibraryManifestPaths()),
  ];
  manifests = await Promise.all(
    paths.map(async (path) => (await readAndroidManifestAsync(path)).manifest),
  );
  return project.delete;
});

it('declares exactly the permissions that a feature uses, and none for Do Not Disturb', () => {
  const permissionsByFeature = {
    server: ['INTERNET', 'ACCESS_NETWORK_STATE'],
    ring: [
      'MANAGE_OWN_CALLS',
      'POST_NOTIFICATIONS',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ],
    voice: [
      'RECORD_AUDIO',
      'MODIFY_AUDIO_SETTINGS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'FOREGROUND_SERVICE_PHONE_CALL',
    ],
    saveImage: ['WRITE_EXTERNAL_STORAGE'],
    nearbyTalk: [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_STATE',
      'NEARBY_WIFI_DEVICES',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
    ],
  };
  const declaredNames = mergeElements((manifest) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]).map((element) => getName(element).replace('android.permission.', ''));

  expect(new Set(declaredNames)).toEqual(new Set(Object.values(permissionsByFeature).flat()));
});

// The manifest that declares them is in a Maven artifact, which the merge above cannot read.
it("removes the biometric permissions of expo-secure-store's dependency", () => {
  expect(manifests[0]['uses-permission'].filter(isRemoval).map(getName)).toEqual(
    expect.arrayContaining([
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ]),
  );
});

it("delivers every FCM message to the call library's service", () => {
  const messagingServices = listServices().filter((service) =>
    JSON.stringify(service).includes('com.google.firebase.MESSAGING_EVENT'),
  );
  expect(messagingServices.map(getName)).toEqual([
    'expo.modules.callkittelecom.services.ExpoCallKitTelecomMessagingService',
  ]);
});

it('declares the service that keeps JavaScript and the microphone running in a call', () => {
  const service = listServices().find((element) => getName(element).endsWith('.CallTaskService'));
  expect(service.$).toMatchObject({
    'android:exported': 'false',
    'android:foregroundServiceType': 'phoneCall|microphone',
  });
});

it('declares the receiver that marks a countdown as expired, for no other app', () => {
  const receivers = mergeElements((manifest) => manifest.application?.[0].receiver);
  const receiver = receivers.find((element) =>
    getName(element).endsWith('.CountdownExpiryReceiver'),
  );
  expect(receiver.$['android:exported']).toBe('false');
});

it('keeps an Answer intent that reaches the main activity before JavaScript has started', () => {
  const activityPath = `app/src/main/java/${APP_ID.replaceAll('.', '/')}/MainActivity.kt`;
  expect(project.readFile(activityPath)).toMatch(
    /ReactActivity\(\) \{\s*override fun onNewIntent[^}]*setIntent\(intent\)\s*super\.onNewIntent/,
  );
});

it('allows no backups', () => {
  expect(manifests[0].application[0].$['android:allowBackup']).toBe('false');
});

it('allows no cleartext traffic', () => {
  expect(manifests[0].application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

it('applies the Gradle plugins of FCM and Crashlytics', () => {
  const buildScript = project.readFile('app/build.gradle');
  expect(buildScript).toContain('com.google.gms.google-services');
  expect(buildScript).toContain('com.google.firebase.crashlytics');
});

it('generates the icon that countdown notifications look up by name', () => {
  const iconPath = project.resolvePath('app/src/main/res/drawable-xhdpi/notification_icon.png');
  expect(existsSync(iconPath)).toBe(true);
});
