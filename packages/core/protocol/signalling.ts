/** The JSON messages on the signalling WebSocket. */

export const SIGNALLING_PATH = '/v1/signalling';

/** Keeps a forwarded message under PostgreSQL's 8,000-byte NOTIFY payload limit. */
export const MAX_SOCKET_MESSAGE_BYTES = 7_000;

export type Role = 'caller' | 'owner';

/**
 * Why a side leaves. The server turns `hang-up` on a ringing call into `cancelled` (caller) or
 * `declined` (owner). `busy` is the owner's answer while Nearby Talk holds the line. `failed` means
 * that the two never talked, so the server keeps a missed record even after Accept.
 */
export const LEAVE_REASONS = ['hang-up', 'busy', 'failed'] as const;
export type LeaveReason = (typeof LEAVE_REASONS)[number];

export const ROOM_END_REASONS = [
  'hung-up',
  'cancelled',
  /** Sent to the owner only. The server tells the caller `no-answer`. */
  'declined',
  'no-answer',
  /** The phone never joined the room. */
  'not-reachable',
  'busy',
  /** The link was paused during the ring. */
  'unavailable',
  /** The link was deleted or reported, or expired during the ring. */
  'inactive',
  /** Also the answer to a `join` whose token is invalid. */
  'failed',
  /** The call's lease expired. Clients between whom voice still flows continue the call. */
  'connection-lost',
  'time-limit',
] as const;
export type RoomEndReason = (typeof ROOM_END_REASONS)[number];

/** A snapshot, so a repeated one is harmless. */
export type RoomStatus =
  { state: 'ringing' } | { state: 'connected' } | { state: 'ended'; reason: RoomEndReason };

/**
 * An expired lease frees the line, but shows only that the server lost contact with the call. Voice
 * may still flow, so the sockets and the relay stay open until a side leaves.
 */
export function isLeaseExpired(status: RoomStatus): boolean {
  return status.state === 'ended' && status.reason === 'connection-lost';
}

/** A TURN server and its time-limited credentials, in the shape of `RTCIceServer`. */
export interface RelayAccess {
  urls: string[];
  username: string;
  credential: string;
}

/** One end-to-end message. The server forwards it and neither parses `body` nor stores it. */
export interface Signal {
  /** Counts from 0 per sender. Signal 0 holds the sender's public keys in base64. */
  sequence: number;
  body: string;
  /** Base64 HMAC over `sequence` and `body`; null for signal 0. */
  mac: string | null;
}

export interface SignalMessage {
  type: 'signal';
  signal: Signal;
  /** How many of the other side's signals the sender has processed. Those need no resend. */
  receivedCount: number;
}

export type ClientMessage =
  /** Always first. Later messages may follow without waiting, and are processed in order. */
  | { type: 'join'; roomId: string; token: string }
  /** Owner only. Idempotent, and repeated after each reconnect. */
  | { type: 'accept' }
  /** Idempotent. The server answers with the `ended` status. */
  | { type: 'leave'; reason: LeaveReason }
  /** The media path is down: the server replaces a dead relay, then sends `relay` to both sides. */
  | { type: 'refresh-relay' }
  | { type: 'ping' }
  | SignalMessage;

export type ServerMessage =
  /** The first answer to `join`, and sent on every change. The socket closes after a final `ended`. */
  | { type: 'status'; status: RoomStatus }
  /**
   * Sent to both sides when either joins or asks for a refresh, and when the call moves to another
   * relay. A relay that cannot gate media is first announced at Accept. A caller that already has a
   * peer connection restarts ICE on each one.
   */
  | { type: 'relay'; relay: RelayAccess }
  /** Signals may have been lost (the other side joined, or the server's bus reconnected). */
  | { type: 'resend' }
  | { type: 'pong' }
  | SignalMessage;
