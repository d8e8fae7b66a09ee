/** The reminders and the "expires in 10 minutes" notice of each link. */
import { getSendTime, listExpiryNotices } from '@call-link/core/links/expiry-notices.ts';
import { isWithinQuietHours } from '@call-link/core/links/quiet-hours.ts';
import type { ServerLink } from '@call-link/core/protocol/api.ts';
import { createExpiryNotice } from '@call-link/core/protocol/push.ts';
import type { ServerContext } from '../context.ts';
import { SERVER_LINK_COLUMNS } from '../links/read-links.ts';
import { RECIPIENT_COLUMNS } from '../push/delivery.ts';
import { drainNoticeQueue, type ClaimedNotice } from './notice-queue.ts';

/** Returns when the link's first notice after `nowMs` is due, or null if none is left. */
export function getNextNoticeTime(
  link: { createdAt: number; expiresAt: number },
  nowMs: number,
): number | null {
  return listExpiryNotices(link).find(({ dueAt }) => dueAt > nowMs)?.dueAt ?? null;
}

function planNotice(
  link: ServerLink & { name: string },
  nowMs: number,
): Pick<ClaimedNotice, 'notice' | 'nextDueAt'> {
  const nextDueAt = getNextNoticeTime(link, nowMs);
  // After an outage several notices can be due. Only the latest is still worth sending.
  const dueNotice = listExpiryNotices(link).findLast(({ dueAt }) => dueAt <= nowMs);
  if (!dueNotice || nowMs >= link.expiresAt) return { notice: null, nextDueAt };

  const sendAt = getSendTime(dueNotice, link.quietHours);
  if (sendAt > nowMs) return { notice: null, nextDueAt: sendAt };

  const notice = createExpiryNotice({
    type: dueNotice.type,
    linkId: link.id,
    linkName: link.name,
    expiresAt: link.expiresAt,
    sentAt: nowMs,
    isQuietHours: isWithinQuietHours(link.quietHours, nowMs),
  });
  return { notice, nextDueAt };
}

export function sendExpiryNotices(context: ServerContext): Promise<void> {
  return drainNoticeQueue(context, 'links', async ({ nowMs, claimedUntil, isInBatch }) => {
    const links = await context.database
      .updateTable('links')
      .from('devices')
      .set({ notice_due_at: claimedUntil })
      .whereRef('devices.id', '=', 'links.device_id')
      .where(isInBatch)
      .returning([...SERVER_LINK_COLUMNS, 'links.name', ...RECIPIENT_COLUMNS])
      .execute();

    return links.map((link) => ({ rowId: link.id, recipient: link, ...planNotice(link, nowMs) }));
  });
}
