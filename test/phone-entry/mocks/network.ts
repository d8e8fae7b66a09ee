/** The phone's network stack. It routes the app's https origin to the test server on loopback. */
import { request as sendHttpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import type * as ExpoNetwork from 'expo-network';
import type * as SslPinning from 'react-native-ssl-public-key-pinning';
import { WebSocket as NodeWebSocket } from 'ws';
import { createNativeEvent, type AppProcess } from './app-process.ts';

export function createNetworkMock(
  process: AppProcess,
  origins: { public: string; loopback?: string },
) {
  const stateChanged = createNativeEvent<ExpoNetwork.NetworkState>();
  /** The requests that the server has answered, with the pins in force when each was sent. */
  const requests: { path: string; body: string; pinning: SslPinning.PinningOptions | null }[] = [];
  let pinning: SslPinning.PinningOptions | null = null;

  function getPath(url: string) {
    const httpUrl = url.replace(/^ws/, 'http');
    if (!httpUrl.startsWith(`${origins.public}/`)) throw new Error(`Unexpected request to ${url}`);
    return httpUrl.slice(origins.public.length);
  }

  class MockXmlHttpRequest implements Partial<XMLHttpRequest> {
    status = 0;
    responseText = '';
    onload = () => {};
    onerror = () => {};
    private path = '';
    private requestHeaders: Record<string, string> = {};
    private responseHeaders: Record<string, string | string[] | undefined> = {};

    open(_method: string, url: string) {
      this.path = getPath(url);
    }

    setRequestHeader(name: string, value: string) {
      this.requestHeaders[name] = value;
    }

    getResponseHeader(name: string) {
      return this.responseHeaders[name.toLowerCase()]?.toString() ?? null;
    }

    send(body: string) {
      const request = { path: this.path, body, pinning };
      if (!origins.loopback) return;
      const options = { method: 'POST', headers: this.requestHeaders, agent: false };
      sendHttpRequest(origins.loopback + this.path, options, async (response) => {
        this.status = response.statusCode ?? 0;
        this.responseHeaders = response.headers;
        this.responseText = await text(response);
        requests.push(request);
        if (!process.signal.aborted) this.onload();
      })
        .on('error', () => process.signal.aborted || this.onerror())
        .end(body);
    }
  }

  class MockWebSocket extends NodeWebSocket {
    constructor(url: string) {
      super(origins.loopback + getPath(url));
      process.signal.addEventListener('abort', () => {
        this.removeAllListeners().on('error', () => {});
        this.terminate();
      });
    }
  }

  const pinningLibrary: Partial<typeof SslPinning> = {
    initializeSslPinning: async (options) => {
      pinning = options;
    },
  };
  const networkLibrary: Partial<typeof ExpoNetwork> = {
    getNetworkStateAsync: async () => ({
      isConnected: true,
      type: 'WIFI' as ExpoNetwork.NetworkStateType,
    }),
    addNetworkStateListener: stateChanged.createAddListener(process),
  };

  return {
    requests,
    emitState: stateChanged.emit,
    globals: { XMLHttpRequest: MockXmlHttpRequest, WebSocket: MockWebSocket },
    pinningLibrary,
    networkLibrary,
  };
}
