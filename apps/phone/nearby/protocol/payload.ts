/**
 * The plaintext of an encrypted message. Sizes are in bytes.
 *
 *   echoed timestamp 4 | flags 1 | 0 or more Opus frames, 60 each
 *
 * Bit 0 of the flags is `isAccepted`. The other bits hold 0, or 1 + the index in LEAVE_REASONS.
 */
import { LEAVE_REASONS, type LeaveReason } from '@call-link/core/protocol/signalling.ts';
import { concatBytes } from '@noble/hashes/utils.js';
import { ENCODED_FRAME_BYTES } from '../voice/frame-format.ts';
import { decodeUint32, encodeUint32, UINT32_BYTES } from './uint32.ts';

const HEADER_BYTES = UINT32_BYTES + 1;
const LEAVE_CODES = [null, ...LEAVE_REASONS];

/** The sender's side of the call. Every payload repeats it, so no single loss can drop a change. */
export interface ControlState {
  /** The owner has tapped Accept, or the caller has received that. */
  isAccepted: boolean;
  leaveReason: LeaveReason | null;
}

export interface Payload {
  /** The newest timestamp that the sender has received on this connection, or 0 if none. */
  echoedTimestampMs: number;
  control: ControlState;
  frames: Uint8Array[];
}

export function encodePayload({ echoedTimestampMs, control, frames }: Payload): Uint8Array {
  const flags = (LEAVE_CODES.indexOf(control.leaveReason) << 1) | Number(control.isAccepted);
  return concatBytes(encodeUint32(echoedTimestampMs), Uint8Array.of(flags), ...frames);
}

/** Returns null if `bytes` is malformed. */
export function parsePayload(bytes: Uint8Array): Payload | null {
  const flags = bytes[UINT32_BYTES];
  if (flags === undefined) return null;
  const leaveReason = LEAVE_CODES[flags >> 1];
  const frameBytes = bytes.subarray(HEADER_BYTES);
  const frameCount = frameBytes.length / ENCODED_FRAME_BYTES;
  if (leaveReason === undefined || !Number.isInteger(frameCount)) return null;

  return {
    echoedTimestampMs: decodeUint32(bytes),
    control: { isAccepted: (flags & 1) === 1, leaveReason },
    frames: Array.from({ length: frameCount }, (_, index) =>
      frameBytes.subarray(index * ENCODED_FRAME_BYTES, (index + 1) * ENCODED_FRAME_BYTES),
    ),
  };
}
