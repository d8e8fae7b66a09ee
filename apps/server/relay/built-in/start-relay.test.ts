import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSelfSignedCertificate } from '../../../../test/support/self-signed-certificate.ts';
import {
  connectTurnClient,
  createRtpPacket,
  pairTurnClients,
} from '../../../../test/support/turn-client.ts';
import { createRelayAccess } from '../credentials.ts';
import { startBuiltInRelay } from './start-relay.ts';

const HOUR_MS = 3_600_000;
const SECRET = 'relay-test-secret';
const BINDING_REQUEST = Buffer.from('000100002112a442b7e7a701bc34d686fa87dfae', 'hex');
const CERTIFICATE = await createSelfSignedCertificate();
const OTHER_CERTIFICATE = await createSelfSignedCertificate();
let serverTimeMs = Date.UTC(2027, 0, 1);

const OPTIONS = {
  secret: SECRET,
  clock: { now: () => serverTimeMs },
  logger: { error: vi.fn() },
  workerUrl: new URL('../../../../test/support/crashing-relay-worker.js', import.meta.url),
  listen: { hosts: ['127.0.0.1', '::1'], ports: { udp: 0, tcp: 0, tls: 0 } },
  advertise: { host: 'relay.example' },
  tls: CERTIFICATE,
};

async function startRelay(overrides = {}) {
  const relay = await startBuiltInRelay({ ...OPTIONS, ...overrides });
  onTestFinished(() => relay.close());
  return relay;
}

async function connectClient(relay, options = {}) {
  const { transport = 'udp', callId = randomUUID(), role = 'caller' } = options;
  const access = createRelayAccess({ urls: [], secret: SECRET, callId, role, nowMs: serverTimeMs });
  const port = relay.ports[transport];
  const client = await connectTurnClient({
    transport,
    port,
    access,
    ca: CERTIFICATE.cert,
    ...options,
  });
  onTestFinished(client.close);
  return client;
}

async function startCall(relay, callerOptions = {}, ownerOptions = {}) {
  const callId = randomUUID();
  relay.setCallState(callId, 'connected');
  const caller = await connectClient(relay, { ...callerOptions, callId, role: 'caller' });
  const owner = await connectClient(relay, { ...ownerOptions, callId, role: 'owner' });
  await pairTurnClients(caller, owner);
  return { callId, caller, owner };
}

/** Sends one packet for each amount of stream padding. */
async function expectMediaBothWays({ caller, owner }) {
  const packets = [169, 170, 171, 172].map((length) => createRtpPacket(length));
  for (const packet of packets) {
    caller.sendChannelData(packet);
    owner.sendChannelData(packet);
  }
  await expect.poll(() => owner.receivedPayloads).toEqual(packets);
  await expect.poll(() => caller.receivedPayloads).toEqual(packets);
}

function openRawSocket(port) {
  const socket = connect(port, '127.0.0.1').resume();
  socket.on('error', () => socket.destroy());
  onTestFinished(() => void socket.destroy());
  return socket;
}

describe('a running relay', () => {
  let relay;
  beforeAll(async () => {
    const limits = { maxBytesPerSecondPerSide: 1e9, unauthenticatedTimeoutMs: HOUR_MS };
    relay = await startBuiltInRelay({ ...OPTIONS, limits });
  });
  afterAll(async () => {
    await relay.close();
    expect(OPTIONS.logger.error).not.toHaveBeenCalled();
  });

  it('advertises a gated endpoint with a URL for each transport', () => {
    const { udp, tcp, tls } = relay.ports;

    expect(relay.listHealthyEndpoints()).toEqual([
      {
        id: expect.any(String),
        isGated: true,
        hasCapacity: true,
        urls: [
          `turn:relay.example:${udp}?transport=udp`,
          `turn:relay.example:${tcp}?transport=tcp`,
          `turns:relay.example:${tls}?transport=tcp`,
        ],
      },
    ]);
  });

  it.each([
    ['udp', '127.0.0.1', 'udp', '127.0.0.1'],
    ['udp', '127.0.0.1', 'udp', '::1'],
    ['udp', '127.0.0.1', 'tcp', '::1'],
    ['tcp', '127.0.0.1', 'tls', '127.0.0.1'],
    ['tls', '127.0.0.1', 'udp', '::1'],
  ])(
    'relays between %s on %s and %s on %s',
    async (callerTransport, callerHost, ownerTransport, ownerHost) => {
      const call = await startCall(
        relay,
        { transport: callerTransport, host: callerHost },
        { transport: ownerTransport, host: ownerHost },
      );

      await expectMediaBothWays(call);
    },
  );

  it('lists a call until it ends', async () => {
    const call = await startCall(relay);
    await expectMediaBothWays(call);
    expect(await relay.listCalls()).toContainEqual({ callId: call.callId, isActive: true });

    relay.setCallState(call.callId, 'ended');

    expect((await relay.listCalls()).map(({ callId }) => callId)).not.toContain(call.callId);
  });

  it("refuses credentials at once when the server's clock jumps past their expiry", async () => {
    const client = await connectClient(relay);

    serverTimeMs += 5 * HOUR_MS;

    await expect(client.allocate()).rejects.toThrow('TURN error 401');
  });

  it("accepts new credentials at once when the server's clock jumps back", async () => {
    serverTimeMs -= 10 * HOUR_MS;

    await expect((await connectClient(relay)).allocate()).resolves.toHaveProperty('port');
  });

  it.each(['tcp', 'tls'])('drops the allocation of a closed %s connection', async (transport) => {
    const client = await connectClient(relay, { transport, callId: transport });
    const peerClient = await connectClient(relay, { callId: transport, role: 'owner' });
    const { callerAddress } = await pairTurnClients(client, peerClient);

    client.close();

    const getBindError = () =>
      peerClient.bindChannel(callerAddress).catch(({ message }) => message);
    await expect.poll(getBindError).toBe('TURN error 403');
  });

  it.each(['tcp', 'tls'])(
    'closes a connection that sends HTTP to the %s port',
    async (transport) => {
      const socket = openRawSocket(relay.ports[transport]);

      socket.write('GET / HTTP/1.1\r\n\r\n');

      await expect.poll(() => socket.destroyed).toBe(true);
    },
  );

  it.each(['tcp', 'tls'])('drops a %s client that stops reading', async (transport) => {
    const callId = randomUUID();
    relay.setCallState(callId, 'connected');
    const caller = await connectClient(relay, { callId, transport: 'tcp' });
    const owner = await connectClient(relay, { callId, transport, role: 'owner' });
    const { ownerAddress } = await pairTurnClients(caller, owner);
    owner.socket.pause();

    // The kernel's buffers take several megabytes before the relay queues anything.
    async function sendUntilPeerIsGone() {
      for (let megabyteCount = 0; megabyteCount < 64; megabyteCount += 1) {
        for (let index = 0; index < 500; index += 1) caller.sendChannelData(createRtpPacket(2000));
        await caller.bindChannel(ownerAddress);
      }
    }

    await expect(sendUntilPeerIsGone()).rejects.toThrow('TURN error 403');
  });

  it('fails to start a second relay on its ports', async () => {
    const listen = { hosts: ['127.0.0.1'], ports: relay.ports };

    await expect(startRelay({ listen })).rejects.toThrow('EADDRINUSE');
  });

  it.each([
    ['an empty certificate', { cert: '', key: '' }, 'non-empty'],
    ['a mismatched key', { cert: OTHER_CERTIFICATE.cert, key: CERTIFICATE.key }, 'mismatch'],
  ])('keeps its certificate when given %s', async (_name, certificate, expectedMessage) => {
    expect(() => relay.replaceCertificate(certificate)).toThrow(expectedMessage);

    await expectMediaBothWays(await startCall(relay, { transport: 'tls' }));
  });
});

describe('options', () => {
  it('advertises other ports, and only the transports among them', async () => {
    const relay = await startRelay({ advertise: { host: '::1', ports: { tcp: 443 } } });

    expect(relay.listHealthyEndpoints()[0].urls).toEqual(['turn:[::1]:443?transport=tcp']);
  });

  it('reports a full relay as healthy, without capacity', async () => {
    const relay = await startRelay({ limits: { maxCalls: 1 } });

    await startCall(relay);

    await expect.poll(() => relay.listHealthyEndpoints()).toMatchObject([{ hasCapacity: false }]);
  });

  it.each(['tcp', 'tls'])(
    'closes a %s connection that floods it with requests',
    async (transport) => {
      const relay = await startRelay({
        limits: { maxRequestsPerSecondPerAddress: 20, unauthenticatedTimeoutMs: HOUR_MS },
      });
      const { socket } = await connectClient(relay, { transport });

      socket.write(Buffer.concat(Array(100).fill(BINDING_REQUEST)));

      await expect.poll(() => socket.destroyed).toBe(true);
    },
  );

  it('does not count forwarded packets as requests', async () => {
    const relay = await startRelay({ limits: { maxRequestsPerSecondPerAddress: 20 } });
    const { caller, owner } = await startCall(relay, { transport: 'tcp' }, { transport: 'tcp' });

    for (let index = 0; index < 100; index += 1) caller.sendChannelData(createRtpPacket());

    await expect.poll(() => owner.receivedPayloads).toHaveLength(100);
  });

  it('times out silent TCP and TLS connections, and not those with an allocation', async () => {
    const relay = await startRelay({ limits: { unauthenticatedTimeoutMs: 1500 } });
    const call = await startCall(relay, { transport: 'tcp' }, { transport: 'tls' });

    const sockets = [openRawSocket(relay.ports.tcp), openRawSocket(relay.ports.tls)];

    await expect.poll(() => sockets.map((socket) => socket.destroyed)).toEqual([true, true]);
    await expectMediaBothWays(call);
  });

  it('refuses a TLS port without a certificate', async () => {
    await expect(startRelay({ tls: undefined })).rejects.toThrow('tls certificate is missing');
  });

  it('refuses a host name as a listen address', async () => {
    const listen = { hosts: ['localhost'], ports: { udp: 0 } };

    await expect(startRelay({ listen })).rejects.toThrow('listen.hosts must be IP addresses');
  });
});

describe('replacing the certificate', () => {
  it('serves the new one without dropping a call', async () => {
    const relay = await startRelay();
    const earlierCall = await startCall(relay, { transport: 'tls' });
    const certificate = await createSelfSignedCertificate();

    relay.replaceCertificate(certificate);
    await relay.getStatistics();

    await expectMediaBothWays(await startCall(relay, { transport: 'tls', ca: certificate.cert }));
    await expectMediaBothWays(earlierCall);
  });
});

describe('a crashed worker', () => {
  function crashWorker() {
    const channel = new BroadcastChannel('crash-relay-worker');
    channel.postMessage(null);
    channel.close();
  }

  it('makes the endpoint unhealthy', async () => {
    let endpointsAtExit;
    const logError = () => (endpointsAtExit = relay.listHealthyEndpoints());
    const relay = await startRelay({ logger: { error: logError } });

    crashWorker();

    await expect.poll(() => endpointsAtExit).toEqual([]);
  });

  it("is logged without the error's message, which can quote a client's address", async () => {
    const logLines = [];
    await startRelay({ logger: pino({}, { write: (line) => logLines.push(line) }) });

    crashWorker();

    await expect.poll(() => logLines.join()).toContain('crashing-relay-worker.js');
    expect(logLines.join()).not.toContain('Injected crash');
  });

  it('restarts with a new id, the same ports and the latest certificate', async () => {
    const relay = await startRelay({ logger: { error: vi.fn() } });
    const [{ id: firstId }] = relay.listHealthyEndpoints();
    const certificate = await createSelfSignedCertificate();
    relay.replaceCertificate(certificate);

    crashWorker();

    await expect
      .poll(() => relay.listHealthyEndpoints().some(({ id }) => id !== firstId))
      .toBe(true);
    await expectMediaBothWays(await startCall(relay, { transport: 'tls', ca: certificate.cert }));
  });
});
