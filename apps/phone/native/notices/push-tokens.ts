/** Push tokens. iOS has one for notices and one for rings; Android's FCM token carries both. */
import type { ApnsEnvironment } from '@call-link/core/protocol/api.ts';
import { createEmitter } from '@call-link/core/call/emitter.ts';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { addVoIPPushTokenUpdatedListener, getVoIPPushToken } from 'expo-callkit-telecom';
import {
  addPushTokenListener,
  getDevicePushTokenAsync,
  unregisterForNotificationsAsync,
  type DevicePushToken,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushTokenSource } from '../../device/push-tokens.ts';

/** The provisioning profile decides. An App Store or TestFlight build embeds none. */
async function getApnsEnvironment(): Promise<ApnsEnvironment> {
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return environment === 'development' ? 'sandbox' : 'production';
}

export function createPushTokenSource(): PushTokenSource {
  const isIos = Platform.OS === 'ios';
  const changes = createEmitter<void>();
  let pushToken: string | null = null;

  /** The library also reports an unchanged token, after each request. */
  function storePushToken({ data }: DevicePushToken): void {
    if (data === pushToken) return;
    pushToken = data as string;
    changes.emit();
  }

  /** Not awaited: offline, iOS never answers and Android rejects. The next `getTokens` asks again. */
  function requestPushToken(): void {
    getDevicePushTokenAsync().then(storePushToken, () => undefined);
  }

  addPushTokenListener(storePushToken);
  if (isIos) addVoIPPushTokenUpdatedListener(() => changes.emit());
  requestPushToken();

  return {
    getTokens: async () => {
      if (!pushToken) requestPushToken();
      if (!isIos) return { pushToken, voipToken: null, apnsEnvironment: null };
      const apnsEnvironment = await getApnsEnvironment();
      return { pushToken, voipToken: getVoIPPushToken()?.token ?? null, apnsEnvironment };
    },
    renewTokens: async () => {
      // FCM returns its cached token until that is deleted. APNs validates its own at each launch.
      if (!isIos) {
        await unregisterForNotificationsAsync();
        pushToken = null;
      }
      requestPushToken();
    },
    addChangeListener: changes.addListener,
  };
}
