import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../api/api-error.ts';
import { createServerClock } from '../api/server-clock.ts';
import { createLine } from '../calls/line.ts';
import { createTestRingService } from './test-ring-service.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createService(serverStatus = 'sent') {
  const sendRequest = vi.fn(async () => ({ testRingId: 'id', status: serverStatus }));
  const line = createLine();
  const endCall = vi.fn();
  const service = createTestRingService({
    api: { sendRequest, updateRegistration: async () => {} },
    clock: createServerClock(0),
    line,
    reportError: () => {},
  });
  const receiveRing = (deadline = Date.now() + 45_000) =>
    service.startRing({ deadline }, { endCall });
  return { ...service, sendRequest, line, endCall, receiveRing };
}

test.each([
  ['misconfigured', 'misconfigured'],
  ['busy', 'busy'],
  ['pending', 'unavailable'],
  ['sent', 'not-delivered'],
])('no ring, with the server status %s, fails as %s', async (serverStatus, cause) => {
  const service = createService(serverStatus);
  await service.scheduleRing();
  await vi.advanceTimersByTimeAsync(20_000);
  expect(service.store.getState()).toEqual({ status: 'failed', cause });
});

test('no ring and no server fails as server-unreachable', async () => {
  const service = createService();
  await service.scheduleRing();
  service.sendRequest.mockRejectedValue(new ApiError('network-error'));
  await vi.advanceTimersByTimeAsync(20_000);
  expect(service.store.getState()).toEqual({ status: 'failed', cause: 'server-unreachable' });
});

test('a poll that fails because the phone was locked is repeated', async () => {
  const service = createService('sent');
  await service.scheduleRing();
  service.sendRequest.mockImplementationOnce(async () => {
    vi.setSystemTime(Date.now() + 60_000);
    throw new ApiError('network-error');
  });
  await vi.advanceTimersByTimeAsync(2_000);
  expect(service.store.getState()).toEqual({ status: 'failed', cause: 'not-delivered' });
});

test('a refused request rejects and allows another try', async () => {
  const service = createService();
  service.sendRequest.mockRejectedValue(new ApiError('line-busy'));
  await expect(service.scheduleRing()).rejects.toThrow('line-busy');
  expect(service.store.getState()).toEqual({ status: 'idle' });
});

test('a double tap schedules one ring', async () => {
  const service = createService();
  await Promise.all([service.scheduleRing(), service.scheduleRing()]);
  expect(service.sendRequest).toHaveBeenCalledTimes(1);
});

test('Decline is a success, which no later poll replaces', async () => {
  const service = createService();
  await service.scheduleRing();
  service.receiveRing().onHangUp();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(service.store.getState()).toEqual({ status: 'succeeded' });
});

test('an ignored ring holds the line for 45 seconds, and fails as unanswered', () => {
  const service = createService();
  service.receiveRing();
  vi.advanceTimersByTime(44_999);
  expect(service.line.tryAcquire()).toBeNull();
  vi.advanceTimersByTime(1);
  expect(service.line.tryAcquire()).not.toBeNull();
  expect(service.store.getState()).toEqual({ status: 'failed', cause: 'unanswered' });
});

test('a ring past its deadline is ended at once', () => {
  const service = createService();
  service.receiveRing(Date.now() - 1);
  expect(service.endCall).toHaveBeenCalledWith('unanswered');
});
