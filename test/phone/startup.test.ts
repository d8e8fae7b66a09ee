import { deriveSigningKeyPair } from '@call-link/core/crypto/signed-request.ts';
import { base64 } from '@scure/base';
import { describe, expect, test } from 'vitest';
import { placeCall } from '../support/phone/place-call.ts';
import { waitForServices } from '../support/phone/test-phone.ts';
import {
  createLink,
  createOwnerPhone,
  createPhone,
  createPhoneWithLink,
  getDeviceId,
  killAtOperation,
  listLinks,
  listRequestRoutes,
  readServerRows,
  rejectOperation,
  requestRing,
  server,
  setUpServer,
  waitForCallStatus,
} from './suite.ts';

setUpServer();

describe('storage', () => {
  test('a restart keeps the links', async () => {
    const { phone, link } = await createPhoneWithLink({ privateNote: 'Tom' });
    await phone.launchApp();
    expect(listLinks(phone)).toEqual([link]);
  });

  test('a restored database without its key starts a fresh install', async () => {
    const { phone } = await createPhoneWithLink();
    phone.storage.secrets.clear();
    const { device } = await phone.launchApp();
    expect(device.store.getState().onboardingStep).toBe('age-gate');
    expect(listLinks(phone)).toEqual([]);
  });

  test('links whose device secret is gone are not shown', async () => {
    const { phone } = await createPhoneWithLink();
    phone.storage.secrets.delete('device-secret');
    await phone.launchApp();
    expect(listLinks(phone)).toEqual([]);
  });

  test('a reinstall deletes the old device on the server', async () => {
    const { phone, link } = await createPhoneWithLink();
    const oldDeviceId = getDeviceId(phone);
    phone.storage.deleteFile();
    await phone.launchApp();
    await expect.poll(() => readServerRows('devices', 'id', oldDeviceId)).toEqual([]);
    await expect(requestRing(link)).rejects.toThrow('link-inactive');
  });

  test.each(['database-key', 'device-secret'])('a read error on %s loses nothing', async (name) => {
    const { phone, link } = await createPhoneWithLink();
    const secrets = new Map(phone.storage.secrets);
    phone.setInterceptor('secrets.read', (proceed, { parameters }) =>
      parameters[0] === name ? rejectOperation() : proceed(),
    );
    await expect(phone.launchApp()).rejects.toThrow('failed to start');

    phone.setInterceptor('secrets.read', null);
    await phone.launchApp();
    expect(phone.storage.secrets).toEqual(secrets);
    expect(listLinks(phone)).toEqual([link]);
  });

  test('a failed start can be retried', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.interceptOnce('sqliteFile.open', rejectOperation);
    const startup = phone.startApp();
    await expect(waitForServices(startup)).rejects.toThrow('failed to start');

    startup.retryStart();
    const { links } = await waitForServices(startup);
    expect(links.store.getState().linkIds).toEqual([link.id]);
  });

  test('a ring retries a failed start', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.interceptOnce('secrets.read', rejectOperation);
    await expect(phone.launchApp()).rejects.toThrow('failed to start');
    await waitForCallStatus(await placeCall(server, link.slug), 'ringing');
  });

  test('a ring fails while the keychain is unreadable, and its link is kept', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.killApp();
    await requestRing(link);
    await expect.poll(phone.callUi.getLastCall).toBeDefined();
    phone.setInterceptor('secrets.read', rejectOperation);
    await expect(phone.launchApp()).rejects.toThrow('failed to start');

    expect(phone.callUi.getLastCall().endReason).toBe('failed');
    expect(await readServerRows('links', 'id', link.id)).toHaveLength(1);
  });

  test('a database from a newer release is left untouched', async () => {
    const { phone } = await createPhoneWithLink();
    phone.killApp();
    phone.storage.runSql('INSERT INTO migrations SELECT MAX(version) + 1 FROM migrations');
    await expect(phone.launchApp()).rejects.toThrow('failed to start');
    expect(phone.storage.runSql('SELECT id FROM links')).toHaveLength(1);
  });

  test('a crash at any step of the first run leaves a device that matches its secret', async () => {
    let index = 0;
    for (let result = 'killed'; result === 'killed'; index += 1) {
      const phone = createPhone();
      phone.network.setOnline(false);
      result = await Promise.race([killAtOperation(phone, index), phone.launchApp()]);
      phone.setInterceptor('*', null);

      const { device } = await phone.launchApp();
      const secret = base64.decode(phone.storage.secrets.get('device-secret'));
      const expectedKey = base64.encode(deriveSigningKeyPair(secret).publicKey);
      expect(device.store.getState().identityPublicKey).toBe(expectedKey);
    }
    expect(index).toBeGreaterThan(20);
  });
});

describe('onboarding', () => {
  test('its progress survives a restart', async () => {
    const phone = createPhone();
    await (await phone.launchApp()).device.confirmAge();
    const { device } = await phone.launchApp();
    expect(device.store.getState()).toMatchObject({
      onboardingStep: 'permissions',
      isAgeConfirmed: true,
    });
  });

  test('a declined age gate locks link creation', async () => {
    const { device, links } = await createPhone().launchApp();
    await device.declineAge();
    await expect(links.createFromPreset('delivery')).rejects.toThrow('age-not-confirmed');
  });

  test('a phone with a declined age gate never contacts the server', async () => {
    const phone = createPhone();
    const { device, links, syncNow } = await phone.launchApp();
    await device.declineAge();
    await Promise.allSettled([syncNow(), links.createFromPreset('delivery')]);
    expect(listRequestRoutes(phone)).toEqual([]);
  });

  test('a later confirmation unlocks creation without repeating the onboarding', async () => {
    const { device, links } = await createPhone().launchApp();
    await device.declineAge();
    await device.completeOnboarding();
    await device.confirmAge();
    expect(device.store.getState().onboardingStep).toBe('done');
    await expect(links.createFromPreset('delivery')).resolves.toMatchObject({ name: 'Delivery' });
  });

  test('the nickname survives a restart', async () => {
    const phone = createPhone();
    await (await phone.launchApp()).device.setNickname('Kitchen');
    expect((await phone.launchApp()).device.store.getState().nickname).toBe('Kitchen');
  });

  test('a failed save rejects and keeps the old nickname', async () => {
    const phone = await createOwnerPhone();
    const { device } = phone.services;
    const { nickname } = device.store.getState();
    phone.setInterceptor('sqlite.execute', rejectOperation);
    await expect(device.setNickname('Kitchen')).rejects.toThrow();
    expect(device.store.getState().nickname).toBe(nickname);
  });

  test('permissions are read again when the app returns to the foreground', async () => {
    const phone = await createOwnerPhone();
    phone.setForeground(false);
    phone.permissions.microphone = 'denied';
    phone.setForeground(true);
    await expect.poll(() => phone.services.permissions.store.getState().microphone).toBe('denied');
  });

  test('the online state follows the network', async () => {
    const phone = createPhone();
    phone.network.setOnline(false);
    const { connectivity } = await phone.launchApp();
    await expect.poll(connectivity.store.getState).toEqual({ isOnline: false });
    phone.network.setOnline(true);
    expect(connectivity.store.getState()).toEqual({ isOnline: true });
  });
});

describe('registration', () => {
  async function readServerVoipToken(phone) {
    const [device] = await readServerRows('devices', 'id', getDeviceId(phone));
    return device.voip_token;
  }

  test('unchanged tokens are not registered again', async () => {
    const phone = await createOwnerPhone();
    await (await phone.launchApp()).syncNow();
    expect(phone.listOperations('http device/register')).toHaveLength(1);
  });

  test('a changed token is registered', async () => {
    const phone = await createOwnerPhone();
    phone.setTokens({ voipToken: 'new-token' });
    await expect.poll(() => readServerVoipToken(phone)).toBe('new-token');
  });

  test('a token that the system has not issued yet does not erase the registered one', async () => {
    const phone = await createOwnerPhone();
    const { voipToken } = phone.tokens;
    phone.tokens.voipToken = null;
    await (await phone.launchApp()).syncNow();
    expect(await readServerVoipToken(phone)).toBe(voipToken);
  });

  test('a stale token is renewed at the next launch', async () => {
    const { phone, link } = await createPhoneWithLink();
    const staleToken = phone.tokens.voipToken;
    phone.killApp();
    server.push.setResponder(staleToken, () => ({ status: 'token-dead' }));
    await requestRing(link);
    await server.runJobs();

    await (await phone.launchApp()).syncNow();
    expect(phone.tokens.voipToken).not.toBe(staleToken);
    expect(await readServerVoipToken(phone)).toBe(phone.tokens.voipToken);
  });

  test('a device that the server has lost registers again', async () => {
    const phone = await createOwnerPhone();
    await server.database.deleteFrom('devices').where('id', '=', getDeviceId(phone)).execute();
    await createLink(phone);
    expect(await readServerVoipToken(phone)).toBe(phone.tokens.voipToken);
  });
});
