/** What each authenticated TURN request does (RFC 8656, sections 7, 8, 10 and 12). */
import {
  AddressFamily,
  AttributeType,
  decodeXorAddress,
  encodeUint32,
  encodeXorAddress,
  ErrorCode,
  UDP_PROTOCOL_NUMBER,
} from '../stun/attributes.ts';
import { isChannelNumber } from '../stun/channel-data.ts';
import { findAttribute, type StunMessage } from '../stun/message.ts';
import {
  addAllocation,
  evictLeastRecentlyUsed,
  findPeer,
  removeAllocation,
  type Allocation,
  type ClientConnection,
} from './allocation.ts';
import type { Credentials } from './authenticator.ts';
import type { CallTable } from './call-table.ts';
import type { RelayLimits } from './limits.ts';
import { getNetworkKey } from './network-key.ts';
import { createErrorReply, createSuccessReply, type Reply } from './reply.ts';

const REFUSAL_ERROR_CODES = {
  ended: ErrorCode.forbidden,
  full: ErrorCode.insufficientCapacity,
  'over-quota': ErrorCode.allocationQuotaReached,
};

export interface TurnMethods {
  createAllocation(
    connection: ClientConnection,
    request: StunMessage,
    credentials: Credentials,
  ): Reply;
  /** Answers an Allocate request on a connection that already has `allocation`. */
  repeatAllocation(allocation: Allocation, request: StunMessage): Reply;
  refreshAllocation(allocation: Allocation, request: StunMessage): Reply;
  createPermission(allocation: Allocation, request: StunMessage): Reply;
  bindChannel(allocation: Allocation, request: StunMessage): Reply;
}

export function createTurnMethods(options: {
  callTable: CallTable;
  limits: RelayLimits;
  getMonotonicMs: () => number;
}): TurnMethods {
  const { callTable, limits, getMonotonicMs } = options;
  const lifetimeSec = limits.allocationLifetimeSec;
  const lifetimeAttribute = { type: AttributeType.lifetime, value: encodeUint32(lifetimeSec) };

  function describeAllocation(allocation: Allocation, { transactionId }: StunMessage): Reply {
    const relayedAddress = encodeXorAddress(allocation.relayedAddress, transactionId);
    const mappedAddress = encodeXorAddress(allocation.connection.remoteAddress, transactionId);
    return createSuccessReply([
      { type: AttributeType.xorRelayedAddress, value: relayedAddress },
      { type: AttributeType.xorMappedAddress, value: mappedAddress },
      lifetimeAttribute,
    ]);
  }

  return {
    createAllocation(connection, request, credentials) {
      const transport = findAttribute(request, AttributeType.requestedTransport);
      if (transport?.length !== 4) return createErrorReply(ErrorCode.badRequest);
      if (transport[0] !== UDP_PROTOCOL_NUMBER) {
        return createErrorReply(ErrorCode.unsupportedTransport);
      }
      const family = findAttribute(request, AttributeType.requestedAddressFamily);
      if (family && family[0] !== AddressFamily.ipv4) {
        return createErrorReply(ErrorCode.addressFamilyNotSupported);
      }

      const networkKey = getNetworkKey(connection.remoteAddress.ip);
      const admission = callTable.admitCall(credentials.callId, networkKey);
      if (admission.outcome !== 'admitted') {
        return createErrorReply(REFUSAL_ERROR_CODES[admission.outcome]);
      }
      // Refusing instead would fail the ICE restart of a client whose old network has gone.
      const side = admission.call.sides[credentials.role];
      if (side.allocations.size >= limits.maxAllocationsPerSide) evictLeastRecentlyUsed(side);

      const allocation = addAllocation({
        call: admission.call,
        connection,
        credentials,
        transactionIdHex: request.transactionId.toString('hex'),
        nowMs: getMonotonicMs(),
        lifetimeSec,
      });
      return describeAllocation(allocation, request);
    },

    repeatAllocation(allocation, request) {
      const isRetransmission =
        request.transactionId.toString('hex') === allocation.transactionIdHex;
      if (!isRetransmission) return createErrorReply(ErrorCode.allocationMismatch);
      return describeAllocation(allocation, request);
    },

    refreshAllocation(allocation, request) {
      const requestedLifetime = findAttribute(request, AttributeType.lifetime);
      if (requestedLifetime && requestedLifetime.length !== 4) {
        return createErrorReply(ErrorCode.badRequest);
      }
      if (requestedLifetime?.readUInt32BE() === 0) {
        removeAllocation(allocation);
        return createSuccessReply([{ type: AttributeType.lifetime, value: requestedLifetime }]);
      }
      allocation.expiresAtMs = getMonotonicMs() + lifetimeSec * 1000;
      return createSuccessReply([lifetimeAttribute]);
    },

    createPermission(allocation, request) {
      const peerAddresses = request.attributes
        .filter(({ type }) => type === AttributeType.xorPeerAddress)
        .map(({ value }) => decodeXorAddress(value, request.transactionId));
      if (peerAddresses.length === 0 || peerAddresses.includes(null)) {
        return createErrorReply(ErrorCode.badRequest);
      }
      if (!peerAddresses.every((address) => address?.ip.equals(allocation.peerSide.virtualIp))) {
        return createErrorReply(ErrorCode.forbidden);
      }
      allocation.hasPermission = true;
      return createSuccessReply();
    },

    bindChannel(allocation, request) {
      const channelValue = findAttribute(request, AttributeType.channelNumber);
      const addressValue = findAttribute(request, AttributeType.xorPeerAddress);
      const peerAddress = addressValue && decodeXorAddress(addressValue, request.transactionId);
      if (channelValue?.length !== 4 || !peerAddress) return createErrorReply(ErrorCode.badRequest);
      const peer = findPeer(allocation, peerAddress);
      if (!peer) return createErrorReply(ErrorCode.forbidden);

      const { peersByChannel, channelsByPeer } = allocation;
      const channelNumber = channelValue.readUInt16BE();
      const isRefresh = peersByChannel.get(channelNumber) === peer;
      const isUnbound = !peersByChannel.has(channelNumber) && !channelsByPeer.has(peer);
      if (!isChannelNumber(channelNumber) || !(isRefresh || isUnbound)) {
        return createErrorReply(ErrorCode.badRequest);
      }
      peersByChannel.set(channelNumber, peer);
      channelsByPeer.set(peer, channelNumber);
      allocation.hasPermission = true;
      return createSuccessReply();
    },
  };
}
