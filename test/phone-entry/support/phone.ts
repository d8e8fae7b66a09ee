/** A phone whose system state persists while the production entry is launched and killed. */
import { setMaxListeners } from 'node:events';
import * as nodeTimers from 'node:timers';
import { jest } from '@jest/globals';
import type { AppProcess } from '../mocks/app-process.ts';
import { createCallLibraryMock } from '../mocks/call-library.ts';
import { createCrashlyticsModuleMock } from '../mocks/crashlytics-module.ts';
import { createDeviceLibraries } from '../mocks/device.ts';
import { createNetworkMock } from '../mocks/network.ts';
import { createNotificationsMock } from '../mocks/notifications.ts';
import { createSharingMock } from '../mocks/sharing.ts';
import { createKeychainMock, createSqliteMock } from '../mocks/storage.ts';
import { createSystemFeaturesMock } from '../mocks/system-features.ts';
import { createWebRtcModuleMock } from '../mocks/webrtc-module.ts';
import { PUBLIC_URL } from './link-server.ts';

/** Babel replaces this variable with the platform of the Jest project. */
export const OS = process.env.EXPO_OS as AppProcess['os'];
export const PINS = [`${'A'.repeat(43)}=`, `${'B'.repeat(43)}=`];

/** The picker library requires these at import. */
const ANDROID_PICKER_MODULES = [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
];

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A killed app runs no more timers. */
function bindTimersToProcess({ signal }: AppProcess) {
  for (const name of ['setTimeout', 'setInterval']) {
    globalThis[name] = (...args) => {
      const timer = nodeTimers[name](...args).unref();
      signal.addEventListener('abort', () => nodeTimers.clearTimeout(timer));
      return timer;
    };
  }
}

/** Without `serverUrl`, no request is ever answered. */
export async function createPhone(serverUrl?: string) {
  const system = {
    calls: createCallLibraryMock(OS),
    crashlytics: createCrashlyticsModuleMock(),
    features: createSystemFeaturesMock(),
    keychain: createKeychainMock(),
    notifications: createNotificationsMock(),
    sharing: createSharingMock(),
    sqlite: await createSqliteMock(),
  };
  let processController = new AbortController();

  function mockLibraries(process: AppProcess, network: ReturnType<typeof createNetworkMock>) {
    const libraries = {
      ...createDeviceLibraries({ url: PUBLIC_URL, pins: PINS }),
      ...system.sharing.libraries,
      '@op-engineering/op-sqlite': system.sqlite.createLibrary(process),
      'expo-callkit-telecom': {
        ...system.calls.createLibrary(process),
        ...system.notifications.createVoipLibrary(process),
      },
      'expo-network': network.networkLibrary,
      'expo-notifications': system.notifications.createLibrary(process),
      'expo-secure-store': system.keychain.library,
      'expo-widgets': system.features.widgetsLibrary,
      'react-native-ssl-public-key-pinning': network.pinningLibrary,
    };
    for (const [name, library] of Object.entries(libraries)) jest.doMock(name, () => library);
    jest.doMock(
      'react-native-safe-area-context',
      () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
    );
  }

  /** Starts a JavaScript runtime with its native modules, and loads none of the app. */
  function startRuntime(appState = 'active') {
    processController.abort();
    processController = new AbortController();
    const process = { os: OS, signal: processController.signal };
    setMaxListeners(Infinity, process.signal);
    jest.resetModules();
    // As in a release bundle.
    globalThis.__DEV__ = false;
    bindTimersToProcess(process);

    const network = createNetworkMock(process, { public: PUBLIC_URL, loopback: serverUrl });
    mockLibraries(process, network);
    const { AppState, DeviceEventEmitter, NativeModules } = jest.requireActual('react-native');
    const webRtc = createWebRtcModuleMock((name, event) => DeviceEventEmitter.emit(name, event));
    Object.assign(NativeModules, system.crashlytics.nativeModules, {
      WebRTCModule: webRtc.nativeModule,
      PermissionsAndroid: {
        checkPermission: async () => true,
        requestPermission: async () => 'granted',
      },
    });
    for (const name of ANDROID_PICKER_MODULES) NativeModules[name] = {};
    Object.assign(globalThis.expo.modules, { SystemFeatures: system.features.nativeModule });
    AppState.currentState = appState;

    const hermes = { enablePromiseRejectionTracker: jest.fn() };
    Object.assign(globalThis, network.globals, { HermesInternal: hermes });
    // Stands in for React Native's handler, which would raise a native exception.
    const defaultErrorHandler = jest.fn();
    ErrorUtils.setGlobalHandler(defaultErrorHandler);

    return { network, webRtc, hermes, defaultErrorHandler };
  }

  function launchApp(appState = 'active') {
    const runtime = startRuntime(appState);
    const { AppRegistry } = jest.requireActual('react-native');
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('@call-link/phone/index.ts');

    const [, getRootComponent] = registerComponent.mock.lastCall;
    return { ...runtime, getRootComponent };
  }

  return { ...system, startRuntime, launchApp, killApp: () => processController.abort() };
}
