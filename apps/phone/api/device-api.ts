/** Sends requests as this device, and keeps the device's registration on the server current. */
import type {
  DevicePlatform,
  DeviceRegistration,
  DeviceRoutes,
  RouteRequest,
  RouteResponse,
} from '@call-link/core/protocol/api.ts';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceStore } from '../device/device-store.ts';
import type { PushTokenSource } from '../device/push-tokens.ts';
import { ApiError, hasErrorId } from './api-error.ts';
import type { SignedClient } from './signed-client.ts';

export interface DeviceApi {
  /** Registers the device again if the server has lost it. Rejects with an `ApiError`. */
  sendRequest: <Route extends keyof DeviceRoutes>(
    route: Route,
    request: RouteRequest<Route>,
  ) => Promise<RouteResponse<Route>>;
  /** Sends a request only if the push tokens or the age answer differ from the registered ones. */
  updateRegistration: () => Promise<void>;
  /** Replaces the push tokens that the server has marked stale. */
  renewRegistration: () => Promise<void>;
}

interface DeviceApiParts {
  os: DevicePlatform;
  client: SignedClient;
  deviceStore: DeviceStore;
  pushTokens: PushTokenSource;
}

export function createDeviceApi({
  os,
  client,
  deviceStore,
  pushTokens,
}: DeviceApiParts): DeviceApi {
  const sendAsCurrentDevice: DeviceApi['sendRequest'] = (route, request) => {
    const signingKeyPair = deviceStore.getSigningKeyPair();
    return client.sendRequest(route, request, signingKeyPair).finally(() => {
      // A response to the deleted device must neither be stored nor register the new one.
      if (deviceStore.getSigningKeyPair() !== signingKeyPair) throw new ApiError('device-replaced');
    });
  };

  async function buildRegistration(): Promise<DeviceRegistration> {
    const tokens = await pushTokens.getTokens();
    const { registration, isAgeConfirmed } = deviceStore.store.getState();
    // The system issues tokens some time after each start. Sending null meanwhile would stop rings.
    return {
      platform: os,
      pushToken: tokens.pushToken ?? registration?.pushToken ?? null,
      voipToken: tokens.voipToken ?? registration?.voipToken ?? null,
      apnsEnvironment: tokens.apnsEnvironment,
      ageConfirmed: isAgeConfirmed,
    };
  }

  async function registerDevice(registration: DeviceRegistration): Promise<void> {
    const { deviceId } = await sendAsCurrentDevice('device/register', registration);
    await deviceStore.updateDevice({ id: deviceId, registration });
  }

  return {
    sendRequest: async (route, request) => {
      try {
        return await sendAsCurrentDevice(route, request);
      } catch (error) {
        if (!hasErrorId(error, 'device-not-registered')) throw error;
        await registerDevice(await buildRegistration());
        return sendAsCurrentDevice(route, request);
      }
    },
    updateRegistration: async () => {
      const registration = await buildRegistration();
      if (shallow(registration, deviceStore.store.getState().registration)) return;
      await registerDevice(registration);
    },
    renewRegistration: async () => {
      await pushTokens.renewTokens();
      await registerDevice(await buildRegistration());
    },
  };
}
