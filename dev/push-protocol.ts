/** The WebSocket protocol between the stand-in push service and the dev phone. */
import type { IncomingCallEnvelope, Notice } from '@call-link/core/protocol/push.ts';

export type PushPayload =
  { type: 'ring'; incomingCall: IncomingCallEnvelope } | { type: 'notice'; notice: Notice };

/** The phone acknowledges a delivery by sending `id` back. */
export interface PushDelivery {
  id: string;
  payload: PushPayload;
}

export interface PushSubscription {
  phoneId: string;
  /** Makes the service report every token of this phone as dead. */
  isTokenRefused: boolean;
}

export function formatSubscriptionQuery({ phoneId, isTokenRefused }: PushSubscription): string {
  return new URLSearchParams({ phoneId, isTokenRefused: String(isTokenRefused) }).toString();
}

export function parseSubscriptionQuery(query: string): PushSubscription {
  const parameters = new URLSearchParams(query);
  return {
    phoneId: parameters.get('phoneId') ?? '',
    isTokenRefused: parameters.get('isTokenRefused') === 'true',
  };
}

const PHONE_ID_LENGTH = 32;

/** Returns `PHONE_ID_LENGTH` hexadecimal digits. */
export function createRandomHex(): string {
  return crypto.randomUUID().replaceAll('-', '');
}

/** Like an APNs token it has 64 hexadecimal digits. The first half addresses the phone. */
export function createPushToken(phoneId: string): string {
  return phoneId + createRandomHex();
}

export function getPhoneId(pushToken: string): string {
  return pushToken.slice(0, PHONE_ID_LENGTH);
}
