/**
 * The HTTP API. Every route is `POST /v1/<name>` with a JSON body and a JSON response. Times are
 * milliseconds since the Unix epoch on the server's clock, and bytes are base64.
 */
import type { Preset } from '../links/presets.ts';
import type { QuietHours } from '../links/quiet-hours.ts';
import type { LinkAvailability } from '../links/status.ts';
import type { Note, Reply } from './follow-up.ts';
import type { RoomEndReason } from './signalling.ts';

export const API_PREFIX = '/v1/';

/** On every API response. The phone corrects its signatures and countdowns with it. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const MAX_LIVE_LINKS_PER_DEVICE = 200;
/** The most records in one `device/sync` response, and acknowledgements in one request. */
export const SYNC_PAGE_SIZE = 200;

export const ERROR_IDS = [
  'invalid-request',
  'body-too-large',
  'route-not-found',
  'invalid-signature',
  'clock-skew',
  'replayed-request',
  'device-not-registered',
  'age-not-confirmed',
  /** The link is unknown, expired, deleted or another device's. */
  'link-inactive',
  'too-many-links',
  /** The call is unknown or another device's. */
  'call-not-found',
  'line-busy',
  'invalid-token',
  'follow-up-closed',
  'note-already-sent',
  'reply-not-allowed',
  'rate-limited',
  'service-unavailable',
  'internal-error',
] as const;
export type ErrorId = (typeof ERROR_IDS)[number];

export interface ErrorResponse {
  error: ErrorId;
  message: string;
  /** Present with `rate-limited`. */
  retryAfterSec?: number;
}

export type EmptyBody = Record<string, never>;

export type DevicePlatform = 'ios' | 'android';
export type ApnsEnvironment = 'sandbox' | 'production';

export interface DeviceRegistration {
  platform: DevicePlatform;
  /** The APNs alert token on iOS. On Android the FCM token, which carries rings too. */
  pushToken: string | null;
  /** The PushKit token; null on Android. */
  voipToken: string | null;
  /** Null on Android. */
  apnsEnvironment: ApnsEnvironment | null;
  ageConfirmed: boolean;
}

/** The fields of a link that the server decides. */
export interface ServerLink extends LinkAvailability {
  id: string;
  createdAt: number;
}

export interface CreateLinkRequest {
  linkId: string;
  /** See `hashSlug`. The slug itself reaches the server only from callers. */
  slugHash: string;
  name: string;
  preset: Preset;
  lifetimeSec: number;
  quietHours: QuietHours;
  /** For a link that the phone registers again because the server has lost it. Defaults to false. */
  paused?: boolean;
}

export interface LinkChanges {
  paused?: boolean;
  /** Counted from now. */
  lifetimeSec?: number;
  quietHours?: QuietHours;
}

export const REPORT_REASONS = ['spam', 'harassment', 'threat', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface Report {
  reason: ReportReason;
  /** Null when the phone never reached the server during the reported call. */
  callerFingerprint: string | null;
}

export interface DeleteLinkRequest {
  linkId: string;
  /** Retired even when the link is absent, so that a delayed create cannot revive it. */
  slugHash: string;
  report: Report | null;
}

export const UNANSWERED_OUTCOMES = ['missed', 'declined', 'blockedDuringQuiet'] as const;
export type UnansweredOutcome = (typeof UNANSWERED_OUTCOMES)[number];

export interface RecordAcknowledgement {
  callId: string;
  /** A note increments it, which delivers an acknowledged record once more. */
  revision: number;
}

/** An unanswered call, kept on the server until the phone acknowledges it. */
export interface UnansweredCall extends RecordAcknowledgement {
  linkId: string;
  startedAt: number;
  endedAt: number;
  outcome: UnansweredOutcome;
  callerFingerprint: string;
  note: Note | null;
}

export const TEST_RING_STATUSES = [
  'pending',
  'sent',
  /** The device has no ring token, or the push service has refused it. */
  'token-dead',
  /** The push service refused the server's credentials or request. */
  'misconfigured',
  'unavailable',
  /** A real call took the line first. */
  'busy',
] as const;
export type TestRingStatus = (typeof TEST_RING_STATUSES)[number];
export const TEST_RING_DELAY_MS = 5_000;

export interface SyncResponse {
  /** A push service has refused a token of this device, so the phone must register again. */
  isPushStale: boolean;
  /** The device's unexpired links. */
  links: ServerLink[];
  /** The oldest unacknowledged calls. The phone repeats the request until this is empty. */
  calls: UnansweredCall[];
}

/** Admits one role to one call's room, for as long as the call lasts. */
export interface RoomTicket {
  /** Equal to the call's id. */
  roomId: string;
  token: string;
}

export type JoinCallResponse =
  | ({ result: 'admitted'; callerFingerprint: string } & RoomTicket)
  | { result: 'ended'; callerFingerprint: string; reason: RoomEndReason };

export interface ReplyWindow {
  expiresAt: number;
  isPageOpen: boolean;
  /** Empty once the window or the page has closed. Has `call-me-now` only if a retry would ring. */
  allowedReplies: Reply[];
  /** The latest reply. A new one replaces it. */
  reply: Reply | null;
}

/** Signed with the device's key; see `crypto/signed-request.ts`. */
export interface DeviceRoutes {
  /** Creates or updates the device that signs it. */
  'device/register': { request: DeviceRegistration; response: { deviceId: string } };
  /** Succeeds for an unregistered device. */
  'device/delete': { request: EmptyBody; response: EmptyBody };
  'device/sync': { request: { acknowledged: RecordAcknowledgement[] }; response: SyncResponse };
  'test-ring/schedule': { request: EmptyBody; response: { testRingId: string } };
  'test-ring/get': { request: { testRingId: string }; response: { status: TestRingStatus } };
  /** Idempotent: a repeat returns the stored link. */
  'links/create': { request: CreateLinkRequest; response: ServerLink };
  'links/update': { request: { linkId: string } & LinkChanges; response: ServerLink };
  /** Succeeds for an absent link. */
  'links/delete': { request: DeleteLinkRequest; response: EmptyBody };
  'calls/join': { request: { callId: string }; response: JoinCallResponse };
  'replies/get': { request: { callId: string }; response: ReplyWindow };
  'replies/send': { request: { callId: string; reply: Reply }; response: ReplyWindow };
}

export interface RingRequest {
  slug: string;
  callerKey: string;
  commitment: string;
}

/** An inactive link and the rate limit are errors: `link-inactive` and `rate-limited`. */
export type RingResponse =
  | ({ result: 'admitted'; followUpToken: string } & RoomTicket)
  | {
      result: 'refused';
      reason: 'unavailable' | 'busy' | 'not-reachable' | 'failed';
      /** Null when the attempt left no record, as on a paused link. */
      followUpToken: string | null;
    };

/** Unsigned, for the caller page. */
export interface CallerRoutes {
  'calls/ring': { request: RingRequest; response: RingResponse };
  'follow-up/send-note': { request: { token: string; note: Note }; response: EmptyBody };
  /** Marks the page as open. Fails with `follow-up-closed` once the window has passed. */
  'follow-up/poll': { request: { token: string }; response: { reply: Reply | null } };
  /** Marks the page as closed, until its next poll. */
  'follow-up/leave': { request: { token: string }; response: EmptyBody };
}

export type Routes = DeviceRoutes & CallerRoutes;
export type RouteName = keyof Routes;
export type RouteRequest<Name extends RouteName> = Routes[Name]['request'];
export type RouteResponse<Name extends RouteName> = Routes[Name]['response'];
