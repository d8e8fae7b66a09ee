/** The production bundle, run as an operator runs it. */
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import https from 'node:https';
import { createServer } from 'node:net';
import { join } from 'node:path';
import tls from 'node:tls';
import { replaceDatabaseName } from '@call-link/dev/server/local-postgres.ts';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { setUpConnectedCall, setUpLink } from '../server/scenarios.ts';
import { allocateFreePort } from '../support/free-port.ts';
import { createSelfSignedCertificate } from '../support/self-signed-certificate.ts';
import { createServerBuild } from '../support/server-process.ts';
import { createTestDeployment } from '../support/test-deployment.ts';
import { joinRoom } from '../support/test-socket.ts';

const CLEAN_EXIT = { code: 0, signal: null };

const build = await createServerBuild();
const deployment = await createTestDeployment({ build });
afterAll(async () => {
  await deployment.close();
  await build.remove();
});

async function startServerForTest(options?) {
  const server = await deployment.startServer(options);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

async function expectStartFailure(child, linePattern) {
  expect(await child.exited).toEqual({ code: 1, signal: null });
  expect(child.logLines).toEqual([expect.stringMatching(linePattern)]);
}

describe('a failed start prints one line that names the setting', () => {
  test('for a missing setting', async () => {
    const server = await deployment.spawnServer({ environment: { SERVER_SECRET: undefined } });

    await expectStartFailure(server, /^SERVER_SECRET is required\.$/);
  });

  test('for a wrong setting in .env', async () => {
    const environmentPath = join(deployment.directory, '.env');
    await writeFile(environmentPath, '# Saved on Windows\r\nLOG_LEVEL = "loud"\r\n');
    onTestFinished(() => writeFile(environmentPath, ''));

    await expectStartFailure(await deployment.spawnServer(), /^LOG_LEVEL must be one of/);
  });

  test('for an unreachable database, without its password', async () => {
    const DATABASE_URL = `postgres://owner:marker-password@127.0.0.1:${await allocateFreePort()}/links`;

    const server = await deployment.spawnServer({ environment: { DATABASE_URL } });

    await expectStartFailure(server, /^DATABASE_URL .*not listening/);
    expect(server.logLines[0]).not.toContain('marker-password');
  });

  test('for a database that does not exist', async () => {
    const DATABASE_URL = replaceDatabaseName(deployment.databaseUrl, 'call_link_absent');

    const server = await deployment.spawnServer({ environment: { DATABASE_URL } });

    await expectStartFailure(server, /^DATABASE_URL names a database that does not exist/);
  });

  test.each(['PORT', 'RELAY_PORT', 'METRICS_PORT'])('for a %s in use', async (settingName) => {
    const port = await allocateFreePort();
    const listener = createServer().listen(port, '127.0.0.1');
    onTestFinished(() => void listener.close());
    await once(listener, 'listening');

    const server = await deployment.spawnServer({ environment: { [settingName]: String(port) } });

    await expectStartFailure(server, new RegExp(`^${settingName} ${port} is already in use`));
  });
});

describe('a running server', () => {
  let server;
  beforeAll(async () => {
    server = await deployment.startServer({
      environment: { LIMIT_MAX_LIVE_LINKS_PER_DEVICE: '1' },
    });
    return () => server.stop();
  });

  test('is ready once it has logged its start', async () => {
    expect((await fetch(`${server.url}/readyz`)).status).toBe(200);
  });

  test('logs JSON lines', () => {
    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ level: 'info', msg: 'server started', relay: 'built-in' }),
    );
  });

  test('applies a limit from its settings', async () => {
    const { device } = await setUpLink(server);

    await expect(device.createLink()).rejects.toThrow('too-many-links');
  });

  test("serves its own and the process's metrics on the metrics port", async () => {
    const metrics = await (await fetch(server.metricsUrl)).text();

    expect(metrics).toMatch(/^call_link_open_sockets \d+$/m);
    expect(metrics).toMatch(/^process_resident_memory_bytes \d+$/m);
  });

  test('serves no metrics on the public port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  test('survives SIGHUP without a certificate', async () => {
    process.kill(server.pid, 'SIGHUP');
    await server.waitForLog('reload requested');

    expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
  });

  test('stores reports, which the reports command prints newest first', async () => {
    const [first, second] = [await setUpLink(server), await setUpLink(server)];
    await first.device.deleteLink(first.link, { reason: 'spam', callerFingerprint: null });
    await second.device.deleteLink(second.link, { reason: 'threat', callerFingerprint: 'abc' });

    const command = deployment.spawnEntry('reports.mjs', { DATABASE_URL: deployment.databaseUrl });

    expect(await command.exited).toEqual(CLEAN_EXIT);
    const isoTime = expect.stringMatching(/^\d{4}-.*Z$/);
    expect(command.logLines.map((line) => line.split('\t'))).toEqual([
      ['reported_at', 'reason', 'link_id', 'caller_fingerprint'],
      [isoTime, 'threat', second.link.id, 'abc'],
      [isoTime, 'spam', first.link.id, '-'],
    ]);
  });
});

describe('SIGTERM', () => {
  test('ends no call: after a restart the caller rejoins it and gets a relay', async () => {
    const server = await startServerForTest();
    const { ticket } = await setUpConnectedCall(server);

    expect(await server.stop()).toEqual(CLEAN_EXIT);
    const restartedServer = await startServerForTest({ ports: server.ports });

    const socket = await joinRoom(restartedServer.url, ticket);
    expect(socket.messages[0]).toMatchObject({ status: { state: 'connected' } });
    await expect(socket.takeMessage('relay')).resolves.toBeDefined();
  });

  test('waits for a ring push in progress', async () => {
    const server = await startServerForTest();
    const { device, link, caller } = await setUpLink(server);
    deployment.pushMocks.apns.sandbox.setResponder(device.voipToken, async () => {
      await expect.poll(() => fetch(server.url).catch(() => 'closed')).toBe('closed');
      return { status: 403, body: { reason: 'Forbidden' } };
    });
    await caller.ring(link.slug);

    expect(await server.stop()).toEqual(CLEAN_EXIT);

    expect(server.logLines.slice(-2).map((line) => JSON.parse(line))).toMatchObject([
      { msg: 'push refused', detail: 'Forbidden' },
      { msg: 'server stopped' },
    ]);
  });
});

describe('direct TLS', () => {
  const certificatePath = join(deployment.directory, 'fullchain.pem');
  const keyPath = join(deployment.directory, 'privkey.pem');

  async function writeNewCertificate() {
    const { cert, key } = await createSelfSignedCertificate();
    await Promise.all([writeFile(certificatePath, cert), writeFile(keyPath, key)]);
    return cert;
  }

  async function startTlsServer() {
    const cert = await writeNewCertificate();
    const relayTlsPort = await allocateFreePort();
    const environment = {
      PUBLIC_URL: 'https://call.example.com',
      TLS_CERTIFICATE_FILE: certificatePath,
      TLS_KEY_FILE: keyPath,
      RELAY_TLS_PORT: String(relayTlsPort),
    };
    const server = await startServerForTest({ environment });
    return { server, cert, tlsPorts: [server.ports.http, relayTlsPort] };
  }

  async function expectServedCertificate(ports, cert) {
    for (const port of ports) {
      const socket = tls.connect({ host: '127.0.0.1', port, ca: cert });
      await once(socket, 'secureConnect');
      const { fingerprint256 } = socket.getPeerCertificate();
      socket.destroy();
      expect(fingerprint256).toBe(new X509Certificate(cert).fingerprint256);
    }
  }

  test('the server answers over HTTPS, and tells browsers to keep to it', async () => {
    const { server, cert } = await startTlsServer();

    const request = https.get(`https://127.0.0.1:${server.ports.http}/readyz`, { ca: cert });

    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(response.headers['strict-transport-security']).toBe('max-age=31536000');
  });

  test('SIGHUP gives the server and the relay a renewed certificate', async () => {
    const { server, tlsPorts } = await startTlsServer();
    const renewedCert = await writeNewCertificate();

    process.kill(server.pid, 'SIGHUP');
    await server.waitForLog('"listener":"https","msg":"certificate replaced"');
    // A scrape waits for the relay's thread, which handles its messages in order.
    await fetch(server.metricsUrl);

    await expectServedCertificate(tlsPorts, renewedCert);
  });

  test('a renewal whose key does not match leaves the previous certificate in use', async () => {
    const { server, cert, tlsPorts } = await startTlsServer();
    await writeFile(keyPath, (await createSelfSignedCertificate()).key);

    process.kill(server.pid, 'SIGHUP');
    await server.waitForLog('TLS_KEY_FILE does not match');

    await expectServedCertificate(tlsPorts, cert);
  });
});
