/** What the server's clock decides mid-call: expired credentials, and the line of a dead side. */
import { RECONNECT_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { LEASE_DURATION_MS } from '@call-link/server/calls/leases.ts';
import { expectVoiceBothWays } from './support/audio.ts';
import { expect, test } from './support/fault-fixtures.ts';

const HOUR_MS = 60 * 60_000;

/** Runs in the page: timers of `disabledDelayMs` that are set from now on never fire. */
function disableTimers(disabledDelayMs: number) {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs) =>
    delayMs === disabledDelayMs ? 0 : setTimeout(callback, delayMs);
}

test('a call outlasts its relay credentials and its link, and can still restart ICE', async ({
  server,
  paths,
  call,
}) => {
  await server.advanceClock(3 * HOUR_MS);
  await call.expectNewVoice();

  paths.caller.changeNetwork();

  await call.expectReconnectingShown('caller');
  await call.expectNewVoice();
  await call.expectSameCall();
});

test('a caller page that dies frees the line for the next caller', async ({
  paths,
  phone,
  caller,
  call,
  linkUrl,
  openCaller,
}) => {
  await phone.page.clock.install();
  paths.caller.blackhole();
  await caller.page.close();
  await call.expectReconnectingShown('owner');

  await phone.page.clock.fastForward(RECONNECT_TIMEOUT_MS);
  await phone.getButton('OK').click();

  const nextCaller = await openCaller(linkUrl);
  await nextCaller.call();
  await phone.accept();
  await expectVoiceBothWays(phone, nextCaller);
});

test('a phone that dies frees its line, even if the caller page never times out', async ({
  server,
  paths,
  phone,
  caller,
  call,
}) => {
  await caller.page.evaluate(disableTimers, RECONNECT_TIMEOUT_MS);
  paths.owner.blackhole();
  await phone.setSwitch('App killed', true);
  await call.expectReconnectingShown('caller');

  // The relay reports the call as active for 10 seconds of real time after its last packet.
  await expect(async () => {
    await server.advanceClock(LEASE_DURATION_MS);
    expect(await caller.page.getByRole('status').innerText()).toBe('Call ended');
  }).toPass({ intervals: [500], timeout: 20_000 });

  paths.owner.restore();
  await caller.page.reload();
  await caller.call();
  await phone.accept();
  await expectVoiceBothWays(phone, caller);
});
