/** The phone is locked, or the app is left, while the Nearby Talk screen is open. */
import { createNearbyMedium } from '@call-link/dev/server/nearby-medium.ts';
import { describe, expect, test } from 'vitest';
import {
  advanceTime,
  installVirtualTime,
  openPhone,
  openPhonePair,
  startRinging,
  startTalking,
  waitForVoice,
} from './support/scenario.ts';

installVirtualTime();

/** Alice's phone runs `os`, and is in the background. */
async function leaveAppDuringTalk(os: 'ios' | 'android') {
  const medium = createNearbyMedium();
  const bobRadio = medium.createRadio();
  const alice = openPhone('Alice', { radios: [medium.createRadio()], os });
  const bob = openPhone('Bob', { radios: [bobRadio] });
  await startTalking(alice, bob);
  alice.setForeground(false);
  await advanceTime(500);
  return { alice, bob, bobRadio };
}

describe('on iOS', () => {
  test('a talk continues', async () => {
    const { alice, bob } = await leaveAppDuringTalk('ios');

    expect(alice.getStatus()).toBe('connected');
    await waitForVoice(alice, bob, 0);
  });

  test('a talk survives a brief return to the app', async () => {
    const { alice } = await leaveAppDuringTalk('ios');

    alice.setForeground(true);
    alice.setForeground(false);
    await advanceTime(100);
    expect(alice.getStatus()).toBe('connected');
  });

  test('the phone cannot be found once the talk has ended', async () => {
    const { bob } = await leaveAppDuringTalk('ios');

    bob.getCall().hangUp();
    await advanceTime(100);
    expect(bob.listNicknames()).toEqual([]);
  });

  test('the microphone closes when the other phone stays out of range', async () => {
    const { alice, bobRadio } = await leaveAppDuringTalk('ios');

    bobRadio.setInRange(false);
    await advanceTime(10_300);
    expect(alice.getState().notice?.title).toBe('Out of range');
    expect(alice.audio.isOpen).toBe(false);
  });

  test('an invitation is withdrawn, so that no microphone opens in the background', async () => {
    const { alice, bob } = await openPhonePair();
    await startRinging(alice, bob);

    alice.setForeground(false);
    await advanceTime(100);
    expect(bob.getStatus()).toBe('idle');
  });
});

test('on Android, a talk ends and the screen says why', async () => {
  const { alice, bob } = await leaveAppDuringTalk('android');

  expect([alice.audio.isOpen, bob.audio.isOpen]).toEqual([false, false]);
  expect(alice.getState().notice?.message).toBe('Keep this app on screen while you talk.');
});
