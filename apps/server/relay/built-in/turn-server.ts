/** Takes each message from a client, over any transport, and forwards, answers or drops it. */
import type { RelayStatistics } from '../relay.ts';
import { AttributeType, encodeXorAddress, ErrorCode } from '../stun/attributes.ts';
import { isChannelData } from '../stun/channel-data.ts';
import {
  encodeStunMessage,
  MessageClass,
  Method,
  parseStunMessage,
  type ParsedStunMessage,
} from '../stun/message.ts';
import { MAX_MESSAGE_BYTES } from '../stun/stream-framer.ts';
import { removeAllocation, type Allocation, type ClientConnection } from './allocation.ts';
import { createAuthenticator, type Credentials } from './authenticator.ts';
import type { CallTable } from './call-table.ts';
import { createForwarder } from './forwarder.ts';
import type { RelayLimits } from './limits.ts';
import { createErrorReply, createSuccessReply, type Reply } from './reply.ts';
import { createTurnMethods } from './turn-methods.ts';

/** Bounds what waits on a blocked main thread. */
const MAX_PENDING_ALLOCATE_REQUESTS = 4096;
const MIN_OPTIONAL_ATTRIBUTE_TYPE = 0x8000;
const KNOWN_ATTRIBUTE_TYPES = new Set<number>(Object.values(AttributeType));

type PacketOutcome = 'forwarded' | 'answered' | 'dropped';

export interface TurnServer {
  /** Never throws, whatever `packet` holds. May modify `packet`. */
  handlePacket(connection: ClientConnection, packet: Buffer): PacketOutcome;
  handleDisconnect(connection: ClientConnection): void;
  getStatistics(): RelayStatistics;
}

export interface TurnServerOptions {
  secret: string;
  limits: RelayLimits;
  callTable: CallTable;
  getMonotonicMs: () => number;
  /** Calls back with a reading of the server's clock that is taken after this call. */
  requestServerTime: (onServerTime: (serverTimeMs: number) => void) => void;
}

function sendReply(
  connection: ClientConnection,
  { method, transactionId, hasFingerprint }: ParsedStunMessage,
  reply: Reply,
  key?: Buffer,
): void {
  connection.send(encodeStunMessage({ method, transactionId, ...reply }, { key, hasFingerprint }));
}

/** Returns an error if `request` has comprehension-required attributes that are not supported. */
function checkAttributeTypes(request: ParsedStunMessage): Reply | null {
  const unknownAttributes = request.attributes.filter(
    ({ type }) => type < MIN_OPTIONAL_ATTRIBUTE_TYPE && !KNOWN_ATTRIBUTE_TYPES.has(type),
  );
  if (unknownAttributes.length === 0) return null;
  const value = Buffer.alloc(unknownAttributes.length * 2);
  unknownAttributes.forEach(({ type }, index) => value.writeUInt16BE(type, index * 2));
  return createErrorReply(ErrorCode.unknownAttribute, [
    { type: AttributeType.unknownAttributes, value },
  ]);
}

function answerBinding(connection: ClientConnection, request: ParsedStunMessage): void {
  const value = encodeXorAddress(connection.remoteAddress, request.transactionId);
  const reply = createSuccessReply([{ type: AttributeType.xorMappedAddress, value }]);
  sendReply(connection, request, reply);
}

export function createTurnServer(options: TurnServerOptions): TurnServer {
  const { secret, limits, callTable, getMonotonicMs, requestServerTime } = options;
  const authenticator = createAuthenticator({ secret, getMonotonicMs });
  const methods = createTurnMethods({ callTable, limits, getMonotonicMs });
  const forwarder = createForwarder(getMonotonicMs);
  let droppedPacketCount = 0;
  let pendingAllocateCount = 0;

  function sendChallenge(
    connection: ClientConnection,
    request: ParsedStunMessage,
    errorCode: number,
  ): void {
    const challenge = authenticator.createChallenge(connection.remoteAddress);
    sendReply(connection, request, createErrorReply(errorCode, challenge));
  }

  /** Expiry is checked here alone, so an open allocation outlives its credentials. */
  function startAllocation(
    connection: ClientConnection,
    request: ParsedStunMessage,
    credentials: Credentials,
  ): void {
    if (connection.isAllocating || pendingAllocateCount >= MAX_PENDING_ALLOCATE_REQUESTS) return;
    pendingAllocateCount += 1;
    connection.isAllocating = true;
    connection.retain();

    requestServerTime((serverTimeMs) => {
      pendingAllocateCount -= 1;
      const hasDisconnected = !connection.isAllocating;
      if (hasDisconnected) return;
      connection.isAllocating = false;

      if (serverTimeMs >= credentials.expiresAtMs) {
        sendChallenge(connection, request, ErrorCode.unauthenticated);
      } else {
        const reply = methods.createAllocation(connection, request, credentials);
        sendReply(connection, request, reply, credentials.key);
      }
      if (!connection.allocation) connection.release();
    });
  }

  function applyRequest(
    allocation: Allocation | null,
    request: ParsedStunMessage,
    credentials: Credentials,
  ): Reply {
    if (!allocation) return createErrorReply(ErrorCode.allocationMismatch);
    if (request.method === Method.allocate) return methods.repeatAllocation(allocation, request);
    if (credentials.username !== allocation.credentials.username) {
      return createErrorReply(ErrorCode.wrongCredentials);
    }
    switch (request.method) {
      case Method.refresh:
        return methods.refreshAllocation(allocation, request);
      case Method.createPermission:
        return methods.createPermission(allocation, request);
      case Method.channelBind:
        return methods.bindChannel(allocation, request);
      default:
        return createErrorReply(ErrorCode.badRequest);
    }
  }

  function handleTurnRequest(connection: ClientConnection, request: ParsedStunMessage): void {
    const authentication = authenticator.authenticateRequest(request, connection.remoteAddress);
    if (authentication.outcome === 'refused') {
      sendChallenge(connection, request, authentication.errorCode);
      return;
    }
    const { credentials } = authentication;
    const attributeError = checkAttributeTypes(request);
    if (attributeError) {
      sendReply(connection, request, attributeError, credentials.key);
    } else if (request.method === Method.allocate && !connection.allocation) {
      startAllocation(connection, request, credentials);
    } else {
      const reply = applyRequest(connection.allocation, request, credentials);
      sendReply(connection, request, reply, credentials.key);
    }
  }

  function dispatchPacket(connection: ClientConnection, packet: Buffer): PacketOutcome {
    if (packet.length > MAX_MESSAGE_BYTES) return 'dropped';
    const { allocation } = connection;
    if (isChannelData(packet)) {
      const isForwarded = allocation && forwarder.forwardChannelData(allocation, packet);
      return isForwarded ? 'forwarded' : 'dropped';
    }

    const message = parseStunMessage(packet);
    if (message?.messageClass === MessageClass.indication && message.method === Method.send) {
      const isForwarded = allocation && forwarder.forwardSendIndication(allocation, message);
      return isForwarded ? 'forwarded' : 'dropped';
    }
    if (message?.messageClass !== MessageClass.request) return 'dropped';
    if (message.method === Method.binding) {
      answerBinding(connection, message);
      return 'answered';
    }
    // No client sends a bare header, and challenging one would amplify spoofed traffic the most.
    if (message.attributes.length === 0) return 'dropped';
    handleTurnRequest(connection, message);
    return 'answered';
  }

  return {
    handlePacket(connection, packet) {
      const outcome = dispatchPacket(connection, packet);
      if (outcome === 'dropped') droppedPacketCount += 1;
      return outcome;
    },
    handleDisconnect(connection) {
      connection.isAllocating = false;
      if (connection.allocation) removeAllocation(connection.allocation);
    },
    getStatistics: () => ({ ...callTable.getCounts(), ...forwarder.counters, droppedPacketCount }),
  };
}
