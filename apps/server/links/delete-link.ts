/** Deletes links, which ends their calls, and stores the Block of a report. */
import type { DeleteLinkRequest, EmptyBody } from '@call-link/core/protocol/api.ts';
import { sql } from 'kysely';
import { createDeletedSnapshot, type CallSnapshot } from '../calls/call-snapshot.ts';
import { announceEndedCalls } from '../calls/end-calls.ts';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import type { Signer } from '../devices/authentication.ts';
import { consumeRateLimit } from '../limits/shared-rate-limit.ts';
import { reserveSlugHash } from './slug-hashes.ts';

/**
 * Returns the calls that were live. `transaction` must hold the links' row locks, so that no call
 * is admitted between the two statements.
 */
export async function deleteLockedLinks(
  transaction: Queries,
  linkIds: string[],
): Promise<CallSnapshot[]> {
  if (linkIds.length === 0) return [];
  const calls = await transaction
    .deleteFrom('calls')
    .where(sql<boolean>`link_id = any(${linkIds})`)
    .returning(['id', 'state'])
    .execute();
  await transaction
    .deleteFrom('links')
    .where(sql<boolean>`id = any(${linkIds})`)
    .execute();
  return calls.filter(({ state }) => state !== 'ended').map(({ id }) => createDeletedSnapshot(id));
}

/** Succeeds for an absent link. Another device's link looks the same, and is left alone. */
export async function deleteLink(
  context: ServerContext,
  { device }: Signer,
  { linkId, slugHash, report }: DeleteLinkRequest,
): Promise<EmptyBody> {
  if (!device) return {};

  const endedCalls = await context.database.transaction().execute(async (transaction) => {
    // This comes first: it waits for a concurrent create of the same link, or makes that fail.
    await reserveSlugHash(transaction, slugHash);
    const link = await transaction
      .selectFrom('links')
      .select('device_id')
      .where('id', '=', linkId)
      .forUpdate()
      .executeTakeFirst();
    if (link?.device_id !== device.id) {
      await consumeRateLimit(context, transaction, {
        limit: 'absentLinkDeletionsPerDevice',
        subject: device.id,
      });
      if (link) return [];
    }

    if (report) {
      await transaction
        .insertInto('blocks')
        .values({
          link_id: linkId,
          reason: report.reason,
          caller_fingerprint: report.callerFingerprint,
          created_at: context.clock.now(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return link ? deleteLockedLinks(transaction, [linkId]) : [];
  });
  announceEndedCalls(context, endedCalls);
  return {};
}
