/** Adds the globals that Hermes lacks. An entry imports this module before any other. */
// Expo's runtime installs `TextDecoder` and `URL`, which joi reads when it is imported.
import 'expo';
import { getRandomValues } from 'expo-crypto';

Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues }, configurable: true });
