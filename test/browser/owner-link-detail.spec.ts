import { expect, listRows, test } from './owner/fixtures.ts';

test('a changed expiry counts from now, and shows in the list', async ({ owner }) => {
  await owner.addLink('Delivery');
  await owner.openFirstLink();

  await owner.pressButton('Change expiry');
  await owner.selectOption('4 hours');
  await owner.saveEdit();

  await owner.goBack();
  await expect(owner.countdowns).toHaveText(/^3:59:\d\d$/);
});

test('the quiet-hours editor saves the times, the days and the time zone', async ({
  server,
  owner,
}) => {
  await owner.addLink('Business');
  await owner.openFirstLink();

  await owner.pressButton('Quiet hours, Off');
  await owner.getControl('switch', 'Quiet hours').click();
  await owner.app.getByLabel('Start').fill('12:00');
  await owner.app.getByLabel('End', { exact: true }).fill('13:30');
  await owner.getControl('checkbox', 'Sat').click();
  await owner.getControl('checkbox', 'Sun').click();
  await owner.getField('Time zone').fill('Europe/Kyiv');
  await owner.saveEdit();

  await owner.expectText(/^Weekdays, 12:00\sPM – 1:30\sPM \(Europe\/Kyiv\)$/);
  const [link] = await listRows(server, 'links');
  expect(link.quiet_hours).toEqual({
    enabled: true,
    start: '12:00',
    end: '13:30',
    days: [1, 2, 3, 4, 5],
    timezone: 'Europe/Kyiv',
  });
});

test('a private note is shown in the list and sent in no request', async ({ owner }) => {
  const requestTexts = [];
  owner.page.on('request', (request) => {
    requestTexts.push(JSON.stringify([request.url(), request.headers(), request.postData()]));
  });
  await owner.createNamedLink('Coffee', { privateNote: 'Thomas' });
  await owner.goBack();
  await owner.openFirstLink();
  await owner.pressButton('Private note, Thomas');
  await owner.getField('Private note').fill('Thomas, from Saturday');
  await owner.saveEdit();
  await owner.pressButton('Pause');
  await owner.expectText('Paused');
  await owner.goBack();

  await expect(owner.linkRows).toContainText('Thomas, from Saturday');
  expect(requestTexts.join()).toContain('Coffee');
  expect(requestTexts.join()).not.toContain('Thomas');
});

test('Report & block on a call record deletes the link and returns to Links', async ({
  server,
  owner,
  openCaller,
}) => {
  const caller = await openCaller(await owner.addLink());
  await caller.call();
  await owner.decline();
  await owner.openFirstLink();
  await owner.callRecords.click();

  await owner.pressButton('Report & block');
  await owner.selectOption('Spam');
  await owner.pressButton('Report & block');

  await owner.expectText('No links yet');
  await expect.poll(() => listRows(server, 'blocks')).toMatchObject([{ reason: 'spam' }]);
});

test('a suggested city sets the time zone of the quiet hours', async ({ owner, server }) => {
  await owner.addLink('QR sign');
  await owner.openFirstLink();
  await owner.pressButton(/^Quiet hours/);
  await owner.getField('Time zone').fill('new y');
  await owner.pressButton('New York City, United States');
  await owner.saveEdit();
  expect(await listRows(server, 'links')).toMatchObject([
    { quiet_hours: { timezone: 'America/New_York' } },
  ]);
});
