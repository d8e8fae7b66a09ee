import { describe, expect, test } from 'vitest';
import {
  connectCall,
  createLink,
  createPhone,
  createPhoneWithLink,
  delayResponse,
  dropResponse,
  getDeviceId,
  getStatus,
  killAtOperation,
  listLinks,
  listRequestRoutes,
  missCallOffline,
  readHistory,
  readServerRows,
  rejectOperation,
  rejectRecordInsert,
  requestRing,
  ringPhone,
  setUpServer,
  waitForCallStatus,
} from './suite.ts';

setUpServer();

function waitUntilDeletedOnServer(table, id) {
  return expect.poll(() => readServerRows(table, 'id', id), { interval: 10 }).toEqual([]);
}

async function createPhoneWithMissedCall(values = {}) {
  const { phone, link } = await createPhoneWithLink(values);
  const { callId } = await missCallOffline(phone, link);
  phone.network.setOnline(true);
  await phone.services.syncNow();
  return { phone, link, callId };
}

describe('delete', () => {
  test('the address stops working', async () => {
    const { phone, link } = await createPhoneWithLink();
    await phone.services.links.deleteLink(link.id);
    expect(getStatus(phone, link)).toBe('deleted');
    await waitUntilDeletedOnServer('links', link.id);
    await expect(requestRing(link)).rejects.toThrow('link-inactive');
  });

  test('nothing of the link or its history stays in the database file', async () => {
    const values = { name: 'Marker name', privateNote: 'Marker note' };
    const { phone, link, callId } = await createPhoneWithMissedCall(values);
    await phone.services.links.deleteLink(link.id);
    phone.killApp();

    const fileBytes = phone.storage.readFileBytes();
    const markers = [link.name, link.privateNote, link.slug, callId];
    expect(markers.filter((marker) => fileBytes.includes(marker))).toEqual([]);
  });

  test('offline, the link is erased at once and the delay is shown until it is sent', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { links, outbox } = phone.services;
    phone.network.setOnline(false);
    await links.deleteLink(link.id);
    expect(listLinks(phone)).toEqual([]);
    await expect.poll(outbox.store.getState).toEqual({ hasDelayedDeletions: true });

    phone.network.setOnline(true);
    await expect.poll(outbox.store.getState).toEqual({ hasDelayedDeletions: false });
    expect(await readServerRows('links', 'id', link.id)).toEqual([]);
  });

  test('a failed create is not shown as a delayed deletion', async () => {
    const { phone } = await createPhoneWithLink();
    phone.network.setOnline(false);
    await expect(createLink(phone)).rejects.toThrow('network-error');
    await phone.services.syncNow();
    expect(phone.services.outbox.store.getState()).toEqual({ hasDelayedDeletions: false });
  });

  test('an offline delete survives a restart and is the first request', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.network.setOnline(false);
    await phone.services.links.deleteLink(link.id);
    phone.killApp();
    phone.network.setOnline(true);
    phone.operations = [];

    await (await phone.launchApp()).syncNow();
    expect(listRequestRoutes(phone).slice(0, 2)).toEqual(['links/delete', 'device/sync']);
  });

  test('a failed request is retried with no other trigger', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.interceptOnce('http links/delete', rejectOperation);
    await phone.services.links.deleteLink(link.id);
    await waitUntilDeletedOnServer('links', link.id);
  });

  test('a delete that the server keeps refusing does not block a create', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.setInterceptor('http links/delete', () => ({
      status: 500,
      body: '',
      getHeader: () => null,
    }));
    await phone.services.links.deleteLink(link.id);
    await expect(createLink(phone, { name: 'Gate' })).resolves.toMatchObject({ name: 'Gate' });
  });

  test('an edit in flight does not bring the link back', async () => {
    const { phone, link } = await createPhoneWithLink();
    const response = delayResponse(phone, 'http links/update');
    const edit = phone.services.links.setPaused(link.id, true);
    await response.processed;
    await phone.services.links.deleteLink(link.id);
    response.release();
    await edit;
    expect(listLinks(phone)).toEqual([]);
  });

  test("the link's call ends without waiting for the server", async () => {
    const { phone, link } = await createPhoneWithLink();
    await connectCall(phone, link);
    phone.setInterceptor('http links/delete', rejectOperation);
    await phone.services.links.deleteLink(link.id);
    expect(phone.microphone.isOpen).toBe(false);
    expect(phone.callUi.getLastCall().endReason).toBe('local-hang-up');
  });

  test("another link's call continues", async () => {
    const { phone, link } = await createPhoneWithLink();
    const otherLink = await createLink(phone);
    const { ownerCall } = await connectCall(phone, link);
    await phone.services.links.deleteLink(otherLink.id);
    expect(ownerCall.getState().status).toBe('connected');
  });
});

describe('Report & block', () => {
  test('ends the call before it touches storage', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callerCall } = await connectCall(phone, link);
    void phone.services.calls.reportAndBlock(callerCall.callId, 'threat');
    expect(phone.microphone.isOpen).toBe(false);
    await waitForCallStatus(callerCall, 'ended');
  });

  test("in a call, deletes the link and reports the caller's fingerprint", async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callerCall } = await connectCall(phone, link);
    const [{ caller_fingerprint }] = await readServerRows('calls', 'id', callerCall.callId);
    await phone.services.calls.reportAndBlock(callerCall.callId, 'threat');

    await waitUntilDeletedOnServer('links', link.id);
    expect(listLinks(phone)).toEqual([]);
    expect(await readServerRows('blocks', 'link_id', link.id)).toMatchObject([
      { reason: 'threat', caller_fingerprint },
    ]);
  });

  test('of a call whose record could not be stored still deletes the link', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.setInterceptor('sqlite.execute', rejectRecordInsert);
    const { callerCall, ownerCall } = await connectCall(phone, link);
    ownerCall.hangUp();
    await phone.services.calls.reportAndBlock(callerCall.callId, 'threat');
    expect(listLinks(phone)).toEqual([]);
  });

  test('from a record, works offline and across a restart', async () => {
    const { phone, link, callId } = await createPhoneWithMissedCall();
    const [{ caller_fingerprint }] = await readServerRows('calls', 'id', callId);
    phone.network.setOnline(false);
    await phone.services.calls.reportAndBlock(callId, 'spam');
    await phone.launchApp();
    phone.network.setOnline(true);

    await waitUntilDeletedOnServer('links', link.id);
    expect(await readServerRows('blocks', 'link_id', link.id)).toMatchObject([
      { reason: 'spam', caller_fingerprint },
    ]);
  });

  test('an offline report is still delivered after "Delete all data"', async () => {
    const { phone, link, callId } = await createPhoneWithMissedCall();
    const deviceId = getDeviceId(phone);
    phone.network.setOnline(false);
    await phone.services.calls.reportAndBlock(callId, 'harassment');
    await phone.services.deleteAllData();
    phone.network.setOnline(true);

    await waitUntilDeletedOnServer('devices', deviceId);
    expect(await readServerRows('blocks', 'link_id', link.id)).toHaveLength(1);
  });
});

describe('Delete all data', () => {
  test('leaves nothing of the old device on the phone once the server confirms', async () => {
    const { phone, link, callId } = await createPhoneWithMissedCall({ name: 'Marker name' });
    await phone.services.device.setNickname('Marker nickname');
    phone.storage.runSql("INSERT INTO nearby_sessions VALUES ('id', 'Marker peer', 0, 'code')");
    const { id, identityPublicKey } = phone.services.device.store.getState();
    const oldSecret = phone.storage.secrets.get('device-secret');
    await phone.services.deleteAllData();
    await phone.services.syncNow();
    phone.killApp();

    const fileBytes = phone.storage.readFileBytes();
    const markers = ['Marker', link.id, callId, id, identityPublicKey, phone.tokens.voipToken];
    expect(markers.filter((marker) => fileBytes.includes(marker))).toEqual([]);
    expect(phone.storage.secrets.get('device-secret')).not.toBe(oldSecret);
  });

  test('leaves no device with these push tokens on the server', async () => {
    const { phone } = await createPhoneWithLink();
    await phone.services.deleteAllData();
    await expect
      .poll(() => readServerRows('devices', 'voip_token', phone.tokens.voipToken))
      .toEqual([]);
  });

  test('returns to the age gate with no links or counts', async () => {
    const { phone } = await createPhoneWithMissedCall();
    await phone.services.deleteAllData();
    expect(phone.services.device.store.getState().onboardingStep).toBe('age-gate');
    expect(listLinks(phone)).toEqual([]);
    expect(phone.services.history.store.getState().missedCountsByLinkId.size).toBe(0);
  });

  test('ends the current call', async () => {
    const { phone, link } = await createPhoneWithLink();
    await connectCall(phone, link);
    phone.network.setOnline(false);
    await phone.services.deleteAllData();
    expect(phone.microphone.isOpen).toBe(false);
  });

  test('offline, reaches the server after a restart', async () => {
    const { phone } = await createPhoneWithLink();
    const deviceId = getDeviceId(phone);
    phone.network.setOnline(false);
    await phone.services.deleteAllData();
    await phone.launchApp();
    phone.network.setOnline(true);
    await waitUntilDeletedOnServer('devices', deviceId);
  });

  test('new links ring while the deletion is still unconfirmed', async () => {
    const { phone } = await createPhoneWithLink();
    phone.setInterceptor('http device/delete', () => ({
      status: 503,
      body: '',
      getHeader: () => null,
    }));
    await phone.services.deleteAllData();
    await phone.services.device.confirmAge();
    await ringPhone(await createLink(phone));
    expect(phone.services.outbox.store.getState().hasDelayedDeletions).toBe(true);
  });

  test('a lost confirmation is requested again', async () => {
    const { phone } = await createPhoneWithLink();
    phone.interceptOnce('http device/delete', dropResponse);
    await phone.services.deleteAllData();
    await phone.services.syncNow();
    await expect.poll(() => phone.storage.runSql('SELECT id FROM outbox')).toEqual([]);
  });

  test('a create in flight leaves no link', async () => {
    const { phone } = await createPhoneWithLink();
    const response = delayResponse(phone, 'http links/create');
    const creation = createLink(phone);
    await response.processed;
    await phone.services.deleteAllData();
    response.release();
    await expect(creation).rejects.toThrow('device-replaced');
    expect(listLinks(phone)).toEqual([]);
  });

  test('a registration in flight leaves no device on the server', async () => {
    const phone = createPhone();
    const { device, deleteAllData, syncNow } = await phone.launchApp();
    let routesBeforeResponse;
    phone.interceptOnce('http device/register', async (proceed) => {
      await deleteAllData();
      const response = await proceed();
      routesBeforeResponse = listRequestRoutes(phone);
      return response;
    });
    await device.confirmAge();
    await expect.poll(() => routesBeforeResponse).toEqual(['device/register']);
    await syncNow();
    expect(await readServerRows('devices', 'voip_token', phone.tokens.voipToken)).toEqual([]);
  });

  test('after a keychain write error, new links still survive a restart', async () => {
    const { phone } = await createPhoneWithLink();
    phone.interceptOnce('secrets.write', rejectOperation);
    await expect(phone.services.deleteAllData()).rejects.toThrow();
    await phone.services.device.confirmAge();
    const link = await createLink(phone);

    await phone.launchApp();
    await ringPhone(link);
  });

  test('a crash at any step deletes everything or nothing', async () => {
    const outcomes = new Set();
    for (let index = 0, result = 'killed'; result === 'killed'; index += 1) {
      const { phone, link } = await createPhoneWithMissedCall();
      result = await Promise.race([killAtOperation(phone, index), phone.services.deleteAllData()]);
      phone.setInterceptor('*', null);

      await (await phone.launchApp()).syncNow();
      const serverLinks = await readServerRows('links', 'id', link.id);
      const records = await readHistory(phone, link);
      outcomes.add(
        `phone ${listLinks(phone).length}, server ${serverLinks.length}, records ${records.length}`,
      );
    }
    expect([...outcomes]).toEqual(['phone 1, server 1, records 1', 'phone 0, server 0, records 0']);
  });
});
