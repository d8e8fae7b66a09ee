/** Keeps a `LocalNoticeScheduler` supplied with the expiry notices of the current links. */
import { listExpiryNotices } from '@call-link/core/links/expiry-notices.ts';
import { isWithinQuietHours } from '@call-link/core/links/quiet-hours.ts';
import { createExpiryNotice } from '@call-link/core/protocol/push.ts';
import type { ServerClock } from '../api/server-clock.ts';
import type { LinkStore } from '../links/link-store.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import { coalesceRuns } from '../state/serial-queue.ts';
import type { LocalNoticeScheduler } from './notifications.ts';

/** iOS keeps at most this many scheduled notifications for an app. */
const MAX_SCHEDULED_NOTICES = 64;

interface LocalNoticeParts {
  clock: ServerClock;
  linkStore: LinkStore;
  reportError: ReportError;
}

export function startLocalNotices(
  scheduler: LocalNoticeScheduler,
  { clock, linkStore, reportError }: LocalNoticeParts,
): void {
  const replaceSchedule = coalesceRuns(() => {
    const nowMs = clock.getServerTime();
    const upcomingNotices = [...linkStore.store.getState().linksById.values()]
      .flatMap((link) => listExpiryNotices(link).map((notice) => ({ ...notice, link })))
      .filter(({ dueAt }) => dueAt > nowMs)
      .sort((first, second) => first.dueAt - second.dueAt)
      .slice(0, MAX_SCHEDULED_NOTICES);

    return scheduler.replaceSchedule(
      upcomingNotices.map(({ type, dueAt, link }) => ({
        dueAt: clock.toDeviceTime(dueAt),
        notice: createExpiryNotice({
          type,
          linkId: link.id,
          linkName: link.name,
          expiresAt: link.expiresAt,
          sentAt: dueAt,
          isQuietHours: isWithinQuietHours(link.quietHours, dueAt),
        }),
      })),
    );
  });

  function updateSchedule(): void {
    replaceSchedule().catch((error) => reportError('local-notice-schedule-failed', error));
  }

  updateSchedule();
  linkStore.store.subscribe(updateSchedule);
  clock.store.subscribe(updateSchedule);
}
