/** The notification center, and the push tokens of expo-notifications and the call library. */
import { randomBytes, randomUUID } from 'node:crypto';
import type { Notice } from '@call-link/core/protocol/push.ts';
import type * as Calls from 'expo-callkit-telecom';
import type * as Expo from 'expo-notifications';
import { createNativeEvent, type AppProcess } from './app-process.ts';

const ANDROID_IMPORTANCE: Partial<typeof Expo.AndroidImportance> = { LOW: 4, HIGH: 6 };
const TRIGGER_TYPES = { DATE: 'date' satisfies `${Expo.SchedulableTriggerInputTypes.DATE}` };
const createToken = () => randomBytes(32).toString('hex');

export function createNotificationsMock() {
  const events = {
    received: createNativeEvent<Expo.Notification>(),
    responded: createNativeEvent<Expo.NotificationResponse>(),
    pushToken: createNativeEvent<Expo.DevicePushToken>(),
    voipToken: createNativeEvent<Calls.VoIPPushTokenUpdatedEvent>(),
  };
  const state = {
    pushToken: createToken(),
    voipToken: createToken(),
    permission: { status: 'granted', granted: true, canAskAgain: true },
    channels: {} as Record<string, Expo.NotificationChannelInput>,
    categories: {} as Record<string, Expo.NotificationAction[]>,
    presented: [] as Expo.Notification[],
    /** Local notifications. A trigger without a date presents one at once. */
    scheduled: [] as Expo.NotificationRequestInput[],
  };
  let lastResponse: Expo.NotificationResponse | null = null;

  function presentNotice({ title, body, data }: Notice) {
    const content = {
      title,
      body,
      data: { ...data },
      subtitle: null,
      sound: null,
      categoryIdentifier: null,
    };
    const notification: Expo.Notification = {
      date: Date.now(),
      request: { identifier: randomUUID(), content, trigger: null },
    };
    state.presented.push(notification);
    events.received.emit(notification);
    return notification;
  }

  /** Android only. The library tells JavaScript of the message, and does not present it. */
  function receiveDataMessageInForeground(data: Record<string, string>) {
    const content = {
      title: data.title ?? null,
      body: data.message ?? null,
      data: JSON.parse(data.body ?? '{}'),
      subtitle: null,
      sound: null,
      categoryIdentifier: data.categoryId ?? null,
    };
    const remoteMessage = { data } as Expo.FirebaseRemoteMessage;
    events.received.emit({
      date: Date.now(),
      request: {
        identifier: data.tag ?? randomUUID(),
        content,
        trigger: { type: 'push', remoteMessage },
      },
    });
  }

  function pressNotification(
    notification: Expo.Notification,
    actionIdentifier: string = 'expo.modules.notifications.actions.DEFAULT' satisfies typeof Expo.DEFAULT_ACTION_IDENTIFIER,
  ) {
    lastResponse = { notification, actionIdentifier };
    events.responded.emit(lastResponse);
  }

  function rotatePushToken(os: AppProcess['os']) {
    state.pushToken = createToken();
    events.pushToken.emit({ type: os, data: state.pushToken });
  }

  function rotateVoipToken() {
    state.voipToken = createToken();
    const meta = { flushed: false, timestamp: new Date().toISOString() };
    events.voipToken.emit({ type: 'APNS_VOIP', token: state.voipToken, meta });
  }

  function createLibrary(process: AppProcess): Partial<typeof Expo> {
    const getPermission = async () => state.permission as Expo.NotificationPermissionsStatus;
    return {
      AndroidImportance: ANDROID_IMPORTANCE as typeof Expo.AndroidImportance,
      SchedulableTriggerInputTypes: TRIGGER_TYPES as typeof Expo.SchedulableTriggerInputTypes,
      addNotificationReceivedListener: events.received.createAddListener(process),
      addNotificationResponseReceivedListener: events.responded.createAddListener(process),
      addPushTokenListener: events.pushToken.createAddListener(process),
      getDevicePushTokenAsync: async () => {
        const token = { type: process.os, data: state.pushToken };
        events.pushToken.emit(token);
        return token;
      },
      unregisterForNotificationsAsync: async () => {
        state.pushToken = createToken();
      },
      getPermissionsAsync: getPermission,
      requestPermissionsAsync: getPermission,
      setNotificationHandler: () => {},
      setNotificationChannelAsync: async (id, channel) => {
        state.channels[id] = channel;
        return null;
      },
      setNotificationCategoryAsync: async (identifier, actions) => {
        state.categories[identifier] = actions;
        return { identifier, actions };
      },
      scheduleNotificationAsync: async (request) => {
        state.scheduled.push(request);
        return request.identifier ?? randomUUID();
      },
      cancelAllScheduledNotificationsAsync: async () => {
        state.scheduled = [];
      },
      getLastNotificationResponse: () => lastResponse,
      clearLastNotificationResponse: () => {
        lastResponse = null;
      },
      getPresentedNotificationsAsync: async () => state.presented,
      dismissNotificationAsync: async (identifier) => {
        state.presented = state.presented.filter(
          ({ request }) => request.identifier !== identifier,
        );
      },
    };
  }

  function createVoipLibrary(process: AppProcess): Partial<typeof Calls> {
    return {
      getVoIPPushToken: () => ({ type: 'APNS_VOIP', token: state.voipToken }),
      addVoIPPushTokenUpdatedListener: events.voipToken.createAddListener(process),
    };
  }

  return {
    state,
    presentNotice,
    receiveDataMessageInForeground,
    pressNotification,
    rotatePushToken,
    rotateVoipToken,
    createLibrary,
    createVoipLibrary,
  };
}
