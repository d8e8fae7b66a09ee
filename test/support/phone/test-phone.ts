/** A phone in Node: the app's real services on a stand-in `Platform`. It needs no test runner. */
import { randomUUID } from 'node:crypto';
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { DevicePlatform } from '@call-link/core/protocol/api.ts';
import type { Notice } from '@call-link/core/protocol/push.ts';
import { createLocalNotices } from '@call-link/dev-device/local-notices.ts';
import type { PushTokens } from '@call-link/phone/device/push-tokens.ts';
import type { NotificationEvent } from '@call-link/phone/notices/notifications.ts';
import type { PermissionStatuses } from '@call-link/phone/onboarding/permission-service.ts';
import type { PermissionName } from '@call-link/phone/onboarding/permissions.ts';
import type { Platform } from '@call-link/phone/platform.ts';
import type { Services } from '@call-link/phone/services.ts';
import { startServices, type Startup } from '@call-link/phone/startup.ts';
import type { RecordingPushSender } from '../recording-push-sender.ts';
import {
  createAppProcess,
  type AppProcess,
  type Interceptor,
  type Operation,
} from './app-process.ts';
import { createInstantWebRtc } from './instant-webrtc.ts';
import { createLockScreen } from './lock-screen.ts';
import { createPhoneNetwork } from './phone-network.ts';
import { createPhoneStorage } from './phone-storage.ts';
import { createSystemCallUi } from './system-call-ui.ts';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Rejects if the start fails. */
export function waitForServices(startup: Startup) {
  return new Promise<Services>((resolve, reject) => {
    startup.store.subscribe((state) => {
      if (state.status === 'ready') resolve(state.services);
      if (state.status === 'failed') reject(new Error('The app failed to start'));
    });
  });
}

/** Android's one token carries both rings and notices. */
function generateTokens(os: DevicePlatform): PushTokens {
  return os === 'ios'
    ? { pushToken: randomUUID(), voipToken: randomUUID(), apnsEnvironment: 'sandbox' }
    : { pushToken: randomUUID(), voipToken: null, apnsEnvironment: null };
}

/** A push shows on the system's UI but does not launch the app, so a test controls that order. */
export function createTestPhone(
  server: { url: string; push?: RecordingPushSender },
  { hasLocalNotices = false, os = 'ios' as DevicePlatform } = {},
) {
  const lifecycleChanges = createEmitter<boolean>();
  const tokenChanges = createEmitter<void>();
  const interceptorsByName = new Map<string, Interceptor | null>();
  const webRtc = createInstantWebRtc();
  let runningProcess: AppProcess | null = null;
  let isForeground = true;

  const phone = {
    /** Set by `launchApp`. */
    services: null as Services,
    storage: createPhoneStorage(),
    network: createPhoneNetwork(),
    callUi: createSystemCallUi(),
    lockScreen: createLockScreen(() => isForeground),
    microphone: webRtc.microphone,
    /** A permission that has no entry is granted. */
    permissions: {} as PermissionStatuses,
    tokens: generateTokens(os),
    reportedErrors: [] as Error[],
    scheduledNotices: [] as { notice: Notice; dueAt: number }[],
    /** Every operation so far, oldest first. */
    operations: [] as Operation[],

    listOperations: (namePrefix: string) =>
      phone.operations.filter(({ name }) => name.startsWith(namePrefix)),
    /** `name` is an operation's name, or `*` for all. Null removes the interceptor. */
    setInterceptor: (name: string, interceptor: Interceptor | null) =>
      void interceptorsByName.set(name, interceptor),
    interceptOnce: (name: string, interceptor: Interceptor) =>
      phone.setInterceptor(name, (proceed, operation) => {
        phone.setInterceptor(name, null);
        return interceptor(proceed, operation);
      }),
    setForeground: (value: boolean) => {
      isForeground = value;
      lifecycleChanges.emit(value);
    },
    setTokens: (tokens: Partial<PushTokens>) => {
      Object.assign(phone.tokens, tokens);
      tokenChanges.emit();
    },
    /** The app's timers outlive it, so a script that uses a phone ends with `process.exit`. */
    killApp: () => runningProcess?.kill(),
    /** Kills a running app first. `launchEvent` is the tap on a notice that starts it. */
    startApp: (launchEvent?: NotificationEvent) => {
      phone.killApp();
      runningProcess = createAppProcess(interceptOperation);
      return startServices(createPlatform(runningProcess, launchEvent));
    },
    /** Starts the app, and waits until its services are ready. */
    launchApp: async (launchEvent?: NotificationEvent) => {
      phone.services = await waitForServices(phone.startApp(launchEvent));
      return phone.services;
    },
  };

  function interceptOperation(proceed: () => Promise<unknown>, operation: Operation) {
    phone.operations.push(operation);
    const interceptor = interceptorsByName.get(operation.name) ?? interceptorsByName.get('*');
    return interceptor ? interceptor(proceed, operation) : proceed();
  }

  function createPlatform(appProcess: AppProcess, launchEvent?: NotificationEvent) {
    const { wrapEmitter, wrapMethods } = appProcess;
    const getPermission = (name: PermissionName) => phone.permissions[name] ?? 'granted';
    const localNoticeScheduler = wrapMethods('localNotices', {
      replaceSchedule: (entries) => void (phone.scheduledNotices = entries),
    });
    // `sharing` and `TimePicker` are absent, because only screens use them.
    return {
      ...phone.storage.createPlatformParts(appProcess),
      ...phone.network.createPlatformParts(appProcess),
      ...phone.lockScreen.createPlatformParts(appProcess, launchEvent),
      os,
      serverUrl: server.url,
      getTimezone: () => 'Europe/Berlin',
      lifecycle: { isForeground: () => isForeground, addListener: wrapEmitter(lifecycleChanges) },
      pushTokens: {
        addChangeListener: wrapEmitter(tokenChanges),
        ...wrapMethods('pushTokens', {
          getTokens: () => ({ ...phone.tokens }),
          renewTokens: () => phone.setTokens(generateTokens(os)),
        }),
      },
      permissions: wrapMethods('permissions', {
        getStatus: getPermission,
        request: getPermission,
        openSettings: () => {},
      }),
      systemCalls: phone.callUi.createSystemCalls(appProcess),
      webRtc: {
        ...webRtc.platform,
        ...wrapMethods('webRtc', { openMicrophone: webRtc.platform.openMicrophone }),
      },
      localNotices: hasLocalNotices ? createLocalNotices(localNoticeScheduler) : undefined,
      crashReporter: { recordError: (error: Error) => void phone.reportedErrors.push(error) },
      nearby: { radios: [], setKeepAwake: () => {} },
    } as Platform;
  }

  server.push?.addListener((push) => {
    const isRecipient = [phone.tokens.pushToken, phone.tokens.voipToken].includes(
      push.target.token,
    );
    if (!isRecipient || !phone.network.isOnline()) return;
    if (push.kind === 'ring') phone.callUi.showRing(push.ring);
    else if (phone.permissions.notifications !== 'denied') phone.lockScreen.showNotice(push.notice);
  });

  return phone;
}
