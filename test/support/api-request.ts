/** The HTTP request that the test device and the test caller share. */
import { API_PREFIX, type ErrorId, type ErrorResponse } from '@call-link/core/protocol/api.ts';

/** An error response. Match it with `rejects.toThrow('link-inactive')`. */
export class ApiRefusal extends Error {
  readonly error: ErrorId;
  readonly status: number;
  readonly retryAfterSec?: number;

  constructor(status: number, response: ErrorResponse) {
    super(`${response.error}: ${response.message}`);
    this.error = response.error;
    this.status = status;
    this.retryAfterSec = response.retryAfterSec;
  }
}

export function postText(
  serverUrl: string,
  route: string,
  body: string,
  headers: Record<string, string> = {},
) {
  return fetch(serverUrl + API_PREFIX + route, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
}

/** Returns the JSON of a successful response, and throws an `ApiRefusal` for any other. */
export async function readApiResponse(response: Response) {
  const json = await response.json();
  if (!response.ok) throw new ApiRefusal(response.status, json);
  return json;
}

let addressCount = 0;

/** Returns a new /64 of the IPv6 documentation range, for `X-Forwarded-For`. */
export function createClientAddress() {
  addressCount += 1;
  return `2001:db8:${(addressCount >>> 16).toString(16)}:${(addressCount & 0xffff).toString(16)}::1`;
}
