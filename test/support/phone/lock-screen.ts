/** Stands in for the notification centre and for ActivityKit. Both outlive the app's process. */
import { randomUUID } from 'node:crypto';
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { Notice } from '@call-link/core/protocol/push.ts';
import type { LiveActivityContent } from '@call-link/phone/live-activity/live-activities.ts';
import type { NotificationEvent } from '@call-link/phone/notices/notifications.ts';
import type { AppProcess } from './app-process.ts';

export function createLockScreen(isAppInForeground: () => boolean) {
  const notificationEvents = createEmitter<NotificationEvent>();
  const noticesByCollapseId = new Map<string, Notice>();
  const activitiesById = new Map<string, LiveActivityContent>();

  function dismissForLink(linkId: string) {
    for (const [collapseId, notice] of noticesByCollapseId) {
      if (notice.data.linkId === linkId) noticesByCollapseId.delete(collapseId);
    }
  }

  function startActivity(content: LiveActivityContent) {
    if (!isAppInForeground()) throw new Error('An activity can only start in the foreground');
    const activityId = randomUUID();
    activitiesById.set(activityId, content);
    return activityId;
  }

  return {
    activitiesById,
    listActivities: () => [...activitiesById.values()],
    listNotices: () => [...noticesByCollapseId.values()],
    emitNotificationEvent: notificationEvents.emit,
    showNotice: (notice: Notice) => {
      noticesByCollapseId.set(notice.collapseId, notice);
      if (isAppInForeground()) notificationEvents.emit({ action: 'received', data: notice.data });
    },
    createPlatformParts: (appProcess: AppProcess, launchEvent?: NotificationEvent) => ({
      notifications: {
        addListener: (listener: (event: NotificationEvent) => void) => {
          if (launchEvent) listener(launchEvent);
          return appProcess.wrapEmitter(notificationEvents)(listener);
        },
        ...appProcess.wrapMethods('notifications', {
          dismissForLink,
          dismissAll: () => noticesByCollapseId.clear(),
        }),
      },
      liveActivities: appProcess.wrapMethods('liveActivities', {
        listIds: () => [...activitiesById.keys()],
        start: startActivity,
        update: (id: string, content: LiveActivityContent) => void activitiesById.set(id, content),
        end: (id: string) => void activitiesById.delete(id),
      }),
    }),
  };
}
