import { expect, listRows, test } from './owner/fixtures.ts';

test('a double tap on a shortcut makes one link', async ({ server, owner }) => {
  await owner.getButton('Delivery').dblclick();

  await owner.goBack();
  await expect(owner.linkRows).toHaveCount(1);
  expect(await listRows(server, 'links')).toHaveLength(1);
});

test('a failed Create keeps its values, and a retry makes one link from them', async ({
  server,
  owner,
}) => {
  await owner.pressButton('New link');
  await owner.getField('Name').fill('Sofa pickup');
  await owner.selectOption('Other');
  await owner.selectOption('Hours');
  await owner.getField('Duration').fill('1,5');
  await owner.page.route('**/links/create', (route) => route.abort());

  await owner.pressButton('Create');
  await owner.expectText('Could not connect. Check your connection and try again.');
  await owner.page.unrouteAll();
  await owner.getButton('Create').dblclick();

  await expect(owner.countdowns).toHaveText(/^1:(30:00|29:\d\d)$/);
  expect(await listRows(server, 'links')).toMatchObject([{ name: 'Sofa pickup' }]);
});

test('another preset fills in its defaults and keeps a typed name', async ({ owner }) => {
  await owner.pressButton('New link');
  await owner.getField('Name').fill('Blue van');

  await owner.selectOption('QR sign');

  await expect(owner.getField('Name')).toHaveValue('Blue van');
  await expect(owner.getControl('radio', '30 days')).toBeChecked();
  await expect(owner.getControl('switch', 'Quiet hours')).toBeChecked();
});

test('a phone whose clock is 10 minutes ahead counts down from 30:00 and rings', async ({
  server,
  openOwner,
  openCaller,
}) => {
  server.clock.advance(-10 * 60_000);
  const owner = await openOwner();

  const url = await owner.addLink('Delivery');
  await expect(owner.countdowns).toHaveText(/^(30:00|29:\d\d)$/);

  const caller = await openCaller(url);
  await caller.call();
  await owner.expectRinging('Delivery');
});

test('a name of 21 emoji and markup is shown as typed on the sign, the page and the ring', async ({
  owner,
  openCaller,
}) => {
  const name = `${'🚗'.repeat(21)}<b>"A" &amp; B</b>`;
  const url = await owner.createNamedLink(name);

  const sign = await owner.printSign();
  await expect(sign.getByRole('heading', { level: 2 })).toHaveText(name);

  const caller = await openCaller(url);
  await expect(caller.page.getByRole('heading', { level: 1 })).toHaveText(name);
  await caller.call();
  await owner.expectRinging(name);
});

test('leaving the form during a slow Create stays on Links, where the link appears', async ({
  owner,
}) => {
  const heldRoutes = [];
  await owner.page.route('**/links/create', (route) => heldRoutes.push(route));
  await owner.pressButton('New link');
  await owner.pressButton('Create');
  await expect.poll(() => heldRoutes.length).toBe(1);

  await owner.goBack();
  await heldRoutes[0].continue();

  await owner.openFirstLink();
  await owner.expectText('No calls yet');
});
