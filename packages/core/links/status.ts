import { isWithinQuietHours, type QuietHours } from './quiet-hours.ts';

/** What a call to the link would meet right now. Only `active` rings. */
export type LinkStatus = 'active' | 'paused' | 'quiet' | 'expired';

export interface LinkAvailability {
  /** Milliseconds since the Unix epoch, on the server's clock. */
  expiresAt: number;
  paused: boolean;
  quietHours: QuietHours;
}

export function getLinkStatus(link: LinkAvailability, nowMs: number): LinkStatus {
  if (nowMs >= link.expiresAt) return 'expired';
  if (link.paused) return 'paused';
  return isWithinQuietHours(link.quietHours, nowMs) ? 'quiet' : 'active';
}
