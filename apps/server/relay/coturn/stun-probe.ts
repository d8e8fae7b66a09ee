/** Checks that a TURN server is alive, with one STUN Binding request over UDP. */
import { randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import {
  encodeStunMessage,
  MessageClass,
  Method,
  parseStunMessage,
  TRANSACTION_ID_BYTES,
} from '../stun/message.ts';

/** Rejects with the cause unless the server answers within `timeoutMs`. */
export async function probeStunServer(
  host: string,
  port: number,
  timeoutMs: number,
): Promise<void> {
  const { address, family } = await lookup(host);
  const transactionId = randomBytes(TRANSACTION_ID_BYTES);
  const request = { method: Method.binding, messageClass: MessageClass.request, attributes: [] };
  const signal = AbortSignal.timeout(timeoutMs);
  const socket = createSocket(family === 6 ? 'udp6' : 'udp4');
  try {
    // A connected socket ignores other senders, and reports a closed port at once.
    socket.connect(port, address);
    await once(socket, 'connect', { signal });
    socket.send(encodeStunMessage({ ...request, transactionId }));

    const [packet] = (await once(socket, 'message', { signal })) as [Buffer];
    const response = parseStunMessage(packet);
    const isSuccess = response?.messageClass === MessageClass.success;
    if (!isSuccess || !response.transactionId.equals(transactionId)) {
      throw new Error('The answer is not a success response to the Binding request');
    }
  } finally {
    socket.close();
  }
}
