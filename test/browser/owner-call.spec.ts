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

test('Speaker switches the audio route of the system call', async ({ owner, openCaller }) => {
  await (await openCaller(await owner.addLink())).call();
  await owner.accept();

  await owner.pressButton('Speaker');
  await expect(owner.getButton('Speaker off')).toBeVisible();

  await owner.setSwitch('Locked', true);
  await expect(owner.display.getByRole('button', { name: 'Speaker', pressed: true })).toBeVisible();
});

test('a call whose microphone does not start says why in a modal sheet, then offers the replies', async ({
  openOwner,
  openCaller,
}) => {
  const owner = await openOwner({ isMicrophoneDenied: true });
  const caller = await openCaller(await owner.addLink());

  await caller.call();
  await owner.accept();

  await expect(owner.dialog).toContainText('The microphone did not start');
  await expect(owner.getByTestId('recent-call')).toContainText('The caller’s page is still open');
  // Roles are looked up in the accessibility tree, as a screen reader does.
  await expect(owner.app.getByRole('button')).toHaveText(['OK']);
  await owner.pressButton('OK');
  await expect(owner.getButton('Call me now')).toBeVisible();
});
