/** The steps that Nearby Talk tests share. They run on virtual time. */
import { createNearbyMedium, type NearbyMedium } from '@call-link/dev/server/nearby-medium.ts';
import { afterAll, beforeEach, onTestFinished, vi } from 'vitest';
import { createNearbyPhone, type NearbyPhoneOptions } from './nearby-phone.ts';
import { createToneAudio } from './simulated-audio.ts';

const POLL_INTERVAL_MS = 20;
const WAIT_TIMEOUT_MS = 15_000;
const TONES_HZ = { Alice: 750, Bob: 1700, Carol: 2300 };

export type TestPhone = ReturnType<typeof openPhone>;
type PhoneOptions = Omit<NearbyPhoneOptions<never>, 'nickname' | 'audio'>;

export function installVirtualTime() {
  beforeEach(() => void vi.useFakeTimers().clearAllTimers());
  afterAll(() => void vi.useRealTimers());
}

export async function advanceTime(durationMs: number) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

export async function waitUntil(condition: () => unknown, timeoutMs = WAIT_TIMEOUT_MS) {
  for (let elapsedMs = 0; !condition(); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs >= timeoutMs) throw new Error(`Still false after ${timeoutMs} ms: ${condition}`);
    await advanceTime(POLL_INTERVAL_MS);
  }
}

/** Returns a phone whose Nearby Talk screen is open until the test ends. */
export function openPhone(nickname: keyof typeof TONES_HZ, options: PhoneOptions) {
  const audio = createToneAudio(TONES_HZ[nickname]);
  const phone = createNearbyPhone({ nickname, audio, ...options });
  phone.service.open();
  onTestFinished(phone.service.close);
  return phone;
}

/** Returns two phones that list each other. */
export async function openPhonePair(medium: NearbyMedium = createNearbyMedium()) {
  const bobRadio = medium.createRadio();
  const alice = openPhone('Alice', { radios: [medium.createRadio()] });
  const bob = openPhone('Bob', { radios: [bobRadio] });
  await waitUntil(() => alice.listNicknames().length > 0 && bob.listNicknames().length > 0);
  return { alice, bob, bobRadio, medium };
}

export async function startRinging(caller: TestPhone, owner: TestPhone) {
  await waitUntil(() => caller.listNicknames().includes(owner.nickname));
  caller.invite(owner);
  await waitUntil(() => caller.getStatus() === 'ringing' && owner.getStatus() === 'ringing');
}

export function waitForVoice(first: TestPhone, second: TestPhone, timeoutMs?: number) {
  return waitUntil(
    () =>
      first.audio.isPlayingTone(second.audio.toneHz) &&
      second.audio.isPlayingTone(first.audio.toneHz),
    timeoutMs,
  );
}

export async function startTalking(caller: TestPhone, owner: TestPhone) {
  await startRinging(caller, owner);
  owner.getCall().accept();
  await waitForVoice(caller, owner);
}
