import { beforeEach, describe, expect, it } from 'vitest';
import { createInMemoryRelay } from '../../../../test/support/in-memory-relay.ts';
import { createRtpPacket } from '../../../../test/support/turn-client.ts';
import { AttributeType, decodeXorAddress } from '../stun/attributes.ts';
import { encodeChannelData } from '../stun/channel-data.ts';
import { findAttribute, parseStunMessage } from '../stun/message.ts';

const RTP_PACKET = createRtpPacket();
let relay;

beforeEach(() => {
  relay = createInMemoryRelay();
});

/** Returns both sides of a connected call, with no permission or channel yet. */
async function allocateBothSides() {
  const caller = relay.connectClient('caller');
  const owner = relay.connectClient('owner');
  relay.setCallState('connected');
  return {
    caller,
    owner,
    callerAddress: await caller.allocate(),
    ownerAddress: await owner.allocate(),
  };
}

describe('forwarding', () => {
  it("delivers ChannelData under the receiver's channel number", async () => {
    const { caller, owner, callerAddress, ownerAddress } = await allocateBothSides();
    await caller.bindChannel(ownerAddress, 0x4001);
    await owner.bindChannel(callerAddress, 0x7fff);

    caller.sendChannelData(RTP_PACKET, 0x4001);

    expect(owner.receivedPackets.at(-1)).toEqual(encodeChannelData(0x7fff, RTP_PACKET));
  });

  it('delivers a Send indication as ChannelData to a receiver with a channel', async () => {
    const { caller, owner, ownerAddress } = await relay.startCall('connected');

    caller.sendIndication(ownerAddress, RTP_PACKET);

    expect(owner.receivedPackets.at(-1)).toEqual(encodeChannelData(0x4000, RTP_PACKET));
  });

  it("names the sender's virtual address to a receiver without a channel", async () => {
    const { caller, owner, callerAddress, ownerAddress } = await allocateBothSides();
    await caller.bindChannel(ownerAddress);
    await owner.createPermission(callerAddress);

    caller.sendChannelData(RTP_PACKET);

    const indication = parseStunMessage(owner.receivedPackets.at(-1));
    const peerValue = findAttribute(indication, AttributeType.xorPeerAddress);
    expect(decodeXorAddress(peerValue, indication.transactionId)).toEqual(callerAddress);
    expect(owner.receivedPayloads).toEqual([RTP_PACKET]);
  });

  it('works with permissions alone', async () => {
    const { caller, owner, callerAddress, ownerAddress } = await allocateBothSides();
    await caller.createPermission(ownerAddress);
    await owner.createPermission(callerAddress);

    owner.sendIndication(callerAddress, RTP_PACKET);

    expect(caller.receivedPayloads).toEqual([RTP_PACKET]);
  });

  it("needs the receiver's permission", async () => {
    const { caller, owner, ownerAddress } = await allocateBothSides();
    await caller.createPermission(ownerAddress);

    caller.sendIndication(ownerAddress, RTP_PACKET);

    expect(owner.receivedPayloads).toEqual([]);
  });

  it("needs the sender's permission", async () => {
    const { caller, owner, callerAddress, ownerAddress } = await allocateBothSides();
    await owner.createPermission(callerAddress);

    caller.sendIndication(ownerAddress, RTP_PACKET);

    expect(owner.receivedPayloads).toEqual([]);
  });

  it('never reaches another call', async () => {
    const { caller } = await relay.startCall('connected');
    const otherCall = await relay.startCall('connected', 'other-call');

    caller.sendIndication(otherCall.ownerAddress, RTP_PACKET);

    expect(otherCall.owner.receivedPayloads).toEqual([]);
  });

  it('strips the bytes that follow the payload of a datagram', async () => {
    const { caller, owner } = await relay.startCall('connected');
    const message = encodeChannelData(0x4000, RTP_PACKET);

    caller.sendPacket(Buffer.concat([message, Buffer.alloc(500)]));

    expect(owner.receivedPackets.at(-1)).toEqual(message);
  });

  it('drops a packet whose frame is too short to decrypt', async () => {
    const { caller, owner, ownerAddress } = await relay.startCall('connected');

    caller.sendChannelData(createRtpPacket(52));
    caller.sendIndication(ownerAddress, createRtpPacket(52));

    expect(owner.receivedPayloads).toEqual([]);
  });

  it('drops an oversized packet', async () => {
    const { caller, owner } = await relay.startCall('connected');

    caller.sendChannelData(createRtpPacket(2045));

    expect(owner.receivedPayloads).toEqual([]);
  });

  it("stops once the receiver's allocation is gone", async () => {
    const { caller, owner } = await relay.startCall('connected');
    await owner.refreshAllocation(0);

    caller.sendChannelData(RTP_PACKET);

    expect(owner.receivedPayloads).toEqual([]);
  });

  it('counts forwarded and dropped packets', async () => {
    const { caller } = await relay.startCall('connected');

    caller.sendChannelData(createRtpPacket(100));
    caller.sendChannelData(createRtpPacket(60));
    caller.sendChannelData(createRtpPacket(70), 0x4001);

    expect(relay.getStatistics()).toEqual({
      callCount: 1,
      allocationCount: 2,
      forwardedPacketCount: 2,
      forwardedByteCount: 160,
      droppedPacketCount: 1,
    });
  });
});

describe('the gate during the ring', () => {
  it.each([
    ['a STUN check', '000100002112a442b7e7a701bc34d686fa87dfae'],
    ['DTLS change_cipher_spec', '14fefd0000000000000001000101'],
    ['a DTLS alert', '15fefd000000000000000100020228'],
    ['a DTLS handshake record', '16fefd0000000000000000000101'],
    ['an encrypted DTLS 1.3 record', '2e00010004aabbccdd'],
  ])('passes %s', async (_name, hex) => {
    const { caller, owner } = await relay.startCall('ringing');

    caller.sendChannelData(Buffer.from(hex, 'hex'));

    expect(owner.receivedPayloads).toEqual([Buffer.from(hex, 'hex')]);
  });

  it.each([
    ['RTP', '806f00010000000011223344aabb'],
    ['RTP whose timestamp is the magic cookie', '806f00002112a442b7e7a701bc34d686fa87dfae'],
    ['RTCP', '80c9000111223344'],
    ['DTLS application data', '17fefd0001000000000001000101'],
    ['a packet that only starts like STUN', '0001000000000000b7e7a701bc34d686fa87dfae'],
    ['an empty payload', ''],
  ])('drops %s in both directions and both framings', async (_name, hex) => {
    const { caller, owner, callerAddress, ownerAddress } = await relay.startCall('ringing');
    const payload = Buffer.from(hex, 'hex');

    caller.sendChannelData(payload);
    caller.sendIndication(ownerAddress, payload);
    owner.sendChannelData(payload);
    owner.sendIndication(callerAddress, payload);

    expect([...caller.receivedPayloads, ...owner.receivedPayloads]).toEqual([]);
  });
});

describe('the bandwidth cap', () => {
  /** With the 64 bytes of overhead, each packet costs 1,000 bytes. */
  function sendBurst(client) {
    for (let index = 0; index < 100; index += 1) client.sendChannelData(createRtpPacket(936));
  }

  it('passes a minute of 64 kbit/s audio in 20 ms packets', async () => {
    const { caller, owner } = await relay.startCall('connected');

    for (let index = 0; index < 3000; index += 1) {
      caller.sendChannelData(createRtpPacket(220));
      relay.advanceTime(20);
    }

    expect(owner.receivedPayloads).toHaveLength(3000);
  });

  it('limits a burst to two seconds of budget, however long the side was silent', async () => {
    const { caller, owner } = await relay.startCall('connected');
    relay.advanceTime(60_000);

    sendBurst(caller);

    expect(owner.receivedPayloads).toHaveLength(48);
  });

  it('refills at 24,000 bytes per second', async () => {
    const { caller, owner } = await relay.startCall('connected');
    sendBurst(caller);
    owner.receivedPayloads.length = 0;

    relay.advanceTime(1000);
    sendBurst(caller);

    expect(owner.receivedPayloads).toHaveLength(24);
  });

  it("leaves the other side's budget untouched", async () => {
    const { caller, owner } = await relay.startCall('connected');
    sendBurst(caller);

    owner.sendChannelData(RTP_PACKET);

    expect(caller.receivedPayloads).toEqual([RTP_PACKET]);
  });

  it('is shared by all the allocations of a side', async () => {
    const { caller, owner, ownerAddress } = await relay.startCall('connected');
    const secondCaller = relay.connectClient('caller');
    await secondCaller.allocate();
    await secondCaller.bindChannel(ownerAddress);

    sendBurst(secondCaller);
    sendBurst(caller);

    expect(owner.receivedPayloads).toHaveLength(48);
  });
});
