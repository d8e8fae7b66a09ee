/** The caller's words for each way in which a call can end. */
import { formatTimer } from '@call-link/core/call/format-timer.ts';
import type { Message, PagePhrases, PluralForms } from '../../languages/phrases.ts';
import type { CallOutcome } from '../page-state.ts';

function formatPlural(forms: PluralForms, count: number, language: string): string {
  const form = forms[new Intl.PluralRules(language).select(count)] ?? forms.other;
  return form.replace('#', String(count));
}

/** `hint` is empty where the title says it all. */
export function getEndingMessage(
  outcome: CallOutcome,
  phrases: PagePhrases,
  language: string,
): Message {
  switch (outcome.reason) {
    case 'hung-up':
    case 'cancelled':
    case 'time-limit': {
      const hint = outcome.durationMs === null ? '' : formatTimer(outcome.durationMs);
      return { title: phrases.callEnded, hint };
    }
    case 'connection-lost':
      return { title: phrases.callEnded, hint: phrases.connectionLost };
    case 'declined':
    case 'no-answer':
      return { title: phrases.noAnswer, hint: '' };
    case 'not-reachable':
      return phrases.notReachable;
    case 'busy':
      return phrases.busy;
    case 'unavailable':
      return phrases.unavailable;
    case 'inactive':
      return phrases.inactive;
    case 'rate-limited': {
      const minuteCount = Math.max(1, Math.ceil(outcome.retryAfterSec / 60));
      return { title: formatPlural(phrases.tooManyTries, minuteCount, language), hint: '' };
    }
    case 'failed':
    case 'microphone-failed':
    case 'decryption-failed':
    case 'verification-failed':
      return { title: phrases.callFailed, hint: '' };
  }
}
