import { isWithinQuietHours } from '@call-link/core/links/quiet-hours.ts';
import { createMissedNotice } from '@call-link/core/protocol/push.ts';
import type { ServerContext } from '../context.ts';
import { RECIPIENT_COLUMNS } from '../push/delivery.ts';
import { drainNoticeQueue } from './notice-queue.ts';

/** Ends the retries. The record still reaches the phone with its next sync. */
const MAX_NOTICE_AGE_MS = 24 * 60 * 60_000;

/** Sends the "Missed call" notices that are due, each with the caller's note if there is one. */
export function sendMissedNotices(context: ServerContext): Promise<void> {
  return drainNoticeQueue(context, 'calls', async ({ nowMs, claimedUntil, isInBatch }) => {
    const calls = await context.database
      .updateTable('calls')
      .from('links')
      .innerJoin('devices', 'devices.id', 'links.device_id')
      .set({ notice_due_at: claimedUntil })
      .whereRef('links.id', '=', 'calls.link_id')
      .where(isInBatch)
      .returning(['calls.id', 'calls.link_id', 'calls.created_at', 'calls.outcome', 'calls.note'])
      .returning(['links.name', 'links.quiet_hours', ...RECIPIENT_COLUMNS])
      .execute();

    return calls.map((call) => {
      const notice = createMissedNotice({
        callId: call.id,
        linkId: call.link_id,
        linkName: call.name,
        missedAt: call.created_at,
        note: call.note,
        isQuietHours:
          call.outcome === 'blockedDuringQuiet' || isWithinQuietHours(call.quiet_hours, nowMs),
      });
      const isOutOfDate = nowMs - call.created_at > MAX_NOTICE_AGE_MS;
      return {
        rowId: call.id,
        recipient: call,
        notice: isOutOfDate ? null : notice,
        nextDueAt: null,
      };
    });
  });
}
