import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { DeviceRegistration } from '@call-link/core/protocol/api.ts';

export type PushTokens = Pick<DeviceRegistration, 'pushToken' | 'voipToken' | 'apnsEnvironment'>;

export interface PushTokenSource {
  /** Never waits long: a token that the system has not issued yet is null, and fires a change later. */
  getTokens(): Promise<PushTokens>;
  /** Asks the push service for new tokens, after the server has marked the current ones stale. */
  renewTokens(): Promise<void>;
  addChangeListener(listener: () => void): Unsubscribe;
}
