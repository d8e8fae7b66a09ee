import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../../storage/secret-store.ts';

// The default class cannot be read while the phone is locked, which is when most calls ring.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  read: (name) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
};
