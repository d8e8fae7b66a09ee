import { createNearbyMedium } from '@call-link/dev/server/nearby-medium.ts';
import { RECONNECTING_TONE_HZ } from '@call-link/phone/nearby/voice/reconnecting-tone.ts';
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

const VOICE_PACKET_BYTES = 147;

installVirtualTime();

describe('out of range', () => {
  async function leaveRange(durationMs: number) {
    const phones = await openPhonePair();
    await startTalking(phones.alice, phones.bob);
    const { safetyCode } = phones.alice.getCall().getState();
    phones.bobRadio.setInRange(false);
    await advanceTime(durationMs);
    return { ...phones, safetyCode };
  }

  test('a gap of one second is not announced', async () => {
    const { alice } = await leaveRange(1_000);

    expect(alice.getStatus()).toBe('connected');
    expect(alice.audio.hasPlayedTone(RECONNECTING_TONE_HZ)).toBe(false);
  });

  test('both phones play a tone and reconnect after two seconds', async () => {
    const { alice, bob } = await leaveRange(2_000);

    for (const phone of [alice, bob]) {
      expect(phone.getStatus()).toBe('reconnecting');
      expect(phone.audio.hasPlayedTone(RECONNECTING_TONE_HZ)).toBe(true);
    }
  });

  test('back after 9.7 seconds, the talk goes on with the same code', async () => {
    const { alice, bob, bobRadio, safetyCode } = await leaveRange(9_700);

    bobRadio.setInRange(true);
    await waitForVoice(alice, bob, 1_200);
    expect(alice.getCall().getState()).toMatchObject({ status: 'connected', safetyCode });
  });

  test('after 10.3 seconds, the talk has ended on both phones', async () => {
    const { alice, bob } = await leaveRange(10_300);

    for (const phone of [alice, bob]) {
      expect(phone.getState()).toMatchObject({ talk: null, notice: { title: 'Out of range' } });
      expect(phone.audio.isOpen).toBe(false);
    }
  });

  test('each absence has its own 10 seconds', async () => {
    const { alice, bob, bobRadio } = await leaveRange(6_000);
    bobRadio.setInRange(true);
    await waitForVoice(alice, bob);

    bobRadio.setInRange(false);
    await advanceTime(6_000);
    expect(alice.getStatus()).toBe('reconnecting');
  });

  test('an Accept made out of range arrives once the phone is back', async () => {
    const { alice, bob, bobRadio } = await openPhonePair();
    await startRinging(alice, bob);
    bobRadio.setInRange(false);
    bob.getCall().accept();
    await advanceTime(5_000);

    bobRadio.setInRange(true);
    await waitForVoice(alice, bob);
    expect(alice.getStatus()).toBe('connected');
  });

  test('a hang-up made in a short gap arrives once the phone is back', async () => {
    const { alice, bob, bobRadio } = await leaveRange(0);
    bob.getCall().hangUp();
    await advanceTime(1_000);

    bobRadio.setInRange(true);
    await advanceTime(300);
    expect(alice.getState().notice?.title).toBe('Talk ended');
  });
});

describe('a radio that queues packets for 5 seconds', () => {
  async function stallTalk() {
    const queue: { packet: Uint8Array; deliver: () => void }[] = [];
    let isStalled = false;
    const medium = createNearbyMedium({
      transmit: (packet, deliver) =>
        isStalled ? queue.push({ packet, deliver }) : queueMicrotask(deliver),
    });
    const { alice, bob } = await openPhonePair(medium);
    await startTalking(alice, bob);
    isStalled = true;
    await advanceTime(5_000);
    return { alice, bob, queue };
  }

  test('is handed at most 800 ms of voice by each phone', async () => {
    const { queue } = await stallTalk();

    const voicePackets = queue.filter(({ packet }) => packet.length === VOICE_PACKET_BYTES);
    expect(voicePackets.length * 40).toBeLessThanOrEqual(2 * 800);
  });

  test('has none of its stale voice played', async () => {
    const { alice, bob, queue } = await stallTalk();

    for (const { deliver } of queue.splice(0)) deliver();
    await advanceTime(150);
    expect(alice.getStatus()).toBe('connected');
    expect(alice.audio.isPlayingTone(bob.audio.toneHz)).toBe(false);
  });
});

describe('phones that share both radios', () => {
  async function openPhones() {
    const voiceRadioKinds = new Set<string>();
    const [wifi, bluetooth] = (['wifi', 'bluetooth'] as const).map((kind) =>
      createNearbyMedium({
        kind,
        transmit: (packet, deliver) => {
          if (packet.length === VOICE_PACKET_BYTES) voiceRadioKinds.add(kind);
          queueMicrotask(deliver);
        },
      }),
    );
    const bobWifi = wifi.createRadio();
    const alice = openPhone('Alice', { radios: [wifi.createRadio(), bluetooth.createRadio()] });
    const bob = openPhone('Bob', { radios: [bobWifi, bluetooth.createRadio()] });
    await advanceTime(100);

    async function listVoiceRadios() {
      voiceRadioKinds.clear();
      await advanceTime(400);
      return [...voiceRadioKinds];
    }
    return { alice, bob, bobWifi, listVoiceRadios };
  }

  test('list each other once', async () => {
    const { alice } = await openPhones();
    expect(alice.listNicknames()).toEqual(['Bob']);
  });

  test('stay listed when one radio is lost', async () => {
    const { alice, bobWifi } = await openPhones();

    bobWifi.setPowered(false);
    await advanceTime(100);
    expect(alice.listNicknames()).toEqual(['Bob']);
  });

  test('talk over Wi-Fi', async () => {
    const { alice, bob, listVoiceRadios } = await openPhones();
    await startTalking(alice, bob);

    await advanceTime(400);
    expect(await listVoiceRadios()).toEqual(['wifi']);
  });

  test('move to Bluetooth without reconnecting when Wi-Fi goes silent', async () => {
    const { alice, bob, bobWifi, listVoiceRadios } = await openPhones();
    await startTalking(alice, bob);

    bobWifi.setInRange(false);
    await advanceTime(2_000);
    await waitForVoice(alice, bob, 100);
    expect(await listVoiceRadios()).toEqual(['bluetooth']);
    expect(alice.audio.hasPlayedTone(RECONNECTING_TONE_HZ)).toBe(false);
  });

  test('return to Wi-Fi when it recovers', async () => {
    const { alice, bob, bobWifi, listVoiceRadios } = await openPhones();
    await startTalking(alice, bob);
    bobWifi.setInRange(false);
    await advanceTime(1_500);

    bobWifi.setInRange(true);
    await advanceTime(600);
    expect(await listVoiceRadios()).toEqual(['wifi']);
  });
});
