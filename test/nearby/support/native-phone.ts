/**
 * Loads the real Nearby Talk adapters with the real JavaScript of their libraries, once for each
 * simulated phone. Only the packages through which that JavaScript reaches native code are mocked.
 */
import { EventEmitter } from 'node:events';
import { fileURLToPath } from 'node:url';
import type * as NearbyPermission from '@call-link/phone/native/nearby/nearby-permission.ts';
import type * as NearbyPlatform from '@call-link/phone/native/nearby/nearby-platform.ts';
import { buildSync } from 'esbuild';

export type OperatingSystem = 'ios' | 'android';

export interface NativeModules {
  bleManager?: object;
  blePeripheral?: object;
  blePeripheralEvents?: EventEmitter;
  nearbyConnections?: object;
  twoWayAudio?: object;
  permissionsAndroid?: object;
  apiLevel?: number;
}

const [bundle] = buildSync({
  stdin: {
    contents: `export * from '@call-link/phone/native/nearby/nearby-platform.ts';
               export * from '@call-link/phone/native/nearby/nearby-permission.ts';`,
    resolveDir: fileURLToPath(new URL('.', import.meta.url)),
  },
  bundle: true,
  write: false,
  format: 'cjs',
  // The order in which Metro looks for a package's entry.
  mainFields: ['react-native', 'browser', 'main'],
  tsconfigRaw: {},
  external: ['react-native', 'react-native-nitro-modules', 'expo', 'expo-modules-core', 'react'],
}).outputFiles;
const evaluateBundle = new Function('module', 'require', bundle.text);

export function loadNativePhone(os: OperatingSystem, modules: NativeModules) {
  const { bleManager = {}, blePeripheral, blePeripheralEvents = new EventEmitter() } = modules;
  const expoModulesCore = {
    requireNativeModule: (name: string) => (name === 'ExpoTwoWayAudio' ? modules.twoWayAudio : {}),
    createPermissionHook: () => {},
  };
  const packages: Record<string, object> = {
    'react-native': {
      Platform: { OS: os, Version: modules.apiLevel, select: () => '' },
      PermissionsAndroid: modules.permissionsAndroid,
      NativeModules: { BleManager: bleManager, ReactNativeMultiBlePeripheral: blePeripheral },
      NativeEventEmitter: class {
        addListener = (name: string, listener: () => void) =>
          addSubscription(blePeripheralEvents, name, listener);
      },
    },
    'react-native-nitro-modules': {
      NitroModules: { createHybridObject: () => modules.nearbyConnections ?? {} },
    },
    expo: expoModulesCore,
    'expo-modules-core': expoModulesCore,
    react: {},
  };

  const module = { exports: {} as typeof NearbyPlatform & typeof NearbyPermission };
  evaluateBundle(module, (name: string) => packages[name]);
  return module.exports;
}

export function addSubscription(events: EventEmitter, name: string, listener: () => void) {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}
