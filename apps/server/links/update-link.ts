import type { RouteRequest, ServerLink } from '@call-link/core/protocol/api.ts';
import { sql } from 'kysely';
import { announceEndedCalls, storeCallEnd, type EndRule } from '../calls/end-calls.ts';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import type { DeviceRow } from '../database/tables.ts';
import { ApiError } from '../http/api-error.ts';
import { getNextNoticeTime } from '../notices/expiry-notices.ts';
import { SERVER_LINK_COLUMNS } from './read-links.ts';

type UpdateLinkRequest = RouteRequest<'links/update'>;

async function storeChanges(
  transaction: Queries,
  deviceId: string,
  { linkId, paused, lifetimeSec, quietHours }: UpdateLinkRequest,
  nowMs: number,
): Promise<ServerLink> {
  const { createdAt, version } = await transaction
    .selectFrom('links')
    .select(['created_at as createdAt', 'version'])
    .where('id', '=', linkId)
    .where('device_id', '=', deviceId)
    .where('expires_at', '>', nowMs)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('link-inactive'));

  // Kysely leaves a column unchanged when its value is undefined.
  let update = transaction
    .updateTable('links')
    .set({ paused, quiet_hours: quietHours, version: version + 1 });
  if (lifetimeSec !== undefined) {
    const expiresAt = nowMs + lifetimeSec * 1000;
    update = update.set({
      expires_at: expiresAt,
      notice_due_at: getNextNoticeTime({ createdAt, expiresAt }, nowMs),
    });
  }
  return update.where('id', '=', linkId).returning(SERVER_LINK_COLUMNS).executeTakeFirstOrThrow();
}

/** Changes a live link. Pausing it ends its ring, but not its connected call. */
export async function updateLink(
  context: ServerContext,
  device: DeviceRow,
  request: UpdateLinkRequest,
): Promise<ServerLink> {
  const nowMs = context.clock.now();
  const result = await context.database.transaction().execute(async (transaction) => {
    const link = await storeChanges(transaction, device.id, request, nowMs);
    if (!request.paused) return { link, endedCalls: [] };
    const rule: EndRule = { reason: 'unavailable', condition: sql`state = 'ringing'` };
    return {
      link,
      endedCalls: await storeCallEnd(transaction, sql`link_id = ${link.id}`, [rule], nowMs),
    };
  });
  announceEndedCalls(context, result.endedCalls);
  return result.link;
}
