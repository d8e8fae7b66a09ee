/** Runs the real call machine and key exchange of one role over a recording transport. */
import { startCall, type CallOptions } from '@call-link/core/call/call.ts';
import {
  createCallerKeyExchange,
  createOwnerKeyExchange,
} from '@call-link/core/crypto/key-exchange.ts';
import { deriveLinkIdentity, deriveSlug } from '@call-link/core/crypto/link-identity.ts';
import type { Role } from '@call-link/core/protocol/signalling.ts';
import { createRecordingTransport } from './recording-transport.ts';

export const linkIdentity = deriveLinkIdentity(new Uint8Array(32).fill(1), 'link-id');
const callerExchange = createCallerKeyExchange(deriveSlug(linkIdentity.publicKey));
export const keyExchanges = {
  caller: callerExchange,
  owner: createOwnerKeyExchange(linkIdentity, callerExchange.keyCommitment),
};

export function getPeerKeys(role: Role) {
  return keyExchanges[role === 'caller' ? 'owner' : 'caller'].publicKeys;
}

export function startCallHarness(role: Role, options: Partial<CallOptions> = {}) {
  const transport = createRecordingTransport();
  const call = startCall({
    keyExchange: keyExchanges[role],
    transport,
    requestAdmission: async () => ({ result: 'admitted', roomId: 'room-id', token: 'token' }),
    ...options,
  });

  function receiveKeys(publicKeys = getPeerKeys(role)) {
    transport.emit({ type: 'peer-keys', publicKeys });
  }

  function connectCall() {
    transport.emit({ type: 'joined' });
    receiveKeys();
    transport.emit({ type: 'stream-added' });
    call.accept();
    transport.emit({ type: 'accepted' });
  }

  return { call, transport, receiveKeys, connectCall };
}
