/** A microphone and a speaker that share one clock, on whatever timers are installed. */
import { SAMPLE_RATE_HZ, type NearbyAudio } from '@call-link/phone/nearby/platform.ts';

/** What expo-two-way-audio delivers at a time on Android. */
const CHUNK_SAMPLE_COUNT = 512;

export const TONE_AMPLITUDE = 8_000;

export function getToneSample(frequencyHz: number, sampleIndex: number) {
  return TONE_AMPLITUDE * Math.sin((2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE_HZ);
}

/** Returns the amplitude of the component of `samples` at `frequencyHz`. */
export function measureAmplitude(samples: Int16Array, frequencyHz: number) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    real += sample * Math.cos(phase);
    imaginary += sample * Math.sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

interface SimulatedAudioOptions {
  /** `capturedAtMs` is when the sample reaches the microphone. */
  getSample: (sampleIndex: number, capturedAtMs: number) => number;
  /** `audibleAtMs` is when the first of `samples` leaves the speaker. */
  onPlay: (samples: Int16Array, audibleAtMs: number) => void;
  /** The speed of the audio clock, relative to true time. */
  clockRate?: number;
}

export function createSimulatedAudio({ getSample, onPlay, clockRate = 1 }: SimulatedAudioOptions) {
  const sampleDurationMs = 1000 / (SAMPLE_RATE_HZ * clockRate);

  const open: NearbyAudio['open'] = async (onCapture) => {
    const openedAtMs = performance.now();
    let sampleCount = 0;
    let playbackEndsAtMs = 0;
    let timer: NodeJS.Timeout;

    function captureChunk() {
      const chunk = new Int16Array(CHUNK_SAMPLE_COUNT);
      for (let index = 0; index < chunk.length; index += 1, sampleCount += 1) {
        chunk[index] = getSample(sampleCount, openedAtMs + sampleCount * sampleDurationMs);
      }
      scheduleChunk();
      onCapture(chunk);
    }

    function scheduleChunk() {
      const dueAtMs = openedAtMs + (sampleCount + CHUNK_SAMPLE_COUNT) * sampleDurationMs;
      timer = setTimeout(captureChunk, Math.ceil(dueAtMs - performance.now()));
    }

    audio.isOpen = true;
    scheduleChunk();
    return {
      play: (samples) => {
        const audibleAtMs = Math.max(playbackEndsAtMs, performance.now());
        playbackEndsAtMs = audibleAtMs + samples.length * sampleDurationMs;
        onPlay(samples, audibleAtMs);
      },
      close: () => {
        audio.isOpen = false;
        clearTimeout(timer);
      },
    };
  };

  const audio = { isOpen: false, open };
  return audio;
}

/** Audio whose microphone carries `toneHz`, and which keeps what it plays. */
export function createToneAudio(toneHz: number) {
  const playedFrames: Int16Array[] = [];
  const containsTone = (frame: Int16Array, frequencyHz: number) =>
    measureAmplitude(frame, frequencyHz) > TONE_AMPLITUDE / 2;
  const audio = createSimulatedAudio({
    getSample: (sampleIndex) => getToneSample(toneHz, sampleIndex),
    onPlay: (samples) => playedFrames.push(samples),
  });
  return Object.assign(audio, {
    toneHz,
    isPlayingTone: (frequencyHz: number) =>
      audio.isOpen && playedFrames.slice(-1).some((frame) => containsTone(frame, frequencyHz)),
    hasPlayedTone: (frequencyHz: number) =>
      playedFrames.some((frame) => containsTone(frame, frequencyHz)),
  });
}
