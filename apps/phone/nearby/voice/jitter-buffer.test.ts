import { expect, test } from 'vitest';
import { createJitterBuffer, MAX_QUEUED_FRAMES, type JitterBuffer } from './jitter-buffer.ts';

const LOUD = 10_000;
const createFrame = (sample: number) => new Int16Array(4).fill(sample);

/** Each frame's samples hold `amplitude` plus its index, so a pulled frame reveals its delay. */
function simulateStream(backlogCount: number, amplitude: number, pullCount: number) {
  const buffer = createJitterBuffer();
  let pushCount = 0;
  const pushFrame = () => buffer.push(createFrame(amplitude + pushCount++));
  while (pushCount < backlogCount) pushFrame();

  const pulledFrames = Array.from({ length: pullCount }, () => {
    pushFrame();
    return buffer.pull()!;
  });
  const delayFrames = pushCount - 1 - (pulledFrames.at(-1)!.at(-1)! - amplitude);
  return { pulledFrames, delayFrames };
}

function drainFrames(buffer: JitterBuffer) {
  const frames = [];
  for (let frame = buffer.pull(); frame; frame = buffer.pull()) frames.push(frame);
  return frames;
}

test('passes a steady stream through unchanged', () => {
  const { pulledFrames } = simulateStream(1, 0, 100);
  expect(pulledFrames).toEqual(Array.from({ length: 100 }, (_, index) => createFrame(index)));
});

test('plays every frame that arrives late after a stall', () => {
  const buffer = createJitterBuffer();
  expect(buffer.pull()).toBeNull();

  const lateFrames = Array.from({ length: 10 }, (_, index) => createFrame(LOUD + index));
  lateFrames.forEach(buffer.push);
  expect(drainFrames(buffer)).toEqual(lateFrames);
});

test('removes a backlog at double speed in a pause', () => {
  expect(simulateStream(11, 0, 10).delayFrames).toBe(1);
});

test('removes a backlog at one frame in four during speech', () => {
  expect(simulateStream(11, LOUD, 20).delayFrames).toBe(6);
});

test('merges two frames without a discontinuity at either edge', () => {
  const buffer = createJitterBuffer();
  [0, 300, 300].map(createFrame).forEach(buffer.push);

  expect(buffer.pull()).toEqual(Int16Array.of(0, 100, 200, 300));
});

test('drops the oldest frames of a flood', () => {
  const buffer = createJitterBuffer();
  for (let index = 0; index < 1_000; index += 1) buffer.push(createFrame(index));

  expect(buffer.pull()).toEqual(createFrame(1_000 - MAX_QUEUED_FRAMES));
});
