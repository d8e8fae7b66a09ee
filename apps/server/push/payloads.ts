/**
 * Rings and notices in the form that the phone's call and notification libraries read. No field
 * asks to get past Focus or Do Not Disturb.
 */
import { DAY_SEC } from '@call-link/core/links/lifetime.ts';
import {
  createIncomingCallEnvelope,
  NOTICE_CHANNEL_IDS,
  REMINDER_CATEGORY,
  type Notice,
  type RingPush,
} from '@call-link/core/protocol/push.ts';

/** APNs may deliver 30 seconds past the expiration, which must still fall within the ring. */
const APNS_RING_LIFETIME_SEC = 10;
const MAX_NOTICE_LIFETIME_SEC = DAY_SEC;

export interface ApnsMessage {
  pushType: 'voip' | 'alert';
  /** Seconds since the Unix epoch. */
  expirationSec: number;
  collapseId?: string;
  payload: object;
}

/** Always a data message: with a `notification` block, Android would not start the app. */
export interface FcmMessage {
  android: { priority: 'HIGH'; ttl: `${number}s` };
  data: Record<string, string | undefined>;
}

function getRemainingSec(deadlineMs: number, nowMs: number): number {
  return Math.max(0, Math.floor((deadlineMs - nowMs) / 1000));
}

/** A warning that a link will expire must not arrive after the link has expired. */
function getNoticeLifetimeSec({ data }: Notice, nowMs: number): number {
  if (data.type === 'missed') return MAX_NOTICE_LIFETIME_SEC;
  return Math.min(MAX_NOTICE_LIFETIME_SEC, getRemainingSec(Date.parse(data.at), nowMs));
}

function getCategory({ data }: Notice): string | undefined {
  return data.type === 'reminder' ? REMINDER_CATEGORY : undefined;
}

export function createApnsRing(ring: RingPush, nowMs: number): ApnsMessage {
  return {
    pushType: 'voip',
    expirationSec: Math.floor(nowMs / 1000) + APNS_RING_LIFETIME_SEC,
    payload: { aps: {}, incomingCall: createIncomingCallEnvelope(ring) },
  };
}

export function createApnsNotice(notice: Notice, nowMs: number): ApnsMessage {
  return {
    pushType: 'alert',
    expirationSec: Math.floor(nowMs / 1000) + getNoticeLifetimeSec(notice, nowMs),
    collapseId: notice.collapseId,
    payload: {
      aps: {
        alert: { title: notice.title, body: notice.body },
        'thread-id': notice.data.linkId,
        category: getCategory(notice),
        ...(notice.isSilent ? { 'interruption-level': 'passive' } : { sound: 'default' }),
      },
      // expo-notifications reads a notification's data from this key.
      body: notice.data,
    },
  };
}

export function createFcmRing(ring: RingPush, nowMs: number): FcmMessage {
  return {
    android: { priority: 'HIGH', ttl: `${getRemainingSec(ring.deadline, nowMs)}s` },
    data: {
      messageType: 'incomingCall',
      incomingCall: JSON.stringify(createIncomingCallEnvelope(ring)),
    },
  };
}

export function createFcmNotice(notice: Notice, nowMs: number): FcmMessage {
  return {
    android: { priority: 'HIGH', ttl: `${getNoticeLifetimeSec(notice, nowMs)}s` },
    data: {
      title: notice.title,
      // expo-notifications shows `message`, and reads the notification's data from `body`.
      message: notice.body,
      body: JSON.stringify(notice.data),
      channelId: notice.isSilent ? NOTICE_CHANNEL_IDS.silent : NOTICE_CHANNEL_IDS.audible,
      tag: notice.collapseId,
      categoryId: getCategory(notice),
    },
  };
}
