/** What the server sends to a phone through APNs or FCM. */
import { HOUR_SEC, MINUTE_SEC } from '../links/lifetime.ts';
import { NOTE_TEXTS, type Note } from './follow-up.ts';

export interface CallRingPush {
  type: 'call';
  /** The call's id. */
  sessionId: string;
  linkName: string;
  callerKey: string;
  linkId: string;
  commitment: string;
  /** When the ring times out, in milliseconds since the Unix epoch on the server's clock. */
  deadline: number;
}

export interface TestRingPush {
  type: 'test';
  /** The test ring's id. */
  sessionId: string;
  deadline: number;
}

/** The only kind of VoIP push: iOS terminates an app that receives one and reports no call. */
export type RingPush = CallRingPush | TestRingPush;

/** The envelope from which the phone's call library rings before any JavaScript runs. */
export interface IncomingCallEnvelope {
  eventId: string;
  serverCallId: string;
  caller: { id: string; displayName: string };
  metadata: RingPush;
}

export function createIncomingCallEnvelope(ring: RingPush): IncomingCallEnvelope {
  return {
    eventId: ring.sessionId,
    serverCallId: ring.sessionId,
    // A new id per call, so that Focus's "Repeated Calls" never lets a stranger through.
    caller: { id: ring.sessionId, displayName: ring.type === 'call' ? ring.linkName : 'Test ring' },
    metadata: ring,
  };
}

export const NOTICE_TYPES = ['missed', 'expiring', 'reminder'] as const;

/** The data that the app receives with a notice. It only prompts the phone to sync. */
export interface NoticeData {
  type: (typeof NOTICE_TYPES)[number];
  linkId: string;
  /** ISO 8601: when the call was missed, or when the link expires. */
  at: string;
}

/** The notification category that carries the "Extend 30 days" action. */
export const REMINDER_CATEGORY = 'reminder';
export const NOTICE_CHANNEL_IDS = { audible: 'notices', silent: 'silent-notices' } as const;

/** A notification that is not a call. */
export interface Notice {
  data: NoticeData;
  title: string;
  body: string;
  /** No sound, no vibration and no banner. */
  isSilent: boolean;
  /** A notice replaces an earlier one that has the same value. */
  collapseId: string;
}

export interface MissedCallDetails {
  callId: string;
  linkId: string;
  linkName: string;
  missedAt: number;
  note: Note | null;
  isQuietHours: boolean;
}

export function createMissedNotice(call: MissedCallDetails): Notice {
  return {
    data: { type: 'missed', linkId: call.linkId, at: new Date(call.missedAt).toISOString() },
    title: call.linkName,
    body: call.note ? `Missed call: “${NOTE_TEXTS[call.note]}”` : 'Missed call',
    isSilent: call.isQuietHours,
    collapseId: call.callId,
  };
}

export interface ExpiryDetails {
  type: 'expiring' | 'reminder';
  linkId: string;
  linkName: string;
  expiresAt: number;
  sentAt: number;
  isQuietHours: boolean;
}

function formatRemainingTime(remainingSec: number): string {
  const formatCount = (count: number, unit: string): string =>
    `${count} ${unit}${count === 1 ? '' : 's'}`;
  const minuteCount = Math.max(1, Math.round(remainingSec / MINUTE_SEC));
  if (minuteCount < 60) return formatCount(minuteCount, 'minute');
  const hourCount = Math.round(remainingSec / HOUR_SEC);
  if (hourCount < 24) return formatCount(hourCount, 'hour');
  // Rounded down, so that a delayed reminder does not promise an extra day.
  return formatCount(Math.floor(hourCount / 24), 'day');
}

export function createExpiryNotice(expiry: ExpiryDetails): Notice {
  const remainingTime = formatRemainingTime((expiry.expiresAt - expiry.sentAt) / 1000);
  return {
    data: {
      type: expiry.type,
      linkId: expiry.linkId,
      at: new Date(expiry.expiresAt).toISOString(),
    },
    title: expiry.linkName,
    body: `This link expires in ${remainingTime}.`,
    isSilent: expiry.isQuietHours,
    collapseId: expiry.linkId,
  };
}
