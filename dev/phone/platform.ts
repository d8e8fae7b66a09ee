import type { Platform } from '@call-link/phone/platform.ts';
import { config, getStorageKey } from './config.ts';
import { createDevNearbyPlatform } from './nearby/nearby-platform.ts';
import { createIndexedDbJournal } from './stand-ins/indexed-db-journal.ts';
import { lifecycle } from './stand-ins/lifecycle.ts';
import { liveActivities } from './stand-ins/live-activities.ts';
import { openMicrophone, webRtc } from './stand-ins/media.ts';
import { http, network, openSocket } from './stand-ins/network.ts';
import { notifications } from './stand-ins/notifications.ts';
import { permissions } from './stand-ins/permissions.ts';
import { pushTokens } from './stand-ins/push-tokens.ts';
import { secrets } from './stand-ins/secret-store.ts';
import { sharing } from './stand-ins/sharing.ts';
import { createSqliteFile } from './stand-ins/sqlite-file.ts';
import { systemCalls } from './stand-ins/system-calls.ts';
import { TimePicker } from './stand-ins/time-picker.tsx';
import { switches } from './system/switches.ts';

/** Assembles a browser stand-in for every part of the device. */
export function createDevPlatform(): Platform {
  return {
    os: switches.getState().isAndroid ? 'android' : 'ios',
    serverUrl: config.serverUrl,
    getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    http,
    openSocket,
    network,
    lifecycle,
    sqliteFile: createSqliteFile(createIndexedDbJournal(getStorageKey('sqlite'))),
    secrets,
    pushTokens,
    permissions,
    systemCalls,
    webRtc,
    notifications,
    liveActivities,
    sharing,
    TimePicker,
    crashReporter: { recordError: (error) => console.warn('Crash report:', error) },
    nearby: createDevNearbyPlatform({ hubUrl: config.nearbyHubUrl, switches, openMicrophone }),
  };
}
