/** The native half of Crashlytics, under the library's real JavaScript and its global handlers. */
import firebaseSettings from '@call-link/phone/firebase.json';
// The package's export map omits the declaration of its native module.
import type {
  JavaScriptErrorObject,
  Spec,
} from '../../../node_modules/@react-native-firebase/crashlytics/specs/NativeRNFBTurboCrashlytics.ts';

export function createCrashlyticsModuleMock() {
  /** All that the native SDK would upload. */
  const uploads = {
    crashes: [] as JavaScriptErrorObject[],
    errors: [] as JavaScriptErrorObject[],
    texts: [] as string[],
  };

  const crashlytics: Partial<Spec> = {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
        firebaseSettings['react-native'].crashlytics_javascript_exception_handler_chaining_enabled,
    }),
    crashWithStackPromise: async (error) => void uploads.crashes.push(error),
    recordErrorPromise: async (error) => void uploads.errors.push(error),
    logPromise: async (message) => void uploads.texts.push(message),
    setAttribute: async (name, value) => void uploads.texts.push(name, value),
  };
  const app = {
    addListener: () => {},
    removeListeners: () => {},
    getConstants: () => ({
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: '{}',
    }),
  };

  return {
    uploads,
    nativeModules: { NativeRNFBTurboApp: app, NativeRNFBTurboCrashlytics: crashlytics },
  };
}
