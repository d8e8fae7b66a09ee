/** Schedules expiry notices on the phone itself, in the shape that the server's pushes have. */
import {
  NOTICE_CHANNEL_IDS,
  REMINDER_CATEGORY,
  type Notice,
} from '@call-link/core/protocol/push.ts';
import {
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import type { LocalNoticeScheduler } from './local-notices.ts';

async function scheduleNotice(notice: Notice, dueAt: number): Promise<void> {
  await scheduleNotificationAsync({
    content: {
      title: notice.title,
      body: notice.body,
      data: { ...notice.data },
      sound: !notice.isSilent,
      interruptionLevel: notice.isSilent ? 'passive' : 'active',
      ...(notice.data.type === 'reminder' && { categoryIdentifier: REMINDER_CATEGORY }),
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: dueAt,
      channelId: notice.isSilent ? NOTICE_CHANNEL_IDS.silent : NOTICE_CHANNEL_IDS.audible,
    },
  });
}

export const localNoticeScheduler: LocalNoticeScheduler = {
  replaceSchedule: async (entries) => {
    await cancelAllScheduledNotificationsAsync();
    await Promise.all(entries.map(({ notice, dueAt }) => scheduleNotice(notice, dueAt)));
  },
};
