/** Assertions on what a page really plays, and on its use of WebRTC. See `media-probe.js`. */
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';

/** No tone is a harmonic of another, or near a ring tone or the ringback. */
export const CALLER_TONE_HZ = 1100;
export const PHONE_TONES_HZ = [750, 1700, 2300];

export const MEDIA_PROBE_PATH = fileURLToPath(new URL('media-probe.js', import.meta.url));

/** A tone arrives at about -20 dB. */
export const AUDIBLE_LEVEL_DB = -35;
export const SILENT_LEVEL_DB = -55;
const MAX_DROPOUT_DURATION_MS = 200;

/** One side of a call: a page whose microphone carries `toneHz`. */
export interface CallSide {
  page: Page;
  toneHz: number;
}

export interface MediaRecord {
  getUserMediaCallCount: number;
  openMicrophoneCount: number;
  connectionStates: RTCPeerConnectionState[];
  localCandidates: string[];
  remoteCandidates: string[];
  sentPacketCount: number;
  receivedPacketCount: number;
}

export async function installMediaProbe({ page, toneHz }: CallSide) {
  await page.addInitScript(`window.microphoneToneHz = ${toneHz};`);
  await page.addInitScript({ path: MEDIA_PROBE_PATH });
}

/** Applies to a microphone that `page` opens from now on. A sine wave of 0 Hz is silence. */
export async function silenceMicrophone(page: Page) {
  await page.evaluate(() => (window.microphoneToneHz = 0));
}

/** Returns the level that `page` plays now at `frequencyHz`, or else at its loudest frequency. */
export function getLevelDb(page: Page, frequencyHz?: number): Promise<number> {
  return page.evaluate((hz) => window.mediaProbe.getLevelDb(hz), frequencyHz);
}

/** Like `getLevelDb`, but the maximum since the page loaded or since `resetPeakLevels`. */
export function getPeakLevelDb(page: Page, frequencyHz?: number): Promise<number> {
  return page.evaluate((hz) => window.mediaProbe.getPeakLevelDb(hz), frequencyHz);
}

export function resetPeakLevels(page: Page): Promise<void> {
  return page.evaluate(() => window.mediaProbe.resetPeakLevels());
}

function pollToneLevel(speaker: CallSide, measureLevelDb: () => Promise<number>) {
  return expect.poll(measureLevelDb, {
    message: `the level in dB of the ${speaker.toneHz} Hz tone`,
    intervals: [50],
  });
}

export async function expectToneHeard(listener: CallSide, speaker: CallSide) {
  const measureLevelDb = () => getLevelDb(listener.page, speaker.toneHz);
  await pollToneLevel(speaker, measureLevelDb).toBeGreaterThan(AUDIBLE_LEVEL_DB);
}

/** Takes two readings, so that a short dropout does not pass for the tone's end. */
export async function expectToneStopped(listener: CallSide, speaker: CallSide) {
  async function getLouderLevelDb() {
    const firstLevelDb = await getLevelDb(listener.page, speaker.toneHz);
    await sleep(MAX_DROPOUT_DURATION_MS);
    return Math.max(firstLevelDb, await getLevelDb(listener.page, speaker.toneHz));
  }
  await pollToneLevel(speaker, getLouderLevelDb).toBeLessThan(SILENT_LEVEL_DB);
}

export async function expectToneNeverHeard(listener: CallSide, speaker: CallSide) {
  const peakLevelDb = await getPeakLevelDb(listener.page, speaker.toneHz);
  expect(peakLevelDb, `the peak in dB of the ${speaker.toneHz} Hz tone`).toBeLessThan(
    SILENT_LEVEL_DB,
  );
}

export async function expectVoiceBothWays(first: CallSide, second: CallSide) {
  await Promise.all([expectToneHeard(first, second), expectToneHeard(second, first)]);
}

/** The packet counts are those of the peer connections that are still open. */
export function getMediaRecord(page: Page): Promise<MediaRecord> {
  return page.evaluate(async () => {
    const probe = window.mediaProbe;
    let sentPacketCount = 0;
    let receivedPacketCount = 0;
    for (const connection of probe.peerConnections) {
      for (const report of (await connection.getStats()).values()) {
        if (report.type === 'outbound-rtp') sentPacketCount += report.packetsSent;
        if (report.type === 'inbound-rtp') receivedPacketCount += report.packetsReceived;
      }
    }
    return {
      getUserMediaCallCount: probe.getUserMediaCallCount,
      openMicrophoneCount: probe.countOpenMicrophones(),
      connectionStates: probe.peerConnections.map((connection) => connection.connectionState),
      localCandidates: probe.localCandidates,
      remoteCandidates: probe.remoteCandidates,
      sentPacketCount,
      receivedPacketCount,
    };
  });
}

export async function expectMediaRecord(page: Page, expected: Partial<MediaRecord>) {
  await expect.poll(() => getMediaRecord(page), { intervals: [50] }).toMatchObject(expected);
}
