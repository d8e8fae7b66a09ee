/** Calls over a network that loses packets, changes, blocks UDP or closes idle sockets. */
import { setTimeout as sleep } from 'node:timers/promises';
import { JOIN_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import {
  expectMediaRecord,
  expectToneHeard,
  expectToneNeverHeard,
  expectToneStopped,
  expectVoiceBothWays,
  resetPeakLevels,
} from './support/audio.ts';
import { expect, test } from './support/fault-fixtures.ts';

const OUTAGE_DURATION_MS = 8_000;
/** Stands for the 60 seconds of a typical reverse proxy. */
const PROXY_IDLE_TIMEOUT_MS = 7_000;

test("voice returns after 8 seconds of total loss on the caller's network", async ({
  paths,
  call,
}) => {
  paths.caller.blackhole();
  await sleep(OUTAGE_DURATION_MS);
  await call.expectReconnectingShown('caller');
  await call.expectReconnectingShown('owner');

  paths.caller.restore();

  await call.expectSameCall();
  await call.expectNewVoice();
});

test("the owner stays muted through 8 seconds of total loss on the owner's network", async ({
  paths,
  phone,
  caller,
  call,
}) => {
  await phone.getButton('Mute').click();
  await expectToneStopped(caller, phone);
  paths.owner.blackhole();
  await sleep(OUTAGE_DURATION_MS);
  await call.expectReconnectingShown('owner');
  await resetPeakLevels(caller.page);

  paths.owner.restore();

  await call.expectSameCall();
  await expectToneHeard(phone, caller);
  await expectToneNeverHeard(caller, phone);
  await phone.getButton('Unmute').click();
  await call.expectNewVoice();
});

for (const role of ['caller', 'owner'] as const) {
  test(`voice returns after an unreported change of the ${role}'s network`, async ({
    paths,
    call,
  }) => {
    paths[role].changeNetwork();

    await call.expectReconnectingShown(role);
    await call.expectNewVoice();
    await call.expectSameCall();
  });
}

test('a call connects over TCP when UDP is blocked', async ({ paths, phone, caller }) => {
  paths.caller.relayUdp.blackhole();
  paths.owner.relayUdp.blackhole();

  await caller.call();
  await phone.accept();

  await expectVoiceBothWays(phone, caller);
  expect(paths.caller.relayTcp.getConnectionCount()).toBeGreaterThan(0);
});

test('an unreachable relay gives "Call failed, try again" after 15 seconds, and a missed call', async ({
  paths,
  phone,
  caller,
}) => {
  paths.caller.relayUdp.blackhole();
  paths.caller.relayTcp.blackhole();

  await caller.call();
  await phone.accept();
  await caller.expectStatus('Connecting…');
  await sleep(JOIN_TIMEOUT_MS);

  await caller.expectStatus('Call failed, try again');
  await phone.getButton('OK').click();
  await phone.openHistoryFromShare();
  await expect(phone.callRecords).toHaveText([/Missed/]);
});

test('Report & block silences the caller even if the server never hears of it', async ({
  paths,
  phone,
  connectedCaller,
}) => {
  paths.owner.signalling.blackhole();
  await phone.page.route('**/links/delete', (route) => route.abort());

  await phone.getButton('Report & block').click();
  await phone.page.getByRole('radio', { name: 'Threat' }).click();
  await phone.getButton('Report & block').click();

  await expectToneStopped(phone, connectedCaller);
  await expectMediaRecord(phone.page, { openMicrophoneCount: 0, connectionStates: ['closed'] });
  await expectMediaRecord(connectedCaller.page, { openMicrophoneCount: 1 });
});

test.describe('behind a proxy that closes idle sockets', () => {
  test.use({ proxyIdleTimeoutMs: PROXY_IDLE_TIMEOUT_MS });

  test('a call keeps its sockets, and its hang-up arrives', async ({
    paths,
    phone,
    caller,
    call,
  }) => {
    await sleep(PROXY_IDLE_TIMEOUT_MS);
    await call.expectNewVoice();

    await phone.hangUp();

    await caller.expectStatus('Call ended');
    expect(paths.caller.signalling.getIdleTimeoutCount()).toBe(0);
    expect(paths.owner.signalling.getIdleTimeoutCount()).toBe(0);
  });
});
