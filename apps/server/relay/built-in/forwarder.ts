/** The per-packet path: moves a payload from one side of a call to the other, in memory. */
import { randomBytes } from 'node:crypto';
import { AttributeType, decodeXorAddress, encodeXorAddress } from '../stun/attributes.ts';
import {
  CHANNEL_HEADER_BYTES,
  encodeChannelData,
  getChannelDataLength,
  getChannelPayload,
} from '../stun/channel-data.ts';
import {
  encodeStunMessage,
  findAttribute,
  MessageClass,
  Method,
  TRANSACTION_ID_BYTES,
  type StunMessage,
} from '../stun/message.ts';
import { findPeer, type Allocation } from './allocation.ts';
import { isHandshakePacket, isSelectedPairTraffic } from './gate.ts';
import { hasShortFrame } from './short-frame.ts';

/** Charged on top of each payload, so that the bandwidth cap bounds the packet rate too. */
const PACKET_OVERHEAD_BYTES = 64;

/** Each function returns whether the packet was forwarded. */
export interface Forwarder {
  /** Overwrites the channel number in `packet`. */
  forwardChannelData(sender: Allocation, packet: Buffer): boolean;
  forwardSendIndication(sender: Allocation, indication: StunMessage): boolean;
  readonly counters: { forwardedPacketCount: number; forwardedByteCount: number };
}

export function createForwarder(getMonotonicMs: () => number): Forwarder {
  const counters = { forwardedPacketCount: 0, forwardedByteCount: 0 };
  // Nothing answers an indication, so one transaction id serves them all.
  const transactionId = randomBytes(TRANSACTION_ID_BYTES);

  /**
   * Applies the permissions, the gate and the bandwidth cap to the payload, which is `bytes` from
   * `payloadOffset` on. Taking an offset spares a connected call one Buffer view per packet.
   */
  function admitPacket(
    sender: Allocation,
    receiver: Allocation,
    bytes: Buffer,
    payloadOffset: number,
  ): boolean {
    const firstByte = bytes[payloadOffset];
    if (firstByte === undefined || !sender.hasPermission || !receiver.hasPermission) return false;

    const { call, side } = sender;
    const nowMs = getMonotonicMs();
    sender.lastUsedAtMs = nowMs;
    side.lastPacketAtMs = nowMs;
    if (isSelectedPairTraffic(firstByte)) side.selectedAllocation = sender;

    if (!call.isConnected && !isHandshakePacket(bytes.subarray(payloadOffset))) return false;
    if (hasShortFrame(bytes, payloadOffset)) return false;
    const payloadLength = bytes.length - payloadOffset;
    if (!side.bandwidth.tryConsume(payloadLength + PACKET_OVERHEAD_BYTES, nowMs)) return false;

    counters.forwardedPacketCount += 1;
    counters.forwardedByteCount += payloadLength;
    return true;
  }

  function encodeDataIndication(sender: Allocation, payload: Buffer): Buffer {
    const peerAddress = encodeXorAddress(sender.relayedAddress, transactionId);
    return encodeStunMessage({
      method: Method.data,
      messageClass: MessageClass.indication,
      transactionId,
      attributes: [
        { type: AttributeType.xorPeerAddress, value: peerAddress },
        { type: AttributeType.data, value: payload },
      ],
    });
  }

  return {
    counters,

    forwardChannelData(sender, packet) {
      // A datagram may have bytes after its payload, which must not bypass the gate or the cap.
      const length = getChannelDataLength(packet);
      const message = length === packet.length ? packet : packet.subarray(0, length);
      const receiver = sender.peersByChannel.get(message.readUInt16BE(0));
      if (!receiver || !admitPacket(sender, receiver, message, CHANNEL_HEADER_BYTES)) return false;

      const channelNumber = receiver.channelsByPeer.get(sender);
      if (channelNumber === undefined) {
        receiver.connection.send(encodeDataIndication(sender, getChannelPayload(message)));
      } else {
        message.writeUInt16BE(channelNumber, 0);
        receiver.connection.send(message);
      }
      return true;
    },

    forwardSendIndication(sender, indication) {
      const payload = findAttribute(indication, AttributeType.data);
      const addressValue = findAttribute(indication, AttributeType.xorPeerAddress);
      const peerAddress = addressValue && decodeXorAddress(addressValue, indication.transactionId);
      const receiver = peerAddress && findPeer(sender, peerAddress);
      if (!payload || !receiver || !admitPacket(sender, receiver, payload, 0)) return false;

      const channelNumber = receiver.channelsByPeer.get(sender);
      receiver.connection.send(
        channelNumber === undefined
          ? encodeDataIndication(sender, payload)
          : encodeChannelData(channelNumber, payload),
      );
      return true;
    },
  };
}
