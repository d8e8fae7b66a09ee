/** Why the page got no microphone, and which steps unblock it in this browser. */
import type { CallPhrases } from '../languages/phrases.ts';

export type MicrophoneProblem =
  'blocked' | 'blocked-by-system' | 'unanswered' | 'missing' | 'in-use';

/** `error` is the rejection of `getUserMedia`. Only Chromium's messages tell refusals apart. */
export function classifyMicrophoneError(error: unknown): MicrophoneProblem {
  if (!(error instanceof Error)) return 'blocked';
  if (error.name === 'NotFoundError' || error.name === 'OverconstrainedError') return 'missing';
  if (error.name === 'NotReadableError' || error.name === 'AbortError') return 'in-use';
  if (error.message.includes('dismissed')) return 'unanswered';
  return error.message.includes('by system') ? 'blocked-by-system' : 'blocked';
}

const IN_APP_USER_AGENT =
  /; wv\)|FBAN|FBAV|Instagram|Line\/|MicroMessenger|KAKAOTALK|Snapchat|LinkedInApp|musical_ly|GSA\//;

export function selectUnblockSteps({
  userAgent,
  maxTouchPoints,
}: Pick<Navigator, 'userAgent' | 'maxTouchPoints'>): keyof CallPhrases['unblockSteps'] {
  if (IN_APP_USER_AGENT.test(userAgent)) return 'inApp';

  // An iPad presents itself as a Mac, but has a touch screen.
  const isMac = userAgent.includes('Macintosh');
  if (/iPhone|iPad/.test(userAgent) || (isMac && maxTouchPoints > 1)) {
    // Other iOS browsers have one permission for the whole app, in the system's settings.
    if (/CriOS|FxiOS|EdgiOS/.test(userAgent)) return 'system';
    return userAgent.includes('Safari/') ? 'iosSafari' : 'inApp';
  }
  if (userAgent.includes('Firefox/')) return 'firefox';
  if (userAgent.includes('Android')) return 'android';
  return isMac && !userAgent.includes('Chrome/') ? 'macSafari' : 'desktop';
}
