import { describe, expect, test } from 'vitest';
import {
  connectCall,
  createLink,
  createPhone,
  createPhoneWithLink,
  createPhoneWithMissedCall,
  delayResponse,
  dropResponse,
  getDeviceId,
  killAtOperation,
  listLinks,
  listRequestRoutes,
  readHistory,
  readServerRows,
  rejectOperation,
  ringPhone,
  setUpServer,
  waitUntilDeletedOnServer,
} from './suite.ts';

setUpServer();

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
