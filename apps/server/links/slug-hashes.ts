import type { Queries } from '../database/database.ts';

/**
 * Marks `slugHash` as used for good, so that nobody can register the address on an old sign.
 * Returns false if it was used before.
 */
export async function reserveSlugHash(queries: Queries, slugHash: string): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await queries
    .insertInto('used_slug_hashes')
    .values({ slug_hash: slugHash })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}
