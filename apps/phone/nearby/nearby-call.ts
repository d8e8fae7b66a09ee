/** Starts the call machine for one side of a Nearby talk. */
import { startCall, type Call } from '@call-link/core/call/call.ts';
import { KEY_BYTES } from '@call-link/core/crypto/derivation.ts';
import {
  createCallerKeyExchange,
  createOwnerKeyExchange,
  type KeyExchange,
} from '@call-link/core/crypto/key-exchange.ts';
import { deriveLinkIdentity } from '@call-link/core/crypto/link-identity.ts';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { NearbyAudio } from './platform.ts';
import type { Peer } from './protocol/beacon.ts';
import { SESSION_ID_BYTES, type InviteMessage } from './protocol/messages.ts';
import type { Connection } from './transport/connection-pool.ts';
import {
  createNearbyTransport,
  OUT_OF_RANGE_TIMEOUT_MS,
  STREAM_TIMEOUT_MS,
  type NearbySide,
} from './transport/nearby-transport.ts';
import type { RadioNetwork } from './transport/radio-network.ts';

export interface TransportParts {
  network: RadioNetwork;
  audio: NearbyAudio;
  onClosed: () => void;
}

function startNearbyCall(
  parts: TransportParts,
  side: NearbySide,
  invitation: InviteMessage,
  keyExchange: KeyExchange,
): Call {
  return startCall({
    keyExchange,
    transport: createNearbyTransport({ ...parts, side, invitation }),
    // No server admits the call or issues a token.
    requestAdmission: () =>
      Promise.resolve({ result: 'admitted', roomId: invitation.sessionId, token: '' }),
    // The caller ends an unanswered invitation. The owner keeps the default, which is later.
    ringTimeoutMs: side.role === 'caller' ? RING_TIMEOUT_MS : undefined,
    reconnectTimeoutMs: OUT_OF_RANGE_TIMEOUT_MS - STREAM_TIMEOUT_MS,
  });
}

export function startOutgoingCall(parts: TransportParts, sender: Peer, recipientId: string): Call {
  const keyExchange = createCallerKeyExchange(null);
  const invitation: InviteMessage = {
    type: 'invite',
    sessionId: bytesToHex(randomBytes(SESSION_ID_BYTES)),
    recipientId,
    keyCommitment: keyExchange.keyCommitment,
    sender,
  };
  return startNearbyCall(parts, { role: 'caller' }, invitation, keyExchange);
}

export function startIncomingCall(
  parts: TransportParts,
  invitation: InviteMessage,
  connection: Connection,
): Call {
  // The caller chooses `sessionId`, so a key derived from the device secret could track this phone.
  const identity = deriveLinkIdentity(randomBytes(KEY_BYTES), invitation.sessionId);
  const keyExchange = createOwnerKeyExchange(identity, invitation.keyCommitment);
  return startNearbyCall(parts, { role: 'owner', connection }, invitation, keyExchange);
}
