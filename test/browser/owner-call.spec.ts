import { expect, test } from './owner/fixtures.ts';

test('a call that interrupts the Create form leaves what was typed', async ({
  owner,
  openCaller,
}) => {
  const caller = await openCaller(await owner.addLink());
  await owner.pressButton('New link');
  await owner.getField('Name').fill('Half typed');

  await caller.call();
  await owner.accept();
  await expect(owner.getByTestId('safety-code')).toBeVisible();
  await caller.hangUp();

  await expect(owner.getField('Name')).toHaveValue('Half typed');
});

test('a call whose microphone does not start says why it failed', async ({
  openOwner,
  openCaller,
}) => {
  const owner = await openOwner({ isMicrophoneDenied: true });
  const caller = await openCaller(await owner.addLink());

  await caller.call();
  await owner.accept();

  await expect(owner.dialog).toContainText('The microphone did not start');
});
