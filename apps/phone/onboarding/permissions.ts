export const PERMISSION_NAMES = [
  'microphone',
  'notifications',
  /** Android only: a ring may take over the Lock Screen. */
  'fullScreenCalls',
  /** iOS only. */
  'liveActivities',
  /** Local network and Bluetooth. */
  'nearby',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `unsupported` means that this operating system has no such permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface SystemPermissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt, or opens the settings page of a permission that has no prompt. */
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
