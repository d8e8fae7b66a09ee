import { describe, expect, it } from 'vitest';
import { CALL_ID, createInMemoryRelay } from '../../../../test/support/in-memory-relay.ts';
import { createRtpPacket } from '../../../../test/support/turn-client.ts';

const RTP_PACKET = createRtpPacket();
const ICE_CHECK = Buffer.from('000100002112a442b7e7a701bc34d686fa87dfae', 'hex');
const HOUR_MS = 3_600_000;

function isMediaForwarded({ caller, owner }) {
  owner.receivedPayloads.length = 0;
  caller.sendChannelData(RTP_PACKET);
  return owner.receivedPayloads.length === 1;
}

describe('call state', () => {
  it('opens the gate of the accepted call alone', async () => {
    const relay = createInMemoryRelay();
    const acceptedCall = await relay.startCall('ringing', 'accepted-call');
    const otherCall = await relay.startCall('ringing', 'other-call');

    relay.setCallState('connected', 'accepted-call');

    expect(isMediaForwarded(acceptedCall)).toBe(true);
    expect(isMediaForwarded(otherCall)).toBe(false);
  });

  it('applies an Accept that precedes the first allocation', async () => {
    const relay = createInMemoryRelay();
    relay.setCallState('connected');

    expect(isMediaForwarded(await relay.startCall('ringing'))).toBe(true);
  });

  it('does not go back from connected to ringing', async () => {
    const relay = createInMemoryRelay();
    const call = await relay.startCall('connected');

    relay.setCallState('ringing');

    expect(isMediaForwarded(call)).toBe(true);
  });

  it('stays connected while both sides reconnect', async () => {
    const relay = createInMemoryRelay();
    const { caller, owner } = await relay.startCall('connected');
    relay.advanceTime(300_000);
    caller.disconnect();
    owner.disconnect();

    relay.advanceTime(20_000);

    expect(isMediaForwarded(await relay.startCall('ringing'))).toBe(true);
  });

  it('forgets a call that has had no allocation for a minute', async () => {
    const relay = createInMemoryRelay();
    const { caller, owner } = await relay.startCall('connected');
    caller.disconnect();
    owner.disconnect();

    relay.advanceTime(60_000);

    expect(relay.listCalls()).toEqual([]);
  });
});

describe('an ended call', () => {
  it('loses both allocations at once', async () => {
    const relay = createInMemoryRelay();
    const call = await relay.startCall('connected');

    relay.setCallState('ended');

    expect(isMediaForwarded(call)).toBe(false);
    expect([call.caller.isRetained(), call.owner.isRetained()]).toEqual([false, false]);
    expect(relay.getStatistics()).toMatchObject({ callCount: 0, allocationCount: 0 });
  });

  it('cannot allocate while its credentials last', async () => {
    const relay = createInMemoryRelay();
    const client = relay.connectClient('caller');
    relay.setCallState('ended');

    relay.advanceTime(119_999);

    await expect(client.allocate()).rejects.toThrow('TURN error 403');
  });

  it('is not revived by a late Accept', async () => {
    const relay = createInMemoryRelay();
    relay.setCallState('ended');

    relay.setCallState('connected');

    await expect(relay.connectClient('caller').allocate()).rejects.toThrow('TURN error 403');
  });

  it('is not revived by a clock that steps forward and back', async () => {
    const relay = createInMemoryRelay();
    const client = relay.connectClient('caller');
    relay.setCallState('ended');

    relay.stepServerClock(HOUR_MS);
    relay.stepServerClock(-HOUR_MS);

    await expect(client.allocate()).rejects.toThrow('TURN error 403');
  });

  it('stays ended while a clock that stepped back prolongs its credentials', async () => {
    const relay = createInMemoryRelay();
    const client = relay.connectClient('caller');
    relay.setCallState('ended');

    relay.stepServerClock(-HOUR_MS);
    relay.advanceTime(HOUR_MS);

    await expect(client.allocate()).rejects.toThrow('TURN error 403');
  });

  it('is forgotten after three minutes, when only new credentials could name it', async () => {
    const relay = createInMemoryRelay();
    relay.setCallState('ended');

    relay.advanceTime(180_000);

    await expect(relay.connectClient('caller').allocate()).resolves.toHaveProperty('port');
  });
});

describe('activity', () => {
  it('needs a packet from both sides', async () => {
    const relay = createInMemoryRelay();
    const { caller } = await relay.startCall('connected');

    caller.sendChannelData(RTP_PACKET);

    expect(relay.listCalls()).toEqual([{ callId: CALL_ID, isActive: false }]);
  });

  it('lasts ten seconds, and counts the ICE checks of a silent side', async () => {
    const relay = createInMemoryRelay();
    const { caller, owner } = await relay.startCall('connected');
    caller.sendChannelData(RTP_PACKET);
    owner.sendChannelData(ICE_CHECK);

    relay.advanceTime(9_999);
    expect(relay.listCalls()).toEqual([{ callId: CALL_ID, isActive: true }]);
    relay.advanceTime(1);
    expect(relay.listCalls()).toEqual([{ callId: CALL_ID, isActive: false }]);
  });
});

describe('the cap on calls', () => {
  it('refuses a call beyond it', async () => {
    const relay = createInMemoryRelay({ maxCalls: 1 });
    await relay.startCall('connected');

    await expect(relay.startCall('ringing', 'other-call')).rejects.toThrow('TURN error 508');
  });

  it('lets an admitted call restart ICE', async () => {
    const relay = createInMemoryRelay({ maxCalls: 1 });
    await relay.startCall('connected');

    expect(isMediaForwarded(await relay.startCall('connected'))).toBe(true);
  });

  it('reports no capacity from 95% on', async () => {
    const relay = createInMemoryRelay({ maxCalls: 20 });
    for (let index = 1; index <= 18; index += 1) await relay.startCall('ringing', `call-${index}`);
    expect(relay.hasCapacity()).toBe(true);

    await relay.startCall('ringing', 'call-19');

    expect(relay.hasCapacity()).toBe(false);
  });

  it('reports capacity again when a call ends', async () => {
    const relay = createInMemoryRelay({ maxCalls: 1 });
    await relay.startCall('connected');

    relay.setCallState('ended');

    expect(relay.hasCapacity()).toBe(true);
  });
});

describe('the cap on allocations per side', () => {
  async function addCallerAllocations(relay, allocationCount) {
    const clients = [];
    for (let index = 0; index < allocationCount; index += 1) {
      relay.advanceTime(100);
      clients.push(relay.connectClient('caller'));
      await clients[index].allocate();
    }
    return clients;
  }

  it('holds through any number of ICE restarts', async () => {
    const relay = createInMemoryRelay();

    await addCallerAllocations(relay, 50);

    expect(relay.getStatistics().allocationCount).toBe(24);
  });

  it("evicts neither the allocation that carries the media nor the other side's", async () => {
    const relay = createInMemoryRelay({ maxAllocationsPerSide: 3 });
    const call = await relay.startCall('connected');
    call.caller.sendChannelData(RTP_PACKET);

    await addCallerAllocations(relay, 10);

    expect(isMediaForwarded(call)).toBe(true);
  });

  it('evicts the least recently used allocation', async () => {
    const relay = createInMemoryRelay({ maxAllocationsPerSide: 3 });
    const { caller } = await relay.startCall('ringing');
    const [second, third] = await addCallerAllocations(relay, 2);
    caller.sendChannelData(ICE_CHECK);

    await addCallerAllocations(relay, 1);

    expect([caller, second, third].map((client) => client.isRetained())).toEqual([
      true,
      false,
      true,
    ]);
  });
});

describe('an address at maxCallsPerAddress', () => {
  async function fillQuota() {
    const relay = createInMemoryRelay({ maxCallsPerAddress: 1 });
    await relay.connectClient('caller').allocate();
    return relay;
  }

  it('is refused a new call', async () => {
    const client = (await fillQuota()).connectClient('caller', { callId: 'new-call' });
    await expect(client.allocate()).rejects.toThrow('TURN error 486');
  });

  it('can still join a call that another address has started', async () => {
    const relay = await fillQuota();
    await relay.connectClient('caller', { callId: 'new-call', ip: '127.0.0.2' }).allocate();
    const client = relay.connectClient('owner', { callId: 'new-call' });
    await expect(client.allocate()).resolves.toHaveProperty('port');
  });

  it('can start a call once its earlier one has ended', async () => {
    const relay = await fillQuota();
    relay.setCallState('ended');
    const client = relay.connectClient('caller', { callId: 'new-call' });
    await expect(client.allocate()).resolves.toHaveProperty('port');
  });
});
