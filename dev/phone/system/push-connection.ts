/** The operating system's connection to the push service. It stays open while the app is killed. */
import { createStore } from 'zustand/vanilla';
import {
  formatSubscriptionQuery,
  getPhoneId,
  type PushDelivery,
  type PushPayload,
} from '../../push-protocol.ts';
import { config } from '../config.ts';
import { deliverNotice } from '../stand-ins/notifications.ts';
import { getIssuedTokens } from '../stand-ins/push-tokens.ts';
import { reportIncomingCall } from '../stand-ins/system-calls.ts';
import { appProcess } from './app-process.ts';
import { addSwitchListener, switches } from './switches.ts';

const RECONNECT_DELAY_MS = 1_000;

export const pushConnection = createStore(() => ({ isConnected: false }));

let activeSocket: WebSocket | null = null;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

function handlePush(payload: PushPayload): void {
  if (payload.type === 'notice') {
    deliverNotice(payload.notice);
    return;
  }
  // As on a phone, the system rings first, and only then starts a killed app.
  reportIncomingCall(payload.incomingCall);
  switches.setState({ isAppKilled: false });
}

function disconnect(): void {
  clearTimeout(reconnectTimer);
  activeSocket?.close();
  activeSocket = null;
  pushConnection.setState({ isConnected: false });
}

function reconnect(): void {
  disconnect();
  const { isOffline, isPushTokenRefused } = switches.getState();
  if (isOffline) return;

  const query = formatSubscriptionQuery({
    phoneId: getPhoneId(getIssuedTokens().pushToken),
    isTokenRefused: isPushTokenRefused,
  });
  const socket = new WebSocket(`${config.pushServiceUrl}/?${query}`);
  activeSocket = socket;
  socket.onopen = () => pushConnection.setState({ isConnected: true });
  socket.onmessage = (event: MessageEvent<string>) => {
    const delivery = JSON.parse(event.data) as PushDelivery;
    socket.send(delivery.id);
    handlePush(delivery.payload);
  };
  socket.onclose = () => {
    if (socket !== activeSocket) return;
    disconnect();
    reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
  };
}

export function connectToPushService(): void {
  addSwitchListener('isOffline', reconnect);
  addSwitchListener('isPushTokenRefused', reconnect);
  // A push that arrives during the reload stays unacknowledged, so the next page receives it.
  appProcess.subscribe(({ status }) => {
    if (status === 'stopping') disconnect();
  });
  reconnect();
}
