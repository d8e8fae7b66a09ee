/** The ringback tone and the reply chime, synthesized so that they cost no download. */

interface Beep {
  frequencyHz: number;
  startSec: number;
  durationSec: number;
}

/** The ITU-T E.180 ringing tone that most countries use. */
const RINGBACK: Beep[] = [{ frequencyHz: 425, startSec: 0, durationSec: 1 }];
const RINGBACK_PERIOD_MS = 4_000;
const REPLY_CHIME: Beep[] = [
  { frequencyHz: 880, startSec: 0, durationSec: 0.15 },
  { frequencyHz: 1320, startSec: 0.18, durationSec: 0.35 },
];
const VOLUME = 0.25;
/** A tone that starts or stops abruptly clicks. */
const FADE_SEC = 0.02;

export interface Tones {
  /** Safari starts audio only during a tap or while the microphone is open, so call it then. */
  unlock(): void;
  setRingback(isPlaying: boolean): void;
  playReplyChime(): void;
  /** Releases the audio device, until the next `unlock`. */
  close(): void;
}

/** Returns the function that fades the beep out early. */
function playBeep(context: AudioContext, beep: Beep): () => void {
  const startTime = context.currentTime + beep.startSec;
  const endTime = startTime + beep.durationSec;
  const envelope = new GainNode(context, { gain: 0 });
  envelope.gain
    .setValueAtTime(0, startTime)
    .linearRampToValueAtTime(VOLUME, startTime + FADE_SEC)
    .setValueAtTime(VOLUME, endTime - FADE_SEC)
    .linearRampToValueAtTime(0, endTime);

  const oscillator = new OscillatorNode(context, { frequency: beep.frequencyHz });
  const output = new GainNode(context);
  oscillator.connect(envelope).connect(output).connect(context.destination);
  oscillator.start(startTime);
  oscillator.stop(endTime);
  return () => output.gain.setTargetAtTime(0, context.currentTime, FADE_SEC);
}

export function createTones(): Tones {
  let context: AudioContext | null = null;
  let fadeOuts: (() => void)[] = [];
  let ringbackTimer: number | null = null;

  function playBeeps(beeps: Beep[]): void {
    const openContext = context;
    if (!openContext) return;
    // iOS suspends a context when the audio session changes, as it does when a call ends.
    openContext.resume().catch(() => undefined);
    fadeOuts = beeps.map((beep) => playBeep(openContext, beep));
  }

  return {
    unlock: () => {
      context ??= new AudioContext();
    },
    setRingback: (isPlaying) => {
      if (isPlaying && ringbackTimer === null) {
        playBeeps(RINGBACK);
        ringbackTimer = window.setInterval(() => playBeeps(RINGBACK), RINGBACK_PERIOD_MS);
      } else if (!isPlaying && ringbackTimer !== null) {
        clearInterval(ringbackTimer);
        ringbackTimer = null;
        for (const fadeOut of fadeOuts) fadeOut();
      }
    },
    playReplyChime: () => playBeeps(REPLY_CHIME),
    close: () => {
      void context?.close();
      context = null;
    },
  };
}
