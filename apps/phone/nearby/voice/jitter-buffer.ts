/**
 * An adaptive queue of decoded frames. An underrun lengthens the delay by one frame, so a stall
 * loses no speech. Frames that then prove surplus are merged away, in pauses first, so neither
 * stalls nor a faster clock on the other phone accumulate delay.
 */

/** 400 ms. Older frames are dropped. */
export const MAX_QUEUED_FRAMES = 20;

/** Kept in the queue to absorb ordinary jitter. */
const RESERVE_FRAMES = 1;
/** A frame is surplus once the queue has not needed it for this many pulls. */
const OBSERVATION_PULL_COUNT = 25;
/** During speech, at most one pull in this many merges two frames. */
const SPEECH_MERGE_INTERVAL = 4;
/** About -36 dBFS. */
const QUIET_AMPLITUDE = 500;

export interface JitterBuffer {
  push(frame: Int16Array): void;
  /** Call once per frame duration. Returns null on an underrun. */
  pull(): Int16Array | null;
}

function isQuiet(frame: Int16Array): boolean {
  return frame.every((sample) => Math.abs(sample) < QUIET_AMPLITUDE);
}

/** Returns a frame that starts like `first` and ends like `second`, so neither edge clicks. */
function crossfadeFrames(first: Int16Array, second: Int16Array): Int16Array {
  return first.map((sample, index) => {
    const weight = index / (first.length - 1);
    return sample * (1 - weight) + (second[index] ?? 0) * weight;
  });
}

export function createJitterBuffer(): JitterBuffer {
  const frames: Int16Array[] = [];
  /** The queue's length after each recent pull, less the frames merged away since. */
  let recentLengths: number[] = [];
  let pullsSinceMerge = 0;

  function push(frame: Int16Array): void {
    frames.push(frame);
    if (frames.length > MAX_QUEUED_FRAMES) frames.shift();
  }

  function pull(): Int16Array | null {
    const frame = frames.shift();
    recentLengths = [...recentLengths, frames.length].slice(-OBSERVATION_PULL_COUNT);
    pullsSinceMerge += 1;
    if (!frame) return null;

    const [nextFrame] = frames;
    const hasSurplus = Math.min(...recentLengths) > RESERVE_FRAMES;
    if (!nextFrame || !hasSurplus) return frame;
    if (pullsSinceMerge < SPEECH_MERGE_INTERVAL && !isQuiet(frame)) return frame;

    frames.shift();
    recentLengths = recentLengths.map((length) => length - 1);
    pullsSinceMerge = 0;
    return crossfadeFrames(frame, nextFrame);
  }

  return { push, pull };
}
