import { expect, it } from 'vitest';
import { PHRASES_BY_LANGUAGE } from '../../languages/languages.ts';
import { getEndingMessage } from './ending-message.ts';

function getMessage(outcome, language = 'en') {
  const { shell, call } = PHRASES_BY_LANGUAGE[language];
  return getEndingMessage({ durationMs: null, ...outcome }, { ...shell, ...call }, language);
}

it.each([
  ['no-answer', 'No answer'],
  ['declined', 'No answer'],
  ['not-reachable', 'Not reachable'],
  ['busy', 'Busy'],
  ['unavailable', 'Not available right now'],
  ['inactive', 'This link is no longer active'],
  ['failed', 'Call failed, try again'],
  ['decryption-failed', 'Call failed, try again'],
  ['verification-failed', 'Call failed, try again'],
  ['hung-up', 'Call ended'],
  ['connection-lost', 'Call ended'],
])('words %s as "%s"', (reason, expected) => {
  expect(getMessage({ reason }).title).toBe(expected);
});

it.each([
  [0, '1 minute'],
  [60, '1 minute'],
  [61, '2 minutes'],
  [600, '10 minutes'],
])('rounds a rate limit of %i seconds up to %s', (retryAfterSec, expected) => {
  const { title } = getMessage({ reason: 'rate-limited', retryAfterSec });
  expect(title).toBe(`Too many tries. Try again in ${expected}.`);
});

it.each([
  ['ru', 1, '1 минуту.'],
  ['ru', 3, '3 минуты.'],
  ['ru', 5, '5 минут.'],
  ['ar', 2, 'بعد دقيقتين.'],
  ['ar', 10, '10 دقائق.'],
])('uses the plural form of %s for %i minutes', (language, minuteCount, expected) => {
  const outcome = { reason: 'rate-limited', retryAfterSec: minuteCount * 60 };
  expect(getMessage(outcome, language).title).toContain(expected);
});

it.each([
  [999, '0:00'],
  [83_000, '1:23'],
  [3_599_999, '59:59'],
  [3_605_000, '1:00:05'],
])('shows a call of %i ms as %s', (durationMs, expected) => {
  expect(getMessage({ reason: 'hung-up', durationMs }).hint).toBe(expected);
});
