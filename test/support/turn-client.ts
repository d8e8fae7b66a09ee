/** A TURN client for tests and benchmarks. It works with the built-in relay and with coturn. */
import { randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect as connectTcp, isIPv6, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import {
  AttributeType,
  decodeXorAddress,
  encodeUint32,
  encodeXorAddress,
  UDP_PROTOCOL_NUMBER,
  type StunAttribute,
  type TransportAddress,
} from '@call-link/server/relay/stun/attributes.ts';
import {
  encodeChannelData,
  getChannelPayload,
  isChannelData,
} from '@call-link/server/relay/stun/channel-data.ts';
import {
  deriveLongTermKey,
  encodeStunMessage,
  findAttribute,
  MessageClass,
  Method,
  parseStunMessage,
  TRANSACTION_ID_BYTES,
  verifyIntegrity,
  type ParsedStunMessage,
  type StunMessage,
} from '@call-link/server/relay/stun/message.ts';
import { createStreamFramer, frameMessage } from '@call-link/server/relay/stun/stream-framer.ts';
import type { RelayTransport } from '@call-link/server/relay/urls.ts';

const RETRANSMISSION_INTERVAL_MS = 500;
const REQUEST_TIMEOUT_MS = 15_000;

export const DEFAULT_CHANNEL = 0x4000;
export const UDP_TRANSPORT_ATTRIBUTE = {
  type: AttributeType.requestedTransport,
  value: Buffer.from([UDP_PROTOCOL_NUMBER, 0, 0, 0]),
};

interface TurnClientOptions {
  /** Read at each request. */
  access: { username: string; credential: string };
  /** Takes each relayed payload, in place of `receivedPayloads`. */
  onPayload?: (payload: Buffer) => void;
}

interface SocketOptions extends TurnClientOptions {
  port: number;
  host?: string;
  localAddress?: string;
  /** The PEM certificate to trust, for TLS. */
  ca?: string;
}

export type TurnClient = ReturnType<typeof createTurnClient>;

export function createTransactionId() {
  return randomBytes(TRANSACTION_ID_BYTES);
}

export function getErrorCode(response: StunMessage) {
  const value = findAttribute(response, AttributeType.errorCode);
  return value ? value[2] * 100 + value[3] : null;
}

export function createPeerAttribute(peer: TransportAddress, transactionId: Buffer) {
  return { type: AttributeType.xorPeerAddress, value: encodeXorAddress(peer, transactionId) };
}

/** The protocol alone: it writes to `sendPacket`, and is fed through `receivePacket`. */
export function createTurnClient(
  options: TurnClientOptions & { sendPacket: (packet: Buffer) => void; isReliable: boolean },
) {
  const { access, sendPacket, isReliable } = options;
  const receivedPayloads: Buffer[] = [];
  const onPayload = options.onPayload ?? ((payload: Buffer) => receivedPayloads.push(payload));
  const responseHandlers = new Map<string, (response: ParsedStunMessage) => void>();
  let challenge: { realm: Buffer; nonce: Buffer } | undefined;

  function receivePacket(packet: Buffer) {
    if (isChannelData(packet)) return onPayload(getChannelPayload(packet));
    const message = parseStunMessage(packet);
    if (!message) throw new Error(`The server sent a malformed packet: ${packet.toString('hex')}`);
    if (message.method === Method.data) onPayload(findAttribute(message, AttributeType.data)!);
    else responseHandlers.get(message.transactionId.toString('hex'))?.(message);
  }

  function deriveKey() {
    return deriveLongTermKey(access.username, String(challenge?.realm), access.credential);
  }

  /** Signs the request once the server has sent a challenge. */
  function encodeRequest(method: number, attributes: StunAttribute[], transactionId: Buffer) {
    const request = { method, messageClass: MessageClass.request, transactionId, attributes };
    if (!challenge) return encodeStunMessage(request);
    const signedAttributes = [
      ...attributes,
      { type: AttributeType.username, value: Buffer.from(access.username) },
      { type: AttributeType.realm, value: challenge.realm },
      { type: AttributeType.nonce, value: challenge.nonce },
    ];
    return encodeStunMessage({ ...request, attributes: signedAttributes }, { key: deriveKey() });
  }

  /** Runs one transaction, and resolves with its response, be it a success or an error. */
  function sendRequest(
    method: number,
    attributes: StunAttribute[],
    transactionId = createTransactionId(),
  ) {
    const packet = encodeRequest(method, attributes, transactionId);
    let retransmissionTimer: NodeJS.Timeout | undefined;
    let timeoutTimer: NodeJS.Timeout | undefined;
    return new Promise<ParsedStunMessage>((resolve, reject) => {
      responseHandlers.set(transactionId.toString('hex'), resolve);
      timeoutTimer = setTimeout(reject, REQUEST_TIMEOUT_MS, new Error('TURN request timed out'));
      if (!isReliable) {
        retransmissionTimer = setInterval(sendPacket, RETRANSMISSION_INTERVAL_MS, packet);
      }
      sendPacket(packet);
    }).finally(() => {
      responseHandlers.delete(transactionId.toString('hex'));
      clearInterval(retransmissionTimer);
      clearTimeout(timeoutTimer);
    });
  }

  /** Answers one challenge, and rejects with "TURN error CODE" unless the request succeeds. */
  async function sendSignedRequest(
    method: number,
    createAttributes: (transactionId: Buffer) => StunAttribute[],
  ) {
    const runTransaction = (transactionId = createTransactionId()) =>
      sendRequest(method, createAttributes(transactionId), transactionId);
    let response = await runTransaction();
    const realm = findAttribute(response, AttributeType.realm);
    const nonce = findAttribute(response, AttributeType.nonce);
    if (realm && nonce) {
      challenge = { realm, nonce };
      response = await runTransaction();
    }
    const errorCode = getErrorCode(response);
    if (errorCode) throw new Error(`TURN error ${errorCode}`);
    if (!verifyIntegrity(response, deriveKey())) throw new Error('Wrong MESSAGE-INTEGRITY');
    return response;
  }

  return {
    receivedPayloads,
    receivePacket,
    sendPacket,
    encodeRequest,
    sendRequest,
    /** Resolves with the relayed address. */
    async allocate(attributes: StunAttribute[] = [UDP_TRANSPORT_ATTRIBUTE]) {
      const response = await sendSignedRequest(Method.allocate, () => attributes);
      const value = findAttribute(response, AttributeType.xorRelayedAddress)!;
      return decodeXorAddress(value, response.transactionId)!;
    },
    /** Resolves with the granted lifetime in seconds. */
    async refreshAllocation(lifetimeSec = 600) {
      const response = await sendSignedRequest(Method.refresh, () => [
        { type: AttributeType.lifetime, value: encodeUint32(lifetimeSec) },
      ]);
      return findAttribute(response, AttributeType.lifetime)!.readUInt32BE();
    },
    async createPermission(peer: TransportAddress) {
      await sendSignedRequest(Method.createPermission, (transactionId) => [
        createPeerAttribute(peer, transactionId),
      ]);
    },
    async bindChannel(peer: TransportAddress, channelNumber = DEFAULT_CHANNEL) {
      await sendSignedRequest(Method.channelBind, (transactionId) => [
        { type: AttributeType.channelNumber, value: encodeUint32(channelNumber * 0x10000) },
        createPeerAttribute(peer, transactionId),
      ]);
    },
    sendChannelData(payload: Buffer, channelNumber = DEFAULT_CHANNEL) {
      sendPacket(encodeChannelData(channelNumber, payload));
    },
    sendIndication(peer: TransportAddress, payload: Buffer) {
      const transactionId = createTransactionId();
      const attributes = [
        createPeerAttribute(peer, transactionId),
        { type: AttributeType.data, value: payload },
      ];
      const messageClass = MessageClass.indication;
      sendPacket(
        encodeStunMessage({ method: Method.send, messageClass, transactionId, attributes }),
      );
    },
  };
}

async function connectUdpClient(options: SocketOptions) {
  const { port, host = '127.0.0.1', localAddress = host } = options;
  const socket = createSocket(isIPv6(host) ? 'udp6' : 'udp4');
  socket.bind(0, localAddress);
  await once(socket, 'listening');
  socket.connect(port, host);
  await once(socket, 'connect');

  const sendPacket = (packet: Buffer) => socket.send(packet);
  const client = createTurnClient({ ...options, sendPacket, isReliable: false });
  socket.on('message', client.receivePacket);
  // A closed port shows as a request that times out.
  socket.on('error', () => undefined);
  return { ...client, close: () => void socket.close() };
}

/** Like `connectTurnClient`, and exposes the socket. */
export async function connectStreamClient(options: SocketOptions & { transport: 'tcp' | 'tls' }) {
  const { transport, port, host = '127.0.0.1', localAddress, ca } = options;
  const target = { port, host, localAddress };
  const socket: Socket = transport === 'tls' ? connectTls({ ...target, ca }) : connectTcp(target);
  await once(socket, transport === 'tls' ? 'secureConnect' : 'connect');
  socket.setNoDelay();

  const sendPacket = (packet: Buffer) => void socket.write(frameMessage(packet));
  const client = createTurnClient({ ...options, sendPacket, isReliable: true });
  const framer = createStreamFramer(client.receivePacket);
  socket.on('data', (chunk: Buffer) => {
    if (!framer.pushChunk(chunk)) throw new Error('The server sent a malformed stream');
  });
  socket.on('error', () => socket.destroy());
  return { ...client, socket, close: () => void socket.destroy() };
}

/** Connects to a server on loopback. */
export function connectTurnClient(options: SocketOptions & { transport: RelayTransport }) {
  const { transport } = options;
  if (transport === 'udp') return connectUdpClient(options);
  return connectStreamClient({ ...options, transport });
}

/** Allocates for both clients, and binds the default channel of each to the other. */
export async function pairTurnClients(caller: TurnClient, owner: TurnClient) {
  const [callerAddress, ownerAddress] = await Promise.all([caller.allocate(), owner.allocate()]);
  await Promise.all([caller.bindChannel(ownerAddress), owner.bindChannel(callerAddress)]);
  return { callerAddress, ownerAddress };
}

/** Returns a payload that a relay takes for RTP. */
export function createRtpPacket(length = 170, fillByte = 0xaa) {
  return Buffer.alloc(length, fillByte).fill(0x80, 0, 1);
}
