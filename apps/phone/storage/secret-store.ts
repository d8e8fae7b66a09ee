export type SecretName = 'device-secret' | 'database-key';

/** The keychain: readable while the phone is locked, and never restored to another phone. */
export interface SecretStore {
  /** Resolves null only when the secret does not exist. A read error rejects. */
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
}
