import type { CreateLinkRequest, ServerLink } from '@call-link/core/protocol/api.ts';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import type { DeviceRow } from '../database/tables.ts';
import { lockDevice } from '../devices/lock-device.ts';
import { ApiError } from '../http/api-error.ts';
import { consumeRateLimit } from '../limits/shared-rate-limit.ts';
import { getNextNoticeTime } from '../notices/expiry-notices.ts';
import { SERVER_LINK_COLUMNS } from './read-links.ts';
import { reserveSlugHash } from './slug-hashes.ts';

/** Answers a repeated request. The link may since have expired or been deleted. */
function getStoredLink(
  queries: Queries,
  deviceId: string,
  request: CreateLinkRequest,
  nowMs: number,
): Promise<ServerLink> {
  return queries
    .selectFrom('links')
    .select(SERVER_LINK_COLUMNS)
    .where('id', '=', request.linkId)
    .where('slug_hash', '=', request.slugHash)
    .where('device_id', '=', deviceId)
    .where('expires_at', '>', nowMs)
    .executeTakeFirstOrThrow(() => new ApiError('link-inactive'));
}

async function countLiveLinks(queries: Queries, deviceId: string, nowMs: number): Promise<number> {
  const { linkCount } = await queries
    .selectFrom('links')
    .select(({ fn }) => fn.countAll<number>().as('linkCount'))
    .where('device_id', '=', deviceId)
    .where('expires_at', '>', nowMs)
    .executeTakeFirstOrThrow();
  return linkCount;
}

/** Idempotent. A refusal rolls the transaction back, so the same request can be made again. */
export function createLink(
  context: ServerContext,
  device: DeviceRow,
  request: CreateLinkRequest,
): Promise<ServerLink> {
  if (device.age_confirmed_at === null) throw new ApiError('age-not-confirmed');

  return context.database.transaction().execute(async (transaction) => {
    if (!(await lockDevice(transaction, device.id))) throw new ApiError('device-not-registered');
    const nowMs = context.clock.now();
    const isNewSlug = await reserveSlugHash(transaction, request.slugHash);
    if (!isNewSlug) return getStoredLink(transaction, device.id, request, nowMs);

    const linkCount = await countLiveLinks(transaction, device.id, nowMs);
    if (linkCount >= context.config.limits.maxLiveLinksPerDevice)
      throw new ApiError('too-many-links');
    await consumeRateLimit(context, transaction, {
      limit: 'linkCreationsPerDevice',
      subject: device.id,
    });

    const expiresAt = nowMs + request.lifetimeSec * 1000;
    return transaction
      .insertInto('links')
      .values({
        id: request.linkId,
        device_id: device.id,
        slug_hash: request.slugHash,
        name: request.name,
        preset: request.preset,
        created_at: nowMs,
        expires_at: expiresAt,
        paused: request.paused ?? false,
        quiet_hours: request.quietHours,
        notice_due_at: getNextNoticeTime({ createdAt: nowMs, expiresAt }, nowMs),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(SERVER_LINK_COLUMNS)
      .executeTakeFirstOrThrow(() => new ApiError('link-inactive'));
  });
}
