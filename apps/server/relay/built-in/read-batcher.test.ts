import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createReadBatcher } from './read-batcher.ts';

function setUpBatcher() {
  let nowMs = 0;
  const sleepThread = vi.fn();
  const batcher = createReadBatcher({ getMonotonicMs: () => nowMs, sleepThread });

  function receiveForOneSecond(packetCount: number) {
    nowMs += 1_000;
    for (let index = 0; index < packetCount; index += 1) batcher.recordPacket();
    vi.runAllTimers();
  }
  return { batcher, sleepThread, receiveForOneSecond };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a thread with a few calls never sleeps', () => {
  const { sleepThread, receiveForOneSecond } = setUpBatcher();
  receiveForOneSecond(500);
  expect(sleepThread).not.toHaveBeenCalled();
});

test.each([
  [1_000, 4],
  [16_000, 4],
  [64_000, 1],
])('at %i packets a second, the thread sleeps for %i ms', (packetCount, expectedMs) => {
  const { sleepThread, receiveForOneSecond } = setUpBatcher();
  receiveForOneSecond(packetCount);
  expect(sleepThread).toHaveBeenCalledExactlyOnceWith(expectedMs);
});

test('the thread stops sleeping when its load has gone', () => {
  const { sleepThread, receiveForOneSecond } = setUpBatcher();
  receiveForOneSecond(4_000);
  receiveForOneSecond(1);
  expect(sleepThread).toHaveBeenCalledOnce();
});

test('the thread does not sleep while every turn of the event loop reads a packet', () => {
  const { batcher, sleepThread, receiveForOneSecond } = setUpBatcher();
  receiveForOneSecond(4_000);
  let backlogPacketCount = 10;
  sleepThread.mockClear().mockImplementation(() => backlogPacketCount);

  function readBacklog() {
    backlogPacketCount -= 1;
    if (backlogPacketCount > 0) setImmediate(readBacklog);
    batcher.recordPacket();
  }
  readBacklog();
  vi.runAllTimers();

  expect(sleepThread.mock.results).toEqual([{ type: 'return', value: 0 }]);
});
