/** The invitations that this phone has shown, so that repeats and floods do not show more. */
import { getMonotonicTimeMs } from './monotonic-time.ts';

export const MAX_INVITATIONS_PER_WINDOW = 5;
export const INVITATION_WINDOW_MS = 30_000;

const MAX_LOG_LENGTH = 100;

export interface InvitationLog {
  add(sessionId: string): void;
  has(sessionId: string): boolean;
  isRateLimited(): boolean;
}

export function createInvitationLog(): InvitationLog {
  const entries: { sessionId: string; shownAtMs: number }[] = [];
  return {
    add: (sessionId) => {
      entries.push({ sessionId, shownAtMs: getMonotonicTimeMs() });
      if (entries.length > MAX_LOG_LENGTH) entries.shift();
    },
    has: (sessionId) => entries.some((entry) => entry.sessionId === sessionId),
    isRateLimited: () => {
      const windowStartMs = getMonotonicTimeMs() - INVITATION_WINDOW_MS;
      const recentEntries = entries.filter((entry) => entry.shownAtMs > windowStartMs);
      return recentEntries.length >= MAX_INVITATIONS_PER_WINDOW;
    },
  };
}
