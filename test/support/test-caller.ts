/** A caller page reduced to its requests and its socket. Each has its own address by default. */
import { randomBytes } from 'node:crypto';
import type { CallerRoutes, RouteRequest, RouteResponse } from '@call-link/core/protocol/api.ts';
import { createClientAddress, postText, readApiResponse } from './api-request.ts';
import { joinRoom } from './test-socket.ts';

export function createTestCaller(
  server: { url: string },
  { address = createClientAddress() } = {},
) {
  const keys = {
    callerKey: randomBytes(32).toString('base64'),
    commitment: randomBytes(32).toString('base64'),
  };

  /** Rejects with an `ApiRefusal`. */
  async function request<Name extends keyof CallerRoutes>(
    route: Name,
    body: RouteRequest<Name>,
  ): Promise<RouteResponse<Name>> {
    const headers = { 'x-forwarded-for': address };
    return readApiResponse(await postText(server.url, route, JSON.stringify(body), headers));
  }

  /** Asks the server to ring, and opens no socket. */
  const ring = (slug: string) => request('calls/ring', { slug, ...keys });

  /** Rings and joins the room. Rejects if the attempt is refused. */
  async function startCall(slug: string) {
    const ticket = await ring(slug);
    if (ticket.result === 'refused') throw new Error(`The call was refused: ${ticket.reason}`);
    const socket = await joinRoom(server.url, ticket, address);
    return { callId: ticket.roomId, followUpToken: ticket.followUpToken, ticket, socket };
  }

  /** Rings and cancels, which leaves a missed record. */
  async function missCall(slug: string) {
    const call = await startCall(slug);
    call.socket.send({ type: 'leave', reason: 'hang-up' });
    await call.socket.waitForEnd();
    return call;
  }

  return { address, keys, request, ring, startCall, missCall };
}
