/** The API client. It uses XMLHttpRequest, because the pinning library does not cover Expo's `fetch`. */
import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';
import type { HttpClient, HttpRequest, HttpResponse } from '../../api/network.ts';
import type { LinkServerSettings } from '../../config/build-settings.ts';

function sendRequest({ url, headers, body, timeoutMs }: HttpRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.timeout = timeoutMs;
    // React Native sends and stores cookies by default.
    request.withCredentials = false;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        getHeader: (name) => request.getResponseHeader(name),
      });
    request.onerror = () => reject(new Error('The request failed: network error or pin mismatch'));
    request.ontimeout = () => reject(new Error(`The request timed out after ${timeoutMs} ms`));
    request.send(body);
  });
}

async function enablePinning({ url, pins }: LinkServerSettings): Promise<void> {
  // Only a development build can be configured without pins.
  if (pins.length === 0) return;
  await initializeSslPinning({ [new URL(url).hostname]: { publicKeyHashes: pins } });
}

export function createPinnedHttpClient(linkServer: LinkServerSettings): HttpClient {
  const pinning = enablePinning(linkServer);
  return {
    post: async (request) => {
      await pinning;
      return sendRequest(request);
    },
  };
}
