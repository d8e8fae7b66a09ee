/** A caller's attempt, in order: inactive, rate limit, paused, quiet hours, busy, ring. */
import { randomUUID } from 'node:crypto';
import { hashSlug } from '@call-link/core/crypto/link-identity.ts';
import type { RingRequest, RingResponse } from '@call-link/core/protocol/api.ts';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { sql } from 'kysely';
import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { computeKeyedHash } from '../keyed-hash.ts';
import { consumeRateLimit } from '../limits/shared-rate-limit.ts';
import { deliverRing } from '../push/delivery.ts';
import {
  decideAdmission,
  findCallTarget,
  getAttemptBucket,
  type Admission,
  type CallTarget,
} from './admission.ts';
import { endCall } from './end-calls.ts';
import { insertRefusedCall, insertRingingCall, type CallAttempt } from './insert-call.ts';
import { issueToken } from './tokens.ts';

/** Bounds how often one attempt is decided again because its link or line changed meanwhile. */
const MAX_DECISION_COUNT = 5;

/** What the caller is told, and what the owner's record says. Null leaves no record. */
const REFUSALS = {
  paused: { reason: 'unavailable', outcome: null },
  'too-many-records': { reason: 'unavailable', outcome: null },
  quiet: { reason: 'unavailable', outcome: 'blockedDuringQuiet' },
  busy: { reason: 'busy', outcome: 'missed' },
  'stale-device': { reason: 'not-reachable', outcome: 'missed' },
  'no-relay': { reason: 'failed', outcome: 'missed' },
} as const;

async function getCallTarget(context: ServerContext, slug: string): Promise<CallTarget> {
  const target = await findCallTarget(context, hashSlug(slug));
  if (!target) throw new ApiError('link-inactive');
  return target;
}

async function sendRingPush(
  context: ServerContext,
  { callId, target, ringDeadline }: CallAttempt,
  { callerKey, commitment }: RingRequest,
): Promise<void> {
  const { status } = await deliverRing(context, target, {
    type: 'call',
    sessionId: callId,
    linkName: target.name,
    callerKey,
    linkId: target.id,
    commitment,
    deadline: ringDeadline,
  });
  if (status === 'sent') return;
  await endCall(context, callId, {
    reason: status === 'token-dead' ? 'not-reachable' : 'failed',
    // A push whose answer timed out may have reached the phone all the same.
    condition: sql`not has_owner_joined`,
  });
}

/** Returns null if the attempt must be decided again. */
async function startRing(
  context: ServerContext,
  attempt: CallAttempt,
  request: RingRequest,
): Promise<RingResponse | null> {
  const { database, config, relayRegistry, backgroundTasks } = context;
  const relay = relayRegistry.pickRelay();
  if (!relay || !(await insertRingingCall(database, attempt, relay))) return null;

  backgroundTasks.start('ring-push', () => sendRingPush(context, attempt, request));
  return {
    result: 'admitted',
    roomId: attempt.callId,
    token: issueToken(config.secret, attempt.callId, 'caller'),
    followUpToken: issueToken(config.secret, attempt.callId, 'follow-up'),
  };
}

/** Returns null if the attempt must be decided again. */
async function refuseAttempt(
  { database, config }: ServerContext,
  attempt: CallAttempt,
  admission: Exclude<Admission, 'ring'>,
): Promise<RingResponse | null> {
  const { reason, outcome } = REFUSALS[admission];
  if (!outcome) return { result: 'refused', reason, followUpToken: null };
  if (!(await insertRefusedCall(database, attempt, { reason, outcome }))) return null;
  const followUpToken = issueToken(config.secret, attempt.callId, 'follow-up');
  return { result: 'refused', reason, followUpToken };
}

export async function ringLink(
  context: ServerContext,
  request: RingRequest,
  address: string,
): Promise<RingResponse> {
  const { database, clock, config, metrics } = context;
  let target = await getCallTarget(context, request.slug);
  // With the device's id in it, one caller's fingerprints cannot be matched across owners.
  const callerFingerprint = computeKeyedHash(config.secret, 'fingerprint', [
    target.device_id,
    address,
  ]);
  await consumeRateLimit(context, database, getAttemptBucket(target.id, callerFingerprint));

  for (let decisionCount = 0; decisionCount < MAX_DECISION_COUNT; decisionCount += 1) {
    const admission = decideAdmission(context, target);
    const startedAt = clock.now();
    const ringDeadline = startedAt + RING_TIMEOUT_MS;
    const attempt = {
      callId: randomUUID(),
      target,
      callerFingerprint,
      callerKey: request.callerKey,
      startedAt,
      ringDeadline,
    };
    const response =
      admission === 'ring'
        ? await startRing(context, attempt, request)
        : await refuseAttempt(context, attempt, admission);
    if (response) {
      metrics.callAttempts.inc({ result: admission });
      return response;
    }
    target = await getCallTarget(context, request.slug);
  }
  throw new ApiError('service-unavailable');
}
