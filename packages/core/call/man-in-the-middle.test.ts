import { x25519 } from '@noble/curves/ed25519.js';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  getPeerKeys,
  keyExchanges,
  linkIdentity,
  startCallHarness,
} from '../../../test/support/call-harness.ts';
import { createCallerKeyExchange, createOwnerKeyExchange } from '../crypto/key-exchange.ts';

function flipBit(bytes: Uint8Array, bitIndex: number) {
  const changed = bytes.slice();
  changed[Math.floor(bitIndex / 8)] ^= 1 << (bitIndex % 8);
  return changed;
}

const { safetyCode: genuineCode } = keyExchanges.caller.deriveSessionKeys(getPeerKeys('caller'));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('a man-in-the-middle', () => {
  it("that changes any bit of the owner's keys ends the call or changes the caller's code", () => {
    fc.assert(
      fc.property(fc.nat(511), (bitIndex) => {
        const { call, receiveKeys } = startCallHarness('caller');
        receiveKeys(flipBit(getPeerKeys('caller'), bitIndex));
        const { endReason, safetyCode } = call.getState();
        return (
          endReason === 'verification-failed' || (safetyCode !== null && safetyCode !== genuineCode)
        );
      }),
    );
  });

  it("that changes any bit of the caller's keys ends the call", () => {
    fc.assert(
      fc.property(fc.nat(511), (bitIndex) => {
        const { call, receiveKeys } = startCallHarness('owner');
        receiveKeys(flipBit(getPeerKeys('owner'), bitIndex));
        return call.getState().endReason === 'verification-failed';
      }),
    );
  });

  it("that poses as the owner never sees the caller's keys", () => {
    const impostor = createOwnerKeyExchange(x25519.keygen(), keyExchanges.caller.keyCommitment);
    const { call, transport, receiveKeys } = startCallHarness('caller');
    receiveKeys(impostor.publicKeys);
    expect(call.getState().endReason).toBe('verification-failed');
    expect(transport.sendKeys).not.toHaveBeenCalled();
  });

  it("that replaces the commitment and the caller's keys changes the owner's code", () => {
    const impostor = createCallerKeyExchange(null);
    const keyExchange = createOwnerKeyExchange(linkIdentity, impostor.keyCommitment);
    const owner = startCallHarness('owner', { keyExchange });
    const caller = startCallHarness('caller');
    caller.receiveKeys(keyExchange.publicKeys);
    owner.receiveKeys(impostor.publicKeys);

    const codes = [owner, caller].map(({ call }) => call.getState().safetyCode);
    expect(codes).not.toContain(null);
    expect(codes[0]).not.toBe(codes[1]);
  });

  it.each(['caller', 'owner'] as const)(
    'that sends the %s different keys later ends the call',
    (role) => {
      const { call, connectCall, receiveKeys } = startCallHarness(role);
      connectCall();
      receiveKeys(flipBit(getPeerKeys(role), 300));
      expect(call.getState().endReason).toBe('verification-failed');
    },
  );

  it.each(['caller', 'owner'] as const)(
    'that repeats the same keys to the %s changes nothing',
    (role) => {
      const { call, transport, connectCall, receiveKeys } = startCallHarness(role);
      connectCall();
      receiveKeys();
      expect(call.getState()).toMatchObject({ status: 'connected', safetyCode: genuineCode });
      expect(transport.sendKeys).toHaveBeenCalledOnce();
      expect(transport.setSessionKeys).toHaveBeenCalledOnce();
    },
  );
});
