/** Two short beeps every two seconds, played while the other phone is out of range. */
import { SAMPLE_RATE_HZ } from '../platform.ts';
import { FRAME_DURATION_MS, FRAME_SAMPLE_COUNT } from './frame-format.ts';

/** A whole number of cycles fits one frame, so repeated frames join without a click. */
export const RECONNECTING_TONE_HZ = 600;

const AMPLITUDE = 6_000;
const PATTERN_DURATION_MS = 2_000;
const BEEP_STARTS_MS = [0, 300];
const BEEP_DURATION_MS = 160;

const BEEP_FRAME = Int16Array.from(
  { length: FRAME_SAMPLE_COUNT },
  (_, index) => AMPLITUDE * Math.sin((2 * Math.PI * RECONNECTING_TONE_HZ * index) / SAMPLE_RATE_HZ),
);

/** Returns null between the beeps. */
export function getReconnectingToneFrame(frameIndex: number): Int16Array | null {
  const offsetMs = (frameIndex * FRAME_DURATION_MS) % PATTERN_DURATION_MS;
  const isBeeping = BEEP_STARTS_MS.some(
    (startMs) => offsetMs >= startMs && offsetMs < startMs + BEEP_DURATION_MS,
  );
  return isBeeping ? BEEP_FRAME : null;
}
