import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createInMemoryRelay } from '../../../../test/support/in-memory-relay.ts';
import {
  malformedPacketArbitrary,
  stunMessageArbitrary,
} from '../../../../test/support/stun-arbitraries.ts';
import {
  createPeerAttribute,
  createRtpPacket,
  createTransactionId,
  getErrorCode,
  UDP_TRANSPORT_ATTRIBUTE,
} from '../../../../test/support/turn-client.ts';
import { AttributeType, decodeXorAddress, parseIp } from '../stun/attributes.ts';
import { findAttribute, Method, parseStunMessage } from '../stun/message.ts';

const MINUTE_MS = 60_000;
let relay;

beforeEach(() => {
  relay = createInMemoryRelay();
});

/** Returns a client that holds a nonce and no allocation. */
async function connectChallengedClient() {
  const client = relay.connectClient('caller');
  await client.allocate();
  await client.refreshAllocation(0);
  return client;
}

function encodeAllocateRequest(client) {
  return client.encodeRequest(Method.allocate, [UDP_TRANSPORT_ATTRIBUTE], createTransactionId());
}

describe('authentication', () => {
  it('challenges an unsigned request and keeps no state for it', async () => {
    const client = relay.connectClient('caller');

    const response = await client.sendRequest(Method.allocate, [UDP_TRANSPORT_ATTRIBUTE]);

    expect(getErrorCode(response)).toBe(401);
    expect(client.isRetained()).toBe(false);
  });

  it('refuses credentials from another secret', async () => {
    const client = relay.connectClient('caller', { secret: 'other' });

    await expect(client.allocate()).rejects.toThrow('TURN error 401');
  });

  it("refuses the caller's password with the owner's username", async () => {
    const client = relay.connectClient('caller');
    client.access.username = client.access.username.replace('.caller', '.owner');

    await expect(client.allocate()).rejects.toThrow('TURN error 401');
  });

  it('accepts credentials until they expire', async () => {
    const client = relay.connectClient('caller');
    relay.advanceTime(2 * MINUTE_MS - 1);

    await client.allocate();

    expect(relay.getStatistics().allocationCount).toBe(1);
  });

  it('refuses expired credentials and keeps no state for them', async () => {
    const client = relay.connectClient('caller');
    relay.advanceTime(2 * MINUTE_MS);

    await expect(client.allocate()).rejects.toThrow('TURN error 401');
    expect(client.isRetained()).toBe(false);
    expect(relay.listCalls()).toEqual([]);
  });

  it('refuses a signed request that is replayed from another address', async () => {
    const client = await connectChallengedClient();
    const otherClient = relay.connectClient('caller');

    otherClient.sendPacket(encodeAllocateRequest(client));

    expect(getErrorCode(parseStunMessage(otherClient.receivedPackets[0]))).toBe(438);
  });

  it('refuses a nonce after an hour', async () => {
    const client = await connectChallengedClient();
    relay.advanceTime(60 * MINUTE_MS);

    expect(getErrorCode(await client.sendRequest(Method.refresh, []))).toBe(438);
  });

  it('refuses other valid credentials on an existing allocation', async () => {
    const client = relay.connectClient('caller');
    await client.allocate();
    Object.assign(client.access, relay.connectClient('owner').access);

    await expect(client.refreshAllocation()).rejects.toThrow('TURN error 441');
  });
});

describe('Binding', () => {
  it.each(['127.0.0.9', '::1'])('tells a client at %s its own address', async (ip) => {
    const client = relay.connectClient('caller', { ip });

    const response = await client.sendRequest(Method.binding, []);

    const value = findAttribute(response, AttributeType.xorMappedAddress);
    expect(decodeXorAddress(value, response.transactionId)).toEqual(client.address);
  });
});

describe('Allocate', () => {
  it.each([
    ['caller', '127.0.0.9', '203.0.113.1'],
    ['caller', '::1', '203.0.113.1'],
    ['owner', '::1', '203.0.113.2'],
  ])('gives the %s at %s the virtual address %s', async (role, ip, expectedIp) => {
    const relayedAddress = await relay.connectClient(role, { ip }).allocate();

    expect(relayedAddress.ip).toEqual(parseIp(expectedIp));
  });

  it('answers a retransmission with the same response', async () => {
    const client = await connectChallengedClient();
    const request = encodeAllocateRequest(client);

    client.sendPacket(request);
    client.sendPacket(request);

    expect(client.receivedPackets.at(-1)).toEqual(client.receivedPackets.at(-2));
    expect(relay.getStatistics().allocationCount).toBe(1);
  });

  it("allocates once for a request that is retransmitted while it waits for the server's time", async () => {
    const client = await connectChallengedClient();
    const request = encodeAllocateRequest(client);
    const deliverServerTime = relay.deferServerTime();

    client.sendPacket(request);
    client.sendPacket(request);
    deliverServerTime();

    expect(relay.getStatistics().allocationCount).toBe(1);
  });

  it("allocates nothing for a client that disconnects while it waits for the server's time", async () => {
    const client = await connectChallengedClient();
    const deliverServerTime = relay.deferServerTime();

    client.sendPacket(encodeAllocateRequest(client));
    client.disconnect();
    deliverServerTime();

    expect(relay.getStatistics().allocationCount).toBe(0);
  });

  it('refuses a second allocation on one connection', async () => {
    const client = relay.connectClient('caller');
    await client.allocate();

    await expect(client.allocate()).rejects.toThrow('TURN error 437');
  });

  const createAttribute = (type, firstByte) => ({ type, value: Buffer.from([firstByte, 0, 0, 0]) });

  it.each([
    ['an empty transport', 400, [{ ...UDP_TRANSPORT_ATTRIBUTE, value: Buffer.alloc(0) }]],
    ['a TCP relayed address', 442, [createAttribute(AttributeType.requestedTransport, 6)]],
    [
      'an IPv6 relayed address',
      440,
      [UDP_TRANSPORT_ATTRIBUTE, createAttribute(AttributeType.requestedAddressFamily, 2)],
    ],
    ['an unknown required attribute', 420, [UDP_TRANSPORT_ATTRIBUTE, createAttribute(0x7fff, 0)]],
  ])('refuses a request with %s with error %i', async (_name, errorCode, attributes) => {
    const client = relay.connectClient('caller');

    await expect(client.allocate(attributes)).rejects.toThrow(`TURN error ${errorCode}`);
  });

  it('ignores an unknown optional attribute', async () => {
    await relay
      .connectClient('caller')
      .allocate([UDP_TRANSPORT_ATTRIBUTE, createAttribute(0xff05, 0)]);

    expect(relay.getStatistics().allocationCount).toBe(1);
  });
});

describe('Refresh', () => {
  it('keeps a call for four hours, long after its credentials and first nonce expire', async () => {
    const { caller, owner } = await relay.startCall('connected');

    for (let elapsedMinutes = 0; elapsedMinutes < 240; elapsedMinutes += 9) {
      relay.advanceTime(9 * MINUTE_MS);
      await caller.refreshAllocation();
      await owner.refreshAllocation();
    }
    caller.sendChannelData(createRtpPacket());

    expect(owner.receivedPayloads).toEqual([createRtpPacket()]);
  });

  it('grants ten minutes to a client that asks for more', async () => {
    const { caller } = await relay.startCall('connected');

    expect(await caller.refreshAllocation(3600)).toBe(600);
  });

  it('drops the allocation for a lifetime of 0', async () => {
    const { caller } = await relay.startCall('connected');

    await caller.refreshAllocation(0);

    expect(caller.isRetained()).toBe(false);
    await expect(caller.refreshAllocation()).rejects.toThrow('TURN error 437');
  });

  it('drops an allocation that is not refreshed for ten minutes', async () => {
    await relay.connectClient('caller').allocate();

    relay.advanceTime(10 * MINUTE_MS - 1);
    expect(relay.getStatistics().allocationCount).toBe(1);
    relay.advanceTime(1);
    expect(relay.getStatistics().allocationCount).toBe(0);
  });
});

describe('CreatePermission and ChannelBind', () => {
  it.each(['127.0.0.1', '::1', '203.0.113.1'])("refuse %s as the caller's peer", async (ip) => {
    const { caller, ownerAddress } = await relay.startCall('connected');
    const peer = { ip: parseIp(ip), port: ownerAddress.port };

    await expect(caller.createPermission(peer)).rejects.toThrow('TURN error 403');
    await expect(caller.bindChannel(peer, 0x4001)).rejects.toThrow('TURN error 403');
  });

  it('accept the refresh of a channel', async () => {
    const { caller, ownerAddress } = await relay.startCall('connected');

    await expect(caller.bindChannel(ownerAddress)).resolves.toBeUndefined();
  });

  it('refuse a second channel to one peer', async () => {
    const { caller, ownerAddress } = await relay.startCall('connected');

    await expect(caller.bindChannel(ownerAddress, 0x4001)).rejects.toThrow('TURN error 400');
  });

  it.each([
    ['bound to another peer', 0x4000],
    ['below the range', 0x3fff],
    ['above the range', 0x8000],
  ])('refuse a channel number that is %s', async (_name, channelNumber) => {
    const { caller } = await relay.startCall('connected');
    const peer = await relay.connectClient('owner').allocate();

    await expect(caller.bindChannel(peer, channelNumber)).rejects.toThrow('TURN error 400');
  });
});

describe('the request handler', () => {
  it('answers malformed input from a stranger with at most 28 extra bytes, and keeps no state', () => {
    const client = relay.connectClient('caller', { ip: '::1' });

    fc.assert(
      fc.property(malformedPacketArbitrary, (packet) => {
        client.sendPacket(packet);

        const responseLength = Buffer.concat(client.receivedPackets.splice(0)).length;
        return responseLength <= packet.length + 28 && !client.isRetained();
      }),
      { examples: [[client.encodeRequest(Method.allocate, [], createTransactionId())]] },
    );
  });

  it('forwards no RTP from malformed input during the ring', async () => {
    relay = createInMemoryRelay({ maxBytesPerSecondPerSide: Number.MAX_SAFE_INTEGER });
    const { caller, owner } = await relay.startCall('ringing');

    fc.assert(
      fc.property(malformedPacketArbitrary, (packet) => {
        caller.sendPacket(packet);

        caller.receivedPackets.length = 0;
        owner.receivedPackets.length = 0;
        return owner.receivedPayloads.splice(0).every((payload) => payload[0] < 0x80);
      }),
    );
  });

  it('answers correctly signed malformed input exactly once', async () => {
    const { caller, ownerAddress } = await relay.startCall('connected');

    fc.assert(
      fc.property(stunMessageArbitrary, fc.boolean(), (message, hasValidPeer) => {
        const { method, attributes, transactionId } = message;
        const peerAttributes = hasValidPeer
          ? [createPeerAttribute(ownerAddress, transactionId)]
          : [];
        // The valid attributes come last, so they apply only where no arbitrary one precedes them.
        const allAttributes = [...attributes, ...peerAttributes, UDP_TRANSPORT_ATTRIBUTE];
        caller.receivedPackets.length = 0;

        caller.sendPacket(caller.encodeRequest(method, allAttributes, transactionId));

        return caller.receivedPackets.length === 1;
      }),
    );
  });
});
