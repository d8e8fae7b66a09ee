import { validateLinkForm } from '@call-link/phone/links/link-form.ts';
import { describe, expect, test } from 'vitest';
import {
  advanceTime,
  createLink,
  createOwnerPhone,
  createPhoneWithLink,
  DAY_MS,
  delayResponse,
  dropResponse,
  getDeviceId,
  getStatus,
  HOUR_MS,
  listLinks,
  listRequestRoutes,
  matchTime,
  MINUTE_MS,
  readHistory,
  readServerRows,
  rejectOperation,
  requestRing,
  ringPhone,
  server,
  setUpServer,
} from './suite.ts';

setUpServer();

function readServerLinks(phone) {
  return readServerRows('links', 'device_id', getDeviceId(phone));
}

describe('create', () => {
  test('a Delivery link lasts 30 minutes', async () => {
    const phone = await createOwnerPhone();
    const link = await phone.services.links.createFromPreset('delivery');
    expect(link.expiresAt - link.createdAt).toBe(30 * MINUTE_MS);
    expect(link.url).toBe(`${server.url}/c/${link.slug}`);
  });

  test('a repeated default name is numbered, and the newest link is first', async () => {
    const phone = await createOwnerPhone();
    await phone.services.links.createFromPreset('delivery');
    await phone.services.links.createFromPreset('delivery');
    expect(listLinks(phone).map((link) => link.name)).toEqual(['Delivery 2', 'Delivery']);
  });

  test('a link is stored before it is registered, and shown only after', async () => {
    const phone = await createOwnerPhone();
    const response = delayResponse(phone, 'http links/create');
    void createLink(phone);
    await response.processed;
    expect(phone.storage.runSql('SELECT name FROM links')).toEqual([{ name: 'Delivery' }]);
    expect(listLinks(phone)).toEqual([]);
  });

  test('a double tap creates one link', async () => {
    const phone = await createOwnerPhone();
    const { createFromPreset } = phone.services.links;
    await Promise.all([createFromPreset('delivery'), createFromPreset('delivery')]);
    expect(listLinks(phone)).toHaveLength(1);
    expect(await readServerLinks(phone)).toHaveLength(1);
  });

  test.each([
    ['the request was lost', rejectOperation, 'Door'],
    ['the response was lost', dropResponse, 'Door'],
    ['the response was lost and the name was edited', dropResponse, 'Gate'],
  ])('a retry leaves one link when %s', async (_, interceptor, name) => {
    const phone = await createOwnerPhone();
    phone.interceptOnce('http links/create', interceptor);
    await expect(createLink(phone, { name: 'Door' })).rejects.toThrow('network-error');

    const { id } = await createLink(phone, { name });
    expect(listLinks(phone)).toMatchObject([{ id, name }]);
    expect(await readServerLinks(phone)).toMatchObject([{ id, name }]);
  });

  test('a failed create that is never retried is removed on both ends', async () => {
    const phone = await createOwnerPhone();
    phone.interceptOnce('http links/create', dropResponse);
    await expect(createLink(phone)).rejects.toThrow('network-error');
    await expect.poll(() => readServerLinks(phone)).toEqual([]);
    expect(phone.storage.runSql('SELECT id FROM links')).toEqual([]);
  });

  test('a create that a crash interrupted is removed on both ends', async () => {
    const phone = await createOwnerPhone();
    const response = delayResponse(phone, 'http links/create');
    void createLink(phone);
    await response.processed;

    await phone.launchApp();
    await expect.poll(() => readServerLinks(phone)).toEqual([]);
    expect(phone.storage.runSql('SELECT id FROM links')).toEqual([]);
  });

  test('a create that crashed before its request leaves no row', async () => {
    const phone = await createOwnerPhone();
    phone.interceptOnce('http links/create', phone.killApp);
    void createLink(phone);
    await expect.poll(() => listRequestRoutes(phone)).toContain('links/create');

    await phone.launchApp();
    await expect.poll(() => phone.storage.runSql('SELECT id FROM links')).toEqual([]);
  });

  test('a sync during a create keeps the new link', async () => {
    const phone = await createOwnerPhone();
    const response = delayResponse(phone, 'http links/create');
    const creation = createLink(phone);
    await response.processed;
    const sync = phone.services.syncNow();
    await readServerLinks(phone);
    expect(listRequestRoutes(phone).at(-1)).toBe('links/create');

    response.release();
    await sync;
    expect(await readServerLinks(phone)).toMatchObject([{ id: (await creation).id }]);
  });

  test.each(['🚗'.repeat(21), '<b>Tom</b> & "Jerry\'s"'])(
    'the name %s rings as typed',
    async (name) => {
      const phone = await createOwnerPhone();
      const { links } = phone.services;
      const { value } = validateLinkForm({ ...links.getFormDefaults('custom'), name });
      await ringPhone(await links.createLink(value));
      expect(phone.callUi.getLastCall().label).toBe(name);
    },
  );
});

describe('edit', () => {
  test('a paused link refuses calls until it is resumed', async () => {
    const { phone, link } = await createPhoneWithLink();
    await phone.services.links.setPaused(link.id, true);
    expect(getStatus(phone, link)).toBe('paused');
    expect(await requestRing(link)).toMatchObject({ reason: 'unavailable' });

    await phone.services.links.setPaused(link.id, false);
    expect(getStatus(phone, link)).toBe('active');
    expect(await requestRing(link)).toMatchObject({ result: 'admitted' });
  });

  test('an edit made offline rejects and changes nothing', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.network.setOnline(false);
    await expect(phone.services.links.setPaused(link.id, true)).rejects.toThrow('network-error');
    expect(getStatus(phone, link)).toBe('active');
  });

  test('an edit whose response was lost still shows', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.interceptOnce('http links/update', dropResponse);
    await expect(phone.services.links.setPaused(link.id, true)).rejects.toThrow('network-error');
    await expect.poll(() => getStatus(phone, link)).toBe('paused');
  });

  test('a new lifetime counts from now', async () => {
    const { phone, link } = await createPhoneWithLink();
    server.clock.advance(20 * MINUTE_MS);
    await phone.services.links.setLifetime(link.id, 3600);
    expect(listLinks(phone)[0].expiresAt).toEqual(matchTime(server.clock.now() + HOUR_MS));
  });

  test('a call in quiet hours leaves a quiet-hours record and no ring', async () => {
    server.clock.set('2027-06-02T21:30:00Z');
    const { phone, link } = await createPhoneWithLink();
    const quietHours = {
      enabled: true,
      start: '00:00',
      end: '06:00',
      days: [4],
      timezone: 'Europe/Kyiv',
    };
    await phone.services.links.setQuietHours(link.id, quietHours);
    expect(getStatus(phone, link)).toBe('quiet');

    await requestRing(link);
    await phone.services.syncNow();
    expect(await readHistory(phone, link)).toMatchObject([{ outcome: 'blockedDuringQuiet' }]);
    expect(phone.callUi.calls).toEqual([]);
  });

  test('a private note is never sent', async () => {
    const { phone, link } = await createPhoneWithLink({ privateNote: 'First marker' });
    await phone.services.links.setPrivateNote(link.id, 'Second marker');
    await phone.services.links.setPaused(link.id, true);
    await phone.services.syncNow();
    expect(listLinks(phone)[0].privateNote).toBe('Second marker');
    expect(JSON.stringify(phone.listOperations('http '))).not.toContain('marker');
  });

  test('concurrent edits of one link are all kept', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { links } = phone.services;
    await Promise.all([
      links.setPaused(link.id, true),
      links.setPrivateNote(link.id, 'Tom'),
      links.setLiveActivity(link.id, false),
    ]);
    await phone.launchApp();
    expect(listLinks(phone)).toMatchObject([
      { paused: true, privateNote: 'Tom', liveActivity: false },
    ]);
  });
});

describe('expiry', () => {
  test('an expired link stays, below the live ones', async () => {
    const { phone, link: longLink } = await createPhoneWithLink({ lifetimeSec: 7200 });
    const shortLink = await createLink(phone);
    await advanceTime(phone, HOUR_MS);
    expect(listLinks(phone)).toEqual([longLink, shortLink]);
    expect(getStatus(phone, shortLink)).toBe('expired');
  });

  test('an expired link cannot be extended', async () => {
    const { phone, link } = await createPhoneWithLink();
    server.clock.advance(HOUR_MS);
    await expect(phone.services.links.extendLink(link.id)).rejects.toThrow('link-inactive');
  });

  test('a sync shows a link that the operator has deleted as expired', async () => {
    const { phone, link } = await createPhoneWithLink();
    await server.database.deleteFrom('links').where('id', '=', link.id).execute();
    await phone.services.syncNow();
    expect(getStatus(phone, link)).toBe('expired');
  });

  test('a refused edit shows a link that the operator has deleted as expired', async () => {
    const { phone, link } = await createPhoneWithLink();
    await server.database.deleteFrom('links').where('id', '=', link.id).execute();
    await expect(phone.services.links.setPaused(link.id, true)).rejects.toThrow('link-inactive');
    expect(getStatus(phone, link)).toBe('expired');
  });

  test("a link that only the phone's clock expired is active again after a sync", async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.killApp();
    phone.storage.runSql('UPDATE device SET clock_offset_ms = ?', [DAY_MS]);
    await phone.launchApp();
    expect(getStatus(phone, link)).toBe('expired');
    await phone.services.syncNow();
    expect(getStatus(phone, link)).toBe('active');
  });
});

describe.each([10, -10])("with the phone's clock %i minutes behind", (offsetMinutes) => {
  test('a link is created with the right countdown, and rings', async () => {
    server.clock.advance(offsetMinutes * MINUTE_MS);
    const { phone, link } = await createPhoneWithLink();
    expect(link.expiresAt - phone.services.clock.getServerTime()).toEqual(
      matchTime(30 * MINUTE_MS),
    );
    await ringPhone(link);
  });

  test('the countdown is right after an offline restart', async () => {
    server.clock.advance(offsetMinutes * MINUTE_MS);
    const { phone } = await createPhoneWithLink();
    phone.network.setOnline(false);
    const { clock } = await phone.launchApp();
    expect(clock.getServerTime()).toEqual(matchTime(server.clock.now()));
  });

  test('a link rings before the phone has learned the offset', async () => {
    const { phone, link } = await createPhoneWithLink();
    server.clock.advance(offsetMinutes * MINUTE_MS);
    await ringPhone(link);
    expect(phone.callUi.getLastCall().endReason).toBeNull();
  });
});
