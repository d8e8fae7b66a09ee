import { TEST_RING_DELAY_MS } from '@call-link/core/protocol/api.ts';
import { expect, listRows, test } from './owner/fixtures.ts';

test('Test ring rings the locked phone through the push service', async ({ server, owner }) => {
  await owner.pressButton('Settings');
  await owner.pressButton('Test ring');
  await owner.expectText('Lock your phone now to see how a call arrives.');
  await owner.setSwitch('Locked', true);

  await server.advanceClock(TEST_RING_DELAY_MS);

  await owner.expectRinging('Test ring');
  await owner.decline();
  await owner.setSwitch('Locked', false);
  await owner.expectText('Your phone rang');
});

test('a refused Test ring says why, in the Do Not Disturb guide of Android', async ({
  server,
  owner,
}) => {
  await owner.setSwitch('Android', true);
  await owner.setSwitch('Push token refused', true);
  await owner.pressButton('Settings');
  await owner.pressButton(/^Do Not Disturb/);
  await owner.pressButton('Test ring');
  await owner.expectText('Lock your phone now to see how a call arrives.');

  await server.advanceClock(TEST_RING_DELAY_MS);

  await owner.expectText(/^The push service does not recognize this phone/);
});

test('Delete all data leaves nothing on the phone or the server', async ({ server, owner }) => {
  await owner.addLink();
  await owner.pressButton('Settings');

  await owner.pressButton('Delete all data');
  await owner.dialog.getByRole('button', { name: 'Delete all data' }).click();

  await expect(owner.getButton('I am 18 or older')).toBeVisible();
  await expect.poll(() => listRows(server, 'devices')).toEqual([]);
  expect(await listRows(server, 'links')).toEqual([]);
  await owner.completeOnboarding();
  await owner.expectText('No links yet');
});

test('an edited nickname is kept when the owner cancels leaving', async ({ owner }) => {
  await owner.pressButton('Settings');
  await owner.pressButton(/^Nickname/);
  await owner.getField('Nickname').fill('  Tent 4 ');

  await owner.goBack();
  await owner.pressButton('Cancel');
  await owner.saveEdit();

  await owner.expectText('Tent 4, in Nearby Talk');
});
