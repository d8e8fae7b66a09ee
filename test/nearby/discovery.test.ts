import { createNearbyMedium } from '@call-link/dev/server/nearby-medium.ts';
import { describe, expect, test, vi } from 'vitest';
import {
  advanceTime,
  installVirtualTime,
  openPhone,
  openPhonePair,
  startTalking,
  waitUntil,
} from './support/scenario.ts';

installVirtualTime();

test('phones list each other by nickname, in alphabetical order', async () => {
  const medium = createNearbyMedium();
  const [carol, bob, alice] = (['Carol', 'Bob', 'Alice'] as const).map((nickname) =>
    openPhone(nickname, { radios: [medium.createRadio()] }),
  );

  await advanceTime(100);
  expect(alice.listNicknames()).toEqual(['Bob', 'Carol']);
  expect(bob.listNicknames()).toEqual(['Alice', 'Carol']);
  expect(carol.listNicknames()).toEqual(['Alice', 'Bob']);
});

test('a phone cannot be found after its screen closes', async () => {
  const { alice, bob } = await openPhonePair();

  bob.service.close();
  await advanceTime(0);
  expect(alice.listNicknames()).toEqual([]);
});

test('a screen that closes before the radios have started never starts them', async () => {
  const radio = createNearbyMedium().createRadio();
  const start = vi.spyOn(radio, 'start');

  openPhone('Alice', { radios: [radio] }).service.close();
  await advanceTime(100);
  expect(start).not.toHaveBeenCalled();
});

test('a phone can be found only while its app is in the foreground', async () => {
  const { alice, bob } = await openPhonePair();

  bob.setForeground(false);
  await advanceTime(0);
  expect(alice.listNicknames()).toEqual([]);

  bob.setForeground(true);
  await advanceTime(0);
  expect(alice.listNicknames()).toEqual(['Bob']);
});

test('returning to the foreground with the screen closed starts no radio', async () => {
  const { alice, bob } = await openPhonePair();
  bob.service.close();

  bob.setForeground(true);
  await advanceTime(100);
  expect(alice.listNicknames()).toEqual([]);
});

test('a phone cannot be found while it waits to deliver a hang-up', async () => {
  const { alice, bob, bobRadio, medium } = await openPhonePair();
  const carol = openPhone('Carol', { radios: [medium.createRadio()] });
  await startTalking(alice, bob);
  bobRadio.setInRange(false);

  alice.service.close();
  await advanceTime(0);
  expect(carol.listNicknames()).not.toContain('Alice');
});

test('a phone has a new id each time its screen opens', async () => {
  const { alice, bob } = await openPhonePair();
  const [{ id: firstId }] = alice.getState().peers;

  bob.service.close();
  bob.service.open();
  await advanceTime(100);
  expect(alice.listNicknames()).toEqual(['Bob']);
  expect(alice.getState().peers[0].id).not.toBe(firstId);
});

test('the display stays awake only while the screen is open', async () => {
  const { alice } = await openPhonePair();
  expect(alice.system.isKeptAwake).toBe(true);

  alice.service.close();
  expect(alice.system.isKeptAwake).toBe(false);
});

test('switching Bluetooth off empties the list and is reported', async () => {
  const { bob, bobRadio } = await openPhonePair();

  bobRadio.setPowered(false);
  await advanceTime(0);
  expect(bob.getState()).toMatchObject({ peers: [], radioStatuses: { bluetooth: 'off' } });
});

describe.each(['nearby', 'microphone'] as const)('the %s permission', (name) => {
  async function openPhoneWithStatus(status: 'denied' | 'undetermined') {
    const radios = [createNearbyMedium().createRadio()];
    const phone = openPhone('Alice', { radios, permissionStatuses: { [name]: status } });
    await advanceTime(100);
    return phone;
  }

  test('is requested when the screen opens', async () => {
    const phone = await openPhoneWithStatus('undetermined');
    expect(phone.getState().radioStatuses).toEqual({ bluetooth: 'on' });
  });

  test('keeps the radios off while it is denied', async () => {
    const phone = await openPhoneWithStatus('denied');
    expect(phone.getState()).toMatchObject({ missingPermission: name, localPeer: null });
  });

  test('leads to the system settings once it is denied', async () => {
    const phone = await openPhoneWithStatus('denied');

    phone.service.requestMissingPermission();
    await advanceTime(0);
    expect(phone.system.hasOpenedSettings).toBe(true);
  });

  test('starts the radios when the user returns from granting it', async () => {
    const phone = await openPhoneWithStatus('denied');

    phone.permissionStatuses[name] = 'granted';
    phone.setForeground(true);
    await waitUntil(() => phone.getState().localPeer);
    expect(phone.getState().missingPermission).toBeNull();
  });
});
