/** The built-in relay without its sockets and thread: delivery is synchronous and time is virtual. */
import type { Role } from '@call-link/core/protocol/signalling.ts';
import type { ClientConnection } from '@call-link/server/relay/built-in/allocation.ts';
import { createCallTable } from '@call-link/server/relay/built-in/call-table.ts';
import { DEFAULT_RELAY_LIMITS, type RelayLimits } from '@call-link/server/relay/built-in/limits.ts';
import { createTurnServer } from '@call-link/server/relay/built-in/turn-server.ts';
import { createRelayAccess } from '@call-link/server/relay/credentials.ts';
import type { RelayCallState } from '@call-link/server/relay/relay.ts';
import { parseIp } from '@call-link/server/relay/stun/attributes.ts';
import { createTurnClient, pairTurnClients } from './turn-client.ts';

const SECRET = 'relay-test-secret';
export const CALL_ID = 'call-1';

export function createInMemoryRelay(limitOverrides: Partial<RelayLimits> = {}) {
  const limits = { ...DEFAULT_RELAY_LIMITS, ...limitOverrides };
  let monotonicMs = 0;
  let serverTimeMs = Date.UTC(2027, 0, 1);
  let nextClientPort = 10_000;
  let hasCapacity = true;
  let deferredTimeRequests: ((serverTimeMs: number) => void)[] | null = null;

  const getMonotonicMs = () => monotonicMs;
  const callTable = createCallTable({
    limits,
    getMonotonicMs,
    onCapacityChange: (value) => (hasCapacity = value),
  });
  const turnServer = createTurnServer({
    secret: SECRET,
    limits,
    callTable,
    getMonotonicMs,
    requestServerTime(onServerTime) {
      if (deferredTimeRequests) deferredTimeRequests.push(onServerTime);
      else onServerTime(serverTimeMs);
    },
  });

  function setCallState(state: RelayCallState, callId = CALL_ID) {
    callTable.setCallState(callId, state, serverTimeMs);
  }

  function connectClient(role: Role, { callId = CALL_ID, secret = SECRET, ip = '127.0.0.1' } = {}) {
    const access = createRelayAccess({ urls: [], secret, callId, role, nowMs: serverTimeMs });
    const receivedPackets: Buffer[] = [];
    let isRetained = false;
    const connection: ClientConnection = {
      remoteAddress: { ip: parseIp(ip), port: nextClientPort++ },
      allocation: null,
      isAllocating: false,
      send(packet) {
        receivedPackets.push(packet);
        client.receivePacket(packet);
      },
      retain: () => (isRetained = true),
      release: () => (isRetained = false),
    };
    const client = createTurnClient({
      access,
      isReliable: true,
      sendPacket: (packet) => turnServer.handlePacket(connection, Buffer.from(packet)),
    });
    return {
      ...client,
      access,
      receivedPackets,
      address: connection.remoteAddress,
      isRetained: () => isRetained,
      disconnect: () => turnServer.handleDisconnect(connection),
    };
  }

  return {
    connectClient,
    setCallState,
    listCalls: callTable.listCalls,
    getStatistics: turnServer.getStatistics,
    hasCapacity: () => hasCapacity,
    /** Returns both sides of a call, each with a channel to the other. */
    async startCall(state: RelayCallState, callId = CALL_ID) {
      const caller = connectClient('caller', { callId });
      const owner = connectClient('owner', { callId });
      const addresses = await pairTurnClients(caller, owner);
      setCallState(state, callId);
      return { caller, owner, ...addresses };
    },
    /** Advances both clocks, then sweeps. */
    advanceTime(durationMs: number) {
      monotonicMs += durationMs;
      serverTimeMs += durationMs;
      callTable.removeExpired(serverTimeMs);
    },
    /** Steps the server's clock alone, then sweeps. */
    stepServerClock(offsetMs: number) {
      serverTimeMs += offsetMs;
      callTable.removeExpired(serverTimeMs);
    },
    /** Withholds the server's time, as a busy main thread does, until the result is called. */
    deferServerTime() {
      const requests: ((serverTimeMs: number) => void)[] = [];
      deferredTimeRequests = requests;
      return () => {
        deferredTimeRequests = null;
        for (const onServerTime of requests) onServerTime(serverTimeMs);
      };
    },
  };
}
