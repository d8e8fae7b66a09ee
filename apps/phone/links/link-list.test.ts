import { createEmitter } from '@call-link/core/call/emitter.ts';
import { getDefaultQuietHours } from '@call-link/core/links/presets.ts';
import { getLinkStatus } from '@call-link/core/links/status.ts';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createServerClock } from '../api/server-clock.ts';
import { createLinkList } from './link-list.ts';
import { getLifecycleStatus } from './link-machine.ts';

const START_MS = Date.parse('2027-06-02T21:00:00Z');
const HOUR_MS = 3_600_000;

beforeEach(() => vi.useFakeTimers({ now: START_MS }));
afterEach(() => vi.useRealTimers());

function buildLink(id, lifetimeMs, preset = 'custom') {
  const quietHours = getDefaultQuietHours(preset, 'UTC');
  return { id, createdAt: START_MS, expiresAt: START_MS + lifetimeMs, paused: false, quietHours };
}

function createList(links) {
  const { addListener, emit } = createEmitter();
  const list = createLinkList(createServerClock(0), { isForeground: () => true, addListener });
  list.putLinks(links);
  const actors = links.map((link) => list.getLinkActor(link.id));
  return {
    ...list,
    getStatus: () => getLifecycleStatus(actors[0].getSnapshot()),
    /** Sets the time without running a timer, as when the phone has slept. */
    resumeAt: (timeMs) => {
      vi.setSystemTime(timeMs);
      emit(true);
    },
  };
}

test('a link expires exactly at expiresAt', () => {
  const list = createList([buildLink('a', 900_500)]);
  vi.advanceTimersByTime(900_499);
  expect(list.getStatus()).toBe('active');
  vi.advanceTimersByTime(1);
  expect(list.getStatus()).toBe('expired');
});

test('a link moves below the live ones when it expires', () => {
  const list = createList([buildLink('older', 2 * HOUR_MS), buildLink('newer', HOUR_MS)]);
  expect(list.store.getState().linkIds).toEqual(['newer', 'older']);
  vi.advanceTimersByTime(HOUR_MS);
  expect(list.store.getState().linkIds).toEqual(['older', 'newer']);
});

test('a 30-day link sets no delay that overflows setTimeout', () => {
  const list = createList([buildLink('a', 720 * HOUR_MS)]);
  vi.advanceTimersToNextTimer();
  expect(Date.now() - START_MS).toBe(60_000);
  expect(list.getStatus()).toBe('active');
});

test('quiet hours start and end by themselves', () => {
  const list = createList([buildLink('a', 720 * HOUR_MS, 'qrSign')]);
  vi.advanceTimersByTime(HOUR_MS);
  expect(list.getStatus()).toBe('quiet');
  vi.advanceTimersByTime(10 * HOUR_MS);
  expect(list.getStatus()).toBe('active');
});

test('an expired link stays expired when the clock is set back', () => {
  const list = createList([buildLink('a', HOUR_MS)]);
  list.resumeAt(START_MS + HOUR_MS);
  list.resumeAt(START_MS);
  expect(list.getStatus()).toBe('expired');
});

test('the actor of a removed link ends in deleted', () => {
  const list = createList([buildLink('a', HOUR_MS)]);
  list.removeLinks(['a']);
  expect(list.getStatus()).toBe('deleted');
});

test('200 links share one timer, whose ticks do not notify the store', () => {
  const list = createList(
    Array.from({ length: 200 }, (_, index) => buildLink(`${index}`, HOUR_MS)),
  );
  const listener = vi.fn();
  list.store.subscribe(listener);
  vi.advanceTimersByTime(120_000);
  expect(vi.getTimerCount()).toBe(1);
  expect(listener).not.toHaveBeenCalled();
});

test("the status equals the server's rule after any sequence of sleeps and pauses", () => {
  const step = fc.record({ sleepMs: fc.nat(12 * HOUR_MS), paused: fc.boolean() });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      vi.setSystemTime(START_MS);
      let link = buildLink('a', 30 * HOUR_MS, 'qrSign');
      const list = createList([link]);
      for (const { sleepMs, paused } of steps) {
        link = { ...link, paused };
        list.putLinks([link]);
        list.resumeAt(Date.now() + sleepMs);
        expect(list.getStatus()).toBe(getLinkStatus(link, Date.now()));
      }
    }),
  );
});
