/** What the phone and the caller page may read of a link. */
import { hashSlug } from '@call-link/core/crypto/link-identity.ts';
import type { Preset } from '@call-link/core/links/presets.ts';
import type { ServerContext } from '../context.ts';

/** Selects a `ServerLink`. */
export const SERVER_LINK_COLUMNS = [
  'links.id',
  'links.created_at as createdAt',
  'links.expires_at as expiresAt',
  'links.paused',
  'links.quiet_hours as quietHours',
] as const;

/** Returns null for an unknown, deleted or expired link. It does not reveal pause or quiet hours. */
export async function findPageLink(
  { database, clock }: ServerContext,
  slug: string,
): Promise<{ name: string; preset: Preset } | null> {
  const link = await database
    .selectFrom('links')
    .select(['name', 'preset'])
    .where('slug_hash', '=', hashSlug(slug))
    .where('expires_at', '>', clock.now())
    .executeTakeFirst();
  return link ?? null;
}
