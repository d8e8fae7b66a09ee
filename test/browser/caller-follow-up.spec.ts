/** Notes and replies, between the caller page and the dev phone. */
import { FOLLOW_UP_WINDOW_MS, NOTE_TEXTS } from '@call-link/core/protocol/follow-up.ts';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { createTestCaller } from '../support/test-caller.ts';
import { expect, SMALL_VIEWPORT, test } from './caller/fixtures.ts';
import { expectNoOverflow } from './caller/overflow.ts';
import { expectVoiceBothWays, getPeakLevelDb, SILENT_LEVEL_DB } from './support/audio.ts';

const REPLY_CHIME_HZ = 1320;

const getRecentCall = (phone) => phone.page.getByTestId('recent-call').filter({ visible: true });

async function declineAndShowLinks(phone) {
  await phone.decline();
  await phone.getButton('Back').click();
  await expect(getRecentCall(phone)).toContainText('The caller’s page is still open');
}

test('a courier with an Arabic browser at 320 pixels misses the owner, leaves a note, gets "Call me now" and connects', async ({
  server,
  phone,
  linkUrl,
  openCaller,
}) => {
  await phone.getButton('Back').click();
  const contextOptions = {
    locale: 'ar-EG',
    viewport: SMALL_VIEWPORT,
    isMobile: true,
    hasTouch: true,
  };
  const courier = await openCaller(linkUrl, { contextOptions });
  await courier.getButton('اتصال').tap();
  await courier.expectStatus('يرن…');
  await server.advanceClock(RING_TIMEOUT_MS);
  await courier.expectStatus('لا يوجد رد');

  await courier.getButton('أنا عند بابك').tap();
  await expect(getRecentCall(phone)).toContainText("I'm at your door");
  await phone.getButton('Call me now').click();
  await expect(courier.page.getByText('اتصل بي الآن')).toBeInViewport();

  await courier.getButton('اتصل مجددًا').tap();
  await phone.accept();
  await expectVoiceBothWays(phone, courier);
  expect(await courier.readSafetyCode()).toBe(await phone.readSafetyCode());
  await expect(courier.page.getByTestId('safety-code')).toHaveCSS('direction', 'ltr');
  await expectNoOverflow(courier.page, 'the connected call');
});

test('each reply to a declined call is announced with a sound, and places no call', async ({
  server,
  phone,
  ringingCaller: caller,
}) => {
  await declineAndShowLinks(phone);
  await caller.expectStatus('No answer');
  expect(await getPeakLevelDb(caller.page, REPLY_CHIME_HZ)).toBeLessThan(SILENT_LEVEL_DB);

  for (const reply of ['Try again later', 'On my way', 'Call me now']) {
    await phone.getButton(reply).click();
    await expect(caller.page.getByRole('alert')).toContainText(reply);
  }
  expect(await getPeakLevelDb(caller.page, REPLY_CHIME_HZ)).toBeGreaterThan(SILENT_LEVEL_DB);
  expect(server.listRings()).toHaveLength(1);
});

test('the owner sees that the caller has left the page', async ({
  server,
  phone,
  ringingCaller: caller,
}) => {
  await declineAndShowLinks(phone);
  await caller.page.goto('about:blank');

  // Null shows that the page said so, and that its last poll did not merely lapse.
  const readCall = () =>
    server.database.selectFrom('calls').select('page_polled_at').executeTakeFirst();
  await expect.poll(readCall).toEqual({ page_polled_at: null });
  await expect(getRecentCall(phone)).toContainText('The caller has left the page');
});

test('a note in quiet hours reaches the locked phone silently', async ({
  server,
  phone,
  openCaller,
}) => {
  await phone.completeOnboarding();
  const linkUrl = await phone.createLink('QR sign');
  await phone.setSwitch('Locked', true);
  // 23:00 UTC tomorrow.
  server.clock.set(new Date().setUTCHours(24 + 23, 0));
  const caller = await openCaller(linkUrl);
  await caller.call();
  await caller.expectStatus('Not available right now');
  await caller.getButton('Your car is in the way').click();

  await expect(phone.notifications.filter({ hasText: 'Your car is in the way' })).toContainText(
    'Silent',
  );
  expect(server.push.pushes.filter((push) => !push.notice?.isSilent)).toEqual([]);
});

test.describe('after "Busy"', () => {
  test.beforeEach(({ server, link }) => createTestCaller(server).ring(link.slug));

  test('each note of a Custom link reaches the owner', async ({ device, openCaller }) => {
    const caller = await openCaller((await device.createLink({ preset: 'custom' })).url);
    for (const [note, text] of Object.entries(NOTE_TEXTS)) {
      await caller.call();
      await caller.getButton(text).click();
      await expect(caller.page.getByRole('alert')).toHaveText(`Note sent${text}`);
      expect(await device.takeRecords()).toMatchObject([{ note }]);
      await caller.page.reload();
    }
  });

  test('a First meetup link offers only the notes that suit it', async ({ device, openCaller }) => {
    const caller = await openCaller((await device.createLink({ preset: 'meetup' })).url);
    await caller.call();
    await expect(caller.page.getByRole('button')).toHaveText([
      "I'm running late",
      "I'll call again",
      'Call again',
    ]);
  });

  test('a note that was not sent says so, and a second tap sends it', async ({
    device,
    link,
    openCaller,
  }) => {
    const caller = await openCaller(link.url);
    await caller.page.route('**/send-note', (route) => route.abort(), { times: 1 });
    await caller.call();
    await caller.getButton('I left the parcel').click();
    await caller.expectText('The note was not sent. Tap it again.');

    await caller.getButton('I left the parcel').click();
    await expect(caller.page.getByRole('button')).toHaveText(['Call again']);
    expect(await device.takeRecords()).toMatchObject([{ note: 'left-parcel' }]);
  });

  test('a reply reaches a caller who has picked another language', async ({
    device,
    link,
    openCaller,
  }) => {
    const caller = await openCaller(link.url);
    await caller.call();
    await caller.expectStatus('Busy');
    await caller.page.goto(`${link.url}?lang=de`);

    const [{ callId }] = await device.takeRecords();
    await expect(() => device.request('replies/send', { callId, reply: 'on-my-way' })).toPass({
      timeout: 20_000,
    });
    await expect(caller.page.getByRole('alert')).toContainText('unterwegs');
  });

  test('the notes go once five minutes have passed', async ({ server, link, openCaller }) => {
    const caller = await openCaller(link.url);
    await caller.call();
    await caller.expectText('Leave a note');
    server.clock.advance(FOLLOW_UP_WINDOW_MS);
    await expect(caller.page.getByRole('button')).toHaveText(['Call again']);
  });
});
