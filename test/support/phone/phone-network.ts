/** The phone's HTTP client and sockets, which reach a real server unless the phone is offline. */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { SocketHandlers } from '@call-link/core/call/webrtc/platform.ts';
import { createSocketOpener } from '@call-link/core/call/webrtc/web-socket.ts';
import { API_PREFIX } from '@call-link/core/protocol/api.ts';
import type { HttpRequest } from '@call-link/phone/api/network.ts';
import { WebSocket } from 'ws';
import { createClientAddress } from '../api-request.ts';
import type { AppProcess } from './app-process.ts';

const openWebSocket = createSocketOpener(WebSocket);

export function createPhoneNetwork() {
  const changes = createEmitter<boolean>();
  const address = createClientAddress();
  let isOnline = true;

  async function postRequest({ url, headers, body }: HttpRequest) {
    if (!isOnline) throw new Error('The phone is offline');
    const response = await fetch(url, {
      method: 'POST',
      headers: { ...headers, 'x-forwarded-for': address },
      body,
    });
    return {
      status: response.status,
      body: await response.text(),
      getHeader: (name: string) => response.headers.get(name),
    };
  }

  return {
    isOnline: () => isOnline,
    setOnline: (value: boolean) => {
      isOnline = value;
      changes.emit(value);
    },
    createPlatformParts: (appProcess: AppProcess) => ({
      network: { isOnline: async () => isOnline, addListener: appProcess.wrapEmitter(changes) },
      http: {
        post: (request: HttpRequest) =>
          appProcess.runOperation(
            { name: `http ${request.url.split(API_PREFIX)[1]}`, parameters: [request] },
            () => postRequest(request),
          ),
      },
      openSocket: (url: string, handlers: SocketHandlers) => {
        if (!isOnline || !appProcess.isAlive()) return { send: () => {}, close: () => {} };
        const socket = openWebSocket(url, handlers);
        appProcess.addCleanup(() => socket.close());
        return socket;
      },
    }),
  };
}
