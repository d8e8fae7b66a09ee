/** The joi schemas of `api.ts`. The server validates requests, and the phone validates responses. */
import Joi from 'joi';
import { SLUG_LENGTH } from '../links/address.ts';
import { PRESETS } from '../links/presets.ts';
import {
  ERROR_IDS,
  REPORT_REASONS,
  SYNC_PAGE_SIZE,
  TEST_RING_STATUSES,
  UNANSWERED_OUTCOMES,
  type DeviceRoutes,
  type ErrorResponse,
  type JoinCallResponse,
  type ReplyWindow,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  type ServerLink,
} from './api.ts';
import {
  bytes32Schema,
  counterSchema,
  lifetimeSchema,
  linkNameSchema,
  quietHoursSchema,
  timestampSchema,
  tokenSchema,
  uuidSchema,
} from './field-schemas.ts';
import { NOTES, REPLIES } from './follow-up.ts';
import { ROOM_END_REASONS } from './signalling.ts';

// An APNs token becomes part of a URL path, so path separators and dots are excluded.
const pushTokenSchema = Joi.string()
  .max(512)
  .pattern(/^[\w:-]+$/, 'push token')
  .allow(null);

const acknowledgementKeys = { callId: uuidSchema, revision: counterSchema };

/** Validate with `STRICT_VALIDATION`. */
export const REQUEST_SCHEMAS: { [Name in RouteName]: Joi.Schema<RouteRequest<Name>> } = {
  'device/register': Joi.object({
    platform: Joi.valid('ios', 'android'),
    pushToken: pushTokenSchema,
    voipToken: pushTokenSchema,
    apnsEnvironment: Joi.when('platform', {
      is: 'ios',
      then: Joi.valid('sandbox', 'production'),
      otherwise: Joi.valid(null),
    }),
    ageConfirmed: Joi.boolean(),
  }),
  'device/delete': Joi.object({}),
  'device/sync': Joi.object({
    acknowledged: Joi.array().max(SYNC_PAGE_SIZE).items(Joi.object(acknowledgementKeys).optional()),
  }),
  'test-ring/schedule': Joi.object({}),
  'test-ring/get': Joi.object({ testRingId: uuidSchema }),
  'links/create': Joi.object({
    linkId: uuidSchema,
    slugHash: bytes32Schema,
    name: linkNameSchema,
    preset: Joi.valid(...PRESETS),
    lifetimeSec: lifetimeSchema,
    quietHours: quietHoursSchema,
    paused: Joi.boolean().optional(),
  }),
  'links/update': Joi.object<RouteRequest<'links/update'>>({
    linkId: uuidSchema,
    paused: Joi.boolean().optional(),
    lifetimeSec: lifetimeSchema.optional(),
    quietHours: quietHoursSchema.optional(),
  }).or('paused', 'lifetimeSec', 'quietHours'),
  'links/delete': Joi.object({
    linkId: uuidSchema,
    slugHash: bytes32Schema,
    report: Joi.object({
      reason: Joi.valid(...REPORT_REASONS),
      callerFingerprint: tokenSchema.allow(null),
    }).allow(null),
  }),
  'calls/join': Joi.object({ callId: uuidSchema }),
  'replies/get': Joi.object({ callId: uuidSchema }),
  'replies/send': Joi.object({ callId: uuidSchema, reply: Joi.valid(...REPLIES) }),
  'calls/ring': Joi.object({
    slug: Joi.string().length(SLUG_LENGTH).alphanum(),
    callerKey: bytes32Schema,
    commitment: bytes32Schema,
  }),
  'follow-up/send-note': Joi.object({ token: tokenSchema, note: Joi.valid(...NOTES) }),
  'follow-up/poll': Joi.object({ token: tokenSchema }),
  'follow-up/leave': Joi.object({ token: tokenSchema }),
};

const serverLinkSchema = Joi.object<ServerLink, true>({
  id: uuidSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  paused: Joi.boolean(),
  quietHours: quietHoursSchema,
});

const unansweredCallSchema = Joi.object({
  ...acknowledgementKeys,
  linkId: uuidSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  outcome: Joi.valid(...UNANSWERED_OUTCOMES),
  callerFingerprint: tokenSchema,
  note: Joi.valid(...NOTES, null),
});

const replyWindowSchema = Joi.object<ReplyWindow>({
  expiresAt: timestampSchema,
  isPageOpen: Joi.boolean(),
  allowedReplies: Joi.array().items(Joi.valid(...REPLIES).optional()),
  reply: Joi.valid(...REPLIES, null),
});

/** Validate with `TOLERANT_VALIDATION`. */
export const RESPONSE_SCHEMAS: { [Name in keyof DeviceRoutes]: Joi.Schema<RouteResponse<Name>> } = {
  'device/register': Joi.object({ deviceId: uuidSchema }),
  'device/delete': Joi.object({}),
  'device/sync': Joi.object({
    isPushStale: Joi.boolean(),
    links: Joi.array().items(serverLinkSchema.optional()),
    calls: Joi.array().items(unansweredCallSchema.optional()),
  }),
  'test-ring/schedule': Joi.object({ testRingId: uuidSchema }),
  'test-ring/get': Joi.object({ status: Joi.valid(...TEST_RING_STATUSES) }),
  'links/create': serverLinkSchema,
  'links/update': serverLinkSchema,
  'links/delete': Joi.object({}),
  'calls/join': Joi.alternatives<JoinCallResponse>(
    Joi.object({
      result: Joi.valid('admitted'),
      callerFingerprint: tokenSchema,
      roomId: uuidSchema,
      token: tokenSchema,
    }),
    Joi.object({
      result: Joi.valid('ended'),
      callerFingerprint: tokenSchema,
      reason: Joi.valid(...ROOM_END_REASONS),
    }),
  ),
  'replies/get': replyWindowSchema,
  'replies/send': replyWindowSchema,
};

export const errorResponseSchema = Joi.object<ErrorResponse>({
  error: Joi.valid(...ERROR_IDS),
  message: Joi.string(),
  retryAfterSec: Joi.number().integer().min(0).optional(),
});
