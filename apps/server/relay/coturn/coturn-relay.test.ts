import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { encodeStunMessage, MessageClass, parseStunMessage } from '../stun/message.ts';
import { createCoturnRelay } from './coturn-relay.ts';

/** A STUN server that answers its next `failureCount` probes with an error. */
async function startStunServer({ failureCount = 0, isSilent = false } = {}) {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => void socket.close());
  const server = {
    host: '127.0.0.1',
    ports: { udp: socket.address().port },
    socket,
    failureCount,
    probeCount: 0,
  };

  socket.on('message', (packet, { address, port }) => {
    if (isSilent) return;
    const messageClass = server.failureCount > 0 ? MessageClass.error : MessageClass.success;
    server.failureCount -= 1;
    server.probeCount += 1;
    socket.send(encodeStunMessage({ ...parseStunMessage(packet), messageClass }), port, address);
  });
  return server;
}

async function startRelay(hosts) {
  const logger = { info: vi.fn(), error: vi.fn() };
  const relay = await createCoturnRelay({ hosts, logger, probeIntervalMs: 5 });
  onTestFinished(relay.close);
  return { relay, logger };
}

describe('createCoturnRelay', () => {
  it('lists an answering host as an ungated endpoint with a stable id', async () => {
    const { host, ports } = await startStunServer();

    const { relay } = await startRelay([{ host, ports: { ...ports, tls: 443 } }]);

    expect(relay.listHealthyEndpoints()).toEqual([
      {
        id: `coturn:127.0.0.1:${ports.udp}`,
        urls: [`turn:127.0.0.1:${ports.udp}?transport=udp`, 'turns:127.0.0.1:443?transport=tcp'],
        isGated: false,
        hasCapacity: true,
      },
    ]);
  });

  it('omits a host that never answers', async () => {
    const healthyServer = await startStunServer();

    const { relay } = await startRelay([await startStunServer({ isSilent: true }), healthyServer]);

    expect(relay.listHealthyEndpoints()).toMatchObject([
      { id: `coturn:127.0.0.1:${healthyServer.ports.udp}` },
    ]);
  });

  it('removes a host that keeps failing, and logs that once', async () => {
    const server = await startStunServer();
    const { relay, logger } = await startRelay([server]);

    server.failureCount = Infinity;

    await expect.poll(() => server.probeCount).toBeGreaterThan(6);
    expect(relay.listHealthyEndpoints()).toEqual([]);
    expect(logger.error).toHaveBeenCalledOnce();
  });

  it('tolerates two failed probes in a row', async () => {
    const server = await startStunServer();
    const { relay, logger } = await startRelay([server]);
    const healthyHostCounts = [];
    server.socket.on('message', () => healthyHostCounts.push(relay.listHealthyEndpoints().length));

    server.failureCount = 2;

    await expect.poll(() => server.probeCount).toBeGreaterThan(4);
    expect(healthyHostCounts).not.toContain(0);
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('adds a host once it recovers', async () => {
    const { relay } = await startRelay([await startStunServer({ failureCount: 5 })]);

    await expect.poll(relay.listHealthyEndpoints).toHaveLength(1);
  });
});
