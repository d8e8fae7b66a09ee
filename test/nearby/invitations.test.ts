import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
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
  waitUntil,
} from './support/scenario.ts';

installVirtualTime();

test('an invitation shows the nickname of its sender', async () => {
  const { alice, bob } = await openPhonePair();

  await startRinging(alice, bob);
  expect(bob.getState().talk).toMatchObject({ role: 'owner', peer: { nickname: 'Alice' } });
});

test('no microphone opens before Accept', async () => {
  const { alice, bob } = await openPhonePair();
  await startRinging(alice, bob);

  await advanceTime(20_000);
  expect([alice.getStatus(), bob.getStatus()]).toEqual(['ringing', 'ringing']);
  expect([alice.audio.isOpen, bob.audio.isOpen]).toEqual([false, false]);
});

test('a second tap on a phone sends no second invitation', async () => {
  const { alice, bob } = await openPhonePair();
  alice.invite(bob);
  const call = alice.getCall();

  await startRinging(alice, bob);
  expect(alice.getCall()).toBe(call);
  expect(alice.getState().notice).toBeNull();
});

test('Decline tells the sender', async () => {
  const { alice, bob } = await openPhonePair();
  await startRinging(alice, bob);

  bob.getCall().hangUp();
  await advanceTime(100);
  expect(alice.getState()).toMatchObject({ talk: null, notice: { title: 'Declined' } });
  expect(bob.getState()).toMatchObject({ talk: null, notice: null });
});

test('Cancel withdraws the invitation', async () => {
  const { alice, bob } = await openPhonePair();
  await startRinging(alice, bob);

  alice.getCall().hangUp();
  await advanceTime(100);
  expect(alice.getState()).toMatchObject({ talk: null, notice: null });
  expect(bob.getState()).toMatchObject({ talk: null, notice: { title: 'Missed invitation' } });
});

test('an invitation that is cancelled before it was sent never shows', async () => {
  const { alice, bob } = await openPhonePair();

  alice.invite(bob);
  alice.getCall().hangUp();
  await advanceTime(5_000);
  expect(bob.getState()).toMatchObject({ talk: null, notice: null });
});

test('an unanswered invitation ends after 45 seconds', async () => {
  const { alice, bob } = await openPhonePair();
  alice.invite(bob);
  await advanceTime(RING_TIMEOUT_MS - 1);
  expect(bob.getStatus()).toBe('ringing');

  await advanceTime(1);
  expect(alice.getState()).toMatchObject({ talk: null, notice: { title: 'No answer' } });
  expect(bob.getState()).toMatchObject({ talk: null, notice: { title: 'Missed invitation' } });
});

test('an invitation to a phone that has left the range ends after 10 seconds', async () => {
  const { alice, bob, bobRadio } = await openPhonePair();
  bobRadio.setInRange(false);

  alice.invite(bob);
  await advanceTime(10_000);
  expect(alice.getState()).toMatchObject({ talk: null, notice: { title: 'Out of range' } });
});

test('an invitation whose sender leaves the range ends after 10 seconds', async () => {
  const { alice, bob, bobRadio } = await openPhonePair();
  await startRinging(bob, alice);

  bobRadio.setInRange(false);
  await advanceTime(10_200);
  expect([alice.getStatus(), bob.getStatus()]).toEqual(['idle', 'idle']);
});

test('a declined sender can invite again at once', async () => {
  const { alice, bob } = await openPhonePair();
  await startRinging(alice, bob);
  bob.getCall().hangUp();
  await waitUntil(() => alice.getStatus() === 'idle');

  await startTalking(alice, bob);
  expect(alice.getStatus()).toBe('connected');
});

describe.each([
  ['lower', 0],
  ['lower', 90],
  ['higher', 90],
])('mutual invitations, the %s id first by %i ms', (firstId, leadMs) => {
  async function inviteEachOther() {
    const slowMedium = createNearbyMedium({
      transmit: (_packet, deliver) => setTimeout(deliver, 100),
    });
    const { alice, bob } = await openPhonePair(slowMedium);
    const isAliceLower = alice.getState().localPeer!.id < bob.getState().localPeer!.id;
    const [first, second] = isAliceLower === (firstId === 'lower') ? [alice, bob] : [bob, alice];
    first.invite(second);
    await advanceTime(leadMs);
    second.invite(first);
    await advanceTime(3_000);
    return [first, second];
  }

  test('become one invitation that nobody has accepted', async () => {
    const phones = await inviteEachOther();

    expect(phones.map((phone) => phone.getState().talk?.role).sort()).toEqual(['caller', 'owner']);
    expect(phones.map((phone) => phone.getStatus())).toEqual(['ringing', 'ringing']);
  });

  test('connect on Accept', async () => {
    const [first, second] = await inviteEachOther();
    const owner = first.getState().talk?.role === 'owner' ? first : second;

    owner.getCall().accept();
    await waitForVoice(first, second);
    expect(owner.getStatus()).toBe('connected');
  });
});

describe('the one line', () => {
  test.each([
    ['rings', startRinging, 'ringing'],
    ['talks', startTalking, 'connected'],
  ])('a third phone gets Busy from a phone that %s', async (_name, start, expectedStatus) => {
    const { alice, bob, medium } = await openPhonePair();
    const carol = openPhone('Carol', { radios: [medium.createRadio()] });
    await start(alice, bob);

    carol.invite(bob);
    await advanceTime(1_000);
    expect(carol.getState()).toMatchObject({ talk: null, notice: { title: 'Busy' } });
    expect([alice.getStatus(), bob.getStatus()]).toEqual([expectedStatus, expectedStatus]);
  });

  test('an invitation gets Busy during a link call', async () => {
    const { alice, bob } = await openPhonePair();
    bob.line.tryAcquire();

    alice.invite(bob);
    await advanceTime(1_000);
    expect(alice.getState().notice?.title).toBe('Busy');
    expect(bob.getState().talk).toBeNull();
  });

  test('a phone in a link call cannot invite', async () => {
    const { alice, bob } = await openPhonePair();
    alice.line.tryAcquire();

    alice.invite(bob);
    expect(alice.getState()).toMatchObject({ talk: null, notice: { title: 'Busy' } });
  });

  test('a talk holds the line until it ends', async () => {
    const { alice, bob } = await openPhonePair();
    await startTalking(alice, bob);
    expect([alice.line.tryAcquire(), bob.line.tryAcquire()]).toEqual([null, null]);

    alice.getCall().hangUp();
    await advanceTime(100);
    expect([alice.line.tryAcquire(), bob.line.tryAcquire()]).not.toContain(null);
  });
});
