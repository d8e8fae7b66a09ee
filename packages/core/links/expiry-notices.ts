import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from './lifetime.ts';
import { isWithinQuietHours, type QuietHours } from './quiet-hours.ts';

/** When the owner is told that a link is about to expire. */
export interface ScheduledExpiryNotice {
  /** `expiring` is the final notice of every link. A `reminder` offers "Extend 30 days". */
  type: 'expiring' | 'reminder';
  dueAt: number;
}

const EXPIRING_LEAD_SEC = 10 * MINUTE_SEC;
const REMINDER_LEADS_SEC = [3 * DAY_SEC, DAY_SEC];
const REMINDER_THRESHOLD_SEC = 7 * DAY_SEC;

/** Returns the link's notices in chronological order, including those that are already due. */
export function listExpiryNotices(link: {
  createdAt: number;
  expiresAt: number;
}): ScheduledExpiryNotice[] {
  const notices: ScheduledExpiryNotice[] = [];
  if (link.expiresAt - link.createdAt > REMINDER_THRESHOLD_SEC * 1000) {
    for (const leadSec of REMINDER_LEADS_SEC) {
      notices.push({ type: 'reminder', dueAt: link.expiresAt - leadSec * 1000 });
    }
  }
  notices.push({ type: 'expiring', dueAt: link.expiresAt - EXPIRING_LEAD_SEC * 1000 });
  return notices;
}

/**
 * Returns when `notice` is sent. A notice in `quietHours` is silent and easy to overlook, so a
 * reminder is delayed by whole hours until they are over, if that takes less than a day.
 */
export function getSendTime(notice: ScheduledExpiryNotice, quietHours: QuietHours): number {
  if (notice.type === 'expiring') return notice.dueAt;
  for (let delaySec = 0; delaySec < DAY_SEC; delaySec += HOUR_SEC) {
    const sendAt = notice.dueAt + delaySec * 1000;
    if (!isWithinQuietHours(quietHours, sendAt)) return sendAt;
  }
  return notice.dueAt;
}
