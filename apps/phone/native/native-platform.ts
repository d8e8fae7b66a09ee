/** Assembles the real adapters of an iPhone or an Android phone. */
import { createSocketOpener } from '@call-link/core/call/webrtc/web-socket.ts';
import Constants from 'expo-constants';
import { getCalendars } from 'expo-localization';
import { Platform as ReactNativePlatform } from 'react-native';
import type { LinkServerSettings } from '../config/build-settings.ts';
import type { CrashReporter } from '../monitoring/crash-reporter.ts';
import type { Platform } from '../platform.ts';
import { appLifecycle } from './app-lifecycle.ts';
import { reserveCallCleanupTime } from './calls/call-cleanup-time.ts';
import { connectCallKitAudio } from './calls/callkit-audio.ts';
import { registerCallTask } from './calls/call-task.ts';
import { connectProximitySensor } from './calls/proximity-sensor.ts';
import { createSystemCalls } from './calls/system-calls.ts';
import { nativeWebRtc } from './calls/webrtc.ts';
import { countdownNotifications } from './live-activity/countdown-notifications.ts';
import { createIosLiveActivities } from './live-activity/ios-live-activities.ts';
import { createNativeNearbyPlatform } from './nearby/nearby-platform.ts';
import { networkMonitor } from './network/network-monitor.ts';
import { createPinnedHttpClient } from './network/pinned-http-client.ts';
import { createNotifications } from './notices/notifications.ts';
import { createPushTokenSource } from './notices/push-tokens.ts';
import { systemPermissions } from './permissions.ts';
import { sharing } from './sharing.ts';
import { secretStore } from './storage/secret-store.ts';
import { createSqliteFile } from './storage/sqlite-file.ts';
import { AndroidTimePicker, IosTimePicker } from './time-picker.tsx';

export function createNativePlatform({
  crashReporter,
}: {
  crashReporter: CrashReporter;
}): Platform {
  // app.config.ts has validated these at build time.
  const linkServer = Constants.expoConfig?.extra?.linkServer as LinkServerSettings;
  const isIos = ReactNativePlatform.OS === 'ios';

  if (isIos) {
    connectCallKitAudio();
    reserveCallCleanupTime();
  } else {
    registerCallTask();
    connectProximitySensor();
  }

  return {
    os: isIos ? 'ios' : 'android',
    serverUrl: linkServer.url,
    // Hermes caches the zone of `Intl`, which is then wrong after a journey.
    getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
    http: createPinnedHttpClient(linkServer),
    openSocket: createSocketOpener(WebSocket),
    network: networkMonitor,
    lifecycle: appLifecycle,
    sqliteFile: createSqliteFile(),
    secrets: secretStore,
    pushTokens: createPushTokenSource(),
    permissions: systemPermissions,
    systemCalls: createSystemCalls(),
    webRtc: nativeWebRtc,
    notifications: createNotifications(),
    liveActivities: isIos ? createIosLiveActivities() : countdownNotifications,
    sharing,
    TimePicker: isIos ? IosTimePicker : AndroidTimePicker,
    crashReporter,
    nearby: createNativeNearbyPlatform(),
  };
}
