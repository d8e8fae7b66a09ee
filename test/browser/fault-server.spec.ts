/** Calls through production processes that are killed or lose PostgreSQL. */
import { startDatabaseProxy } from '../support/tcp-proxy.ts';
import type { ServerProcess } from '../support/test-deployment.ts';
import { expectToneStopped, expectVoiceBothWays } from './support/audio.ts';
import { expect, productionTest as test } from './support/fault-fixtures.ts';

async function readMetrics({ metricsUrl }: ServerProcess) {
  return (await fetch(metricsUrl)).text();
}

async function getReadinessStatus({ url }: ServerProcess) {
  return (await fetch(`${url}/readyz`)).status;
}

test("a call across two processes survives kill -9 of the one with the relay and the caller's socket", async ({
  deployment,
  server,
  paths,
  phone,
  caller,
  call,
}) => {
  const survivor = await deployment.startServer();
  paths.owner.setServerUrl(survivor.url);
  paths.owner.signalling.cut();
  paths.owner.signalling.restore();
  await expect.poll(() => readMetrics(survivor)).toContain('call_link_open_sockets 1');
  await call.expectNewVoice();
  paths.caller.setServerUrl(survivor.url);

  await server.kill();

  await call.expectReconnectingShown('caller');
  await call.expectNewVoice();
  await call.expectSameCall();
  await phone.hangUp();
  await caller.expectStatus('Call ended');
});

test('a call survives kill -9 and a restart of the only process', async ({
  deployment,
  server,
  phone,
  caller,
  call,
}) => {
  await server.kill();
  await call.expectReconnectingShown('caller');
  await call.expectReconnectingShown('owner');
  await expectToneStopped(phone, caller);

  await deployment.startServer({ ports: server.ports });

  await call.expectNewVoice();
  await call.expectSameCall();
});

const databaseTest = test.extend({
  databaseProxy: async ({ deployment }, use) => {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    await use(proxy);
    await proxy.close();
  },

  server: async ({ deployment, databaseProxy }, use) => {
    const { pushServiceUrl, nearbyHubUrl } = deployment;
    const environment = { DATABASE_URL: databaseProxy.url };
    await use({ ...(await deployment.startServer({ environment })), pushServiceUrl, nearbyHubUrl });
  },
});

databaseTest(
  'without PostgreSQL a call goes on and a new one fails, until the server recovers by itself',
  async ({ server, databaseProxy, phone, caller, call, linkUrl, openCaller }) => {
    const nextCaller = await openCaller(linkUrl);
    databaseProxy.cut();
    await expect.poll(() => getReadinessStatus(server)).toBe(503);

    await nextCaller.call();
    await nextCaller.expectStatus('Call failed, try again');
    await call.expectNewVoice();

    databaseProxy.restore();
    await expect.poll(() => getReadinessStatus(server)).toBe(200);
    await call.expectNewVoice();
    await call.expectSameCall();
    await phone.hangUp();
    await caller.expectStatus('Call ended');
    await nextCaller.callAgain();
    await phone.accept();
    await expectVoiceBothWays(phone, nextCaller);
  },
);
