/** The browser's HTTP and WebSockets, which fail while the Offline switch is on. */
import type { OpenSocket } from '@call-link/core/call/webrtc/platform.ts';
import { createSocketOpener } from '@call-link/core/call/webrtc/web-socket.ts';
import type { HttpClient, NetworkMonitor } from '@call-link/phone/api/network.ts';
import { addSwitchListener, switches } from '../system/switches.ts';

export const network: NetworkMonitor = {
  isOnline: () => Promise.resolve(!switches.getState().isOffline),
  addListener: (listener) => addSwitchListener('isOffline', (isOffline) => listener(!isOffline)),
};

export const http: HttpClient = {
  post: async ({ url, headers, body, timeoutMs }) => {
    if (switches.getState().isOffline) throw new Error('The phone is offline');
    const offlineController = new AbortController();
    const removeListener = addSwitchListener('isOffline', () => offlineController.abort());
    try {
      const signal = AbortSignal.any([offlineController.signal, AbortSignal.timeout(timeoutMs)]);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return {
        status: response.status,
        body: await response.text(),
        getHeader: (name) => response.headers.get(name),
      };
    } finally {
      removeListener();
    }
  },
};

const openWebSocket = createSocketOpener(WebSocket);

export const openSocket: OpenSocket = (url, handlers) => {
  if (switches.getState().isOffline) {
    const failureTimer = setTimeout(() => handlers.onClose(), 0);
    return { send: () => undefined, close: () => clearTimeout(failureTimer) };
  }
  const removeListener = addSwitchListener('isOffline', () => socket.close());
  const socket = openWebSocket(url, {
    ...handlers,
    onClose: () => {
      removeListener();
      handlers.onClose();
    },
  });
  return socket;
};
