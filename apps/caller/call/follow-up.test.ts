import {
  FOLLOW_UP_POLL_INTERVAL_MS,
  FOLLOW_UP_WINDOW_MS,
} from '@call-link/core/protocol/follow-up.ts';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startFollowUp } from './follow-up.ts';

const respondWith = (body) => () => Response.json(body, { status: body.error ? 409 : 200 });
const failRequest = () => Promise.reject(new TypeError('Failed to fetch'));

let routes;
let state;
let followUp;

beforeEach(() => {
  vi.useFakeTimers();
  routes = {
    poll: vi.fn(respondWith({ reply: null })),
    'send-note': vi.fn(respondWith({})),
    leave: vi.fn(respondWith({})),
  };
  vi.stubGlobal('fetch', async (url) => routes[url.replace('/v1/follow-up/', '')]());
  const ticket = { token: 'token', closesAt: Date.now() + FOLLOW_UP_WINDOW_MS };
  followUp = startFollowUp(ticket, (newState) => (state = newState));
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('keeps polling after a network failure', async () => {
  routes.poll
    .mockImplementationOnce(failRequest)
    .mockImplementation(respondWith({ reply: 'on-my-way' }));
  await vi.advanceTimersByTimeAsync(FOLLOW_UP_POLL_INTERVAL_MS);
  expect(state.reply).toBe('on-my-way');
});

it("keeps polling after a proxy's error page", async () => {
  routes.poll.mockImplementationOnce(() => new Response('<h1>Bad Gateway</h1>', { status: 502 }));
  await vi.advanceTimersByTimeAsync(FOLLOW_UP_POLL_INTERVAL_MS);
  expect(routes.poll).toHaveBeenCalledTimes(2);
});

it('stops polling, and keeps the reply, when the server closes the window', async () => {
  routes.poll
    .mockImplementationOnce(respondWith({ reply: 'try-later' }))
    .mockImplementation(respondWith({ error: 'follow-up-closed' }));
  await vi.advanceTimersByTimeAsync(10 * FOLLOW_UP_POLL_INTERVAL_MS);
  expect(routes.poll).toHaveBeenCalledTimes(2);
  expect(state).toMatchObject({ isOpen: false, reply: 'try-later' });
});

it('closes the window by itself when the server stays unreachable', async () => {
  routes.poll.mockImplementation(failRequest);
  await vi.advanceTimersByTimeAsync(FOLLOW_UP_WINDOW_MS + FOLLOW_UP_POLL_INTERVAL_MS);
  expect(state.isOpen).toBe(false);
  expect(vi.getTimerCount()).toBe(0);
});

it('sends one note for two quick taps', async () => {
  await Promise.all([followUp.sendNote('at-door'), followUp.sendNote('left-parcel')]);
  expect(routes['send-note']).toHaveBeenCalledOnce();
  expect(state.note).toEqual({ id: 'at-door', delivery: 'sent' });
});

it('lets the caller retry a note that failed', async () => {
  routes['send-note'].mockImplementationOnce(failRequest);
  await followUp.sendNote('at-door');
  expect(state.note.delivery).toBe('failed');

  await followUp.sendNote('left-parcel');
  expect(state.note).toEqual({ id: 'left-parcel', delivery: 'sent' });
});

it('shows the first note as sent when only its response was lost', async () => {
  routes['send-note']
    .mockImplementationOnce(failRequest)
    .mockImplementation(respondWith({ error: 'note-already-sent' }));
  await followUp.sendNote('at-door');
  await followUp.sendNote('left-parcel');
  expect(state.note).toEqual({ id: 'at-door', delivery: 'sent' });
});

it('leaves, and polls no more, after stop', async () => {
  followUp.stop();
  await vi.advanceTimersByTimeAsync(10 * FOLLOW_UP_POLL_INTERVAL_MS);
  expect(routes.leave).toHaveBeenCalledOnce();
  expect(routes.poll).not.toHaveBeenCalled();
});
