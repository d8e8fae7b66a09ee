/** Why a request failed, and the words in which the owner is told. */
import { MAX_LIVE_LINKS_PER_DEVICE, type ErrorId } from '@call-link/core/protocol/api.ts';

export type ApiErrorId =
  | ErrorId
  /** No response arrived, so the server may or may not have processed the request. */
  | 'network-error'
  | 'invalid-response'
  /** "Delete all data" replaced the signing key while the request was in flight. */
  | 'device-replaced';

export class ApiError extends Error {
  readonly id: ApiErrorId;
  readonly retryAfterSec: number | undefined;

  constructor(id: ApiErrorId, retryAfterSec?: number) {
    super(`API request failed with error id "${id}"`);
    this.name = 'ApiError';
    this.id = id;
    this.retryAfterSec = retryAfterSec;
  }
}

export function hasErrorId(error: unknown, ...ids: ApiErrorId[]): boolean {
  return error instanceof ApiError && ids.includes(error.id);
}

const FALLBACK_TEXT = 'Something went wrong. Try again.';

const ERROR_TEXTS: Partial<Record<ApiErrorId, string>> = {
  'network-error': 'Could not connect. Check your connection and try again.',
  'service-unavailable': 'The service is not available right now. Try again in a moment.',
  'clock-skew': 'Check the date and time in your phone’s settings, then try again.',
  'age-not-confirmed': 'You must be 18 or older to create links.',
  'link-inactive': 'This link is no longer active. Create a new one.',
  'too-many-links': `You have ${MAX_LIVE_LINKS_PER_DEVICE} links already. Delete one to create another.`,
  'line-busy': 'You are on a call. Try again when it ends.',
  'call-not-found': 'This caller can no longer get a reply.',
  'follow-up-closed': 'This caller can no longer get a reply.',
  'reply-not-allowed': 'That reply cannot be sent right now.',
};

function formatRetryDelay(retryAfterSec: number): string {
  const minuteCount = Math.ceil(retryAfterSec / 60);
  if (minuteCount <= 1) return 'a minute';
  return minuteCount <= 90 ? `${minuteCount} minutes` : `${Math.ceil(minuteCount / 60)} hours`;
}

/** Returns the toast text for any rejection of a service method. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return FALLBACK_TEXT;
  if (error.id === 'rate-limited') {
    return `Too many tries. Try again in ${formatRetryDelay(error.retryAfterSec ?? 0)}.`;
  }
  return ERROR_TEXTS[error.id] ?? FALLBACK_TEXT;
}
