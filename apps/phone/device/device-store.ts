/**
 * The device's row and its secret. They live in two stores, SQLite and the keychain, so the secret is
 * always written first: a row proves that its secret is stored, and a secret with no row is retired.
 */
import { KEY_BYTES } from '@call-link/core/crypto/derivation.ts';
import type { KeyPair } from '@call-link/core/crypto/link-identity.ts';
import { deriveSigningKeyPair } from '@call-link/core/crypto/signed-request.ts';
import { ed25519 } from '@noble/curves/ed25519.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import { createSerialQueue } from '../state/serial-queue.ts';
import type { Database } from '../storage/database.ts';
import type { SecretStore } from '../storage/secret-store.ts';
import { insertOutboxEntry } from '../sync/outbox-repository.ts';
import { deleteDeviceData, readDevice, writeDevice, type Device } from './device-repository.ts';
import { generateNickname } from './nickname.ts';

// The first signature builds a table of base point multiples, and a ring on a killed app waits for
// it. The default window suits a process that signs thousands of times, and the app signs a few.
const SIGNING_TABLE_WINDOW_BITS = 4;
ed25519.Point.BASE.precompute(SIGNING_TABLE_WINDOW_BITS);

export interface DeviceState extends Device {
  /** False locks link creation. */
  isAgeConfirmed: boolean;
}

export interface DeviceStore {
  store: ReadonlyStore<DeviceState>;
  /** Returns the secret from which the signing key and each link's identity key are derived. */
  getSecret: () => Uint8Array;
  getSigningKeyPair: () => KeyPair;
  updateDevice: (changes: Partial<Device>) => Promise<void>;
  /** Erases all stored data, queues the device's deletion on the server, and starts a new device. */
  replaceDevice: (onErased: () => void) => Promise<void>;
}

function generateDevice(signingKeyPair: KeyPair, clockOffsetMs: number): Device {
  return {
    id: null,
    identityPublicKey: base64.encode(signingKeyPair.publicKey),
    nickname: generateNickname(),
    onboardingStep: 'age-gate',
    ageConfirmedAt: null,
    registration: null,
    clockOffsetMs,
    createdAt: Date.now() + clockOffsetMs,
  };
}

function toDeviceState(device: Device): DeviceState {
  return { ...device, isAgeConfirmed: device.ageConfirmedAt !== null };
}

/** The outbox keeps `signingKeyPair` until the server confirms. Null means that the key is lost. */
function eraseDevice(database: Database, signingKeyPair: KeyPair | null): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteDeviceData(transaction);
    if (signingKeyPair) {
      await insertOutboxEntry(transaction, {
        kind: 'device-deletion',
        request: {},
        signingKeyPair,
      });
    }
  });
}

async function readOrCreateDevice(
  database: Database,
  secrets: SecretStore,
): Promise<{ device: Device; secret: Uint8Array }> {
  const [storedDevice, encodedSecret] = await Promise.all([
    readDevice(database),
    secrets.read('device-secret'),
  ]);
  const storedSecret = encodedSecret === null ? null : base64.decode(encodedSecret);
  if (storedDevice && storedSecret) return { device: storedDevice, secret: storedSecret };

  // The iOS keychain outlives an uninstall, and so do the old links on the server.
  await eraseDevice(database, storedSecret && deriveSigningKeyPair(storedSecret));
  const secret = randomBytes(KEY_BYTES);
  const device = generateDevice(deriveSigningKeyPair(secret), 0);
  await secrets.write('device-secret', base64.encode(secret));
  await writeDevice(database, device);
  return { device, secret };
}

export async function loadDeviceStore(
  database: Database,
  secrets: SecretStore,
): Promise<DeviceStore> {
  const loaded = await readOrCreateDevice(database, secrets);
  const store = createStore(() => toDeviceState(loaded.device));
  const writeQueue = createSerialQueue();
  let secret = loaded.secret;
  let isSecretStored = true;
  // Derived on first use, because curve arithmetic would delay the first screen.
  let signingKeyPair: KeyPair | null = null;

  function getSigningKeyPair(): KeyPair {
    signingKeyPair ??= deriveSigningKeyPair(secret);
    return signingKeyPair;
  }

  async function saveDevice(device: Device): Promise<void> {
    if (!isSecretStored) await secrets.write('device-secret', base64.encode(secret));
    isSecretStored = true;
    await writeDevice(database, device);
    store.setState(toDeviceState(device));
  }

  return {
    store,
    getSecret: () => secret,
    getSigningKeyPair,
    updateDevice: (changes) =>
      writeQueue.run(() => saveDevice({ ...store.getState(), ...changes })),
    replaceDevice: (onErased) =>
      writeQueue.run(async () => {
        await eraseDevice(database, getSigningKeyPair());
        // The old device is gone even if the save below fails. The next update repeats that save.
        secret = randomBytes(KEY_BYTES);
        isSecretStored = false;
        signingKeyPair = null;
        const device = generateDevice(getSigningKeyPair(), store.getState().clockOffsetMs);
        store.setState(toDeviceState(device));
        onErased();
        await saveDevice(device);
      }),
  };
}
