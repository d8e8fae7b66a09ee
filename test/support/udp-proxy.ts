/** A loopback UDP proxy that loses packets. Like a NAT, it has one upstream socket for each flow. */
import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import { once } from 'node:events';
import type { Direction } from './tcp-proxy.ts';

const HOST = '127.0.0.1';

export interface UdpProxy {
  port: number;
  /** Drops every packet in both directions. */
  blackhole(): void;
  restore(): void;
  /** Drops all further packets of the flows seen so far. New flows are forwarded. */
  dropExistingFlows(): void;
  close(): void;
}

export interface UdpProxyOptions {
  port?: number;
  /** Calls `deliver` when `packet` is to arrive, or never for a lost packet. */
  transmit?: (packet: Buffer, direction: Direction, deliver: () => void) => void;
}

interface Flow {
  upstream: Socket;
  isDropped: boolean;
}

export async function startUdpProxy(
  targetPort: number,
  { port = 0, transmit = (_packet, _direction, deliver) => deliver() }: UdpProxyOptions = {},
): Promise<UdpProxy> {
  const listener = createSocket('udp4');
  const flowsByClient = new Map<string, Flow>();
  let isBlackholed = false;

  function isForwarded(flow: Flow) {
    return !isBlackholed && !flow.isDropped;
  }

  function createFlow(client: RemoteInfo): Flow {
    const flow = { upstream: createSocket('udp4').bind(0, HOST), isDropped: false };
    flow.upstream.on('message', (packet) => {
      transmit(packet, 'downstream', () => {
        if (isForwarded(flow)) listener.send(packet, client.port, client.address);
      });
    });
    return flow;
  }

  listener.on('message', (packet, client) => {
    const clientKey = `${client.address}:${client.port}`;
    const flow = flowsByClient.get(clientKey) ?? createFlow(client);
    flowsByClient.set(clientKey, flow);
    transmit(packet, 'upstream', () => {
      if (isForwarded(flow)) flow.upstream.send(packet, targetPort, HOST);
    });
  });
  await once(listener.bind(port, HOST), 'listening');

  return {
    port: listener.address().port,
    blackhole: () => {
      isBlackholed = true;
    },
    restore: () => {
      isBlackholed = false;
    },
    dropExistingFlows: () => {
      for (const flow of flowsByClient.values()) flow.isDropped = true;
    },
    close: () => {
      // A delayed packet must not reach a closed socket.
      isBlackholed = true;
      listener.close();
      for (const { upstream } of flowsByClient.values()) upstream.close();
    },
  };
}
