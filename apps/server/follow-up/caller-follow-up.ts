/**
 * The caller's side of the follow-up to an unanswered call: one note, and polling for a reply.
 * Every answer is the same for a declined call as for a missed one.
 */
import type { EmptyBody, RouteRequest } from '@call-link/core/protocol/api.ts';
import {
  FOLLOW_UP_WINDOW_MS,
  NOTES_BY_PRESET,
  type Reply,
} from '@call-link/core/protocol/follow-up.ts';
import { sql, type RawBuilder } from 'kysely';
import { verifyToken } from '../calls/tokens.ts';
import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';

/**
 * Returns the condition that selects the token's call while its window is open. A live call counts,
 * because a page that has given up can send its request ahead of its `leave`.
 */
function matchOpenCall({ config, clock }: ServerContext, token: string): RawBuilder<boolean> {
  const callId = verifyToken(config.secret, token, 'follow-up');
  if (!callId) throw new ApiError('invalid-token');
  const earliestEnd = clock.now() - FOLLOW_UP_WINDOW_MS;
  return sql`calls.id = ${callId}
    and (ended_at is null or (outcome is not null and ended_at > ${earliestEnd}))`;
}

export async function sendNote(
  context: ServerContext,
  { token, note }: RouteRequest<'follow-up/send-note'>,
): Promise<EmptyBody> {
  const { database, clock } = context;
  const call = await database
    .selectFrom('calls')
    .innerJoin('links', 'links.id', 'calls.link_id')
    .select(['calls.id', 'links.preset'])
    .where(matchOpenCall(context, token))
    .executeTakeFirstOrThrow(() => new ApiError('follow-up-closed'));
  if (!NOTES_BY_PRESET[call.preset].includes(note)) {
    throw new ApiError('invalid-request', {
      message: `This link does not offer the note "${note}".`,
    });
  }

  // The new revision is delivered even if the phone has acknowledged the record. For a live call,
  // its end does that.
  await database
    .updateTable('calls')
    .set({
      note,
      revision: sql`revision + 1`,
      is_record_pending: sql`outcome is not null`,
      notice_due_at: sql`case when outcome is not null then ${clock.now()}::bigint end`,
    })
    .where('id', '=', call.id)
    .where('note', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('note-already-sent'));
  return {};
}

export function pollFollowUp(
  context: ServerContext,
  token: string,
): Promise<{ reply: Reply | null }> {
  return context.database
    .updateTable('calls')
    .set({ page_polled_at: context.clock.now() })
    .where(matchOpenCall(context, token))
    .returning('reply')
    .executeTakeFirstOrThrow(() => new ApiError('follow-up-closed'));
}

export async function leaveFollowUp(context: ServerContext, token: string): Promise<EmptyBody> {
  await context.database
    .updateTable('calls')
    .set({ page_polled_at: null })
    .where(matchOpenCall(context, token))
    .execute();
  return {};
}
