/**
 * The audio of one talk: microphone to Opus frames, and Opus frames to speaker.
 *
 * One frame is played for each frame captured. The microphone and the speaker share a hardware
 * clock, so the device's playback queue cannot drift as it would if a timer filled it.
 */
import { getMonotonicTimeMs } from '../monotonic-time.ts';
import { SAMPLE_RATE_HZ, type AudioSession, type NearbyAudio } from '../platform.ts';
import { FRAME_DURATION_MS, FRAME_SAMPLE_COUNT } from './frame-format.ts';
import { createJitterBuffer } from './jitter-buffer.ts';
import { createOpusCodec } from './opus-codec.ts';
import { getReconnectingToneFrame } from './reconnecting-tone.ts';

const FRAMES_PER_MESSAGE = 2;
/** Concealment has faded out by then. */
const MAX_CONCEALED_FRAMES = 10;
/** How much the device's playback queue may hold beyond one capture chunk. */
const MAX_PLAYBACK_SURPLUS_MS = 60;
/** A microphone that a phone call has taken must not reopen by itself minutes later. */
const CAPTURE_TIMEOUT_MS = 10_000;
const SILENT_FRAME = new Int16Array(FRAME_SAMPLE_COUNT);

export interface VoiceStream {
  receiveFrames(frames: Uint8Array[]): void;
  /** Whether the open microphone has delivered no samples for `CAPTURE_TIMEOUT_MS`. */
  hasCaptureTimedOut(): boolean;
  close(): void;
}

interface VoiceStreamOptions {
  audio: NearbyAudio;
  isMuted: () => boolean;
  isReconnecting: () => boolean;
  sendFrames: (frames: Uint8Array[]) => void;
  onMicrophoneError: () => void;
}

export function startVoiceStream(options: VoiceStreamOptions): VoiceStream {
  const codec = createOpusCodec();
  const jitterBuffer = createJitterBuffer();
  const unsentFrames: Uint8Array[] = [];
  let unencodedSamples = new Int16Array();
  let session: AudioSession | null = null;
  let isClosed = false;
  let underrunFrameCount = MAX_CONCEALED_FRAMES;
  let toneFrameIndex = 0;
  let playbackEndsAtMs = 0;
  let captureDeadlineMs = Infinity;

  function extendCaptureDeadline(): void {
    captureDeadlineMs = getMonotonicTimeMs() + CAPTURE_TIMEOUT_MS;
  }

  function encodeFrame(samples: Int16Array): void {
    unsentFrames.push(codec.encode(options.isMuted() ? SILENT_FRAME : samples));
    if (unsentFrames.length === FRAMES_PER_MESSAGE) options.sendFrames(unsentFrames.splice(0));
  }

  function getPlaybackFrame(): Int16Array {
    const frame = jitterBuffer.pull();
    if (frame) {
      underrunFrameCount = 0;
      toneFrameIndex = 0;
      return frame;
    }
    if (options.isReconnecting()) return getReconnectingToneFrame(toneFrameIndex++) ?? SILENT_FRAME;
    underrunFrameCount += 1;
    return underrunFrameCount <= MAX_CONCEALED_FRAMES ? codec.conceal() : SILENT_FRAME;
  }

  function playFrame(maxQueuedMs: number): void {
    const nowMs = getMonotonicTimeMs();
    // After the JavaScript thread was blocked, chunks arrive in a burst. Playing a frame for each
    // would leave the whole burst in the device's queue for the rest of the talk.
    if (!session || playbackEndsAtMs - nowMs > maxQueuedMs) return;
    playbackEndsAtMs = Math.max(playbackEndsAtMs, nowMs) + FRAME_DURATION_MS;
    session.play(getPlaybackFrame());
  }

  function handleCapture(chunk: Int16Array): void {
    extendCaptureDeadline();
    const chunkDurationMs = (1000 * chunk.length) / SAMPLE_RATE_HZ;
    let samples = new Int16Array(unencodedSamples.length + chunk.length);
    samples.set(unencodedSamples);
    samples.set(chunk, unencodedSamples.length);

    while (!isClosed && samples.length >= FRAME_SAMPLE_COUNT) {
      playFrame(chunkDurationMs + MAX_PLAYBACK_SURPLUS_MS);
      encodeFrame(samples.subarray(0, FRAME_SAMPLE_COUNT));
      samples = samples.subarray(FRAME_SAMPLE_COUNT);
    }
    unencodedSamples = samples;
  }

  options.audio.open(handleCapture).then((openedSession) => {
    extendCaptureDeadline();
    if (isClosed) openedSession.close();
    else session = openedSession;
  }, options.onMicrophoneError);

  return {
    receiveFrames: (frames) => {
      for (const frame of frames) jitterBuffer.push(codec.decode(frame));
    },
    hasCaptureTimedOut: () => getMonotonicTimeMs() >= captureDeadlineMs,
    close: () => {
      isClosed = true;
      session?.close();
      codec.close();
    },
  };
}
