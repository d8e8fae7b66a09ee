import type { OpenSocket, WebRtcPlatform } from '@call-link/core/call/webrtc/platform.ts';
import type { DevicePlatform } from '@call-link/core/protocol/api.ts';
import type { HttpClient, NetworkMonitor } from './api/network.ts';
import type { SystemCalls } from './calls/system-calls.ts';
import type { AppLifecycle } from './device/app-lifecycle.ts';
import type { PushTokenSource } from './device/push-tokens.ts';
import type { TimePicker } from './links/time-picker.ts';
import type { LiveActivities } from './live-activity/live-activities.ts';
import type { CrashReporter } from './monitoring/crash-reporter.ts';
import type { NearbyPlatform } from './nearby/platform.ts';
import type { LocalNotices } from './notices/local-notices.ts';
import type { Notifications } from './notices/notifications.ts';
import type { SystemPermissions } from './onboarding/permissions.ts';
import type { Sharing } from './share/sharing.ts';
import type { SecretStore } from './storage/secret-store.ts';
import type { SqliteFile } from './storage/sqlite.ts';

/** Everything that the app needs from the device. An entry point hands it to `startApp`. */
export interface Platform {
  os: DevicePlatform;
  /** The link server's origin, without a trailing slash. */
  serverUrl: string;
  /** Returns the phone's IANA time zone. */
  getTimezone(): string;
  http: HttpClient;
  openSocket: OpenSocket;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  sqliteFile: SqliteFile;
  secrets: SecretStore;
  pushTokens: PushTokenSource;
  permissions: SystemPermissions;
  systemCalls: SystemCalls;
  webRtc: WebRtcPlatform;
  notifications: Notifications;
  /** Absent in production, where the server sends every notice. */
  localNotices?: LocalNotices;
  liveActivities: LiveActivities;
  sharing: Sharing;
  TimePicker: TimePicker;
  crashReporter: CrashReporter;
  nearby: NearbyPlatform;
}
