/** Apple's privacy manifest: the data that leaves the phone, and why restricted APIs are called. */
import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

const COLLECTED_DATA = [
  // The device's public key and push tokens, and the names of its links, on the link server.
  { type: 'DeviceID', isLinkedToDevice: true },
  { type: 'OtherUserContent', isLinkedToDevice: true },
  // Crashlytics.
  { type: 'CrashData', isLinkedToDevice: false },
  { type: 'OtherDiagnosticData', isLinkedToDevice: false },
];

/** Apple's reason codes for the calls that React Native, SQLite and the Live Activity make. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, isLinkedToDevice }) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToDevice,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
