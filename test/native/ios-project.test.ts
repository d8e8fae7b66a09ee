import plist from 'plist';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { APP_ID } from './support/expo-cli.ts';
import { prebuildProject } from './support/prebuild.ts';

let project;
let info;

const readPlist = (path) => plist.parse(project.readFile(path));

beforeAll(async () => {
  project = await prebuildProject('apps/phone', 'ios');
  info = readPlist('CallLink/Info.plist');
  return project.delete;
});

describe('Info.plist', () => {
  it('allows VoIP pushes, audio and Bluetooth in the background, and nothing else', () => {
    expect(info.UIBackgroundModes.toSorted()).toEqual([
      'audio',
      'bluetooth-central',
      'bluetooth-peripheral',
      'voip',
    ]);
  });

  it('has a usage text for exactly the APIs that the app requests or a library links', () => {
    const requestedKeys = [
      'NSBluetoothAlwaysUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ];
    const linkedKeys = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(new Set(keys)).toEqual(new Set([...requestedKeys, ...linkedKeys]));
  });

  it("keeps no library's default usage text", () => {
    expect(JSON.stringify(info)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('offers Siri no way to place a call', () => {
    expect(info).not.toHaveProperty('NSUserActivityTypes');
  });

  it('adopts the scene life cycle that the iOS 27 SDK requires', () => {
    expect(info).toHaveProperty('UIApplicationSceneManifest');
  });

  it('enables Live Activities', () => {
    expect(info.NSSupportsLiveActivities).toBe(true);
  });

  it('rings for 45 seconds', () => {
    expect(info.ExpoCallKitTelecomIncomingCallTimeout).toBe(45);
  });
});

it('is entitled to pushes and the app group, and to nothing that bypasses Focus', () => {
  expect(readPlist('CallLink/CallLink.entitlements')).toEqual({
    'aps-environment': 'development',
    'com.apple.security.application-groups': [`group.${APP_ID}`],
  });
});

describe('the widget extension', () => {
  it('is a target under the bundle identifier of the app', () => {
    const xcodeProject = project.readFile('CallLink.xcodeproj/project.pbxproj');
    expect(xcodeProject).toContain('com.apple.product-type.app-extension');
    expect(xcodeProject).toContain(`${APP_ID}.widgets`);
  });

  it('hosts the Live Activity', () => {
    expect(project.readFile('ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
  });

  it('shares the app group that holds the layout', () => {
    expect(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual({
      'com.apple.security.application-groups': [`group.${APP_ID}`],
    });
  });
});

it('starts Firebase and then JavaScript at launch, which a VoIP push triggers without a scene', () => {
  expect(project.readFile('CallLink/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*FirebaseApp\.configure\(\)[^}]*initializeReactHost/,
  );
});

it('has a privacy manifest that declares crash data and no tracking', () => {
  expect(readPlist('CallLink/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: expect.arrayContaining([
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
      }),
    ]),
  });
});

it('gives the development build the same entitlements', async () => {
  const developmentProject = await prebuildProject('dev/device', 'ios');
  onTestFinished(developmentProject.delete);
  const path = 'CallLink/CallLink.entitlements';
  expect(developmentProject.readFile(path)).toBe(project.readFile(path));
});
