import {
  getToneSample,
  measureAmplitude,
  TONE_AMPLITUDE,
} from '@call-link/test/nearby/support/simulated-audio.ts';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FRAME_DURATION_MS, FRAME_SAMPLE_COUNT } from './frame-format.ts';
import { startVoiceStream } from './voice-stream.ts';

const TONE_HZ = 250;

/** Returns a stream that receives its own frames, through the real codec. */
async function startLoopback() {
  vi.useFakeTimers();
  const playedFrames: Int16Array[] = [];
  const link = { isUp: true };
  let onCapture: (samples: Int16Array) => void;
  const stream = startVoiceStream({
    audio: {
      open: async (listener) => {
        onCapture = listener;
        return { play: (samples) => playedFrames.push(samples), close: () => {} };
      },
    },
    isMuted: () => false,
    isReconnecting: () => false,
    sendFrames: (frames) => link.isUp && stream.receiveFrames(frames),
    onMicrophoneError: () => {},
  });
  onTestFinished(stream.close);
  await Promise.resolve();

  function captureFrames(frameCount: number, intervalMs = FRAME_DURATION_MS) {
    for (let count = 0; count < frameCount; count += 1) {
      vi.advanceTimersByTime(intervalMs);
      onCapture(
        new Int16Array(FRAME_SAMPLE_COUNT).map((_, index) => getToneSample(TONE_HZ, index)),
      );
    }
  }
  const getPlayedLevel = () => measureAmplitude(playedFrames.at(-1)!, TONE_HZ) / TONE_AMPLITUDE;
  return { stream, link, playedFrames, captureFrames, getPlayedLevel };
}

test('a tone keeps its level through the codec', async () => {
  const { captureFrames, getPlayedLevel } = await startLoopback();

  captureFrames(20);
  expect(getPlayedLevel()).toBeCloseTo(1, 1);
});

test('conceals a short loss', async () => {
  const { link, captureFrames, getPlayedLevel } = await startLoopback();
  captureFrames(20);

  link.isUp = false;
  captureFrames(4);
  expect(getPlayedLevel()).toBeGreaterThan(0.4);
});

test('falls silent during a long loss', async () => {
  const { link, captureFrames, getPlayedLevel } = await startLoopback();
  captureFrames(20);

  link.isUp = false;
  captureFrames(15);
  expect(getPlayedLevel()).toBe(0);
});

test('a burst of late capture chunks queues at most 100 ms for playback', async () => {
  const { captureFrames, playedFrames } = await startLoopback();

  captureFrames(50, 0);
  expect(playedFrames.length * FRAME_DURATION_MS).toBe(100);
});

test('an invalid Opus frame still plays as one frame', async () => {
  const { stream, link, playedFrames, captureFrames } = await startLoopback();
  link.isUp = false;
  const anyToc = fc.oneof(fc.constant(0xb8), fc.nat(0xff));
  fc.assert(
    fc.property(anyToc, fc.uint8Array({ minLength: 59, maxLength: 59 }), (toc, body) => {
      stream.receiveFrames([Uint8Array.of(toc, ...body)]);
      captureFrames(1);
      expect(playedFrames.pop()).toHaveLength(FRAME_SAMPLE_COUNT);
    }),
  );
});
