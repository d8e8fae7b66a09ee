import { expect, listRows, test } from './owner/fixtures.ts';
import { createOwnerApp } from './owner/owner-app.ts';

test('acceptance check 1: a declined age gate locks Create and leaves Nearby Talk usable', async ({
  phone,
}) => {
  const owner = createOwnerApp(phone);
  await owner.pressButton('I am under 18');
  await owner.pressButton('Continue');

  await owner.pressButton('Create');
  await owner.expectText('Creating links is locked');
  await expect(owner.getField('Name')).toBeHidden();

  await owner.goBack();
  await owner.pressButton('Nearby Talk');
  await owner.expectText('No nearby phones found');
});

test('acceptance check 5: a link that is swiped away is inactive, and its history is gone', async ({
  server,
  owner,
  openCaller,
}) => {
  const caller = await openCaller(await owner.addLink());
  await caller.call();
  await owner.expectRinging('Delivery');
  await caller.cancel();
  await expect(owner.linkRows).toContainText('1 missed');

  await owner.swipeFirstLink();
  await owner.pressButton('Delete');

  await owner.expectText('No links yet');
  await expect(owner.getByTestId('recent-call')).toBeHidden();
  await expect.poll(() => listRows(server, 'links')).toEqual([]);
  await caller.callAgain();
  await caller.expectText('This link is no longer active');
});

test('acceptance check 6: a QR sign made at 23:00 does not ring, and records a quiet-hours call', async ({
  server,
  openOwner,
  openCaller,
}) => {
  server.clock.set(new Date().setUTCHours(23, 0, 0, 0));
  const owner = await openOwner();
  const caller = await openCaller(await owner.addLink('QR sign'));
  await expect(owner.linkRows).toContainText('Quiet');

  await caller.call();

  await caller.expectText('Not available right now');
  await owner.openFirstLink();
  await expect(owner.callRecords).toContainText(['Missed in quiet hours']);
  expect(server.listRings()).toEqual([]);
});

test('acceptance check 7: Report & block ends the call and deletes the link', async ({
  server,
  owner,
  openCaller,
}) => {
  const caller = await openCaller(await owner.addLink());
  await caller.call();
  await owner.accept();
  await expect(caller.getButton('Hang up')).toBeVisible();

  await owner.pressButton('Report & block');
  await owner.selectOption('Harassment');
  await owner.pressButton('Report & block');

  await owner.expectText('No links yet');
  await expect(caller.getButton('Hang up')).toBeHidden();
  await expect.poll(() => listRows(server, 'blocks')).toMatchObject([{ reason: 'harassment' }]);
  await caller.page.reload();
  await caller.expectText('This link is no longer active');
});

test('acceptance check 8: a custom expiry of 10 minutes is refused beside its field', async ({
  owner,
}) => {
  await owner.pressButton('New link');
  await owner.selectOption('Other');
  await owner.getField('Duration').fill('10');
  await owner.getField('Private note').scrollIntoViewIfNeeded();

  await owner.pressButton('Create');

  await expect(owner.getText('A link must last at least 15 minutes.')).toBeInViewport();
  await owner.goBack();
  await owner.pressButton('Discard');
  await owner.expectText('No links yet');
});

test('acceptance check 9: a paused link does not ring until it is resumed', async ({
  server,
  owner,
  openCaller,
}) => {
  const caller = await openCaller(await owner.addLink());
  await owner.openFirstLink();

  await owner.pressButton('Pause');
  await owner.expectText('Paused');
  await caller.call();
  await caller.expectText('Not available right now');
  expect(server.listRings()).toEqual([]);

  await owner.pressButton('Resume');
  await owner.expectText('Active');
  await caller.callAgain();
  await owner.expectRinging('Delivery');
});
