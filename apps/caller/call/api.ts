/** The caller's requests to the link server, which is also the page's origin. */
import {
  API_PREFIX,
  type CallerRoutes,
  type ErrorResponse,
  type RouteRequest,
  type RouteResponse,
} from '@call-link/core/protocol/api.ts';
import { JOIN_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';

export type ApiResult<Body> = { error: null; body: Body } | Omit<ErrorResponse, 'message'>;

/** Never rejects: a network failure, a timeout or a proxy's error page is `service-unavailable`. */
export async function sendRequest<Name extends keyof CallerRoutes>(
  name: Name,
  request: RouteRequest<Name>,
): Promise<ApiResult<RouteResponse<Name>>> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), JOIN_TIMEOUT_MS);
  try {
    const response = await fetch(API_PREFIX + name, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
      signal: abortController.signal,
      // This request has to outlive the page that sends it.
      keepalive: name === 'follow-up/leave',
    });
    const body: unknown = await response.json();
    if (response.ok) return { error: null, body: body as RouteResponse<Name> };
    return { error: 'service-unavailable', ...(body as Partial<ErrorResponse>) };
  } catch {
    return { error: 'service-unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
