import { expect, test } from './owner/fixtures.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test('a tap on a notice starts the killed app on that link', async ({ server, owner }) => {
  await owner.addLink('Delivery');
  await owner.addLink('Business');
  await owner.setSwitch('Locked', true);
  await owner.setSwitch('App killed', true);
  await server.advanceClock(20 * MINUTE_MS);

  await owner.notifications.getByText('This link expires in 10 minutes.').click();

  await expect(owner.getControl('heading', 'Delivery')).toBeVisible();
});

test('"Extend 30 days" on a reminder keeps the same address working', async ({ server, owner }) => {
  // A reminder that falls in the sign's quiet hours would wait for their end.
  server.clock.set(new Date().setUTCHours(24 + 12, 0));
  const url = await owner.addLink('QR sign');
  await owner.setSwitch('Locked', true);
  await server.advanceClock(27 * DAY_MS);

  await owner.notifications.getByRole('button', { name: 'Extend 30 days' }).click();

  await owner.expectText('The link now expires in 30 days');
  await server.advanceClock(29 * DAY_MS);
  expect(await (await fetch(url)).text()).toContain('QR sign');
});

test('Link detail offers "Extend 30 days" near the end of a long link', async ({
  server,
  owner,
}) => {
  await owner.addLink('QR sign');
  server.clock.advance(28 * DAY_MS);
  await owner.openFirstLink();
  await expect(owner.countdowns).toHaveText('1d 23h');

  await owner.pressButton('Extend 30 days');

  await expect(owner.countdowns).toHaveText('29d 23h');
  await expect(owner.getButton('Extend 30 days')).toBeHidden();
});

test('the Live Activity switch decides which countdowns are on the Lock Screen', async ({
  owner,
}) => {
  await owner.addLink('Delivery');
  await owner.addLink('Business');
  await owner.openLink('Business');

  await owner.getControl('switch', 'Live Activity').click();

  await owner.setSwitch('Locked', true);
  await expect(owner.liveActivities).toHaveText([/Delivery.*29:\d\d/]);
});

test('an expired link stays listed, and can only be deleted', async ({ server, owner }) => {
  await owner.addLink('Delivery');
  server.clock.advance(30 * MINUTE_MS);

  await owner.openFirstLink();

  await owner.expectText('Expired');
  await expect(owner.getButton(/^(Share|Pause|Change expiry|Delete)$/)).toHaveText(['Delete']);
});
