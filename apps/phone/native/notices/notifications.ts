/** Notices. The system shows them without the app, using the channels and category set up here. */
import { NOTICE_CHANNEL_IDS, REMINDER_CATEGORY } from '@call-link/core/protocol/push.ts';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../../notices/notifications.ts';

const EXTEND_ACTION_ID = 'extend';

async function createAndroidChannels(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(NOTICE_CHANNEL_IDS.audible, {
    name: 'Missed calls and expiring links',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
  await ExpoNotifications.setNotificationChannelAsync(NOTICE_CHANNEL_IDS.silent, {
    name: 'During quiet hours',
    importance: ExpoNotifications.AndroidImportance.LOW,
    sound: null,
    enableVibrate: false,
  });
}

async function createReminderCategory(): Promise<void> {
  await ExpoNotifications.setNotificationCategoryAsync(REMINDER_CATEGORY, [
    {
      identifier: EXTEND_ACTION_ID,
      buttonTitle: 'Extend 30 days',
      options: { opensAppToForeground: true, isAuthenticationRequired: true },
    },
  ]);
}

/** Presents a notice in the foreground as the system would in the background. */
function getForegroundBehavior({
  request,
}: ExpoNotifications.Notification): ExpoNotifications.NotificationBehavior {
  const { content } = request;
  // Only iOS marks the notice itself. On Android its channel keeps it silent.
  const isSilent = 'interruptionLevel' in content && content.interruptionLevel === 'passive';
  return {
    shouldShowList: true,
    shouldShowBanner: !isSilent,
    shouldPlaySound: !isSilent,
    shouldSetBadge: false,
  };
}

/**
 * On Android, the library reports a pushed notice without presenting it while any activity of the
 * app is on screen. That includes the full-screen ring, which a missed call's notice overlaps.
 */
async function presentPushedNotice({ request }: ExpoNotifications.Notification): Promise<void> {
  const { identifier, content, trigger } = request;
  const channelId = trigger && 'remoteMessage' in trigger && trigger.remoteMessage?.data.channelId;
  if (!channelId) return;
  const { title, body, data, categoryIdentifier } = content;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data, ...(categoryIdentifier && { categoryIdentifier }) },
    trigger: { channelId },
  });
}

/** Leaves Android's call and countdown notifications alone: those carry no `linkId`. */
async function dismissNotices(isMatch: (linkId: string) => boolean): Promise<void> {
  for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
    const linkId = request.content.data?.linkId;
    if (typeof linkId === 'string' && isMatch(linkId)) {
      await ExpoNotifications.dismissNotificationAsync(request.identifier);
    }
  }
}

export function createNotifications(): Notifications {
  if (Platform.OS === 'android') {
    void createAndroidChannels();
    ExpoNotifications.addNotificationReceivedListener((notice) => void presentPushedNotice(notice));
  }
  void createReminderCategory();
  ExpoNotifications.setNotificationHandler({
    handleNotification: (notification) => Promise.resolve(getForegroundBehavior(notification)),
  });

  return {
    addListener: (listener) => {
      function handleResponse(response: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        const { identifier, content } = response.notification.request;
        const isExtend = response.actionIdentifier === EXTEND_ACTION_ID;
        // Android keeps a notification on screen after a tap on one of its buttons.
        if (isExtend) void ExpoNotifications.dismissNotificationAsync(identifier);
        listener({ action: isExtend ? 'extend' : 'opened', data: content.data });
      }

      const subscriptions = [
        ExpoNotifications.addNotificationReceivedListener(({ request }) => {
          listener({ action: 'received', data: request.content.data });
        }),
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse),
      ];
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    dismissForLink: (linkId) => dismissNotices((noticeLinkId) => noticeLinkId === linkId),
    dismissAll: () => dismissNotices(() => true),
  };
}
