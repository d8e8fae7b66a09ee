/** Keeps a `LocalNoticeScheduler` supplied with the expiry notices of the current links. */
import { getSendTime, listExpiryNotices } from '@call-link/core/links/expiry-notices.ts';
import { isWithinQuietHours } from '@call-link/core/links/quiet-hours.ts';
import { createExpiryNotice, type Notice } from '@call-link/core/protocol/push.ts';
import type { LocalNoticeParts, LocalNotices } from '@call-link/phone/notices/local-notices.ts';
import { coalesceRuns } from '@call-link/phone/state/serial-queue.ts';

/** iOS keeps at most this many scheduled notifications for an app. */
const MAX_SCHEDULED_NOTICES = 64;

export interface LocalNoticeScheduler {
  /** Replaces all scheduled notices. `dueAt` is on the phone's clock. */
  replaceSchedule(entries: { notice: Notice; dueAt: number }[]): Promise<void>;
}

function startLocalNotices(
  scheduler: LocalNoticeScheduler,
  { clock, linkStore, reportError }: LocalNoticeParts,
): void {
  const replaceSchedule = coalesceRuns(() => {
    const nowMs = clock.getServerTime();
    const upcomingNotices = [...linkStore.store.getState().linksById.values()]
      .flatMap((link) =>
        listExpiryNotices(link).map((notice) => ({
          type: notice.type,
          dueAt: getSendTime(notice, link.quietHours),
          link,
        })),
      )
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

export function createLocalNotices(scheduler: LocalNoticeScheduler): LocalNotices {
  return { startScheduling: (parts) => startLocalNotices(scheduler, parts) };
}
