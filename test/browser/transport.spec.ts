import { createTestCaller } from '../support/test-caller.ts';
import { registerTestDevice } from '../support/test-device.ts';
import { TRANSPORT_CONTRACT } from '../transport/contract.ts';
import type { Room } from '../transport/harness-page.ts';
import { CALLER_TONE_HZ } from './support/audio.ts';
import { expect, test as base } from './support/fixtures.ts';
import { startHarnessHost } from './support/harness-host.ts';
import type { Page } from '@playwright/test';

const test = base.extend<{ harness: Page; room: Room }>({
  harness: async ({ openPage }, use) => {
    const host = await startHarnessHost(new URL('../transport/harness-page.ts', import.meta.url));
    const page = await openPage(host.url, CALLER_TONE_HZ);
    await page.addScriptTag({ url: '/harness.js' });
    await use(page);
    await host.close();
  },

  room: async ({ server }, use) => {
    const device = await registerTestDevice({ url: server.url });
    const link = await device.createLink();
    const callerTicket = await createTestCaller(server).ring(link.slug);
    const ownerTicket = await device.request('calls/join', { callId: callerTicket.roomId });
    await use({
      serverUrl: server.url,
      roomId: callerTicket.roomId,
      tokens: { caller: callerTicket.token, owner: ownerTicket.token },
    });
  },
});

for (const transportName of ['WebRTC', 'loopback']) {
  test.describe(`the ${transportName} transport`, () => {
    for (const caseName of Object.keys(TRANSPORT_CONTRACT)) {
      test(caseName, async ({ room, harness }) => {
        // The assertions are in the contract, and run inside the page.
        const result = harness.evaluate(
          (parameters) => window.transportHarness.runContractCase(...parameters),
          [transportName, caseName, room],
        );
        await expect(result).resolves.toBeUndefined();
      });
    }
  });
}

test('voice flows both ways when a candidate arrives before the description', async ({
  room,
  harness,
}) => {
  const [firstSignal, secondSignal] = await harness.evaluate(
    (room) => window.transportHarness.talkWithRewrittenSignals('sendCandidateFirst', room),
    room,
  );
  expect([firstSignal.type, secondSignal.type]).toEqual(['candidate', 'offer']);
});

test('voice flows both ways over plain Opus when the caller offers redundant audio', async ({
  room,
  harness,
}) => {
  const [offer] = await harness.evaluate(
    (room) => window.transportHarness.talkWithRewrittenSignals('preferRedundantAudio', room),
    room,
  );
  const answer = await harness.evaluate(
    () => window.mediaProbe.peerConnections[1].localDescription.sdp,
  );

  expect(offer.sdp).toContain('red/48000');
  expect(answer.match(/a=rtpmap:.*/g)).toEqual(['a=rtpmap:111 opus/48000/2']);
});
