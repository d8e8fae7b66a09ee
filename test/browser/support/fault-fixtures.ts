/** The call fixtures with a `NetworkPath` under each side, on the test server and in production. */
import type { Role } from '@call-link/core/protocol/signalling.ts';
import type { Locator, Page } from '@playwright/test';
import { expectVoiceBothWays, getMediaRecord } from './audio.ts';
import { expect, test as callTest } from './call-fixtures.ts';
import { startNetworkPath, type NetworkPath } from './network-path.ts';
import { test as deploymentTest } from './production-deployment.ts';

/** More audio than the jitter buffer and the analyser hold from before a fault. */
const NEW_PACKET_COUNT = 12;

/** What has become of the call between `phone` and `connectedCaller` since it connected. */
interface CallObserver {
  /** Waits until the screen of `role` has shown "Reconnecting…", however briefly. */
  expectReconnectingShown(role: Role): Promise<void>;
  /** Waits until both sides are connected, and checks for the same code and a single ring. */
  expectSameCall(): Promise<void>;
  /** Waits for voice both ways in packets that arrive from now on. */
  expectNewVoice(): Promise<void>;
}

interface FaultFixtures {
  proxyIdleTimeoutMs: number;
  paths: Record<Role, NetworkPath>;
  call: CallObserver;
}

/** Returns a function that lists every text that `locator` has had since this call. */
async function recordTexts(locator: Locator) {
  const handle = await locator.evaluateHandle((element) => {
    const texts = [];
    const observer = new MutationObserver(() => texts.push(element.textContent));
    observer.observe(element, { childList: true, characterData: true, subtree: true });
    return texts;
  });
  return () => handle.jsonValue();
}

async function waitForNewPackets(page: Page) {
  const getPacketCount = async () => (await getMediaRecord(page)).receivedPacketCount;
  const expectedCount = (await getPacketCount()) + NEW_PACKET_COUNT;
  await expect.poll(getPacketCount, { intervals: [50] }).toBeGreaterThanOrEqual(expectedCount);
}

const faultFixtures = {
  proxyIdleTimeoutMs: [0, { option: true }],

  paths: async ({ server, proxyIdleTimeoutMs }, use) => {
    const options = {
      serverUrl: server.url,
      relayPorts: server.relay?.ports ?? { udp: server.ports.relay, tcp: server.ports.relay },
      idleTimeoutMs: proxyIdleTimeoutMs,
    };
    const caller = await startNetworkPath(options);
    const owner = await startNetworkPath(options);
    await use({ caller, owner });
    await Promise.all([caller.close(), owner.close()]);
  },

  phone: async ({ paths, openPhone }, use) => {
    await use(await openPhone('owner', paths.owner.pageOptions));
  },

  caller: async ({ paths, openCaller, linkUrl }, use) => {
    await use(await openCaller(linkUrl, paths.caller.pageOptions));
  },

  call: async ({ server, phone, connectedCaller: caller }, use) => {
    const safetyCode = await caller.readSafetyCode();
    const ownerStatus = phone.getVisible('call-status');
    const listStatusTexts = {
      caller: await recordTexts(caller.page.getByRole('status')),
      owner: await recordTexts(ownerStatus),
    };
    await use({
      expectReconnectingShown: (role) =>
        expect.poll(listStatusTexts[role], { intervals: [50] }).toContain('Reconnecting…'),
      expectSameCall: async () => {
        await caller.expectStatus('Connected');
        await expect(ownerStatus).toHaveText(/^\d+:\d\d/);
        expect(await caller.readSafetyCode()).toBe(safetyCode);
        expect(await phone.readSafetyCode()).toBe(safetyCode);
        expect(server.push.pushes.filter(({ kind }) => kind === 'ring')).toHaveLength(1);
      },
      expectNewVoice: async () => {
        await Promise.all([waitForNewPackets(phone.page), waitForNewPackets(caller.page)]);
        await expectVoiceBothWays(phone, caller);
      },
    });
  },
};

export const test = callTest.extend<FaultFixtures>(faultFixtures);
export const productionTest = deploymentTest.extend<FaultFixtures>(faultFixtures);
export { expect };
