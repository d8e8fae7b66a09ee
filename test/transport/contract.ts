/**
 * The behaviour that every `CallTransport` must have. The cases depend on no test runner, because
 * they run where the transport does: in a browser page, or in Node on virtual time.
 */
import { x25519 } from '@noble/curves/ed25519.js';
import { assert } from 'chai';
import type { CallTransport, TransportEvent } from '@call-link/core/call/transport.ts';
import {
  createCallerKeyExchange,
  createOwnerKeyExchange,
} from '@call-link/core/crypto/key-exchange.ts';

export interface ContractSide {
  transport: CallTransport;
  /** Calls `transport.join` with this side's room and token. */
  join(): void;
  /** Every event that `transport` has emitted. */
  events: TransportEvent[];
  isMicrophoneOpen(): boolean;
  /** Whether the audio that this side plays holds the other side's tone right now. */
  isHearingPeer(): boolean;
}

export interface ContractFixture {
  caller: ContractSide;
  owner: ContractSide;
  /** Rejects if `condition` does not become true. */
  waitUntil(condition: () => boolean): Promise<void>;
  sleep(durationMs: number): Promise<void>;
}

/** Long enough for audio to arrive if any were being sent. */
const SILENCE_WINDOW_MS = 600;

function findEvent<Type extends TransportEvent['type']>(side: ContractSide, type: Type) {
  return side.events.find(
    (event): event is Extract<TransportEvent, { type: Type }> => event.type === type,
  );
}

function waitForBoth({ caller, owner, waitUntil }: ContractFixture, type: TransportEvent['type']) {
  return waitUntil(() => [caller, owner].every((side) => findEvent(side, type)));
}

async function joinRoom(fixture: ContractFixture) {
  fixture.caller.join();
  fixture.owner.join();
  await waitForBoth(fixture, 'joined');
}

async function connectMedia(fixture: ContractFixture) {
  const { caller, owner, waitUntil } = fixture;
  const callerExchange = createCallerKeyExchange(null);
  const ownerExchange = createOwnerKeyExchange(x25519.keygen(), callerExchange.keyCommitment);
  await joinRoom(fixture);

  owner.transport.sendKeys(ownerExchange.publicKeys);
  await waitUntil(() => findEvent(caller, 'peer-keys') !== undefined);
  caller.transport.sendKeys(callerExchange.publicKeys);
  caller.transport.setSessionKeys(callerExchange.deriveSessionKeys(ownerExchange.publicKeys));
  await waitUntil(() => findEvent(owner, 'peer-keys') !== undefined);
  owner.transport.setSessionKeys(ownerExchange.deriveSessionKeys(callerExchange.publicKeys));
  await waitForBoth(fixture, 'stream-added');
}

async function acceptCall(fixture: ContractFixture) {
  await connectMedia(fixture);
  fixture.owner.transport.accept();
  await waitForBoth(fixture, 'accepted');
}

export async function startTalking(fixture: ContractFixture) {
  const { caller, owner, waitUntil } = fixture;
  await acceptCall(fixture);
  for (const { transport } of [caller, owner]) {
    transport.subscribe();
    transport.publish();
  }
  await waitUntil(() => caller.isHearingPeer() && owner.isHearingPeer());
}

export const TRANSPORT_CONTRACT: Record<string, (fixture: ContractFixture) => Promise<void>> = {
  'delivers keys that were sent before either side joined': async (fixture) => {
    const publicKeys = Uint8Array.from({ length: 64 }, (_, index) => index);
    fixture.owner.transport.sendKeys(publicKeys);
    await joinRoom(fixture);

    await fixture.waitUntil(() => findEvent(fixture.caller, 'peer-keys') !== undefined);
    assert.deepEqual([...findEvent(fixture.caller, 'peer-keys')!.publicKeys], [...publicKeys]);
  },

  'connects media during the ring without a microphone or an accept': async (fixture) => {
    await connectMedia(fixture);

    for (const side of [fixture.caller, fixture.owner]) {
      assert.isFalse(side.isMicrophoneOpen());
      assert.isUndefined(findEvent(side, 'accepted'));
    }
  },

  'confirms to both sides an accept that preceded the join': async (fixture) => {
    fixture.owner.transport.accept();
    await connectMedia(fixture);

    await waitForBoth(fixture, 'accepted');
  },

  'plays published audio only after subscribe': async (fixture) => {
    const { caller, owner } = fixture;
    await acceptCall(fixture);
    caller.transport.publish();
    await fixture.sleep(SILENCE_WINDOW_MS);
    assert.isFalse(owner.isHearingPeer());

    owner.transport.subscribe();
    await fixture.waitUntil(() => owner.isHearingPeer());
  },

  'sends no voice while muted': async (fixture) => {
    const { caller, owner, waitUntil } = fixture;
    await startTalking(fixture);

    caller.transport.setMuted(true);
    await waitUntil(() => !owner.isHearingPeer() && caller.isHearingPeer());
    await fixture.sleep(SILENCE_WINDOW_MS);
    assert.isFalse(owner.isHearingPeer());

    caller.transport.setMuted(false);
    await waitUntil(() => owner.isHearingPeer());
  },

  'closes the microphone at once on leave': async (fixture) => {
    await startTalking(fixture);
    assert.isTrue(fixture.owner.isMicrophoneOpen());

    fixture.owner.transport.leave('hang-up');
    assert.isFalse(fixture.owner.isMicrophoneOpen());
  },

  'reports a hang-up to the other side': async (fixture) => {
    await acceptCall(fixture);
    fixture.owner.transport.leave('hang-up');

    await fixture.waitUntil(() => findEvent(fixture.caller, 'disconnected') !== undefined);
    assert.deepEqual(fixture.caller.events.at(-1), { type: 'disconnected', reason: 'hung-up' });
  },

  'delivers a cancel that preceded the join': async ({ caller, owner, waitUntil }) => {
    owner.join();
    caller.transport.leave('hang-up');
    caller.join();

    await waitUntil(() => findEvent(owner, 'disconnected') !== undefined);
    assert.deepEqual(owner.events.at(-1), { type: 'disconnected', reason: 'cancelled' });
    assert.isEmpty(caller.events);
  },
};
