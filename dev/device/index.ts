/** The entry of the development build: the real adapters, and expiry notices without a push service. */
import '@call-link/phone/native/install-globals.ts';
import { createNativePlatform } from '@call-link/phone/native/native-platform.ts';
import { startApp } from '@call-link/phone/start-app.tsx';
import { registerRootComponent } from 'expo';
import { localNoticeScheduler } from './local-notice-scheduler.ts';
import { createLocalNotices } from './local-notices.ts';

// Crashlytics is off in a debug build, and its handlers would hide error messages from LogBox.
const platform = createNativePlatform({ crashReporter: { recordError: console.error } });

registerRootComponent(
  startApp({ ...platform, localNotices: createLocalNotices(localNoticeScheduler) }),
);
