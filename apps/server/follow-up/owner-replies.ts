/** The owner's side of the follow-up: a fixed reply, while the caller's page is still open. */
import type { ReplyWindow, RouteRequest } from '@call-link/core/protocol/api.ts';
import {
  FOLLOW_UP_POLL_INTERVAL_MS,
  FOLLOW_UP_WINDOW_MS,
  REPLIES,
} from '@call-link/core/protocol/follow-up.ts';
import { decideAdmission, findCallTarget, getAttemptBucket } from '../calls/admission.ts';
import type { ServerContext } from '../context.ts';
import type { DeviceRow } from '../database/tables.ts';
import { ApiError } from '../http/api-error.ts';
import { getRetryAfterSec } from '../limits/shared-rate-limit.ts';

/** A page on a poor network may miss a few polls and still be open. */
const PAGE_TIMEOUT_MS = 5 * FOLLOW_UP_POLL_INTERVAL_MS;

async function wouldNextAttemptRing(
  context: ServerContext,
  slugHash: string,
  callerFingerprint: string,
): Promise<boolean> {
  const target = await findCallTarget(context, slugHash);
  if (!target || decideAdmission(context, target) !== 'ring') return false;
  const bucket = getAttemptBucket(target.id, callerFingerprint);
  return (await getRetryAfterSec(context, context.database, bucket)) === 0;
}

export async function getReplyWindow(
  context: ServerContext,
  device: DeviceRow,
  callId: string,
): Promise<ReplyWindow> {
  const call = await context.database
    .selectFrom('calls')
    .innerJoin('links', 'links.id', 'calls.link_id')
    .select(['ended_at', 'outcome', 'page_polled_at', 'reply', 'caller_fingerprint', 'slug_hash'])
    .where('calls.id', '=', callId)
    .where('calls.device_id', '=', device.id)
    .executeTakeFirstOrThrow(() => new ApiError('call-not-found'));

  // The phone can ask ahead of its own decline, so a live call's window still lies ahead.
  const nowMs = context.clock.now();
  const wasAnswered = call.ended_at !== null && call.outcome === null;
  const expiresAt = (call.ended_at ?? nowMs) + (wasAnswered ? 0 : FOLLOW_UP_WINDOW_MS);
  const isPolling = call.page_polled_at !== null && nowMs - call.page_polled_at < PAGE_TIMEOUT_MS;
  const isPageOpen = isPolling && call.outcome !== null && nowMs < expiresAt;
  if (!isPageOpen) return { expiresAt, isPageOpen, allowedReplies: [], reply: call.reply };

  const wouldRing = await wouldNextAttemptRing(context, call.slug_hash, call.caller_fingerprint);
  const allowedReplies = REPLIES.filter((reply) => reply !== 'call-me-now' || wouldRing);
  return { expiresAt, isPageOpen, allowedReplies, reply: call.reply };
}

export async function sendReply(
  context: ServerContext,
  device: DeviceRow,
  { callId, reply }: RouteRequest<'replies/send'>,
): Promise<ReplyWindow> {
  const replyWindow = await getReplyWindow(context, device, callId);
  if (context.clock.now() >= replyWindow.expiresAt) throw new ApiError('follow-up-closed');
  if (!replyWindow.allowedReplies.includes(reply)) throw new ApiError('reply-not-allowed');
  await context.database.updateTable('calls').set({ reply }).where('id', '=', callId).execute();
  return { ...replyWindow, reply };
}
