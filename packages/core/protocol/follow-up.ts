/** The fixed notes and replies that may follow an unanswered call. Strangers send no free text. */
import type { Preset } from '../links/presets.ts';

export const NOTES = [
  'at-door',
  'left-parcel',
  'car-in-way',
  'running-late',
  'will-call-again',
] as const;
export type Note = (typeof NOTES)[number];

export const REPLIES = ['call-me-now', 'on-my-way', 'try-later'] as const;
export type Reply = (typeof REPLIES)[number];

/** Counted from the end of the attempt. */
export const FOLLOW_UP_WINDOW_MS = 5 * 60_000;
/** How often the page polls for a reply. The server takes a poll as proof that the page is open. */
export const FOLLOW_UP_POLL_INTERVAL_MS = 1_500;

export const NOTES_BY_PRESET: Record<Preset, readonly Note[]> = {
  delivery: ['at-door', 'left-parcel', 'running-late', 'will-call-again'],
  meetup: ['running-late', 'will-call-again'],
  business: ['at-door', 'running-late', 'will-call-again'],
  qrSign: ['car-in-way', 'at-door', 'left-parcel', 'will-call-again'],
  custom: NOTES,
};

/** The wording that the owner reads, and the English wording of the caller page. */
export const NOTE_TEXTS: Record<Note, string> = {
  'at-door': "I'm at your door",
  'left-parcel': 'I left the parcel',
  'car-in-way': 'Your car is in the way',
  'running-late': "I'm running late",
  'will-call-again': "I'll call again",
};

export const REPLY_TEXTS: Record<Reply, string> = {
  'call-me-now': 'Call me now',
  'on-my-way': 'On my way',
  'try-later': 'Try again later',
};
