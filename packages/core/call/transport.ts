/** What the call machine needs from a network: WebRTC for link calls, a radio for Nearby Talk. */
import type { SessionKeys } from '../crypto/key-exchange.ts';
import type { LeaveReason, RoomEndReason } from '../protocol/signalling.ts';

export type Unsubscribe = () => void;

export type CallEndReason =
  | RoomEndReason
  | 'rate-limited'
  | 'microphone-failed'
  /** The other side's audio frames do not decrypt. */
  | 'decryption-failed'
  /** The other side's keys, or a signal's HMAC, failed verification. */
  | 'verification-failed';

export type TransportEvent =
  /** This side is in the room. Emitted again when it is back after `interrupted`. */
  | { type: 'joined' }
  /** Contact with the room is lost and being restored. Voice may still flow. */
  | { type: 'interrupted' }
  /** The other side's public keys, unverified. May repeat. */
  | { type: 'peer-keys'; publicKeys: Uint8Array }
  /** The room has confirmed the owner's Accept. Emitted on both sides, and may repeat. */
  | { type: 'accepted' }
  /** The encrypted media path to the other side is up, for the first time or again. */
  | { type: 'stream-added' }
  /** The media path is down and being restored. */
  | { type: 'stream-removed' }
  /** The call is over. No event follows, and `leave` must still be called. */
  | { type: 'disconnected'; reason: CallEndReason };

/** One side of one call. `sendKeys`, `accept`, `setMuted` and `leave` may precede `join`. */
export interface CallTransport {
  /** Enters the room. After `leave` it only tells the room that this side has left. */
  join(roomId: string, token: string): void;
  sendKeys(publicKeys: Uint8Array): void;
  /** Starts connecting the media path, with no microphone and no playback. */
  setSessionKeys(keys: SessionKeys): void;
  /** Owner only. */
  accept(): void;
  /** Opens the microphone and sends it. A failure is `disconnected` with `microphone-failed`. */
  publish(): void;
  /** Starts playing the other side. */
  subscribe(): void;
  setMuted(isMuted: boolean): void;
  /** Releases the microphone and the media path at once, and tells the room. Idempotent. */
  leave(reason: LeaveReason): void;
  addListener(listener: (event: TransportEvent) => void): Unsubscribe;
}
