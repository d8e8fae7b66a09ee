/** One page's network: proxies in front of its signalling socket and its relay, which a test breaks. */
import { fileURLToPath } from 'node:url';
import { SIGNALLING_PATH } from '@call-link/core/protocol/signalling.ts';
import type { Page } from '@playwright/test';
import { startTcpProxy } from '../../support/tcp-proxy.ts';
import { startUdpProxy } from '../../support/udp-proxy.ts';

const HOST = '127.0.0.1';
const REDIRECT_SCRIPT_PATH = fileURLToPath(new URL('redirect-urls.js', import.meta.url));

export interface NetworkPathOptions {
  serverUrl: string;
  relayPorts: { udp: number; tcp: number };
  /** Closes a signalling socket that carries no data for this long, as reverse proxies do. */
  idleTimeoutMs?: number;
}

export type NetworkPath = Awaited<ReturnType<typeof startNetworkPath>>;

function getServerAddress(serverUrl: string) {
  return { host: HOST, port: Number(new URL(serverUrl).port) };
}

const formatSocketUrl = (port: number) => `ws://${HOST}:${port}${SIGNALLING_PATH}`;
const formatTurnUrl = (port: number, transport: string) =>
  `turn:${HOST}:${port}?transport=${transport}`;

export async function startNetworkPath({
  serverUrl,
  relayPorts,
  idleTimeoutMs,
}: NetworkPathOptions) {
  const serverAddress = getServerAddress(serverUrl);
  const [signalling, relayTcp, relayUdp] = await Promise.all([
    startTcpProxy(serverAddress, { idleTimeoutMs }),
    startTcpProxy({ host: HOST, port: relayPorts.tcp }),
    startUdpProxy(relayPorts.udp),
  ]);
  const proxies = [signalling, relayTcp, relayUdp];
  const proxyUrls = {
    [formatSocketUrl(serverAddress.port)]: formatSocketUrl(signalling.port),
    [formatTurnUrl(relayPorts.tcp, 'tcp')]: formatTurnUrl(relayTcp.port, 'tcp'),
    [formatTurnUrl(relayPorts.udp, 'udp')]: formatTurnUrl(relayUdp.port, 'udp'),
  };

  /** Loses every packet. The TCP connections that are open never recover. */
  function blackhole() {
    for (const proxy of proxies) proxy.blackhole();
  }

  function restore() {
    for (const proxy of proxies) proxy.restore();
  }

  return {
    signalling,
    relayTcp,
    relayUdp,
    /** For `openCaller` and `openPhone`. */
    pageOptions: {
      // The caller page's policy allows sockets to its own port only.
      contextOptions: { bypassCSP: true },
      preparePage: async (page: Page) => {
        await page.addInitScript(`window.proxyUrls = ${JSON.stringify(proxyUrls)};`);
        await page.addInitScript({ path: REDIRECT_SCRIPT_PATH });
      },
    },
    blackhole,
    restore,
    /** Every existing flow falls silent for good, new ones work, and the page gets no event. */
    changeNetwork: () => {
      blackhole();
      relayUdp.dropExistingFlows();
      restore();
    },
    /** Sends new signalling sockets to another server process, as a load balancer would. */
    setServerUrl: (url: string) => signalling.setTarget(getServerAddress(url)),
    close: () => Promise.all(proxies.map((proxy) => proxy.close())),
  };
}
