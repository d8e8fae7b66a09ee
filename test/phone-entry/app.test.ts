/** The production entry against the real server, outside of calls. */
import { createExpiryNotice } from '@call-link/core/protocol/push.ts';
import { afterAll, afterEach, beforeAll, describe, expect, it } from '@jest/globals';
import { startLinkServer, type LinkServer } from './support/link-server.ts';
import { createFirstLink } from './support/owner.ts';
import { createPhone, OS, PINS, type Phone } from './support/phone.ts';
import { waitUntil } from './support/wait-until.ts';

const DAY_MS = 24 * 60 * 60_000;

let server: LinkServer;
let phone: Phone;
let owner: Awaited<ReturnType<typeof createFirstLink>>;

beforeAll(async () => {
  server = await startLinkServer();
  phone = await createPhone(server.url);
  owner = await createFirstLink(phone);
});

afterEach(async () => {
  await server.hangUpCaller();
  expect(phone.crashlytics.uploads).toEqual({ crashes: [], errors: [], texts: [] });
});

afterAll(() => {
  phone.killApp();
  return server.close();
});

function getRingToken() {
  const { pushToken, voipToken } = phone.notifications.state;
  return OS === 'ios' ? voipToken : pushToken;
}

async function placeCall() {
  await server.placeCall(owner.link.slug);
  return waitUntil(
    async () => (await server.takePushes()).find((push) => push.kind === 'ring').target,
  );
}

function waitForTokenRegistration({ network }) {
  return waitUntil(() => {
    const registration = network.requests.findLast(({ path }) => path.endsWith('device/register'));
    expect(registration?.body).toContain(getRingToken());
  });
}

describe('the first launch', () => {
  afterAll(() => owner.screen.unmount());

  it('pins the server before its first request', () => {
    expect(owner.app.network.requests[0].pinning).toEqual({
      'link-server.test': { publicKeyHashes: PINS },
    });
  });

  it('opens the database with a raw 256-bit key, outside of backups', () => {
    expect(phone.sqlite.state.openOptions).toMatchObject({
      encryptionKey: expect.stringMatching(/^x'[\da-f]{64}'$/),
      location: '/no-backup',
    });
  });

  it("copies the link's address to the clipboard", async () => {
    await owner.pressButton(/^Copy/);
    expect(phone.sharing.state.clipboard).toBe(`https://link-server.test/c/${owner.link.slug}`);
  });

  it("starts a Lock Screen countdown to the link's expiry", async () => {
    const { countdowns } = phone.features.state;
    await waitUntil(() => expect(countdowns.size).toBe(1));
    const [{ endsAt }] = countdowns.values();
    // The app corrects for the clock offset that it has measured, which is a fraction of a minute.
    expect(endsAt / 60_000).toBeCloseTo(owner.link.expiresAt / 60_000, 0);
  });

  it('offers a screen reader the deletion that a swipe starts', async () => {
    await owner.pressButton('Back');
    const row = await owner.screen.findByTestId('link-row');
    const action = row.props.accessibilityActions.find(({ label }) => label === 'Delete');

    owner.fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

    expect(await owner.screen.findByText('Delete “Delivery”?')).toBeTruthy();
  });
});

it('extends the link when "Extend 30 days" launches the app', async () => {
  phone.killApp();
  const { id: linkId, expiresAt } = owner.link;
  const reminder = createExpiryNotice({
    type: 'reminder',
    linkId,
    linkName: 'Delivery',
    expiresAt,
    sentAt: Date.now(),
    isQuietHours: false,
  });
  const { categories } = phone.notifications.state;
  const action = categories.reminder.find(({ buttonTitle }) => buttonTitle === 'Extend 30 days');
  phone.notifications.pressNotification(
    phone.notifications.presentNotice(reminder),
    action.identifier,
  );
  phone.launchApp();

  await waitUntil(() => {
    const [link] = phone.sqlite.selectRows('SELECT expires_at FROM links');
    expect(link.expires_at).toBeGreaterThan(Date.now() + 29 * DAY_MS);
  });
});

describe('push tokens', () => {
  it("the server rings the phone's own token", async () => {
    const environment = OS === 'ios' ? 'sandbox' : undefined;
    expect(await placeCall()).toEqual({ platform: OS, token: getRingToken(), environment });
  });

  it('a changed token is registered again', async () => {
    const app = phone.launchApp();
    // Until its first sync has been answered, the app would read the new token without the event.
    await waitUntil(() => expect(app.network.requests).not.toEqual([]));
    if (OS === 'ios') phone.notifications.rotateVoipToken();
    else phone.notifications.rotatePushToken(OS);
    await waitForTokenRegistration(app);
  });

  it('a device that the server has marked stale registers again on its next launch', async () => {
    phone.killApp();
    await server.invalidateToken(getRingToken());
    await placeCall();
    await waitUntil(async () => expect((await server.getCallerState()).status).toBe('ended'));

    await waitForTokenRegistration(phone.launchApp());
  });
});
