import type { ErrorId, ErrorResponse } from '@call-link/core/protocol/api.ts';

const ERRORS: Record<ErrorId, { statusCode: number; message: string }> = {
  'invalid-request': { statusCode: 400, message: 'The request is malformed.' },
  'body-too-large': { statusCode: 413, message: 'The request body is too large.' },
  'route-not-found': { statusCode: 404, message: 'No route has this method and path.' },
  'invalid-signature': { statusCode: 401, message: 'The signature is missing or invalid.' },
  'clock-skew': { statusCode: 401, message: 'The signed time is too far from the server time.' },
  'replayed-request': { statusCode: 401, message: 'The nonce has been used before.' },
  'device-not-registered': { statusCode: 401, message: 'This device is not registered.' },
  'age-not-confirmed': { statusCode: 403, message: 'You must be 18 or older to create links.' },
  'link-inactive': { statusCode: 404, message: 'This link is no longer active.' },
  'too-many-links': { statusCode: 409, message: 'You have too many links. Delete one first.' },
  'call-not-found': { statusCode: 404, message: 'This device has no such call.' },
  'line-busy': { statusCode: 409, message: 'This device is in a call.' },
  'invalid-token': { statusCode: 401, message: 'The token is invalid.' },
  'follow-up-closed': { statusCode: 410, message: 'The time for notes and replies has passed.' },
  'note-already-sent': { statusCode: 409, message: 'This call already has a note.' },
  'reply-not-allowed': { statusCode: 409, message: 'This reply cannot be sent right now.' },
  'rate-limited': { statusCode: 429, message: 'Too many tries. Try again later.' },
  'service-unavailable': { statusCode: 503, message: 'The service is unavailable. Try again.' },
  'internal-error': { statusCode: 500, message: 'The server failed to handle the request.' },
};

/** A refusal. A route throws it, and the error handler sends it to the client. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly statusCode: number;
  readonly response: ErrorResponse;

  constructor(id: ErrorId, details: { message?: string; retryAfterSec?: number } = {}) {
    super(id);
    this.statusCode = ERRORS[id].statusCode;
    this.response = { error: id, message: ERRORS[id].message, ...details };
  }
}
