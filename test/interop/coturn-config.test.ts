import { randomUUID } from 'node:crypto';
import { createCoturnRelay } from '@call-link/server/relay/coturn/coturn-relay.ts';
import { createRelayAccess, CREDENTIAL_LIFETIME_SEC } from '@call-link/server/relay/credentials.ts';
import { AttributeType, parseIp } from '@call-link/server/relay/stun/attributes.ts';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startCoturn } from '../support/coturn.ts';
import { connectTurnClient, createRtpPacket, pairTurnClients } from '../support/turn-client.ts';

const SECRET = 'coturn-test-secret';
let coturn;

beforeAll(async () => {
  coturn = await startCoturn({ secret: SECRET });
});
afterAll(() => coturn.stop());

function createAccess({ secret = SECRET, remainingSec = CREDENTIAL_LIFETIME_SEC } = {}) {
  const nowMs = Date.now() - (CREDENTIAL_LIFETIME_SEC - remainingSec) * 1000;
  return createRelayAccess({ urls: [], secret, callId: randomUUID(), role: 'caller', nowMs });
}

async function connectClient(options = {}) {
  const defaults = { transport: 'udp', port: coturn.ports.udp, access: createAccess() };
  const client = await connectTurnClient({ ...defaults, ...options });
  onTestFinished(client.close);
  return client;
}

describe('coturn with the shipped configuration', () => {
  it('recognizes every setting', () => {
    expect(coturn.getLog()).toContain('Relay address to use: 127.0.0.1');
    expect(coturn.getLog()).not.toContain('Bad configuration format');
  });

  it.each(['udp', 'tcp'])('relays both ways with our credentials over %s', async (transport) => {
    const caller = await connectClient({ transport });
    const owner = await connectClient({ transport });
    await pairTurnClients(caller, owner);

    caller.sendChannelData(createRtpPacket(171));
    owner.sendChannelData(createRtpPacket(173));

    await expect.poll(() => owner.receivedPayloads).toEqual([createRtpPacket(171)]);
    await expect.poll(() => caller.receivedPayloads).toEqual([createRtpPacket(173)]);
  });

  it('refuses credentials from another secret', async () => {
    const client = await connectClient({ access: createAccess({ secret: 'other' }) });

    await expect(client.allocate()).rejects.toThrow('TURN error 401');
  });

  it('refreshes an allocation after its credentials have expired', async () => {
    const access = createAccess({ remainingSec: 3 });
    const client = await connectClient({ access });
    await client.allocate();

    await vi.waitFor(
      async () => {
        const lateClient = await connectClient({ access });
        await expect(lateClient.allocate()).rejects.toThrow('TURN error 401');
      },
      { timeout: 15_000, interval: 500 },
    );

    expect(await client.refreshAllocation()).toBe(600);
  });

  it('refuses a permission for a peer other than its relay address', async () => {
    const client = await connectClient();
    const { port } = await client.allocate();

    await expect(client.createPermission({ ip: parseIp('127.0.0.2'), port })).rejects.toThrow(
      'TURN error 403',
    );
  });

  it('refuses a channel to a peer other than its relay address', async () => {
    const client = await connectClient();
    const { port } = await client.allocate();

    await expect(client.bindChannel({ ip: parseIp('127.0.0.2'), port })).rejects.toThrow(
      'TURN error 403',
    );
  });

  it('refuses a TCP relayed address', async () => {
    const client = await connectClient({ transport: 'tcp' });
    const tcpTransport = {
      type: AttributeType.requestedTransport,
      value: Buffer.from([6, 0, 0, 0]),
    };

    await expect(client.allocate([tcpTransport])).rejects.toThrow('TURN error 442');
  });

  it('refuses the 49th allocation of one side', async () => {
    const access = createAccess();
    for (let index = 0; index < 48; index += 1) await (await connectClient({ access })).allocate();

    await expect((await connectClient({ access })).allocate()).rejects.toThrow('TURN error 486');
  });

  it('drops packets beyond the bandwidth cap', async () => {
    const caller = await connectClient();
    const owner = await connectClient();
    await pairTurnClients(caller, owner);
    const lastPacket = createRtpPacket(20);

    // 72 kB fits the socket buffers, so only the cap can drop any of it.
    for (let index = 0; index < 60; index += 1) caller.sendChannelData(createRtpPacket(1200));
    await expect
      .poll(() => {
        caller.sendChannelData(lastPacket);
        return owner.receivedPayloads.at(-1);
      })
      .toEqual(lastPacket);

    const receivedCount = owner.receivedPayloads.filter(({ length }) => length === 1200).length;
    // The burst can straddle two of coturn's one-second windows.
    expect(receivedCount).toBeLessThanOrEqual(40);
  });

  it('logs no client address', async () => {
    const ownCoturn = await startCoturn({ secret: SECRET });
    onTestFinished(ownCoturn.stop);
    const options = { port: ownCoturn.ports.udp, localAddress: '127.0.0.77' };
    const caller = await connectClient(options);
    const owner = await connectClient({ ...options, transport: 'tcp' });
    const refusedClient = await connectClient({
      ...options,
      access: createAccess({ secret: 'other' }),
    });

    await pairTurnClients(caller, owner);
    await caller.refreshAllocation(0);
    owner.close();
    await expect(refusedClient.allocate()).rejects.toThrow('TURN error 401');

    await expect.poll(ownCoturn.getLog).toContain('check_stun_auth');
    expect(ownCoturn.getLog()).not.toContain('127.0.0.77');
  });

  it('passes the health probe', async () => {
    const logger = { info: vi.fn(), error: vi.fn() };
    const relay = await createCoturnRelay({ hosts: [coturn], logger });
    onTestFinished(relay.close);

    await expect.poll(relay.listHealthyEndpoints).toHaveLength(1);
  });
});
