/** What each answer of FCM, and of its OAuth endpoint, means for a push. */
import { gaxios } from 'google-auth-library';
import Joi from 'joi';
import type { PushResult } from './push-sender.ts';

export interface FcmResponse {
  statusCode: number;
  retryAfter: string | undefined;
  body: string;
}

interface FcmErrorBody {
  error: { status?: string; details?: { errorCode?: string }[] };
}

// Only codes are read, since FCM's messages can quote the request.
const errorCodeSchema = Joi.string().token().max(64);
const fcmErrorSchema = Joi.object<FcmErrorBody>({
  error: Joi.object({
    status: errorCodeSchema,
    details: Joi.array().items({ errorCode: errorCodeSchema }),
  }).required(),
}).prefs({ allowUnknown: true });
const oauthErrorSchema = Joi.object<{ error: string }>({ error: errorCodeSchema.required() })
  .unknown()
  .required();

/** Returns undefined for a body in another format, such as a gateway's HTML page. */
function parseErrorCode(body: string): string | undefined {
  try {
    const { error } = Joi.attempt(JSON.parse(body), fcmErrorSchema);
    return error.details?.find(({ errorCode }) => errorCode)?.errorCode ?? error.status;
  } catch {
    return undefined;
  }
}

/** `Retry-After` holds a number of seconds or an HTTP date. */
function parseRetryAfterMs(retryAfter: string | undefined, nowMs: number): number | null {
  if (!retryAfter) return null;
  const delayMs = /^\d{1,9}$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - nowMs;
  return delayMs >= 0 ? delayMs : null;
}

function isTransientStatus(statusCode: number): boolean {
  return statusCode === 429 || statusCode >= 500;
}

export function classifyFcmResponse(response: FcmResponse, nowMs: number): PushResult {
  const { statusCode, retryAfter, body } = response;
  if (statusCode === 200) return { status: 'sent' };
  const detail = parseErrorCode(body) ?? `Http${statusCode}`;
  // A 404 without this code means a wrong project or URL, and must not mark every device stale.
  if (detail === 'UNREGISTERED') return { status: 'token-dead', detail, invalidatedAt: null };
  if (isTransientStatus(statusCode)) {
    return { status: 'unavailable', detail, retryAfterMs: parseRetryAfterMs(retryAfter, nowMs) };
  }
  return { status: 'misconfigured', detail };
}

/** Classifies a refused OAuth request, or a failed connection to either endpoint. */
export function classifyFcmError(error: unknown): PushResult {
  const response = error instanceof gaxios.GaxiosError ? error.response : undefined;
  if (!response) return { status: 'unavailable', detail: 'ConnectionFailed', retryAfterMs: null };
  const body = oauthErrorSchema.validate(response.data);
  const detail = `OAuth_${body.error ? `Http${response.status}` : body.value.error}`;
  return isTransientStatus(response.status)
    ? { status: 'unavailable', detail, retryAfterMs: null }
    : { status: 'misconfigured', detail };
}
