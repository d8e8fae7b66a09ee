import type { SecretStore } from '@call-link/phone/storage/secret-store.ts';
import { getStorageKey } from '../config.ts';

/** Stands in for the keychain. The secrets are unprotected, in `localStorage`. */
export const secrets: SecretStore = {
  read: (name) => Promise.resolve(localStorage.getItem(getStorageKey(name))),
  write: (name, value) => Promise.resolve(localStorage.setItem(getStorageKey(name), value)),
};
