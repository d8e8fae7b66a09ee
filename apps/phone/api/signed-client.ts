/** Signs a request, validates its response, and corrects the clock from it. */
import type { KeyPair } from '@call-link/core/crypto/link-identity.ts';
import { signRequest } from '@call-link/core/crypto/signed-request.ts';
import { errorResponseSchema, RESPONSE_SCHEMAS } from '@call-link/core/protocol/api-schemas.ts';
import {
  API_PREFIX,
  SERVER_TIME_HEADER,
  type DeviceRoutes,
  type RouteRequest,
  type RouteResponse,
} from '@call-link/core/protocol/api.ts';
import { parseServerData } from '../state/validation.ts';
import { ApiError, hasErrorId } from './api-error.ts';
import type { HttpClient, HttpResponse } from './network.ts';
import type { AdjustableServerClock } from './server-clock.ts';

const REQUEST_TIMEOUT_MS = 10_000;

export interface SignedClient {
  /** Rejects with an `ApiError`. */
  sendRequest: <Route extends keyof DeviceRoutes>(
    route: Route,
    request: RouteRequest<Route>,
    signingKeyPair: KeyPair,
  ) => Promise<RouteResponse<Route>>;
}

interface SignedClientParts {
  http: HttpClient;
  serverUrl: string;
  clock: AdjustableServerClock;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function toApiError(response: HttpResponse): ApiError {
  const errorBody = parseServerData(errorResponseSchema, parseJson(response.body));
  if (errorBody) return new ApiError(errorBody.error, errorBody.retryAfterSec);
  // A reverse proxy answers with its own error page while the server is down.
  return new ApiError(response.status >= 500 ? 'service-unavailable' : 'invalid-response');
}

export function createSignedClient({ http, serverUrl, clock }: SignedClientParts): SignedClient {
  const { host } = new URL(serverUrl);
  // Most syncs repeat the previous response, and validating 200 links takes several frames.
  const lastResponsesByRoute = new Map<string, { body: string; value: unknown }>();

  async function postSigned(path: string, body: string, keyPair: KeyPair): Promise<string> {
    const content = { host, method: 'POST', path, body };
    const headers = {
      authorization: signRequest(content, keyPair, clock.getServerTime()),
      'content-type': 'application/json',
    };
    const sentAt = Date.now();
    const response = await http
      .post({ url: serverUrl + path, headers, body, timeoutMs: REQUEST_TIMEOUT_MS })
      .catch(() => Promise.reject(new ApiError('network-error')));

    const serverTimeMs = Number(response.getHeader(SERVER_TIME_HEADER));
    if (Number.isFinite(serverTimeMs) && serverTimeMs > 0) {
      clock.applySample({ serverTimeMs, sentAt, receivedAt: Date.now() });
    }
    if (response.status !== 200) throw toApiError(response);
    return response.body;
  }

  function parseResponse<Route extends keyof DeviceRoutes>(
    route: Route,
    body: string,
  ): RouteResponse<Route> {
    const lastResponse = lastResponsesByRoute.get(route);
    if (lastResponse?.body === body) return lastResponse.value as RouteResponse<Route>;

    const value = parseServerData<RouteResponse<Route>>(RESPONSE_SCHEMAS[route], parseJson(body));
    if (!value) throw new ApiError('invalid-response');
    lastResponsesByRoute.set(route, { body, value });
    return value;
  }

  return {
    sendRequest: async (route, request, signingKeyPair) => {
      const sendAttempt = (): Promise<string> =>
        postSigned(API_PREFIX + route, JSON.stringify(request), signingKeyPair);
      const body = await sendAttempt().catch((error: unknown) => {
        // The refusal has corrected the clock, so the second signature carries the right time.
        if (hasErrorId(error, 'clock-skew')) return sendAttempt();
        throw error;
      });
      return parseResponse(route, body);
    },
  };
}
